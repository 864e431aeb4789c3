"""The toggles for device alerts and mail."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.notifications.models import NotificationPreference
from fieldhouse.notifications.types import NotificationCategory


async def get_preferences(
    session: AsyncSession, *, user_id: UUID
) -> dict[NotificationCategory, NotificationPreference]:
    """Return the preference of every category, with an unsaved default where there is no row."""
    defaults = {
        category: NotificationPreference(
            category=category, is_alert_enabled=True, is_mail_enabled=True
        )
        for category in NotificationCategory
    }
    stored_preferences = await session.scalars(
        select(NotificationPreference).where(NotificationPreference.user_id == user_id)
    )
    return defaults | {preference.category: preference for preference in stored_preferences}


async def update_preference(
    session: AsyncSession,
    *,
    user_id: UUID,
    category: NotificationCategory,
    is_alert_enabled: bool | None = None,
    is_mail_enabled: bool | None = None,
) -> None:
    """Set the toggles that are not None."""
    key = {"user_id": user_id, "category": category}
    await session.execute(insert(NotificationPreference).values(key).on_conflict_do_nothing())
    preference = await session.get_one(NotificationPreference, key)
    if is_alert_enabled is not None:
        preference.is_alert_enabled = is_alert_enabled
    if is_mail_enabled is not None:
        preference.is_mail_enabled = is_mail_enabled
