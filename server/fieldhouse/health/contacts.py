"""Emergency contacts and authorized pickups. The API's contact id is that of a ContactLink."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from fieldhouse.auth.principal import Principal
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.core.text import fold_text, has_same_words
from fieldhouse.core.versioning import ensure_current_version
from fieldhouse.health.contact_identities import ContactIdentity
from fieldhouse.health.models import Contact, ContactLink
from fieldhouse.households.models import Person
from fieldhouse.households.queries import lock_persons

MAX_CONTACTS_PER_PERSON = 20

_SELECT_LINKS = select(ContactLink).options(
    joinedload(ContactLink.contact, innerjoin=True).joinedload(Contact.adult)
)
_SELECT_PERSON_LINKS = _SELECT_LINKS.where(match_any_id(ContactLink.person_id, "person_ids"))


@dataclass(frozen=True, kw_only=True)
class Rights:
    is_emergency: bool
    is_pickup: bool


NO_RIGHTS = Rights(is_emergency=False, is_pickup=False)


@dataclass(frozen=True, kw_only=True)
class ContactDetails:
    identity: ContactIdentity
    relationship: str
    rights: Rights

    def __post_init__(self) -> None:
        if self.rights == NO_RIGHTS:
            raise InvalidInputError(
                {"isPickup": _("Choose emergency contact, authorized pickup or both.")}
            )


def has_same_terms(first: ContactLink, second: ContactLink) -> bool:
    return first.relationship == second.relationship and _get_rights(first) == _get_rights(second)


async def list_contacts(session: AsyncSession, person_ids: Collection[UUID]) -> list[ContactLink]:
    """Return the links of `person_ids` by name, with their contacts loaded."""
    links = await session.scalars(_SELECT_PERSON_LINKS, {"person_ids": list(person_ids)})
    return sorted(links, key=lambda link: (fold_text(link.name), link.id))


async def get_contact(session: AsyncSession, principal: Principal, link_id: UUID) -> ContactLink:
    link = await session.scalar(_SELECT_LINKS.where(ContactLink.id == link_id))
    if link is None or link.person_id not in principal.managed_person_ids:
        raise NotFoundError
    return link


async def add_contact(
    session: AsyncSession,
    principal: Principal,
    *,
    person_id: UUID,
    details: ContactDetails,
    other_rights: Mapping[UUID, Rights],
) -> ContactLink:
    """Link the adult to `person_id` and the keys of `other_rights`. No right is taken away."""
    rights_by_person_id = {**other_rights, person_id: details.rights}
    contacts = await _lock_contacts(session, principal, rights_by_person_id, details.identity)
    contact = next(filter(details.identity.matches, contacts), None)
    if contact is None:
        contact = _create_contact(session, principal, details.identity)
    else:
        contact.increment_version()
    for linked_id, rights in rights_by_person_id.items():
        if rights != NO_RIGHTS:
            link = _get_or_add_link(contact, linked_id, details.relationship, contacts)
            link.relationship = details.relationship
            link.is_emergency |= rights.is_emergency
            link.is_pickup |= rights.is_pickup
    await session.flush()
    return next(link for link in contact.links if link.person_id == person_id)


async def update_contact(
    session: AsyncSession,
    principal: Principal,
    *,
    link_id: UUID,
    details: ContactDetails,
    shared_person_ids: Collection[UUID] | None,
    other_rights: Mapping[UUID, Rights],
    expected_version: int | None = None,
) -> None:
    """Update the contact and the link `link_id`.

    `shared_person_ids`, unless None, replaces the people who share the link's terms.
    `other_rights` sets the rights of single people, and NO_RIGHTS removes their link.
    """
    person_ids = {*other_rights, *(shared_person_ids or ())}
    contacts = await _lock_contacts(session, principal, person_ids, details.identity)
    contact, edited_link = _get_locked_link(contacts, principal, link_id, expected_version)
    managed_links = [
        link for link in contact.links if link.person_id in principal.managed_person_ids
    ]
    rights_by_person_id = {link.person_id: _get_rights(link) for link in managed_links}
    if shared_person_ids is not None:
        rights_by_person_id |= {
            link.person_id: NO_RIGHTS for link in managed_links if has_same_terms(link, edited_link)
        } | dict.fromkeys(shared_person_ids, details.rights)
    rights_by_person_id |= {**other_rights, edited_link.person_id: details.rights}

    contact.increment_version()
    if not details.identity.matches(contact):
        contact = _change_identity(session, principal, contact, details.identity, contacts)
    previous_relationship = edited_link.relationship
    for person_id, rights in rights_by_person_id.items():
        if rights == NO_RIGHTS:
            _remove_links(contact, [person_id])
            continue
        link = _get_or_add_link(contact, person_id, details.relationship, contacts)
        link.is_emergency, link.is_pickup = rights.is_emergency, rights.is_pickup
        if link.relationship == previous_relationship:
            link.relationship = details.relationship
    await _delete_unlinked_contacts(session, principal.household_id)


async def delete_contact(
    session: AsyncSession,
    principal: Principal,
    *,
    link_id: UUID,
    other_person_ids: Collection[UUID] = (),
    expected_version: int | None = None,
) -> None:
    """Remove the link `link_id` and the same contact's links to `other_person_ids`."""
    contacts = await _lock_contacts(session, principal, other_person_ids)
    contact, link = _get_locked_link(contacts, principal, link_id, expected_version)
    contact.increment_version()
    _remove_links(contact, {link.person_id, *other_person_ids})
    await _delete_unlinked_contacts(session, principal.household_id)


async def delete_member_contacts(
    session: AsyncSession, *, household_id: UUID, persons: Collection[Person]
) -> None:
    """Delete the contacts of `persons`, who are leaving, and those that describe one of them."""
    person_ids = {person.id for person in persons}
    for contact in await _list_household_contacts(session, household_id):
        if any(has_same_words(contact.name, person.full_name) for person in persons):
            contact.links.clear()
        _remove_links(contact, person_ids)
    await _delete_unlinked_contacts(session, household_id)


def _get_rights(link: ContactLink) -> Rights:
    return Rights(is_emergency=link.is_emergency, is_pickup=link.is_pickup)


async def _list_household_contacts(session: AsyncSession, household_id: UUID) -> list[Contact]:
    contacts = await session.scalars(
        select(Contact)
        .filter_by(household_id=household_id)
        .options(joinedload(Contact.adult), selectinload(Contact.links))
        .execution_options(populate_existing=True)
    )
    return list(contacts)


async def _lock_contacts(
    session: AsyncSession,
    principal: Principal,
    person_ids: Collection[UUID],
    identity: ContactIdentity | None = None,
) -> list[Contact]:
    """Lock the household's persons and return its contacts.

    Raise NotFoundError if one of `person_ids`, or the adult of `identity`, has been removed.
    """
    member_ids = await session.scalars(
        select(Person.id).filter_by(household_id=principal.household_id)
    )
    members = await lock_persons(session, list(member_ids))
    adult_ids = [identity.adult.id] if identity and identity.adult else []
    if any(members[person_id].removed_at for person_id in (*person_ids, *adult_ids)):
        raise NotFoundError
    return await _list_household_contacts(session, principal.household_id)


def _get_locked_link(
    contacts: Sequence[Contact], principal: Principal, link_id: UUID, expected_version: int | None
) -> tuple[Contact, ContactLink]:
    for contact in contacts:
        for link in contact.links:
            if link.id == link_id and link.person_id in principal.managed_person_ids:
                ensure_current_version(contact, expected_version)
                return contact, link
    raise NotFoundError


def _create_contact(
    session: AsyncSession, principal: Principal, identity: ContactIdentity
) -> Contact:
    contact = Contact(household_id=principal.household_id, links=[])
    identity.apply_to(contact)
    session.add(contact)
    return contact


def _change_identity(
    session: AsyncSession,
    principal: Principal,
    contact: Contact,
    identity: ContactIdentity,
    contacts: Sequence[Contact],
) -> Contact:
    """Return the contact that has `identity` and the caller's links of `contact`.

    Links to people whom the caller does not manage keep the previous adult. A new name would
    otherwise grant a right over them.
    """
    links = [link for link in contact.links if link.person_id in principal.managed_person_ids]
    target = next(filter(identity.matches, contacts), None)
    if target is None and len(links) == len(contact.links):
        identity.apply_to(contact)
        return contact
    target = target or _create_contact(session, principal, identity)
    if {link.person_id for link in links} & {link.person_id for link in target.links}:
        raise ConflictError(
            "duplicate_contact", _("A contact with this name and phone is already listed.")
        )
    for link in links:
        contact.links.remove(link)
        target.links.append(link)
    return target


def _get_or_add_link(
    contact: Contact, person_id: UUID, relationship: str, contacts: Sequence[Contact]
) -> ContactLink:
    """Return the person's link to `contact`. The caller gives a new link its rights."""
    for link in contact.links:
        if link.person_id == person_id:
            return link
    link_count = sum(link.person_id == person_id for other in contacts for link in other.links)
    if link_count >= MAX_CONTACTS_PER_PERSON:
        raise ConflictError(
            "too_many_contacts",
            _(
                "Each person can have up to {limit} contacts. Remove one first.",
                limit=MAX_CONTACTS_PER_PERSON,
            ),
        )
    link = ContactLink(
        person_id=person_id, relationship=relationship, is_emergency=False, is_pickup=False
    )
    contact.links.append(link)
    return link


def _remove_links(contact: Contact, person_ids: Collection[UUID]) -> None:
    contact.links = [link for link in contact.links if link.person_id not in person_ids]


async def _delete_unlinked_contacts(session: AsyncSession, household_id: UUID) -> None:
    await session.flush()
    await session.execute(
        delete(Contact).where(Contact.household_id == household_id, ~Contact.links.any())
    )
