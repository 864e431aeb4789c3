from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.attendance.admissions import admit_person
from fieldhouse.attendance.candidates import search_walk_in_candidates
from fieldhouse.attendance.class_spots import get_instructed_occurrence
from fieldhouse.attendance.messages import send_roster_message
from fieldhouse.attendance.occurrences import get_staff_occurrence
from fieldhouse.attendance.responses import load_message_response, load_roster_response
from fieldhouse.attendance.schemas.instructors import (
    AdmissionInput,
    CandidateQuery,
    CandidateResponse,
    SessionMessageInput,
    SessionMessageResponse,
)
from fieldhouse.attendance.schemas.sessions import RosterResponse
from fieldhouse.auth.dependencies import StaffPrincipal
from fieldhouse.catalog.eligibility import find_front_desk_window_violation, raise_violation
from fieldhouse.core.dependencies import DatabaseSession, use_autocommit
from fieldhouse.idempotency.dependencies import CurrentWrite
from fieldhouse.idempotency.results import register_result_loader

MEMBER_NUMBER_SUFFIX_LENGTH = 4

router = APIRouter(prefix="/sessions/{id}")


@router.get("/candidates")
@use_autocommit
async def list_walk_in_candidates(
    id: UUID,
    query: Annotated[CandidateQuery, Query()],
    principal: StaffPrincipal,
    session: DatabaseSession,
) -> list[CandidateResponse]:
    """The first ten members who match `search`."""
    offering = (await get_instructed_occurrence(session, principal, id)).occurrence.offering
    raise_violation(find_front_desk_window_violation(offering))
    return [
        CandidateResponse(
            id=person.id,
            first_name=person.first_name,
            last_name=person.last_name,
            member_number_suffix=person.member_number[-MEMBER_NUMBER_SUFFIX_LENGTH:],
            ineligible_reason=str(violation.message) if violation else None,
        )
        for person, violation in await search_walk_in_candidates(session, offering, query.search)
    ]


@router.post("/admissions", status_code=201, tags=["sessions"])
@register_result_loader(load_roster_response)
async def create_admission(
    id: UUID,
    body: AdmissionInput,
    write: CurrentWrite,
    principal: StaffPrincipal,
    session: DatabaseSession,
) -> RosterResponse:
    """Book a walk-in or a waitlisted member into today's class, and mark them present."""
    if await write.claim_key(session):
        staff_occurrence = await get_instructed_occurrence(session, principal, id)
        await admit_person(
            session,
            principal,
            staff_occurrence,
            person_id=body.person_id,
            no_show_id=body.no_show_person_id,
        )
        write.record_result(id)
    return await load_roster_response(session, principal, *write.result_ids)


@router.post("/messages", status_code=201)
@register_result_loader(load_message_response)
async def create_session_message(
    id: UUID,
    body: SessionMessageInput,
    write: CurrentWrite,
    principal: StaffPrincipal,
    session: DatabaseSession,
) -> SessionMessageResponse:
    """Notify and mail the households on the session's roster."""
    if await write.claim_key(session):
        staff_occurrence = await get_staff_occurrence(session, principal, id)
        message = await send_roster_message(session, principal, staff_occurrence, text=body.text)
        write.record_result(message.id)
    return await load_message_response(session, principal, *write.result_ids)
