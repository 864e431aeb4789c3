from datetime import date
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.households.models import Household, MembershipType
from fieldhouse.memberships.models import BillingInterval, MembershipPrice, Subscription


async def create_membership_price(
    session: AsyncSession, membership_type: MembershipType, **overrides: Any
) -> MembershipPrice:
    defaults = {
        "membership_type_id": membership_type.id,
        "effective_on": date(2020, 1, 1),
        "interval": BillingInterval.MONTHLY,
        "amount_cents": 7900,
        "joining_fee_cents": 0,
    }
    return await insert_record(session, MembershipPrice, defaults | overrides)


async def create_subscription(
    session: AsyncSession, household: Household, *, next_period_on: date
) -> Subscription:
    """Bill `household` from `next_period_on`, which may be in the past."""
    values = {
        "household_id": household.id,
        "is_billed": True,
        "next_period_on": next_period_on,
        "next_event_on": next_period_on,
        "anchor_day": next_period_on.day,
    }
    return await insert_record(session, Subscription, values)
