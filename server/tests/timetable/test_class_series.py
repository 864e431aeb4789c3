from dataclasses import replace
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.factories.rentals import create_closure
from fieldhouse.auth.models import Role
from fieldhouse.catalog.models import Occurrence, Offering, StaffAssignment
from fieldhouse.core.errors import ConflictError
from fieldhouse.timetable.class_series import extend_class_series, update_class_series
from fieldhouse.timetable.occurrence_cancellation import cancel_class_dates
from fieldhouse.timetable.occurrence_changes import change_occurrences
from fieldhouse.timetable.staffing import assign_staff
from tests.support.timetable import (
    LISTING,
    build_schedule,
    create_series,
    list_local_times,
    list_occurrence_values,
)


async def extend_to_february(session, series):
    await extend_class_series(session, series_id=series.id, last_date=date(2027, 2, 3))


async def list_assigned_user_ids(session):
    return list(await session.scalars(select(StaffAssignment.user_id)))


@pytest.mark.parametrize(
    ("first_date", "expected_utc_hours"),
    [(date(2027, 3, 10), [15, 14]), (date(2027, 11, 3), [14, 15])],
)
async def test_local_time_holds_across_daylight_saving(
    session, branch, details, first_date, expected_utc_hours
):
    last_date = first_date + timedelta(weeks=1)

    await create_series(
        session, branch, build_schedule(details, first_date=first_date, last_date=last_date)
    )

    start_times = await list_occurrence_values(session, Occurrence.starts_at)
    assert [instant.hour for instant in start_times] == expected_utc_hours


async def test_booking_opens_at_the_same_local_time(session, branch, details):
    schedule = build_schedule(details, first_date=date(2027, 3, 17), last_date=date(2027, 3, 17))

    await create_series(session, branch, schedule, booking_window_days=7)

    opening_times = await list_local_times(session, branch, Offering.registration_opens_at)
    assert opening_times == ["03-10 09:00"]


async def test_series_cannot_meet_during_a_closure(session, branch, pool, details):
    closed_at = datetime(2027, 1, 19, tzinfo=UTC)
    await create_closure(session, pool, closed_at, closed_at + timedelta(days=3))

    with pytest.raises(ConflictError) as error:
        await create_series(session, branch, build_schedule(details))

    assert str(error.value.message) == "Lap Pool is closed on Wed, Jan 20 at 9:00 AM."


@pytest.mark.parametrize(("include_following", "expected"), [(False, "Rosa"), (True, "Sam")])
async def test_extension_repeats_only_a_change_to_all_later_dates(
    session, series, occurrence_ids, details, include_following, expected
):
    await change_occurrences(
        session,
        occurrence_id=occurrence_ids[-1],
        details=replace(details, instructor="Sam"),
        include_following=include_following,
    )

    await extend_to_february(session, series)

    assert (await list_occurrence_values(session, Occurrence.instructor))[3:] == [expected]


async def test_extension_repeats_the_staff(session, series, occurrence_ids, staff):
    await assign_staff(
        session, occurrence_id=occurrence_ids[-1], user_ids=[staff.id], include_following=True
    )

    await extend_to_february(session, series)

    assert await list_assigned_user_ids(session) == [staff.id] * 2


async def test_extension_omits_staff_who_lost_the_role(session, branch, details, staff):
    series = await create_series(
        session, branch, build_schedule(details, staff_user_ids=[staff.id])
    )
    staff.roles = [Role.MEMBER]

    await extend_to_february(session, series)

    assert await list_assigned_user_ids(session) == [staff.id] * 3


async def test_extension_of_an_ended_series_starts_today(session, clock, branch, series):
    clock.shift(timedelta(weeks=5))

    await extend_class_series(session, series_id=series.id, last_date=date(2027, 2, 20))

    assert (await list_local_times(session, branch))[3:] == ["02-17 09:00"]


async def test_extension_resumes_a_cancelled_series(session, branch, series, occurrence_ids):
    await cancel_class_dates(session, occurrence_id=occurrence_ids[2], include_following=True)

    await extend_to_february(session, series)

    assert (await list_local_times(session, branch))[2:] == ["01-27 09:00", "02-03 09:00"]


async def test_edit_leaves_past_dates_unchanged(session, clock, series):
    clock.shift(timedelta(days=2))

    await update_class_series(
        session, series_id=series.id, listing=replace(LISTING, min_age=16), booking_window_days=None
    )

    assert await list_occurrence_values(session, Offering.min_age) == [None, 16, 16]
