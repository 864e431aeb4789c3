"""Today's open balances by household and by days past the due date."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, func, select, type_coerce
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.autopay.models import InvoiceCollection
from fieldhouse.autopay.schedule import select_branch_date
from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.households.models import Household

# The first day overdue of each age bucket after bucket 0, which holds what is not overdue.
AGE_THRESHOLD_DAYS = (1, 31, 61, 91)
BALANCE_CENTS = Invoice.total_cents - Invoice.paid_cents


@dataclass(frozen=True)
class UnpaidFilter:
    branch_ids: Sequence[UUID]
    # 0 includes the invoices that are not due yet.
    min_days_overdue: int = 0
    household_id: UUID | None = None


@dataclass(frozen=True)
class HouseholdBalance:
    # The household's fields are None for guests' invoices.
    household_id: UUID | None
    name: str | None
    number: str | None
    cents_by_age: Sequence[int]
    reminder_date: date | None
    can_be_reminded: bool


def select_unpaid_invoices(unpaid_filter: UnpaidFilter) -> Select[Invoice]:
    """Return the matching invoices, joined to their Branch and any InvoiceCollection."""
    statement = (
        select(Invoice)
        .join(Invoice.branch)
        .outerjoin(InvoiceCollection, InvoiceCollection.invoice_id == Invoice.id)
        .where(Invoice.status == InvoiceStatus.OPEN)
        .where(Invoice.branch_id.in_(unpaid_filter.branch_ids))
    )
    if unpaid_filter.min_days_overdue:
        statement = statement.where(_select_days_overdue() >= unpaid_filter.min_days_overdue)
    if unpaid_filter.household_id:
        statement = statement.where(Invoice.household_id == unpaid_filter.household_id)
    return statement


def match_remindable_invoices() -> ColumnElement[bool]:
    """Match a household's overdue invoices that have no pending payment and no reminder today."""
    return (
        Invoice.household_id.is_not(None)
        & (_select_days_overdue() > 0)
        & ~Invoice.has_pending_payment
        & InvoiceCollection.reminder_date.is_distinct_from(select_branch_date())
    )


async def list_balances(
    session: AsyncSession, unpaid_filter: UnpaidFilter
) -> list[HouseholdBalance]:
    """Return the balances, the one with the earliest due date first."""
    age_index = func.width_bucket(_select_days_overdue(), array(AGE_THRESHOLD_DAYS))
    cents_by_age = [
        func.coalesce(func.sum(BALANCE_CENTS).filter(age_index == index), 0)
        for index in range(len(AGE_THRESHOLD_DAYS) + 1)
    ]
    rows = await session.execute(
        select_unpaid_invoices(unpaid_filter)
        .outerjoin(Invoice.household)
        .with_only_columns(
            Household.id,
            Household.name,
            Household.number,
            func.json_build_array(*cents_by_age),
            func.max(InvoiceCollection.reminder_date),
            func.bool_or(match_remindable_invoices()),
        )
        .group_by(Household.id)
        .order_by(func.min(Invoice.due_date), Household.name, Household.id)
    )
    return [HouseholdBalance(*row) for row in rows]


def _select_days_overdue() -> ColumnElement[int]:
    return type_coerce(select_branch_date() - Invoice.due_date, Integer)
