"""Changes to a household that only its branch makes."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.uniqueness import ensure_unique
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import (
    Household,
    MembershipStatus,
    MembershipType,
    Person,
    Relationship,
)
from fieldhouse.households.queries import lock_current_persons, lock_household


async def update_household(
    session: AsyncSession,
    *,
    household: Household,
    name: str,
    number: str,
    branch_id: UUID,
    membership_type_id: UUID,
    membership_status: MembershipStatus,
) -> None:
    """An empty `number` keeps the current one."""
    await change_membership_type(
        session, household_id=household.id, membership_type_id=membership_type_id
    )
    if number not in ("", household.number):
        await ensure_unique(session, Household.number, number, excluded_id=household.id)
        household.number = number
    household.name = name
    household.membership_status = membership_status
    household.branch_id = branch_id


async def change_membership_type(
    session: AsyncSession, *, household_id: UUID, membership_type_id: UUID
) -> None:
    household = await lock_household(session, household_id)
    if household.membership_type_id == membership_type_id:
        return
    membership_type = await session.get_one(MembershipType, membership_type_id)
    member_counts = await session.scalars(
        select(func.count()).where(Person.household_id == household_id, Person.removed_at.is_(None))
    )
    if member_counts.one() > membership_type.max_household_size:
        message = _(
            "This household has more people than the {membership} membership allows.",
            membership=membership_type.name,
        )
        raise InvalidInputError({"membershipTypeId": message})
    household.membership_type = membership_type


async def change_household_head(session: AsyncSession, *, person: Person) -> None:
    """Make the adult `person` the head. The former head becomes their spouse or "other"."""
    household = await lock_household(session, person.household_id)
    today = get_current_date(household.branch.timezone)
    if is_minor(person.date_of_birth, today):
        raise ConflictError("head_is_minor", _("The head of a household must be an adult."))
    await lock_current_persons(session, [person.id])
    former_head = await session.get_one(Person, household.primary_person_id)
    is_spouse = person.relationship is Relationship.SPOUSE and not is_minor(
        former_head.date_of_birth, today
    )
    former_head.relationship = Relationship.SPOUSE if is_spouse else Relationship.OTHER
    person.relationship = Relationship.SELF
    household.primary_person_id = person.id
