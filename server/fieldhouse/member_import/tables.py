"""Location of the headings and the data rows in a grid of cells."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import islice

from fieldhouse.member_import.columns import (
    REQUIRED_COLUMNS,
    Column,
    detect_columns,
    list_missing_columns,
)
from fieldhouse.member_import.problems import InvalidFileError, Problem

MAX_ROW_COUNT = 100_000
# A full name and a date of birth.
MIN_COLUMN_COUNT = 2
MAX_COLUMN_COUNT = 200
MAX_HEADING_LENGTH = 100
HEADER_SEARCH_ROW_COUNT = 50

# Only a workbook has date cells.
Cell = str | date
Grid = Iterable[Sequence[Cell]]
# The value of a workbook's cell whose formula has no stored result.
UNCALCULATED_FORMULA = "#UNCALCULATED!"


@dataclass(frozen=True)
class Header:
    row_number: int
    # One entry for each cell, which may be empty.
    headings: list[str]

    @property
    def score(self) -> tuple[int, int]:
        """The number of known columns, then the number of headings."""
        known_columns = set(filter(None, detect_columns(self.headings)))
        return len(known_columns), sum(map(bool, self.headings))

    @property
    def has_required_columns(self) -> bool:
        return not list_missing_columns(detect_columns(self.headings))


@dataclass(frozen=True)
class Table:
    header: Header
    # The rows below the header that are not empty, by row number.
    rows: dict[int, Sequence[Cell]]


@dataclass(frozen=True)
class TableRow:
    number: int
    # Has FULL_NAME only if the file has that column, and every other column always.
    cells: dict[Column, Cell]


def format_cell(cell: Cell) -> str:
    """Return a bounded text without the control characters that JSONB and forms cannot hold."""
    text = " ".join(str(cell).split())
    return "".join(filter(str.isprintable, text[:MAX_HEADING_LENGTH]))


def find_header(grid: Grid) -> Header:
    """Return the first of the leading rows that has the highest score."""
    candidates = (
        Header(row_number, [format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]])
        for row_number, cells in enumerate(islice(grid, HEADER_SEARCH_ROW_COUNT), start=1)
    )
    return max(candidates, key=lambda header: header.score, default=Header(1, []))


def extract_table(grid: Grid, header: Header) -> Table:
    if header.score < (0, MIN_COLUMN_COUNT):
        message = f"The file is empty or has no row of column names: {', '.join(REQUIRED_COLUMNS)}."
        raise InvalidFileError([Problem(message)])
    rows = {}
    for row_number, cells in islice(enumerate(grid, start=1), header.row_number, None):
        if any(cells):
            rows[row_number] = cells
        if len(rows) > MAX_ROW_COUNT:
            message = f"The file has more than {MAX_ROW_COUNT:,} people. Split it by household."
            raise InvalidFileError([Problem(message)])
    return Table(header, rows)
