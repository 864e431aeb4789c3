from datetime import timedelta

import pytest

from dev.factories.weekly_bookings import create_weekly_booking
from fieldhouse.timetable.occurrence_changes import change_occurrences
from fieldhouse.timetable.patterns import get_occurrence_details
from tests.support.weekly_bookings import list_booked_names, post_weekly_booking

DAY = timedelta(days=1)


async def move_date(session, offering, offset):
    [occurrence] = offering.occurrences
    await change_occurrences(
        session,
        occurrence_id=occurrence.id,
        details=get_occurrence_details(occurrence, offering.branch.timezone),
        day=offering.start_date + offset,
    )


@pytest.fixture
async def moved_date(session, dates, weekly_booking):
    """The first Wednesday, moved to Thursday."""
    await move_date(session, dates[0], DAY)
    return dates[0]


async def test_moved_date_is_booked(session, moved_date, run_job):
    await run_job("book_weekly_dates")

    assert await list_booked_names(session, moved_date) == ["Dana"]


async def test_moved_date_is_not_booked_for_its_new_weekday(session, moved_date, spouse, run_job):
    await create_weekly_booking(session, moved_date, spouse.person, weekday=4)

    await run_job("book_weekly_dates")

    assert "Marcus" not in await list_booked_names(session, moved_date)


async def test_weekly_booking_cannot_start_on_a_moved_date(create_client, moved_date, head, ava):
    response = await post_weekly_booking(create_client(head), moved_date, ava)

    assert "weekly_booking_unavailable" in response.text


async def test_date_that_is_moved_back_is_regular(session, moved_date):
    await move_date(session, moved_date, -DAY)

    assert moved_date.regular_date is None
