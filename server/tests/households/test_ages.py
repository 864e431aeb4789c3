from datetime import date

import pytest

from fieldhouse.households.ages import calculate_age


@pytest.mark.parametrize(
    ("date_of_birth", "on_date", "expected"),
    [
        (date(2017, 3, 4), date(2027, 3, 3), 9),
        (date(2017, 3, 4), date(2027, 3, 4), 10),
        (date(2020, 2, 29), date(2027, 2, 28), 6),
        (date(2020, 2, 29), date(2027, 3, 1), 7),
        (date(2020, 2, 29), date(2028, 2, 29), 8),
    ],
)
def test_calculate_age_counts_completed_years(date_of_birth, on_date, expected):
    assert calculate_age(date_of_birth, on_date) == expected
