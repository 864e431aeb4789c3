from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.notifications.events import EventType, UserEvent
from fieldhouse.notifications.models import Notification
from fieldhouse.notifications.preferences import get_preferences
from fieldhouse.notifications.schemas import LiveMessage
from fieldhouse.notifications.types import CATEGORY_BY_TYPE, SAFETY_TYPES


async def build_ready_message(session: AsyncSession, *, user_id: UUID) -> LiveMessage:
    created_at = await session.scalar(
        select(func.max(Notification.created_at)).where(Notification.user_id == user_id)
    )
    age_seconds = (get_current_time() - created_at).total_seconds() if created_at else None
    return LiveMessage(type="ready", last_notification_age_seconds=age_seconds)


async def build_live_message(session: AsyncSession, event: UserEvent) -> LiveMessage:
    if event.type is EventType.NOTIFICATIONS_READ:
        return LiveMessage(type="notifications_read")
    if event.type is EventType.ROSTER_CHANGED:
        return LiveMessage(type="roster_changed", session_id=event.occurrence_id)
    if event.type is EventType.SAFETY_SHEETS_CHANGED:
        return LiveMessage(type="safety_sheets_changed", session_id=event.occurrence_id)
    notification = await session.get_one(Notification, event.notification_id)
    preferences = await get_preferences(session, user_id=event.user_id)
    preference = preferences[CATEGORY_BY_TYPE[notification.type]]
    is_enabled = preference.is_alert_enabled or notification.type in SAFETY_TYPES
    return LiveMessage(
        type="notification_created",
        notification=notification,
        should_alert=is_enabled and notification.read_at is None,
    )
