"""A branch's holidays, and their exclusion from weekly schedules."""

from dataclasses import replace
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.closures.queries import load_holiday_names
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.timetable.patterns import DatePattern, list_dates, validate_date_range

MAX_HOLIDAY_DAY_COUNT = 31


def validate_holiday_dates(first_date: date, last_date: date) -> None:
    if (last_date - first_date).days >= MAX_HOLIDAY_DAY_COUNT:
        message = _("A holiday can last up to {count} days.", count=MAX_HOLIDAY_DAY_COUNT)
        raise InvalidInputError({"lastDate": message})
    validate_date_range(first_date, last_date)


async def skip_holidays(session: AsyncSession, branch: Branch, pattern: DatePattern) -> DatePattern:
    """Return `pattern` without holidays, or raise InvalidInputError if no date is left."""
    dates = list_dates(pattern, branch.timezone)
    names = await load_holiday_names(session, branch.id, dates[0], dates[-1])
    if names.keys() >= set(dates):
        message = _("That falls on a holiday ({name}).", name=names[dates[0]])
        raise InvalidInputError({"firstDate": message})
    return replace(pattern, skipped_dates={*pattern.skipped_dates, *names})
