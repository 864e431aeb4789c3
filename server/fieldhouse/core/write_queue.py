"""A queue for writes in front of the connection pool, which serves its callers in order.

Without it, a read that arrives during a burst of registrations or sign-ins waits behind them all.
"""

import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.errors import ServerBusyError


class WriteQueue:
    def __init__(self, *, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self._lock = asyncio.Lock()
        self._response_lock = asyncio.Lock()

    async def acquire_connection(self, session: AsyncSession) -> None:
        """Give `session` a connection. Only one caller at a time waits in the pool's queue."""
        try:
            async with asyncio.timeout(self._timeout_seconds), self._lock:
                await session.connection()
        except TimeoutError:
            raise ServerBusyError from None

    async def reacquire_connection(self, session: AsyncSession) -> None:
        """Like acquire_connection for a committed write, which does not wait behind new ones."""
        async with self._response_lock:
            await session.connection()
