import asyncio
from datetime import timedelta

import pytest

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.branches import create_branch
from dev.factories.catalog import create_event, create_staff_assignment
from dev.factories.uploads import create_file_content, create_upload
from fieldhouse.core.clock import get_current_time
from tests.support.incidents import list_incident_ids, post_incident


async def test_report_without_occurrence_belongs_to_the_staff_branch(
    session, staff_client, staff, branch
):
    staff.home_branch_id = (await create_branch(session)).id

    response = await post_incident(staff_client)

    assert response.json()["branchId"] == str(branch.id)


async def test_new_report_is_open(staff_client):
    response = await post_incident(staff_client)

    assert response.json()["status"] == "open"


async def test_report_belongs_to_the_branch_of_its_occurrence(session, volunteer_client, volunteer):
    other_branch = await create_branch(session)
    occurrence = await create_staffed_occurrence(session, other_branch, assignees=[volunteer])

    response = await post_incident(volunteer_client, sessionId=str(occurrence.id))

    assert response.json()["branchId"] == str(other_branch.id)


async def test_volunteer_can_report_for_an_assigned_event(
    session, branch, volunteer_client, volunteer
):
    [occurrence] = (await create_event(session, branch, starts_in=timedelta(0))).occurrences
    await create_staff_assignment(session, occurrence, volunteer)

    response = await post_incident(volunteer_client, sessionId=str(occurrence.id))

    assert response.json()["sessionTitle"] == "Family Movie Night"


async def test_report_is_accepted_after_its_occurrence_is_cancelled(
    session, branch, volunteer_client, volunteer
):
    occurrence = await create_staffed_occurrence(session, branch, assignees=[volunteer])
    occurrence.cancelled_at = get_current_time()

    response = await post_incident(volunteer_client, sessionId=str(occurrence.id))

    assert response.status_code == 201


async def test_volunteer_must_choose_an_occurrence(volunteer_client):
    response = await post_incident(volunteer_client)

    assert response.json()["fieldErrors"] == {"sessionId": "Choose one of your sessions."}


@pytest.mark.parametrize(("minutes_ahead", "expected_status"), [(5, 201), (6, 422)])
async def test_future_time_is_refused_beyond_the_clock_skew_tolerance(
    staff_client, minutes_ahead, expected_status
):
    occurred_at = get_current_time() + timedelta(minutes=minutes_ahead)

    response = await post_incident(staff_client, occurredAt=occurred_at.isoformat())

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [("description", "  "), ("description", "x" * 501), ("location", ""), ("type", "flood")],
)
async def test_invalid_value_is_reported_on_its_field(staff_client, field, value):
    response = await post_incident(staff_client, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_concurrent_requests_with_one_key_create_one_incident(staff_client):
    responses = await asyncio.gather(
        *(post_incident(staff_client, idempotency_key="report-1") for _ in range(4))
    )

    [incident_id] = await list_incident_ids(staff_client)
    assert [response.json()["id"] for response in responses] == [incident_id] * 4


async def test_photos_keep_their_order(session, settings, staff_client, staff):
    upload_ids = [(await create_upload(session, settings, staff)).id for _ in range(3)]
    upload_ids.sort(reverse=True)

    response = await post_incident(staff_client, photoUrls=[f"/uploads/{id}" for id in upload_ids])

    incident = response.json()
    expected_urls = [f"/incidents/{incident['id']}/photos/{id}" for id in upload_ids]
    assert incident["photoUrls"] == expected_urls


async def test_another_users_upload_is_refused(session, settings, staff_client, head):
    upload = await create_upload(session, settings, head)

    response = await post_incident(staff_client, photoUrls=[f"/uploads/{upload.id}"])

    assert response.status_code == 404


async def test_pdf_is_refused_as_a_photo(session, settings, staff_client, staff):
    upload = await create_upload(session, settings, staff, content=create_file_content("PDF"))

    response = await post_incident(staff_client, photoUrls=[f"/uploads/{upload.id}"])

    assert response.status_code == 415


async def test_incident_serves_only_its_own_photos(session, settings, staff_client, head):
    upload = await create_upload(session, settings, head)
    incident = (await post_incident(staff_client)).json()

    response = await staff_client.get(f"/incidents/{incident['id']}/photos/{upload.id}")

    assert response.status_code == 404
