from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from dev.factories.catalog import create_space
from dev.factories.closures import build_day_closure, create_branch_closure, create_holiday
from dev.factories.rentals import create_closure
from tests.support.opening_hours import format_period, set_hours
from tests.support.rentals import RENTAL_DATE, get_local_time


@pytest.fixture
def fetch_hours(create_client, head, branch):
    async def fetch_hours():
        return (await create_client(head).get(f"/branches/{branch.id}/hours")).json()

    return fetch_hours


def format_open_periods(hours):
    return [format_period(period) for period in hours["openPeriods"]]


async def test_weekly_hours_repeat_for_two_weeks(branch, fetch_hours):
    set_hours(branch, "07:00", "20:00", weekdays=[6])

    assert format_open_periods(await fetch_hours()) == ["Sat 07:00-Sat 20:00"] * 2


async def test_free_text_hours_give_no_open_periods(branch, fetch_hours):
    branch.hours = "Dawn to dusk"

    hours = await fetch_hours()

    assert (hours["branch"]["hours"], hours["openPeriods"]) == ("Dawn to dusk", [])


async def test_previous_evening_continues_after_midnight(branch, fetch_hours):
    set_hours(branch, "18:00", "01:00", weekdays=[1])

    periods = format_open_periods(await fetch_hours())

    assert periods[:2] == ["Tue 00:00-Tue 01:00", "Mon 18:00-Tue 01:00"]


async def test_whole_days_merge_into_one_period(branch, fetch_hours):
    set_hours(branch, "00:00", "00:00", weekdays=[3, 4, 5])

    assert format_open_periods(await fetch_hours())[0] == "Wed 00:00-Sat 00:00"


@pytest.mark.parametrize("saturday", [date(2027, 3, 13), date(2027, 11, 6)])
async def test_hours_keep_their_local_time_across_a_clock_change(
    clock, branch, fetch_hours, saturday
):
    clock.move_to(get_local_time(12, day=saturday).astimezone(UTC))
    set_hours(branch, "07:00", "04:00", weekdays=[6, 7])

    periods = format_open_periods(await fetch_hours())

    assert periods[:2] == ["Sat 07:00-Sun 04:00", "Sun 07:00-Mon 04:00"]


async def test_hours_within_the_skipped_hour_give_no_period(clock, branch, fetch_hours):
    clock.move_to(datetime(2027, 3, 13, 18, tzinfo=UTC))
    set_hours(branch, "02:30", "03:00", weekdays=[7])

    assert format_open_periods(await fetch_hours()) == ["Sun 02:30-Sun 03:00"]


async def test_branch_closure_splits_a_period(session, branch, fetch_hours):
    set_hours(branch, "07:00", "20:00", weekdays=[6])
    times = {"starts_at": get_local_time(12), "ends_at": get_local_time(14)}
    session.add(build_day_closure(branch, RENTAL_DATE, **times))

    periods = format_open_periods(await fetch_hours())

    assert periods[:2] == ["Sat 07:00-Sat 12:00", "Sat 14:00-Sat 20:00"]


async def test_space_closure_leaves_the_branch_open(session, branch, fetch_hours):
    set_hours(branch, "07:00", "20:00", weekdays=[6])
    space = await create_space(session, branch)
    await create_closure(session, space, get_local_time(0), get_local_time(23))

    assert format_open_periods(await fetch_hours())[0] == "Sat 07:00-Sat 20:00"


async def test_upcoming_closure_is_listed(session, branch, fetch_hours):
    await create_branch_closure(session, branch)

    assert [closure["reason"] for closure in (await fetch_hours())["closures"]] == ["Heavy snow"]


async def test_unknown_branch_returns_404(create_client, head):
    assert (await create_client(head).get(f"/branches/{uuid4()}/hours")).status_code == 404


async def test_public_branch_list_has_the_weekly_hours(create_client, branch):
    set_hours(branch, "07:00", "20:00", weekdays=[6])

    [listed_branch] = (await create_client().get("/branches")).json()

    assert listed_branch["weeklyHours"] == [{"weekday": 6, "opensAt": "07:00", "closesAt": "20:00"}]


@pytest.mark.parametrize(("is_closed", "expected_count"), [(True, 1), (False, 2)])
async def test_only_a_closed_holiday_removes_its_hours(
    session, branch, fetch_hours, is_closed, expected_count
):
    set_hours(branch, "07:00", "20:00", weekdays=[6])
    await create_holiday(session, branch, RENTAL_DATE, is_closed=is_closed)

    assert len((await fetch_hours())["openPeriods"]) == expected_count


async def test_holidays_and_closures_are_each_listed_once(session, branch, fetch_hours):
    for day_count in (1, 2):
        offset = timedelta(days=day_count)
        await create_branch_closure(session, branch, starts_in=offset)
        await create_holiday(session, branch, RENTAL_DATE + offset, is_closed=True)

    hours = await fetch_hours()

    assert (len(hours["closures"]), len(hours["holidays"])) == (2, 2)
