"""Construction of the responses that combine several records."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from fieldhouse.auth.principal import Principal
from fieldhouse.billing.models import (
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentAllocation,
    Refund,
    RefundStatus,
)
from fieldhouse.billing.notifications import describe_failure
from fieldhouse.billing.queries import get_payment
from fieldhouse.billing.schemas.invoices import InvoiceResponse, InvoiceSummary
from fieldhouse.billing.schemas.payments import (
    PaymentAllocationResponse,
    PaymentResponse,
    PaymentSummary,
)


def build_payment_summary(
    payment: Payment, *, refunds: Sequence[Refund] = (), share_cents: int | None = None
) -> PaymentSummary:
    """Describe `payment`, or its `share_cents` for one invoice, without a query."""
    amount_cents = share_cents or payment.amount_cents
    is_refunded = sum(refund.amount_cents for refund in refunds) == amount_cents
    reason = payment.failure_reason
    return PaymentSummary(
        id=payment.id,
        status="refunded" if is_refunded and payment.reversed_at is None else payment.status,
        method=payment.method,
        amount_cents=amount_cents,
        currency=payment.currency,
        at=payment.created_at,
        card_brand=payment.card_brand,
        card_last4=payment.card_last4,
        failure_message=str(describe_failure(reason)) if reason else None,
        refunds=[refund for refund in refunds if refund.status is not RefundStatus.CANCELLED],
    )


def build_payment_response(payment: Payment) -> PaymentResponse:
    """Describe a payment that was loaded by `select_payments`."""
    allocations = [
        PaymentAllocationResponse(
            invoice_id=None if item.invoice.status is InvoiceStatus.DRAFT else item.invoice_id,
            description=item.invoice.description,
            amount_cents=item.amount_cents,
        )
        for item in sorted(payment.allocations, key=lambda item: item.invoice.serial_number)
    ]
    return PaymentResponse(
        **dict(build_payment_summary(payment, refunds=payment.refunds)),
        invoice_id=allocations[0].invoice_id,
        allocations=allocations,
    )


async def build_invoice_response(session: AsyncSession, invoice: Invoice) -> InvoiceResponse:
    rows = await session.execute(
        select(Payment, PaymentAllocation.amount_cents)
        .join(Payment.allocations)
        .where(PaymentAllocation.invoice_id == invoice.id)
        .options(selectinload(Payment.refunds.and_(Refund.invoice_id == invoice.id)))
        .order_by(Payment.created_at, Payment.id)
    )
    return InvoiceResponse(
        **dict(InvoiceSummary.model_validate(invoice)),
        branch=invoice.branch,
        lines=invoice.lines,
        payments=[
            build_payment_summary(payment, refunds=payment.refunds, share_cents=share_cents)
            for payment, share_cents in rows
        ],
    )


async def load_payment_response(
    session: AsyncSession, principal: Principal, payment_id: UUID
) -> PaymentResponse:
    return build_payment_response(await get_payment(session, principal, payment_id))
