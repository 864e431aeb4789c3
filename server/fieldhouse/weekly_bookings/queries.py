"""Queries across households: what the sweep has yet to decide, and who asks for a series."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.households.models import Household, MembershipStatus, Person
from fieldhouse.registrations.models import Participant
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.weekly_bookings.dates import (
    IS_COVERED_DATE,
    IS_UNDECIDED,
    LOCAL_START,
    MAX_LEAD_TIME,
)
from fieldhouse.weekly_bookings.models import Outcome, WeeklyBooking, WeeklyBookingDecision

# A week is an hour longer when daylight saving time ends.
_LOOKAHEAD = MAX_LEAD_TIME + timedelta(hours=1)

_SELECT_PENDING = (
    select(WeeklyBooking.person_id)
    .select_from(Offering)
    .join(Offering.branch)
    .join(WeeklyBooking, IS_COVERED_DATE)
    .join(WeeklyBooking.person)
    .join(Person.household)
    .where(
        Offering.starts_at > CURRENT_TIME,
        IS_PUBLISHED,
        IS_UNDECIDED,
        WeeklyBooking.paused_at.is_(None),
        Person.removed_at.is_(None),
        # A former member gets no weekly notification.
        Household.membership_status != MembershipStatus.EXPIRED,
    )
)

SELECT_PENDING_OFFERINGS = (
    _SELECT_PENDING.with_only_columns(Offering)
    .options(contains_eager(Offering.branch))
    .where(Offering.starts_at <= CURRENT_TIME + _LOOKAHEAD)
    .group_by(Offering.id, Branch.id)
    .order_by(Offering.starts_at, Offering.id)
)

_booked_date = aliased(Offering)
_LAST_BOOKED_SEQUENCE = (
    select(func.max(WeeklyBookingDecision.sequence))
    .join(_booked_date)
    .where(
        WeeklyBookingDecision.person_id == WeeklyBooking.person_id,
        WeeklyBookingDecision.outcome == Outcome.BOOKED,
        _booked_date.series_id == WeeklyBooking.series_id,
        func.extract("isodow", func.timezone(Branch.timezone, _booked_date.starts_at))
        == WeeklyBooking.weekday,
    )
    .scalar_subquery()
)
SELECT_PERSON_IDS_BY_PRIORITY = _SELECT_PENDING.where(
    Offering.id == bindparam("offering_id")
).order_by(_LAST_BOOKED_SEQUENCE.nulls_first(), WeeklyBooking.sequence)

COUNT_WEEKLY_SPOTS = (
    select(func.count())
    .select_from(WeeklyBookingDecision)
    .join(
        Participant,
        (Participant.offering_id == WeeklyBookingDecision.offering_id)
        & (Participant.person_id == WeeklyBookingDecision.person_id),
    )
    .where(
        WeeklyBookingDecision.offering_id == bindparam("offering_id"),
        WeeklyBookingDecision.outcome == Outcome.BOOKED,
        Participant.is_active,
    )
)


async def has_later_date(session: AsyncSession, offering: Offering) -> bool:
    """Whether the offering's series meets again on the same weekday."""
    later_dates = (
        select(Offering.id)
        .join(Offering.branch)
        .where(
            Offering.series_id == offering.series_id,
            Offering.starts_at > offering.starts_at,
            Offering.cancelled_at.is_(None),
            func.extract("isodow", LOCAL_START) == offering.start_date.isoweekday(),
        )
    )
    return bool(await session.scalar(select(later_dates.exists())))


async def list_series_weekly_bookings(
    session: AsyncSession, series_id: UUID
) -> list[WeeklyBooking]:
    """Return those of current household members, with `person` loaded."""
    weekly_bookings = await session.scalars(
        select(WeeklyBooking)
        .join(WeeklyBooking.person)
        .options(contains_eager(WeeklyBooking.person))
        .where(WeeklyBooking.series_id == series_id, Person.removed_at.is_(None))
        .order_by(WeeklyBooking.weekday, WeeklyBooking.sequence)
    )
    return list(weekly_bookings)
