"""Notes and status changes on an incident."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.versioning import ensure_current_version, lock_for_edit
from fieldhouse.incidents.models import Incident, IncidentNote, IncidentStatus


async def record_follow_up(
    session: AsyncSession,
    *,
    incident: Incident,
    author_id: UUID | None,
    author_name: str,
    text: str = "",
    status: IncidentStatus | None = None,
    expected_version: int | None = None,
) -> None:
    """Append `text`, change the status, or both. With neither to record, do nothing."""
    await lock_for_edit(session, incident)
    await session.refresh(incident, ["notes"])
    ensure_current_version(incident, expected_version)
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
        )
    )
