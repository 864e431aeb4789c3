from datetime import UTC, datetime, timedelta
from functools import partial
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy.exc import IntegrityError

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from dev.factories.weekly_bookings import create_weekly_booking
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import MembershipStatus
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.weekly_bookings.sweep import decide_date
from tests.support.notifications import (
    list_mail_subjects,
    list_notification_bodies,
    list_unread_titles,
)
from tests.support.races import run_interleaved
from tests.support.registrations import post_registration
from tests.support.weekly_bookings import WEEK, create_weekly_dates, list_booked_names

JOB = "book_weekly_dates"
CHICAGO = ZoneInfo("America/Chicago")
SECOND = timedelta(seconds=1)


async def book_each_week(session, clock, run_job, offerings):
    names = []
    for offering in offerings:
        await run_job(JOB)
        names.append(await list_booked_names(session, offering))
        clock.shift(WEEK)
    return names


async def test_books_only_the_date_within_seven_days(session, dates, weekly_booking, run_job):
    await run_job(JOB)

    assert [await list_booked_names(session, item) for item in dates[:2]] == [["Dana"], []]


async def test_announces_the_booking(session, head, weekly_booking, run_job):
    await run_job(JOB)

    assert await list_unread_titles(session, head) == ["You're booked: Power Cycle"]


async def test_announces_the_last_date_of_the_series(
    session, dates, head, weekly_booking, clock, run_job
):
    clock.move_to(dates[-1].starts_at - WEEK)

    await run_job(JOB)

    assert await list_mail_subjects(session, head.email) == [
        "Weekly booking ends soon: Power Cycle"
    ]


async def test_ignores_another_weekday_of_the_series(session, branch, weekly_booking, run_job):
    thursday = await create_class(
        session, branch, series_id=weekly_booking.series_id, starts_in=timedelta(days=2)
    )

    await run_job(JOB)

    assert await list_booked_names(session, thursday) == []


async def test_ignores_dates_before_the_first(session, dates, head, run_job):
    await create_weekly_booking(session, dates[1], head.person)

    await run_job(JOB)

    assert await list_booked_names(session, dates[0]) == []


@pytest.mark.parametrize(("offset", "expected"), [(-SECOND, []), (timedelta(), ["Dana"])])
async def test_waits_for_a_later_opening(
    session, dates, weekly_booking, clock, run_job, offset, expected
):
    dates[0].registration_opens_at = dates[0].starts_at - timedelta(hours=12)
    clock.move_to(dates[0].registration_opens_at + offset)

    await run_job(JOB)

    assert await list_booked_names(session, dates[0]) == expected


@pytest.mark.parametrize(("offset", "expected"), [(-SECOND, []), (timedelta(), ["Dana"])])
@pytest.mark.parametrize(
    ("start", "booking_time"),
    [
        (datetime(2027, 3, 16, 23, 30, tzinfo=CHICAGO), datetime(2027, 3, 10, 5, 30, tzinfo=UTC)),
        (datetime(2027, 11, 9, 23, 30, tzinfo=CHICAGO), datetime(2027, 11, 3, 4, 30, tzinfo=UTC)),
    ],
    ids=["spring", "fall"],
)
async def test_books_at_the_same_local_time_across_daylight_saving(
    session, branch, head, clock, run_job, start, booking_time, offset, expected
):
    [offering] = await create_weekly_dates(session, branch, first_start=start, week_count=1)
    await create_weekly_booking(session, offering, head.person)
    clock.move_to(booking_time + offset)

    await run_job(JOB)

    assert await list_booked_names(session, offering) == expected


async def test_catches_up_after_downtime_without_booking_past_dates(
    session, dates, weekly_booking, clock, run_job
):
    clock.shift(2 * WEEK)

    await run_job(JOB)

    assert [await list_booked_names(session, item) for item in dates[:4]] == [[], [], ["Dana"], []]


async def test_makes_no_booking_that_could_not_be_cancelled(
    session, dates, head, weekly_booking, clock, run_job
):
    clock.move_to(dates[0].starts_at - timedelta(hours=1))

    await run_job(JOB)

    assert await list_unread_titles(session, head) == ["Not booked: Power Cycle"]


@pytest.mark.parametrize(("percent", "expected_count"), [(0, 0), (50, 2), (74, 2), (100, 4)])
async def test_takes_at_most_the_branch_share(
    session, branch, dates, add_applicants, run_job, percent, expected_count
):
    branch.weekly_booking_percent = percent
    await add_applicants(*"ABCDE")

    await run_job(JOB)

    assert len(await list_booked_names(session, dates[0])) == expected_count


async def test_share_also_limits_a_later_applicant(session, dates, add_applicants, run_job):
    await add_applicants("A", "B")
    await run_job(JOB)
    await add_applicants("C")

    await run_job(JOB)

    assert await list_booked_names(session, dates[0]) == ["A", "B"]


async def test_priority_rotates_evenly(session, dates, add_applicants, clock, run_job):
    await add_applicants("A", "B", "C")

    names = await book_each_week(session, clock, run_job, dates)

    assert names == [["A", "B"], ["A", "C"], ["B", "C"]] * 2


async def test_tells_a_member_beyond_the_share_once(session, dates, head, add_applicants, run_job):
    await add_applicants("A", "B")
    await create_weekly_booking(session, dates[0], head.person)

    await run_job(JOB)
    await run_job(JOB)

    assert await list_notification_bodies(session, head) == [
        "We didn't book Dana for Wed, Jan 13 at 9:00 AM. The spots for weekly bookings went to"
        " others this week. You can still book as usual."
    ]
    assert await list_mail_subjects(session, head.email) == ["Not booked: Power Cycle"]


async def test_member_beyond_the_share_can_book_as_usual(
    session, client, dates, head, add_applicants, run_job
):
    await add_applicants("A", "B")
    await create_weekly_booking(session, dates[0], head.person)
    await run_job(JOB)

    await post_registration(client, dates[0], [head.person])

    assert await list_booked_names(session, dates[0]) == ["A", "B", "Dana"]


async def test_conflict_is_reported_and_its_spot_goes_to_the_next_person(
    session, branch, dates, head, weekly_booking, add_applicants, run_job
):
    await add_applicants("A", "B")
    await create_registration(
        session, await create_class(session, branch, title="Yoga"), [head.person]
    )

    await run_job(JOB)

    [body] = await list_notification_bodies(session, head)
    assert "This overlaps with Yoga" in body
    assert await list_booked_names(session, dates[0]) == ["A", "B"]


async def test_full_class_is_reported(session, dates, head, weekly_booking, run_job):
    dates[0].capacity = 2
    await create_registration(session, dates[0])
    await create_registration(session, dates[0])

    await run_job(JOB)

    [body] = await list_notification_bodies(session, head)
    assert body.endswith("Power Cycle is full. You can join the waitlist.")


async def test_cancelled_class_is_reported(session, dates, head, weekly_booking, run_job):
    dates[0].cancelled_at = get_current_time()

    await run_job(JOB)

    [body] = await list_notification_bodies(session, head)
    assert body.endswith("The branch has cancelled this.")


@pytest.mark.parametrize(
    ("status", "expected"),
    [(MembershipStatus.ON_HOLD, ["Not booked: Power Cycle"]), (MembershipStatus.EXPIRED, [])],
)
async def test_inactive_membership_is_not_booked(
    session, head, household, weekly_booking, run_job, status, expected
):
    household.membership_status = status

    await run_job(JOB)

    assert await list_unread_titles(session, head) == expected


async def test_does_not_rebook_a_cancelled_booking(session, dates, head, weekly_booking, run_job):
    await create_registration(session, dates[0], [head.person], status=RegistrationStatus.CANCELLED)

    await run_job(JOB)

    assert await list_booked_names(session, dates[0]) == []


async def test_two_workers_book_and_notify_once(
    session, dates, head, weekly_booking, add_applicants, run_job
):
    await add_applicants("A", "B")

    await run_job(JOB, run_count=2)

    assert await list_booked_names(session, dates[0]) == ["A", "Dana"]
    assert await list_unread_titles(session, head) == ["You're booked: Power Cycle"]


async def test_second_worker_waits_and_finds_nothing_to_decide(
    session, session_factory, dates, weekly_booking
):
    await session.commit()
    decide = partial(decide_date, offering_id=dates[0].id)

    await run_interleaved(session_factory, decide, decide)

    assert await list_booked_names(session, dates[0]) == ["Dana"]


async def test_second_worker_repeats_the_decision_without_the_lock(
    session, session_factory, dates, weekly_booking, remove_lock
):
    await session.commit()
    decide = partial(decide_date, offering_id=dates[0].id)
    remove_lock("offerings")

    with pytest.raises(IntegrityError):
        await run_interleaved(session_factory, decide, decide)
