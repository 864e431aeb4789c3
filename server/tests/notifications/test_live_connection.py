"""Delivery of notifications over the WebSocket, and its authentication."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import event, text
from websockets import ConnectionClosedError

from dev.factories.notifications import create_notification
from dev.factories.users import create_household_head
from fieldhouse.auth.access_tokens import ACCESS_TOKEN_LIFETIME, create_access_token
from fieldhouse.auth.principal import load_principal
from fieldhouse.auth.revocation import revoke_credentials
from fieldhouse.core.clock import get_current_time
from fieldhouse.notifications.events import APPLICATION_NAME
from fieldhouse.notifications.responses import REFETCH_SECONDS_PER_USER
from fieldhouse.notifications.routers import live
from fieldhouse.notifications.types import NotificationType
from tests.support.live_connection import TIMEOUT_SECONDS, receive_message


async def receive_title(websocket):
    return (await receive_message(websocket))["notification"]["title"]


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def commit_notification(session, user, title="You're in"):
    await create_notification(session, user, title=title)
    await session.commit()


async def terminate_listening_connections(session):
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": APPLICATION_NAME},
    )


async def test_ready_message_has_the_age_of_the_users_last_notification(
    open_socket, settings, session, head, branch
):
    now = get_current_time()
    await create_notification(session, head, created_at=now - timedelta(days=1))
    await create_notification(session, head, created_at=now - timedelta(seconds=90))
    await create_notification(session, await create_household_head(session, branch))
    websocket = await open_socket()

    await websocket.send(create_access_token(settings, head.auth_subject))

    assert (await receive_message(websocket))["lastNotificationAgeSeconds"] == 90


async def test_connecting_runs_two_statements(websocket, connect_user, second_app, head):
    statements = []
    engine = second_app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *args: statements.append(1))

    await connect_user(head)

    assert len(statements) == 2


async def test_notification_reaches_every_socket_of_its_user(
    websocket, connect_user, session, head
):
    second_websocket = await connect_user(head)

    await commit_notification(session, head, "You're in")

    assert await receive_title(websocket) == "You're in"
    assert await receive_title(second_websocket) == "You're in"


async def test_notification_of_another_user_is_not_sent(websocket, session, head, branch):
    await commit_notification(session, await create_household_head(session, branch), "Other")
    await commit_notification(session, head, "Own")

    assert await receive_title(websocket) == "Own"


async def test_rolled_back_notification_is_not_sent(websocket, session, head):
    savepoint = await session.begin_nested()
    await create_notification(session, head, title="Rolled back")
    await savepoint.rollback()
    await commit_notification(session, head, "Committed")

    assert await receive_title(websocket) == "Committed"


async def test_read_state_change_crosses_app_instances(websocket, client, session, head):
    await commit_notification(session, head)
    await receive_message(websocket)

    await client.post("/notifications/read")

    assert (await receive_message(websocket))["type"] == "notifications_read"


@pytest.mark.parametrize(("muted_category", "expected"), [("bookings", False), ("account", True)])
async def test_should_alert_follows_the_toggle_of_the_category(
    websocket, client, session, head, muted_category, expected
):
    await client.patch(
        f"/notification-preferences/{muted_category}", json={"isAlertEnabled": False}
    )

    await commit_notification(session, head)

    assert (await receive_message(websocket))["shouldAlert"] is expected


async def test_open_socket_holds_no_pool_connection(websocket, second_app, session, head):
    await commit_notification(session, head)
    await receive_message(websocket)

    assert second_app.state.engine.pool.checkedout() == 0


async def test_forwarding_a_notification_takes_no_pool_connection(
    websocket, second_app, session, head
):
    checkouts = []
    event.listen(second_app.state.engine.sync_engine, "checkout", lambda *args: checkouts.append(1))

    await commit_notification(session, head)
    await receive_message(websocket)

    assert checkouts == []


async def test_notification_of_one_user_has_no_refetch_window(websocket, session, head):
    await commit_notification(session, head)

    assert (await receive_message(websocket))["refetchWindowSeconds"] == 0


async def test_refetch_window_grows_with_the_users_notified_together(
    websocket, connect_user, session, head, spouse
):
    await connect_user(spouse)
    await create_notification(session, spouse)

    await commit_notification(session, head)

    assert (await receive_message(websocket))["refetchWindowSeconds"] == REFETCH_SECONDS_PER_USER


async def test_safety_notification_has_no_refetch_window(
    websocket, connect_user, session, head, spouse
):
    await connect_user(spouse)
    await create_notification(session, spouse)

    await create_notification(session, head, type=NotificationType.CHILD_ABSENT)
    await session.commit()

    assert (await receive_message(websocket))["refetchWindowSeconds"] == 0


async def test_notification_deleted_before_forwarding_is_skipped(websocket, session, head):
    await session.delete(await create_notification(session, head, title="Deleted"))
    await commit_notification(session, head, "Kept")

    assert await receive_title(websocket) == "Kept"


@pytest.mark.parametrize("message", ["", "not-a-token", b"binary"])
async def test_invalid_token_closes_the_socket(open_socket, message):
    websocket = await open_socket()

    await websocket.send(message)

    assert await wait_for_close_code(websocket) == 4401


async def test_missing_token_closes_the_socket_after_a_timeout(open_socket, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await wait_for_close_code(await open_socket()) == 4401


async def test_socket_closes_when_its_token_expires(open_socket, settings, head, clock):
    access_token = create_access_token(settings, head.auth_subject)
    clock.shift(ACCESS_TOKEN_LIFETIME - timedelta(milliseconds=100))
    websocket = await open_socket()

    await websocket.send(access_token)

    assert await wait_for_close_code(websocket) == 4401


async def test_socket_closes_when_the_account_is_disabled(websocket, session, head):
    head.is_active = False
    await session.commit()

    assert await wait_for_close_code(websocket) == 4401


async def test_socket_closes_when_the_credentials_are_revoked(websocket, session, head):
    await revoke_credentials(session, user_id=head.id)
    await session.commit()

    assert await wait_for_close_code(websocket) == 4401


async def test_revocation_just_before_the_subscription_closes_the_socket(
    open_socket, settings, session, head, monkeypatch
):
    async def load_and_revoke(*arguments):
        principal = await load_principal(*arguments)
        await revoke_credentials(session, user_id=head.id)
        await session.commit()
        return principal

    monkeypatch.setattr(live, "load_principal", load_and_revoke)
    websocket = await open_socket()

    await websocket.send(create_access_token(settings, head.auth_subject))

    with pytest.raises(ConnectionClosedError, match="4401"):
        await receive_message(websocket)


async def test_socket_closes_when_the_listening_connection_is_lost(websocket, session):
    await terminate_listening_connections(session)

    assert await wait_for_close_code(websocket) == 1013


async def test_listener_reconnects_after_a_lost_connection(websocket, connect_user, session, head):
    await terminate_listening_connections(session)
    await wait_for_close_code(websocket)
    new_websocket = await connect_user(head)

    await commit_notification(session, head, "After the outage")

    assert await receive_title(new_websocket) == "After the outage"


async def test_lost_listening_connection_discards_pooled_connections(
    websocket, second_app, session
):
    is_disposed = asyncio.Event()
    event.listen(
        second_app.state.engine.sync_engine, "engine_disposed", lambda _: is_disposed.set()
    )

    await terminate_listening_connections(session)
    await asyncio.wait_for(is_disposed.wait(), TIMEOUT_SECONDS)

    assert second_app.state.engine.pool.checkedin() == 0
