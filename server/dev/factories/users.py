from functools import cache
from typing import Any

from passlib.context import CryptContext
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.households import create_household, create_person
from dev.factories.records import generate_unique_suffix, insert_record
from fieldhouse.auth.models import Role, User
from fieldhouse.branches.models import Branch
from fieldhouse.households.models import Person

DEFAULT_PASSWORD = "factory-password"


@cache
def create_password_hash(password: str) -> str:
    """Hash `password` at bcrypt's lowest cost, so that tests sign in quickly."""
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=4).hash(password)


async def create_user(session: AsyncSession, person: Person, **overrides: Any) -> User:
    defaults = {
        "person": person,
        "email": person.email or f"member{generate_unique_suffix()}@example.org",
        "password_hash": create_password_hash(DEFAULT_PASSWORD),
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
