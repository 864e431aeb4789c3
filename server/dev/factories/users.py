from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.households import create_household, create_person
from dev.factories.records import generate_unique_suffix, insert_record
from fieldhouse.auth.models import Role, User
from fieldhouse.branches.models import Branch
from fieldhouse.households.models import Person


async def create_user(session: AsyncSession, person: Person, **overrides: Any) -> User:
    defaults = {
        "person": person,
        "email": person.email or f"member{generate_unique_suffix()}@example.org",
        "home_branch_id": person.household.branch_id,
    }
    return await insert_record(session, User, defaults | overrides)


async def create_household_head(session: AsyncSession, branch: Branch, **overrides: Any) -> User:
    """Create a household of one adult and return that adult's user."""
    person = await create_person(session, await create_household(session, branch))
    return await create_user(session, person, **overrides)


async def create_staff_user(
    session: AsyncSession, branch: Branch, *, role: Role = Role.STAFF, **overrides: Any
) -> User:
    return await create_household_head(
        session, branch, roles=[Role.MEMBER, role], staff_branch_id=branch.id, **overrides
    )
