"""Creation of notifications, each in its recipient's language."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Executable, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.core.i18n import LazyText, use_language
from fieldhouse.households.models import Household
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.notifications.models import Notification, NotificationPreference
from fieldhouse.notifications.types import CATEGORY_BY_TYPE, MAILED_TYPES, NotificationType

_SELECT_RECIPIENTS = (
    select(
        User.id,
        User.email,
        User.language,
        NotificationPreference.is_mail_enabled.is_not(False).label("is_mail_enabled"),
    )
    .outerjoin(
        NotificationPreference,
        and_(
            NotificationPreference.user_id == User.id,
            NotificationPreference.category == bindparam("category"),
        ),
    )
    .where(User.is_active)
)
_SELECT_USERS = _SELECT_RECIPIENTS.where(User.id.in_(bindparam("user_ids")))

_head_person_id = select(Household.primary_person_id).filter_by(id=bindparam("household_id"))
_SELECT_HOUSEHOLD_USERS = _SELECT_RECIPIENTS.where(
    or_(
        User.person_id == _head_person_id.scalar_subquery(),
        User.person_id.in_(bindparam("person_ids")),
        User.id == bindparam("user_id"),
    )
)


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    type: NotificationType
    title: LazyText
    body: LazyText
    target: str
    # Replaces `body` in the mail, for text too long for the list, such as a receipt.
    mail_body: LazyText | None = None


async def notify_users(
    session: AsyncSession, content: NotificationContent, *, user_ids: Collection[UUID]
) -> None:
    await _notify_matching_users(session, content, _SELECT_USERS, user_ids=list(user_ids))


async def notify_household(
    session: AsyncSession,
    content: NotificationContent,
    *,
    household_id: UUID,
    person_ids: Collection[UUID] = (),
    user_id: UUID | None = None,
) -> None:
    """Notify the household's head, those of `person_ids` who have a login, and `user_id`."""
    await _notify_matching_users(
        session,
        content,
        _SELECT_HOUSEHOLD_USERS,
        household_id=household_id,
        person_ids=list(person_ids),
        user_id=user_id,
    )


async def _notify_matching_users(
    session: AsyncSession, content: NotificationContent, statement: Executable, **parameters: object
) -> None:
    recipients = await session.execute(
        statement, {**parameters, "category": CATEGORY_BY_TYPE[content.type]}
    )
    for recipient in recipients:
        with use_language(recipient.language):
            session.add(
                Notification(
                    user_id=recipient.id,
                    type=content.type,
                    title=str(content.title),
                    body=str(content.body),
                    target=content.target,
                )
            )
        if content.type in MAILED_TYPES and recipient.is_mail_enabled:
            enqueue_mail(
                session,
                recipient=recipient.email,
                language=recipient.language,
                subject=content.title,
                body=content.mail_body or content.body,
            )
