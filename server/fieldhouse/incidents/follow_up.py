"""Notes and status changes on an incident."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.incidents.models import Incident, IncidentNote, IncidentStatus


async def record_follow_up(
    session: AsyncSession,
    *,
    incident: Incident,
    author_id: UUID | None,
    author_name: str,
    text: str = "",
    status: IncidentStatus | None = None,
    idempotency_key: str | None = None,
) -> None:
    """Append `text`, change the status, or both. With neither to record, do nothing."""
    await lock_for_edit(session, incident)
    await session.refresh(incident, ["notes"])
    if idempotency_key and any(note.idempotency_key == idempotency_key for note in incident.notes):
        return
    new_status = None if status == incident.status else status
    if new_status is None and not text:
        return
    incident.status = new_status or incident.status
    incident.notes.append(
        IncidentNote(
            author_id=author_id,
            author_name=author_name,
            text=text,
            new_status=new_status,
            idempotency_key=idempotency_key,
        )
    )


async def record_revision(session: AsyncSession, incident: Incident) -> None:
    """Copy the text of `incident` to a note before its reporter replaces it. Reopen it if closed.

    `incident.branch` and `incident.reporter.person` must be loaded.
    """
    lines = (
        _("Revised the report. The earlier version said:"),
        format_date_time(incident.occurred_at, incident.branch.timezone),
        incident.location,
        incident.people_involved,
        incident.description,
    )
    await record_follow_up(
        session,
        incident=incident,
        author_id=incident.reporter_id,
        author_name=incident.reporter.person.full_name,
        text="\n".join(str(line) for line in lines if line),
        status=IncidentStatus.OPEN if incident.status is IncidentStatus.CLOSED else None,
    )
