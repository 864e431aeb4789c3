"""The notices of autopay. Equal titles merge the notices for several invoices into one."""

from datetime import date

from fieldhouse.billing.masking import get_masked_description
from fieldhouse.billing.models import Card, Invoice, Payment
from fieldhouse.billing.notifications import (
    describe_card,
    describe_failure,
    describe_payment_method,
    get_invoice_target,
    get_payer_audience,
)
from fieldhouse.core.formatting import format_currency, format_day
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.notices import Audience, Notice, format_contact_line
from fieldhouse.notifications.types import NotificationType

_AUTOPAY_TARGET = "autopay"


def build_upcoming_charge_notice(invoice: Invoice, card: Card, charge_date: date) -> Notice:
    def format_body(description: LazyText | str) -> LazyText:
        return _(
            "We'll charge {amount} for {description} to {card}.",
            amount=format_currency(invoice.balance_cents, invoice.currency),
            description=_append_invoice_number(description, invoice),
            card=describe_card(card.brand, card.last4),
        )

    return Notice(
        type=NotificationType.AUTOPAY_SCHEDULED,
        audience=_get_owner_audience(card),
        title=_("Automatic payment on {day}", day=format_day(charge_date)),
        body=format_body(invoice.description),
        masked_body=format_body(get_masked_description(invoice)),
        postscript=_("You can pay early, change the card or turn autopay off in the app."),
        target=_AUTOPAY_TARGET,
    )


def build_decline_notice(invoice: Invoice, payment: Payment, retry_date: date | None) -> Notice:
    def format_body(description: LazyText | str) -> LazyText:
        return _(
            "{amount} for {description} was not charged to {card}. {reason}",
            amount=format_currency(invoice.balance_cents, invoice.currency),
            description=_append_invoice_number(description, invoice),
            card=describe_payment_method(payment),
            reason=describe_failure(payment.failure_reason),
        )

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
        body=format_body(invoice.description),
        masked_body=format_body(get_masked_description(invoice)),
        postscript=postscript,
        target=get_invoice_target(invoice),
    )


def build_reminder_notice(invoice: Invoice) -> Notice:
    day = format_day(invoice.due_date)
    is_overdue = invoice.is_overdue

    def format_body(description: LazyText | str) -> LazyText:
        values = {
            "amount": format_currency(invoice.balance_cents, invoice.currency),
            "description": _append_invoice_number(description, invoice),
        }
        if is_overdue:
            return _("{amount} for {description} was due on {day}.", day=day, **values)
        return _("{amount} is due for {description}.", **values)

    return Notice(
        type=NotificationType.PAYMENT_REMINDER,
        audience=get_payer_audience(invoice),
        title=_("Payment overdue") if is_overdue else _("Payment due on {day}", day=day),
        body=format_body(invoice.description),
        masked_body=format_body(get_masked_description(invoice)),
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


def _append_invoice_number(description: LazyText | str, invoice: Invoice) -> LazyText:
    # Merging drops repeated sentences, so the number keeps equal invoices apart.
    suffix = f" ({invoice.number})"
    return LazyText(lambda: f"{description}{suffix}")


def _get_owner_audience(card: Card) -> Audience:
    return Audience(user_ids=[card.user_id] if card.user_id else [])
