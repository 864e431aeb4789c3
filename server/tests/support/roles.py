"""The callers against which every staff route is tested."""

from dev.factories.branches import create_branch
from dev.factories.catalog import create_staff_assignment
from dev.factories.users import create_household_head, create_staff_user
from fieldhouse.auth.models import Role

CALLERS = (
    "member",
    "unassigned_volunteer",
    "assigned_volunteer",
    "branch_staff",
    "other_branch_staff",
)


async def create_caller(session, caller, occurrence):
    """Create the user that `caller`, one of CALLERS, describes in relation to `occurrence`."""
    branch = occurrence.offering.branch
    match caller:
        case "member":
            return await create_household_head(session, branch)
        case "unassigned_volunteer":
            return await create_staff_user(session, branch, role=Role.VOLUNTEER)
        case "assigned_volunteer":
            volunteer = await create_staff_user(session, branch, role=Role.VOLUNTEER)
            await create_staff_assignment(session, occurrence, volunteer)
            return volunteer
        case "branch_staff":
            return await create_staff_user(session, branch)
        case "other_branch_staff":
            return await create_staff_user(session, await create_branch(session))
    raise ValueError(f"caller must be one of {CALLERS}, got {caller!r}")
