"""Starting the dues of existing households, for one or for a whole branch."""

from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Household, MembershipStatus
from fieldhouse.memberships.models import MembershipPrice, Subscription
from fieldhouse.memberships.price_list import load_price_list
from fieldhouse.memberships.schedule import Schedule, find_next_period
from fieldhouse.pricing.aid import select_aid_percent
from fieldhouse.pricing.calculation import calculate_percentage

MAX_START_DELAY = timedelta(days=366)

# A cancelled membership without dues also has a `next_period_on`, and is left to end.
CAN_START_BILLING = and_(
    Household.membership_status == MembershipStatus.ACTIVE,
    ~exists()
    .where(Subscription.household_id == Household.id, Subscription.next_period_on.is_not(None))
    .correlate(Household),
)


@dataclass
class BillingPreview:
    household_count: int = 0
    # The sum of the first invoices, after financial aid.
    total_cents: int = 0
    # The households that are left out because their type has no price on the start date.
    unpriced_count: int = 0


def validate_billing_start(starts_on: date, *, today: date) -> None:
    if not today < starts_on <= today + MAX_START_DELAY:
        raise InvalidInputError({"startsOn": _("Choose a date after today and within a year.")})


async def preview_billing(
    session: AsyncSession, selection: ColumnElement[bool], *, starts_on: date
) -> BillingPreview:
    """Return what `start_billing` would invoice first. `selection` is a condition on Household."""
    prices = await load_price_list(session)
    aid_percent = select_aid_percent(Household.id, starts_on).label("aid_percent")
    groups = await session.execute(
        select(Household.membership_type_id, aid_percent, func.count())
        .where(selection, CAN_START_BILLING)
        .group_by(Household.membership_type_id, "aid_percent")
    )
    preview = BillingPreview()
    for type_id, percent, household_count in groups:
        schedule = Schedule(status=MembershipStatus.ACTIVE, type_id=type_id)
        period = find_next_period(schedule.start_billing(starts_on), prices)
        if period is None:
            preview.unpriced_count += household_count
            continue
        amount_cents = period.dues_cents - calculate_percentage(period.dues_cents, percent)
        preview.household_count += household_count
        preview.total_cents += household_count * amount_cents
    return preview


async def start_billing(
    session: AsyncSession, selection: ColumnElement[bool], *, starts_on: date
) -> None:
    """Schedule the first period of the households of `selection`. A job notifies their heads."""
    has_price = exists().where(
        MembershipPrice.membership_type_id == Household.membership_type_id,
        MembershipPrice.effective_on <= starts_on,
    )
    values = {
        "is_billed": literal(True),
        "next_period_on": literal(starts_on),
        "next_event_on": literal(starts_on),
        "anchor_day": literal(starts_on.day),
        "needs_price_notice": literal(True),
    }
    rows = select(Household.id, *values.values()).where(selection, CAN_START_BILLING, has_price)
    await session.execute(
        insert(Subscription)
        .from_select(["household_id", *values], rows)
        .on_conflict_do_update(
            index_elements=[Subscription.household_id],
            set_=values,
            where=Subscription.next_period_on.is_(None),
        )
    )
