from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.deadlines import get_edit_deadline
from fieldhouse.attendance.models import AttendanceRecord
from fieldhouse.attendance.occurrences import StaffOccurrence
from fieldhouse.attendance.safety_sheets import get_access_window
from fieldhouse.attendance.schemas.sessions import (
    AttendanceResponse,
    PickupResponse,
    SessionResponse,
)
from fieldhouse.auth.models import User
from fieldhouse.households.models import Person


def build_occurrence_response(staff_occurrence: StaffOccurrence) -> SessionResponse:
    occurrence = staff_occurrence.occurrence
    return SessionResponse(
        id=occurrence.id,
        title=occurrence.offering.title,
        room=occurrence.room,
        starts_at=occurrence.starts_at,
        ends_at=occurrence.ends_at,
        timezone=occurrence.offering.branch.timezone,
        is_assigned=staff_occurrence.is_assigned,
        has_roster=staff_occurrence.has_roster,
        participant_count=staff_occurrence.participant_count,
        marked_count=staff_occurrence.marked_count,
        submitted_at=staff_occurrence.submitted_at,
        edit_deadline=get_edit_deadline(occurrence),
        safety_sheet_window=get_access_window(staff_occurrence),
    )


async def build_attendance_responses(
    session: AsyncSession, records: Sequence[AttendanceRecord]
) -> list[AttendanceResponse]:
    user_ids = {record.released_by_user_id for record in records if record.released_by_user_id}
    rows = await session.execute(
        select(User.id, Person).join(User.person).where(User.id.in_(user_ids))
    )
    user_names = {user_id: person.full_name for user_id, person in rows}
    return [
        AttendanceResponse(
            session_id=record.occurrence_id,
            person_id=record.person_id,
            mark=record.mark,
            taken_by=record.taken_by_user_id,
            taken_at=record.taken_at,
            pickup=_build_pickup_response(record, user_names),
        )
        for record in records
    ]


def _build_pickup_response(
    record: AttendanceRecord, user_names: dict[UUID, str]
) -> PickupResponse | None:
    if record.released_by_user_id is None:
        return None
    return PickupResponse(
        adult_name=record.pickup_adult_name,
        picked_up_at=record.picked_up_at,
        released_by_name=user_names[record.released_by_user_id],
    )
