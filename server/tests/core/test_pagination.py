from base64 import urlsafe_b64encode

import pytest

from dev.factories.notifications import create_notification


@pytest.fixture
async def notification_ids(session, head):
    """The ids of three notifications with the same timestamp, in the list's order."""
    notifications = [await create_notification(session, head) for _ in range(3)]
    return sorted((str(notification.id) for notification in notifications), reverse=True)


async def test_cursor_continues_after_rows_with_equal_timestamps(client, notification_ids):
    first_page = (await client.get("/notifications", params={"limit": 2})).json()

    response = await client.get("/notifications", params={"cursor": first_page["nextCursor"]})

    items = first_page["items"] + response.json()["items"]
    assert [item["id"] for item in items] == notification_ids


async def test_exactly_full_last_page_has_no_cursor(client, notification_ids):
    response = await client.get("/notifications", params={"limit": len(notification_ids)})

    assert response.json()["nextCursor"] is None


@pytest.mark.parametrize(
    "cursor",
    ["é", "abc", urlsafe_b64encode(b"{}").decode(), urlsafe_b64encode(b'["x","y"]').decode()],
)
async def test_malformed_cursor_returns_422(client, cursor):
    response = await client.get("/notifications", params={"cursor": cursor})

    assert response.status_code == 422
