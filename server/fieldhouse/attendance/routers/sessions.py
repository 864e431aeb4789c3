from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from fieldhouse.attendance.history import list_event_log
from fieldhouse.attendance.mark_validation import QueuedMark
from fieldhouse.attendance.marks import apply_marks
from fieldhouse.attendance.occurrences import get_staff_occurrence
from fieldhouse.attendance.pickups import get_current_pickup_adults
from fieldhouse.attendance.responses import (
    build_attendance_responses,
    build_event_response,
    load_roster_response,
)
from fieldhouse.attendance.roster_access import get_roster_access
from fieldhouse.attendance.schemas.sessions import (
    AttendanceEventResponse,
    MarkBatch,
    MarkBatchResponse,
    MarkRejection,
    PickupAdultQuery,
    PickupListResponse,
    RosterResponse,
    SessionResponse,
    SubmissionInput,
)
from fieldhouse.attendance.session_responses import load_session_list_json, load_session_response
from fieldhouse.attendance.submissions import record_submission
from fieldhouse.auth.dependencies import StaffOrVolunteerPrincipal
from fieldhouse.core.dependencies import DatabaseSession, use_autocommit
from fieldhouse.core.errors import NotFoundError

router = APIRouter()


@router.get("/sessions", tags=["sessions"], response_model=list[SessionResponse])
@use_autocommit
async def list_sessions(principal: StaffOrVolunteerPrincipal, session: DatabaseSession) -> Response:
    """The caller's sessions within 8 days of now, then for staff the branch's within 2 days."""
    return Response(await load_session_list_json(session, principal), media_type="application/json")


@router.get("/sessions/{id}/roster", tags=["sessions"])
async def get_roster(
    id: UUID, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> RosterResponse:
    return await load_roster_response(session, principal, id)


@router.get("/sessions/{id}/roster/{person_id}/history")
async def list_attendance_events(
    id: UUID, person_id: UUID, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> list[AttendanceEventResponse]:
    """Every mark, pickup and correction of one person, newest first."""
    _access, listed_person_ids = await get_roster_access(session, principal, id, [person_id])
    if not listed_person_ids:
        raise NotFoundError
    events = await list_event_log(session, occurrence_id=id, person_id=person_id)
    return [build_event_response(event) for event in events]


@router.get("/sessions/{id}/pickup-adults")
async def list_pickup_adults(
    id: UUID,
    query: Annotated[PickupAdultQuery, Query()],
    principal: StaffOrVolunteerPrincipal,
    session: DatabaseSession,
) -> list[PickupListResponse]:
    """Who may pick up these people now. Call it just before releasing them."""
    adults = await get_current_pickup_adults(session, principal, id, query.person_id)
    if not adults:
        raise NotFoundError
    return [PickupListResponse(person_id=key, adults=value) for key, value in adults.items()]


@router.put("/sessions/{id}/submission", tags=["sessions"])
async def submit_roster(
    id: UUID, body: SubmissionInput, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> SessionResponse:
    staff_occurrence = await get_staff_occurrence(session, principal, id)
    await record_submission(
        session,
        access=staff_occurrence,
        user_id=principal.user_id,
        submitted_at=body.submitted_at,
    )
    return await load_session_response(session, principal, id)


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
