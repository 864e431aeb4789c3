"""Who may pick up a child."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.text import has_same_words
from fieldhouse.health.contacts import list_contacts
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household, Person


@dataclass(frozen=True)
class PickupAdult:
    # A contact's id, or the person id of the household's head.
    id: UUID
    name: str
    phone: str | None
    # None for the household's head.
    relationship: str | None


async def get_pickup_adults(
    session: AsyncSession, persons: Collection[Person]
) -> dict[UUID, list[PickupAdult]]:
    """Return, by person id, the authorized pickups and, for a minor, the household's head."""
    adults: dict[UUID, list[PickupAdult]] = {person.id: [] for person in persons}
    for contact in await list_contacts(session, adults.keys()):
        if contact.is_pickup:
            adults[contact.person_id].append(
                PickupAdult(contact.id, contact.name, contact.phone, contact.relationship)
            )

    rows = await session.execute(
        select(Person, Branch.timezone)
        .join(Household, Household.primary_person_id == Person.id)
        .join(Household.branch)
        .where(Household.id.in_({person.household_id for person in persons}))
    )
    heads = {head.household_id: (head, timezone) for head, timezone in rows}
    for person in persons:
        head, timezone = heads[person.household_id]
        is_head_listed = any(
            has_same_words(adult.name, head.full_name) for adult in adults[person.id]
        )
        if is_minor(person.date_of_birth, get_current_date(timezone)) and not is_head_listed:
            adults[person.id].insert(0, PickupAdult(head.id, head.full_name, head.phone, None))
    return adults
