"""Applies the marks that a device has queued, which can arrive late, twice or out of order."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.mark_validation import QueuedMark, ValidMark, load_mark_validator
from fieldhouse.attendance.models import AttendanceRecord, Mark, ProcessedMark
from fieldhouse.attendance.notifications import notify_pickup
from fieldhouse.attendance.rosters import list_attendance_records
from fieldhouse.auth.principal import Principal
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.health.caregivers import PickupAdult
from fieldhouse.households.queries import lock_persons

PROCESSED_MARK_RETENTION = timedelta(days=30)


@dataclass(frozen=True)
class SyncResult:
    # The resulting state, which can hold a newer mark from another device.
    records: list[AttendanceRecord]
    # By client id. Every other mark was accepted.
    rejections: dict[UUID, ConflictError]


async def apply_marks(
    session: AsyncSession, principal: Principal, marks: Sequence[QueuedMark]
) -> SyncResult:
    validator = await load_mark_validator(session, principal, marks)
    person_ids = {entry.person.id for entry in validator.roster_entries.values()}
    # Serializes devices that mark the same person, and a retry that overlaps its first attempt.
    await lock_persons(session, person_ids)
    stored_records = await list_attendance_records(
        session, occurrence_ids=validator.staff_occurrences.keys(), person_ids=person_ids
    )
    records = {(record.occurrence_id, record.person_id): record for record in stored_records}

    valid_marks = []
    rejections = {}
    for queued_mark in await _exclude_replays(session, marks):
        try:
            valid_marks.append(validator.validate_mark(queued_mark))
        except ConflictError as error:
            rejections[queued_mark.client_id] = error

    for mark in valid_marks:
        key = (mark.occurrence.id, mark.entry.person.id)
        if key not in records:
            records[key] = AttendanceRecord(occurrence_id=key[0], person_id=key[1])
            _set_mark(records[key], mark, principal.user_id)
            session.add(records[key])
        elif _replaces_stored_mark(mark, records[key]):
            _set_mark(records[key], mark, principal.user_id)
        if mark.pickup_adult:
            await _apply_pickup(session, records[key], mark, mark.pickup_adult, principal.user_id)

    await _store_client_ids(session, valid_marks)
    return SyncResult(list(records.values()), rejections)


async def delete_old_processed_marks(session: AsyncSession) -> None:
    cutoff = get_current_time() - PROCESSED_MARK_RETENTION
    await session.execute(delete(ProcessedMark).where(ProcessedMark.processed_at < cutoff))


async def _exclude_replays(session: AsyncSession, marks: Sequence[QueuedMark]) -> list[QueuedMark]:
    """Return the unprocessed marks, oldest first, so that clamping preserves their order."""
    marks_by_id = {mark.client_id: mark for mark in marks}
    for client_id in await session.scalars(
        select(ProcessedMark.client_id).where(ProcessedMark.client_id.in_(list(marks_by_id)))
    ):
        del marks_by_id[client_id]
    return sorted(marks_by_id.values(), key=lambda mark: mark.taken_at)


async def _store_client_ids(session: AsyncSession, marks: Sequence[ValidMark]) -> None:
    if marks:
        await session.execute(
            insert(ProcessedMark).on_conflict_do_nothing(),
            [{"client_id": mark.client_id} for mark in marks],
        )


def _replaces_stored_mark(mark: ValidMark, record: AttendanceRecord) -> bool:
    # `pickup_adult` implies attendance, so it replaces ABSENT but neither PRESENT nor LATE.
    if mark.pickup_adult and record.mark != Mark.ABSENT:
        return False
    return mark.taken_at >= record.taken_at


def _set_mark(record: AttendanceRecord, mark: ValidMark, user_id: UUID) -> None:
    record.mark = mark.mark
    record.taken_at = mark.taken_at
    record.taken_by_user_id = user_id


async def _apply_pickup(
    session: AsyncSession,
    record: AttendanceRecord,
    mark: ValidMark,
    adult: PickupAdult,
    user_id: UUID,
) -> None:
    if record.picked_up_at and record.picked_up_at > mark.taken_at:
        return
    record.picked_up_at = mark.taken_at
    record.pickup_adult_name = adult.name
    record.released_by_user_id = user_id
    await notify_pickup(
        session,
        entry=mark.entry,
        offering=mark.occurrence.offering,
        adult=adult,
        picked_up_at=mark.taken_at,
    )
