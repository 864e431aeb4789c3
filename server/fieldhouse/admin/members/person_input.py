"""Application of a PersonForm through the household services."""

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.members.forms import PersonForm
from fieldhouse.auth.address_corrections import apply_address_corrections
from fieldhouse.auth.users import normalize_email
from fieldhouse.core.phones import normalize_phone
from fieldhouse.core.uniqueness import ensure_unique
from fieldhouse.households.members import PersonDetails, add_person, update_person
from fieldhouse.households.models import Household, Person, Relationship


async def add_person_from_form(
    session: AsyncSession, form: PersonForm, household: Household
) -> Person:
    person = await add_person(session, household_id=household.id, details=_read_details(form))
    await _apply_contact_fields(session, form, person)
    return person


async def update_person_from_form(session: AsyncSession, form: PersonForm, person: Person) -> None:
    await update_person(session, person=person, details=_read_details(form))
    old_email = person.email
    await _apply_contact_fields(session, form, person)
    if old_email and old_email != person.email:
        await apply_address_corrections(session, old_emails_by_person_id={person.id: old_email})


def _read_details(form: PersonForm) -> PersonDetails:
    return PersonDetails(
        first_name=form.first_name.data,
        last_name=form.last_name.data,
        date_of_birth=form.date_of_birth.data,
        relationship=form.data.get("relationship", Relationship.SELF),
        gender=form.gender.data or None,
    )


async def _apply_contact_fields(session: AsyncSession, form: PersonForm, person: Person) -> None:
    member_number = form.member_number.data
    if member_number not in ("", person.member_number):
        await ensure_unique(session, Person.member_number, member_number, excluded_id=person.id)
        person.member_number = member_number
    timezone = person.household.branch.timezone
    person.email = normalize_email(form.email.data) if form.email.data else None
    person.phone = normalize_phone(form.phone.data, timezone=timezone) if form.phone.data else None
