"""Translation of a file's own headings and values into the import's columns and values."""

from collections.abc import Iterator
from itertools import islice

from pydantic import BaseModel

from fieldhouse.member_import.columns import (
    CHOICE_COLUMNS,
    TEMPLATE_COLUMNS,
    Column,
    detect_columns,
    has_name_part,
    list_missing_columns,
    normalize_label,
)
from fieldhouse.member_import.problems import InvalidFileError, Problem, quote_value
from fieldhouse.member_import.tables import Cell, Header, Table, TableRow, format_cell

MAX_LISTED_VALUE_COUNT = 100


class FileMapping(BaseModel):
    """The admin's choices. They override what is detected."""

    # By heading. None ignores the file's column.
    columns: dict[str, Column | None] = {}
    # For each of CHOICE_COLUMNS, the replacements of the file's values.
    values: dict[Column, dict[str, str]] = {}
    # The names of the branch and membership type of new households whose rows have none.
    defaults: dict[Column, str] = {}


class FileColumn(BaseModel):
    heading: str
    column: Column | None
    # The distinct values of one of CHOICE_COLUMNS, or else only the first value.
    values: list[str]


class Layout(BaseModel):
    """What the mapping form shows of a file."""

    file_columns: list[FileColumn] = []


def _map_columns(header: Header, mapping: FileMapping) -> list[Column | None]:
    chosen_columns = set(mapping.columns.values())
    columns = [
        mapping.columns.get(heading, None if column in chosen_columns else column)
        for heading, column in zip(header.headings, detect_columns(header.headings), strict=True)
    ]
    if has_name_part(columns) and Column.FULL_NAME not in chosen_columns:
        # "Name" beside "Surname" is not a full name.
        return [None if column is Column.FULL_NAME else column for column in columns]
    return columns


def _iterate_cells(table: Table, index: int) -> Iterator[Cell]:
    return (cells[index] for cells in table.rows.values() if index < len(cells) and cells[index])


def describe_layout(table: Table, mapping: FileMapping) -> Layout:
    layout = Layout()
    for index, column in enumerate(_map_columns(table.header, mapping)):
        cells = _iterate_cells(table, index)
        distinct_cells = dict.fromkeys(cells if column in CHOICE_COLUMNS else islice(cells, 1))
        values = [format_cell(cell) for cell in islice(distinct_cells, MAX_LISTED_VALUE_COUNT)]
        if heading := table.header.headings[index]:
            layout.file_columns.append(FileColumn(heading=heading, column=column, values=values))
    return layout


def _validate_columns(header: Header, mapping: FileMapping, columns: list[Column | None]) -> None:
    problems = [
        Problem(f"The file has no column {quote_value(heading)}.")
        for heading in mapping.columns
        if heading not in header.headings
    ]
    if Column.FULL_NAME in columns and has_name_part(columns):
        message = "Import either this column or First Name and Last Name."
        problems.append(Problem(message, header.row_number, Column.FULL_NAME))
    missing_columns = list_missing_columns(columns)
    for column in Column:
        if column in missing_columns:
            problems.append(Problem("This column is missing.", header.row_number, column))
        elif columns.count(column) > 1:
            message = "This column appears twice. Remove or rename one."
            problems.append(Problem(message, header.row_number, column))
    if problems:
        raise InvalidFileError(problems)


def map_rows(table: Table, mapping: FileMapping) -> list[TableRow]:
    """Return the rows that have a letter or digit in a mapped column, unlike divider rows."""
    columns = _map_columns(table.header, mapping)
    _validate_columns(table.header, mapping, columns)
    replacements = {
        (column, normalize_label(value)): replacement
        for column, values in mapping.values.items()
        for value, replacement in values.items()
    }
    empty_columns = [*TEMPLATE_COLUMNS, *filter(None, columns)]
    rows = []
    for row_number, values in table.rows.items():
        cells: dict[Column, Cell] = dict.fromkeys(empty_columns, "")
        cells |= {column: cell for column, cell in zip(columns, values, strict=False) if column}
        for column in mapping.values:
            label = normalize_label(format_cell(cells[column]))
            cells[column] = replacements.get((column, label), cells[column])
        if any(normalize_label(str(cell)) for cell in cells.values()):
            rows.append(TableRow(row_number, cells))
    if not rows:
        raise InvalidFileError([Problem("The file has no people below its column names.")])
    return rows
