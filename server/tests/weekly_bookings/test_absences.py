from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.factories.attendance import add_mark
from fieldhouse.attendance.models import AttendanceEvent, AttendanceEventType, Mark
from tests.support.notifications import list_unread_titles
from tests.support.weekly_bookings import list_booked_names, send_change

JOB = "pause_weekly_bookings"


@pytest.fixture
def take_attendance(session, dates, head, staff, weekly_booking, clock):
    """Return an async function that marks one date for each word, and moves the clock past them."""

    async def take_attendance(words):
        for offering, word in zip(dates, words.split(), strict=False):
            [occurrence] = offering.occurrences
            if word != "unmarked":
                add_mark(session, occurrence, head.person, staff, Mark(word.removeprefix("bulk-")))
            if word.startswith("bulk-"):
                statement = update(AttendanceEvent).filter_by(occurrence_id=occurrence.id)
                await session.execute(statement.values(type=AttendanceEventType.BULK_MARK))
            clock.move_to(offering.ends_at)

    return take_attendance


async def is_paused(client):
    [weekly_booking] = (await client.get("/weekly-bookings")).json()
    return weekly_booking["isPaused"]


@pytest.mark.parametrize(
    ("marks", "expected"),
    [
        ("absent absent absent", True),
        ("present absent absent absent", True),
        ("absent unmarked absent bulk-absent absent", True),
        ("absent absent", False),
        ("absent absent late absent", False),
        ("absent absent bulk-present absent", False),
        ("absent absent bulk-absent", False),
        ("unmarked unmarked unmarked", False),
    ],
)
async def test_three_individual_absences_in_a_row_pause(
    client, take_attendance, run_job, marks, expected
):
    await take_attendance(marks)

    await run_job(JOB)

    assert await is_paused(client) is expected


async def test_mark_counts_only_after_the_class_ends(client, take_attendance, clock, run_job):
    await take_attendance("absent absent absent")
    clock.shift(timedelta(minutes=-1))

    await run_job(JOB)

    assert not await is_paused(client)


async def test_two_workers_announce_the_pause_once(session, head, take_attendance, run_job):
    await take_attendance("absent absent absent")

    await run_job(JOB, run_count=2)

    assert await list_unread_titles(session, head) == ["Weekly booking paused: Power Cycle"]


async def test_booking_job_pauses_before_it_books(session, dates, take_attendance, run_job):
    await take_attendance("absent absent absent")

    await run_job("book_weekly_dates")

    assert await list_booked_names(session, dates[3]) == []


async def test_resuming_restarts_the_count_and_books_again(
    session, client, dates, weekly_booking, take_attendance, clock, run_job
):
    await take_attendance("absent absent absent")
    await run_job(JOB)
    clock.shift(timedelta(minutes=1))

    await send_change(client, "DELETE", f"/{weekly_booking.id}/pause")
    await run_job("book_weekly_dates")

    assert await list_booked_names(session, dates[3]) == ["Dana"]
