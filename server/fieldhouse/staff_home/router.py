from fastapi import APIRouter

from fieldhouse.auth.dependencies import StaffOrVolunteerPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.staff_home.responses import load_staff_counts
from fieldhouse.staff_home.schemas import StaffCountsResponse

router = APIRouter()


@router.get("/staff-counts", tags=["incidents", "tasks"])
async def get_staff_counts(
    principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> StaffCountsResponse:
    return await load_staff_counts(session, principal)
