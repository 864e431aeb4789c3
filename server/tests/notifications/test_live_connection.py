"""Sockets connect to a second app instance, which shares only the database with `client`."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
import uvicorn
from sqlalchemy import event, text
from websockets.asyncio.client import connect

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.billing import create_open_invoice
from dev.factories.catalog import create_program
from dev.factories.checkout import create_hold
from dev.factories.notifications import create_notification
from dev.factories.pricing import build_extra, create_promo_code
from dev.factories.users import create_household_head
from fieldhouse.auth.access_tokens import ACCESS_TOKEN_LIFETIME, create_access_token
from fieldhouse.auth.revocation import revoke_credentials
from fieldhouse.billing.card_payments import charge_invoices
from fieldhouse.billing.models import RevenueCategory
from fieldhouse.core.clock import get_current_time
from fieldhouse.main import create_app
from fieldhouse.notifications.events import APPLICATION_NAME
from fieldhouse.notifications.responses import REFETCH_SECONDS_PER_USER
from fieldhouse.notifications.routers import live
from fieldhouse.notifications.types import NotificationType
from tests.support.attendance import build_mark, sync_marks
from tests.support.checkout import put_health

TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
def second_app(settings):
    return create_app(settings)


@pytest.fixture(scope="module")
async def socket_url(second_app):
    server = uvicorn.Server(uvicorn.Config(second_app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        serve_task = asyncio.create_task(server.serve([server_socket]))
        yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/notifications/live"
        server.should_exit = True
        await serve_task


@pytest.fixture
async def open_socket(socket_url, session):
    async with AsyncExitStack() as exit_stack:

        async def open_socket():
            await session.commit()
            return await exit_stack.enter_async_context(connect(socket_url, proxy=None))

        yield open_socket


@pytest.fixture
def connect_user(open_socket, settings):
    async def connect_user(user):
        websocket = await open_socket()
        await websocket.send(create_access_token(settings, user.auth_subject))
        assert (await receive_message(websocket))["type"] == "ready"
        return websocket

    return connect_user


@pytest.fixture
async def websocket(connect_user, head):
    return await connect_user(head)


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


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


async def test_colleagues_mark_announces_the_changed_roster(
    session, branch, connect_user, volunteer, staff_client, ava
):
    occurrence = await create_staffed_occurrence(
        session, branch, assignees=[volunteer], persons=[ava]
    )
    websocket = await connect_user(volunteer)

    await sync_marks(staff_client, build_mark(occurrence, ava))

    message = await receive_message(websocket)
    assert (message["type"], message["sessionId"]) == ("roster_changed", str(occurrence.id))


async def test_parents_new_phone_announces_the_changed_sheets(
    session, branch, connect_user, volunteer, client, ava
):
    await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
    websocket = await connect_user(volunteer)

    await client.put("/me/phone", json={"phone": "312 555 0111"})

    assert (await receive_message(websocket))["type"] == "safety_sheets_changed"


async def test_do_not_release_entry_announces_the_changed_sheets(
    session, branch, connect_user, volunteer, client, ava
):
    await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
    websocket = await connect_user(volunteer)

    await client.post(f"/persons/{ava.id}/pickup-restrictions", json={"name": "Victor Castillo"})

    assert (await receive_message(websocket))["type"] == "safety_sheets_changed"


async def test_health_edit_in_the_wizard_announces_the_changed_sheets(
    session, branch, connect_user, volunteer, client, head, ava
):
    await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
    hold = await create_hold(session, await create_program(session, branch), head, [ava])
    websocket = await connect_user(volunteer)

    await put_health(client, hold, ava, allergies=["Peanuts"])

    assert (await receive_message(websocket))["type"] == "safety_sheets_changed"


async def test_new_extra_announces_the_changed_order(
    session, branch, connect_user, spouse, client, head, ava
):
    extra = build_extra()
    program = await create_program(session, branch, extras=[extra])
    hold = await create_hold(session, program, head, [ava])
    websocket = await connect_user(spouse)
    selection = {"registrationId": str(hold.id), "personId": str(ava.id), "extraIds": [extra["id"]]}

    await client.put(f"/orders/{hold.order_id}/extras", json={"selections": [selection]})

    assert (await receive_message(websocket))["type"] == "order_changed"


async def test_new_promo_code_announces_the_changed_order(
    session, branch, connect_user, spouse, client, head, ava
):
    promo_code = await create_promo_code(session, branch)
    hold = await create_hold(session, await create_program(session, branch), head, [ava])
    websocket = await connect_user(spouse)

    await client.put(f"/orders/{hold.order_id}/promo-code", json={"promoCode": promo_code.code})

    assert (await receive_message(websocket))["type"] == "order_changed"


async def test_dues_payment_is_announced_to_the_spouse(
    session, gateway, connect_user, spouse, head, card
):
    dues = await create_open_invoice(session, head, revenue_category=RevenueCategory.MEMBERSHIPS)
    websocket = await connect_user(spouse)

    await charge_invoices(
        session, gateway, invoices=[dues], card=card, amount_cents=dues.balance_cents
    )

    assert (await receive_message(websocket))["type"] == "dues_settled"
