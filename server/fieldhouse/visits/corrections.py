"""Correction of a visit that was recorded in error."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.adjustments import void_invoice
from fieldhouse.billing.invoices import lock_invoice
from fieldhouse.billing.models import Payment, PaymentAllocation, Refund
from fieldhouse.billing.reversals import is_reversible, reverse_payment
from fieldhouse.core.clock import get_current_time
from fieldhouse.visits.models import IS_COUNTED_VISIT, Visit


async def undo_visit(session: AsyncSession, *, visit_id: UUID, clerk_id: UUID) -> list[Refund]:
    """Stop counting the visit. For a day pass, reverse the payment and void the invoice."""
    visit = await session.scalar(
        select(Visit).where(Visit.id == visit_id, IS_COUNTED_VISIT).with_for_update(key_share=True)
    )
    if visit is None:
        return []
    visit.undone_at = get_current_time()
    if visit.invoice_id is None:
        return []

    invoice = await lock_invoice(session, visit.invoice_id)
    # Reversing a partly refunded payment would bill the refund, so void_invoice refunds the rest.
    if not invoice.refunded_cents:
        payments = await session.scalars(
            select(Payment)
            .join(Payment.allocations)
            .where(PaymentAllocation.invoice_id == invoice.id)
        )
        for payment in filter(is_reversible, payments):
            await reverse_payment(
                session, payment_id=payment.id, reason="Day pass undone", clerk_id=clerk_id
            )
    return await void_invoice(session, invoice=invoice)
