from datetime import date, time

import pytest

from fieldhouse.core.clock import convert_local_time


@pytest.mark.parametrize(
    ("day", "expected_hour"), [(date(2027, 3, 13), 15), (date(2027, 3, 14), 14)]
)
def test_local_time_follows_daylight_saving(day, expected_hour):
    assert convert_local_time(day, time(9), "America/Chicago").hour == expected_hour
