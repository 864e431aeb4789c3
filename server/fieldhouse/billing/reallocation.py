"""Movement of paid money between two locked invoices of one household."""

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.allocation import apply_amount, split_paid_amounts
from fieldhouse.billing.invoices import update_invoice_status
from fieldhouse.billing.models import Invoice, PaymentAllocation, PaymentReallocation


async def move_paid_amount(
    session: AsyncSession, *, source: Invoice, target: Invoice, amount_cents: int
) -> None:
    """Reallocate `amount_cents` of the payments of `source` to `target`, which issues a draft."""
    limit_cents = min(source.paid_cents, target.balance_cents)
    if not 0 <= amount_cents <= limit_cents:
        raise ValueError(f"amount_cents must be between 0 and {limit_cents}, got {amount_cents}")
    for allocation, share_cents in await split_paid_amounts(session, {source: amount_cents}):
        session.add(
            PaymentReallocation(
                payment_id=allocation.payment_id,
                source_invoice_id=source.id,
                target_invoice_id=target.id,
                amount_cents=share_cents,
            )
        )
        target_allocation = await session.get(
            PaymentAllocation, (allocation.payment_id, target.id), populate_existing=True
        ) or PaymentAllocation(
            payment_id=allocation.payment_id, invoice_id=target.id, amount_cents=0
        )
        target_allocation.amount_cents += share_cents
        session.add(target_allocation)
        apply_amount(target, share_cents)
        allocation.amount_cents -= share_cents
        source.paid_cents -= share_cents
        update_invoice_status(source)
        if allocation.amount_cents == 0:
            await session.delete(allocation)
