"""The first period of a membership that the front desk sells."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import Invoice
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import MembershipStatus
from fieldhouse.memberships.charges import build_dues_period, calculate_charge
from fieldhouse.memberships.descriptions import describe_size_limit
from fieldhouse.memberships.membership import lock_membership
from fieldhouse.memberships.models import TermOrigin
from fieldhouse.memberships.price_list import PriceList
from fieldhouse.memberships.schedule import Period, Schedule, advance_schedule
from fieldhouse.memberships.terms import open_term

MAX_START_DELAY = timedelta(days=90)


@dataclass(frozen=True)
class SalePlan:
    first_period: Period
    # The schedule once `first_period` has been billed.
    schedule: Schedule

    @property
    def total_cents(self) -> int:
        return self.first_period.dues_cents + self.first_period.price.joining_fee_cents


def plan_sale(
    prices: PriceList, *, type_id: UUID, member_count: int, starts_on: date, today: date
) -> SalePlan:
    if not today <= starts_on <= today + MAX_START_DELAY:
        message = _("Choose today or one of the next {days} days.", days=MAX_START_DELAY.days)
        raise InvalidInputError({"startsOn": message})
    if member_count > prices.types[type_id].max_household_size:
        raise InvalidInputError({"membershipTypeId": describe_size_limit(prices.types[type_id])})
    schedule = Schedule(status=MembershipStatus.ACTIVE, type_id=type_id).start_billing(starts_on)
    schedule, periods = advance_schedule(schedule, prices, until=starts_on)
    if not periods:
        raise InvalidInputError({"startsOn": _("This membership has no price on that date.")})
    return SalePlan(periods[0], schedule)


async def sell_membership(session: AsyncSession, household_id: UUID, plan: SalePlan) -> Invoice:
    """Start the dues of a new household and return its first invoice, with the joining fee."""
    membership = await lock_membership(session, household_id)
    period = plan.first_period
    subscription = membership.store_schedule(session, plan.schedule)
    upcoming_price = membership.prices.find_upcoming_price(plan.schedule.type_id, period.starts_on)
    subscription.needs_price_notice = upcoming_price is not None
    charge = calculate_charge(membership, period, joining_fee_cents=period.price.joining_fee_cents)
    dues_period = build_dues_period(membership, charge)
    session.add(dues_period)
    await session.flush()
    await open_term(
        session, membership.household, origin=TermOrigin.SALE, starts_on=period.starts_on
    )
    return dues_period.invoice
