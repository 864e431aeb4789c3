from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader
from fieldhouse.notifications.preferences import get_preferences, update_preference
from fieldhouse.notifications.schemas import (
    NotificationPreferenceResponse,
    NotificationPreferenceUpdate,
)
from fieldhouse.notifications.types import NotificationCategory

router = APIRouter(tags=["notificationPreferences"])


@router.get("/notification-preferences")
async def list_notification_preferences(
    principal: CurrentPrincipal, session: DatabaseSession
) -> list[NotificationPreferenceResponse]:
    preferences = await get_preferences(session, user_id=principal.user_id)
    return [NotificationPreferenceResponse.model_validate(value) for value in preferences.values()]


@router.patch("/notification-preferences/{category}", status_code=204)
@register_result_loader(load_empty_result)
async def update_notification_preference(
    category: NotificationCategory,
    body: NotificationPreferenceUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> None:
    if not await write.claim_key(session):
        return
    await update_preference(
        session,
        user_id=principal.user_id,
        category=category,
        is_alert_enabled=body.is_alert_enabled,
        is_mail_enabled=body.is_mail_enabled,
        expected_version=body.version,
    )
