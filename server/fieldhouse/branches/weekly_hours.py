"""The structured opening hours of a branch, in its local time."""

from calendar import day_abbr
from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import time
from itertools import groupby, pairwise

from fieldhouse.branches.models import Branch, WeeklyPeriod
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
# A later closing time on the next day is most likely a mix-up of AM and PM.
LATEST_OVERNIGHT_CLOSING = "06:00"


def build_weekly_period(weekday: int, opens_at: time, closes_at: time) -> WeeklyPeriod:
    return WeeklyPeriod(
        weekday=weekday, opens_at=f"{opens_at:%H:%M}", closes_at=f"{closes_at:%H:%M}"
    )


def is_overnight(period: WeeklyPeriod) -> bool:
    return period["closes_at"] <= period["opens_at"]


def set_weekly_hours(branch: Branch, periods: Collection[WeeklyPeriod]) -> None:
    """Replace the hours of `branch`, including its free text, or raise InvalidInputError."""
    sorted_periods = sorted(periods, key=_get_minute_range)
    _validate_periods(sorted_periods)
    if sorted_periods or branch.weekly_hours:
        branch.hours = format_weekly_hours(sorted_periods)
    branch.weekly_hours = sorted_periods


def format_weekly_hours(periods: Sequence[WeeklyPeriod]) -> str:
    """Return one English line for each run of days, such as "Sat–Sun 7:00 AM – 8:00 PM"."""
    if not periods:
        return ""
    ranges_by_weekday = defaultdict(list)
    for period in periods:
        ranges_by_weekday[period["weekday"]].append(_format_period(period))
    lines = []
    for ranges, weekdays in groupby(range(1, 8), key=lambda weekday: ranges_by_weekday[weekday]):
        names = [day_abbr[weekday - 1] for weekday in weekdays]
        label = names[0] if len(names) == 1 else f"{names[0]}–{names[-1]}"
        lines.append(f"{label} {', '.join(ranges) or 'Closed'}")
    return "\n".join(lines)


def _format_period(period: WeeklyPeriod) -> str:
    if period["opens_at"] == period["closes_at"] == "00:00":
        return "Open 24 hours"
    clock_times = map(time.fromisoformat, (period["opens_at"], period["closes_at"]))
    return " – ".join(f"{clock_time:%I:%M %p}".lstrip("0") for clock_time in clock_times)


def _validate_periods(sorted_periods: Sequence[WeeklyPeriod]) -> None:
    for period in sorted_periods:
        if is_overnight(period) and period["closes_at"] > LATEST_OVERNIGHT_CLOSING:
            message = _("The end must be after the start, or by 6:00 AM on the next day.")
            raise InvalidInputError({"periods": message})
    ranges = [_get_minute_range(period) for period in sorted_periods]
    # The first period is repeated a week later, because Sunday's hours can run into Monday.
    ranges += [(start + MINUTES_PER_WEEK, end + MINUTES_PER_WEEK) for start, end in ranges[:1]]
    if any(later[0] < earlier[1] for earlier, later in pairwise(ranges)):
        raise InvalidInputError({"periods": _("Two sets of hours overlap.")})


def _get_minute_range(period: WeeklyPeriod) -> tuple[int, int]:
    """Return the start and end of `period` in minutes since Monday at 00:00."""
    opening_day = period["weekday"] - 1
    closing_day = opening_day + 1 if is_overnight(period) else opening_day
    return (
        opening_day * MINUTES_PER_DAY + _count_minutes(period["opens_at"]),
        closing_day * MINUTES_PER_DAY + _count_minutes(period["closes_at"]),
    )


def _count_minutes(clock_time: str) -> int:
    parsed_time = time.fromisoformat(clock_time)
    return parsed_time.hour * 60 + parsed_time.minute
