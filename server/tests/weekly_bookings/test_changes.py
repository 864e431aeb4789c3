from datetime import timedelta

import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from dev.factories.weekly_bookings import create_weekly_booking
from tests.support.errors import get_error
from tests.support.weekly_bookings import (
    WEEK,
    list_booked_names,
    list_date_statuses,
    post_weekly_booking,
    send_change,
)

JOB = "book_weekly_dates"


async def test_start_books_the_open_date_at_once(client, dates, head):
    await post_weekly_booking(client, dates[0], head.person)

    assert await list_date_statuses(client) == ["booked", *["pending"] * 5]


async def test_start_leaves_a_date_that_opens_later_to_the_sweep(client, dates, head):
    dates[0].registration_opens_at = dates[0].starts_at - timedelta(hours=12)

    [weekly_booking] = (await post_weekly_booking(client, dates[0], head.person)).json()

    first_date = weekly_booking["dates"][0]
    assert (first_date["status"], first_date["booksAt"]) == ("pending", "2027-01-13T03:00:00Z")


async def test_start_keeps_an_existing_booking(session, client, dates, head):
    await create_registration(session, dates[0], [head.person])

    response = await post_weekly_booking(client, dates[0], head.person)

    assert response.status_code == 201
    assert await list_booked_names(session, dates[0]) == ["Dana"]


async def test_start_books_no_more_people_than_spots(session, client, dates, head, ava):
    dates[0].capacity = 2
    await create_registration(session, dates[0])

    response = await post_weekly_booking(client, dates[0], ava, head.person)

    statuses = {item["person"]["firstName"]: item["dates"][0]["status"] for item in response.json()}
    assert statuses == {"Ava": "booked", "Dana": "pending"}


async def test_second_start_keeps_the_earlier_first_date(client, dates, head, weekly_booking):
    await post_weekly_booking(client, dates[2], head.person)

    assert len(await list_date_statuses(client)) == 6


async def test_start_refuses_a_person_outside_the_age_limits(client, dates, ava):
    dates[0].min_age = 16

    response = await post_weekly_booking(client, dates[0], ava)

    assert get_error(response) == (409, "age_ineligible")


async def test_start_refuses_a_class_without_a_series(session, client, branch, head):
    response = await post_weekly_booking(client, await create_class(session, branch), head.person)

    assert get_error(response) == (409, "weekly_booking_unavailable")


async def test_start_is_refused_when_the_branch_share_is_zero(client, branch, dates, head):
    branch.weekly_booking_percent = 0

    response = await post_weekly_booking(client, dates[0], head.person)

    assert get_error(response) == (409, "weekly_booking_unavailable")


async def test_class_lists_the_weekly_bookings_that_cover_it(client, dates, weekly_booking):
    class_session = (await client.get(f"/classes/{dates[3].id}")).json()

    assert [item["id"] for item in class_session["weeklyBookings"]] == [str(weekly_booking.id)]


async def test_adult_does_not_see_the_weekly_booking_of_the_head(
    create_client, spouse, weekly_booking
):
    assert (await create_client(spouse).get("/weekly-bookings")).json() == []


async def test_skip_affects_only_that_date(session, client, dates, weekly_booking, clock, run_job):
    await send_change(client, "PUT", f"/{weekly_booking.id}/skips/{dates[0].id}")

    await run_job(JOB)
    clock.shift(WEEK)
    await run_job(JOB)

    assert [await list_booked_names(session, item) for item in dates[:2]] == [[], ["Dana"]]


async def test_skip_cancels_a_booked_date(client, dates, weekly_booking, run_job):
    await run_job(JOB)

    await send_change(client, "PUT", f"/{weekly_booking.id}/skips/{dates[0].id}")
    await run_job(JOB)

    assert (await list_date_statuses(client))[0] == "skipped"


async def test_skip_of_a_booked_date_obeys_the_cancel_deadline(
    client, dates, weekly_booking, clock, run_job
):
    await run_job(JOB)
    clock.move_to(dates[0].starts_at - timedelta(hours=1))

    response = await send_change(client, "PUT", f"/{weekly_booking.id}/skips/{dates[0].id}")

    assert get_error(response) == (409, "cancel_deadline_passed")


async def test_skip_refuses_a_class_outside_the_series(session, client, branch, weekly_booking):
    other_class = await create_class(session, branch)

    response = await send_change(client, "PUT", f"/{weekly_booking.id}/skips/{other_class.id}")

    assert response.status_code == 404


async def test_restored_date_is_booked(session, client, dates, weekly_booking, run_job):
    path = f"/{weekly_booking.id}/skips/{dates[0].id}"
    await send_change(client, "PUT", path)

    await send_change(client, "DELETE", path)
    await run_job(JOB)

    assert await list_booked_names(session, dates[0]) == ["Dana"]


async def test_stop_keeps_the_booked_date_and_books_no_other(
    session, client, dates, weekly_booking, clock, run_job
):
    await run_job(JOB)

    await send_change(client, "DELETE", f"/{weekly_booking.id}")
    clock.shift(WEEK)
    await run_job(JOB)

    assert [await list_booked_names(session, item) for item in dates[:2]] == [["Dana"], []]


async def test_stopping_and_starting_gains_no_priority(
    session, client, dates, head, weekly_booking, add_applicants, clock, run_job
):
    await add_applicants("A", "B", "C")
    await run_job(JOB)
    await send_change(client, "DELETE", f"/{weekly_booking.id}")
    await create_weekly_booking(session, dates[1], head.person)
    clock.shift(WEEK)

    await run_job(JOB)

    assert await list_booked_names(session, dates[1]) == ["B", "C"]


@pytest.mark.parametrize("suffix", ["", "/pause"])
async def test_another_household_cannot_change_it(other_client, weekly_booking, suffix):
    response = await send_change(other_client, "DELETE", f"/{weekly_booking.id}{suffix}")

    assert response.status_code == 404
