"""Sentences about prices and charges, shared by previews and notifications."""

from fieldhouse.core.formatting import format_currency, format_full_date
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.models import MembershipType
from fieldhouse.memberships.charges import Charge
from fieldhouse.memberships.models import BillingInterval, MembershipPrice


def describe_price(price: MembershipPrice, currency: str) -> LazyText:
    amount = format_currency(price.amount_cents, currency)
    if price.interval is BillingInterval.YEARLY:
        return _("{amount} a year", amount=amount)
    return _("{amount} a month", amount=amount)


def describe_next_charge(charge: Charge | None, currency: str) -> LazyText:
    if charge is None:
        return _("No further dues will be charged.")
    return _(
        "Your next charge is {amount} on {day}.",
        amount=format_currency(charge.total_cents, currency),
        day=format_full_date(charge.due_date),
    )


def describe_size_limit(membership_type: MembershipType) -> LazyText:
    return _(
        "This household has more people than the {membership} membership allows.",
        membership=membership_type.name,
    )
