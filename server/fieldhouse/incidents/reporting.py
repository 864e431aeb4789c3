"""Submission of an incident report."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.catalog.staff_scope import IS_IN_SCOPE, get_scope_parameters
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.incidents.involvement import link_persons
from fieldhouse.incidents.models import Incident, IncidentPhoto, IncidentType
from fieldhouse.notifications.branch_alerts import send_branch_alert
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.types import NotificationType
from fieldhouse.uploads.attachments import get_own_uploads

# The form defaults to the phone's current time, which can be ahead of the server's.
CLOCK_SKEW_TOLERANCE = timedelta(minutes=5)

_TYPE_NAMES = {
    IncidentType.INJURY: _("injury"),
    IncidentType.ILLNESS: _("illness"),
    IncidentType.BEHAVIOR: _("behavior"),
    IncidentType.HAZARD: _("safety hazard"),
    IncidentType.PROPERTY: _("damage or theft"),
    IncidentType.OTHER: _("other"),
}


@dataclass(frozen=True, kw_only=True)
class IncidentReport:
    occurrence_id: UUID | None
    type: IncidentType
    occurred_at: datetime
    location: str
    people_involved: str
    person_ids: Sequence[UUID] = ()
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
    await link_persons(session, incident, report.person_ids)
    await _alert_branch(session, principal, incident)
    return incident


async def _alert_branch(session: AsyncSession, principal: Principal, incident: Incident) -> None:
    """The alert holds nothing that the reporter typed, which could name a child."""
    branch = await session.get_one(Branch, incident.branch_id)
    reporter = await session.get_one(Person, principal.person_id)
    notice = Notice(
        type=NotificationType.INCIDENT_REPORTED,
        audience=Audience(),
        title=_("New incident: {type}", type=_TYPE_NAMES[incident.type]),
        body=_(
            "{name} reported an incident at {branch} on {time}.",
            name=reporter.first_name,
            branch=branch.name,
            time=format_date_time(incident.occurred_at, branch.timezone),
        ),
        target=f"incidents/{incident.id}",
        named_person_ids=[reporter.id],
    )
    await send_branch_alert(session, branch.id, notice, actor=principal.actor)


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
            .where(Occurrence.id == occurrence_id, IS_IN_SCOPE),
            get_scope_parameters(principal),
        )
    if branch_id is None:
        raise InvalidInputError({"sessionId": _("Choose one of your sessions.")})
    return branch_id
