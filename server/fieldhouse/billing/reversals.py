"""Reversal of a desk payment that was recorded in error or has bounced."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from fieldhouse.billing.invoices import (
    LineItem,
    create_invoice,
    lock_invoices,
    update_invoice_status,
)
from fieldhouse.billing.models import (
    DESK_PAYMENT_METHODS,
    Invoice,
    Payment,
    PaymentAllocation,
    PaymentStatus,
    Refund,
    RefundStatus,
)
from fieldhouse.billing.notifications import notify_invoice_issued, notify_payment_reversed
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _


def is_reversible(payment: Payment) -> bool:
    return payment.method in DESK_PAYMENT_METHODS and payment.status is PaymentStatus.SUCCEEDED


async def reverse_payment(
    session: AsyncSession, *, payment_id: UUID, reason: str, clerk_id: UUID | None = None
) -> None:
    """Reopen the payment's invoices. A refund of it that is still due is cancelled."""
    invoice_ids = set((await _load_payment(session, payment_id)).invoice_ids)
    invoices = {invoice.id: invoice for invoice in await lock_invoices(session, invoice_ids)}
    # A concurrent reversal or transfer can have changed the payment before the locks were taken.
    payment = await _load_payment(session, payment_id)
    if not is_reversible(payment) or set(payment.invoice_ids) != invoice_ids:
        raise ConflictError(
            "payment_changed", _("This payment has changed. Check it and try again.")
        )
    payment.status = PaymentStatus.REVERSED
    payment.reversed_at = get_current_time()
    payment.reversal_reason = reason
    payment.reversal_clerk_id = clerk_id
    for allocation in payment.allocations:
        await _reverse_allocation(session, allocation, invoices[allocation.invoice_id])
    await notify_payment_reversed(session, payment=payment, invoices=list(invoices.values()))


async def _load_payment(session: AsyncSession, payment_id: UUID) -> Payment:
    return await session.get_one(
        Payment, payment_id, options=[selectinload(Payment.allocations)], populate_existing=True
    )


async def _reverse_allocation(
    session: AsyncSession, allocation: PaymentAllocation, invoice: Invoice
) -> None:
    invoice.paid_cents -= allocation.amount_cents - allocation.refunded_cents
    update_invoice_status(invoice)
    for refund in await _lock_due_refunds(session, allocation):
        refund.status = RefundStatus.CANCELLED
        allocation.refunded_cents -= refund.amount_cents
        invoice.refunded_cents -= refund.amount_cents
    if allocation.refunded_cents:
        await _reclaim_paid_out_refund(session, invoice, allocation.refunded_cents)


async def _lock_due_refunds(
    session: AsyncSession, allocation: PaymentAllocation
) -> Sequence[Refund]:
    refunds = await session.scalars(
        select(Refund)
        .filter_by(
            payment_id=allocation.payment_id,
            invoice_id=allocation.invoice_id,
            status=RefundStatus.DUE,
        )
        .with_for_update(key_share=True)
    )
    return refunds.all()


async def _reclaim_paid_out_refund(
    session: AsyncSession, invoice: Invoice, amount_cents: int
) -> None:
    """Create a separate invoice, because `invoice` can be void."""
    description = str(_("Refund to pay back: {number}", number=invoice.number))
    new_invoice = await create_invoice(
        session,
        household_id=invoice.household_id,
        branch=invoice.branch,
        user_id=invoice.user_id,
        description=description,
        line_items=[LineItem(description, amount_cents)],
        revenue_category=invoice.revenue_category,
    )
    await notify_invoice_issued(session, invoice=new_invoice)
