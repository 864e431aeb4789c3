from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta

import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from dev.factories.rentals import create_closure
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import Language
from fieldhouse.registrations.states import RegistrationState, RegistrationStatus
from fieldhouse.timetable.occurrence_changes import change_occurrences
from tests.support.notifications import list_notification_bodies
from tests.support.timetable import list_local_times, list_occurrence_values

NOON_OF_FIRST_DATE = datetime(2027, 1, 13, 18, tzinfo=UTC)


@pytest.fixture
def noon_details(details):
    return replace(details, start_time=time(12), end_time=time(13))


@pytest.fixture
async def booking(session, class_dates, head):
    return await create_registration(session, class_dates[0], [head.person])


async def test_new_date_and_time_move_the_offering(session, branch, occurrence_ids, noon_details):
    await change_occurrences(
        session, occurrence_id=occurrence_ids[0], details=noon_details, day=date(2027, 1, 14)
    )

    expected = ["01-14 12:00", "01-20 09:00", "01-27 09:00"]
    assert await list_local_times(session, branch, Offering.starts_at) == expected


@pytest.mark.usefixtures("booking")
@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"instructor": "Sam"}, "Instructor: Sam (was Rosa)."),
        ({"space_id": None}, "New room: to be announced (was Lap Pool)."),
        (
            {"end_time": time(10, 30)},
            "New time: Wed, Jan 13 at 9:00 AM to 10:30 AM (was 9:00 AM to 10:00 AM).",
        ),
    ],
)
async def test_notification_describes_the_change(
    session, head, occurrence_ids, details, changes, expected
):
    await change_occurrences(
        session, occurrence_id=occurrence_ids[0], details=replace(details, **changes)
    )

    assert await list_notification_bodies(session, head) == [
        f"There's a change for Dana (Wed, Jan 13 at 9:00 AM). {expected}"
    ]


@pytest.mark.usefixtures("booking")
async def test_notification_is_in_the_member_language(
    session, head, occurrence_ids, details, studio
):
    head.language = Language.SPANISH

    await change_occurrences(
        session, occurrence_id=occurrence_ids[0], details=replace(details, space_id=studio.id)
    )

    [body] = await list_notification_bodies(session, head)
    assert body.endswith("Nueva sala: Studio A (antes: Lap Pool).")


@pytest.mark.usefixtures("booking")
async def test_unchanged_occurrence_notifies_nobody(session, head, occurrence_ids, details):
    await change_occurrences(session, occurrence_id=occurrence_ids[0], details=details, capacity=5)

    assert await list_notification_bodies(session, head) == []


async def test_change_to_several_program_occurrences_notifies_once(session, head, program, details):
    await create_registration(session, program, [head.person])

    await change_occurrences(
        session,
        occurrence_id=program.occurrences[1].id,
        details=replace(details, instructor="Sam"),
        include_following=True,
    )

    assert await list_notification_bodies(session, head) == [
        "There's a change for Dana (Wed, Jan 20 at 9:00 AM and the dates after it)."
        " Instructor: Sam (was Rosa)."
    ]


async def test_new_room_keeps_a_later_substitute(session, occurrence_ids, details, studio):
    await change_occurrences(
        session, occurrence_id=occurrence_ids[1], details=replace(details, instructor="Sam")
    )

    await change_occurrences(
        session,
        occurrence_id=occurrence_ids[0],
        details=replace(details, space_id=studio.id),
        include_following=True,
    )

    assert await list_occurrence_values(session, Occurrence.space_id) == [studio.id] * 3
    assert await list_occurrence_values(session, Occurrence.instructor) == ["Rosa", "Sam", "Rosa"]


async def test_raised_capacity_promotes_on_a_later_date(
    session, head, staff, class_dates, occurrence_ids, details
):
    await create_registration(session, class_dates[2], [staff.person])
    entry = await create_registration(
        session, class_dates[2], [head.person], status=RegistrationStatus.WAITLISTED
    )

    await change_occurrences(
        session,
        occurrence_id=occurrence_ids[0],
        details=details,
        capacity=2,
        include_following=True,
    )

    assert entry.status is RegistrationStatus.CONFIRMED


async def test_refused_capacity_names_the_date(session, head, class_dates, occurrence_ids, details):
    await create_registration(session, class_dates[2], [head.person])

    with pytest.raises(InvalidInputError) as error:
        await change_occurrences(
            session,
            occurrence_id=occurrence_ids[0],
            details=details,
            capacity=0,
            include_following=True,
        )

    assert str(error.value.message).startswith("Wed, Jan 27 at 9:00 AM: The capacity")


async def test_move_into_a_used_space_is_refused(
    session, branch, pool, occurrence_ids, noon_details
):
    await create_class(session, branch, space=pool, start_times=[NOON_OF_FIRST_DATE])

    with pytest.raises(ConflictError, match="space_unavailable"):
        await change_occurrences(session, occurrence_id=occurrence_ids[0], details=noon_details)


async def test_move_into_a_closure_is_refused(session, pool, occurrence_ids, noon_details):
    await create_closure(session, pool, NOON_OF_FIRST_DATE, NOON_OF_FIRST_DATE + timedelta(hours=4))

    with pytest.raises(ConflictError, match="space_closed"):
        await change_occurrences(session, occurrence_id=occurrence_ids[0], details=noon_details)


@pytest.mark.usefixtures("booking")
async def test_move_onto_another_booking_names_the_person(
    session, branch, head, occurrence_ids, noon_details
):
    other_class = await create_class(session, branch, start_times=[NOON_OF_FIRST_DATE])
    await create_registration(session, other_class, [head.person])

    with pytest.raises(ConflictError) as error:
        await change_occurrences(session, occurrence_id=occurrence_ids[0], details=noon_details)

    assert f"overlaps another booking of {head.person.full_name}." in str(error.value.message)


async def test_move_into_the_past_is_refused(session, occurrence_ids, details):
    with pytest.raises(InvalidInputError) as error:
        await change_occurrences(
            session, occurrence_id=occurrence_ids[0], details=details, day=date(2027, 1, 11)
        )

    assert str(error.value.message) == "That date and time have already passed."


async def test_ended_occurrence_cannot_change(session, clock, occurrence_ids, noon_details):
    clock.shift(timedelta(days=2))

    with pytest.raises(ConflictError, match="session_closed"):
        await change_occurrences(session, occurrence_id=occurrence_ids[0], details=noon_details)


async def test_earlier_start_shortens_a_waitlist_offer(session, head, program, details):
    offer = await create_registration(
        session,
        program,
        [head.person],
        status=RegistrationStatus.WAITLISTED,
        state=RegistrationState.OFFERED,
        waitlist_offer_expires_at=program.starts_at,
    )

    await change_occurrences(
        session,
        occurrence_id=program.occurrences[0].id,
        details=replace(details, start_time=time(8)),
    )

    assert offer.waitlist_offer_expires_at == datetime(2027, 1, 13, 14, tzinfo=UTC)


@pytest.mark.parametrize(
    ("changes", "capacity", "column", "expected"),
    [
        ({"instructor": "Sam"}, 1, Occurrence.instructor, "Sam"),
        ({"space_id": None}, 1, Occurrence.space_id, None),
        ({}, 5, Offering.capacity, 5),
    ],
)
async def test_change_to_one_date_can_be_extended_to_later_dates(
    session, occurrence_ids, details, changes, capacity, column, expected
):
    change = {
        "occurrence_id": occurrence_ids[0],
        "details": replace(details, **changes),
        "capacity": capacity,
    }
    await change_occurrences(session, **change)

    await change_occurrences(session, **change, include_following=True)

    assert await list_occurrence_values(session, column) == [expected] * 3


async def test_change_to_one_meeting_can_be_extended_to_later_meetings(
    session, branch, program, noon_details
):
    change = {"occurrence_id": program.occurrences[0].id, "details": noon_details}
    await change_occurrences(session, **change)

    await change_occurrences(session, **change, include_following=True)

    assert await list_local_times(session, branch) == ["01-13 12:00", "01-20 12:00", "01-27 12:00"]
