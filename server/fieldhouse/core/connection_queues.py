"""Separate queues for reads and writes in front of the pool, which serves its callers in order.

Only the head of each queue waits in the pool, so reads and writes take turns, and a request that
commits and continues gets its next connection without waiting behind every new one. New writes
also wait while writes hold their share of the pool, so that a read finds a free connection and an
event loop with few other tasks.
"""

import asyncio
import math
import time
from contextvars import ContextVar

from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

from fieldhouse.core.errors import ServerBusyError

# Against one write: about the ratio of reads to writes that the app sends.
MAX_READS_WAITING_IN_POOL = 2
WRITE_SHARE_OF_POOL = 0.4
# A longer transaction is waiting, usually for a lock. If it still counted against the share, a few
# requests for one locked row would block every other write.
MAX_COUNTED_WRITE_SECONDS = 1

_connection_wait_seconds = ContextVar("connection_wait_seconds", default=0.0)


def get_connection_wait_seconds() -> float:
    """Return how long the current request has waited in `acquire_connection`, or 0 outside one."""
    return _connection_wait_seconds.get()


class ConnectionQueues:
    def __init__(self, *, timeout_seconds: float, pool_size: int) -> None:
        self._timeout_seconds = timeout_seconds
        self._read_semaphore = asyncio.Semaphore(MAX_READS_WAITING_IN_POOL)
        self._write_lock = asyncio.Lock()
        self._response_lock = asyncio.Lock()
        self._max_write_count = math.ceil(WRITE_SHARE_OF_POOL * pool_size)
        # The sessions that count against the share, each with the timer that removes it.
        self._counted_writes: dict[Session, asyncio.TimerHandle] = {}
        self._write_removed_event = asyncio.Event()

    async def acquire_connection(self, session: AsyncSession, *, is_write: bool) -> None:
        """Give a new request's `session` a connection, or raise ServerBusyError on timeout."""
        queue = self._write_lock if is_write else self._read_semaphore
        start_time = time.monotonic()
        try:
            async with asyncio.timeout(self._timeout_seconds), queue:
                if is_write:
                    await self._admit_write(session.sync_session)
                await session.connection()
        except TimeoutError:
            raise ServerBusyError from None
        _connection_wait_seconds.set(time.monotonic() - start_time)

    async def reacquire_connection(self, session: AsyncSession) -> None:
        """Like acquire_connection for a committed write, which does not wait behind new ones."""
        async with self._response_lock:
            await session.connection()

    async def _admit_write(self, session: Session) -> None:
        """Wait for the share, then count each transaction of `session`. Only the first waits."""
        while len(self._counted_writes) >= self._max_write_count:
            self._write_removed_event.clear()
            await self._write_removed_event.wait()
        event.listen(session, "after_begin", self._add_write)
        event.listen(session, "after_transaction_end", self._handle_transaction_end)

    def _add_write(self, session: Session, _transaction: object, _connection: object) -> None:
        if session not in self._counted_writes:
            self._counted_writes[session] = asyncio.get_running_loop().call_later(
                MAX_COUNTED_WRITE_SECONDS, self._remove_write, session
            )

    def _handle_transaction_end(self, session: Session, transaction: SessionTransaction) -> None:
        if transaction.parent is None:
            self._remove_write(session)

    def _remove_write(self, session: Session) -> None:
        if timer := self._counted_writes.pop(session, None):
            timer.cancel()
            self._write_removed_event.set()
