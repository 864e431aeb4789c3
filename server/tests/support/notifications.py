from sqlalchemy import select

from fieldhouse.notifications.models import Notification


async def list_notification_bodies(session, user, notification_type=None):
    statement = select(Notification.body).filter_by(user_id=user.id)
    if notification_type is not None:
        statement = statement.filter_by(type=notification_type)
    return sorted(await session.scalars(statement))
