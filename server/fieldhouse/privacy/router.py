from uuid import UUID

from fastapi import APIRouter, Depends

from fieldhouse.attendance.sheet_updates import publish_own_sheet_changes
from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import HouseholdHeadPrincipal, ensure_person_is_editable
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.households.models import Person
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader
from fieldhouse.privacy import deletion_requests, removal
from fieldhouse.privacy.blockers import list_deletion_blockers
from fieldhouse.privacy.coverage import list_covered_persons
from fieldhouse.privacy.schemas import DeletionBlockerResponse, DeletionStatusResponse

router = APIRouter()


@router.delete(
    "/persons/{person_id}",
    status_code=204,
    tags=["family", "me", "catalog"],
    dependencies=[Depends(publish_own_sheet_changes)],
)
@register_result_loader(load_empty_result)
async def remove_person(
    person_id: UUID,
    principal: HouseholdHeadPrincipal,
    write: OptionalKeyWrite,
    session: DatabaseSession,
) -> None:
    if not await write.claim_key(session):
        return
    ensure_person_is_editable(principal, person_id)
    await removal.remove_person(session, person_id=person_id)


@router.get("/me/deletion-request", tags=["privacy", "family", "registrations", "billing"])
async def get_deletion_status(
    principal: CurrentPrincipal, session: DatabaseSession
) -> DeletionStatusResponse:
    request = await deletion_requests.find_pending_request(session, user_id=principal.user_id)
    requester = await session.get_one(Person, principal.person_id)
    persons = await list_covered_persons(session, requester=requester)
    visible_persons = [item for item in persons if item.id not in principal.hidden_person_ids]
    blockers = await list_deletion_blockers(session, visible_persons, request=request)
    return DeletionStatusResponse(
        pending_request=request,
        covered_persons=persons,
        blockers=[
            DeletionBlockerResponse(code=item.code, message=str(item.message), target=item.target)
            for item in blockers
        ],
    )


@router.put("/me/deletion-request", status_code=204, tags=["privacy"])
@register_result_loader(load_empty_result)
async def request_deletion(
    principal: CurrentPrincipal, write: OptionalKeyWrite, session: DatabaseSession
) -> None:
    if not await write.claim_key(session):
        return
    await deletion_requests.request_deletion(session, user_id=principal.user_id)


@router.delete("/me/deletion-request", status_code=204, tags=["privacy"])
@register_result_loader(load_empty_result)
async def withdraw_deletion_request(
    principal: CurrentPrincipal, write: OptionalKeyWrite, session: DatabaseSession
) -> None:
    if not await write.claim_key(session):
        return
    await deletion_requests.withdraw_request(session, user_id=principal.user_id)
