"""The parts of a day by which classes and programs are filtered."""

from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, func


class TimeOfDay(StrEnum):
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"


_START_HOURS = {
    TimeOfDay.MORNING: range(12),
    TimeOfDay.AFTERNOON: range(12, 17),
    TimeOfDay.EVENING: range(17, 24),
}


def match_time_of_day(
    local_start: ColumnElement[datetime], periods: Iterable[TimeOfDay]
) -> ColumnElement[bool]:
    hours = [hour for period in periods for hour in _START_HOURS[period]]
    return func.extract("hour", local_start).in_(hours)
