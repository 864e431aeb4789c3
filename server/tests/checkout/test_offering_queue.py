import asyncio
from uuid import uuid4

from dev.factories.checkout import create_hold
from dev.factories.users import create_household_head
from fieldhouse.checkout import offering_queue
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from fieldhouse.core.connection_queues import ConnectionQueues
from fieldhouse.registrations.locking import lock_in_arrival_order
from tests.support.checkout import post_checkout
from tests.support.errors import get_error
from tests.support.races import block_offering_queue, wait_for_lock_waiters
from tests.support.registrations import post_cancellation


async def enter_queues(*offering_ids):
    async with wait_in_offering_queue(*offering_ids):
        await asyncio.sleep(0)


async def test_requests_that_name_offerings_in_opposite_orders_do_not_deadlock():
    first_id, second_id = uuid4(), uuid4()
    slot_count = offering_queue.CONCURRENCY_PER_OFFERING
    id_orders = [(first_id,), (second_id,)] * slot_count
    id_orders += [(first_id, second_id), (second_id, first_id)] * slot_count
    requests = [asyncio.create_task(enter_queues(*ids)) for ids in id_orders]

    _finished, pending = await asyncio.wait(requests, timeout=5)

    assert pending == set()


async def test_the_wait_for_a_connection_shortens_the_wait_for_an_offering(session_factory):
    queues = ConnectionQueues(timeout_seconds=60, pool_size=1)

    async with session_factory() as session:
        await queues.acquire_connection(session, is_write=True)

    assert 0 < offering_queue.get_remaining_wait_seconds() < offering_queue.QUEUE_TIMEOUT_SECONDS


async def test_a_request_that_waits_too_long_gets_503(client, paid_registration, monkeypatch):
    monkeypatch.setattr(offering_queue, "QUEUE_TIMEOUT_SECONDS", 0.01)

    async with block_offering_queue(paid_registration.offering_id):
        response = await post_cancellation(client, paid_registration)

    assert get_error(response) == (503, "server_busy")


async def test_checkouts_that_wait_for_a_locked_offering_do_not_block_other_writes(
    session, session_factory, create_client, client, branch, program
):
    slot_count = offering_queue.CONCURRENCY_PER_OFFERING
    program.capacity, program.price_cents = slot_count, 0
    users = [await create_household_head(session, branch) for _ in range(slot_count)]
    holds = [await create_hold(session, program, user, [user.person]) for user in users]
    await session.commit()

    async with asyncio.TaskGroup() as group, session_factory() as lock_session:
        await lock_in_arrival_order(lock_session, [program.id])
        for user, hold in zip(users, holds, strict=True):
            group.create_task(post_checkout(create_client(user), hold, total_cents=0))
        await wait_for_lock_waiters(lock_session, slot_count)
        response = await client.post("/notifications/read")

    assert response.is_success
