"""A report that is sent again with the same Idempotency-Key after a lost response."""

from datetime import timedelta

from dev.factories.uploads import create_upload
from tests.support.incidents import list_incident_ids, post_incident

EDITED_DESCRIPTION = "Ben also hit his head."


async def send_draft(client, **overrides):
    response = await post_incident(client, idempotency_key="draft-1", **overrides)
    return response.raise_for_status().json()


async def test_unchanged_report_returns_the_first_result(session, settings, staff_client, staff):
    photo_urls = [f"/uploads/{(await create_upload(session, settings, staff)).id}"]
    first_result = await send_draft(staff_client, photoUrls=photo_urls)

    second_result = await send_draft(staff_client, photoUrls=photo_urls)

    assert second_result == first_result


async def test_edited_report_updates_the_first_incident(staff_client):
    original = await send_draft(staff_client)

    revised = await send_draft(staff_client, description=EDITED_DESCRIPTION)

    assert (revised["id"], revised["description"]) == (original["id"], EDITED_DESCRIPTION)


async def test_edited_report_keeps_the_earlier_version_in_a_note(staff_client):
    await send_draft(staff_client)

    [note] = (await send_draft(staff_client, description=EDITED_DESCRIPTION))["notes"]

    assert note["text"].endswith("Teaching Pool\nBen Castillo\nBen scraped his knee.")


async def test_edited_report_reopens_a_closed_incident(staff_client):
    original = await send_draft(staff_client)
    await staff_client.post(
        f"/incidents/{original['id']}/notes",
        json={"status": "closed"},
        headers={"Idempotency-Key": "note-1"},
    )

    revised = await send_draft(staff_client, description=EDITED_DESCRIPTION)

    assert [note["newStatus"] for note in revised["notes"]] == ["closed", "open"]


async def test_added_photo_is_attached_to_the_first_incident(
    session, settings, staff_client, staff
):
    urls = [f"/uploads/{(await create_upload(session, settings, staff)).id}" for _ in range(2)]
    original = await send_draft(staff_client, photoUrls=urls[:1])

    revised = await send_draft(staff_client, description=EDITED_DESCRIPTION, photoUrls=urls)

    assert (revised["id"], len(revised["photoUrls"])) == (original["id"], 2)


async def test_draft_reused_for_a_later_incident_creates_a_second_one(clock, staff_client):
    first_incident = await send_draft(staff_client)
    clock.shift(timedelta(hours=1))

    second_incident = await send_draft(staff_client, description="Chloe felt dizzy.")

    assert await list_incident_ids(staff_client) == [second_incident["id"], first_incident["id"]]
