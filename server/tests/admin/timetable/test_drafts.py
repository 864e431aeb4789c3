from datetime import UTC, datetime

import pytest

from dev.factories.catalog import (
    create_event,
)
from dev.factories.checkout import create_hold
from fieldhouse.catalog.models import (
    Occurrence,
)
from fieldhouse.core.errors import ConflictError
from tests.support.form_values import read_form_values
from tests.support.notifications import (
    list_unread_titles,
)
from tests.support.timetable import (
    CLASS_FORM,
    PROGRAM_FORM,
    get_record_id,
    list_occurrence_values,
)


@pytest.fixture
async def draft_id(admin_client, staff):
    """The id of a draft program with `staff` assigned. A draft class exists too."""
    await admin_client.submit_form("/admin/classes/new", CLASS_FORM | {"is_draft": "y"})
    values = PROGRAM_FORM | {"is_draft": "y", "staff_user_ids": str(staff.id)}
    return get_record_id(await admin_client.submit_form("/admin/programs/new", values))


async def count_visible_listings(client):
    programs = (await client.get("/programs")).json()["items"]
    return len(programs + (await client.get("/classes?date=2027-01-20")).json())


async def publish_all(admin_client, **values):
    return await admin_client.submit_page(await admin_client.get("/admin/drafts"), values)


@pytest.mark.usefixtures("draft_id")
async def test_drafts_are_not_listed(client):
    assert await count_visible_listings(client) == 0


@pytest.mark.parametrize("path", ["/programs/{}", "/offerings/{}/eligibility"])
async def test_draft_is_not_found(client, draft_id, path):
    assert (await client.get(path.format(draft_id))).status_code == 404


async def test_draft_cannot_be_registered_for(session, branch, head):
    event = await create_event(session, branch, is_draft=True)

    with pytest.raises(ConflictError, match="unpublished"):
        await create_hold(session, event, head, [head.person])


@pytest.mark.usefixtures("draft_id")
async def test_one_form_publishes_every_draft(admin_client, client):
    await publish_all(admin_client)

    assert await count_visible_listings(client) == 2


@pytest.mark.usefixtures("draft_id")
@pytest.mark.parametrize(("minute", "expected_count"), [(29, 0), (30, 2)])
async def test_drafts_appear_at_their_publishing_time(
    admin_client, client, clock, minute, expected_count
):
    await publish_all(admin_client, publishes_at="2027-01-12T12:30")

    clock.move_to(datetime(2027, 1, 12, 18, minute, tzinfo=UTC))

    assert await count_visible_listings(client) == expected_count


async def test_staff_are_told_only_on_publication(session, admin_client, staff, draft_id):
    assert await list_unread_titles(session, staff) == []

    await admin_client.submit_form(f"/admin/programs/{draft_id}/publish")

    assert await list_unread_titles(session, staff) == ["Your sessions: Swim Lessons"]


@pytest.mark.usefixtures("draft_id")
async def test_deleted_drafts_leave_no_dates(session, admin_client):
    values = read_form_values(await admin_client.get("/admin/drafts"))

    await admin_client.submit_form("/admin/drafts/delete", {"listing_ids": values["listing_ids"]})

    assert await list_occurrence_values(session, Occurrence.id) == []


async def test_published_program_cannot_be_deleted(admin_client, draft_id):
    await publish_all(admin_client)

    assert (await admin_client.submit_form(f"/admin/programs/{draft_id}/delete")).status_code == 403
