from datetime import timedelta

import pytest

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.branches import create_branch
from dev.factories.catalog import create_class, create_event, create_staff_assignment
from dev.factories.registrations import create_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.attendance import build_mark, get_roster, sync_marks
from tests.support.errors import get_error


async def list_titles(client):
    return [item["title"] for item in (await client.get("/sessions")).json()]


async def submit_roster(client, occurrence):
    body = {"submittedAt": get_current_time().isoformat()}
    return await client.put(f"/sessions/{occurrence.id}/submission", json=body)


@pytest.fixture
async def additional_persons(session, occurrence):
    registrations = [await create_registration(session, occurrence.offering) for _ in range(10)]
    return [registration.participants[0].person for registration in registrations]


@pytest.mark.usefixtures("occurrence")
async def test_volunteer_sees_only_assigned_occurrences(session, branch, volunteer_client):
    await create_class(session, branch)

    assert await list_titles(volunteer_client) == ["Swim Lessons 3"]


async def test_staff_see_their_branch_with_their_own_occurrences_first(
    session, branch, staff, staff_client
):
    await create_class(session, branch, title="Unassigned", starts_in=timedelta(hours=-2))
    await create_class(session, await create_branch(session), title="Other branch")
    await create_staffed_occurrence(session, branch, title="Assigned", assignees=[staff])

    assert await list_titles(staff_client) == ["Assigned", "Unassigned"]


async def test_only_assigned_occurrences_are_listed_a_week_ahead(
    session, branch, staff, staff_client
):
    week = timedelta(days=7)
    await create_class(session, branch, starts_in=week)
    await create_staffed_occurrence(session, branch, assignees=[staff], starts_in=week)

    assert await list_titles(staff_client) == ["Swim Lessons 3"]


async def test_staff_see_their_assignment_at_another_branch(session, staff, staff_client):
    await create_staffed_occurrence(session, await create_branch(session), assignees=[staff])

    assert await list_titles(staff_client) == ["Swim Lessons 3"]


@pytest.mark.parametrize("day_count", [-9, 9])
async def test_assigned_occurrence_beyond_eight_days_is_not_listed(
    session, branch, staff, staff_client, day_count
):
    starts_in = timedelta(days=day_count)
    await create_staffed_occurrence(session, branch, assignees=[staff], starts_in=starts_in)

    assert await list_titles(staff_client) == []


async def test_assigned_occurrence_that_began_before_the_range_is_listed(
    volunteer_client, occurrence
):
    occurrence.starts_at -= timedelta(days=12)

    assert await list_titles(volunteer_client) == ["Swim Lessons 3"]


async def test_assigned_occurrence_that_moves_into_the_range_is_listed(
    session, branch, volunteer, volunteer_client
):
    delay = timedelta(days=30)
    occurrence = await create_staffed_occurrence(
        session, branch, assignees=[volunteer], starts_in=delay
    )

    occurrence.starts_at -= delay
    occurrence.ends_at -= delay

    assert await list_titles(volunteer_client) == ["Swim Lessons 3"]


async def test_staff_see_an_occurrence_cancelled_today_outside_its_offerings_span(
    staff_client, occurrence
):
    occurrence.cancelled_at = get_current_time()
    occurrence.offering.starts_at += timedelta(days=7)
    occurrence.offering.ends_at += timedelta(days=7)

    assert await list_titles(staff_client) == ["Swim Lessons 3"]


async def test_event_is_listed_without_a_roster(session, branch, staff_client):
    await create_event(session, branch, starts_in=timedelta(hours=1))

    [item] = (await staff_client.get("/sessions")).json()

    assert item["hasRoster"] is False


async def test_event_has_no_safety_sheets(session, branch, volunteer, volunteer_client):
    [occurrence] = (await create_event(session, branch, starts_in=timedelta(hours=1))).occurrences
    await create_staff_assignment(session, occurrence, volunteer)

    response = await volunteer_client.get(f"/sessions/{occurrence.id}/safety-sheets")

    assert response.status_code == 404


async def test_occurrence_cancelled_before_its_day_is_not_listed(volunteer_client, occurrence):
    occurrence.cancelled_at = get_current_time() - timedelta(hours=10)

    assert await list_titles(volunteer_client) == []


@pytest.mark.usefixtures("additional_persons")
async def test_occurrence_counts_participants_and_marks(volunteer_client, occurrence, ava):
    await sync_marks(volunteer_client, build_mark(occurrence, ava))

    [item] = (await volunteer_client.get("/sessions")).json()

    assert (item["markedCount"], item["participantCount"]) == (1, 11)


@pytest.mark.parametrize("status", ["waitlisted", "pending_payment", "draft", "cancelled"])
async def test_roster_omits_unconfirmed_registrations(
    session, volunteer_client, occurrence, ava, status
):
    await create_registration(session, occurrence.offering, status=RegistrationStatus(status))

    roster = await get_roster(volunteer_client, occurrence)

    assert [person["id"] for person in roster["persons"]] == [str(ava.id)]


async def test_duplicate_submission_keeps_the_first_time(clock, volunteer_client, occurrence):
    await submit_roster(volunteer_client, occurrence)
    clock.shift(timedelta(minutes=5))

    response = await submit_roster(volunteer_client, occurrence)

    assert response.json()["submittedAt"] == "2027-01-12T15:00:00Z"


async def test_submission_returns_409_after_the_edit_deadline(clock, volunteer_client, occurrence):
    clock.shift(timedelta(hours=25))

    response = await submit_roster(volunteer_client, occurrence)

    assert get_error(response) == (409, "attendance_closed")


@pytest.mark.usefixtures("additional_persons")
@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/sessions", 2), ("/sessions/{id}/roster", 6), ("/sessions/{id}/safety-sheets", 12)],
)
async def test_read_uses_a_fixed_number_of_statements(
    volunteer_client, occurrence, record_statements, path, expected_count
):
    with record_statements() as statements:
        await volunteer_client.get(path.format(id=occurrence.id))

    assert len(statements) == expected_count


async def test_sync_uses_a_fixed_number_of_statements(
    volunteer_client, occurrence, additional_persons, record_statements
):
    marks = [build_mark(occurrence, person) for person in additional_persons]

    with record_statements() as statements:
        await sync_marks(volunteer_client, *marks)

    assert len(statements) == 13
