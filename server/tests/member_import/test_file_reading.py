import csv
import unicodedata
from dataclasses import replace
from datetime import date, datetime
from unittest.mock import Mock

import pytest
from openpyxl.utils.datetime import MAC_EPOCH

from fieldhouse.member_import import tables, workbooks
from tests.support.member_import import (
    CHILD,
    HEAD,
    HEADINGS,
    create_csv,
    create_grid,
    create_workbook,
    format_csv,
    read_problems,
    read_rows,
    serialize_workbook,
)

GRID = create_grid(HEAD, CHILD)
CSV = format_csv(GRID)

CSV_VARIANTS = {
    "byte order mark": b"\xef\xbb\xbf" + CSV,
    "semicolons": format_csv(GRID, delimiter=";"),
    "tabs": format_csv(GRID, delimiter="\t"),
    "separator line": b"sep=;\n" + format_csv(GRID, delimiter=";"),
    "quoted with spaces": format_csv(GRID, quoting=csv.QUOTE_ALL).replace(b",", b", "),
    "carriage returns": format_csv(GRID, lineterminator="\r"),
    "title rows": b"Members, January\n\n" + CSV,
    "empty rows": format_csv([*GRID[:2], [], [" "], GRID[2], [""] * 10]),
    "divider row": format_csv([GRID[0], ["-----"] * 10, *GRID[1:]]),
    "heading case": CSV.replace(b"First Name", b" FIRST_NAME ").replace(b"Email", b"e-mail"),
    "heading alias": CSV.replace(b"Date of Birth", b"DOB"),
    "old system's headings": CSV.replace(
        b"Phone,Membership Type,Home Branch", b"Home Phone,Membership,Branch"
    ),
    "second phone column": format_csv(
        [["Home Phone", *GRID[0]], *(["x", *row] for row in GRID[1:])]
    ),
    "column order": format_csv(row[::-1] for row in GRID),
    "unknown column": format_csv(["Notes", *row] for row in GRID),
    "decomposed accents": unicodedata.normalize("NFD", CSV.decode()).encode(),
    "curly apostrophe": CSV.replace(b"'", "’".encode()),
    "NUL padding": CSV.replace(b"Lena", b"Lena\0\0"),
    "number as formula": create_csv(HEAD | {"member_number": '="00501"'}, CHILD),
    "placeholders": create_csv(HEAD, CHILD | {"email": "N/A", "phone": "-"}),
    "email case": create_csv(HEAD | {"email": " Zoe@Example.ORG"}, CHILD),
    "relationship alias": create_csv(HEAD, CHILD | {"relationship": "Daughter"}),
}
WORKBOOK_VARIANTS = {
    "text cells": {"Members": GRID},
    "notes sheet first": {"Notes": [["Exported in January"]], "Members": GRID},
    "offset table": {"Members": [[], *([None, *row] for row in GRID)]},
    "date cell": {
        "Members": create_grid(
            HEAD, CHILD | {"date_of_birth": datetime.fromisoformat("2016-02-09")}
        )
    },
}
UNREADABLE_FILES = {
    "text encoding isn't UTF-8": CSV.decode().encode("cp1252"),
    "save it as “CSV UTF-8”": CSV.decode().encode("utf-16"),
    "The file is empty": b"",
    "no people": format_csv([HEADINGS]),
    "Row 1, First Name: This column is missing": CSV.replace(b"First Name", b"Nickname"),
    "Row 1, Email: This column appears twice": format_csv([*row, row[6]] for row in GRID),
    "Row 3: A quotation mark": CSV.replace(b"Lena", b'"Lena'),
    "Row 3: The row has more values": CSV.replace(b"Lena", b"Lena, Jr."),
}


def read_values(content, file_name="members.csv"):
    return [replace(row, row_number=0) for row in read_rows(content, file_name)]


@pytest.mark.parametrize("variant", CSV_VARIANTS)
def test_csv_variant_reads_like_the_plain_file(variant):
    assert read_values(CSV_VARIANTS[variant]) == read_values(CSV)


@pytest.mark.parametrize("variant", WORKBOOK_VARIANTS)
def test_workbook_variant_reads_like_the_plain_file(variant):
    content = serialize_workbook(create_workbook(**WORKBOOK_VARIANTS[variant]))

    assert read_values(content, "Members.XLSX") == read_values(CSV)


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (501, "00000", "00501"),
        (40117, '"M"0000000', "M0040117"),
        (40117, r"\M0000000", "M0040117"),
        (40117, r"000\-0000", "004-0117"),
        (40117, "00-00", "401-17"),
        (40117, "[Blue]000000_);(0)", "040117"),
        (40117, "#,##0.00", "40117"),
        (40117, "General", "40117"),
        ("40117", '"M-"@', "M-40117"),
    ],
)
def test_number_cell_reads_as_its_format_shows_it(value, number_format, expected):
    workbook = create_workbook(Members=create_grid(HEAD | {"member_number": value}))
    workbook["Members"]["B2"].number_format = number_format

    (row,) = read_rows(serialize_workbook(workbook), "members.xlsx")

    assert row.member_number == expected


def test_formula_without_a_stored_result_is_refused():
    workbook = create_workbook(Members=create_grid(HEAD, CHILD | {"email": "=G2"}))

    problems = read_problems(serialize_workbook(workbook), "members.xlsx")

    assert problems.startswith("Row 3, Email: The cell's formula has no stored result.")


@pytest.fixture
def formatted_workbook():
    """One person, above 20,000 rows that are formatted but empty."""
    workbook = create_workbook(Members=create_grid(HEAD))
    for row_number in range(3, 20_003):
        workbook["Members"].cell(row_number, 1).number_format = "0000"
    return workbook


def test_formatted_rows_below_the_content_are_not_parsed(formatted_workbook, monkeypatch):
    convert_cell = Mock(wraps=workbooks._convert_cell)
    monkeypatch.setattr(workbooks, "_convert_cell", convert_cell)

    read_rows(serialize_workbook(formatted_workbook), "members.xlsx")

    assert convert_cell.call_count < 5000


def test_person_below_many_empty_rows_is_read(formatted_workbook):
    formatted_workbook["Members"].append(list(CHILD.values()))

    rows = read_rows(serialize_workbook(formatted_workbook), "members.xlsx")

    assert [row.row_number for row in rows] == [2, 20_003]


def test_date_cell_of_the_1904_date_system_is_not_shifted():
    workbook = create_workbook(Members=create_grid(HEAD | {"date_of_birth": date(1985, 6, 23)}))
    workbook.epoch = MAC_EPOCH

    (row,) = read_rows(serialize_workbook(workbook), "members.xlsx")

    assert row.details.date_of_birth == date(1985, 6, 23)


@pytest.mark.parametrize("expected", UNREADABLE_FILES)
def test_unreadable_csv_is_refused_with_its_cause(expected):
    assert expected in read_problems(UNREADABLE_FILES[expected])


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [("members.xls", "type of file"), ("members.xlsx", "can't be opened as an Excel workbook")],
)
def test_other_file_type_is_refused(file_name, expected):
    assert expected in read_problems(CSV, file_name)


def test_workbook_with_several_member_sheets_is_refused():
    content = serialize_workbook(create_workbook(North=GRID, South=GRID))

    assert "Several sheets list members: North, South" in read_problems(content, "members.xlsx")


def test_file_over_the_row_limit_is_refused(monkeypatch):
    monkeypatch.setattr(tables, "MAX_ROW_COUNT", 2)

    assert "more than 2 people" in read_problems(create_csv(HEAD, CHILD, CHILD))


def test_workbook_over_the_uncompressed_size_limit_is_refused(monkeypatch):
    monkeypatch.setattr(workbooks, "MAX_UNCOMPRESSED_BYTES", 1000)
    content = serialize_workbook(create_workbook(Members=GRID))

    assert "too large" in read_problems(content, "members.xlsx")


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"first_name": " ", "last_name": ""}, "First Name: This is required"),
        ({"first_name": "x" * 101}, "First Name: Use 100 characters or fewer"),
        ({"first_name": "Zo\ufffd"}, "First Name: The cell has an unreadable character (U+FFFD)"),
        ({"last_name": "#REF!"}, "Last Name: The cell holds the formula error"),
        ({"member_number": "4.01E+11"}, "Member Number: A spreadsheet program rounded"),
        ({"member_number": "40,117"}, "Member Number: “40,117” isn't valid"),
        ({"relationship": "cousin"}, "Relationship: “cousin” isn't one of: self, spouse"),
        ({"email": "a@example.org b@example.org"}, "Email: “a@example.org b@example.org” isn't"),
    ],
)
def test_invalid_cell_is_reported_by_row_and_column(values, expected):
    content = b"Title\n\n" + create_csv(HEAD | values)

    assert read_problems(content).startswith(f"Row 4, {expected}")


def test_every_invalid_cell_is_reported():
    content = create_csv(HEAD | {"first_name": "", "relationship": "x"}, CHILD | {"first_name": ""})

    assert len(read_problems(content).splitlines()) == 3
