"""New orders that wait for the same offerings are placed together, in one transaction.

The time under an offering's lock limits the rate of a spike, and a batch holds it for as many
statements as one order does. An order that arrives alone is a batch of one.
"""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.checkout import offering_queue
from fieldhouse.checkout.registering import complete_allocations
from fieldhouse.core.database import SessionFactory, is_database_unavailable
from fieldhouse.core.errors import ServerBusyError
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.locking import lock_in_arrival_order
from fieldhouse.registrations.ordering import OrderRequest, allocate_orders
from fieldhouse.registrations.refusals import RefusedOrdersError, map_households

# Bounds the time for which a batch keeps the lock and the event loop.
MAX_BATCH_SIZE = 25


@dataclass(eq=False)
class _QueuedOrder:
    write: IdempotentWrite
    requests: Sequence[RegistrationRequest]
    # Done when the order is committed or refused.
    outcome: asyncio.Future[None] = field(default_factory=asyncio.Future)


# By household id: the rules would not compare two orders of one household in the same batch.
_Batch = Mapping[UUID, _QueuedOrder]

# By the requested offerings' ids. A queue exists while one of `_tasks` serves it.
_queues: dict[frozenset[UUID], list[_QueuedOrder]] = {}
_tasks: set[asyncio.Task[None]] = set()


async def submit_order(
    session_factory: SessionFactory, write: IdempotentWrite, requests: Sequence[RegistrationRequest]
) -> None:
    """Place a user's new order and commit, unless `write` is a replay. Hold no connection.

    `write.result_ids` are then the ids of the registrations and of the unavailable offerings.
    """
    offering_ids = frozenset(request.offering_id for request in requests)
    if offering_ids not in _queues:
        _queues[offering_ids] = []
        task = asyncio.create_task(_serve_queue(session_factory, offering_ids))
        _tasks.add(task)
        task.add_done_callback(_tasks.discard)
    queue, order = _queues[offering_ids], _QueuedOrder(write, requests)
    queue.append(order)
    await asyncio.wait([order.outcome], timeout=offering_queue.get_remaining_wait_seconds())
    if order in queue:
        queue.remove(order)
        raise ServerBusyError
    # Shielded, because the batch sets the outcome even if this request is cancelled.
    await asyncio.shield(order.outcome)


async def _serve_queue(session_factory: SessionFactory, offering_ids: frozenset[UUID]) -> None:
    queue = _queues[offering_ids]
    try:
        while queue:
            async with offering_queue.wait_in_offering_queue(*offering_ids, has_deadline=False):
                await _serve_batch(session_factory, _take_batch(queue))
    finally:
        del _queues[offering_ids]


def _take_batch(queue: list[_QueuedOrder]) -> _Batch:
    batch: dict[UUID, _QueuedOrder] = {}
    for order in queue[:MAX_BATCH_SIZE]:
        batch.setdefault(order.requests[0].household_id, order)
    for order in batch.values():
        queue.remove(order)
    return batch


async def _serve_batch(session_factory: SessionFactory, batch: _Batch) -> None:
    """Set each order's outcome. One order's refusal or failure does not affect the others."""
    if not batch:
        return
    try:
        async with session_factory.begin() as session:
            await _place_orders(session, batch)
    except RefusedOrdersError as refusal:
        for household_id, reason in refusal.errors.items():
            batch[household_id].outcome.set_exception(reason)
        remaining = {key: order for key, order in batch.items() if key not in refusal.errors}
        await _serve_batch(session_factory, remaining)
    except Exception as error:
        for household_id, order in batch.items():
            if len(batch) == 1 or is_database_unavailable(error):
                order.outcome.set_exception(error)
            else:
                await _serve_batch(session_factory, {household_id: order})
    else:
        for order in batch.values():
            order.outcome.set_result(None)


async def _place_orders(session: AsyncSession, batch: _Batch) -> None:
    await IdempotentWrite.insert_keys(
        session,
        {order.write: [item.draft_id for item in order.requests] for order in batch.values()},
    )
    is_new = map_households(lambda order: order.write.validate_claim(), batch)
    requests = {key: OrderRequest(order.requests) for key, order in batch.items() if is_new[key]}
    if not requests:
        return
    offering_ids = {
        offering_id for request in requests.values() for offering_id in request.offering_ids
    }
    offerings = await lock_in_arrival_order(session, offering_ids)
    allocations = await allocate_orders(session, requests, offerings)
    for household_id, allocation in allocations.items():
        batch[household_id].write.record_result(*allocation.result_ids)
    await complete_allocations(
        session, {batch[key].requests[0].actor: item for key, item in allocations.items()}
    )
