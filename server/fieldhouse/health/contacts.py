"""Emergency contacts and authorized pickups.

Each person has their own rows. Rows with the same name and phone describe the same adult, which
lets one change apply to siblings too. A change to one of them therefore increments the version of
all of them.
"""

from collections.abc import Collection
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.core.text import has_same_words
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.health.models import Contact
from fieldhouse.households.models import Person
from fieldhouse.households.queries import lock_current_persons, lock_persons

MAX_CONTACTS_PER_PERSON = 20


@dataclass(frozen=True, kw_only=True)
class ContactDetails:
    name: str
    # The result of normalize_phone.
    phone: str
    relationship: str
    is_emergency: bool
    is_pickup: bool

    def __post_init__(self) -> None:
        if not (self.is_emergency or self.is_pickup):
            raise InvalidInputError(
                {"isPickup": _("Choose emergency contact, authorized pickup or both.")}
            )


def is_same_adult(first: Contact, second: Contact | ContactDetails) -> bool:
    return first.phone == second.phone and has_same_words(first.name, second.name)


async def list_contacts(session: AsyncSession, person_ids: Collection[UUID]) -> list[Contact]:
    contacts = await session.scalars(
        select(Contact).where(Contact.person_id.in_(person_ids)).order_by(Contact.name, Contact.id)
    )
    return list(contacts)


async def get_contact(session: AsyncSession, principal: Principal, contact_id: UUID) -> Contact:
    contact = await session.get(Contact, contact_id)
    if contact is None or contact.person_id not in principal.managed_person_ids:
        raise NotFoundError
    return contact


async def _upsert_contact(
    session: AsyncSession, person_id: UUID, details: ContactDetails
) -> Contact:
    """Add the adult to the person's contacts. One who is already there keeps their other role."""
    contacts = await list_contacts(session, [person_id])
    for contact in contacts:
        if is_same_adult(contact, details):
            contact.relationship = details.relationship
            contact.is_emergency |= details.is_emergency
            contact.is_pickup |= details.is_pickup
            return contact
    if len(contacts) >= MAX_CONTACTS_PER_PERSON:
        raise ConflictError(
            "too_many_contacts",
            _(
                "Each person can have up to {limit} contacts. Remove one first.",
                limit=MAX_CONTACTS_PER_PERSON,
            ),
        )
    contact = Contact(person_id=person_id, **asdict(details))
    session.add(contact)
    await session.flush()
    return contact


async def add_contact(
    session: AsyncSession,
    *,
    person_id: UUID,
    details: ContactDetails,
    other_person_ids: Collection[UUID] = (),
) -> Contact:
    await lock_current_persons(session, {person_id, *other_person_ids})
    for other_person_id in other_person_ids:
        await _upsert_contact(session, other_person_id, details)
    return await _upsert_contact(session, person_id, details)


async def _begin_edit(
    session: AsyncSession, contact: Contact, expected_version: int | None
) -> None:
    """Lock the household's persons, check `expected_version` and increment each copy's version."""
    person = await session.get_one(Person, contact.person_id)
    member_ids = list(
        await session.scalars(select(Person.id).filter_by(household_id=person.household_id))
    )
    await lock_persons(session, member_ids)
    await lock_for_edit(session, contact, expected_version)
    for other in await list_contacts(session, member_ids):
        if is_same_adult(other, contact):
            other.increment_version()


async def update_contact(
    session: AsyncSession,
    *,
    contact: Contact,
    details: ContactDetails,
    other_person_ids: Collection[UUID] = (),
    expected_version: int | None = None,
) -> None:
    """Update `contact`, and update or add the same adult for each of `other_person_ids`."""
    await _begin_edit(session, contact, expected_version)
    person_ids = {contact.person_id, *other_person_ids}
    await lock_current_persons(session, person_ids)
    contacts = await list_contacts(session, person_ids)
    copies = [other for other in contacts if is_same_adult(other, contact)]
    updated_person_ids = {copy.person_id for copy in copies}
    for other in contacts:
        if other in copies:
            for name, value in asdict(details).items():
                setattr(other, name, value)
        elif other.person_id in updated_person_ids and is_same_adult(other, details):
            raise ConflictError(
                "duplicate_contact", _("A contact with this name and phone is already listed.")
            )
    for person_id in person_ids - updated_person_ids:
        await _upsert_contact(session, person_id, details)


async def delete_contact(
    session: AsyncSession,
    *,
    contact: Contact,
    other_person_ids: Collection[UUID] = (),
    expected_version: int | None = None,
) -> None:
    """Delete `contact`, and the same adult from the contacts of `other_person_ids`."""
    await _begin_edit(session, contact, expected_version)
    person_ids = {contact.person_id, *other_person_ids}
    await lock_current_persons(session, person_ids)
    for other in await list_contacts(session, person_ids):
        if is_same_adult(other, contact):
            await session.delete(other)
