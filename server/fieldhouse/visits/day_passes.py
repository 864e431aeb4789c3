"""Visits of guests, who have no household."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.invoices import LineItem, create_invoice
from fieldhouse.billing.models import Invoice, LineType, PaymentMethod, RevenueCategory
from fieldhouse.branches.models import Branch
from fieldhouse.visits.models import IS_COUNTED_VISIT, Visit


async def sell_day_pass(
    session: AsyncSession,
    *,
    branch: Branch,
    guest_name: str,
    fee_cents: int,
    method: PaymentMethod,
    clerk_id: UUID | None = None,
) -> Visit:
    """Record the visit and its paid invoice. A `fee_cents` of 0 creates no invoice."""
    visit = Visit(branch_id=branch.id, guest_name=guest_name)
    if fee_cents:
        invoice = await create_invoice(
            session,
            household_id=None,
            branch=branch,
            user_id=None,
            description=f"Day pass: {guest_name}",
            line_items=[LineItem("Day pass", fee_cents, type=LineType.DAY_PASS)],
            revenue_category=RevenueCategory.DAY_PASSES,
        )
        await record_desk_payment(
            session, invoices=[invoice], method=method, amount_cents=fee_cents, clerk_id=clerk_id
        )
        visit.invoice_id = invoice.id
    session.add(visit)
    await session.flush()
    return visit


async def find_last_fee_cents(session: AsyncSession, branch: Branch) -> int | None:
    return await session.scalar(
        select(Invoice.total_cents)
        .join(Visit, Visit.invoice_id == Invoice.id)
        .where(Visit.branch_id == branch.id, Visit.invoice_id.is_not(None), IS_COUNTED_VISIT)
        .order_by(Visit.visited_at.desc())
        .limit(1)
    )
