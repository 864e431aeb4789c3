"""The instants between which a branch is open."""

from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from typing import NamedTuple

from fieldhouse.branches.models import Branch
from fieldhouse.branches.weekly_hours import is_overnight
from fieldhouse.closures.models import Closure, Holiday
from fieldhouse.core.clock import convert_local_time

ONE_DAY = timedelta(days=1)


class Period(NamedTuple):
    starts_at: datetime
    ends_at: datetime


def list_regular_periods(branch: Branch, first_date: date, last_date: date) -> list[Period]:
    """Return the weekly hours of an inclusive range of local dates, with adjacent periods merged.

    A period of the previous evening starts at midnight, and the last can end after `last_date`.
    """
    range_start = convert_local_time(first_date, time.min, branch.timezone)
    periods: list[Period] = []
    for offset in range(-1, (last_date - first_date).days + 1):
        for starts_at, ends_at in _list_day_periods(branch, first_date + offset * ONE_DAY):
            if periods and starts_at <= periods[-1].ends_at:
                periods[-1] = Period(periods[-1].starts_at, max(ends_at, periods[-1].ends_at))
            elif max(starts_at, range_start) < ends_at:
                periods.append(Period(max(starts_at, range_start), ends_at))
    return periods


def subtract_closures(
    periods: Iterable[Period], closures: Iterable[Closure | Holiday]
) -> list[Period]:
    remaining_periods = list(periods)
    for closure in closures:
        remaining_periods = [
            part
            for starts_at, ends_at in remaining_periods
            for part in (
                Period(starts_at, min(ends_at, closure.starts_at)),
                Period(max(starts_at, closure.ends_at), ends_at),
            )
            if part.starts_at < part.ends_at
        ]
    return remaining_periods


def _list_day_periods(branch: Branch, day: date) -> list[Period]:
    return [
        Period(
            convert_local_time(day, time.fromisoformat(period["opens_at"]), branch.timezone),
            convert_local_time(
                day + ONE_DAY if is_overnight(period) else day,
                time.fromisoformat(period["closes_at"]),
                branch.timezone,
            ),
        )
        for period in branch.weekly_hours
        if period["weekday"] == day.isoweekday()
    ]
