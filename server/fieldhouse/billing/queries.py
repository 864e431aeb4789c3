"""Reads scoped to the caller: the head sees the household's records, another adult their own.

The head does not see what other members bought for a child in `Principal.hidden_person_ids`.
"""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from fieldhouse.auth.principal import Principal
from fieldhouse.billing.models import (
    Invoice,
    InvoiceLine,
    InvoiceStatus,
    Payment,
    PaymentAllocation,
    RevenueCategory,
)
from fieldhouse.core.errors import NotFoundError

MAX_INVOICES_PER_PAYMENT = 100

# Matches the invoices of issue_desk_charge.
IS_DESK_CHARGE = and_(Invoice.user_id.is_(None), Invoice.revenue_category == RevenueCategory.OTHER)

_SELECT_INVOICES = select(Invoice).options(joinedload(Invoice.branch, innerjoin=True))
_SELECT_PAYMENTS = select(Payment).options(
    joinedload(Payment.allocations).joinedload(PaymentAllocation.invoice),
    joinedload(Payment.refunds),
)


@dataclass(frozen=True)
class Balance:
    balance_cents: int
    # The first MAX_INVOICES_PER_PAYMENT by due date; balance_cents covers every open invoice.
    open_invoices: list[Invoice]


def match_visible_invoices(principal: Principal) -> ColumnElement[bool]:
    is_issued_to_household = and_(
        Invoice.household_id == principal.household_id, Invoice.status != InvoiceStatus.DRAFT
    )
    is_own = Invoice.user_id == principal.user_id
    if principal.manages_whole_household:
        return is_issued_to_household
    if principal.is_household_head:
        # No other member sees an invoice without a purchaser, so it would stay unpaid.
        is_payer = or_(is_own, Invoice.user_id.is_(None))
        return and_(is_issued_to_household, or_(is_payer, ~match_hidden_person_invoices(principal)))
    return and_(is_issued_to_household, is_own)


def match_hidden_person_invoices(principal: Principal) -> ColumnElement[bool]:
    return Invoice.lines.any(InvoiceLine.person_id.in_(principal.hidden_person_ids))


def select_invoices(principal: Principal) -> Select[Invoice]:
    return _SELECT_INVOICES.where(match_visible_invoices(principal))


def select_payments(principal: Principal) -> Select[Payment]:
    statement = _SELECT_PAYMENTS.where(Payment.household_id == principal.household_id)
    is_own = Payment.user_id == principal.user_id
    if principal.manages_whole_household:
        return statement
    if principal.is_household_head:
        is_for_hidden_person = Payment.allocations.any(
            PaymentAllocation.invoice.has(match_hidden_person_invoices(principal))
        )
        return statement.where(or_(is_own, ~is_for_hidden_person))
    return statement.where(is_own)


async def get_invoice(session: AsyncSession, principal: Principal, invoice_id: UUID) -> Invoice:
    invoice = await session.scalar(
        select_invoices(principal)
        .where(Invoice.id == invoice_id)
        .options(selectinload(Invoice.lines))
    )
    if invoice is None:
        raise NotFoundError
    return invoice


async def get_payment(session: AsyncSession, principal: Principal, payment_id: UUID) -> Payment:
    payments = await session.scalars(
        select_payments(principal)
        .where(Payment.id == payment_id)
        .execution_options(populate_existing=True)
    )
    payment = payments.unique().one_or_none()
    if payment is None:
        raise NotFoundError
    return payment


async def ensure_invoices_are_visible(
    session: AsyncSession, principal: Principal, invoice_ids: Collection[UUID]
) -> None:
    invoices = await session.scalars(select_invoices(principal).where(Invoice.id.in_(invoice_ids)))
    if {invoice.id for invoice in invoices} != set(invoice_ids):
        raise NotFoundError


async def calculate_balance(session: AsyncSession, scope: ColumnElement[bool]) -> Balance:
    """Return the balance of the open invoices that match `scope`."""
    result = await session.execute(
        _SELECT_INVOICES.add_columns(
            func.sum(Invoice.total_cents - Invoice.paid_cents).over().label("total")
        )
        .where(scope, Invoice.status == InvoiceStatus.OPEN)
        .order_by(Invoice.due_date, Invoice.serial_number)
        .limit(MAX_INVOICES_PER_PAYMENT)
    )
    rows = result.all()
    return Balance(rows[0].total if rows else 0, [row.Invoice for row in rows])
