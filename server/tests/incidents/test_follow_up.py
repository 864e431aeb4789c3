from unittest.mock import ANY
from uuid import uuid4

import pytest

from dev.factories.branches import create_branch
from dev.factories.incidents import create_incident


@pytest.fixture
async def incident(session, volunteer):
    return await create_incident(session, volunteer)


async def post_note(client, incident, *, idempotency_key=None, **body):
    headers = {"Idempotency-Key": idempotency_key or str(uuid4())}
    return await client.post(f"/incidents/{incident.id}/notes", json=body, headers=headers)


async def test_note_records_its_author_and_time(staff_client, staff, incident):
    response = await post_note(staff_client, incident, text="Called his father.")

    assert response.json()["notes"] == [
        {
            "id": ANY,
            "authorId": str(staff.id),
            "authorName": staff.person.full_name,
            "text": "Called his father.",
            "newStatus": None,
            "at": "2027-01-12T15:00:00Z",
        }
    ]


async def test_status_changes_are_logged_in_order(staff_client, incident):
    await post_note(staff_client, incident, status="closed")

    response = await post_note(staff_client, incident, status="open")

    assert [note["newStatus"] for note in response.json()["notes"]] == ["closed", "open"]


async def test_unchanged_status_without_text_logs_nothing(staff_client, incident):
    response = await post_note(staff_client, incident, status="open")

    assert response.json()["notes"] == []


async def test_note_without_status_keeps_the_status(staff_client, incident):
    await post_note(staff_client, incident, status="in_review")

    response = await post_note(staff_client, incident, text="Ordered a new mat.")

    assert response.json()["status"] == "in_review"


async def test_duplicate_key_adds_one_note(staff_client, incident):
    await post_note(staff_client, incident, text="Called.", idempotency_key="note-1")

    response = await post_note(staff_client, incident, text="Called.", idempotency_key="note-1")

    assert len(response.json()["notes"]) == 1


async def test_volunteer_sees_the_status_but_not_the_notes(
    staff_client, volunteer_client, incident
):
    await post_note(staff_client, incident, text="Called his father.", status="closed")

    report = (await volunteer_client.get(f"/incidents/{incident.id}")).json()

    assert (report["status"], report["notes"]) == ("closed", [])


async def test_staff_cannot_follow_up_their_own_report_at_another_branch(
    session, staff_client, staff
):
    incident = await create_incident(session, staff, branch_id=(await create_branch(session)).id)

    response = await post_note(staff_client, incident, status="closed")

    assert response.status_code == 403
