from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.auth.models import User
from fieldhouse.notifications.models import Notification
from fieldhouse.notifications.types import NotificationType


async def create_notification(session: AsyncSession, user: User, **overrides: Any) -> Notification:
    defaults = {
        "user_id": user.id,
        "type": NotificationType.WAITLIST_PROMOTED,
        "title": "A spot opened up",
        "body": "Dana is now booked for Power Cycle.",
        "target": "schedule/registrations",
    }
    return await insert_record(session, Notification, defaults | overrides)
