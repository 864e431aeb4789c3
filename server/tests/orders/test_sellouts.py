"""A request for a sold-out offering is refused without its lock."""

import asyncio
from datetime import timedelta

import pytest

from dev.factories.catalog import create_event
from dev.factories.checkout import create_hold
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.locking import lock_offering
from tests.support.errors import get_error
from tests.support.registrations import post_registration


@pytest.fixture
async def event(session, branch):
    return await create_event(session, branch, capacity=1, price_cents=800)


@pytest.fixture
async def hold(session, event, other_head):
    return await create_hold(session, event, other_head, [other_head.person])


async def test_the_refusal_does_not_wait_for_the_lock(
    session, session_factory, client, head, event, hold
):
    await session.commit()
    async with session_factory() as other_session, asyncio.timeout(10):
        await lock_offering(other_session, event.id)

        response = await post_registration(client, event, [head.person])

    assert get_error(response) == (409, "full")


async def test_an_expired_hold_frees_its_spot(client, head, event, hold):
    hold.hold_expires_at = get_current_time() - timedelta(seconds=1)

    response = await post_registration(client, event, [head.person])

    assert response.json()[0]["status"] == "pending_payment"


@pytest.mark.usefixtures("hold")
async def test_the_waitlist_stays_open(client, head, event):
    response = await post_registration(client, event, [head.person], joinWaitlist=True)

    assert response.json()[0]["status"] == "waitlisted"


async def test_the_holder_of_the_last_spot_continues(other_client, other_head, event, hold):
    response = await post_registration(other_client, event, [other_head.person])

    assert response.json()[0]["id"] == str(hold.id)


async def test_a_repeated_key_gets_its_result(client, head, event):
    first = await post_registration(client, event, [head.person], idempotency_key="key")

    second = await post_registration(client, event, [head.person], idempotency_key="key")

    assert second.json()[0]["id"] == first.json()[0]["id"]
