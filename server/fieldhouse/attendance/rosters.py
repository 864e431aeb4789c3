"""The people who are expected at an offering's occurrences, and their attendance."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.models import AttendanceRecord
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.states import RegistrationState

# is_active follows from the status; stating it lets PostgreSQL use the partial index.
IS_ON_ROSTER = and_(Participant.is_active, Registration.state == RegistrationState.CONFIRMED)


@dataclass(frozen=True)
class RosterEntry:
    person: Person
    registration: Registration


async def list_roster_entries(
    session: AsyncSession, offering_ids: Collection[UUID]
) -> list[RosterEntry]:
    rows = await session.execute(
        select(Person, Registration)
        .join_from(Participant, Registration)
        .join(Participant.person)
        .where(Participant.offering_id.in_(offering_ids), IS_ON_ROSTER)
        .order_by(func.fold_text(Person.first_name), func.fold_text(Person.last_name), Person.id)
    )
    return [RosterEntry(*row) for row in rows]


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
