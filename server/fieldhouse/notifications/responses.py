from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.auth.principal import IS_TOKEN_USER
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import UnauthenticatedError
from fieldhouse.households.models import Person
from fieldhouse.notifications.events import UserEvent
from fieldhouse.notifications.models import Notification, NotificationPreference
from fieldhouse.notifications.schemas import LiveMessage
from fieldhouse.notifications.types import CATEGORY_BY_TYPE, SAFETY_TYPES, NotificationCategory

# The phones of one API process then send about 4 requests a second.
REFETCH_SECONDS_PER_USER = 0.25
MAX_REFETCH_WINDOW_SECONDS = 300

_LAST_NOTIFICATION_TIME = (
    select(func.max(Notification.created_at))
    .where(Notification.user_id == User.id)
    .scalar_subquery()
)
_SELECT_LAST_NOTIFICATION_TIME = (
    select(_LAST_NOTIFICATION_TIME).join_from(User, Person, User.person).where(IS_TOKEN_USER)
)


async def build_ready_message(session: AsyncSession, *, auth_subject: str) -> LiveMessage:
    """Raise UnauthenticatedError unless `auth_subject` still signs in a user."""
    result = await session.execute(_SELECT_LAST_NOTIFICATION_TIME, {"auth_subject": auth_subject})
    row = result.one_or_none()
    if row is None:
        raise UnauthenticatedError
    [created_at] = row
    age_seconds = (get_current_time() - created_at).total_seconds() if created_at else None
    return LiveMessage(type="ready", last_notification_age_seconds=age_seconds)


async def build_live_messages(
    session: AsyncSession, events: Sequence[UserEvent]
) -> list[tuple[UUID, LiveMessage]]:
    """Return each event's user id and message, in at most one statement.

    An event whose notification has since been deleted has no message.
    """
    notification_ids = [event.notification_id for event in events if event.notification_id]
    notification_messages = await _build_notification_messages(session, notification_ids)
    messages = []
    for event in events:
        if event.notification_id is None:
            message = LiveMessage(type=event.type.value, session_id=event.occurrence_id)
            messages.append((event.user_id, message))
        elif event.notification_id in notification_messages:
            messages.append((event.user_id, notification_messages[event.notification_id]))
    return messages


async def _build_notification_messages(
    session: AsyncSession, notification_ids: Sequence[UUID]
) -> dict[UUID, LiveMessage]:
    if not notification_ids:
        return {}
    muted_categories = (
        select(func.array_agg(NotificationPreference.category))
        .where(
            NotificationPreference.user_id == Notification.user_id,
            ~NotificationPreference.is_alert_enabled,
        )
        .scalar_subquery()
    )
    result = await session.execute(
        select(Notification, muted_categories).where(match_any_id(Notification.id, "ids")),
        {"ids": notification_ids},
    )
    rows = result.all()
    user_count = len({notification.user_id for notification, _ in rows})
    window_seconds = min((user_count - 1) * REFETCH_SECONDS_PER_USER, MAX_REFETCH_WINDOW_SECONDS)
    return {
        notification.id: LiveMessage(
            type="notification_created",
            notification=notification,
            should_alert=_should_alert(notification, categories or []),
            refetch_window_seconds=0 if notification.type in SAFETY_TYPES else window_seconds,
        )
        for notification, categories in rows
    }


def _should_alert(
    notification: Notification, muted_categories: Collection[NotificationCategory]
) -> bool:
    is_muted = CATEGORY_BY_TYPE[notification.type] in muted_categories
    return notification.read_at is None and (not is_muted or notification.type in SAFETY_TYPES)
