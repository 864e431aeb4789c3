"""Warnings that someone in a sale may already be a member."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from fieldhouse.admin.core.context import AdminContext
from fieldhouse.admin.core.urls import build_record_url
from fieldhouse.auth.models import User
from fieldhouse.households.members import PersonDetails, is_same_person
from fieldhouse.households.models import Household, Person

_SELECT_PERSONS = (
    select(Person)
    .options(joinedload(Person.household).joinedload(Household.branch))
    .where(Person.removed_at.is_(None))
    .order_by(Person.member_number)
)


@dataclass(frozen=True)
class DuplicateWarning:
    text: str
    # A label and a URL.
    link: tuple[str, str] | None = None


async def list_duplicate_warnings(
    context: AdminContext, people: Sequence[PersonDetails], email: str | None
) -> list[DuplicateWarning]:
    has_same_birth_date = Person.date_of_birth.in_([item.date_of_birth for item in people])
    warnings = [
        _build_warning(context, person, f"the same name and date of birth as {details.full_name}")
        for person in await context.session.scalars(_SELECT_PERSONS.where(has_same_birth_date))
        for details in people
        if is_same_person(details, person)
    ]
    if email:
        login_person_ids = select(User.person_id).where(User.email == email)
        has_same_email = or_(Person.email == email, Person.id.in_(login_person_ids))
        persons = await context.session.scalars(_SELECT_PERSONS.where(has_same_email))
        warnings += [_build_warning(context, person, f"the email {email}") for person in persons]
    return warnings


def _build_warning(context: AdminContext, person: Person, match: str) -> DuplicateWarning:
    household = person.household
    if not context.has_branch(household.branch_id):
        return DuplicateWarning(f"A member at {household.branch} has {match}.")
    return DuplicateWarning(
        f"{person} in the household {household} has {match}.",
        ("Open household", build_record_url("households", household.id)),
    )
