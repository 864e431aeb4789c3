from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household, Person

_SELECT_PERSONS = select(Person).options(
    joinedload(Person.household, innerjoin=True).joinedload(
        Household.membership_type, innerjoin=True
    )
)
_HAS_PERSON_ID = match_any_id(Person.id, "person_ids")
_LIST_PERSONS = _SELECT_PERSONS.where(_HAS_PERSON_ID).order_by(Person.color_index)
_LOCK_PERSONS = (
    _SELECT_PERSONS.where(_HAS_PERSON_ID | (Person.household_id == bindparam("household_id")))
    .order_by(Person.id)
    .with_for_update(of=Person, key_share=True)
    .execution_options(populate_existing=True)
)
# Current and former members, heads first.
SELECT_MEMBERS = (
    select(Person, Branch.timezone)
    .join(Person.household)
    .join(Household.branch)
    .order_by(Person.id != Household.primary_person_id, Person.color_index)
)
_LIST_MEMBERS = SELECT_MEMBERS.where(match_any_id(Person.household_id, "household_ids"))


def is_current_adult(person: Person, timezone: str) -> bool:
    """`timezone` is that of the household's branch."""
    today = get_current_date(timezone)
    return person.removed_at is None and not is_minor(person.date_of_birth, today)


async def list_adults(session: AsyncSession, household_ids: Collection[UUID]) -> list[Person]:
    """Return the households' current adults, heads first."""
    rows = await session.execute(_LIST_MEMBERS, {"household_ids": list(household_ids)})
    return [person for person, timezone in rows if is_current_adult(person, timezone)]


async def list_persons(session: AsyncSession, person_ids: Collection[UUID]) -> list[Person]:
    """Return the persons in household order, with household and membership type loaded."""
    return list(await session.scalars(_LIST_PERSONS, {"person_ids": list(person_ids)}))


async def lock_persons(
    session: AsyncSession, person_ids: Collection[UUID], *, household_id: UUID | None = None
) -> dict[UUID, Person]:
    """Lock the persons and return them by id, with household and membership type loaded.

    With `household_id`, it also locks and returns everyone in that household.
    A transaction locks all its persons in one call: the id order prevents deadlocks.
    """
    persons = await session.scalars(
        _LOCK_PERSONS, {"person_ids": list(person_ids), "household_id": household_id}
    )
    return {person.id: person for person in persons}


async def lock_current_persons(session: AsyncSession, person_ids: Collection[UUID]) -> None:
    """Lock the persons, or raise NotFoundError if one has been removed from the household."""
    persons = await lock_persons(session, person_ids)
    if any(person.removed_at for person in persons.values()):
        raise NotFoundError


async def lock_household(session: AsyncSession, household_id: UUID) -> Household:
    """Lock the household and return it, with branch and membership type loaded."""
    households = await session.scalars(
        select(Household)
        .options(
            joinedload(Household.branch, innerjoin=True),
            joinedload(Household.membership_type, innerjoin=True),
        )
        .where(Household.id == household_id)
        .with_for_update(of=Household, key_share=True)
        .execution_options(populate_existing=True)
    )
    return households.one()
