from typing import Any
from uuid import UUID

from fastapi import APIRouter

from dev.e2e_routes.factories import serialize_record
from dev.factories.branches import create_branch
from dev.factories.households import create_child, create_person
from dev.factories.users import DEFAULT_PASSWORD, create_household_head, create_user
from fieldhouse.auth.models import Role
from fieldhouse.branches.models import Branch
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.schemas import RequestModel

router = APIRouter()


class FamilyOptions(RequestModel):
    # A new branch by default, which isolates the test's lists from those of other tests.
    branch_id: UUID | None = None
    # The head's role.
    role: Role = Role.MEMBER


@router.post("/families")
async def create_family(options: FamilyOptions, session: DatabaseSession) -> dict[str, Any]:
    """Create Dana (the head) and Marcus, both with logins, and Ava (9) and Theo (5)."""
    if options.branch_id is None:
        branch = await create_branch(session)
    else:
        branch = await session.get_one(Branch, options.branch_id)
    head = await create_household_head(session, branch)
    if options.role != Role.MEMBER:
        head.roles = [Role.MEMBER, options.role]
        head.staff_branch_id = branch.id
    household = head.person.household
    adult = await create_user(session, await create_person(session, household))
    records = {
        "branch": branch,
        "household": household,
        "head": head,
        "adult": adult,
        "dana": head.person,
        "marcus": adult.person,
        "ava": await create_child(session, household),
        "theo": await create_child(session, household, first_name="Theo", age=5),
    }
    serialized_records = {key: serialize_record(record) for key, record in records.items()}
    return {**serialized_records, "password": DEFAULT_PASSWORD}
