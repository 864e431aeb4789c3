from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.households.models import Household, Person

_SELECT_PERSONS_WITH_MEMBERSHIP = select(Person).options(
    joinedload(Person.household, innerjoin=True).joinedload(
        Household.membership_type, innerjoin=True
    )
)


async def list_persons(session: AsyncSession, person_ids: Collection[UUID]) -> list[Person]:
    """Return the persons in household order, with household and membership type loaded."""
    persons = await session.scalars(
        _SELECT_PERSONS_WITH_MEMBERSHIP.where(Person.id.in_(person_ids)).order_by(
            Person.color_index
        )
    )
    return list(persons)


async def lock_persons(session: AsyncSession, person_ids: Collection[UUID]) -> dict[UUID, Person]:
    """Lock the persons and return them by id, with household and membership type loaded.

    A transaction locks all its persons in one call: the id order prevents deadlocks.
    """
    persons = await session.scalars(
        _SELECT_PERSONS_WITH_MEMBERSHIP.where(Person.id.in_(person_ids))
        .order_by(Person.id)
        .with_for_update(of=Person, key_share=True)
        .execution_options(populate_existing=True)
    )
    return {person.id: person for person in persons}
