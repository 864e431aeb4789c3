"""CSV downloads that are safe to open in a spreadsheet."""

import csv
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from io import StringIO

from starlette.responses import Response

FORMULA_PREFIXES = ("=", "+", "-", "@")
# Digits whose leading zeros a spreadsheet drops, or that it shows in scientific notation.
_LOSSY_NUMBER_PATTERN = re.compile(r"0\d+|\d{12,}|\d+[eE]\d+")


def convert_cents(amount_cents: int) -> Decimal:
    """Return the amount with two decimals, which a spreadsheet reads as a number."""
    return Decimal(amount_cents).scaleb(-2)


def _escape_cell(value: object) -> object:
    """Prefix text that a spreadsheet would evaluate or alter. Numbers stay numbers."""
    if not isinstance(value, str):
        return value
    if value.lstrip().startswith(FORMULA_PREFIXES) or _LOSSY_NUMBER_PATTERN.fullmatch(value):
        return f"'{value}"
    return value


def create_csv_response(
    name: str, header: Sequence[str], rows: Iterable[Sequence[object]]
) -> Response:
    """Return a download whose filename is derived from `name`, which may be any text."""
    output = StringIO()
    # Quoting every cell keeps a semicolon or tab from starting a new cell in other locales.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerows(map(_escape_cell, row) for row in (header, *rows))
    filename = re.sub(r"[^a-z0-9]+", "-", name.lower()).strip("-") or "export"
    return Response(
        # Excel needs the byte order mark to read UTF-8.
        output.getvalue().encode("utf-8-sig"),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{filename}.csv"'},
    )
