from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.attendance.absences import update_absence_reports
from fieldhouse.attendance.enrollments import get_enrollment
from fieldhouse.attendance.responses import load_day_response
from fieldhouse.attendance.schemas.days import AbsenceInput, DayQuery, DayResponse
from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import load_empty_result, register_result_loader

router = APIRouter(prefix="/registrations/{id}/participants/{person_id}", tags=["days"])


@router.get("/day")
async def get_participant_day(
    id: UUID,
    person_id: UUID,
    query: Annotated[DayQuery, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> DayResponse:
    """Arrival, doses, messages and pickup at one session of a program or class."""
    enrollment = await get_enrollment(session, principal, registration_id=id, person_id=person_id)
    if query.session_id is None:
        return await load_day_response(session, enrollment, enrollment.get_nearest_occurrence())
    return await load_day_response(session, enrollment, enrollment.get_occurrence(query.session_id))


@router.patch("/absences", status_code=204)
@register_result_loader(load_empty_result)
async def update_absences(
    id: UUID,
    person_id: UUID,
    body: AbsenceInput,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> None:
    if not await write.claim_key(session):
        return
    await update_absence_reports(
        session,
        await get_enrollment(session, principal, registration_id=id, person_id=person_id),
        absent_ids=set(body.absent_session_ids),
        attending_ids=set(body.attending_session_ids),
        note=body.note,
    )
