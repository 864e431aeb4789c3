"""Creation and locking of invoices. A function that takes an invoice expects it to be locked."""

import datetime as dt
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.billing.models import Invoice, InvoiceLine, InvoiceStatus, LineType, RevenueCategory
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import ConflictError, NotFoundError
from fieldhouse.core.formatting import format_currency
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.views import AnyPerson

MAX_AMOUNT_CENTS = 100_000_000

_LOCK_INVOICES = (
    select(Invoice)
    .where(match_any_id(Invoice.id, "invoice_ids"))
    .options(joinedload(Invoice.branch, innerjoin=True))
    .order_by(Invoice.id)
    .with_for_update(of=Invoice, key_share=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class LineItem:
    description: str
    amount_cents: int
    # The date of the service; today when omitted.
    date: dt.date | None = None
    # See InvoiceLine.person_id.
    person_id: UUID | None = None
    type: LineType = LineType.CHARGE


def describe_participant_line(label: LazyText | str, person: AnyPerson, quantity: int = 1) -> str:
    description = f"{label}: {person.first_name}"
    return description if quantity == 1 else f"{description} × {quantity}"


def build_invoice(
    *,
    household_id: UUID | None,
    branch: Branch,
    user_id: UUID | None,
    description: str,
    line_items: Sequence[LineItem],
    revenue_category: RevenueCategory = RevenueCategory.OTHER,
    due_date: dt.date | None = None,
    is_draft: bool = False,
) -> Invoice:
    """Return an unsaved invoice, due today by default. A successful payment issues a draft."""
    total_cents = sum(item.amount_cents for item in line_items)
    validate_total(total_cents, branch.currency)
    today = get_current_date(branch.timezone)
    invoice = Invoice(
        id=uuid4(),
        household_id=household_id,
        branch=branch,
        user_id=user_id,
        description=description,
        revenue_category=revenue_category,
        status=InvoiceStatus.DRAFT,
        issued_at=today,
        due_date=due_date or today,
        total_cents=total_cents,
        paid_cents=0,
        refunded_cents=0,
        has_pending_payment=False,
        lines=[
            InvoiceLine(
                type=item.type,
                description=item.description,
                amount_cents=item.amount_cents,
                date=item.date or today,
                person_id=item.person_id,
            )
            for item in line_items
        ],
    )
    if not is_draft:
        issue_invoice(invoice)
    return invoice


async def create_invoice(
    session: AsyncSession,
    *,
    household_id: UUID | None,
    branch: Branch,
    user_id: UUID | None,
    description: str,
    line_items: Sequence[LineItem],
    revenue_category: RevenueCategory = RevenueCategory.OTHER,
    due_date: dt.date | None = None,
    is_draft: bool = False,
) -> Invoice:
    """Insert the invoice of `build_invoice`."""
    invoice = build_invoice(
        household_id=household_id,
        branch=branch,
        user_id=user_id,
        description=description,
        line_items=line_items,
        revenue_category=revenue_category,
        due_date=due_date,
        is_draft=is_draft,
    )
    session.add(invoice)
    await session.flush()
    return invoice


def issue_invoice(invoice: Invoice) -> None:
    """Make a draft part of the household's balance. Any other invoice is left unchanged."""
    if invoice.status is InvoiceStatus.DRAFT:
        invoice.issued_at = get_current_date(invoice.branch.timezone)
        invoice.due_date = max(invoice.due_date, invoice.issued_at)
        invoice.status = InvoiceStatus.OPEN
        update_invoice_status(invoice)


def update_invoice_status(invoice: Invoice) -> None:
    """Set an issued invoice to open or paid after a change to its amounts."""
    if invoice.status in (InvoiceStatus.OPEN, InvoiceStatus.PAID):
        invoice.status = InvoiceStatus.OPEN if invoice.balance_cents else InvoiceStatus.PAID


def validate_total(total_cents: int, currency: str) -> None:
    if total_cents > MAX_AMOUNT_CENTS:
        raise ConflictError(
            "invoice_total_too_large",
            _(
                "An invoice can't be more than {limit}.",
                limit=format_currency(MAX_AMOUNT_CENTS, currency),
            ),
        )


async def lock_invoices(session: AsyncSession, invoice_ids: Collection[UUID]) -> list[Invoice]:
    """Lock the invoices in id order and return their current state, with each branch loaded."""
    invoices = list(await session.scalars(_LOCK_INVOICES, {"invoice_ids": list(invoice_ids)}))
    if len(invoices) != len(set(invoice_ids)):
        raise NotFoundError
    return invoices


async def lock_invoice(session: AsyncSession, invoice_id: UUID) -> Invoice:
    [invoice] = await lock_invoices(session, [invoice_id])
    return invoice
