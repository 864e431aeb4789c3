"""Separate queues for reads and writes in front of the pool, which serves its callers in order.

Only the head of each queue waits in the pool, so reads and writes take turns, and a request that
commits and continues gets its next connection without waiting behind every new one.
"""

import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.errors import ServerBusyError

# Against one write: about the ratio of reads to writes that the app sends.
MAX_READS_WAITING_IN_POOL = 2


class ConnectionQueues:
    def __init__(self, *, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self._read_semaphore = asyncio.Semaphore(MAX_READS_WAITING_IN_POOL)
        self._write_lock = asyncio.Lock()
        self._response_lock = asyncio.Lock()

    async def acquire_connection(self, session: AsyncSession, *, is_write: bool) -> None:
        """Give a new request's `session` a connection, or raise ServerBusyError on timeout."""
        queue = self._write_lock if is_write else self._read_semaphore
        try:
            async with asyncio.timeout(self._timeout_seconds), queue:
                await session.connection()
        except TimeoutError:
            raise ServerBusyError from None

    async def reacquire_connection(self, session: AsyncSession) -> None:
        """Like acquire_connection for a committed write, which does not wait behind new ones."""
        async with self._response_lock:
            await session.connection()
