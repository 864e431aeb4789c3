"""A person's bookings and waitlist entries that meet at the same time as an offering."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.database import match_any_id
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import (
    CURRENT_TIME,
    HAS_OPEN_OFFER,
    IS_CONFIRMED_OR_HELD,
    IS_WAITING,
)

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
    .order_by(_booked.c.starts_at, Offering.title, _booked.c.registration_id)
)
# Rentals never match: they are requested or approved.
_SELECT_BOOKING_OVERLAPS = _SELECT_OVERLAPS.where(IS_CONFIRMED_OR_HELD)
_IS_OPEN_WAITLIST_ENTRY = and_(
    or_(IS_WAITING, HAS_OPEN_OFFER), Offering.registration_closes_at > CURRENT_TIME
)
_SELECT_BOOKING_AND_WAITLIST_OVERLAPS = _SELECT_OVERLAPS.add_columns(
    IS_CONFIRMED_OR_HELD.label("is_booked"), _IS_OPEN_WAITLIST_ENTRY.label("is_waitlisted")
).where(or_(IS_CONFIRMED_OR_HELD, _IS_OPEN_WAITLIST_ENTRY))
# Whether `find_overlaps` would find any for the parameters `offering_ids` and `person_ids`.
HAS_OVERLAPS = _SELECT_BOOKING_AND_WAITLIST_OVERLAPS.order_by(None).correlate(None).exists()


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
        .order_by(Occurrence.offering_id, other.offering_id)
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
