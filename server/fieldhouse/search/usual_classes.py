"""The next dates of the classes that a user usually books, for "Book again"."""

from datetime import timedelta

from sqlalchemy import (
    and_,
    any_,
    bindparam,
    distinct,
    exists,
    func,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.core.database import match_any_id
from fieldhouse.favorites.favorites import IS_FAVORITE_CLASS
from fieldhouse.registrations.cancellation_policy import is_past_cancel_deadline
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME, OFFERING_OCCUPANCY
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.search.availability import Availability, calculate_spots_left, get_availability
from fieldhouse.search.schemas.classes import UsualClass
from fieldhouse.weekly_bookings.dates import (
    IS_COVERED_DATE,
    LOCAL_START,
    accepts_weekly_bookings,
)
from fieldhouse.weekly_bookings.models import WeeklyBooking

MAX_USUAL_CLASS_COUNT = 3
_HISTORY_PERIOD = timedelta(weeks=8)
_LOOKAHEAD = timedelta(weeks=1)

# The local weekday and time. With the branch and title, it identifies a class across seasons.
_WEEKLY_TIME = func.to_char(LOCAL_START, literal_column("'ID HH24:MI'"))

_history = (
    select(
        Offering.branch_id,
        Offering.title,
        _WEEKLY_TIME.label("weekly_time"),
        func.count(distinct(Offering.id)).label("booking_count"),
        func.array_agg(distinct(Participant.person_id)).label("person_ids"),
    )
    .select_from(Registration)
    .join(Registration.participants)
    .join(Registration.offering)
    .join(Offering.branch)
    .where(
        Registration.household_id == bindparam("household_id"),
        Registration.state == RegistrationState.CONFIRMED,
        match_any_id(Participant.person_id, "person_ids"),
        # Another adult's own bookings are that adult's usual classes.
        or_(
            Participant.person_id == bindparam("person_id"),
            Registration.created_by_user_id == bindparam("user_id"),
        ),
        Offering.kind == OfferingKind.CLASS,
        Offering.starts_at.between(CURRENT_TIME - _HISTORY_PERIOD, CURRENT_TIME),
    )
    .group_by(Offering.branch_id, Offering.title, _WEEKLY_TIME)
    .subquery()
)

_SELECT_CANDIDATES = (
    select(Offering, _history.c.person_ids, OFFERING_OCCUPANCY.c.taken_spot_count)
    .join(Offering.branch)
    .join(
        _history,
        and_(
            _history.c.branch_id == Branch.id,
            _history.c.title == Offering.title,
            _history.c.weekly_time == _WEEKLY_TIME,
        ),
    )
    .join(OFFERING_OCCUPANCY, true())
    .options(contains_eager(Offering.branch))
    .where(
        Offering.kind == OfferingKind.CLASS,
        IS_PUBLISHED,
        Offering.starts_at.between(CURRENT_TIME, CURRENT_TIME + _LOOKAHEAD),
        # A cancelled booking counts too: the member has already declined that date.
        ~exists().where(
            Participant.offering_id == Offering.id,
            Participant.person_id == any_(_history.c.person_ids),
        ),
        ~exists().where(
            IS_COVERED_DATE,
            WeeklyBooking.paused_at.is_(None),
            WeeklyBooking.person_id == any_(_history.c.person_ids),
        ),
    )
    .order_by(
        IS_FAVORITE_CLASS.desc(), _history.c.booking_count.desc(), Offering.starts_at, Offering.id
    )
)


async def load_usual_classes(session: AsyncSession, principal: Principal) -> list[UsualClass]:
    """Return the dates that can be booked now: favorites first, then the most often booked."""
    rows = await session.execute(
        _SELECT_CANDIDATES,
        {
            "user_id": principal.user_id,
            "person_id": principal.person_id,
            "household_id": principal.household_id,
            "person_ids": list(principal.managed_person_ids),
        },
    )
    return [
        UsualClass(
            id=offering.id,
            title=offering.title,
            branch=offering.branch,
            starts_at=offering.starts_at,
            spots_left=calculate_spots_left(offering, taken_spot_count),
            is_past_cancel_deadline=is_past_cancel_deadline(offering),
            can_book_weekly=accepts_weekly_bookings(offering),
            person_ids=person_ids,
        )
        for offering, person_ids, taken_spot_count in rows
        if get_availability(offering, taken_spot_count) is Availability.OPEN
    ][:MAX_USUAL_CLASS_COUNT]
