"""Everything that decides a space's slots on some days, in one statement."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import DateTime, and_, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.scheduling import build_space_use_condition
from fieldhouse.catalog.space_models import Space
from fieldhouse.catalog.views import OCCURRENCE_JSON, OccurrenceView
from fieldhouse.closures.models import Closure, Holiday
from fieldhouse.closures.queries import CLOSURE_OVERLAPS_RANGE, HOLIDAY_OVERLAPS_RANGE
from fieldhouse.closures.views import CLOSURE_JSON, HOLIDAY_JSON, ClosureView, HolidayView
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.json_views import build_json_object, parse_json_as, select_json_array
from fieldhouse.rentals.models import OpeningHours, RentalTerms
from fieldhouse.rentals.queries import HAS_RENTALS


@dataclass(frozen=True)
class OpeningHoursView:
    weekday: int
    opens_at: time
    closes_at: time


@dataclass(frozen=True)
class SpaceCalendar:
    id: UUID
    section_count: int
    timezone: str
    # Whether members can request the space.
    is_listed: bool
    # Ordered by opening time.
    opening_hours: list[OpeningHoursView]
    closures: list[ClosureView]
    holidays: list[HolidayView]
    # Classes, programs, events, and requested or approved rentals.
    occurrences: list[OccurrenceView]


_OPENING_HOURS = select_json_array(
    build_json_object(OpeningHoursView, OpeningHours), OpeningHours.opens_at
).where(OpeningHours.space_id == Space.id)
_CLOSURES = select_json_array(CLOSURE_JSON, Closure.starts_at, Closure.id).where(
    Closure.branch_id == Space.branch_id, CLOSURE_OVERLAPS_RANGE
)
_HOLIDAYS = select_json_array(HOLIDAY_JSON, Holiday.first_date).where(
    Holiday.branch_id == Space.branch_id, HOLIDAY_OVERLAPS_RANGE
)
_OCCURRENCES = select_json_array(OCCURRENCE_JSON, Occurrence.starts_at).where(
    build_space_use_condition(
        Space.id,
        bindparam("starts_at", type_=DateTime(timezone=True)),
        bindparam("ends_at", type_=DateTime(timezone=True)),
    )
)
_HAS_LISTED_TERMS = exists().where(RentalTerms.space_id == Space.id, RentalTerms.is_listed)
_CALENDAR_JSON = build_json_object(
    SpaceCalendar,
    Space,
    timezone=Branch.timezone,
    is_listed=and_(HAS_RENTALS, _HAS_LISTED_TERMS),
    opening_hours=_OPENING_HOURS.scalar_subquery(),
    closures=_CLOSURES.scalar_subquery(),
    holidays=_HOLIDAYS.scalar_subquery(),
    occurrences=_OCCURRENCES.scalar_subquery(),
)
_SELECT_CALENDAR = (
    select(parse_json_as(SpaceCalendar, _CALENDAR_JSON))
    .select_from(Space)
    .join(Space.branch)
    .where(Space.id == bindparam("space_id"))
)


async def load_space_calendar(
    session: AsyncSession, space_id: UUID, first_date: date, last_date: date
) -> SpaceCalendar:
    """Return a calendar that covers the inclusive range of local dates, or raise NotFoundError."""
    # The time zone is not known before the statement, and its offset from UTC is below a day.
    calendar = await session.scalar(
        _SELECT_CALENDAR,
        {
            "space_id": space_id,
            "first_date": first_date,
            "last_date": last_date,
            "starts_at": datetime.combine(first_date - timedelta(days=1), time.min, UTC),
            "ends_at": datetime.combine(last_date + timedelta(days=2), time.min, UTC),
        },
    )
    if calendar is None:
        raise NotFoundError
    return calendar
