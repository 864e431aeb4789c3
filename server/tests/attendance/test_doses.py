from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, func, select

from dev.factories.catalog import create_staff_assignment
from fieldhouse.catalog.models import StaffAssignment
from fieldhouse.health.doses import list_doses
from fieldhouse.health.models import Dose
from tests.support.doses import build_dose
from tests.support.errors import get_error
from tests.support.notifications import list_unread_titles


@pytest.fixture
def url(occurrence):
    return f"/sessions/{occurrence.id}/doses/{uuid4()}"


async def test_dose_records_who_gave_it(volunteer_client, url, ava):
    response = await volunteer_client.put(url, json=build_dose(ava))

    assert response.json()["givenByName"] == "Sam Lindqvist"


async def test_duplicate_request_stores_and_notifies_once(
    session, volunteer_client, url, head, ava
):
    await volunteer_client.put(url, json=build_dose(ava))

    await volunteer_client.put(url, json=build_dose(ava))

    assert await session.scalar(select(func.count(Dose.id))) == 1
    assert await list_unread_titles(session, head) == ["Ava was given medication"]


async def test_dose_that_syncs_days_later_keeps_its_time(clock, volunteer_client, url, ava):
    body = build_dose(ava)
    clock.shift(timedelta(days=10))

    response = await volunteer_client.put(url, json=body)

    assert response.json()["givenAt"] == "2027-01-12T15:00:00Z"


async def test_queued_dose_is_stored_after_the_assignment_ends(
    session, volunteer_client, occurrence, url, ava
):
    await volunteer_client.get(f"/sessions/{occurrence.id}/safety-sheets")
    await session.execute(delete(StaffAssignment))

    assert (await volunteer_client.put(url, json=build_dose(ava))).status_code == 200


async def test_dose_for_a_child_outside_the_roster_returns_404(volunteer_client, url, theo):
    assert (await volunteer_client.put(url, json=build_dose(theo))).status_code == 404


async def test_stored_dose_cannot_be_overwritten(volunteer_client, url, ava):
    await volunteer_client.put(url, json=build_dose(ava))

    response = await volunteer_client.put(url, json=build_dose(ava, dose="4 puffs"))

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_retraction_keeps_the_entry_and_removes_it_from_the_day(
    session, volunteer_client, occurrence, url, ava
):
    await volunteer_client.put(url, json=build_dose(ava))

    await volunteer_client.put(url, json=build_dose(ava, retractionReason="Wrong child"))

    assert await session.scalar(select(Dose.retraction_reason)) == "Wrong child"
    assert await list_doses(session, occurrence.id, ava.id) == []


async def test_household_is_told_of_a_retraction(session, volunteer_client, url, head, ava):
    await volunteer_client.put(url, json=build_dose(ava))

    await volunteer_client.put(url, json=build_dose(ava, retractionReason="Wrong child"))

    assert "A dose for Ava was logged by mistake" in await list_unread_titles(session, head)


async def test_colleague_cannot_retract_a_dose(
    session, volunteer_client, staff, staff_client, occurrence, url, ava
):
    await create_staff_assignment(session, occurrence, staff)
    await volunteer_client.put(url, json=build_dose(ava))

    response = await staff_client.put(url, json=build_dose(ava, retractionReason="Wrong child"))

    assert response.status_code == 403
