from sqlalchemy import select

from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Notification


async def list_notification_bodies(session, user, notification_type=None):
    statement = select(Notification.body).filter_by(user_id=user.id)
    if notification_type is not None:
        statement = statement.filter_by(type=notification_type)
    return sorted(await session.scalars(statement))


async def list_unread_titles(session, user):
    statement = select(Notification.title).filter_by(user_id=user.id, read_at=None)
    return sorted(await session.scalars(statement))


async def list_mail_subjects(session, email):
    return sorted(await session.scalars(select(OutboxMessage.subject).filter_by(recipient=email)))
