"""Queries across households for what the sweep has yet to decide."""

from datetime import timedelta

from sqlalchemy import bindparam, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ClassSeries, Offering
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.households.models import Household, MembershipStatus, Person
from fieldhouse.registrations.models import Participant
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.weekly_bookings.dates import (
    IS_COVERED_DATE,
    IS_SAME_SLOT,
    IS_UNDECIDED,
    MAX_LEAD_TIME,
    REGULAR_WEEKDAY,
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

_LAST_BOOKED_SEQUENCE = (
    select(func.max(WeeklyBookingDecision.sequence))
    .join(Offering)
    .join(Offering.branch)
    .where(
        WeeklyBookingDecision.person_id == WeeklyBooking.person_id,
        WeeklyBookingDecision.outcome == Outcome.BOOKED,
        IS_SAME_SLOT,
    )
    .correlate(WeeklyBooking)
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
    """Whether the offering's series, or its published next season, meets again on that weekday."""
    weekday = (offering.regular_date or offering.start_date).isoweekday()
    series_ids = select(ClassSeries.id).where(
        or_(
            ClassSeries.id == offering.series_id,
            ClassSeries.previous_series_id == offering.series_id,
        )
    )
    later_dates = (
        select(Offering.id)
        .join(Offering.branch)
        .where(
            Offering.series_id.in_(series_ids),
            IS_PUBLISHED,
            Offering.starts_at > offering.starts_at,
            Offering.cancelled_at.is_(None),
            literal(weekday) == REGULAR_WEEKDAY,
        )
    )
    return bool(await session.scalar(select(later_dates.exists())))
