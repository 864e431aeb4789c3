"""Creation of households, and changes to the people in them."""

from collections.abc import Iterable
from dataclasses import asdict, dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.households.ages import is_minor
from fieldhouse.households.models import Household, MembershipStatus, Person, Relationship
from fieldhouse.households.names import format_full_name, has_same_name
from fieldhouse.households.numbers import generate_household_number, generate_member_number
from fieldhouse.households.queries import lock_household

_MINOR_MESSAGES = {
    Relationship.SELF: _("The head of a household must be an adult."),
    Relationship.SPOUSE: _("A spouse or partner must be an adult."),
}


@dataclass(frozen=True, kw_only=True)
class PersonDetails:
    first_name: str
    last_name: str
    date_of_birth: date
    relationship: Relationship
    gender: str | None = None

    @property
    def full_name(self) -> str:
        return format_full_name(self.first_name, self.last_name)


async def create_household(
    session: AsyncSession,
    *,
    name: str,
    branch_id: UUID,
    membership_type_id: UUID,
    membership_status: MembershipStatus = MembershipStatus.ACTIVE,
    number: str | None = None,
) -> Household:
    """Create an empty household. Its first person must be the head (Relationship.SELF)."""
    household = Household(
        number=number or await generate_household_number(session),
        name=name,
        branch_id=branch_id,
        membership_type_id=membership_type_id,
        membership_status=membership_status,
    )
    session.add(household)
    await session.flush()
    return household


def validate_date_of_birth(details: PersonDetails, *, stored: Person | None, timezone: str) -> None:
    """A head or spouse must be an adult: a minor is a dependent, whose records others can read.

    A `stored` minor head or spouse stays editable while their date and relationship are unchanged.
    """
    today = get_current_date(timezone)
    if details.date_of_birth > today:
        raise InvalidInputError({"dateOfBirth": _("A date of birth can't be in the future.")})
    is_unchanged = (
        stored is not None
        and stored.date_of_birth == details.date_of_birth
        and stored.relationship == details.relationship
    )
    message = _MINOR_MESSAGES.get(details.relationship)
    if message and is_minor(details.date_of_birth, today) and not is_unchanged:
        raise InvalidInputError({"dateOfBirth": message})


def _validate_details(details: PersonDetails, household: Household, stored: Person | None) -> None:
    is_head = household.primary_person_id == (stored.id if stored else None)
    if is_head != (details.relationship == Relationship.SELF):
        raise InvalidInputError({"relationship": _("A household has exactly one head.")})
    validate_date_of_birth(details, stored=stored, timezone=household.branch.timezone)


def is_same_person(first: Person | PersonDetails, second: Person | PersonDetails) -> bool:
    return first.date_of_birth == second.date_of_birth and has_same_name(first, second)


def ensure_not_duplicate(details: PersonDetails, members: Iterable[Person | PersonDetails]) -> None:
    if any(is_same_person(details, member) for member in members):
        raise ConflictError(
            "duplicate_person",
            _("Someone with this name and date of birth is already in the household."),
        )


def _ensure_below_size_limit(household: Household, member_count: int) -> None:
    membership_type = household.membership_type
    if member_count >= membership_type.max_household_size:
        raise ConflictError(
            "household_full",
            _(
                "The {membership} membership has reached its limit of {limit}. "
                "Contact the branch to change it.",
                membership=membership_type.name,
                limit=membership_type.max_household_size,
            ),
        )


def get_next_color_index(persons: Iterable[Person]) -> int:
    """`persons` includes removed people, because past registrations still show their color."""
    return max((person.color_index for person in persons), default=-1) + 1


def _get_details(person: Person) -> PersonDetails:
    return PersonDetails(
        first_name=person.first_name,
        last_name=person.last_name,
        date_of_birth=person.date_of_birth,
        relationship=person.relationship,
        gender=person.gender,
    )


async def _list_members(session: AsyncSession, household_id: UUID) -> list[Person]:
    members = await session.scalars(
        select(Person).where(Person.household_id == household_id, Person.removed_at.is_(None))
    )
    return list(members)


async def add_person(
    session: AsyncSession,
    *,
    household_id: UUID,
    details: PersonDetails,
    member_number: str | None = None,
) -> Person:
    """Add a person within the membership type's size limit. The first one becomes the head."""
    household = await lock_household(session, household_id)
    is_head = household.primary_person_id is None
    _validate_details(details, household, None)
    persons = list(await session.scalars(select(Person).where(Person.household_id == household_id)))
    members = [person for person in persons if person.removed_at is None]
    ensure_not_duplicate(details, members)
    _ensure_below_size_limit(household, len(members))

    person = Person(
        household=household,
        member_number=member_number or await generate_member_number(session),
        color_index=get_next_color_index(persons),
        **asdict(details),
    )
    session.add(person)
    await session.flush()
    if is_head:
        household.primary_person_id = person.id
    return person


async def get_or_add_person(
    session: AsyncSession, *, household_id: UUID, details: PersonDetails
) -> Person:
    """Return the member with exactly these `details`, or add one, so that a retry succeeds."""
    await lock_household(session, household_id)
    for member in await _list_members(session, household_id):
        if _get_details(member) == details:
            return member
    return await add_person(session, household_id=household_id, details=details)


async def update_person(
    session: AsyncSession,
    *,
    person: Person,
    details: PersonDetails,
    expected_version: int | None = None,
) -> None:
    household = await lock_household(session, person.household_id)
    await lock_for_edit(session, person, expected_version)
    _validate_details(details, household, person)
    # Skipped for an unchanged identity, so that stored duplicates stay editable.
    if not is_same_person(details, person):
        ensure_not_duplicate(details, await _list_members(session, household.id))
    for name, value in asdict(details).items():
        setattr(person, name, value)
