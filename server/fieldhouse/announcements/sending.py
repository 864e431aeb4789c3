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


async def send_announcement(
    session: AsyncSession, announcement: Announcement, deliveries: Iterable[Delivery]
) -> None:
    """Send the unsaved `announcement` once to each recipient, and store it with the result."""
    title = _(
        "{subject}: message from {name}",
        subject=announcement.subject,
        name=announcement.author_name,
    )
    body = LazyText(lambda: get_localized_body(announcement))
    notices = [
        Notice(
            type=NotificationType.ANNOUNCEMENT,
            audience=audience,
            title=title,
            body=body,
            target=target,
        )
        for audience, target in deliveries
    ]
    report = await send_notices(session, notices)
    announcement.reached_count = report.reached_count
    announcement.unreached_person_ids = [recipient.person.id for recipient in report.unreached]
    session.add(announcement)
    await session.flush()
