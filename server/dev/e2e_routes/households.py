from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.names import generate_branch_name, generate_email, generate_household_number
from dev.e2e_routes.schemas import BranchRecord, HouseholdRecord, Options, PersonRecord, UserRecord
from dev.factories import branches, households, users
from fieldhouse.auth.models import Role
from fieldhouse.branches.models import Branch
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.schemas import ResponseModel
from fieldhouse.households.models import Household, MembershipType, Person

router = APIRouter()


class BranchOptions(Options):
    timezone: str | None = None


@router.post("/branches", response_model=BranchRecord)
async def create_branch(options: BranchOptions, session: DatabaseSession) -> Branch:
    return await branches.create_branch(
        session, name=generate_branch_name(), **options.get_overrides()
    )


async def insert_household(session: AsyncSession, branch: Branch, **overrides: Any) -> Household:
    """Insert a household that has the sample data's Family membership."""
    membership_types = await session.scalars(select(MembershipType).filter_by(name="Family"))
    return await households.create_household(
        session,
        branch,
        membership_type=membership_types.one(),
        number=generate_household_number(),
        **overrides,
    )


class HouseholdOptions(Options):
    branch: BranchRecord
    name: str | None = None


@router.post("/households", response_model=HouseholdRecord)
async def create_household(options: HouseholdOptions, session: DatabaseSession) -> Household:
    branch = await load_record(session, Branch, options.branch)
    return await insert_household(session, branch, **options.get_overrides(exclude={"branch"}))


class PersonOptions(Options):
    household: HouseholdRecord
    first_name: str | None = None
    last_name: str | None = None
    age: int | None = None


@router.post("/persons", response_model=PersonRecord)
async def create_person(options: PersonOptions, session: DatabaseSession) -> Person:
    """Add an adult. The first person of a household becomes its head."""
    household = await load_record(session, Household, options.household)
    overrides = options.get_overrides(exclude={"household"})
    return await households.create_person(session, household, **overrides)


@router.post("/children", response_model=PersonRecord)
async def create_child(options: PersonOptions, session: DatabaseSession) -> Person:
    household = await load_record(session, Household, options.household)
    overrides = options.get_overrides(exclude={"household"})
    return await households.create_child(session, household, **overrides)


class FamilyOptions(Options):
    # A new branch by default, which isolates the test's lists from those of other tests.
    branch_id: UUID | None = None
    # The head's role.
    role: Role = Role.MEMBER


class Family(ResponseModel):
    branch: BranchRecord
    household: HouseholdRecord
    head: UserRecord
    adult: UserRecord
    dana: PersonRecord
    marcus: PersonRecord
    ava: PersonRecord
    theo: PersonRecord
    password: str


@router.post("/families", response_model=Family)
async def create_family(options: FamilyOptions, session: DatabaseSession) -> dict[str, object]:
    """Create Dana (`head`) and Marcus (`adult`), both with logins, and Ava (9) and Theo (5)."""
    if options.branch_id is None:
        branch = await branches.create_branch(session, name=generate_branch_name())
    else:
        branch = await session.get_one(Branch, options.branch_id)
    household = await insert_household(session, branch)
    dana = await households.create_person(session, household)
    marcus = await households.create_person(session, household)
    head = await users.create_user(session, dana, email=generate_email("dana.whitfield"))
    if options.role != Role.MEMBER:
        head.roles = [Role.MEMBER, options.role]
        head.staff_branch_id = branch.id
    return {
        "branch": branch,
        "household": household,
        "head": head,
        "adult": await users.create_user(session, marcus, email=generate_email("marcus.whitfield")),
        "dana": dana,
        "marcus": marcus,
        "ava": await households.create_child(session, household),
        "theo": await households.create_child(session, household, first_name="Theo", age=5),
        "password": users.DEFAULT_PASSWORD,
    }
