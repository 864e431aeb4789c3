"""Payments that the front desk takes in person."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.billing.allocation import allocate_amount, apply_amount
from fieldhouse.billing.models import (
    DESK_PAYMENT_METHODS,
    Invoice,
    Payment,
    PaymentMethod,
    PaymentStatus,
)
from fieldhouse.billing.notifications import notify_payment_succeeded


async def record_desk_payment(
    session: AsyncSession,
    *,
    invoices: Sequence[Invoice],
    method: PaymentMethod,
    amount_cents: int,
    note: str = "",
    clerk_id: UUID | None = None,
) -> Payment:
    """Record a desk payment against one household's locked `invoices` and send the receipt."""
    if method not in DESK_PAYMENT_METHODS:
        raise ValueError(f"method must be in DESK_PAYMENT_METHODS, got {method}")
    allocations = allocate_amount(invoices, amount_cents)
    paid_invoices = [allocation.invoice for allocation in allocations]
    user_ids = {invoice.user_id for invoice in paid_invoices}
    payment = Payment(
        household_id=invoices[0].household_id,
        # With several purchasers, user_id is None, so only the head sees the payment.
        user_id=user_ids.pop() if len(user_ids) == 1 else None,
        method=method,
        status=PaymentStatus.SUCCEEDED,
        amount_cents=amount_cents,
        currency=invoices[0].currency,
        note=note,
        clerk_id=clerk_id,
        allocations=allocations,
    )
    for allocation in allocations:
        apply_amount(allocation.invoice, allocation.amount_cents)
    session.add(payment)
    await session.flush()
    await notify_payment_succeeded(
        session, payment=payment, invoices=paid_invoices, actor=FRONT_DESK_ACTOR
    )
    return payment
