"""CSV and Excel downloads in which text never becomes a formula."""

import csv
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from enum import StrEnum
from io import BytesIO, StringIO

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, TYPE_STRING
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet
from starlette.concurrency import run_in_threadpool
from starlette.requests import Request
from starlette.responses import Response

from fieldhouse.core.errors import NotFoundError

FORMULA_PREFIXES = ("=", "+", "-", "@")
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# In characters.
COLUMN_WIDTH = 22

Rows = Iterable[Sequence[object]]


class ExportFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


def get_export_format(request: Request) -> ExportFormat:
    """Return the `format` query parameter, by default CSV. Raise NotFoundError if it is unknown."""
    try:
        return ExportFormat(request.query_params.get("format", ExportFormat.CSV))
    except ValueError:
        raise NotFoundError from None


def convert_cents(amount_cents: int) -> Decimal:
    """Return the amount with two decimals, which a spreadsheet reads as a number."""
    return Decimal(amount_cents).scaleb(-2)


async def create_export_response(
    name: str, header: Sequence[str], rows: Rows, export_format: ExportFormat
) -> Response:
    """Return a download whose filename is derived from `name`, which may be any text."""
    is_csv = export_format is ExportFormat.CSV
    # Formatting a year of payments would block the event loop.
    content = await run_in_threadpool(encode_csv if is_csv else encode_xlsx, header, rows)
    stem = re.sub(r"[^a-z0-9]+", "-", name.lower()).strip("-") or "export"
    return Response(
        content,
        media_type="text/csv" if is_csv else XLSX_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{stem}.{export_format}"'},
    )


def encode_csv(header: Sequence[str], rows: Rows) -> bytes:
    output = StringIO()
    # Quoting every cell keeps a semicolon or tab from starting a new cell in other locales.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerows(map(_escape_formula, row) for row in (header, *rows))
    # Excel needs the byte order mark to read UTF-8.
    return output.getvalue().encode("utf-8-sig")


def _escape_formula(value: object) -> object:
    is_formula = isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value


def encode_xlsx(header: Sequence[str], rows: Rows) -> bytes:
    """Unlike CSV, a workbook has cell types, so a member number keeps its leading zeros."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet()
    sheet.freeze_panes = "A2"
    for column_number in range(1, len(header) + 1):
        sheet.column_dimensions[get_column_letter(column_number)].width = COLUMN_WIDTH
    for row in (header, *rows):
        sheet.append([_create_cell(sheet, value) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _create_cell(sheet: Worksheet, value: object) -> object:
    """Return a typed cell for text and amounts. openpyxl infers the type of any other `value`."""
    if isinstance(value, str):
        cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub(" ", value))
        # openpyxl takes text that starts with "=" for a formula.
        cell.data_type = TYPE_STRING
        return cell
    if isinstance(value, Decimal):
        cell = WriteOnlyCell(sheet, float(value))
        cell.number_format = "#,##0.00"
        return cell
    return value
