"""A roster shows who was enrolled at the time of its occurrence."""

from datetime import timedelta

import pytest
from sqlalchemy import text

from dev.factories.attendance import add_mark
from dev.factories.catalog import create_program, create_staff_assignment
from dev.factories.registrations import create_registration
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.checkout.cancellation import cancel_registration
from fieldhouse.checkout.offering_changes import cancel_offering
from fieldhouse.checkout.registering import register_at_front_desk
from fieldhouse.core.clock import get_current_time
from fieldhouse.timetable.occurrence_cancellation import cancel_program_occurrence
from tests.support.attendance import build_mark, get_pickup, list_roster_names, sync_marks
from tests.support.migrations import import_migration


@pytest.fixture
async def camp(session, branch, volunteer):
    """A program with occurrences yesterday, now and tomorrow."""
    start = get_current_time() - timedelta(minutes=30)
    program = await create_program(
        session, branch, start_times=[start + timedelta(days=offset) for offset in (-1, 0, 1)]
    )
    for occurrence in program.occurrences:
        await create_staff_assignment(session, occurrence, volunteer)
    return program


@pytest.fixture
def occurrences(camp):
    return list(camp.occurrences)


async def list_rosters(client, occurrences):
    return [await list_roster_names(client, occurrence) for occurrence in occurrences]


async def test_withdrawn_sibling_stays_on_the_rosters_that_have_started(
    session, volunteer_client, camp, occurrences, ava, theo
):
    registration = await create_registration(session, camp, [ava, theo])

    await cancel_registration(session, registration.id, actor=FRONT_DESK_ACTOR, person_id=ava.id)

    assert await list_rosters(volunteer_client, occurrences) == [
        ["Ava", "Theo"],
        ["Ava", "Theo"],
        ["Theo"],
    ]


async def test_cancelled_registration_stays_on_the_rosters_that_have_started(
    session, volunteer_client, camp, occurrences, ava
):
    registration = await create_registration(session, camp, [ava])

    await cancel_registration(session, registration.id, actor=FRONT_DESK_ACTOR)

    assert await list_rosters(volunteer_client, occurrences) == [["Ava"], ["Ava"], []]


async def test_late_registration_is_not_on_earlier_rosters(
    session, volunteer_client, camp, occurrences, ava
):
    await register_at_front_desk(
        session, offering_id=camp.id, household_id=ava.household_id, quantities={ava.id: 1}
    )

    assert await list_rosters(volunteer_client, occurrences) == [[], ["Ava"], ["Ava"]]


async def test_person_who_enrolls_again_is_counted_once(session, volunteer_client, camp, ava):
    registration = await create_registration(session, camp, [ava])
    await cancel_registration(session, registration.id, actor=FRONT_DESK_ACTOR)
    await create_registration(session, camp, [ava])

    response = await volunteer_client.get("/sessions")

    assert [item["participantCount"] for item in response.json()] == [1, 1, 1]


@pytest.fixture(params=["occurrence", "offering"])
async def cancelled_occurrence(request, session, camp, occurrences, ava):
    """The running occurrence, cancelled alone or with its whole program."""
    await create_registration(session, camp, [ava])
    if request.param == "occurrence":
        await cancel_program_occurrence(session, occurrence_id=occurrences[1].id)
    else:
        await cancel_offering(session, offering_id=camp.id)
    return occurrences[1]


async def test_cancelled_running_occurrence_stays_listed(volunteer_client, cancelled_occurrence):
    response = await volunteer_client.get("/sessions")

    assert [item["id"] for item in response.json() if item["cancelledAt"]] == [
        str(cancelled_occurrence.id)
    ]


async def test_cancelled_running_occurrence_keeps_its_safety_sheets(
    volunteer_client, cancelled_occurrence, ava
):
    response = await volunteer_client.get(f"/sessions/{cancelled_occurrence.id}/safety-sheets")

    assert [sheet["personId"] for sheet in response.json()["sheets"]] == [str(ava.id)]


async def test_cancelled_running_occurrence_accepts_a_pickup(
    volunteer_client, cancelled_occurrence, ava, june
):
    await sync_marks(volunteer_client, build_mark(cancelled_occurrence, ava, pickup_adult=june))

    assert (await get_pickup(volunteer_client, cancelled_occurrence))["adultName"] == "June Okafor"


async def test_migration_restores_a_withdrawn_child_who_has_a_mark(
    session, volunteer, volunteer_client, camp, occurrences, ava, theo
):
    await create_registration(session, camp, [theo])
    add_mark(session, occurrences[0], ava, volunteer)
    await session.flush()
    migration = import_migration("keep_attendance_and_enrollment_history")

    await session.execute(text(migration.BACKFILL_STATEMENTS[-1]))

    assert await list_rosters(volunteer_client, occurrences) == [
        ["Ava", "Theo"],
        ["Theo"],
        ["Theo"],
    ]
