from fastapi import APIRouter

from fieldhouse.auth.household_access import HouseholdHeadPrincipal, ManagedPersonId
from fieldhouse.dependencies import DatabaseSession
from fieldhouse.privacy import removal

router = APIRouter()


@router.delete("/persons/{person_id}", status_code=204, tags=["family", "me", "catalog"])
async def remove_person(
    person_id: ManagedPersonId, _principal: HouseholdHeadPrincipal, session: DatabaseSession
) -> None:
    await removal.remove_person(session, person_id=person_id)
