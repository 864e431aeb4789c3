"""Construction of the responses that combine several records."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from fieldhouse.auth.principal import Principal
from fieldhouse.billing.masking import InvoiceMask, load_invoice_mask
from fieldhouse.billing.models import (
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentAllocation,
    Refund,
    RefundStatus,
)
from fieldhouse.billing.notifications import describe_failure
from fieldhouse.billing.payment_views import PaymentView, RefundView
from fieldhouse.billing.queries import calculate_visible_balance, get_payment_view
from fieldhouse.billing.schemas.invoices import (
    BalanceResponse,
    InvoiceLineResponse,
    InvoiceResponse,
    InvoiceSummary,
)
from fieldhouse.billing.schemas.payments import (
    PaymentAllocationResponse,
    PaymentResponse,
    PaymentSummary,
)


def build_payment_summary(
    payment: Payment | PaymentView,
    *,
    refunds: Sequence[Refund | RefundView] = (),
    share_cents: int | None = None,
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


def build_payment_response(payment: PaymentView, mask: InvoiceMask) -> PaymentResponse:
    allocations = [
        PaymentAllocationResponse(
            invoice_id=None if item.invoice.status is InvoiceStatus.DRAFT else item.invoice.id,
            description=mask.get_description(item.invoice),
            amount_cents=item.amount_cents,
        )
        for item in payment.allocations
    ]
    return PaymentResponse(
        **vars(build_payment_summary(payment, refunds=payment.refunds)),
        invoice_id=allocations[0].invoice_id,
        allocations=allocations,
    )


def build_invoice_summary(invoice: Invoice, mask: InvoiceMask) -> InvoiceSummary:
    return InvoiceSummary(
        id=invoice.id,
        household_id=invoice.household_id,
        number=invoice.number,
        description=mask.get_description(invoice),
        status=invoice.status,
        issued_at=invoice.issued_at,
        due_date=invoice.due_date,
        is_overdue=invoice.is_overdue,
        currency=invoice.currency,
        total_cents=invoice.total_cents,
        paid_cents=invoice.paid_cents,
        refunded_cents=invoice.refunded_cents,
        balance_cents=invoice.balance_cents,
        has_pending_payment=invoice.has_pending_payment,
    )


def _build_line_responses(invoice: Invoice, mask: InvoiceMask) -> list[InvoiceLineResponse]:
    if invoice.id not in mask.invoice_ids:
        return [InvoiceLineResponse.model_validate(line) for line in invoice.lines]
    return [
        InvoiceLineResponse(
            id=line.id,
            description=mask.get_description(invoice),
            amount_cents=line.amount_cents,
            date=invoice.issued_at,
        )
        for line in invoice.lines
    ]


async def build_invoice_response(
    session: AsyncSession, invoice: Invoice, mask: InvoiceMask
) -> InvoiceResponse:
    rows = await session.execute(
        select(Payment, PaymentAllocation.amount_cents)
        .join(Payment.allocations)
        .where(PaymentAllocation.invoice_id == invoice.id)
        .options(selectinload(Payment.refunds.and_(Refund.invoice_id == invoice.id)))
        .order_by(Payment.created_at, Payment.id)
    )
    return InvoiceResponse(
        **vars(build_invoice_summary(invoice, mask)),
        branch=invoice.branch,
        lines=_build_line_responses(invoice, mask),
        payments=[
            build_payment_summary(payment, refunds=payment.refunds, share_cents=share_cents)
            for payment, share_cents in rows
        ],
    )


async def load_payment_response(
    session: AsyncSession, principal: Principal, payment_id: UUID
) -> PaymentResponse:
    payment = await get_payment_view(session, principal, payment_id)
    return build_payment_response(payment, await load_invoice_mask(session, principal))


async def load_balance_response(session: AsyncSession, principal: Principal) -> BalanceResponse:
    balance = await calculate_visible_balance(session, principal)
    mask = await load_invoice_mask(session, principal)
    return BalanceResponse(
        balance_cents=balance.balance_cents,
        open_invoices=[build_invoice_summary(invoice, mask) for invoice in balance.open_invoices],
    )
