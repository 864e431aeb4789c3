from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.sheet_updates import publish_own_sheet_changes
from fieldhouse.auth.household_access import (
    HouseholdHeadPrincipal,
    ManagedPersonId,
    ensure_persons_are_managed,
)
from fieldhouse.auth.principal import Principal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.health import restrictions
from fieldhouse.health.schemas import PickupRestrictionInput, PickupRestrictionResponse
from fieldhouse.households.queries import lock_current_persons
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader

router = APIRouter(tags=["family"], dependencies=[Depends(publish_own_sheet_changes)])


async def _load_restriction_response(
    session: AsyncSession, principal: Principal, restriction_id: UUID
) -> PickupRestrictionResponse:
    restriction = await restrictions.get_restriction(session, principal, restriction_id)
    return PickupRestrictionResponse.model_validate(restriction)


@router.post("/persons/{person_id}/pickup-restrictions", status_code=201)
@register_result_loader(_load_restriction_response)
async def create_pickup_restriction(
    person_id: ManagedPersonId,
    body: PickupRestrictionInput,
    write: OptionalKeyWrite,
    principal: HouseholdHeadPrincipal,
    session: DatabaseSession,
) -> PickupRestrictionResponse:
    """Add an adult to the do-not-release list of a child and of `otherPersonIds`."""
    ensure_persons_are_managed(principal, body.other_person_ids)
    if await write.claim_key(session):
        child_ids = [person_id, *body.other_person_ids]
        await lock_current_persons(session, child_ids)
        entries = [
            await restrictions.add_restriction(
                session,
                person_id=child_id,
                adult_person_id=body.adult_person_id,
                name=body.name,
                note=body.note,
                actor=principal.actor,
            )
            for child_id in child_ids
        ]
        write.record_result(entries[0].id)
    return await _load_restriction_response(session, principal, *write.result_ids)


@router.delete("/pickup-restrictions/{restriction_id}", status_code=204)
@register_result_loader(load_empty_result)
async def delete_pickup_restriction(
    restriction_id: UUID,
    write: OptionalKeyWrite,
    principal: HouseholdHeadPrincipal,
    session: DatabaseSession,
) -> None:
    if not await write.claim_key(session):
        return
    restriction = await restrictions.get_restriction(session, principal, restriction_id)
    await restrictions.remove_restriction(session, restriction=restriction, actor=principal.actor)
