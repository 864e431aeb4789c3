"""Whom a deletion request covers."""

from datetime import date

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.households.models import Household, Person

ANONYMOUS_DATE_OF_BIRTH = date(1900, 1, 1)

_IS_ERASED = Person.removed_at.is_not(None) & (Person.date_of_birth == ANONYMOUS_DATE_OF_BIRTH)


async def list_covered_persons(session: AsyncSession, *, requester: Person) -> list[Person]:
    """Return a head's whole household, former members included, or else only `requester`."""
    persons = await session.scalars(
        select(Person)
        .join(Person.household)
        .where(
            Person.household_id == requester.household_id,
            or_(Person.id == requester.id, Household.primary_person_id == requester.id),
            or_(Person.id == requester.id, ~_IS_ERASED),
        )
        .order_by(Person.color_index)
    )
    return list(persons)
