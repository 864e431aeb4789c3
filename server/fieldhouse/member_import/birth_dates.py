"""Parsing of birth dates. A value with two possible readings is refused, never guessed."""

import calendar
import re
from collections.abc import Sequence
from datetime import date

from fieldhouse.member_import.problems import InvalidCellError, quote_value
from fieldhouse.member_import.tables import Cell
from fieldhouse.schemas import MIN_YEAR

_ADVICE = "Write it as year-month-day, like 1986-05-21."
_MONTH_NUMBERS = {"sept": 9} | {
    names[number].lower(): number
    for names in (calendar.month_name, calendar.month_abbr)
    for number in range(1, 13)
}
# Any other time of day can come from a time zone conversion, which may have changed the date.
_MIDNIGHT_SUFFIX = re.compile(r"[t\s]+(0?0:00(:00(\.0+)?)?z?|12:00(:00)?\s*am)$")
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b")
_YEAR_LAST = re.compile(r"(\d\d?) (\d\d?) (\d{4})")
_UNAMBIGUOUS_PATTERNS = [
    re.compile(r"(?P<year>\d{4}) (?P<month>\d\d?|[a-z]+) (?P<day>\d\d?)"),
    re.compile(r"(?P<year>\d{4})(?P<month>\d\d)(?P<day>\d\d)"),
    re.compile(r"(?P<day>\d\d?) ?(?P<month>[a-z]+) ?(?P<year>\d{4})"),
    re.compile(r"(?P<month>[a-z]+) (?P<day>\d\d?) (?P<year>\d{4})"),
]


def _normalize_date_text(text: str) -> str:
    """Return the parts of the date in lower case, separated by single spaces."""
    text = _MIDNIGHT_SUFFIX.sub("", " ".join(text.lower().split()))
    return " ".join(re.findall(r"\w+", _ORDINAL_SUFFIX.sub("", text)))


def _create_date(text: str, *, year: str, month: str, day: str) -> date:
    try:
        return date(int(year), _MONTH_NUMBERS.get(month) or int(month), int(day))
    except ValueError:
        raise InvalidCellError(f"{quote_value(text)} isn't a real date. {_ADVICE}") from None


def _describe_unknown_format(normalized_text: str) -> str:
    if re.fullmatch(r"\d{5}", normalized_text):
        return "is a spreadsheet's serial number. Format the column as dates and save it again."
    if re.fullmatch(r"\w+ \w+ \d\d", normalized_text):
        return f"has a two-digit year, which leaves the century open. {_ADVICE}"
    return f"can't be read as a date. {_ADVICE}"


class BirthDateParser:
    """Parses the cells of one column, whose values together determine the day and month order."""

    def __init__(self, cells: Sequence[Cell]) -> None:
        texts = (_normalize_date_text(cell) for cell in cells if isinstance(cell, str))
        matches = [match for text in texts if (match := _YEAR_LAST.fullmatch(text))]
        self._has_day_first = any(int(match[1]) > 12 for match in matches)
        self._has_month_first = any(int(match[2]) > 12 for match in matches)
        # A spreadsheet program that expects the other order converts only the values with a day
        # up to 12, swapping day and month, and leaves the others as text.
        self._may_have_swapped_cells = (self._has_day_first or self._has_month_first) and all(
            cell.day <= 12 for cell in cells if isinstance(cell, date)
        )

    def parse_cell(self, cell: Cell) -> date:
        value = self._check_date_cell(cell) if isinstance(cell, date) else self._parse_text(cell)
        if value.year < MIN_YEAR:
            raise InvalidCellError(f"{quote_value(str(cell))} is before {MIN_YEAR}. {_ADVICE}")
        return value

    def _check_date_cell(self, value: date) -> date:
        if self._may_have_swapped_cells and value.day != value.month:
            raise InvalidCellError(
                f"The spreadsheet converted this cell to {value} but left other dates as text, "
                f"so it may have swapped day and month. {_ADVICE} Do the same for the others."
            )
        return value

    def _parse_text(self, text: str) -> date:
        normalized_text = _normalize_date_text(text)
        for pattern in _UNAMBIGUOUS_PATTERNS:
            if match := pattern.fullmatch(normalized_text):
                return _create_date(text, **match.groupdict())
        if match := _YEAR_LAST.fullmatch(normalized_text):
            first, second, year = match.groups()
            if self._is_day_first(text, int(first), int(second)):
                return _create_date(text, year=year, month=second, day=first)
            return _create_date(text, year=year, month=first, day=second)
        raise InvalidCellError(f"{quote_value(text)} {_describe_unknown_format(normalized_text)}")

    def _is_day_first(self, text: str, first: int, second: int) -> bool:
        if first > 12 or second > 12 or first == second:
            return first > 12
        if self._has_day_first == self._has_month_first:
            cause = (
                "the file uses both orders" if self._has_day_first else "no other row settles it"
            )
            raise InvalidCellError(
                f"{quote_value(text)} is ambiguous: it could be day first or month first, "
                f"and {cause}. {_ADVICE}"
            )
        return self._has_day_first
