"""Submission of an incident report."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.occurrences import build_scope_condition
from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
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
    session: AsyncSession, principal: Principal, *, report: IncidentReport
) -> Incident:
    if report.occurred_at > get_current_time() + CLOCK_SKEW_TOLERANCE:
        raise InvalidInputError({"occurredAt": _("The time can't be in the future.")})
    branch_id = await _resolve_branch_id(session, principal, report.occurrence_id)
    uploads = await get_own_uploads(
        session, upload_ids=report.upload_ids, uploader_id=principal.user_id, images_only=True
    )
    incident = Incident(
        branch_id=branch_id,
        reporter_id=principal.user_id,
        occurrence_id=report.occurrence_id,
        type=report.type,
        occurred_at=report.occurred_at,
        location=report.location,
        people_involved=report.people_involved,
        description=report.description,
        photos=[
            IncidentPhoto(upload_id=upload.id, index=index) for index, upload in enumerate(uploads)
        ],
    )
    session.add(incident)
    await session.flush()
    return incident


async def _resolve_branch_id(
    session: AsyncSession, principal: Principal, occurrence_id: UUID | None
) -> UUID:
    """Return the occurrence's branch. Only staff may omit it, and get their own branch."""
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
