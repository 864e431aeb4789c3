"""The class schedule, with occupancy and the caller's bookings."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic import ConfigDict, Field
from sqlalchemy import ColumnElement, Select, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Category, Occurrence, Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.database import match_any_id
from fieldhouse.core.json_views import build_json_object, parse_json_as
from fieldhouse.core.schemas import BoundedDate, RequestModel, SearchText
from fieldhouse.favorites.favorites import HAS_FAVORITE_INSTRUCTOR, IS_FAVORITE_CLASS
from fieldhouse.households.models import Person
from fieldhouse.households.views import PERSON_JSON, PersonView
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME, OFFERING_OCCUPANCY
from fieldhouse.registrations.views import RegistrationView
from fieldhouse.search.offerings import match_branches
from fieldhouse.search.pages import STATEMENT_CACHE_SIZE
from fieldhouse.search.snapshots import REVISION
from fieldhouse.search.states import REGISTRATION_JSON
from fieldhouse.search.text_search import match_class_search
from fieldhouse.search.time_of_day import TimeOfDay, match_time_of_day
from fieldhouse.weekly_bookings.dates import IS_COVERED_DATE
from fieldhouse.weekly_bookings.models import WeeklyBooking

_FILTER_OPTION_LOOKAHEAD = timedelta(weeks=4)


class ClassFilters(RequestModel):
    """`date` and `time_of_day` are local to each branch. An empty list matches everything."""

    # Hashable, so that the statement can be cached by its filters.
    model_config = ConfigDict(frozen=True)

    date: BoundedDate
    branch_id: tuple[UUID, ...] = Field(default=(), max_length=50)
    category: tuple[Category, ...] = Field(default=(), max_length=50)
    instructor: tuple[SearchText, ...] = Field(default=(), max_length=50)
    time_of_day: tuple[TimeOfDay, ...] = Field(default=(), max_length=3)
    search: SearchText = ""
    # Only the classes whose title or instructor is among the caller's favorites.
    favorites_only: bool = False


@dataclass(frozen=True)
class BookingView:
    registration: RegistrationView
    person: PersonView


@dataclass(frozen=True)
class WeeklyBookingView:
    id: UUID
    person: PersonView
    weekday: int
    is_paused: bool


def _aggregate_by_person(element: ColumnElement[Any]) -> Select[Any]:
    """Select a JSON array in household order, or null instead of an empty one."""
    return select(func.json_agg(aggregate_order_by(element, Person.color_index))).correlate(
        Offering, Branch
    )


_booking_json = build_json_object(
    BookingView, None, registration=REGISTRATION_JSON, person=PERSON_JSON
)
_bookings = (
    _aggregate_by_person(_booking_json)
    .select_from(Registration)
    .join(Registration.participants)
    .join(Participant.person)
    .where(
        Participant.offering_id == Offering.id,
        match_any_id(Participant.person_id, "person_ids"),
        Participant.is_active,
    )
    .scalar_subquery()
)

_weekly_booking_json = build_json_object(
    WeeklyBookingView,
    WeeklyBooking,
    person=PERSON_JSON,
    is_paused=WeeklyBooking.paused_at.is_not(None),
)
_weekly_bookings = (
    _aggregate_by_person(_weekly_booking_json)
    .select_from(WeeklyBooking)
    .join(WeeklyBooking.person)
    .where(IS_COVERED_DATE, match_any_id(WeeklyBooking.person_id, "person_ids"))
    .scalar_subquery()
)

# Takes the parameters `user_id` and `person_ids`.
_SELECT_CLASSES = (
    select(
        Offering.id,
        REVISION.label("revision"),
        Occurrence.instructor,
        Occurrence.regular_instructor,
        Space.name.label("room"),
        OFFERING_OCCUPANCY.c.taken_spot_count,
        OFFERING_OCCUPANCY.c.waitlist_count,
        IS_FAVORITE_CLASS.label("is_favorite"),
        HAS_FAVORITE_INSTRUCTOR.label("is_instructor_favorite"),
        parse_json_as(list[BookingView], _bookings).label("bookings"),
        parse_json_as(list[WeeklyBookingView], _weekly_bookings).label("weekly_bookings"),
    )
    .select_from(Offering)
    .join(Offering.branch)
    .join(Offering.occurrences)
    .outerjoin(Occurrence.space)
    .join(OFFERING_OCCUPANCY, true())
    .where(Offering.kind == OfferingKind.CLASS, IS_PUBLISHED)
    .order_by(Offering.starts_at, Offering.title, Offering.id)
)
SELECT_CLASSES_BY_ID = _SELECT_CLASSES.where(match_any_id(Offering.id, "class_ids"))


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_class_statement(filters: ClassFilters) -> Select[*tuple[Any, ...]]:
    local_start = func.timezone(Branch.timezone, Offering.starts_at)
    utc_midnight = datetime.combine(filters.date, time.min, UTC)
    conditions = [
        func.date(local_start) == filters.date,
        # An indexable range that contains the date in every time zone.
        Offering.starts_at.between(
            utc_midnight - timedelta(hours=14), utc_midnight + timedelta(hours=36)
        ),
    ]
    if filters.branch_id:
        conditions.append(match_branches(filters.branch_id))
    if filters.category:
        conditions.append(Offering.category.in_(filters.category))
    if filters.instructor:
        conditions.append(Occurrence.instructor.in_(filters.instructor))
    if filters.time_of_day:
        conditions.append(match_time_of_day(local_start, filters.time_of_day))
    if filters.search:
        conditions.append(match_class_search(filters.search))
    if filters.favorites_only:
        conditions.append(IS_FAVORITE_CLASS | HAS_FAVORITE_INSTRUCTOR)
    return _SELECT_CLASSES.where(*conditions)


async def list_filter_values(
    session: AsyncSession, branch_ids: Collection[UUID]
) -> tuple[list[Category], list[str]]:
    """Return the categories and instructors of the coming classes at `branch_ids`, or anywhere."""
    statement = (
        select(Offering.category, Occurrence.instructor)
        .join(Offering.occurrences)
        .where(
            Offering.kind == OfferingKind.CLASS,
            IS_PUBLISHED,
            Offering.starts_at.between(CURRENT_TIME, CURRENT_TIME + _FILTER_OPTION_LOOKAHEAD),
        )
        .distinct()
    )
    if branch_ids:
        statement = statement.where(Offering.branch_id.in_(branch_ids))
    rows = (await session.execute(statement)).all()
    return (
        sorted({row.category for row in rows}),
        sorted({row.instructor for row in rows if row.instructor}),
    )
