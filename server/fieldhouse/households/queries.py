from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.models import Household, Person

_SELECT_PERSONS = (
    select(Person)
    .options(
        joinedload(Person.household, innerjoin=True).joinedload(
            Household.membership_type, innerjoin=True
        )
    )
    .where(Person.id.in_(bindparam("person_ids")))
)
_LIST_PERSONS = _SELECT_PERSONS.order_by(Person.color_index)
_LOCK_PERSONS = (
    _SELECT_PERSONS.order_by(Person.id)
    .with_for_update(of=Person, key_share=True)
    .execution_options(populate_existing=True)
)


async def list_persons(session: AsyncSession, person_ids: Collection[UUID]) -> list[Person]:
    """Return the persons in household order, with household and membership type loaded."""
    return list(await session.scalars(_LIST_PERSONS, {"person_ids": list(person_ids)}))


async def lock_persons(session: AsyncSession, person_ids: Collection[UUID]) -> dict[UUID, Person]:
    """Lock the persons and return them by id, with household and membership type loaded.

    A transaction locks all its persons in one call: the id order prevents deadlocks.
    """
    persons = await session.scalars(_LOCK_PERSONS, {"person_ids": list(person_ids)})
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
