from decimal import Decimal

import pytest

from fieldhouse.admin.core.csv_export import create_csv_response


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
    response = create_csv_response("Roster", ["Name"], [[value]])

    assert response.body.decode("utf-8-sig").splitlines() == ['"Name"', expected]


@pytest.mark.parametrize(
    ("value", "expected"),
    [("0042", "'0042"), ("1234567890123456", "'1234567890123456"), ("12E3", "'12E3"), ("42", "42")],
)
def test_csv_marks_digits_that_a_spreadsheet_would_alter_as_text(value, expected):
    response = create_csv_response("Roster", ["Number"], [[value]])

    assert response.body.decode("utf-8-sig").splitlines()[1] == f'"{expected}"'


def test_csv_filename_keeps_only_letters_and_digits():
    response = create_csv_response('Swim "3"\r\nRoster', [], [])

    assert response.headers["content-disposition"] == 'attachment; filename="swim-3-roster.csv"'
