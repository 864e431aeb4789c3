"""The notification that a calendar link was revoked together with the user's credentials."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.calendars.subscriptions import get_subscription_token
from fieldhouse.core.i18n import _
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType


@asynccontextmanager
async def notify_if_calendar_link_ends(
    session: AsyncSession, *, user_id: UUID
) -> AsyncIterator[None]:
    """Notify the user if the block deletes their subscription."""
    previous_token = await get_subscription_token(session, user_id=user_id)
    yield
    if previous_token is None or await get_subscription_token(session, user_id=user_id):
        return
    notice = Notice(
        type=NotificationType.CALENDAR_LINK_ENDED,
        audience=Audience(user_ids=[user_id]),
        title=_("Your calendar has stopped updating"),
        body=_(
            "Your sign-in details changed, so we turned off your calendar link to keep your"
            " schedule private. Add your schedule to your calendar again in the app."
        ),
        target="calendar-sync",
    )
    await send_notices(session, [notice])
