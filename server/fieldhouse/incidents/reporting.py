"""Submission of an incident report."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.sessions import find_staff_sessions
from fieldhouse.auth.models import Role, User
from fieldhouse.auth.principal import Principal
from fieldhouse.clock import get_current_time
from fieldhouse.errors import InvalidInputError
from fieldhouse.i18n import _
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
    """Create the incident, or return the one that `idempotency_key` already created."""
    if existing_incident := await _find_previous_report(session, principal, idempotency_key):
        return existing_incident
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
        photos=[IncidentPhoto(upload=upload, index=index) for index, upload in enumerate(uploads)],
        idempotency_key=idempotency_key,
    )
    session.add(incident)
    await session.flush()
    return incident


async def _find_previous_report(
    session: AsyncSession, principal: Principal, idempotency_key: str
) -> Incident | None:
    # The reporter's lock makes a retry wait for a request that is still in progress.
    await session.execute(
        select(User.id).where(User.id == principal.user_id).with_for_update(key_share=True)
    )
    return await session.scalar(
        select(Incident).filter_by(reporter_id=principal.user_id, idempotency_key=idempotency_key)
    )


async def _resolve_branch_id(
    session: AsyncSession, principal: Principal, occurrence_id: UUID | None
) -> UUID:
    """Return the session's branch. Only staff may omit the session, and get their own branch."""
    if occurrence_id is not None:
        staff_sessions = await find_staff_sessions(session, principal, [occurrence_id])
        if occurrence_id in staff_sessions:
            return staff_sessions[occurrence_id].occurrence.offering.branch_id
    elif Role.STAFF in principal.roles and principal.staff_branch_id is not None:
        return principal.staff_branch_id
    raise InvalidInputError({"sessionId": _("Choose one of your sessions.")})
