from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.notifications.devices import store_device_token
from fieldhouse.notifications.schemas import DeviceRegistration

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=204)
async def register_device(
    body: DeviceRegistration, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    await store_device_token(session, user_id=principal.user_id, token=body.token)
