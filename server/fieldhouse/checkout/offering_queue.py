"""An in-process queue in front of each offering's row lock.

The row lock alone keeps the data correct. Without this queue, a rush on one offering would fill
the connection pool with requests that wait for that lock, and every other request would stall.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy.ext.asyncio import AsyncSession

# One request holds the row lock while the next already waits for it in PostgreSQL.
_CONCURRENCY_PER_OFFERING = 2

_semaphores: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()


@asynccontextmanager
async def begin_offering_transaction(
    session: AsyncSession, offering_id: UUID
) -> AsyncIterator[None]:
    """Wait in the offering's queue without a connection, run the block, and commit it."""
    # Ending the reads made so far returns the session's connection to the pool.
    await session.commit()
    async with _semaphores.setdefault(offering_id, asyncio.Semaphore(_CONCURRENCY_PER_OFFERING)):
        yield
        await session.commit()
