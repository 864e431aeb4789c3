"""The hourly slots of a space: its opening hours minus closures, holidays and every other use."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.scheduling import build_space_use_condition
from fieldhouse.catalog.sections import find_adjacent_sections, list_free_sections
from fieldhouse.catalog.space_models import Space
from fieldhouse.closures.models import Closure
from fieldhouse.closures.queries import find_closure, list_closures, load_holiday_names
from fieldhouse.core.clock import (
    convert_local_time,
    get_current_date,
    get_current_time,
    get_local_date,
)
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.rentals.models import OpeningHours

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


@dataclass(frozen=True, kw_only=True)
class _SpaceCalendar:
    space: Space
    section_count: int
    timezone: str
    # Ordered by opening time.
    opening_hours: Sequence[OpeningHours]
    closures: Sequence[Closure]
    holiday_names: dict[date, str]
    # Classes, programs, events, and requested or approved rentals.
    occurrences: Sequence[Occurrence]


def get_last_rental_date(timezone: str) -> date:
    return get_current_date(timezone) + MAX_ADVANCE_PERIOD


async def list_availability(
    session: AsyncSession,
    space: Space,
    *,
    first_date: date,
    day_count: int,
    section_count: int | None = None,
) -> list[DayAvailability]:
    """Return the slots of `day_count` local days. `space.branch` must be loaded.

    A `section_count` of None requests the whole space.
    """
    timezone = space.branch.timezone
    days = [first_date + timedelta(days=offset) for offset in range(day_count)]
    starts_at = convert_local_time(first_date, time.min, timezone)
    ends_at = _get_day_end(days[-1], timezone)
    opening_hours = await session.scalars(
        select(OpeningHours).filter_by(space_id=space.id).order_by(OpeningHours.opens_at)
    )
    occurrences = await session.scalars(
        select(Occurrence).where(build_space_use_condition(space.id, starts_at, ends_at))
    )
    calendar = _SpaceCalendar(
        space=space,
        section_count=section_count or space.section_count,
        timezone=timezone,
        opening_hours=opening_hours.all(),
        closures=await list_closures(session, space.branch_id, starts_at, ends_at),
        holiday_names=await load_holiday_names(session, space.branch_id, first_date, days[-1]),
        occurrences=occurrences.all(),
    )
    return [_build_day_availability(calendar, day) for day in days]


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
    [day] = await list_availability(session, space, first_date=local_date, day_count=1)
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


def _build_day_availability(calendar: _SpaceCalendar, day: date) -> DayAvailability:
    now = get_current_time()
    holiday_name = calendar.holiday_names.get(day)
    is_requestable = holiday_name is None and day <= get_last_rental_date(calendar.timezone)
    slots = []
    closure_reasons = {holiday_name} if holiday_name else set()
    for starts_at in _generate_start_times(calendar, day):
        ends_at = starts_at + SLOT_DURATION
        closure = find_closure(calendar.closures, calendar.space.id, starts_at, ends_at)
        free_sections: set[int] = set()
        if is_requestable and starts_at > now and closure is None:
            occurrences = [item for item in calendar.occurrences if _overlaps_slot(item, starts_at)]
            free_sections = list_free_sections(calendar.space, occurrences)
        is_free = find_adjacent_sections(free_sections, calendar.section_count) is not None
        slots.append(Slot(starts_at, ends_at, free_sections, is_free))
        if closure is not None and closure.reason:
            closure_reasons.add(closure.reason)
    return DayAvailability(day, slots, sorted(closure_reasons))


def _generate_start_times(calendar: _SpaceCalendar, day: date) -> Iterator[datetime]:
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


def _get_closing_time(hours: OpeningHours, day: date, timezone: str) -> datetime:
    if hours.closes_at == time.min:
        return _get_day_end(day, timezone)
    return convert_local_time(day, hours.closes_at, timezone)


def _get_day_end(day: date, timezone: str) -> datetime:
    return convert_local_time(day + timedelta(days=1), time.min, timezone)


def _overlaps_slot(period: Occurrence, slot_starts_at: datetime) -> bool:
    return period.starts_at < slot_starts_at + SLOT_DURATION and slot_starts_at < period.ends_at
