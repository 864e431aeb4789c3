"""Reading of the member sheet of an Excel workbook."""

import re
from collections.abc import Iterator
from contextlib import closing
from datetime import date, datetime
from io import BytesIO
from typing import IO, Any
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell.read_only import ReadOnlyCell

from fieldhouse.core.file_limits import MAX_FILE_BYTES
from fieldhouse.member_import.number_formats import format_integer, format_text
from fieldhouse.member_import.problems import FILE_TOO_LARGE, InvalidFileError, Problem
from fieldhouse.member_import.tables import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    UNCALCULATED_FORMULA,
    Cell,
    Table,
    extract_table,
    find_header,
)

MAX_UNCOMPRESSED_BYTES = 20 * MAX_FILE_BYTES
# Allows for empty rows between the people.
MAX_ROW_NUMBER = 2 * MAX_ROW_COUNT
_CHUNK_BYTES = 64 * 1024
# The ends of the tags of a value, an inline string and a formula.
_CONTENT_TAGS = (b"v>", b"is>", b"f>")
_ROW_REFERENCE = re.compile(rb' r="[A-Z]*(\d+)"')


def read_workbook(content: bytes) -> Table:
    try:
        max_row = _find_max_row(content)
        with (
            closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as values,
            closing(load_workbook(BytesIO(content), read_only=True)) as formulas,
        ):
            return _read_member_sheet(values, formulas, max_row)
    except InvalidFileError:
        raise
    except Exception as error:
        # For a damaged file, openpyxl passes on whatever its ZIP and XML parsers raise.
        message = (
            "The file can't be opened as an Excel workbook. It may be empty, damaged or "
            "protected by a password. Save it again as .xlsx."
        )
        raise InvalidFileError([Problem(message)]) from error


def _find_max_row(content: bytes) -> int | None:
    """Return a row number below which no sheet has content, or None if rows are not numbered."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise InvalidFileError([FILE_TOO_LARGE])
        names = [name for name in archive.namelist() if re.search(r"worksheets/[^/]+$", name)]
        row_numbers = [_find_last_content_row(archive.open(name)) for name in names]
    if None in row_numbers:
        return None
    max_row = max(filter(None, row_numbers), default=None)
    if max_row and max_row > MAX_ROW_NUMBER:
        message = f"A sheet has content below row {MAX_ROW_NUMBER:,}. Delete it or split the file."
        raise InvalidFileError([Problem(message)])
    return max_row


def _find_last_content_row(sheet_xml: IO[bytes]) -> int | None:
    """Return an upper bound without parsing: openpyxl allocates objects for every formatted row."""
    previous_chunk = content_xml = b""
    while chunk := sheet_xml.read(_CHUNK_BYTES):
        xml, end_tag, _rest = (previous_chunk + chunk).partition(b"</sheetData>")
        if any(tag in xml for tag in _CONTENT_TAGS):
            content_xml = xml
        if end_tag:
            break
        previous_chunk = chunk
    return max(map(int, _ROW_REFERENCE.findall(content_xml)), default=None) if content_xml else 1


def _read_member_sheet(values: Workbook, formulas: Workbook, max_row: int | None) -> Table:
    headers = {
        sheet.title: find_header(_iterate_sheet(values, formulas, sheet.title, max_row))
        for sheet in values.worksheets
        if sheet.sheet_state == "visible"
    }
    titles = [title for title, header in headers.items() if header.has_required_columns]
    if len(titles) > 1:
        message = f"Several sheets list members: {', '.join(titles)}. Save each as its own file."
        raise InvalidFileError([Problem(message)])
    title = max(titles or headers, key=lambda title: headers[title].score)
    return extract_table(_iterate_sheet(values, formulas, title, max_row), headers[title])


def _iterate_rows(workbook: Workbook, title: str, max_row: int | None) -> Iterator[tuple[Any, ...]]:
    sheet = workbook[title]
    # Some exporters declare too small a size, at which a read-only sheet would stop.
    sheet.reset_dimensions()
    return (cells[:MAX_COLUMN_COUNT] for cells in sheet.iter_rows(max_row=max_row))


def _iterate_sheet(
    values: Workbook, formulas: Workbook, title: str, max_row: int | None
) -> Iterator[list[Cell]]:
    """openpyxl reads either results or formulas, so `formulas` is read as far as results lack."""
    formula_rows = enumerate(_iterate_rows(formulas, title, max_row))
    for row_index, cells in enumerate(_iterate_rows(values, title, max_row)):
        row = [_convert_cell(cell.value, cell.number_format or "") for cell in cells]
        if blank_indexes := [index for index, cell in enumerate(cells) if _has_no_result(cell)]:
            formula_cells = next(item for index, item in formula_rows if index == row_index)
            for index in blank_indexes:
                if formula_cells[index].data_type == "f":
                    row[index] = UNCALCULATED_FORMULA
        yield row


def _has_no_result(cell: object) -> bool:
    """A formula whose stored result is an empty text has the data type "str"."""
    return isinstance(cell, ReadOnlyCell) and cell.value is None and cell.data_type != "str"


def _convert_cell(value: object, number_format: str) -> Cell:
    if value is None:
        return ""
    if isinstance(value, date):
        return value.date() if isinstance(value, datetime) else value
    if isinstance(value, int | float) and value == int(value):
        return format_integer(int(value), number_format)
    return format_text(str(value), number_format)
