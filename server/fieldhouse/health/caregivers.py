"""The adults whom staff may call about a person, with the do-not-release list applied."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.text import has_same_words
from fieldhouse.health.contacts import list_contacts
from fieldhouse.health.models import ContactLink
from fieldhouse.health.restrictions import is_named_by, list_restrictions
from fieldhouse.households.models import Person, PickupRestriction, Relationship
from fieldhouse.households.queries import list_adults


@dataclass(frozen=True)
class PickupAdult:
    # A contact link's id, or the person id of the household's head.
    id: UUID
    name: str
    phone: str | None
    # None for the household's head.
    relationship: str | None


@dataclass(frozen=True, kw_only=True)
class Guardian:
    """An adult of a minor's household."""

    person_id: UUID
    name: str
    phone: str | None
    is_pickup: bool


@dataclass(frozen=True, kw_only=True)
class Caregivers:
    is_minor: bool
    guardians: list[Guardian]
    contacts: list[ContactLink]
    # The links that the do-not-release list excludes from `contacts`.
    restricted_contacts: list[ContactLink]
    # Those of `contacts` that are not `guardians`.
    other_contacts: list[ContactLink]
    # Guardians come first.
    pickup_adults: list[PickupAdult]
    restrictions: list[PickupRestriction]

    @property
    def is_phone_missing(self) -> bool:
        phones = [guardian.phone for guardian in self.guardians]
        return self.is_minor and not any([*phones, *(link.phone for link in self.contacts)])


async def get_caregivers(
    session: AsyncSession, persons: Collection[Person]
) -> dict[UUID, Caregivers]:
    """Return the caregivers of each of `persons` by person id, in three statements."""
    person_ids = [person.id for person in persons]
    adults: defaultdict[UUID, list[Person]] = defaultdict(list)
    for adult in await list_adults(session, {person.household_id for person in persons}):
        adults[adult.household_id].append(adult)
    links: defaultdict[UUID, list[ContactLink]] = defaultdict(list)
    for link in await list_contacts(session, person_ids):
        links[link.person_id].append(link)
    restrictions: defaultdict[UUID, list[PickupRestriction]] = defaultdict(list)
    for restriction in await list_restrictions(session, person_ids):
        restrictions[restriction.person_id].append(restriction)
    return {
        person.id: _build_caregivers(
            person, adults[person.household_id], links[person.id], restrictions[person.id]
        )
        for person in persons
    }


def _build_caregivers(
    person: Person,
    household_adults: Sequence[Person],
    links: Sequence[ContactLink],
    restrictions: list[PickupRestriction],
) -> Caregivers:
    def is_allowed(name: str, person_id: UUID | None) -> bool:
        return not any(is_named_by(entry, name=name, person_id=person_id) for entry in restrictions)

    is_minor = person.removed_at is None and person not in household_adults
    contacts = [link for link in links if is_allowed(link.name, link.contact.adult_person_id)]
    adults = [
        adult for adult in household_adults if is_minor and is_allowed(adult.full_name, adult.id)
    ]
    guardians, pickup_adults, other_contacts = [], [], contacts
    for adult in adults:
        own_links = [link for link in other_contacts if has_same_words(link.name, adult.full_name)]
        other_contacts = [link for link in other_contacts if link not in own_links[:1]]
        phone = own_links[0].phone if own_links else adult.phone
        own_pickups = _list_pickup_adults(own_links[:1])
        if adult.relationship is Relationship.SELF and not own_pickups:
            own_pickups = [PickupAdult(adult.id, adult.full_name, phone, None)]
        pickup_adults += own_pickups
        guardians.append(
            Guardian(
                person_id=adult.id, name=adult.full_name, phone=phone, is_pickup=bool(own_pickups)
            )
        )
    return Caregivers(
        is_minor=is_minor,
        guardians=guardians,
        contacts=contacts,
        restricted_contacts=[link for link in links if link not in contacts],
        other_contacts=other_contacts,
        pickup_adults=pickup_adults + _list_pickup_adults(other_contacts),
        restrictions=restrictions,
    )


def _list_pickup_adults(links: Sequence[ContactLink]) -> list[PickupAdult]:
    return [
        PickupAdult(link.id, link.name, link.phone, link.relationship)
        for link in links
        if link.is_pickup
    ]
