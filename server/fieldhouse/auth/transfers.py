"""The effect of a household's transfer to another branch on its users."""

from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.households.models import Household, Person

# Execute TRANSFER_HOME_BRANCHES before Household.branch_id changes. It skips a user whose home
# branch differs from the household's.
TRANSFER_HOME_BRANCHES = (
    update(User)
    .where(
        Household.id == bindparam("transferred_household_id"),
        Household.branch_id != bindparam("new_branch_id"),
        Person.household_id == Household.id,
        User.person_id == Person.id,
        User.home_branch_id == Household.branch_id,
    )
    .values(home_branch_id=bindparam("new_branch_id"))
    .execution_options(dml_strategy="core_only")
)


async def transfer_household(
    session: AsyncSession, household: Household, *, branch_id: UUID
) -> None:
    await session.execute(
        TRANSFER_HOME_BRANCHES,
        {"transferred_household_id": household.id, "new_branch_id": branch_id},
    )
    household.branch_id = branch_id
