"""Absences that a household reports in advance."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.enrollments import Enrollment
from fieldhouse.attendance.history import AttendanceKey
from fieldhouse.attendance.live_updates import publish_roster_changes
from fieldhouse.attendance.models import AbsenceReport
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.households.queries import lock_current_persons


async def load_absence_reports(
    session: AsyncSession, *, occurrence_ids: Collection[UUID], person_ids: Collection[UUID]
) -> dict[AttendanceKey, AbsenceReport]:
    reports = await session.scalars(
        select(AbsenceReport).where(
            AbsenceReport.occurrence_id.in_(occurrence_ids), AbsenceReport.person_id.in_(person_ids)
        )
    )
    return {(report.occurrence_id, report.person_id): report for report in reports}


async def update_absence_reports(
    session: AsyncSession,
    enrollment: Enrollment,
    *,
    absent_ids: set[UUID],
    attending_ids: set[UUID],
    note: str,
) -> None:
    """Report the occurrences `absent_ids` and withdraw the reports for `attending_ids`."""
    changed_ids = absent_ids | attending_ids
    if not changed_ids <= {occurrence.id for occurrence in enrollment.remaining_occurrences}:
        raise ConflictError(
            "session_unavailable", _("One of these dates is over or was cancelled. Choose again.")
        )
    person_id = enrollment.person.id
    # Serializes with apply_marks, so that a bulk mark cannot miss a report.
    await lock_current_persons(session, [person_id])
    await session.execute(
        delete(AbsenceReport).where(
            AbsenceReport.person_id == person_id, AbsenceReport.occurrence_id.in_(changed_ids)
        )
    )
    if absent_ids:
        await session.execute(
            insert(AbsenceReport),
            [{"occurrence_id": id, "person_id": person_id, "note": note} for id in absent_ids],
        )
    await publish_roster_changes(session, changed_ids)
