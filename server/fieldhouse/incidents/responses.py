from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.core.pagination import Page, RowPage
from fieldhouse.households.names import format_full_name
from fieldhouse.incidents.guardian_summaries import list_summaries
from fieldhouse.incidents.involvement import load_involvement
from fieldhouse.incidents.queries import can_follow_up, get_incident
from fieldhouse.incidents.schemas import IncidentResponse, IncidentSummary, InvolvedPerson


def build_incident_page(page: RowPage) -> Page[IncidentSummary]:
    items = [
        {**row._asdict(), "reporter_name": format_full_name(row.first_name, row.last_name)}
        for row in page.rows
    ]
    return Page[IncidentSummary](items=items, next_cursor=page.next_cursor)


async def load_incident_response(
    session: AsyncSession, principal: Principal, incident_id: UUID
) -> IncidentResponse:
    incident = await get_incident(session, principal, incident_id)
    has_follow_up_access = can_follow_up(principal, incident)
    involvement = await load_involvement(session, incident)
    return IncidentResponse(
        id=incident.id,
        branch_id=incident.branch_id,
        timezone=incident.branch.timezone,
        reporter_id=incident.reporter_id,
        reporter_name=incident.reporter.person.full_name,
        type=incident.type,
        occurred_at=incident.occurred_at,
        location=incident.location,
        description=incident.description,
        status=incident.status,
        version=incident.version,
        session_id=incident.occurrence_id,
        session_title=incident.occurrence.offering.title if incident.occurrence else None,
        people_involved=incident.people_involved,
        persons=[
            InvolvedPerson(
                id=person.id,
                name=person.full_name,
                summary_draft=involvement.draft_summary(person) if has_follow_up_access else None,
            )
            for person in involvement.persons
        ],
        photo_urls=[
            f"/incidents/{incident.id}/photos/{photo.upload_id}" for photo in incident.photos
        ],
        reported_at=incident.reported_at,
        can_follow_up=has_follow_up_access,
        notes=incident.notes if has_follow_up_access else [],
        guardian_summaries=await list_summaries(session, incident_id)
        if has_follow_up_access
        else [],
    )
