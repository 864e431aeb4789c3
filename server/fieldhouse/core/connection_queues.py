"""Separate queues for reads and writes in front of the pool, which serves its callers in order.

Only the first request of each queue waits in the pool, so reads and writes take turns, and a
request that commits and continues gets its next connection without waiting behind every new one.
"""

import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.errors import ServerBusyError


class ConnectionQueues:
    def __init__(self, *, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self._read_lock = asyncio.Lock()
        self._write_lock = asyncio.Lock()
        self._response_lock = asyncio.Lock()

    async def acquire_connection(self, session: AsyncSession, *, is_write: bool) -> None:
        """Give a new request's `session` a connection, or raise ServerBusyError on timeout."""
        lock = self._write_lock if is_write else self._read_lock
        try:
            async with asyncio.timeout(self._timeout_seconds), lock:
                await session.connection()
        except TimeoutError:
            raise ServerBusyError from None

    async def reacquire_connection(self, session: AsyncSession) -> None:
        """Like acquire_connection for a committed write, which does not wait behind new ones."""
        async with self._response_lock:
            await session.connection()
