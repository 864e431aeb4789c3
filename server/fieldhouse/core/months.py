"""Calendar month arithmetic."""

from calendar import monthrange
from datetime import date

MONTHS_PER_YEAR = 12


def add_months(start: date, month_count: int, *, day: int) -> date:
    """Return `day` of the month `month_count` after `start`, or the last day of a shorter month."""
    year_offset, month_index = divmod(start.month - 1 + month_count, MONTHS_PER_YEAR)
    year, month = start.year + year_offset, month_index + 1
    return date(year, month, min(day, monthrange(year, month)[1]))
