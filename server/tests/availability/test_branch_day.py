from datetime import date, timedelta

import pytest

from dev.factories.catalog import create_class, create_space
from dev.factories.closures import create_holiday
from dev.factories.rentals import create_closure, create_rental_request, create_rental_terms
from fieldhouse.availability.busyness import MIN_VISIT_COUNT
from fieldhouse.branches.features import Feature
from fieldhouse.core.clock import get_current_time
from fieldhouse.visits.models import Visit
from tests.support.opening_hours import format_period, set_hours
from tests.support.rentals import RENTAL_DATE, get_local_time

PREVIOUS_SATURDAY = RENTAL_DATE - timedelta(weeks=1)


@pytest.fixture
async def pool(session, branch):
    set_hours(branch, "07:00", "20:00")
    return await create_space(session, branch, name="Lap Pool", section_count=6)


@pytest.fixture
def fetch_day(create_client, head, branch):
    async def fetch_day(day=RENTAL_DATE):
        path = f"/branches/{branch.id}/availability"
        return (await create_client(head).get(path, params={"date": str(day)})).json()

    return fetch_day


def list_segments(day, field_name="freeSectionCount"):
    [space] = day["spaces"]
    return [(format_period(segment), segment[field_name]) for segment in space["segments"]]


def add_visits(session, branch, visited_at, visit_count):
    session.add_all(Visit(branch_id=branch.id, visited_at=visited_at) for _ in range(visit_count))


async def test_unused_space_is_free_for_the_opening_hours(pool, fetch_day):
    assert list_segments(await fetch_day()) == [("Sat 07:00-Sat 20:00", 6)]


async def test_overlapping_classes_each_take_their_lanes(session, branch, pool, fetch_day):
    await create_class(
        session, branch, space=pool, sections=(1, 2), start_times=[get_local_time(9)]
    )
    await create_class(
        session, branch, space=pool, sections=(3, 5), start_times=[get_local_time(9, 30)]
    )

    assert [count for _, count in list_segments(await fetch_day())] == [6, 4, 1, 3, 6]


async def test_published_class_is_named(session, branch, pool, fetch_day):
    await create_class(session, branch, space=pool, start_times=[get_local_time(7)])

    assert list_segments(await fetch_day(), "titles")[0] == ("Sat 07:00-Sat 08:00", ["Power Cycle"])


async def test_draft_takes_the_space_without_a_title(session, branch, pool, fetch_day):
    await create_class(session, branch, space=pool, start_times=[get_local_time(7)], is_draft=True)

    segment = (await fetch_day())["spaces"][0]["segments"][0]

    assert (segment["freeSectionCount"], segment["titles"]) == (0, [])


async def test_rental_takes_the_space_without_a_title(session, head, pool, fetch_day):
    await create_rental_terms(session, pool)
    await create_rental_request(session, pool, head, get_local_time(14))

    segment = (await fetch_day())["spaces"][0]["segments"][1]

    assert format_period(segment) == "Sat 14:00-Sat 16:00"
    assert (segment["freeSectionCount"], segment["titles"]) == (0, [])


async def test_cancelled_class_frees_the_space(session, branch, pool, fetch_day):
    offering = await create_class(session, branch, space=pool, start_times=[get_local_time(9)])
    offering.occurrences[0].cancelled_at = get_current_time()

    assert list_segments(await fetch_day()) == [("Sat 07:00-Sat 20:00", 6)]


async def test_closure_closes_its_part_of_the_day(session, pool, fetch_day):
    await create_closure(session, pool, get_local_time(0), get_local_time(12))

    assert list_segments(await fetch_day(), "isClosed") == [
        ("Sat 07:00-Sat 12:00", True),
        ("Sat 12:00-Sat 20:00", False),
    ]


async def test_closure_of_one_space_leaves_another_open(session, branch, pool, fetch_day):
    await create_space(session, branch, name="Studio A")
    await create_closure(session, pool, get_local_time(0), get_local_time(23))

    spaces = (await fetch_day())["spaces"]

    assert [space["segments"][0]["isClosed"] for space in spaces] == [True, False]


async def test_weekday_without_hours_has_no_window(branch, pool, fetch_day):
    set_hours(branch, "07:00", "20:00", weekdays=[1])

    assert (await fetch_day())["window"] is None


async def test_overnight_hours_cover_both_ends_of_the_day(branch, pool, fetch_day):
    set_hours(branch, "07:00", "01:00")

    assert list_segments(await fetch_day(), "isClosed") == [
        ("Sat 00:00-Sat 01:00", False),
        ("Sat 01:00-Sat 07:00", True),
        ("Sat 07:00-Sun 01:00", False),
    ]


@pytest.mark.parametrize("day", [date(2027, 3, 14), date(2027, 11, 7)])
async def test_whole_day_ends_at_midnight_on_a_clock_change(branch, pool, fetch_day, day):
    set_hours(branch, "00:00", "00:00")

    assert list_segments(await fetch_day(day)) == [("Sun 00:00-Mon 00:00", 6)]


async def test_window_without_weekly_hours_covers_an_early_class(session, branch, fetch_day):
    space = await create_space(session, branch)
    await create_class(session, branch, space=space, start_times=[get_local_time(5)])

    assert format_period((await fetch_day())["window"]) == "Sat 05:00-Sat 22:00"


async def test_holiday_is_named(session, branch, pool, fetch_day):
    await create_holiday(session, branch, RENTAL_DATE)

    assert (await fetch_day())["holidayName"] == "Founders Day"


async def test_closed_holiday_has_no_timelines(session, branch, pool, fetch_day):
    await create_holiday(session, branch, RENTAL_DATE, is_closed=True)

    day = await fetch_day()

    assert (day["holidayName"], day["window"], day["spaces"]) == ("Founders Day", None, [])


@pytest.mark.parametrize(
    ("is_listed", "features", "expected"),
    [(True, [Feature.RENTALS], 3500), (False, [Feature.RENTALS], None), (True, [], None)],
)
async def test_only_a_space_for_rent_has_a_price(
    session, branch, pool, fetch_day, is_listed, features, expected
):
    await create_rental_terms(session, pool, is_listed=is_listed)
    branch.features = features

    assert (await fetch_day())["spaces"][0]["hourlyCents"] == expected


async def test_busyness_is_relative_to_the_peak_hour(session, branch, pool, fetch_day):
    add_visits(session, branch, get_local_time(9, day=PREVIOUS_SATURDAY), 40)
    add_visits(session, branch, get_local_time(10, day=PREVIOUS_SATURDAY), 10)

    assert (await fetch_day())["busyness"][8:12] == [0, 100, 25, 0]


async def test_busyness_needs_enough_visits_on_that_weekday(session, branch, pool, fetch_day):
    visited_at = get_local_time(9, day=PREVIOUS_SATURDAY)
    add_visits(session, branch, visited_at, MIN_VISIT_COUNT - 1)
    add_visits(session, branch, visited_at + timedelta(days=1), 1)

    assert (await fetch_day())["busyness"] == []
