"""The notices of autopay. Equal titles merge the notices for several invoices into one."""

from datetime import date

from fieldhouse.billing.models import Card, Invoice, Payment
from fieldhouse.billing.notifications import (
    describe_card,
    describe_failure,
    describe_payment_method,
    get_invoice_target,
    get_payer_audience,
)
from fieldhouse.core.formatting import format_currency, format_day
from fieldhouse.core.i18n import _
from fieldhouse.notifications.notices import Audience, Notice, format_contact_line
from fieldhouse.notifications.types import NotificationType

_AUTOPAY_TARGET = "autopay"


def build_upcoming_charge_notice(invoice: Invoice, card: Card, charge_date: date) -> Notice:
    return Notice(
        type=NotificationType.AUTOPAY_SCHEDULED,
        audience=_get_owner_audience(card),
        title=_("Automatic payment on {day}", day=format_day(charge_date)),
        body=_(
            "We'll charge {amount} for {description} to {card}.",
            amount=format_currency(invoice.balance_cents, invoice.currency),
            description=_describe_invoice(invoice),
            card=describe_card(card.brand, card.last4),
        ),
        postscript=_("You can pay early, change the card or turn autopay off in the app."),
        target=_AUTOPAY_TARGET,
    )


def build_decline_notice(invoice: Invoice, payment: Payment, retry_date: date | None) -> Notice:
    if retry_date is None:
        title = _("Automatic payment failed: please pay now")
        postscript = _("We won't try again. Please pay in the app or at the front desk.")
    else:
        title = _("Automatic payment failed")
        postscript = _(
            "We'll try again on {day}. You can change the card or pay now in the app.",
            day=format_day(retry_date),
        )
    return Notice(
        type=NotificationType.PAYMENT_FAILED,
        audience=get_payer_audience(payment),
        title=title,
        body=_(
            "{amount} for {description} was not charged to {card}. {reason}",
            amount=format_currency(invoice.balance_cents, invoice.currency),
            description=_describe_invoice(invoice),
            card=describe_payment_method(payment),
            reason=describe_failure(payment.failure_reason),
        ),
        postscript=postscript,
        target=get_invoice_target(invoice),
    )


def build_reminder_notice(invoice: Invoice) -> Notice:
    values = {
        "amount": format_currency(invoice.balance_cents, invoice.currency),
        "description": _describe_invoice(invoice),
        "day": format_day(invoice.due_date),
    }
    if invoice.is_overdue:
        title = _("Payment overdue")
        body = _("{amount} for {description} was due on {day}.", **values)
    else:
        title = _("Payment due on {day}", **values)
        body = _("{amount} is due for {description}.", **values)
    return Notice(
        type=NotificationType.PAYMENT_REMINDER,
        audience=get_payer_audience(invoice),
        title=title,
        body=body,
        postscript=format_contact_line(invoice.branch),
        target=get_invoice_target(invoice),
    )


def build_card_expiry_notice(card: Card) -> Notice:
    return Notice(
        type=NotificationType.CARD_EXPIRING,
        audience=_get_owner_audience(card),
        title=_("Update your autopay card"),
        body=_(
            "{card} is valid through {expiry}. Choose another card to keep autopay working.",
            card=describe_card(card.brand, card.last4),
            expiry=f"{card.exp_month:02}/{card.exp_year}",
        ),
        target=_AUTOPAY_TARGET,
    )


def _describe_invoice(invoice: Invoice) -> str:
    # Merging drops repeated sentences, so the number keeps equal invoices apart.
    return f"{invoice.description} ({invoice.number})"


def _get_owner_audience(card: Card) -> Audience:
    return Audience(user_ids=[card.user_id] if card.user_id else [])
