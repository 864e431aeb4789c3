from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from fieldhouse.auth.dependencies import StaffOrVolunteerPrincipal, StaffPrincipal
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.pagination import Page
from fieldhouse.households.models import Person
from fieldhouse.idempotency.dependencies import CurrentWrite
from fieldhouse.idempotency.keys import KeyReusedError
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.incidents import queries
from fieldhouse.incidents.follow_up import record_follow_up
from fieldhouse.incidents.guardian_summaries import send_summary
from fieldhouse.incidents.involvement import link_persons
from fieldhouse.incidents.reporting import IncidentReport, report_incident
from fieldhouse.incidents.responses import build_incident_page, load_incident_response
from fieldhouse.incidents.schemas import (
    FollowUpInput,
    GuardianSummaryInput,
    IncidentInput,
    IncidentQuery,
    IncidentResponse,
    IncidentSummary,
)
from fieldhouse.uploads.schemas import FILE_RESPONSES
from fieldhouse.uploads.storage import serve_upload

router = APIRouter(prefix="/incidents", tags=["incidents"])


@router.get("")
async def list_incidents(
    query: Annotated[IncidentQuery, Query()],
    principal: StaffOrVolunteerPrincipal,
    session: DatabaseSession,
) -> Page[IncidentSummary]:
    """The caller's own reports and, for staff, those of their branch, newest first."""
    page = await queries.fetch_incident_page(session, principal, status=query.status, query=query)
    return build_incident_page(page)


@router.post("", status_code=201)
@register_result_loader(load_incident_response)
async def create_incident(
    body: IncidentInput,
    write: CurrentWrite,
    principal: StaffOrVolunteerPrincipal,
    session: DatabaseSession,
) -> IncidentResponse:
    if await write.claim_key(session):
        incident = await report_incident(session, principal, report=IncidentReport(**dict(body)))
        write.record_result(incident.id)
    response = await load_incident_response(session, principal, *write.result_ids)
    if not write.has_stored_fingerprint and not _is_same_report(body, response):
        raise KeyReusedError
    return response


def _is_same_report(body: IncidentInput, incident: IncidentResponse) -> bool:
    """Ignore the photos, which the app uploads again after a restart."""
    return (
        body.occurrence_id == incident.session_id
        and body.type == incident.type
        and body.occurred_at == incident.occurred_at
        and body.location == incident.location
        and body.people_involved == incident.people_involved
        and body.description == incident.description
    )


@router.get("/{id}")
async def get_incident(
    id: UUID, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> IncidentResponse:
    return await load_incident_response(session, principal, id)


@router.post("/{id}/notes")
@register_result_loader(load_incident_response)
async def create_incident_note(
    id: UUID,
    body: FollowUpInput,
    write: CurrentWrite,
    principal: StaffPrincipal,
    session: DatabaseSession,
) -> IncidentResponse:
    """Add a note, change the status, or both."""
    incident = await queries.get_incident_for_follow_up(session, principal, id)
    author = await session.get_one(Person, principal.person_id)
    if await write.claim_key(session):
        await record_follow_up(
            session,
            incident=incident,
            author_id=principal.user_id,
            author_name=author.full_name,
            text=body.text,
            status=body.status,
            expected_version=body.version,
        )
        await link_persons(session, incident, body.person_ids)
        write.record_result(id)
    return await load_incident_response(session, principal, id)


@router.post("/{id}/guardian-summaries")
@register_result_loader(load_incident_response)
async def send_guardian_summary(
    id: UUID,
    body: GuardianSummaryInput,
    write: CurrentWrite,
    principal: StaffPrincipal,
    session: DatabaseSession,
) -> IncidentResponse:
    """Send a linked child's guardians a text to acknowledge. It must name nobody else involved."""
    incident = await queries.get_incident_for_follow_up(session, principal, id)
    if await write.claim_key(session):
        await send_summary(
            session,
            incident=incident,
            person_id=body.person_id,
            text=body.text,
            actor=principal.actor,
        )
        write.record_result(id)
    return await load_incident_response(session, principal, id)


@router.get("/{id}/photos/{upload_id}", response_class=FileResponse, responses=FILE_RESPONSES)
async def download_incident_photo(
    id: UUID,
    upload_id: UUID,
    principal: StaffOrVolunteerPrincipal,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> FileResponse:
    incident = await queries.get_incident(session, principal, id)
    uploads = {photo.upload_id: photo.upload for photo in incident.photos}
    if upload_id not in uploads:
        raise NotFoundError
    return serve_upload(settings, uploads[upload_id])
