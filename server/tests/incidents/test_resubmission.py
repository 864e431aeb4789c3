"""A report that is sent again with the same Idempotency-Key after a lost response."""

import pytest
from sqlalchemy import update

from dev.factories.uploads import create_upload
from fieldhouse.idempotency.models import IdempotencyKey
from tests.support.errors import get_error
from tests.support.incidents import post_incident


async def send_draft(client, **overrides):
    response = await post_incident(client, idempotency_key="draft-1", **overrides)
    return response.raise_for_status().json()


async def test_unchanged_report_returns_the_first_result(session, settings, staff_client, staff):
    photo_urls = [f"/uploads/{(await create_upload(session, settings, staff)).id}"]
    first_result = await send_draft(staff_client, photoUrls=photo_urls)

    second_result = await send_draft(staff_client, photoUrls=photo_urls)

    assert second_result == first_result


async def test_another_report_with_the_key_is_refused(staff_client):
    await send_draft(staff_client)

    response = await post_incident(staff_client, idempotency_key="draft-1", location="Gym")

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_another_report_with_the_key_leaves_the_first_unchanged(
    session, settings, staff_client, staff
):
    upload = await create_upload(session, settings, staff)
    incident = await send_draft(staff_client, photoUrls=[f"/uploads/{upload.id}"])

    await post_incident(staff_client, idempotency_key="draft-1", location="Gym")

    assert (await staff_client.get(f"/incidents/{incident['id']}")).json() == incident


@pytest.fixture
async def migrated_incident(session, staff_client):
    """An incident whose key has no fingerprint."""
    incident = await send_draft(staff_client)
    await session.execute(update(IdempotencyKey).values(fingerprint=None))
    return incident


async def test_unchanged_report_with_a_migrated_key_returns_the_first_result(
    staff_client, migrated_incident
):
    assert await send_draft(staff_client) == migrated_incident


@pytest.mark.usefixtures("migrated_incident")
async def test_edited_report_with_a_migrated_key_is_refused(staff_client):
    response = await post_incident(staff_client, idempotency_key="draft-1", location="Gym")

    assert get_error(response) == (422, "idempotency_key_reused")
