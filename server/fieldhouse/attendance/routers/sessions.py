from uuid import UUID

from fastapi import APIRouter

from fieldhouse.attendance.mark_validation import QueuedMark
from fieldhouse.attendance.marks import apply_marks
from fieldhouse.attendance.occurrences import get_staff_occurrence, list_current_occurrences
from fieldhouse.attendance.responses import build_attendance_responses, build_occurrence_response
from fieldhouse.attendance.rosters import list_attendance_records, list_roster_entries
from fieldhouse.attendance.schemas.sessions import (
    MarkBatch,
    MarkBatchResponse,
    MarkRejection,
    RosterResponse,
    SessionResponse,
    SubmissionInput,
)
from fieldhouse.attendance.submissions import record_submission
from fieldhouse.auth.dependencies import StaffOrVolunteerPrincipal
from fieldhouse.core.dependencies import DatabaseSession

router = APIRouter()


@router.get("/sessions", tags=["sessions"])
async def list_sessions(
    principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> list[SessionResponse]:
    """The caller's sessions within 8 days of now, then for staff the branch's within 2 days."""
    staff_occurrences = await list_current_occurrences(session, principal)
    return [build_occurrence_response(staff_occurrence) for staff_occurrence in staff_occurrences]


@router.get("/sessions/{id}/roster", tags=["sessions"])
async def get_roster(
    id: UUID, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> RosterResponse:
    staff_occurrence = await get_staff_occurrence(session, principal, id)
    entries = await list_roster_entries(session, [staff_occurrence.occurrence.offering_id])
    records = await list_attendance_records(
        session, occurrence_ids=[id], person_ids=[entry.person.id for entry in entries]
    )
    return RosterResponse(
        session=build_occurrence_response(staff_occurrence),
        persons=[entry.person for entry in entries],
        attendance=await build_attendance_responses(session, records),
    )


@router.put("/sessions/{id}/submission", tags=["sessions"])
async def submit_roster(
    id: UUID, body: SubmissionInput, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> SessionResponse:
    staff_occurrence = await get_staff_occurrence(session, principal, id)
    await record_submission(
        session,
        occurrence=staff_occurrence.occurrence,
        user_id=principal.user_id,
        submitted_at=body.submitted_at,
    )
    return build_occurrence_response(await get_staff_occurrence(session, principal, id))


# No cache tag: the response carries the changed records, so a mark causes no roster refetch.
@router.post("/attendance")
async def sync_marks(
    body: MarkBatch, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> MarkBatchResponse:
    marks = [QueuedMark(**mark.model_dump()) for mark in body.marks]
    result = await apply_marks(session, principal, marks)
    return MarkBatchResponse(
        attendance=await build_attendance_responses(session, result.records),
        rejections=[
            MarkRejection(client_id=client_id, code=error.code, message=str(error.message))
            for client_id, error in result.rejections.items()
        ],
    )
