from datetime import timedelta

from dev.factories.notifications import create_notification
from fieldhouse.core.clock import get_current_time


async def list_values(client, field):
    return [item[field] for item in (await client.get("/notifications")).json()["items"]]


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["unreadCount"]


async def test_list_starts_with_the_newest_notification(client, session, head, clock):
    await create_notification(session, head, title="Older")
    clock.shift(timedelta(minutes=1))
    await create_notification(session, head, title="Newer")

    assert await list_values(client, "title") == ["Newer", "Older"]


async def test_list_omits_notifications_of_other_users(client, session, other_head):
    await create_notification(session, other_head)

    assert await list_values(client, "id") == []


async def test_unread_count_covers_only_own_unread_notifications(client, session, head, other_head):
    await create_notification(session, head)
    await create_notification(session, head, read_at=get_current_time())
    await create_notification(session, other_head)

    assert await get_unread_count(client) == 1


async def test_mark_read_changes_one_notification(client, session, head):
    notification = await create_notification(session, head)
    await create_notification(session, head)

    await client.post(f"/notifications/{notification.id}/read")

    assert await get_unread_count(client) == 1


async def test_duplicate_mark_read_keeps_the_first_time(client, session, head, clock):
    notification = await create_notification(session, head, read_at=get_current_time())
    clock.shift(timedelta(hours=1))

    await client.post(f"/notifications/{notification.id}/read")

    assert await list_values(client, "readAt") == ["2027-01-12T15:00:00Z"]


async def test_mark_read_returns_404_for_another_user(client, session, other_head):
    notification = await create_notification(session, other_head)

    response = await client.post(f"/notifications/{notification.id}/read")

    assert response.status_code == 404


async def test_mark_all_read_clears_the_unread_count(client, session, head):
    await create_notification(session, head)
    await create_notification(session, head)

    await client.post("/notifications/read")

    assert await get_unread_count(client) == 0


async def test_mark_all_read_skips_other_users(client, create_client, session, other_head):
    await create_notification(session, other_head)

    await client.post("/notifications/read")

    assert await get_unread_count(create_client(other_head)) == 1
