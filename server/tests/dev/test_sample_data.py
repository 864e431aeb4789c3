from datetime import datetime

import pytest
from sqlalchemy import select

from dev.accounts import load_account
from dev.sample_data.loaders import load_sample_data
from fieldhouse.announcements.models import Announcement
from fieldhouse.auth.models import User

# One case for each weekday, in the branches' time zone.
LOAD_TIMES = {
    "monday_midnight_in_the_camp_week": "2027-06-21T00:00-05:00",
    "tuesday_leap_day": "2028-02-29T12:00-06:00",
    "wednesday_at_the_start_of_a_class": "2027-05-19T10:30-05:00",
    "thursday_after_daylight_saving_ends": "2027-11-11T16:15-06:00",
    "friday_last_minute_of_the_year": "2027-12-31T23:59-06:00",
    "saturday_before_daylight_saving_ends": "2027-11-06T19:00-05:00",
    "sunday_as_daylight_saving_starts": "2027-03-14T03:00-05:00",
}


@pytest.mark.parametrize("load_time", LOAD_TIMES.values(), ids=LOAD_TIMES)
async def test_sample_household_has_an_upcoming_booking_of_each_kind(
    session, settings, clock, create_client, load_time
):
    clock.move_to(datetime.fromisoformat(load_time))
    await load_sample_data(session, settings)
    head = await session.scalar(select(User).filter_by(email=load_account("householdHead").email))

    response = await create_client(head).get("/schedule")

    kinds = {item["kind"] for item in response.json()["items"]}
    assert kinds == {"class", "program", "event", "rental"}


async def test_sample_data_leaves_no_message_for_the_worker(session, settings):
    await load_sample_data(session, settings)

    pending = await session.scalars(select(Announcement.subject).filter_by(is_pending=True))
    assert pending.all() == []
