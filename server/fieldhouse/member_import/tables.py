"""Location of the heading and the data rows in a grid of cells."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import islice

from fieldhouse.member_import.columns import Column, find_column, normalize_label
from fieldhouse.member_import.problems import InvalidFileError, Problem

MAX_ROW_COUNT = 100_000
HEADER_SEARCH_ROW_COUNT = 50

# Only a workbook has date cells.
Cell = str | date
Grid = Iterable[Sequence[Cell]]


@dataclass(frozen=True)
class Header:
    row_number: int
    # One entry for each cell; None for an unknown heading.
    columns: list[Column | None]

    @property
    def missing_columns(self) -> list[Column]:
        return [column for column in Column if column not in self.columns]


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: dict[Column, Cell]


def find_header(grid: Grid) -> Header:
    """Return the first of the leading rows that names the most columns."""
    candidates = (
        Header(row_number, [find_column(str(cell)) for cell in cells])
        for row_number, cells in enumerate(islice(grid, HEADER_SEARCH_ROW_COUNT), start=1)
    )
    return min(candidates, key=lambda header: len(header.missing_columns), default=Header(1, []))


def _validate_header(header: Header) -> None:
    if not any(header.columns):
        message = f"The file is empty or has no row of column names: {', '.join(Column)}."
        raise InvalidFileError([Problem(message)])
    problems = [
        Problem("This column is missing.", header.row_number, column)
        for column in header.missing_columns
    ] + [
        Problem("This column appears twice. Remove or rename one.", header.row_number, column)
        for column in Column
        if header.columns.count(column) > 1
    ]
    if problems:
        raise InvalidFileError(problems)


def extract_rows(grid: Grid, header: Header) -> list[TableRow]:
    """Return the rows below `header` that have a letter or digit, unlike empty or divider rows."""
    _validate_header(header)
    rows: list[TableRow] = []
    for row_number, values in islice(enumerate(grid, start=1), header.row_number, None):
        cells: dict[Column, Cell] = dict.fromkeys(Column, "")
        cells |= {
            column: cell for column, cell in zip(header.columns, values, strict=False) if column
        }
        if any(normalize_label(str(cell)) for cell in cells.values()):
            rows.append(TableRow(row_number, cells))
        if len(rows) > MAX_ROW_COUNT:
            message = f"The file has more than {MAX_ROW_COUNT:,} people. Split it by household."
            raise InvalidFileError([Problem(message)])
    if not rows:
        raise InvalidFileError([Problem("The file has no people below its column names.")])
    return rows
