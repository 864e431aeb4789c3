"""The class schedule, with occupancy and the caller's bookings."""

from collections import defaultdict
from collections.abc import Collection
from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Row, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Category, Occurrence, Offering, OfferingKind
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.database import match_any_id
from fieldhouse.core.schemas import BoundedDate, RequestModel, SearchText
from fieldhouse.favorites.favorites import HAS_FAVORITE_INSTRUCTOR, IS_FAVORITE_CLASS
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME, OFFERING_OCCUPANCY, WAITLIST_POSITION
from fieldhouse.search.text_search import match_class_search
from fieldhouse.search.time_of_day import TimeOfDay, match_time_of_day

BookingRow = Row[Registration, Person, int | None]

_FILTER_OPTION_LOOKAHEAD = timedelta(weeks=4)


class ClassFilters(RequestModel):
    """`date` and `time_of_day` are local to each branch. An empty list matches everything."""

    date: BoundedDate
    branch_id: list[UUID] = Field(default=[], max_length=50)
    category: list[Category] = Field(default=[], max_length=50)
    instructor: list[SearchText] = Field(default=[], max_length=50)
    time_of_day: list[TimeOfDay] = Field(default=[], max_length=3)
    search: SearchText = ""
    # Only the classes whose title or instructor is among the caller's favorites.
    favorites_only: bool = False


# Takes the parameter `user_id`.
SELECT_CLASSES = (
    select(
        Offering,
        Occurrence.instructor,
        Occurrence.regular_instructor,
        Space.name.label("room"),
        OFFERING_OCCUPANCY.c.taken_spot_count,
        OFFERING_OCCUPANCY.c.waitlist_count,
        IS_FAVORITE_CLASS.label("is_favorite"),
        HAS_FAVORITE_INSTRUCTOR.label("is_instructor_favorite"),
    )
    .join(Offering.branch)
    .join(Offering.occurrences)
    .outerjoin(Occurrence.space)
    .join(OFFERING_OCCUPANCY, true())
    .options(contains_eager(Offering.branch))
    .where(Offering.kind == OfferingKind.CLASS, IS_PUBLISHED)
    .order_by(Offering.starts_at, Offering.title, Offering.id)
)

_SELECT_BOOKINGS = (
    select(Registration, Person, WAITLIST_POSITION)
    .join(Registration.participants)
    .join(Participant.person)
    .where(
        match_any_id(Participant.offering_id, "offering_ids"),
        match_any_id(Participant.person_id, "person_ids"),
        Participant.is_active,
    )
    .order_by(Person.color_index)
)


def build_class_conditions(filters: ClassFilters) -> list[ColumnElement[bool]]:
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
        conditions.append(Offering.branch_id.in_(filters.branch_id))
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
    return conditions


async def list_bookings_by_offering(
    session: AsyncSession, principal: Principal, offering_ids: Collection[UUID]
) -> dict[UUID, list[BookingRow]]:
    """Return the active bookings of the people whom `principal` manages, by offering id."""
    rows = await session.execute(
        _SELECT_BOOKINGS,
        {"offering_ids": list(offering_ids), "person_ids": list(principal.managed_person_ids)},
    )
    bookings = defaultdict(list)
    for row in rows:
        bookings[row.Registration.offering_id].append(row)
    return bookings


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
