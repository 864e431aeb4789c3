from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.deadlines import ensure_within_sync_deadline, validate_change_time
from fieldhouse.attendance.models import RosterSubmission
from fieldhouse.attendance.occurrences import OccurrenceAccess


async def record_submission(
    session: AsyncSession, *, access: OccurrenceAccess, user_id: UUID, submitted_at: datetime
) -> None:
    """Keep the first submission of an occurrence. Its marks stay editable until the deadline."""
    submitted_at = validate_change_time(access, submitted_at)
    ensure_within_sync_deadline(submitted_at)
    await session.execute(
        insert(RosterSubmission)
        .values(occurrence_id=access.id, user_id=user_id, submitted_at=submitted_at)
        .on_conflict_do_nothing()
    )
