from datetime import timedelta

import pytest

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.health import create_dose, create_pickup_restriction
from tests.support.attendance import (
    build_mark,
    get_participant_path,
    get_roster,
    report_absence,
    sync_marks,
)
from tests.support.errors import get_error
from tests.support.notifications import list_unread_titles


@pytest.fixture
async def path(session, occurrence, ava):
    return await get_participant_path(session, occurrence, ava)


async def get_day(client, path):
    return (await client.get(f"{path}/day")).raise_for_status().json()


async def get_absence_note(client, occurrence):
    [person] = (await get_roster(client, occurrence))["persons"]
    return person["absenceNote"]


@pytest.mark.parametrize(
    ("mark", "expected_status"), [(None, "expected"), ("late", "here"), ("absent", "absent")]
)
async def test_status_follows_the_mark(
    client, volunteer_client, occurrence, ava, path, mark, expected_status
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, mark))

    assert (await get_day(client, path))["status"] == expected_status


async def test_timeline_shows_the_arrival_and_who_picked_up(
    client, volunteer_client, occurrence, ava, june, path
):
    await sync_marks(
        volunteer_client,
        build_mark(occurrence, ava, minutes_ago=20),
        build_mark(occurrence, ava, pickup_adult=june),
    )

    timeline = (await get_day(client, path))["timeline"]

    assert [(entry["type"], entry["staffName"], entry["text"]) for entry in timeline] == [
        ("arrived", "Sam", ""),
        ("pickup", "Sam", "June Okafor"),
    ]


async def test_timeline_shows_a_dose(session, client, volunteer, occurrence, ava, path):
    await create_dose(session, occurrence, ava, volunteer, medication="Cetirizine", dose="5 mg")

    [entry] = (await get_day(client, path))["timeline"]

    assert (entry["type"], entry["text"]) == ("dose", "Cetirizine, 5 mg")


async def test_adult_on_the_do_not_release_list_gets_404(session, head, client, ava, path):
    await create_pickup_restriction(session, ava, adult_person_id=head.person_id)

    assert (await client.get(f"{path}/day")).status_code == 404


async def test_adult_on_the_do_not_release_list_is_not_notified(
    session, head, volunteer_client, occurrence, ava
):
    await create_pickup_restriction(session, ava, adult_person_id=head.person_id)

    await sync_marks(volunteer_client, build_mark(occurrence, ava, "absent"))

    assert await list_unread_titles(session, head) == []


async def test_adult_who_does_not_manage_the_child_gets_404(create_client, spouse, path):
    spouse.can_book_for_dependents = False

    assert (await create_client(spouse).get(f"{path}/day")).status_code == 404


async def test_reported_absence_appears_on_the_roster(
    session, client, volunteer_client, occurrence, ava
):
    await report_absence(session, client, occurrence, ava, note="Dentist")

    assert await get_absence_note(volunteer_client, occurrence) == "Dentist"


async def test_duplicate_report_succeeds(session, client, occurrence, ava):
    await report_absence(session, client, occurrence, ava)

    assert (await report_absence(session, client, occurrence, ava)).status_code == 204


async def test_report_can_be_withdrawn(session, client, volunteer_client, occurrence, ava, path):
    await report_absence(session, client, occurrence, ava)

    await client.patch(f"{path}/absences", json={"attendingSessionIds": [str(occurrence.id)]})

    assert await get_absence_note(volunteer_client, occurrence) is None


async def test_report_for_an_ended_occurrence_returns_409(session, clock, client, occurrence, ava):
    clock.shift(timedelta(hours=1))

    assert get_error(await report_absence(session, client, occurrence, ava)) == (
        409,
        "session_unavailable",
    )


async def test_unreported_absence_notifies_the_household(
    session, head, volunteer_client, occurrence, ava
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, "absent"))

    assert await list_unread_titles(session, head) == ["Ava was marked absent"]


async def test_reported_absence_notifies_nobody(
    session, head, client, volunteer_client, occurrence, ava
):
    await report_absence(session, client, occurrence, ava)

    await sync_marks(volunteer_client, build_mark(occurrence, ava, "absent"))

    assert await list_unread_titles(session, head) == []


async def test_corrected_absence_notifies_the_household(
    session, head, volunteer_client, occurrence, ava
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, "absent", minutes_ago=5))

    await sync_marks(volunteer_client, build_mark(occurrence, ava, "late"))

    assert "Ava is no longer marked absent" in await list_unread_titles(session, head)


async def test_absent_adult_is_not_notified(session, branch, head, staff_client):
    occurrence = await create_staffed_occurrence(session, branch, persons=[head.person])

    await sync_marks(staff_client, build_mark(occurrence, head.person, "absent"))

    assert await list_unread_titles(session, head) == []
