from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.household_access import ensure_persons_are_managed
from fieldhouse.auth.household_invitations import get_login_status
from fieldhouse.auth.models import User
from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.health.caregivers import get_caregivers
from fieldhouse.health.contacts import list_contacts
from fieldhouse.health.immunizations import list_immunizations
from fieldhouse.health.models import ContactLink
from fieldhouse.health.records import get_health_records
from fieldhouse.health.responses import build_contact_response
from fieldhouse.health.schemas import KnownAdult
from fieldhouse.households.ages import calculate_age, is_minor
from fieldhouse.households.models import Person
from fieldhouse.households.photos import get_photo_uris
from fieldhouse.households.queries import list_adults, list_persons
from fieldhouse.households.schemas import HouseholdResponse, PersonDetailResponse, PersonResponse


def _build_person_response(
    person: Person, contacts: list[ContactLink], timezone: str
) -> PersonResponse:
    today = get_current_date(timezone)
    return PersonResponse(
        id=person.id,
        first_name=person.first_name,
        last_name=person.last_name,
        color_index=person.color_index,
        household_id=person.household_id,
        member_number=person.member_number,
        date_of_birth=person.date_of_birth,
        age=calculate_age(person.date_of_birth, today),
        is_minor=is_minor(person.date_of_birth, today),
        relationship=person.relationship,
        gender=person.gender,
        has_emergency_contact=any(
            contact.person_id == person.id and contact.is_emergency for contact in contacts
        ),
    )


async def build_household_response(
    session: AsyncSession, principal: Principal
) -> HouseholdResponse:
    persons = await list_persons(session, principal.managed_person_ids)
    contacts = await list_contacts(session, principal.managed_person_ids)
    household = persons[0].household
    max_size = household.membership_type.max_household_size
    return HouseholdResponse(
        id=household.id,
        number=household.number,
        name=household.name,
        primary_person_id=household.primary_person_id,
        branch=await session.get_one(Branch, household.branch_id),
        membership_type=household.membership_type.name,
        membership_status=household.membership_status,
        max_size=max_size,
        can_add_person=principal.is_household_head and len(persons) < max_size,
        persons=[
            _build_person_response(person, contacts, principal.timezone) for person in persons
        ],
    )


async def _list_siblings(
    session: AsyncSession, principal: Principal, person: Person
) -> list[Person]:
    today = get_current_date(principal.timezone)
    if not is_minor(person.date_of_birth, today):
        return []
    others = await list_persons(session, principal.managed_person_ids - {person.id})
    return [other for other in others if is_minor(other.date_of_birth, today)]


async def _list_known_adults(
    session: AsyncSession, person: Person, managed_links: list[ContactLink]
) -> list[KnownAdult]:
    linked_contacts = [link.contact for link in managed_links if link.person_id == person.id]
    household_adults = [
        KnownAdult(
            adult_person_id=adult.id,
            name=adult.full_name,
            phone=adult.phone,
            relationship=None,
            is_linked=any(contact.adult is adult for contact in linked_contacts),
        )
        for adult in await list_adults(session, [person.household_id])
        if adult is not person
    ]
    links_by_contact = {link.contact: link for link in managed_links if not link.contact.adult}
    return household_adults + [
        KnownAdult(
            adult_person_id=None,
            name=contact.name,
            phone=contact.phone,
            relationship=link.relationship,
            is_linked=contact in linked_contacts,
        )
        for contact, link in links_by_contact.items()
    ]


async def build_person_detail_response(
    session: AsyncSession, principal: Principal, person_id: UUID
) -> PersonDetailResponse:
    person = await session.get_one(Person, person_id)
    siblings = await _list_siblings(session, principal, person)
    contacts = await list_contacts(session, principal.managed_person_ids)
    caregivers = (await get_caregivers(session, [person_id]))[person_id]
    health_records = await get_health_records(session, [person_id])
    can_book_for_dependents = await session.scalar(
        select(User.can_book_for_dependents).where(User.person_id == person_id)
    )
    is_protected = person_id in principal.protected_person_ids
    can_edit = principal.is_household_head and not is_protected
    can_edit_other = can_edit and person_id != principal.person_id
    return PersonDetailResponse(
        **dict(_build_person_response(person, contacts, principal.timezone)),
        can_book_for_dependents=can_book_for_dependents if can_edit_other else None,
        version=person.version,
        can_edit=can_edit,
        can_remove=can_edit_other,
        can_change_photo=not is_protected,
        login_status=await get_login_status(session, principal, person),
        photo_uri=(await get_photo_uris(session, [person_id])).get(person_id),
        siblings=siblings,
        health=health_records[person_id],
        contacts=[
            build_contact_response(link, contacts, is_restricted=link not in caregivers.contacts)
            for link in contacts
            if link.person_id == person_id
        ],
        known_adults=await _list_known_adults(session, person, contacts),
        pickup_adults=caregivers.pickup_adults,
        pickup_restrictions=caregivers.restrictions,
        is_phone_missing=caregivers.is_phone_missing,
        immunizations=await list_immunizations(session, [person_id]),
    )


async def load_person_response(
    session: AsyncSession, principal: Principal, person_id: UUID
) -> PersonDetailResponse:
    ensure_persons_are_managed(principal, [person_id])
    return await build_person_detail_response(session, principal, person_id)
