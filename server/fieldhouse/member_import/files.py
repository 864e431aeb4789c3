"""Reading of CSV files and Excel workbooks."""

import csv
from collections.abc import Iterator
from io import StringIO
from pathlib import PurePath

from fieldhouse.core.file_limits import MAX_FILE_BYTES
from fieldhouse.member_import.problems import FILE_TOO_LARGE, InvalidFileError, Problem
from fieldhouse.member_import.tables import MAX_COLUMN_COUNT, Table, extract_table, find_header
from fieldhouse.member_import.workbooks import read_workbook

_DELIMITERS = ",;\t|"


def read_table(file_name: str, content: bytes) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise InvalidFileError([FILE_TOO_LARGE])
    match PurePath(file_name).suffix.lower():
        case ".xlsx":
            return read_workbook(content)
        case ".csv" | ".tsv" | ".txt" | "":
            return _read_csv(content)
        case _:
            message = "This type of file can't be read. Save it as “CSV UTF-8” or as .xlsx."
            raise InvalidFileError([Problem(message)])


def _read_csv(content: bytes) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        message = (
            "The file's text encoding isn't UTF-8, so names could be misread. "
            "Open it in your spreadsheet program and save it as “CSV UTF-8” or as .xlsx."
        )
        raise InvalidFileError([Problem(message)]) from None
    headers = {delimiter: find_header(_split_csv(text, delimiter)) for delimiter in _DELIMITERS}
    delimiter = max(headers, key=lambda delimiter: headers[delimiter].score)
    table = extract_table(_split_csv(text, delimiter, strict=True), headers[delimiter])
    _validate_row_lengths(table)
    return table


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


def _validate_row_lengths(table: Table) -> None:
    """Refuse a row whose values an unquoted delimiter has shifted into other columns."""
    message = (
        "The row has more values than there are columns. "
        "Put quotation marks around a value that contains the separator."
    )
    problems = [
        Problem(message, row_number)
        for row_number, cells in table.rows.items()
        if any(cells[len(table.header.headings) : MAX_COLUMN_COUNT])
    ]
    if problems:
        raise InvalidFileError(problems)
