"""The amount, due date and invoice of one period."""

from dataclasses import dataclass
from datetime import date

from fieldhouse.autopay.schedule import calculate_charge_date
from fieldhouse.billing.invoices import LineItem, build_invoice
from fieldhouse.billing.models import LineType, RevenueCategory
from fieldhouse.core.formatting import format_day, format_full_date
from fieldhouse.core.i18n import _, use_language
from fieldhouse.memberships.membership import Membership
from fieldhouse.memberships.models import DuesPeriod
from fieldhouse.memberships.schedule import Period, Schedule, find_next_period
from fieldhouse.pricing.calculation import calculate_percentage


@dataclass(frozen=True, kw_only=True)
class Charge:
    period: Period
    # Also the date on which autopay charges it.
    due_date: date
    aid_cents: int
    joining_fee_cents: int

    @property
    def total_cents(self) -> int:
        return self.period.dues_cents + self.joining_fee_cents - self.aid_cents


def calculate_charge(
    membership: Membership, period: Period, *, joining_fee_cents: int = 0
) -> Charge:
    """Financial aid reduces the dues and not the joining fee."""
    issued_on = max(period.starts_on, membership.today)
    aid_percent = membership.get_aid_percent(period.starts_on)
    return Charge(
        period=period,
        due_date=calculate_charge_date(issued_on, today=issued_on),
        aid_cents=calculate_percentage(period.dues_cents, aid_percent),
        joining_fee_cents=joining_fee_cents,
    )


def find_next_charge(membership: Membership, schedule: Schedule) -> Charge | None:
    period = find_next_period(schedule, membership.prices)
    return calculate_charge(membership, period) if period else None


def build_dues_period(membership: Membership, charge: Charge) -> DuesPeriod:
    """Return the period's row and its issued invoice. Neither is in a session yet."""
    household, period = membership.household, charge.period
    type_name = membership.prices.types[period.price.membership_type_id].name
    dues_label = _(
        "Dues, {first} – {last}",
        first=format_day(period.starts_on),
        last=format_full_date(period.ends_on),
    )
    lines = [
        (LineType.DUES, dues_label, period.dues_cents),
        (LineType.FINANCIAL_AID, _("Financial aid"), -charge.aid_cents),
        (LineType.JOINING_FEE, _("Joining fee"), charge.joining_fee_cents),
    ]
    with use_language(membership.language):
        invoice = build_invoice(
            household_id=household.id,
            branch=household.branch,
            user_id=None,
            description=str(_("{type} membership", type=type_name)),
            line_items=[
                LineItem(str(label), amount_cents, period.starts_on, type=line_type)
                for line_type, label, amount_cents in lines
                if amount_cents or line_type is LineType.DUES
            ],
            revenue_category=RevenueCategory.MEMBERSHIPS,
            due_date=charge.due_date,
        )
    return DuesPeriod(
        household_id=household.id,
        starts_on=period.starts_on,
        ends_on=period.ends_on,
        invoice=invoice,
    )
