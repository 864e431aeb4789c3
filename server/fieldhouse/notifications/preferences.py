"""The toggles for device alerts and mail."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.users import lock_user
from fieldhouse.core.versioning import UNSAVED_VERSION, ensure_current_version
from fieldhouse.notifications.models import NotificationPreference
from fieldhouse.notifications.types import NotificationCategory


async def get_preferences(
    session: AsyncSession, *, user_id: UUID
) -> dict[NotificationCategory, NotificationPreference]:
    """Return the preference of every category, with an unsaved default where there is no row."""
    defaults = {
        category: NotificationPreference(
            user_id=user_id,
            category=category,
            is_alert_enabled=True,
            is_mail_enabled=True,
            version=UNSAVED_VERSION,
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
    expected_version: int | None = None,
) -> None:
    """Set the toggles that are not None."""
    await lock_user(session, user_id)
    preference = (await get_preferences(session, user_id=user_id))[category]
    ensure_current_version(preference, expected_version)
    session.add(preference)
    if is_alert_enabled is not None:
        preference.is_alert_enabled = is_alert_enabled
    if is_mail_enabled is not None:
        preference.is_mail_enabled = is_mail_enabled
