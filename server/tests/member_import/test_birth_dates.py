from datetime import date

import pytest

from fieldhouse.member_import.birth_dates import BirthDateParser
from fieldhouse.member_import.problems import InvalidCellError


def parse_first_cell(*cells):
    return BirthDateParser(cells).parse_cell(cells[0])


@pytest.mark.parametrize(
    "text",
    [
        "2016-02-09",
        "2016/2/9",
        "20160209",
        "2016-02-09 00:00:00",
        "2016-02-09T00:00:00.000Z",
        "9 Feb 2016",
        "09-FEB-2016",
        "09FEB2016",
        "February 9th, 2016",
        "Feb. 9, 2016",
    ],
)
def test_unambiguous_spelling_is_read(text):
    assert parse_first_cell(text) == date(2016, 2, 9)


@pytest.mark.parametrize(
    "cells",
    [
        ("2/9/2016", "6/23/1985"),
        ("09/02/2016", "23/06/1985"),
        ("09.02.2016", "23.06.1985"),
        ("2/9/2016 12:00:00 AM", "6/23/1985 12:00:00 AM"),
    ],
)
def test_another_row_determines_the_day_and_month_order(cells):
    assert parse_first_cell(*cells) == date(2016, 2, 9)


def test_equal_day_and_month_need_no_order():
    assert parse_first_cell("2/2/2016") == date(2016, 2, 2)


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        (["2/9/2016", "6/3/1985"], "ambiguous.*no other row"),
        (["2/9/2016", "6/23/1985", "23/6/1985"], "ambiguous.*both orders"),
        (["2/9/2016", "99/6/1985"], "ambiguous.*no other row"),
        (["2/9/2016", "23.06.1985"], "ambiguous.*no other row"),
        ([date(2016, 9, 2), "23/06/1985"], "may have swapped day and month"),
        (["6/23/25"], "two-digit year"),
        (["9-Feb-16"], "two-digit year"),
        (["42409"], "serial number"),
        (["2015-02-29"], "isn't a real date"),
        (["2/30/2015"], "isn't a real date"),
        (["1899-12-30"], "before 1900"),
        (["2016"], "can't be read as a date"),
        (["Feb 2016"], "can't be read as a date"),
        (["2016-02-08T23:00:00Z"], "can't be read as a date"),
    ],
)
def test_uncertain_date_is_refused_with_its_cause(cells, expected):
    with pytest.raises(InvalidCellError, match=expected):
        parse_first_cell(*cells)


def test_date_cell_is_trusted_when_another_has_a_day_above_12():
    assert parse_first_cell(date(2016, 2, 9), date(1983, 10, 14), "6/23/1985") == date(2016, 2, 9)
