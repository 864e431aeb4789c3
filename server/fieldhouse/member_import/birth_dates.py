"""Parsing of birth dates. A value with two possible readings is refused, never guessed."""

import calendar
import re
import string
from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from enum import Enum, auto

from fieldhouse.core.schemas import MIN_YEAR
from fieldhouse.member_import.problems import InvalidCellError, quote_value
from fieldhouse.member_import.tables import Cell

_FORMAT_HINT = "Write it as year-month-day, like 1986-05-21."
_MONTH_NUMBERS = {"sept": 9} | {
    names[number].lower(): number
    for names in (calendar.month_name, calendar.month_abbr)
    for number in range(1, 13)
}
# Only midnight is stripped: another time can result from a time zone conversion that changed the
# date.
_MIDNIGHT_SUFFIX = re.compile(r"[t\s]+(0?0:00(:00(\.0+)?)?z?|12:00(:00)?\s*am)$")
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b")
_YEAR_LAST = re.compile(r"(\d\d?) (\d\d?) (\d{4})")
_UNAMBIGUOUS_PATTERNS = [
    re.compile(r"(?P<year>\d{4}) (?P<month>\d\d?|[a-z]+) (?P<day>\d\d?)"),
    re.compile(r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)"),
    re.compile(r"(?P<day>\d\d?) ?(?P<month>[a-z]+) ?(?P<year>\d{4})"),
    re.compile(r"(?P<month>[a-z]+) (?P<day>\d\d?) (?P<year>\d{4})"),
]


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def _find_only_order(first: int, second: int) -> DateOrder | None:
    if second <= 12 < first <= 31:
        return DateOrder.DAY_FIRST
    if first <= 12 < second <= 31:
        return DateOrder.MONTH_FIRST
    return None


def _get_separator(text: str) -> str:
    return text.lstrip(string.digits)[0]


def _normalize_date_text(text: str) -> str:
    """Return the parts of the date in lower case, separated by single spaces."""
    text = _MIDNIGHT_SUFFIX.sub("", " ".join(text.lower().split()))
    return " ".join(re.findall(r"\w+", _ORDINAL_SUFFIX.sub("", text)))


def _create_date(text: str, *, year: str, month: str, day: str) -> date:
    try:
        return date(int(year), _MONTH_NUMBERS.get(month) or int(month), int(day))
    except ValueError:
        raise InvalidCellError(f"{quote_value(text)} isn't a real date. {_FORMAT_HINT}") from None


def _describe_unknown_format(normalized_text: str) -> str:
    if re.fullmatch(r"\d{5}", normalized_text):
        return "is a spreadsheet's serial number. Format the column as dates and save it again."
    if re.fullmatch(r"\w+ \w+ \d\d", normalized_text):
        return f"has a two-digit year, which leaves the century open. {_FORMAT_HINT}"
    return f"can't be read as a date. {_FORMAT_HINT}"


class BirthDateParser:
    """Parses the cells of one column, whose values together determine the day and month order."""

    def __init__(self, cells: Sequence[Cell]) -> None:
        # Dates with different separators come from different sources, so each has its own order.
        self._orders_by_separator: dict[str, set[DateOrder]] = defaultdict(set)
        for cell in cells:
            if isinstance(cell, str) and (
                match := _YEAR_LAST.fullmatch(_normalize_date_text(cell))
            ):
                order = _find_only_order(int(match[1]), int(match[2]))
                if order is not None:
                    self._orders_by_separator[_get_separator(cell)].add(order)
        # A spreadsheet program that expects the other order converts only the values with a day
        # up to 12, swapping day and month, and leaves the others as text.
        self._may_have_swapped_cells = bool(self._orders_by_separator) and all(
            cell.day <= 12 for cell in cells if isinstance(cell, date)
        )

    def parse_cell(self, cell: Cell) -> date:
        value = self._validate_date_cell(cell) if isinstance(cell, date) else self._parse_text(cell)
        if value.year < MIN_YEAR:
            raise InvalidCellError(f"{quote_value(str(cell))} is before {MIN_YEAR}. {_FORMAT_HINT}")
        return value

    def _validate_date_cell(self, value: date) -> date:
        if self._may_have_swapped_cells and value.day != value.month:
            raise InvalidCellError(
                f"The spreadsheet converted this cell to {value} but left other dates as text, "
                f"so it may have swapped day and month. {_FORMAT_HINT} Do the same for the others."
            )
        return value

    def _parse_text(self, text: str) -> date:
        normalized_text = _normalize_date_text(text)
        for pattern in _UNAMBIGUOUS_PATTERNS:
            if match := pattern.fullmatch(normalized_text):
                return _create_date(text, **match.groupdict())
        if match := _YEAR_LAST.fullmatch(normalized_text):
            first, second, year = match.groups()
            if self._get_order(text, int(first), int(second)) == DateOrder.DAY_FIRST:
                return _create_date(text, year=year, month=second, day=first)
            return _create_date(text, year=year, month=first, day=second)
        raise InvalidCellError(f"{quote_value(text)} {_describe_unknown_format(normalized_text)}")

    def _get_order(self, text: str, first: int, second: int) -> DateOrder:
        if first > 12 or second > 12 or first == second:
            return DateOrder.DAY_FIRST if first > 12 else DateOrder.MONTH_FIRST
        orders = self._orders_by_separator[_get_separator(text)]
        if len(orders) != 1:
            cause = "the file uses both orders" if orders else "no other row settles it"
            raise InvalidCellError(
                f"{quote_value(text)} is ambiguous: it could be day first or month first, "
                f"and {cause}. {_FORMAT_HINT}"
            )
        return next(iter(orders))
