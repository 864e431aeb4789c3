from datetime import datetime

import pytest

from fieldhouse.core.formatting import format_time


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-01-11T06:05:00Z", "12:05 AM"),
        ("2027-01-11T17:59:59Z", "11:59 AM"),
        ("2027-01-11T18:00:00Z", "12:00 PM"),
        ("2027-01-12T05:30:00Z", "11:30 PM"),
        ("2027-07-11T18:00:00Z", "1:00 PM"),
    ],
)
def test_time_is_local_and_on_the_12_hour_clock(instant, expected):
    assert format_time(datetime.fromisoformat(instant), "America/Chicago") == expected
