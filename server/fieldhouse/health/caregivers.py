"""The adults whom staff may call about a person, with the do-not-release list applied."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fieldhouse.core.database import match_any_id
from fieldhouse.core.text import has_same_words
from fieldhouse.health.contacts import list_contacts
from fieldhouse.health.models import ContactLink
from fieldhouse.health.restrictions import is_named_by
from fieldhouse.households.models import Person, PickupRestriction, Relationship
from fieldhouse.households.queries import SELECT_MEMBERS, is_current_adult

_requested = aliased(Person)
_SELECT_HOUSEHOLD_IDS = select(_requested.household_id).where(
    match_any_id(_requested.id, "person_ids")
)
# Everyone in the requested people's households, with a row for each entry of their lists.
_SELECT_HOUSEHOLDS = (
    SELECT_MEMBERS.add_columns(PickupRestriction)
    .outerjoin(PickupRestriction, PickupRestriction.person_id == Person.id)
    .where(Person.household_id.in_(_SELECT_HOUSEHOLD_IDS))
    .order_by(PickupRestriction.created_at, PickupRestriction.name, PickupRestriction.id)
)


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
    session: AsyncSession, person_ids: Collection[UUID]
) -> dict[UUID, Caregivers]:
    """Return the caregivers of each of `person_ids` by person id, in two statements."""
    rows = await session.execute(_SELECT_HOUSEHOLDS, {"person_ids": list(person_ids)})
    members: dict[UUID, Person] = {}
    adults: defaultdict[UUID, list[Person]] = defaultdict(list)
    restrictions: defaultdict[UUID, list[PickupRestriction]] = defaultdict(list)
    for member, timezone, restriction in rows:
        if member.id not in members and is_current_adult(member, timezone):
            adults[member.household_id].append(member)
        members[member.id] = member
        if restriction is not None:
            restrictions[member.id].append(restriction)
    links: defaultdict[UUID, list[ContactLink]] = defaultdict(list)
    for link in await list_contacts(session, person_ids):
        links[link.person_id].append(link)
    return {
        person.id: _build_caregivers(
            person, adults[person.household_id], links[person.id], restrictions[person.id]
        )
        for person in (members[person_id] for person_id in person_ids)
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
