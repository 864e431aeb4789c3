"""Notices about a membership. One that states an amount goes only to the head."""

from uuid import UUID

from fieldhouse.billing.models import Invoice
from fieldhouse.core.formatting import format_currency, format_day, format_full_date
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.models import MembershipStatus
from fieldhouse.memberships.charges import find_next_charge
from fieldhouse.memberships.descriptions import (
    describe_next_charge,
    describe_price,
    describe_size_limit,
)
from fieldhouse.memberships.membership import Membership
from fieldhouse.memberships.models import MembershipPrice
from fieldhouse.memberships.schedule import Schedule
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.types import NotificationType

_TARGET = "membership"


def build_invoice_notice(invoice: Invoice) -> Notice:
    """`invoice.lines` must be loaded."""
    return Notice(
        type=NotificationType.DUES_INVOICED,
        audience=Audience(household_id=invoice.household_id),
        title=_("New charge: {description}", description=invoice.description),
        body=_(
            "{period}: {balance} is due by {day}.",
            period=invoice.lines[0].description,
            balance=format_currency(invoice.balance_cents, invoice.currency),
            day=format_day(invoice.due_date),
        ),
        target=f"invoices/{invoice.id}",
    )


def build_price_notice(membership: Membership, price: MembershipPrice) -> Notice:
    type_name = membership.prices.types[price.membership_type_id].name
    cost = describe_price(price, membership.currency)
    body = _("Your {type} membership costs {price}.", type=type_name, price=cost)
    if price.effective_on > membership.today:
        body = _(
            "From {day}, your {type} membership costs {price}.",
            day=format_full_date(price.effective_on),
            type=type_name,
            price=cost,
        )
    charge = find_next_charge(membership, membership.schedule)
    return Notice(
        type=NotificationType.DUES_ANNOUNCED,
        audience=Audience(household_id=membership.household.id),
        title=_("Your membership dues"),
        body=body,
        postscript=describe_next_charge(charge, membership.currency),
        target=_TARGET,
    )


def build_change_notice(membership: Membership, body: LazyText) -> Notice:
    return Notice(
        type=NotificationType.MEMBERSHIP_CHANGED,
        audience=Audience(household_id=membership.household.id, includes_all_adults=True),
        title=_("Your membership has changed"),
        body=body,
        target=_TARGET,
    )


def build_transition_notice(membership: Membership, schedule: Schedule) -> Notice:
    """Describe `schedule` after the dues job has changed its status or type."""
    type_name = membership.prices.types[schedule.type_id].name
    if schedule.status is MembershipStatus.EXPIRED:
        body = _("Your membership has ended. You can renew it in the app.")
    elif hold := schedule.current_hold:
        body = _("Your membership is on hold through {day}.", day=format_full_date(hold.ends_on))
    elif schedule.is_suspended:
        body = _("Your {type} membership is on hold.", type=type_name)
    else:
        body = _("Your {type} membership is active.", type=type_name)
    return build_change_notice(membership, body)


def build_rejected_type_notice(membership: Membership, type_id: UUID) -> Notice:
    reason = describe_size_limit(membership.prices.types[type_id])
    return build_change_notice(
        membership, _("{reason} You keep your current membership.", reason=reason)
    )
