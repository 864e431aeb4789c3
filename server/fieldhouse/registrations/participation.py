"""Whether a person can take part: eligibility, an existing registration and overlapping times."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.catalog.eligibility import RuleViolation, find_eligibility_violation
from fieldhouse.catalog.models import Offering
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.memberships.access import find_dues_violations
from fieldhouse.registrations.lifecycle import get_effective_state
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.overlaps import find_overlap_violations
from fieldhouse.registrations.states import INACTIVE_STATES, WAITLIST_STATES

ALREADY_WAITLISTED = RuleViolation("already_waitlisted", _("Already on the waitlist."))
ALREADY_REGISTERED = RuleViolation("already_registered", _("Already signed up."))

SELECT_REGISTRATIONS = (
    select(Registration)
    .options(joinedload(Registration.participants))
    .execution_options(populate_existing=True)
)
_SELECT_HOUSEHOLD_REGISTRATIONS = SELECT_REGISTRATIONS.where(
    match_any_id(Registration.offering_id, "offering_ids"),
    match_any_id(Registration.household_id, "household_ids"),
)


async def list_household_registrations(
    session: AsyncSession, *, offering_ids: Collection[UUID], household_id: UUID
) -> list[Registration]:
    return await list_registrations_of_households(
        session, offering_ids=offering_ids, household_ids=[household_id]
    )


async def list_registrations_of_households(
    session: AsyncSession, *, offering_ids: Collection[UUID], household_ids: Collection[UUID]
) -> list[Registration]:
    """Return the households' registrations for the offerings, in any state, with participants."""
    registrations = await session.scalars(
        _SELECT_HOUSEHOLD_REGISTRATIONS,
        {"offering_ids": list(offering_ids), "household_ids": list(household_ids)},
    )
    return list(registrations.unique())


async def find_participation_violations(
    session: AsyncSession,
    offering: Offering,
    persons: Collection[Person],
    *,
    existing_registrations: Sequence[Registration] = (),
    is_for_front_desk: bool = False,
) -> dict[UUID, RuleViolation]:
    """Return the first violation of each person who cannot take part, by person id."""
    violations = await find_violations_by_offering(
        session,
        [offering],
        persons,
        existing_registrations=existing_registrations,
        is_for_front_desk=is_for_front_desk,
    )
    return violations[offering.id]


async def find_violations_by_offering(
    session: AsyncSession,
    offerings: Collection[Offering],
    persons: Collection[Person],
    *,
    existing_registrations: Sequence[Registration] = (),
    replaced_registration_ids: Collection[UUID] = (),
    is_for_front_desk: bool = False,
) -> dict[UUID, dict[UUID, RuleViolation]]:
    """Return each person's first violation, by offering id and then by person id.

    The registrations in `replaced_registration_ids` count neither as duplicates nor as overlaps.
    """
    overlaps = await find_overlap_violations(
        session,
        offerings,
        [person.id for person in persons],
        replaced_registration_ids=replaced_registration_ids,
        is_for_front_desk=is_for_front_desk,
    )
    violations: dict[UUID, dict[UUID, RuleViolation]] = {item.id: {} for item in offerings}
    households = [person.household for person in persons]
    covered_dates = {item.id: get_covered_date(item) for item in offerings}
    dues_violations = {
        day: await find_dues_violations(session, households, covered_on=day)
        for day in set(covered_dates.values())
    }
    for offering in offerings:
        registrations = [
            item
            for item in existing_registrations
            if item.offering_id == offering.id and item.id not in replaced_registration_ids
        ]
        for person in persons:
            violation = find_person_violation(
                offering,
                person,
                registrations=registrations,
                dues_violation=dues_violations[covered_dates[offering.id]].get(person.household_id),
                overlap_violation=overlaps[offering.id].get(person.id),
            )
            if violation is not None:
                violations[offering.id][person.id] = violation
    return violations


def get_covered_date(offering: Offering) -> date | None:
    """Return the date that a participant's membership must cover, if any."""
    # A paid registration stays through a hold or a cancellation, so its date does not matter.
    return offering.start_date if offering.is_free else None


def find_person_violation(
    offering: Offering,
    person: Person,
    *,
    registrations: Sequence[Registration],
    dues_violation: RuleViolation | None,
    overlap_violation: RuleViolation | None,
) -> RuleViolation | None:
    """Return the violation that takes precedence. `registrations` are those for `offering`."""
    return (
        _find_duplicate_violation(person, registrations)
        or find_eligibility_violation(offering, person)
        or dues_violation
        or overlap_violation
    )


async def ensure_participation(
    session: AsyncSession,
    offering: Offering,
    persons: Collection[Person],
    *,
    existing_registrations: Sequence[Registration] = (),
    is_for_front_desk: bool = False,
) -> None:
    """Raise ConflictError naming the first of the locked `persons` who cannot take part."""
    violations = await find_participation_violations(
        session,
        offering,
        persons,
        existing_registrations=existing_registrations,
        is_for_front_desk=is_for_front_desk,
    )
    for person in persons:
        raise_person_violation(person, violations.get(person.id))


def raise_person_violation(person: Person, violation: RuleViolation | None) -> None:
    """Raise ConflictError that names `person`, unless `violation` is None."""
    if violation is not None:
        raise ConflictError(
            violation.code, _("{name}: {reason}", name=person.first_name, reason=violation.message)
        )


def _find_duplicate_violation(
    person: Person, registrations: Sequence[Registration]
) -> RuleViolation | None:
    states = {get_effective_state(item) for item in registrations if person.id in item.person_ids}
    if states & WAITLIST_STATES:
        return ALREADY_WAITLISTED
    if states - INACTIVE_STATES:
        return ALREADY_REGISTERED
    return None
