"""Orders that wait for the same offering are placed in one transaction."""

import asyncio

import pytest
from sqlalchemy import func, select

from dev.factories.catalog import create_class, create_event
from dev.factories.checkout import create_hold
from dev.factories.users import create_household_head
from fieldhouse.checkout import offering_queue, order_batches
from fieldhouse.checkout.routers import orders
from fieldhouse.households.models import MembershipStatus
from fieldhouse.notifications.models import Notification
from fieldhouse.registrations.models import Registration
from tests.support.errors import get_error
from tests.support.races import block_offering_queue
from tests.support.registrations import post_registration


@pytest.fixture
async def offering(session, branch):
    return await create_class(session, branch, capacity=2)


@pytest.fixture
async def users(session, branch):
    return [await create_household_head(session, branch) for _ in range(3)]


@pytest.fixture
def build_requests(create_client):
    def build_requests(offering, users, **options):
        return [
            post_registration(create_client(user), offering, [user.person], **options)
            for user in users
        ]

    return build_requests


@pytest.fixture
def send_batch(monkeypatch):
    arrivals = asyncio.Semaphore(0)

    async def signal_and_submit(*arguments):
        arrivals.release()
        await order_batches.submit_order(*arguments)

    monkeypatch.setattr(orders, "submit_order", signal_and_submit)

    async def send_batch(offering, requests):
        """Queue `requests` in order before the first is served, and return their responses."""
        tasks = []
        async with block_offering_queue(offering.id), asyncio.timeout(10):
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await arrivals.acquire()
        return await asyncio.gather(*tasks, return_exceptions=True)

    return send_batch


def list_status_codes(responses):
    return [response.status_code for response in responses]


async def test_spots_go_in_order_of_arrival(offering, users, build_requests, send_batch):
    responses = await send_batch(offering, build_requests(offering, users, joinWaitlist=True))

    statuses = [response.json()[0]["status"] for response in responses]
    assert statuses == ["confirmed", "confirmed", "waitlisted"]


async def test_a_batch_takes_the_lock_once(
    offering, users, build_requests, send_batch, record_statements
):
    with record_statements() as statements:
        await send_batch(offering, build_requests(offering, users, joinWaitlist=True))

    assert sum("UPDATE OF offerings" in statement for statement in statements) == 1


async def test_only_the_orders_beyond_the_capacity_are_refused(
    offering, users, build_requests, send_batch
):
    responses = await send_batch(offering, build_requests(offering, users))

    assert list_status_codes(responses) == [201, 201, 409]


async def test_a_refused_order_leaves_its_spot_to_the_next(
    offering, users, build_requests, send_batch
):
    users[0].person.household.membership_status = MembershipStatus.EXPIRED

    responses = await send_batch(offering, build_requests(offering, users))

    assert list_status_codes(responses) == [409, 201, 201]


async def test_a_refused_order_can_use_its_key_again(offering, users, build_requests, send_batch):
    await send_batch(offering, build_requests(offering, users, idempotency_key="key"))

    [request] = build_requests(offering, users[2:], idempotency_key="key", joinWaitlist=True)

    assert (await request).status_code == 201


async def test_a_queued_repeat_gets_the_first_result(offering, head, build_requests, send_batch):
    requests = build_requests(offering, [head, head], idempotency_key="key")

    first, second = await send_batch(offering, requests)

    assert second.json()[0]["id"] == first.json()[0]["id"]


async def test_one_person_is_not_booked_twice(offering, head, build_requests, send_batch):
    responses = await send_batch(offering, build_requests(offering, [head, head]))

    assert get_error(responses[1]) == (409, "already_registered")


async def test_an_enlarged_hold_counts_against_later_orders(
    session, branch, client, head, ava, other_head, build_requests, send_batch
):
    event = await create_event(session, branch, capacity=2, price_cents=800)
    await create_hold(session, event, head, [head.person])
    enlargement = post_registration(client, event, [head.person, ava])

    responses = await send_batch(event, [enlargement, *build_requests(event, [other_head])])

    assert list_status_codes(responses) == [201, 409]


async def test_each_user_gets_their_own_notification_as_read(
    session, offering, users, build_requests, send_batch
):
    await send_batch(offering, build_requests(offering, users[:2]))

    reader_ids = await session.scalars(
        select(Notification.user_id).where(Notification.read_at.is_not(None))
    )
    assert sorted(reader_ids) == sorted(user.id for user in users[:2])


async def test_an_unexpected_error_fails_only_its_order(
    offering, users, build_requests, send_batch, monkeypatch
):
    allocate_orders = order_batches.allocate_orders

    async def fail_for_first_user(session, requests, offerings):
        if users[0].person.household_id in requests:
            raise RuntimeError("simulated failure")
        return await allocate_orders(session, requests, offerings)

    monkeypatch.setattr(order_batches, "allocate_orders", fail_for_first_user)

    responses = await send_batch(offering, build_requests(offering, users))

    assert list_status_codes(responses[1:]) == [201, 201]


async def test_an_order_that_gets_503_is_not_placed_later(
    session, client, head, offering, other_head, build_requests, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(offering_queue, "QUEUE_TIMEOUT_SECONDS", 0.01)
        async with block_offering_queue(offering.id):
            response = await post_registration(client, offering, [head.person])
    await asyncio.gather(*build_requests(offering, [other_head]))

    assert get_error(response) == (503, "server_busy")
    assert await session.scalar(select(func.count()).select_from(Registration)) == 1
