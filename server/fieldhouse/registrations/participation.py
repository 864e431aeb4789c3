"""Whether a person can take part: eligibility, an existing registration and overlapping times."""

from collections.abc import Collection, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.eligibility import RuleViolation, find_eligibility_violation
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.database import match_any_id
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
_OVERLAP_AT_OTHER_BRANCH = RuleViolation(
    "schedule_conflict", _("This overlaps with a booking at another branch.")
)

_requested = aliased(Occurrence)
_FIRST_REQUESTED_START = (
    select(func.min(_requested.starts_at))
    .where(match_any_id(_requested.offering_id, "offering_ids"))
    .scalar_subquery()
)

# MATERIALIZED makes PostgreSQL read the people's occurrences once. Otherwise it reads them, or the
# whole calendar, again for each occurrence of the requested offering.
_booked = (
    select(
        Participant.person_id,
        Participant.registration_id,
        Participant.offering_id,
        Occurrence.starts_at,
        Occurrence.ends_at,
    )
    .join(Offering, Offering.id == Participant.offering_id)
    .join(Offering.occurrences)
    .where(
        match_any_id(Participant.person_id, "person_ids"),
        Participant.is_active,
        Offering.ends_at > _FIRST_REQUESTED_START,
        Occurrence.cancelled_at.is_(None),
    )
    .cte("booked")
    .prefix_with("MATERIALIZED")
)

_SELECT_OVERLAPS = (
    select(
        Occurrence.offering_id,
        _booked.c.person_id,
        _booked.c.registration_id,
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
        match_any_id(Occurrence.offering_id, "offering_ids"),
        Occurrence.offering_id != _booked.c.offering_id,
        Occurrence.cancelled_at.is_(None),
    )
    .order_by(_booked.c.starts_at)
)
# Rentals never match: they are requested or approved.
_SELECT_BOOKING_OVERLAPS = _SELECT_OVERLAPS.where(IS_CONFIRMED_OR_HELD)
_IS_OPEN_WAITLIST_ENTRY = and_(
    or_(IS_WAITING, HAS_OPEN_OFFER), Offering.registration_closes_at > CURRENT_TIME
)
_SELECT_BOOKING_AND_WAITLIST_OVERLAPS = _SELECT_OVERLAPS.add_columns(
    IS_CONFIRMED_OR_HELD.label("is_booked"), _IS_OPEN_WAITLIST_ENTRY.label("is_waitlisted")
).where(or_(IS_CONFIRMED_OR_HELD, _IS_OPEN_WAITLIST_ENTRY))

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


async def find_overlap_violations(
    session: AsyncSession,
    offerings: Collection[Offering],
    person_ids: Sequence[UUID],
    *,
    replaced_registration_ids: Collection[UUID] = (),
    is_for_front_desk: bool = False,
) -> dict[UUID, dict[UUID, RuleViolation]]:
    """Return the violations by offering id and then by person id.

    For the front desk, a message names only a booking at the branch of the requested offering.
    """
    branch_ids = {offering.id: offering.branch_id for offering in offerings}
    rows = await session.execute(
        _SELECT_BOOKING_OVERLAPS, {"offering_ids": list(branch_ids), "person_ids": person_ids}
    )
    violations: dict[UUID, dict[UUID, RuleViolation]] = {item.id: {} for item in offerings}
    for row in rows:
        if row.registration_id in replaced_registration_ids:
            continue
        is_hidden = is_for_front_desk and row.branch_id != branch_ids[row.offering_id]
        violation = _OVERLAP_AT_OTHER_BRANCH if is_hidden else _build_overlap_violation(row)
        violations[row.offering_id].setdefault(row.person_id, violation)
    return violations


def _build_overlap_violation(overlap: Row[*tuple[Any, ...]]) -> RuleViolation:
    start_time = format_date_time(overlap.starts_at, overlap.timezone)
    message = _("This overlaps with {title} ({time}).", title=overlap.title, time=start_time)
    return RuleViolation("schedule_conflict", message)


async def list_overlapping_pairs(
    session: AsyncSession, offering_ids: Collection[UUID]
) -> list[tuple[UUID, UUID]]:
    """Return each pair of `offering_ids` that meet at the same time, in both orders."""
    if len(offering_ids) <= 1:
        return []
    other = aliased(Occurrence)
    rows = await session.execute(
        select(Occurrence.offering_id, other.offering_id)
        .distinct()
        .join_from(
            Occurrence,
            other,
            and_(Occurrence.starts_at < other.ends_at, other.starts_at < Occurrence.ends_at),
        )
        .where(
            Occurrence.offering_id.in_(offering_ids),
            other.offering_id.in_(offering_ids),
            Occurrence.offering_id != other.offering_id,
            Occurrence.cancelled_at.is_(None),
            other.cancelled_at.is_(None),
        )
    )
    return [(first_id, second_id) for first_id, second_id in rows]


async def find_overlaps(
    session: AsyncSession, offering: Offering, persons: Collection[Person]
) -> tuple[dict[UUID, RuleViolation], dict[UUID, str]]:
    """Return, by person id, the violations for bookings and the warnings for waitlist entries."""
    first_names = {person.id: person.first_name for person in persons}
    rows = await session.execute(
        _SELECT_BOOKING_AND_WAITLIST_OVERLAPS,
        {"offering_ids": [offering.id], "person_ids": list(first_names)},
    )
    violations: dict[UUID, RuleViolation] = {}
    warnings: dict[UUID, str] = {}
    for row in rows:
        if row.is_booked and row.person_id not in violations:
            violations[row.person_id] = _build_overlap_violation(row)
        if row.is_waitlisted and row.person_id not in warnings:
            warning = _(
                "{name} is on the waitlist for {title} ({time}), which overlaps. "
                "With this booking, {name} can't get a spot there.",
                name=first_names[row.person_id],
                title=row.title,
                time=format_date_time(row.starts_at, row.timezone),
            )
            warnings[row.person_id] = str(warning)
    return violations, warnings
