import pytest
from sqlalchemy import select

from dev.factories.incidents import create_incident
from dev.factories.uploads import create_upload
from dev.factories.users import create_staff_user
from fieldhouse.admin.models import AuditEntry
from fieldhouse.incidents.models import IncidentPhoto
from tests.support.admin import read_errors, read_text

FOLLOW_UP_DATA = {"status": "closed", "text": "The ankle was only sprained."}


@pytest.fixture
async def reporter(session, branch):
    return await create_staff_user(session, branch)


@pytest.fixture
async def incident(session, reporter):
    return await create_incident(session, reporter)


@pytest.fixture
async def photo_url(session, settings, reporter, incident):
    upload = await create_upload(session, settings, reporter)
    session.add(IncidentPhoto(incident_id=incident.id, upload=upload, index=0))
    return f"/admin/incidents/{incident.id}/photos/{upload.id}"


async def test_follow_up_records_the_admins_note_and_status(admin_client, incident):
    response = await admin_client.submit_form(
        f"/admin/incidents/{incident.id}/follow-up", FOLLOW_UP_DATA, follow_redirects=True
    )

    assert (
        "Morgan Reyes · Jan 12, 2027, 9:00 AM The ankle was only sprained. Status changed to Closed"
    ) in read_text(response)


async def test_note_is_not_copied_to_the_audit_log(session, admin_client, incident):
    await admin_client.submit_form(f"/admin/incidents/{incident.id}/follow-up", FOLLOW_UP_DATA)

    assert await session.scalar(select(AuditEntry.details)) == "Status: Closed"


async def test_follow_up_without_a_change_is_refused(admin_client, incident):
    response = await admin_client.submit_form(
        f"/admin/incidents/{incident.id}/follow-up", {"status": "open"}
    )

    assert read_errors(response) == ["Write a note or change the status."]


async def test_photo_is_served_to_an_admin_of_the_branch(admin_client, photo_url):
    response = await admin_client.get(photo_url)

    assert response.headers["content-type"].startswith("image/")


async def test_photo_is_hidden_from_other_branch_admin(
    admin_client, admin_account, other_branch, photo_url
):
    admin_account.branches = [other_branch]

    assert (await admin_client.get(photo_url)).status_code == 404


async def test_photo_route_serves_no_other_upload(session, settings, admin_client, head, incident):
    upload = await create_upload(session, settings, head)

    response = await admin_client.get(f"/admin/incidents/{incident.id}/photos/{upload.id}")

    assert response.status_code == 404
