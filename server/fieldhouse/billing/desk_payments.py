"""Payments that the front desk takes in person."""

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.allocation import allocate_amount, apply_amount
from fieldhouse.billing.models import Invoice, Payment, PaymentMethod, PaymentStatus
from fieldhouse.billing.notifications import notify_payment_succeeded


async def record_desk_payment(
    session: AsyncSession,
    *,
    invoice: Invoice,
    method: PaymentMethod,
    amount_cents: int,
    note: str = "",
) -> Payment:
    """Record cash or a check against the locked `invoice` and send the receipt."""
    if method is PaymentMethod.CARD:
        raise ValueError(f"method must be cash or check, got {method}")
    payment = Payment(
        household_id=invoice.household_id,
        user_id=invoice.user_id,
        method=method,
        status=PaymentStatus.SUCCEEDED,
        amount_cents=amount_cents,
        currency=invoice.currency,
        note=note,
        allocations=allocate_amount([invoice], amount_cents),
    )
    apply_amount(invoice, amount_cents)
    session.add(payment)
    await session.flush()
    await notify_payment_succeeded(session, payment=payment, invoices=[invoice])
    return payment
