from fastapi import APIRouter

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import HouseholdHeadPrincipal, ManagedPersonId
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.privacy import deletion_requests, removal
from fieldhouse.privacy.schemas import DeletionStatusResponse

router = APIRouter()


@router.delete("/persons/{person_id}", status_code=204, tags=["family", "me", "catalog"])
async def remove_person(
    person_id: ManagedPersonId, _principal: HouseholdHeadPrincipal, session: DatabaseSession
) -> None:
    await removal.remove_person(session, person_id=person_id)


@router.get("/me/deletion-request", tags=["privacy"])
async def get_deletion_status(
    principal: CurrentPrincipal, session: DatabaseSession
) -> DeletionStatusResponse:
    request = await deletion_requests.find_pending_request(session, user_id=principal.user_id)
    return DeletionStatusResponse(pending_request=request)


@router.put("/me/deletion-request", status_code=204, tags=["privacy"])
async def request_deletion(principal: CurrentPrincipal, session: DatabaseSession) -> None:
    await deletion_requests.request_deletion(session, user_id=principal.user_id)


@router.delete("/me/deletion-request", status_code=204, tags=["privacy"])
async def withdraw_deletion_request(principal: CurrentPrincipal, session: DatabaseSession) -> None:
    await deletion_requests.withdraw_request(session, user_id=principal.user_id)
