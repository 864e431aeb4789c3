"""Creation of notifications, each in its recipient's language."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.households.models import Household
from fieldhouse.i18n import LazyText, use_language
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.notifications.models import Notification, NotificationPreference
from fieldhouse.notifications.types import CATEGORY_BY_TYPE, MAILED_TYPES, NotificationType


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
    await _notify_matching_users(session, content, User.id.in_(user_ids))


async def notify_household(
    session: AsyncSession,
    content: NotificationContent,
    *,
    household_id: UUID,
    person_ids: Collection[UUID] = (),
    user_id: UUID | None = None,
) -> None:
    """Notify the household's head, those of `person_ids` who have a login, and `user_id`."""
    head_person_id = select(Household.primary_person_id).where(Household.id == household_id)
    conditions = [
        User.person_id == head_person_id.scalar_subquery(),
        User.person_id.in_(person_ids),
    ]
    if user_id is not None:
        conditions.append(User.id == user_id)
    await _notify_matching_users(session, content, or_(*conditions))


async def _notify_matching_users(
    session: AsyncSession, content: NotificationContent, condition: ColumnElement[bool]
) -> None:
    is_mail_enabled = NotificationPreference.is_mail_enabled.is_not(False)
    recipients = await session.execute(
        select(User.id, User.email, User.language, is_mail_enabled.label("is_mail_enabled"))
        .outerjoin(
            NotificationPreference,
            and_(
                NotificationPreference.user_id == User.id,
                NotificationPreference.category == CATEGORY_BY_TYPE[content.type],
            ),
        )
        .where(condition, User.is_active)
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
