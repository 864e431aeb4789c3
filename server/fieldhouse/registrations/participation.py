"""Whether a person can take part: eligibility, an existing registration and overlapping times."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.eligibility import RuleViolation, find_eligibility_violation
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.memberships.access import find_dues_violations
from fieldhouse.registrations.lifecycle import get_effective_state
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import (
    CURRENT_TIME,
    HAS_OPEN_OFFER,
    IS_CONFIRMED_OR_HELD,
    IS_WAITING,
)
from fieldhouse.registrations.states import INACTIVE_STATES, WAITLIST_STATES

ALREADY_WAITLISTED = RuleViolation("already_waitlisted", _("Already on the waitlist."))
ALREADY_REGISTERED = RuleViolation("already_registered", _("Already signed up."))

# MATERIALIZED makes PostgreSQL read the people's occurrences once. Otherwise it reads them, or the
# whole calendar, again for each occurrence of the requested offering.
_booked = (
    select(
        Participant.person_id, Participant.registration_id, Occurrence.starts_at, Occurrence.ends_at
    )
    .join(Occurrence, Occurrence.offering_id == Participant.offering_id)
    .where(
        Participant.person_id.in_(bindparam("person_ids")),
        Participant.offering_id != bindparam("offering_id"),
        Occurrence.cancelled_at.is_(None),
    )
    .cte("booked")
    .prefix_with("MATERIALIZED")
)

_SELECT_OVERLAPS = (
    select(
        _booked.c.person_id,
        Offering.title,
        Offering.branch_id,
        _booked.c.starts_at,
        Branch.timezone,
    )
    .join_from(_booked, Registration, Registration.id == _booked.c.registration_id)
    .join(Registration.offering)
    .join(Offering.branch)
    .join(
        Occurrence,
        and_(Occurrence.starts_at < _booked.c.ends_at, _booked.c.starts_at < Occurrence.ends_at),
    )
    .where(
        Occurrence.offering_id == bindparam("offering_id"),
        Occurrence.cancelled_at.is_(None),
    )
    .order_by(_booked.c.starts_at)
)
# Rentals never match: they are requested or approved.
_SELECT_BOOKING_OVERLAPS = _SELECT_OVERLAPS.where(IS_CONFIRMED_OR_HELD)
_SELECT_WAITLIST_OVERLAPS = _SELECT_OVERLAPS.where(
    or_(IS_WAITING, HAS_OPEN_OFFER), Offering.starts_at > CURRENT_TIME
)

SELECT_REGISTRATIONS = (
    select(Registration)
    .options(joinedload(Registration.participants))
    .execution_options(populate_existing=True)
)
_SELECT_HOUSEHOLD_REGISTRATIONS = SELECT_REGISTRATIONS.where(
    Registration.offering_id == bindparam("offering_id"),
    Registration.household_id == bindparam("household_id"),
)


async def list_household_registrations(
    session: AsyncSession, *, offering_id: UUID, household_id: UUID
) -> list[Registration]:
    """Return the household's registrations for one offering, in any state, with participants."""
    registrations = await session.scalars(
        _SELECT_HOUSEHOLD_REGISTRATIONS, {"offering_id": offering_id, "household_id": household_id}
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
    overlaps = await find_overlap_violations(
        session, offering, [person.id for person in persons], is_for_front_desk=is_for_front_desk
    )
    dues_violations = await find_dues_violations(
        session,
        [person.household for person in persons],
        # A paid registration stays through a hold or a cancellation, so its date does not matter.
        covered_on=offering.start_date if offering.is_free else None,
    )
    violations = {}
    for person in persons:
        violation = (
            _find_duplicate_violation(person, existing_registrations)
            or find_eligibility_violation(offering, person)
            or dues_violations.get(person.household_id)
            or overlaps.get(person.id)
        )
        if violation is not None:
            violations[person.id] = violation
    return violations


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


async def find_overlap_violations(
    session: AsyncSession,
    offering: Offering,
    person_ids: Sequence[UUID],
    *,
    is_for_front_desk: bool = False,
) -> dict[UUID, RuleViolation]:
    """For the front desk, a message names only a booking at the branch of `offering`."""
    rows = await session.execute(
        _SELECT_BOOKING_OVERLAPS, {"offering_id": offering.id, "person_ids": person_ids}
    )
    violations: dict[UUID, RuleViolation] = {}
    for row in rows:
        start_time = format_date_time(row.starts_at, row.timezone)
        message = _("This overlaps with {title} ({time}).", title=row.title, time=start_time)
        if is_for_front_desk and row.branch_id != offering.branch_id:
            message = _("This overlaps with a booking at another branch.")
        violations.setdefault(row.person_id, RuleViolation("schedule_conflict", message))
    return violations


async def find_waitlist_warnings(
    session: AsyncSession, offering: Offering, persons: Collection[Person]
) -> dict[UUID, str]:
    """Return a warning for each person with a waitlist entry that `offering` overlaps, by id."""
    first_names = {person.id: person.first_name for person in persons}
    rows = await session.execute(
        _SELECT_WAITLIST_OVERLAPS, {"offering_id": offering.id, "person_ids": list(first_names)}
    )
    warnings: dict[UUID, str] = {}
    for row in rows:
        warning = _(
            "{name} is on the waitlist for {title} ({time}), which overlaps. "
            "With this booking, {name} can't get a spot there.",
            name=first_names[row.person_id],
            title=row.title,
            time=format_date_time(row.starts_at, row.timezone),
        )
        warnings.setdefault(row.person_id, str(warning))
    return warnings
