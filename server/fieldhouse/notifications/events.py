"""Delivery of events to every API process through PostgreSQL's LISTEN/NOTIFY.

Triggers publish the events with `publish_user_event` and `publish_household_event`. An event is
thus sent on commit by whichever process made the change, and costs no extra statement.
"""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager, suppress
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from fieldhouse.core.database import create_engine
from fieldhouse.core.errors import UnauthenticatedError
from fieldhouse.notifications.schemas import LiveMessage

CHANNEL = "user_events"
APPLICATION_NAME = "fieldhouse-listener"
HEARTBEAT_INTERVAL_SECONDS = 15
DATABASE_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1
# Long enough for all the events of one commit to arrive.
BATCH_DELAY_SECONDS = 0.05

logger = logging.getLogger(__name__)


class EventType(StrEnum):
    NOTIFICATION_CREATED = "notification_created"
    NOTIFICATIONS_READ = "notifications_read"
    ACCESS_REVOKED = "access_revoked"
    ORDER_CHANGED = "order_changed"
    DUES_SETTLED = "dues_settled"
    # Published by attendance.live_updates, not by a trigger.
    ROSTER_CHANGED = "roster_changed"
    SAFETY_SHEETS_CHANGED = "safety_sheets_changed"


class UserEvent(BaseModel):
    type: EventType
    user_id: UUID
    notification_id: UUID | None = None
    occurrence_id: UUID | None = None


# An exception ends the subscription: access was revoked, or events may be missing.
MessageQueue = asyncio.Queue[LiveMessage | Exception]

MessageBuilder = Callable[
    [AsyncSession, Sequence[UserEvent]], Awaitable[Sequence[tuple[UUID, LiveMessage]]]
]


class EventListener:
    """Holds the process's one listening connection, outside the pool, and routes its events.

    The same connection loads the messages in batches, so a mass notification delays no request.
    """

    def __init__(
        self,
        database_url: str,
        *,
        build_messages: MessageBuilder,
        on_disconnect: Callable[[], Awaitable[None]],
    ) -> None:
        self._build_messages = build_messages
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
        self._queues_by_user_id: defaultdict[UUID, set[MessageQueue]] = defaultdict(set)
        self._is_listening = asyncio.Event()
        self._pending_events: list[UserEvent] = []
        # Set by a pending event, and when the connection closes.
        self._wakeup = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    @asynccontextmanager
    async def subscribe(self, user_id: UUID) -> AsyncIterator[MessageQueue]:
        """Yield a queue of the user's messages. Raise TimeoutError while the database is down."""
        async with asyncio.timeout(DATABASE_TIMEOUT_SECONDS):
            while not self._is_listening.is_set():
                await self._is_listening.wait()
        queue = MessageQueue()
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
            connection.add_termination_listener(lambda _connection: self._wakeup.set())
            try:
                await connection.add_listener(CHANNEL, self._receive_event)
                self._is_listening.set()
                while not connection.is_closed():
                    if self._pending_events:
                        await self._forward_pending_events(engine_connection)
                        continue
                    self._wakeup.clear()
                    # Only a query detects a connection that the network dropped silently.
                    await connection.execute("SELECT 1")
                    with suppress(TimeoutError):
                        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                            await self._wakeup.wait()
            finally:
                # terminate(), because close() would block on an unreachable server.
                connection.terminate()

    def _receive_event(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        event = UserEvent.model_validate_json(payload)
        if event.type is EventType.ACCESS_REVOKED:
            self._deliver_item(event.user_id, UnauthenticatedError())
        elif event.user_id in self._queues_by_user_id:
            self._pending_events.append(event)
            self._wakeup.set()

    async def _forward_pending_events(self, connection: AsyncConnection) -> None:
        await asyncio.sleep(BATCH_DELAY_SECONDS)
        events, self._pending_events = self._pending_events, []
        async with AsyncSession(connection) as session:
            messages = await self._build_messages(session, events)
        for user_id, message in messages:
            self._deliver_item(user_id, message)

    def _deliver_item(self, user_id: UUID, item: LiveMessage | Exception) -> None:
        for queue in self._queues_by_user_id.get(user_id, ()):
            queue.put_nowait(item)

    def _end_subscriptions(self) -> None:
        self._is_listening.clear()
        self._pending_events.clear()
        for user_id in self._queues_by_user_id:
            self._deliver_item(user_id, ConnectionError("The listening connection was lost"))
