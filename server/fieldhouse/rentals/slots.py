"""The hourly slots of a space: its opening hours minus closures, holidays and every other use."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.sections import find_adjacent_sections, list_free_sections
from fieldhouse.catalog.space_models import Space
from fieldhouse.catalog.views import OccurrenceView
from fieldhouse.closures.queries import (
    find_closure,
    map_holiday_names,
)
from fieldhouse.core.clock import (
    convert_local_time,
    get_current_date,
    get_current_time,
    get_local_date,
)
from fieldhouse.core.errors import ConflictError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.rentals.space_calendar import OpeningHoursView, SpaceCalendar, load_space_calendar

SLOT_DURATION = timedelta(hours=1)
MAX_ADVANCE_PERIOD = timedelta(days=180)


@dataclass(frozen=True)
class Slot:
    starts_at: datetime
    ends_at: datetime
    free_sections: set[int]
    # Whether the requested number of adjacent sections is free.
    is_free: bool


@dataclass(frozen=True)
class DayAvailability:
    date: date
    slots: list[Slot]
    closure_reasons: list[str]


def get_last_rental_date(timezone: str) -> date:
    return get_current_date(timezone) + MAX_ADVANCE_PERIOD


async def list_availability(
    session: AsyncSession,
    space_id: UUID,
    *,
    first_date: date,
    day_count: int,
    section_count: int | None = None,
    requires_listing: bool = False,
) -> list[DayAvailability]:
    """Return the slots of `day_count` local days. A `section_count` of None is the whole space.

    With `requires_listing`, raise NotFoundError unless members can request the space.
    """
    days = [first_date + timedelta(days=offset) for offset in range(day_count)]
    calendar = await load_space_calendar(session, space_id, first_date, days[-1])
    if requires_listing and not calendar.is_listed:
        raise NotFoundError
    holiday_names = map_holiday_names(calendar.holidays)
    return [
        _build_day_availability(
            calendar, day, holiday_names.get(day), section_count or calendar.section_count
        )
        for day in days
    ]


async def choose_free_sections(
    session: AsyncSession,
    space: Space,
    *,
    starts_at: datetime,
    hour_count: int,
    section_count: int | None = None,
) -> range:
    """Return adjacent sections that are free in a run of slots on one day, or raise ConflictError.

    Lock `space` first.
    """
    local_date = get_local_date(starts_at, space.branch.timezone)
    [day] = await list_availability(session, space.id, first_date=local_date, day_count=1)
    sections_by_start_time = {slot.starts_at: slot.free_sections for slot in day.slots}
    start_times = [starts_at + index * SLOT_DURATION for index in range(hour_count)]
    free_sections = set.intersection(
        *(sections_by_start_time.get(start_time, set()) for start_time in start_times)
    )
    sections = find_adjacent_sections(free_sections, section_count or space.section_count)
    if sections is None:
        raise ConflictError(
            "slot_unavailable", _("That time is no longer free. Please choose another.")
        )
    return sections


def _build_day_availability(
    calendar: SpaceCalendar, day: date, holiday_name: str | None, section_count: int
) -> DayAvailability:
    now = get_current_time()
    day_start = convert_local_time(day, time.min, calendar.timezone)
    uses = _filter_overlapping(
        calendar.occurrences, day_start, _get_day_end(day, calendar.timezone)
    )
    is_requestable = holiday_name is None and day <= get_last_rental_date(calendar.timezone)
    slots = []
    closure_reasons = {holiday_name} if holiday_name else set()
    for starts_at in _generate_start_times(calendar, day):
        ends_at = starts_at + SLOT_DURATION
        closure = find_closure(calendar.closures, calendar.id, starts_at, ends_at)
        free_sections: set[int] = set()
        if is_requestable and starts_at > now and closure is None:
            slot_uses = _filter_overlapping(uses, starts_at, ends_at)
            free_sections = list_free_sections(calendar.section_count, slot_uses)
        is_free = find_adjacent_sections(free_sections, section_count) is not None
        slots.append(Slot(starts_at, ends_at, free_sections, is_free))
        if closure is not None and closure.reason:
            closure_reasons.add(closure.reason)
    return DayAvailability(day, slots, sorted(closure_reasons))


def _generate_start_times(calendar: SpaceCalendar, day: date) -> Iterator[datetime]:
    """Step in UTC, so that a slot lasts one elapsed hour on a daylight saving day too."""
    timezone = calendar.timezone
    starts_at = convert_local_time(day, time.min, timezone)
    for hours in calendar.opening_hours:
        if hours.weekday != day.isoweekday():
            continue
        # Continuing from the previous period's last slot keeps overlapping periods disjoint.
        starts_at = max(starts_at, convert_local_time(day, hours.opens_at, timezone))
        closes_at = _get_closing_time(hours, day, timezone)
        while starts_at + SLOT_DURATION <= closes_at:
            yield starts_at
            starts_at += SLOT_DURATION


def _get_closing_time(hours: OpeningHoursView, day: date, timezone: str) -> datetime:
    if hours.closes_at == time.min:
        return _get_day_end(day, timezone)
    return convert_local_time(day, hours.closes_at, timezone)


def _get_day_end(day: date, timezone: str) -> datetime:
    return convert_local_time(day + timedelta(days=1), time.min, timezone)


def _filter_overlapping(
    occurrences: Sequence[OccurrenceView], starts_at: datetime, ends_at: datetime
) -> list[OccurrenceView]:
    return [item for item in occurrences if item.starts_at < ends_at and starts_at < item.ends_at]
