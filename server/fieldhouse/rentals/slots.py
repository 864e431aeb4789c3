"""The hourly slots of a space: its opening hours minus closures and every other use."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Occurrence, Space
from fieldhouse.catalog.scheduling import build_space_use_condition
from fieldhouse.core.clock import (
    convert_local_time,
    get_current_date,
    get_current_time,
    get_local_date,
)
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.rentals.models import Closure, OpeningHours

SLOT_DURATION = timedelta(hours=1)
MAX_ADVANCE_PERIOD = timedelta(days=180)


@dataclass(frozen=True)
class Slot:
    starts_at: datetime
    ends_at: datetime
    is_free: bool


@dataclass(frozen=True)
class DayAvailability:
    date: date
    slots: list[Slot]
    closure_reasons: list[str]


@dataclass(frozen=True, kw_only=True)
class _SpaceCalendar:
    timezone: str
    # Ordered by opening time.
    opening_hours: Sequence[OpeningHours]
    closures: Sequence[Closure]
    # Classes, programs, events, and requested or approved rentals.
    occurrences: Sequence[Occurrence]


def get_last_rental_date(timezone: str) -> date:
    return get_current_date(timezone) + MAX_ADVANCE_PERIOD


async def list_availability(
    session: AsyncSession, space: Space, *, first_date: date, day_count: int
) -> list[DayAvailability]:
    """Return the slots of `day_count` local days. `space.branch` must be loaded."""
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
        timezone=timezone,
        opening_hours=opening_hours.all(),
        closures=await list_closures(session, space.id, starts_at, ends_at),
        occurrences=occurrences.all(),
    )
    return [_build_day_availability(calendar, day) for day in days]


async def list_closures(
    session: AsyncSession, space_id: UUID, starts_at: datetime, ends_at: datetime
) -> Sequence[Closure]:
    closures = await session.scalars(
        select(Closure)
        .filter_by(space_id=space_id)
        .where(Closure.starts_at < ends_at, Closure.ends_at > starts_at)
        .order_by(Closure.starts_at)
    )
    return closures.all()


async def ensure_slots_are_free(
    session: AsyncSession, space: Space, *, starts_at: datetime, hour_count: int
) -> None:
    """Raise ConflictError unless the time is a run of free slots on one day. Lock `space` first."""
    local_date = get_local_date(starts_at, space.branch.timezone)
    [day] = await list_availability(session, space, first_date=local_date, day_count=1)
    free_start_times = {slot.starts_at for slot in day.slots if slot.is_free}
    requested_start_times = {starts_at + index * SLOT_DURATION for index in range(hour_count)}
    if not requested_start_times <= free_start_times:
        raise ConflictError(
            "slot_unavailable", _("That time is no longer free. Please choose another.")
        )


def _build_day_availability(calendar: _SpaceCalendar, day: date) -> DayAvailability:
    now = get_current_time()
    is_requestable = day <= get_last_rental_date(calendar.timezone)
    slots = []
    closure_reasons = set()
    for starts_at in _generate_start_times(calendar, day):
        closures = [item for item in calendar.closures if _overlaps_slot(item, starts_at)]
        is_in_use = any(_overlaps_slot(item, starts_at) for item in calendar.occurrences)
        is_free = is_requestable and starts_at > now and not closures and not is_in_use
        slots.append(Slot(starts_at, starts_at + SLOT_DURATION, is_free))
        closure_reasons |= {closure.reason for closure in closures if closure.reason}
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


def _overlaps_slot(period: Closure | Occurrence, slot_starts_at: datetime) -> bool:
    return period.starts_at < slot_starts_at + SLOT_DURATION and slot_starts_at < period.ends_at
