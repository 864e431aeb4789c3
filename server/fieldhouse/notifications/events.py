"""Delivery of events to every API process through PostgreSQL's LISTEN/NOTIFY.

Triggers on the notifications and users tables publish the events with `publish_user_event`. An
event is thus sent on commit by whichever process made the change, and costs no extra statement.
"""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import NullPool

from fieldhouse.core.database import create_engine

CHANNEL = "user_events"
APPLICATION_NAME = "fieldhouse-listener"
HEARTBEAT_INTERVAL_SECONDS = 15
DATABASE_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class EventType(StrEnum):
    NOTIFICATION_CREATED = "notification_created"
    NOTIFICATIONS_READ = "notifications_read"
    ACCESS_REVOKED = "access_revoked"
    # Published by attendance.live_updates, not by a trigger.
    ROSTER_CHANGED = "roster_changed"
    SAFETY_SHEETS_CHANGED = "safety_sheets_changed"


class UserEvent(BaseModel):
    type: EventType
    user_id: UUID
    notification_id: UUID | None = None
    occurrence_id: UUID | None = None


# None ends a subscription: the listening connection was lost, so events may be missing.
EventQueue = asyncio.Queue[UserEvent | None]


class EventListener:
    """Holds the process's one listening connection, outside the pool, and routes its events."""

    def __init__(self, database_url: str, *, on_disconnect: Callable[[], Awaitable[None]]) -> None:
        self._on_disconnect = on_disconnect
        self._engine = create_engine(
            database_url,
            poolclass=NullPool,
            connect_args={
                "timeout": DATABASE_TIMEOUT_SECONDS,
                "command_timeout": DATABASE_TIMEOUT_SECONDS,
                "server_settings": {"application_name": APPLICATION_NAME},
            },
        )
        self._queues_by_user_id: defaultdict[UUID, set[EventQueue]] = defaultdict(set)
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    @asynccontextmanager
    async def subscribe(self, user_id: UUID) -> AsyncIterator[EventQueue]:
        """Yield a queue of the user's events. Raise TimeoutError while the database is down."""
        async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
            while not self._is_listening.is_set():
                await self._is_listening.wait()
        queue = EventQueue()
        queues = self._queues_by_user_id[user_id]
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("LISTEN %s failed and will be retried: %r", CHANNEL, error)
            if self._is_listening.is_set():
                self._end_subscriptions()
                await self._on_disconnect()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with self._engine.connect() as engine_connection:
            connection: Any = (await engine_connection.get_raw_connection()).driver_connection
            is_closed = asyncio.Event()
            connection.add_termination_listener(lambda _connection: is_closed.set())
            try:
                await connection.add_listener(CHANNEL, self._dispatch_event)
                self._is_listening.set()
                while not is_closed.is_set():
                    # Only a query detects a connection that the network dropped silently.
                    await connection.execute("SELECT 1")
                    with suppress(TimeoutError):
                        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                            await is_closed.wait()
            finally:
                # terminate(), because close() would block on an unreachable server.
                connection.terminate()

    def _dispatch_event(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        event = UserEvent.model_validate_json(payload)
        for queue in self._queues_by_user_id.get(event.user_id, ()):
            queue.put_nowait(event)

    def _end_subscriptions(self) -> None:
        self._is_listening.clear()
        for queues in self._queues_by_user_id.values():
            for queue in queues:
                queue.put_nowait(None)
