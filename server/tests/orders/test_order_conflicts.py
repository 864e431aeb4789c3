"""An order that is saved from a form which does not show someone else's change."""

from datetime import timedelta

import pytest
from sqlalchemy import update

from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.models import Registration
from tests.support.checkout import put_participants
from tests.support.errors import get_error
from tests.support.orders import build_item, get_reference, post_order, put_order


@pytest.fixture
def items(weeks, ava):
    return [build_item(weeks[0], ava), build_item(weeks[1], ava)]


@pytest.fixture
async def order(client, items):
    return (await post_order(client, *items)).json()


async def test_unchanged_order_is_saved(client, order, items):
    response = await put_order(client, order, items[0], expectedItems=items)

    assert response.status_code == 200


async def test_added_item_is_a_conflict(client, order, items, weeks, ava):
    await put_order(client, order, *items, build_item(weeks[2], ava))

    response = await put_order(client, order, *items, expectedItems=items)

    assert get_error(response) == (409, "edit_conflict")


async def test_removed_item_is_a_conflict(client, order, items):
    await put_order(client, order, items[0])

    response = await put_order(client, order, *items, expectedItems=items)

    assert get_error(response) == (409, "edit_conflict")


async def test_added_participant_is_a_conflict(client, order, items, weeks, ava, theo):
    await put_order(client, order, build_item(weeks[0], ava, theo), items[1])

    response = await put_participants(client, get_reference(order), [ava], expectedItems=items)

    assert get_error(response) == (409, "edit_conflict")


async def test_expired_hold_is_no_conflict(session, client, order, items):
    expiry = get_current_time() - timedelta(minutes=1)
    await session.execute(update(Registration).values(hold_expires_at=expiry))

    response = await put_order(client, order, *items, expectedItems=items)

    assert response.status_code == 200
