"""Occurrence dates and wall-clock times, and their conversion to occurrences."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.scheduling import MAX_END_DAY_OFFSET
from fieldhouse.core.clock import convert_local_time, get_current_date, get_local_date
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _

MAX_PATTERN_DAY_COUNT = 366
# An end_time with AM and PM swapped exceeds MAX_OVERNIGHT_DURATION and is rejected.
MAX_OVERNIGHT_DURATION = timedelta(hours=12)


@dataclass(frozen=True)
class Location:
    space_id: UUID | None
    # Both are None for the whole space.
    first_section: int | None = None
    last_section: int | None = None


@dataclass(frozen=True, kw_only=True)
class OccurrenceDetails:
    """Times are branch-local. An `end_time` before `start_time` is on the next day."""

    start_time: time
    end_time: time
    # The number of days from the start date to an explicit end date.
    end_day_offset: int = 0
    space_id: UUID | None = None
    first_section: int | None = None
    last_section: int | None = None
    instructor: str | None = None


@dataclass(frozen=True, kw_only=True)
class DatePattern:
    first_date: date
    last_date: date
    # ISO numbers: Monday is 1.
    weekdays: Collection[int] = range(1, 8)
    skipped_dates: Collection[date] = ()


@dataclass(frozen=True, kw_only=True)
class Schedule:
    dates: DatePattern
    details: OccurrenceDetails
    staff_user_ids: Collection[UUID] = ()


def validate_date_range(first_date: date, last_date: date) -> None:
    if last_date < first_date:
        raise InvalidInputError({"lastDate": _("The last date can't be before the first.")})
    if (last_date - first_date).days >= MAX_PATTERN_DAY_COUNT:
        raise InvalidInputError({"lastDate": _("Schedule up to a year at a time.")})


def list_dates(pattern: DatePattern, timezone: str) -> list[date]:
    """Return at least one date, or raise InvalidInputError."""
    day_count = (pattern.last_date - pattern.first_date).days + 1
    if pattern.first_date < get_current_date(timezone):
        raise InvalidInputError({"firstDate": _("Choose today or a later date.")})
    validate_date_range(pattern.first_date, pattern.last_date)

    days = (pattern.first_date + timedelta(days=offset) for offset in range(day_count))
    dates = [
        day
        for day in days
        if day.isoweekday() in pattern.weekdays and day not in pattern.skipped_dates
    ]
    if not dates:
        raise InvalidInputError({"lastDate": _("None of the meeting days falls in these dates.")})
    return dates


def calculate_time_range(
    day: date, details: OccurrenceDetails, timezone: str
) -> tuple[datetime, datetime]:
    """Return the start and end in UTC, by the zone's offset on `day`."""
    if details.end_day_offset < 0:
        raise InvalidInputError({"endDate": _("The end must be after the start.")})
    if details.end_day_offset > MAX_END_DAY_OFFSET:
        message = _("One session can last up to {count} days.", count=MAX_END_DAY_OFFSET)
        raise InvalidInputError({"endDate": message})
    is_overnight = details.end_day_offset == 0 and details.end_time < details.start_time
    end_day = day + timedelta(days=1 if is_overnight else details.end_day_offset)
    starts_at = convert_local_time(day, details.start_time, timezone)
    ends_at = convert_local_time(end_day, details.end_time, timezone)
    if is_overnight and ends_at - starts_at > MAX_OVERNIGHT_DURATION:
        message = _("The end must be after the start. To end on a later day, enter the end date.")
        raise InvalidInputError({"endTime": message})
    if ends_at <= starts_at:
        raise InvalidInputError({"endTime": _("The end must be after the start.")})
    return starts_at, ends_at


def set_occurrence_details(
    occurrence: Occurrence, day: date, details: OccurrenceDetails, timezone: str
) -> None:
    occurrence.starts_at, occurrence.ends_at = calculate_time_range(day, details, timezone)
    occurrence.space_id = details.space_id
    occurrence.first_section, occurrence.last_section = details.first_section, details.last_section
    occurrence.instructor = details.instructor


def build_occurrences(schedule: Schedule, timezone: str) -> list[Occurrence]:
    occurrences = []
    for day in list_dates(schedule.dates, timezone):
        occurrence = Occurrence()
        set_occurrence_details(occurrence, day, schedule.details, timezone)
        occurrences.append(occurrence)
    return occurrences


def get_occurrence_details(occurrence: Occurrence, timezone: str) -> OccurrenceDetails:
    start_date = get_local_date(occurrence.starts_at, timezone)
    end_date = get_local_date(occurrence.ends_at, timezone)
    needs_end_date = occurrence.ends_at - occurrence.starts_at > MAX_OVERNIGHT_DURATION
    return OccurrenceDetails(
        start_time=_get_local_time(occurrence.starts_at, timezone),
        end_time=_get_local_time(occurrence.ends_at, timezone),
        end_day_offset=(end_date - start_date).days if needs_end_date else 0,
        space_id=occurrence.space_id,
        first_section=occurrence.first_section,
        last_section=occurrence.last_section,
        instructor=occurrence.instructor,
    )


def _get_local_time(instant: datetime, timezone: str) -> time:
    return instant.astimezone(ZoneInfo(timezone)).time().replace(second=0, microsecond=0)
