from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.calendars.schemas import CalendarSubscriptionResponse
from fieldhouse.calendars.subscriptions import (
    create_subscription,
    get_subscription_token,
    revoke_subscription,
)
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession

router = APIRouter(prefix="/calendar-subscription", tags=["calendar"])


@router.get("")
async def get_calendar_subscription(
    principal: CurrentPrincipal, settings: CurrentSettings, session: DatabaseSession
) -> CalendarSubscriptionResponse:
    token = await get_subscription_token(session, user_id=principal.user_id)
    url = f"{settings.public_url}/calendars/{token}.ics" if token else None
    return CalendarSubscriptionResponse(url=url)


@router.put("", status_code=204)
async def create_calendar_subscription(
    principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    await create_subscription(session, user_id=principal.user_id)


@router.delete("", status_code=204)
async def revoke_calendar_subscription(
    principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    await revoke_subscription(session, user_id=principal.user_id)
