from datetime import date
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import generate_unique_suffix, insert_record
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Household, MembershipType, Person, Relationship


def calculate_date_of_birth(age: int) -> date:
    """Return a date of birth that gives `age` for about five months before and after today."""
    today = get_current_time().date()
    return date.fromordinal(today.toordinal() - round((age + 0.5) * 365.25))


async def create_membership_type(session: AsyncSession, **overrides: Any) -> MembershipType:
    defaults = {"name": f"Family {generate_unique_suffix()}", "max_household_size": 8}
    return await insert_record(session, MembershipType, defaults | overrides)


async def create_household(
    session: AsyncSession,
    branch: Branch,
    *,
    membership_type: MembershipType | None = None,
    **overrides: Any,
) -> Household:
    defaults = {
        "number": f"H-{generate_unique_suffix()}",
        "name": "Whitfield",
        "branch": branch,
        "membership_type": membership_type or await create_membership_type(session),
    }
    return await insert_record(session, Household, defaults | overrides)


async def create_person(
    session: AsyncSession, household: Household, *, age: int = 40, **overrides: Any
) -> Person:
    """Add a person to `household`. The first one becomes its head."""
    is_head = household.primary_person_id is None
    defaults = {
        "household": household,
        "member_number": generate_unique_suffix(),
        "first_name": "Dana" if is_head else "Marcus",
        "last_name": household.name,
        "date_of_birth": calculate_date_of_birth(age),
        "relationship": Relationship.SELF if is_head else Relationship.SPOUSE,
        "color_index": await session.scalar(
            select(func.count()).where(Person.household_id == household.id)
        ),
    }
    person = await insert_record(session, Person, defaults | overrides)
    if is_head:
        household.primary_person_id = person.id
        await session.flush()
    return person


async def create_child(
    session: AsyncSession, household: Household, *, age: int = 9, **overrides: Any
) -> Person:
    defaults: dict[str, Any] = {"first_name": "Ava", "relationship": Relationship.CHILD}
    return await create_person(session, household, age=age, **(defaults | overrides))
