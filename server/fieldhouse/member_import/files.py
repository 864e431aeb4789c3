"""Reading of CSV files and Excel workbooks."""

import csv
import re
from collections.abc import Iterator
from contextlib import closing
from datetime import date, datetime
from io import BytesIO, StringIO
from pathlib import PurePath
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook

from fieldhouse.core.file_limits import MAX_FILE_BYTES
from fieldhouse.member_import.problems import InvalidFileError, Problem
from fieldhouse.member_import.tables import Cell, Header, TableRow, extract_rows, find_header

MAX_UNCOMPRESSED_BYTES = 20 * MAX_FILE_BYTES
MAX_SHEET_COLUMN_COUNT = 200
_DELIMITERS = ",;\t|"
_TOO_LARGE = Problem("The file is too large. Split it by household into files under 10 MB.")


def read_table(file_name: str, content: bytes) -> list[TableRow]:
    if len(content) > MAX_FILE_BYTES:
        raise InvalidFileError([_TOO_LARGE])
    match PurePath(file_name).suffix.lower():
        case ".xlsx":
            return _read_workbook(content)
        case ".csv" | ".tsv" | ".txt" | "":
            return _read_csv(content)
        case _:
            message = "This type of file can't be read. Save it as “CSV UTF-8” or as .xlsx."
            raise InvalidFileError([Problem(message)])


def _read_csv(content: bytes) -> list[TableRow]:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        message = (
            "The file's text encoding isn't UTF-8, so names could be misread. "
            "Open it in your spreadsheet program and save it as “CSV UTF-8” or as .xlsx."
        )
        raise InvalidFileError([Problem(message)]) from None
    headers = {delimiter: find_header(_split_csv(text, delimiter)) for delimiter in _DELIMITERS}
    delimiter = min(headers, key=lambda delimiter: len(headers[delimiter].missing_columns))
    header = headers[delimiter]
    rows = extract_rows(_split_csv(text, delimiter, strict=True), header)
    _validate_row_lengths(_split_csv(text, delimiter), header)
    return rows


def _split_csv(text: str, delimiter: str, *, strict: bool = False) -> Iterator[list[str]]:
    """Yield the rows. Without `strict`, an unclosed quote takes in the rest of `text`."""
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    row_count = 0
    try:
        for cells in reader:
            row_count += 1
            yield cells
    except csv.Error:
        message = "A quotation mark is misplaced or never closed, or a value is far too long."
        raise InvalidFileError([Problem(message, row_count + 1)]) from None


def _validate_row_lengths(grid: Iterator[list[str]], header: Header) -> None:
    """Refuse a row whose values an unquoted delimiter has shifted into other columns."""
    message = (
        "The row has more values than there are columns. "
        "Put quotation marks around a value that contains the separator."
    )
    problems = [
        Problem(message, row_number)
        for row_number, cells in enumerate(grid, start=1)
        if row_number > header.row_number and any(cells[len(header.columns) :])
    ]
    if problems:
        raise InvalidFileError(problems)


def _read_workbook(content: bytes) -> list[TableRow]:
    try:
        with ZipFile(BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise InvalidFileError([_TOO_LARGE])
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            return _read_member_sheet(workbook)
    except InvalidFileError:
        raise
    except Exception as error:
        # For a damaged file, openpyxl passes on whatever its ZIP and XML parsers raise.
        message = (
            "The file can't be opened as an Excel workbook. It may be empty, damaged or "
            "protected by a password. Save it again as .xlsx."
        )
        raise InvalidFileError([Problem(message)]) from error


def _read_member_sheet(workbook: Workbook) -> list[TableRow]:
    headers = {
        sheet.title: find_header(_iterate_sheet(workbook, sheet.title))
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
    }
    titles = [title for title, header in headers.items() if not header.missing_columns]
    if len(titles) > 1:
        message = f"Several sheets list members: {', '.join(titles)}. Save each as its own file."
        raise InvalidFileError([Problem(message)])
    title = min(headers, key=lambda title: len(headers[title].missing_columns))
    return extract_rows(_iterate_sheet(workbook, title), headers[title])


def _iterate_sheet(workbook: Workbook, title: str) -> Iterator[list[Cell]]:
    sheet = workbook[title]
    # Some exporters declare too small a size, at which a read-only sheet would stop.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows():
        yield [
            _convert_cell(cell.value, cell.number_format) for cell in cells[:MAX_SHEET_COLUMN_COUNT]
        ]


def _convert_cell(value: object, number_format: str | None) -> Cell:
    if value is None:
        return ""
    if isinstance(value, date):
        return value.date() if isinstance(value, datetime) else value
    if isinstance(value, int | float) and value == int(value):
        # A format such as 0000000 shows the leading zeros that the stored number lacks.
        zeros = re.fullmatch("0+", number_format or "")
        return str(int(value)).zfill(len(zeros[0]) if zeros else 0)
    return str(value)
