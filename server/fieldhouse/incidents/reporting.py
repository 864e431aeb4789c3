"""Submission of an incident report, which the app repeats when it gets no response."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from fieldhouse.attendance.sessions import build_scope_condition
from fieldhouse.auth.models import Role, User
from fieldhouse.auth.principal import Principal
from fieldhouse.auth.users import lock_user
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.incidents.follow_up import record_revision
from fieldhouse.incidents.models import Incident, IncidentPhoto, IncidentType
from fieldhouse.uploads.attachments import get_own_uploads

# The form defaults to the phone's current time, which can be ahead of the server's.
CLOCK_SKEW_TOLERANCE = timedelta(minutes=5)


@dataclass(frozen=True, kw_only=True)
class IncidentReport:
    occurrence_id: UUID | None
    type: IncidentType
    occurred_at: datetime
    location: str
    people_involved: str
    description: str
    upload_ids: Sequence[UUID]


async def report_incident(
    session: AsyncSession, principal: Principal, *, report: IncidentReport, idempotency_key: str
) -> Incident:
    """Create the incident, or apply any edits to the one that `idempotency_key` created."""
    incident = await _find_previous_incident(session, principal, idempotency_key)
    if incident and report.occurred_at > incident.reported_at + CLOCK_SKEW_TOLERANCE:
        # The draft was reused for something that happened later, which takes over the key.
        incident.idempotency_key = str(incident.id)
        incident = None

    if incident is None:
        incident = Incident(reporter_id=principal.user_id, idempotency_key=idempotency_key)
        await _set_fields(session, principal, incident, report)
    elif not _has_same_fields(incident, report):
        await record_revision(session, incident)
        await _set_fields(session, principal, incident, report)

    uploads = await get_own_uploads(
        session, upload_ids=report.upload_ids, uploader_id=principal.user_id, images_only=True
    )
    incident.photos = [
        IncidentPhoto(upload_id=upload.id, index=index) for index, upload in enumerate(uploads)
    ]
    session.add(incident)
    await session.flush()
    return incident


async def _find_previous_incident(
    session: AsyncSession, principal: Principal, idempotency_key: str
) -> Incident | None:
    # The reporter's lock makes a retry wait for a request that is still in progress.
    await lock_user(session, principal.user_id)
    return await session.scalar(
        select(Incident)
        .filter_by(reporter_id=principal.user_id, idempotency_key=idempotency_key)
        .options(
            joinedload(Incident.branch),
            joinedload(Incident.reporter).joinedload(User.person),
            selectinload(Incident.photos),
        )
    )


def _has_same_fields(incident: Incident, report: IncidentReport) -> bool:
    """Ignore `upload_ids`, because the app uploads the same photos again after a restart."""
    return (
        incident.occurrence_id == report.occurrence_id
        and incident.type == report.type
        and incident.occurred_at == report.occurred_at
        and incident.location == report.location
        and incident.people_involved == report.people_involved
        and incident.description == report.description
    )


async def _set_fields(
    session: AsyncSession, principal: Principal, incident: Incident, report: IncidentReport
) -> None:
    if report.occurred_at > get_current_time() + CLOCK_SKEW_TOLERANCE:
        raise InvalidInputError({"occurredAt": _("The time can't be in the future.")})
    incident.branch_id = await _resolve_branch_id(session, principal, report.occurrence_id)
    incident.occurrence_id = report.occurrence_id
    incident.type = report.type
    incident.occurred_at = report.occurred_at
    incident.location = report.location
    incident.people_involved = report.people_involved
    incident.description = report.description


async def _resolve_branch_id(
    session: AsyncSession, principal: Principal, occurrence_id: UUID | None
) -> UUID:
    """Return the session's branch. Only staff may omit the session, and get their own branch."""
    if occurrence_id is None:
        branch_id = principal.staff_branch_id if Role.STAFF in principal.roles else None
    else:
        # A cancelled occurrence matches too: the incident can be the reason for its cancellation.
        branch_id = await session.scalar(
            select(Offering.branch_id)
            .join_from(Occurrence, Occurrence.offering)
            .where(Occurrence.id == occurrence_id, build_scope_condition(principal))
        )
    if branch_id is None:
        raise InvalidInputError({"sessionId": _("Choose one of your sessions.")})
    return branch_id
