"""Delivery and logging of an announcement. The caller chooses its recipients."""

from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.announcements.models import Announcement
from fieldhouse.core.i18n import Language, LazyText, _, get_language
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType


class Delivery(NamedTuple):
    audience: Audience
    # The path of the deep link that this audience's notification opens.
    target: str


def get_localized_body(announcement: Announcement) -> str:
    is_spanish = get_language() is Language.SPANISH and announcement.spanish_body
    return announcement.spanish_body if is_spanish else announcement.body


def _get_localized_title(announcement: Announcement) -> str:
    is_spanish = get_language() is Language.SPANISH and announcement.spanish_subject
    subject = announcement.spanish_subject if is_spanish else announcement.subject
    if announcement.author_id is None:
        return subject
    return str(_("{subject}: message from {name}", subject=subject, name=announcement.author_name))


def create_notices(announcement: Announcement, deliveries: Iterable[Delivery]) -> list[Notice]:
    title = LazyText(lambda: _get_localized_title(announcement))
    mail_body = LazyText(lambda: get_localized_body(announcement))

    def get_list_body() -> str:
        """Return only the first line of a text that the linked update shows in full."""
        body = get_localized_body(announcement)
        is_linked = announcement.update_id and body == announcement.body
        return body.partition("\n")[0] if is_linked else body

    return [
        Notice(
            type=NotificationType.ANNOUNCEMENT,
            audience=audience,
            title=title,
            body=LazyText(get_list_body),
            mail_body=mail_body,
            target=target,
        )
        for audience, target in deliveries
    ]


async def send_announcement(
    session: AsyncSession, announcement: Announcement, deliveries: Iterable[Delivery]
) -> None:
    """Send the unsaved `announcement` once to each recipient, and store it with the result."""
    report = await send_notices(session, create_notices(announcement, deliveries))
    announcement.reached_count = report.reached_count
    announcement.unreached_person_ids = [recipient.person.id for recipient in report.unreached]
    session.add(announcement)
    await session.flush()
