from datetime import date, datetime
from decimal import Decimal

import pytest

from fieldhouse.admin.core.exports import (
    ExportFormat,
    create_export_response,
    encode_csv,
    encode_xlsx,
)
from tests.support.desk import read_sheet


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("=1+1", '"\'=1+1"'),
        ("\t@SUM(A1)", '"\'\t@SUM(A1)"'),
        ('Dana "D";=1', '"Dana ""D"";=1"'),
        (Decimal("-4.50"), '"-4.50"'),
    ],
)
def test_csv_cell_is_never_a_formula(value, expected):
    content = encode_csv(["Name"], [[value]])

    assert content.decode("utf-8-sig").splitlines() == ['"Name"', expected]


@pytest.mark.parametrize("text", ["=1+1", "#N/A", "0042", "1234567890123456", "12E3", "+52 55 12"])
def test_xlsx_stores_text_unchanged_in_a_text_cell(text):
    cell = read_sheet(encode_xlsx(["Value"], [[text]]))["A2"]

    assert (cell.value, cell.data_type) == (text, "s")


def test_xlsx_stores_amounts_and_dates_with_their_types():
    sheet = read_sheet(encode_xlsx(["Amount", "Date"], [[Decimal("-4.50"), date(2027, 1, 12)]]))

    assert [cell.value for cell in sheet[2]] == [-4.5, datetime.fromisoformat("2027-01-12")]


def test_xlsx_replaces_a_control_character_that_xml_forbids():
    assert read_sheet(encode_xlsx(["Note"], [["Check\x0b12"]]))["A2"].value == "Check 12"


async def test_filename_keeps_only_letters_and_digits():
    response = await create_export_response('Swim "3"\r\nRoster', [], [], ExportFormat.CSV)

    assert response.headers["content-disposition"] == 'attachment; filename="swim-3-roster.csv"'
