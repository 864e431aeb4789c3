from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.calendars.schemas import CalendarSubscriptionResponse
from fieldhouse.calendars.subscriptions import (
    create_subscription,
    get_subscription_token,
    revoke_subscription,
)
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader

router = APIRouter(prefix="/calendar-subscription", tags=["calendar"])


@router.get("")
async def get_calendar_subscription(
    principal: CurrentPrincipal, settings: CurrentSettings, session: DatabaseSession
) -> CalendarSubscriptionResponse:
    token = await get_subscription_token(session, user_id=principal.user_id)
    url = f"{settings.public_url}/calendars/{token}.ics" if token else None
    return CalendarSubscriptionResponse(url=url)


@router.put("", status_code=204)
@register_result_loader(load_empty_result)
async def create_calendar_subscription(
    write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    if not await write.claim_key(session):
        return
    await create_subscription(session, user_id=principal.user_id)


@router.delete("", status_code=204)
@register_result_loader(load_empty_result)
async def revoke_calendar_subscription(
    write: OptionalKeyWrite, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    if not await write.claim_key(session):
        return
    await revoke_subscription(session, user_id=principal.user_id)
