"""The people who were or are enrolled for an occurrence, and their attendance."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    Boolean,
    DateTime,
    and_,
    bindparam,
    cast,
    exists,
    func,
    literal_column,
    null,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.models import AttendanceRecord
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, PastEnrollment, Registration
from fieldhouse.registrations.states import RegistrationState

# One index scan for each offering is faster than a join, which looks up each participant's state.
_UNCONFIRMED_IDS = (
    select(Registration.id)
    .where(
        Registration.offering_id == Occurrence.offering_id,
        # A literal, so that a generic plan can use ix_registrations_unconfirmed.
        Registration.state != literal_column(f"'{RegistrationState.CONFIRMED}'"),
    )
    .correlate(Occurrence)
)

# The current and past enrollments in an occurrence's offering. Join with `.join(..., true())`.
ENROLLMENTS = union_all(
    select(
        Participant.person_id,
        Participant.registration_id,
        Participant.enrolled_at,
        cast(null(), DateTime(timezone=True)).label("ended_at"),
    )
    .where(
        Participant.offering_id == Occurrence.offering_id,
        Participant.is_active,
        Participant.registration_id.not_in(_UNCONFIRMED_IDS),
    )
    .correlate(Occurrence),
    select(
        PastEnrollment.person_id,
        PastEnrollment.registration_id,
        PastEnrollment.enrolled_at,
        PastEnrollment.ended_at,
    )
    .where(PastEnrollment.offering_id == Occurrence.offering_id)
    .correlate(Occurrence),
).lateral("enrollments")

_COVERS_OCCURRENCE = and_(
    or_(ENROLLMENTS.c.enrolled_at.is_(None), ENROLLMENTS.c.enrolled_at < Occurrence.ends_at),
    or_(
        ENROLLMENTS.c.ended_at.is_(None),
        # A cancelled occurrence keeps the roster that it had. LEAST ignores null.
        ENROLLMENTS.c.ended_at >= func.least(Occurrence.starts_at, Occurrence.cancelled_at),
    ),
)
_HAS_MARK = (
    exists()
    .where(
        AttendanceRecord.occurrence_id == Occurrence.id,
        AttendanceRecord.person_id == ENROLLMENTS.c.person_id,
        AttendanceRecord.mark.is_not(None),
    )
    .correlate_except(AttendanceRecord)
)
IS_ON_ROSTER = or_(_COVERS_OCCURRENCE, _HAS_MARK)

ROSTER_ORDER = (func.fold_text(Person.first_name), func.fold_text(Person.last_name), Person.id)

_SELECT_ENTRIES = (
    select(
        Occurrence.id,
        Person,
        ENROLLMENTS.c.registration_id,
        ENROLLMENTS.c.ended_at.is_(None),
        Participant,
    )
    .join_from(Occurrence, ENROLLMENTS, true())
    .join(Person, Person.id == ENROLLMENTS.c.person_id)
    .outerjoin(
        Participant,
        and_(
            Participant.registration_id == ENROLLMENTS.c.registration_id,
            Participant.person_id == Person.id,
        ),
    )
    .where(
        match_any_id(Occurrence.id, "occurrence_ids"),
        or_(bindparam("include_unlisted", type_=Boolean), IS_ON_ROSTER),
    )
    .order_by(
        *ROSTER_ORDER,
        # Of a person's several enrollments, the latest comes last and is kept.
        ENROLLMENTS.c.ended_at,
    )
)
_SELECT_ENTRIES_OF_PERSONS = _SELECT_ENTRIES.where(match_any_id(Person.id, "person_ids"))


@dataclass(frozen=True)
class RosterEntry:
    occurrence_id: UUID
    person: Person
    registration_id: UUID
    # False once the person has withdrawn or the registration has been cancelled.
    is_enrolled: bool
    # None once the person has left a registration that continues.
    participant: Participant | None

    @property
    def extra_names(self) -> list[str]:
        return self.participant.extra_names if self.participant else []


async def list_roster_entries(
    session: AsyncSession,
    occurrence_ids: Collection[UUID],
    *,
    person_ids: Collection[UUID] | None = None,
    include_unlisted: bool = False,
) -> list[RosterEntry]:
    """Return one entry for each occurrence and person, ordered by name.

    `include_unlisted` adds the people who were enrolled only for the offering's other occurrences.
    """
    statement = _SELECT_ENTRIES if person_ids is None else _SELECT_ENTRIES_OF_PERSONS
    parameters = {
        "occurrence_ids": list(occurrence_ids),
        "person_ids": list(person_ids or ()),
        "include_unlisted": include_unlisted,
    }
    entries = [RosterEntry(*row) for row in await session.execute(statement, parameters)]
    return list({(entry.occurrence_id, entry.person.id): entry for entry in entries}.values())


async def list_attendance_records(
    session: AsyncSession, *, occurrence_ids: Collection[UUID], person_ids: Collection[UUID]
) -> list[AttendanceRecord]:
    records = await session.scalars(
        select(AttendanceRecord).where(
            AttendanceRecord.occurrence_id.in_(occurrence_ids),
            AttendanceRecord.person_id.in_(person_ids),
        )
    )
    return list(records)
