"""An in-process queue in front of each offering's row lock.

The row lock alone keeps the data correct. Without this queue, a burst of requests for one offering
would fill the connection pool while they wait for that lock, and every other request would stall.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import UUID
from weakref import WeakValueDictionary

from fieldhouse.core.connection_queues import get_connection_wait_seconds
from fieldhouse.core.database import POOL_TIMEOUT_SECONDS
from fieldhouse.core.errors import ServerBusyError

# For a request's wait here and its earlier wait for a connection together.
QUEUE_TIMEOUT_SECONDS = POOL_TIMEOUT_SECONDS
# The requests that may wait for the lock in PostgreSQL. Checkouts among them get it together.
CONCURRENCY_PER_OFFERING = 4

_semaphores: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()


def get_remaining_wait_seconds() -> float:
    return QUEUE_TIMEOUT_SECONDS - get_connection_wait_seconds()


@asynccontextmanager
async def wait_in_offering_queue(
    *offering_ids: UUID, has_deadline: bool = True
) -> AsyncIterator[None]:
    """Enter the queue of each of `offering_ids`, in id order to prevent a deadlock.

    Commit before entering, so that the session holds no connection and no lock while it waits.
    With `has_deadline`, raise ServerBusyError after get_remaining_wait_seconds.
    """
    async with AsyncExitStack() as stack:
        try:
            async with asyncio.timeout(get_remaining_wait_seconds() if has_deadline else None):
                for offering_id in sorted(set(offering_ids)):
                    semaphore = asyncio.Semaphore(CONCURRENCY_PER_OFFERING)
                    await stack.enter_async_context(_semaphores.setdefault(offering_id, semaphore))
        except TimeoutError:
            raise ServerBusyError from None
        yield
