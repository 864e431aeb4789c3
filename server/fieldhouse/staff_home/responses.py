from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal
from fieldhouse.incidents.queries import count_unresolved_incidents
from fieldhouse.staff_home.schemas import StaffCountsResponse
from fieldhouse.staff_tasks.queries import count_open_tasks


async def load_staff_counts(session: AsyncSession, principal: Principal) -> StaffCountsResponse:
    if principal.roles.isdisjoint({Role.STAFF, Role.VOLUNTEER}):
        return StaffCountsResponse(
            unresolved_incident_count=0, open_task_count=0, overdue_task_count=0
        )
    open_task_count, overdue_task_count = await count_open_tasks(session, principal)
    return StaffCountsResponse(
        unresolved_incident_count=await count_unresolved_incidents(session, principal),
        open_task_count=open_task_count,
        overdue_task_count=overdue_task_count,
    )
