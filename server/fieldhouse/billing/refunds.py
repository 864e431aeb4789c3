"""Refunds in three steps: commit the intent, call the gateway, record the result.

The intent already changes the invoice, so recording the result needs no invoice lock.
"""

import asyncio
from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.allocation import split_paid_amounts
from fieldhouse.billing.gateway import PaymentGateway, RefundResult
from fieldhouse.billing.gateway_calls import MAX_CONCURRENT_CALLS, request_refund
from fieldhouse.billing.models import (
    Invoice,
    Payment,
    PaymentAllocation,
    PaymentMethod,
    Refund,
    RefundStatus,
)
from fieldhouse.billing.notifications import notify_refunds
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _

REFUND_RETRY_DELAY = timedelta(hours=1)


async def create_refunds(
    session: AsyncSession, cents_by_invoice: Mapping[Invoice, int]
) -> list[Refund]:
    """Return an amount of each locked invoice to its payments, newest payment first."""
    invoices = {invoice.id: invoice for invoice in cents_by_invoice}
    refunds = [
        create_allocation_refund(
            session,
            payment=allocation.payment,
            allocation=allocation,
            invoice=invoices[allocation.invoice_id],
            amount_cents=share_cents,
        )
        for allocation, share_cents in await split_paid_amounts(session, cents_by_invoice)
    ]
    for invoice, amount_cents in cents_by_invoice.items():
        invoice.paid_cents -= amount_cents
    await notify_refunds(session, [item for item in refunds if item.status is RefundStatus.DUE])
    return refunds


def create_allocation_refund(
    session: AsyncSession,
    *,
    payment: Payment,
    allocation: PaymentAllocation,
    invoice: Invoice,
    amount_cents: int,
) -> Refund:
    allocation.refunded_cents += amount_cents
    invoice.refunded_cents += amount_cents
    refund = Refund(
        payment=payment,
        invoice=invoice,
        amount_cents=amount_cents,
        status=RefundStatus.PENDING if payment.method is PaymentMethod.CARD else RefundStatus.DUE,
    )
    session.add(refund)
    return refund


async def record_refund_result(
    session: AsyncSession, *, refund: Refund, result: RefundResult
) -> None:
    """Record `result` once. A refund that the processor rejects becomes due at the front desk."""
    statement = update(Refund).where(Refund.id == refund.id, Refund.status == RefundStatus.PENDING)
    if result is RefundResult.RETRY_LATER:
        next_attempt_at = get_current_time() + REFUND_RETRY_DELAY
        await session.execute(statement.values(next_attempt_at=next_attempt_at))
        return
    if result is RefundResult.SUCCEEDED:
        statement = statement.values(status=RefundStatus.SUCCEEDED, completed_at=get_current_time())
    else:
        statement = statement.values(status=RefundStatus.DUE)
    updated_id = await session.scalar(
        statement.returning(Refund.id).execution_options(synchronize_session="fetch")
    )
    if updated_id is not None:
        await notify_refunds(session, [refund])


async def send_refunds(
    session: AsyncSession, gateway: PaymentGateway | None, *, refunds: Sequence[Refund]
) -> None:
    """Commit the transaction, then send the card refunds among `refunds`.

    A refund with an unknown outcome, or beyond the first MAX_CONCURRENT_CALLS, stays pending for
    `send_pending_refunds`. Without a gateway, each becomes due at the front desk.
    """
    pending_refunds = [refund for refund in refunds if refund.status is RefundStatus.PENDING]
    await session.commit()
    if gateway is None:
        for refund in pending_refunds:
            await record_refund_result(session, refund=refund, result=RefundResult.REJECTED)
        await session.commit()
        return

    batch = pending_refunds[:MAX_CONCURRENT_CALLS]
    results = await asyncio.gather(*(request_refund(gateway, refund=refund) for refund in batch))
    for refund, result in zip(batch, results, strict=True):
        if result is not None:
            await record_refund_result(session, refund=refund, result=result)
            # One row lock at a time prevents a deadlock with a concurrent sweep.
            await session.commit()


async def mark_refund_paid_out(
    session: AsyncSession, *, refund_id: UUID, clerk_id: UUID | None = None
) -> None:
    """Record that the front desk has paid a refund that was due."""
    updated_id = await session.scalar(
        update(Refund)
        .where(Refund.id == refund_id, Refund.status == RefundStatus.DUE)
        .values(
            status=RefundStatus.PAID_OUT, completed_at=get_current_time(), payout_clerk_id=clerk_id
        )
        .returning(Refund.id)
    )
    if updated_id is None:
        raise ConflictError("refund_not_due", _("This refund isn't waiting to be paid out."))
