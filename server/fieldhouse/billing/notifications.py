"""Receipts and other account notifications. They go to the payer and the household's head."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor
from fieldhouse.billing.gateway import CardBrand, FailureReason
from fieldhouse.billing.masking import MASKED_DESCRIPTION, get_masked_description
from fieldhouse.billing.models import (
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentMethod,
    Refund,
    RefundStatus,
    RevenueCategory,
)
from fieldhouse.billing.receipt_names import ReceiptNames, load_receipt_names
from fieldhouse.core.clock import get_local_date
from fieldhouse.core.formatting import format_currency, format_day, format_full_date
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType

_BRAND_NAMES: dict[CardBrand | None, str] = {
    CardBrand.VISA: "Visa",
    CardBrand.MASTERCARD: "Mastercard",
    CardBrand.AMEX: "American Express",
    CardBrand.DISCOVER: "Discover",
}


def describe_payment_method(payment: Payment) -> LazyText:
    match payment.method:
        case PaymentMethod.CASH:
            return _("Cash")
        case PaymentMethod.CHECK:
            return _("Check")
        case PaymentMethod.CARD_TERMINAL:
            return _("Card at the front desk")
        # A deletion request erases the card details.
        case PaymentMethod.CARD if payment.card_last4 is None:
            return _("Card")
        case PaymentMethod.CARD:
            return describe_card(payment.card_brand, payment.card_last4)


def describe_card(brand: CardBrand | None, last4: str | None) -> LazyText:
    return _("{brand} ending in {last4}", brand=_BRAND_NAMES.get(brand) or _("Card"), last4=last4)


def describe_failure(reason: FailureReason | None) -> LazyText:
    match reason:
        case FailureReason.INSUFFICIENT_FUNDS:
            return _("Your card has insufficient funds. Please use another card.")
        case FailureReason.EXPIRED_CARD:
            return _("This card has expired.")
        case FailureReason.NOT_PROCESSED:
            return _("The payment didn't reach your bank. Please try again.")
        case _:
            return _("Your card was declined. Use another card or contact your bank.")


async def notify_invoice_issued(session: AsyncSession, *, invoice: Invoice) -> None:
    """Announce an amount due that the member did not initiate, such as a front desk charge."""
    notice = Notice(
        type=NotificationType.INVOICE_ISSUED,
        audience=get_payer_audience(invoice),
        title=_("New charge: {description}", description=invoice.description),
        masked_title=_("New charge: {description}", description=get_masked_description(invoice)),
        body=_(
            "{balance} is due by {day}.",
            balance=format_currency(invoice.balance_cents, invoice.currency),
            day=format_day(invoice.due_date),
        ),
        target=get_invoice_target(invoice),
    )
    await send_notices(session, [notice])


async def notify_invoice_reduced(
    session: AsyncSession, *, invoice: Invoice, previous_balance_cents: int
) -> None:
    """Announce a credit or voiding by the front desk, if it changed the amount due."""
    if invoice.balance_cents == previous_balance_cents:
        return
    notice = Notice(
        type=NotificationType.INVOICE_ADJUSTED,
        audience=get_payer_audience(invoice),
        title=_("Charge reduced: {description}", description=invoice.description),
        masked_title=_(
            "Charge reduced: {description}", description=get_masked_description(invoice)
        ),
        body=_(
            "{balance} is now due (was {previous}).",
            balance=format_currency(invoice.balance_cents, invoice.currency),
            previous=format_currency(previous_balance_cents, invoice.currency),
        ),
        target=get_invoice_target(invoice),
    )
    await send_notices(session, [notice])


async def notify_payment_succeeded(
    session: AsyncSession, *, payment: Payment, invoices: Sequence[Invoice], actor: Actor
) -> None:
    notice = await build_receipt_notice(session, payment=payment, invoices=invoices)
    await send_notices(session, [notice], actor=actor)


async def build_receipt_notice(
    session: AsyncSession, *, payment: Payment, invoices: Sequence[Invoice]
) -> Notice:
    return Notice(
        type=NotificationType.PAYMENT_SUCCEEDED,
        audience=get_payer_audience(payment),
        title=_(
            "Payment received: {amount}",
            amount=format_currency(payment.amount_cents, payment.currency),
        ),
        body=_(
            "Thank you for your payment for {description}.",
            description=", ".join(invoice.description for invoice in invoices),
        ),
        masked_body=_(
            "Thank you for your payment for {description}.", description=MASKED_DESCRIPTION
        ),
        mail_body=_format_receipt(
            payment, invoices, await load_receipt_names(session, payment, payment.invoice_ids)
        ),
        target=get_invoice_target(invoices[0]),
    )


async def notify_payment_failed(
    session: AsyncSession, *, payment: Payment, invoice: Invoice, target: str | None, actor: Actor
) -> None:
    notice = Notice(
        type=NotificationType.PAYMENT_FAILED,
        audience=get_payer_audience(payment),
        title=_("Payment failed: {description}", description=invoice.description),
        masked_title=_("Payment failed: {description}", description=MASKED_DESCRIPTION),
        body=_(
            "{amount} was not charged to {method}. {reason}",
            amount=format_currency(payment.amount_cents, payment.currency),
            method=describe_payment_method(payment),
            reason=describe_failure(payment.failure_reason),
        ),
        target=target or get_invoice_target(invoice),
    )
    await send_notices(session, [notice], actor=actor)


async def notify_payment_reversed(
    session: AsyncSession, *, payment: Payment, invoices: Sequence[Invoice]
) -> None:
    def format_body(description: LazyText | str) -> LazyText:
        return _(
            "The front desk reversed a payment for {description}. {balance} is now due.",
            description=description,
            balance=format_currency(sum(item.balance_cents for item in invoices), payment.currency),
        )

    notice = Notice(
        type=NotificationType.INVOICE_ADJUSTED,
        audience=get_payer_audience(payment),
        title=_(
            "Payment reversed: {amount}",
            amount=format_currency(payment.amount_cents, payment.currency),
        ),
        body=format_body(", ".join(invoice.description for invoice in invoices)),
        masked_body=format_body(MASKED_DESCRIPTION),
        target=get_invoice_target(invoices[0]),
    )
    await send_notices(session, [notice])


async def notify_refunds(session: AsyncSession, refunds: Sequence[Refund]) -> None:
    await send_notices(session, [_build_refund_notice(refund) for refund in refunds])


def _build_refund_notice(refund: Refund) -> Notice:
    payment, invoice = refund.payment, refund.invoice
    amount = format_currency(refund.amount_cents, payment.currency)
    if refund.status is RefundStatus.DUE:
        body = _("{amount} is ready for you to collect at the front desk.", amount=amount)
    else:
        body = _(
            "We refunded {amount} to {method}. It can take a few days to appear.",
            amount=amount,
            method=describe_payment_method(payment),
        )
    return Notice(
        type=NotificationType.PAYMENT_REFUNDED,
        audience=get_payer_audience(payment),
        title=_("Refund: {description}", description=invoice.description),
        masked_title=_("Refund: {description}", description=MASKED_DESCRIPTION),
        body=body,
        target=get_invoice_target(invoice),
    )


def _format_receipt(payment: Payment, invoices: Sequence[Invoice], names: ReceiptNames) -> LazyText:
    amount_by_invoice_id = {item.invoice_id: item.amount_cents for item in payment.allocations}
    lines = [
        _(
            "{description} ({number}): {amount} paid, {balance} left to pay",
            description=" · ".join(
                filter(None, [invoice.description, names.participants_by_invoice_id[invoice.id]])
            ),
            number=invoice.number,
            amount=format_currency(amount_by_invoice_id[invoice.id], payment.currency),
            balance=format_currency(invoice.balance_cents, payment.currency),
        )
        for invoice in invoices
    ]
    branch = invoices[0].branch
    return _(
        "Thank you. This is your receipt.\n\n"
        "Amount: {amount}\nPaid by: {payer}\nPaid with: {method}\nDate: {date}\n\n"
        "{lines}\n\n"
        "{branch}\n{address}\nQuestions? Call {phone}.",
        amount=format_currency(payment.amount_cents, payment.currency),
        method=describe_payment_method(payment),
        payer=names.payer,
        date=format_full_date(get_local_date(payment.created_at, branch.timezone)),
        lines=LazyText(lambda: "\n".join(map(str, lines))),
        branch=branch.name,
        address=branch.address,
        phone=branch.phone,
    )


def get_invoice_target(invoice: Invoice) -> str:
    # A member cannot open a draft.
    return "financials" if invoice.status is InvoiceStatus.DRAFT else f"invoices/{invoice.id}"


def get_payer_audience(record: Invoice | Payment) -> Audience:
    payer_ids = [record.user_id] if record.user_id else []
    is_dues = isinstance(record, Invoice) and record.revenue_category is RevenueCategory.MEMBERSHIPS
    return Audience(
        household_id=record.household_id, may_concern_any_member=not is_dues, user_ids=payer_ids
    )
