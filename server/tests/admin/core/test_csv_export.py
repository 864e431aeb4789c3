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


def test_csv_filename_keeps_only_letters_and_digits():
    response = create_csv_response('Swim "3"\r\nRoster', [], [])

    assert response.headers["content-disposition"] == 'attachment; filename="swim-3-roster.csv"'
