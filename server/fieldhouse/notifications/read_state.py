"""The read state of a user's notifications."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.notifications.models import Notification

_IS_UNREAD = Notification.read_at.is_(None)


async def count_unread(session: AsyncSession, *, user_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).where(Notification.user_id == user_id, _IS_UNREAD)
    )
    return result.scalar_one()


async def mark_read(session: AsyncSession, *, user_id: UUID, notification_id: UUID) -> None:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError
    if notification.read_at is None:
        notification.read_at = get_current_time()


async def mark_all_read(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, _IS_UNREAD)
        .values(read_at=get_current_time())
    )
