from fastapi import APIRouter

from fieldhouse.auth.dependencies import StaffOrVolunteerPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.incidents.queries import count_unresolved_incidents
from fieldhouse.staff_home.schemas import StaffCountsResponse
from fieldhouse.staff_tasks.queries import count_open_tasks

router = APIRouter()


@router.get("/staff-counts", tags=["incidents", "tasks"])
async def get_staff_counts(
    principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> StaffCountsResponse:
    open_task_count, overdue_task_count = await count_open_tasks(session, principal)
    return StaffCountsResponse(
        unresolved_incident_count=await count_unresolved_incidents(session, principal),
        open_task_count=open_task_count,
        overdue_task_count=overdue_task_count,
    )
