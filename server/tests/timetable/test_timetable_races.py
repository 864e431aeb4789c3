from dataclasses import replace
from datetime import UTC, date, datetime, time
from functools import partial

import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from fieldhouse.checkout.registering import register_at_front_desk
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.timetable import occurrence_changes
from fieldhouse.timetable.class_series import extend_class_series
from fieldhouse.timetable.occurrence_cancellation import cancel_class_dates
from tests.support.notifications import list_notification_bodies
from tests.support.races import run_interleaved
from tests.support.timetable import build_schedule, create_series, list_local_times


def create_booking_operation(offering, user):
    return partial(
        register_at_front_desk,
        offering_id=offering.id,
        household_id=user.person.household_id,
        quantities={user.person_id: 1},
    )


@pytest.fixture
def move_to_noon(occurrence_ids, details):
    return partial(
        occurrence_changes.change_occurrences,
        occurrence_id=occurrence_ids[0],
        details=replace(details, start_time=time(12), end_time=time(13)),
    )


@pytest.fixture
async def book_noon_class(session, branch, head, class_dates):
    """Book another class for a member of the date that `move_to_noon` moves."""
    await create_registration(session, class_dates[0], [head.person])
    noon = datetime(2027, 1, 13, 18, tzinfo=UTC)
    operation = create_booking_operation(
        await create_class(session, branch, start_times=[noon]), head
    )
    await session.commit()
    return operation


async def test_move_detects_a_concurrent_booking(session_factory, book_noon_class, move_to_noon):
    with pytest.raises(ConflictError, match="schedule_conflict"):
        await run_interleaved(session_factory, book_noon_class, move_to_noon)


async def test_move_misses_a_concurrent_booking_without_the_person_lock(
    session, session_factory, remove_lock, branch, book_noon_class, move_to_noon
):
    remove_lock("persons")

    await run_interleaved(session_factory, book_noon_class, move_to_noon)

    assert (await list_local_times(session, branch))[:2] == ["01-13 12:00"] * 2


async def test_move_detects_a_concurrent_use_of_the_space(
    session, session_factory, branch, move_to_noon
):
    schedule = build_schedule(move_to_noon.keywords["details"])
    add_noon_class = partial(create_series, branch=branch, schedule=schedule)
    await session.commit()

    with pytest.raises(ConflictError, match="space_unavailable"):
        await run_interleaved(session_factory, add_noon_class, move_to_noon)


async def test_second_concurrent_extension_is_refused(session, session_factory, series):
    extend_series = partial(extend_class_series, series_id=series.id, last_date=date(2027, 2, 3))
    await session.commit()

    with pytest.raises(InvalidInputError):
        await run_interleaved(session_factory, extend_series, extend_series)


async def test_cancellation_notifies_a_concurrent_booking(
    session, session_factory, head, class_dates, occurrence_ids
):
    book_class = create_booking_operation(class_dates[1], head)
    cancel_series = partial(
        cancel_class_dates, occurrence_id=occurrence_ids[0], include_following=True
    )
    await session.commit()

    await run_interleaved(session_factory, book_class, cancel_series)

    expected = "Riverside has cancelled Aqua Fit for Dana (Wed, Jan 20 at 9:00 AM). We're sorry."
    assert expected in await list_notification_bodies(session, head)
