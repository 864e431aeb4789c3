"""Applies the marks that a device has queued, which can arrive late, twice or out of order."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.attendance.absences import load_absence_reports
from fieldhouse.attendance.history import AttendanceKey, History, load_histories, update_record
from fieldhouse.attendance.live_updates import publish_roster_changes
from fieldhouse.attendance.mark_validation import QueuedMark, ValidMark, load_mark_validator
from fieldhouse.attendance.models import (
    AttendanceEvent,
    AttendanceEventType,
    AttendanceRecord,
    Mark,
    ProcessedMark,
)
from fieldhouse.attendance.notifications import AttendanceChange, notify_attendance_changes
from fieldhouse.attendance.pickups import RecordedAdult, identify_adults
from fieldhouse.attendance.rosters import list_attendance_records
from fieldhouse.auth.models import User
from fieldhouse.auth.principal import Principal
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.households.queries import lock_persons

PROCESSED_MARK_RETENTION = timedelta(days=30)


@dataclass(frozen=True)
class SyncResult:
    # The resulting state, which can hold another device's mark.
    records: list[AttendanceRecord]
    # By client id. Every other mark was accepted.
    rejections: dict[UUID, ConflictError]


async def apply_marks(
    session: AsyncSession, principal: Principal, marks: Sequence[QueuedMark]
) -> SyncResult:
    validator = await load_mark_validator(session, principal, marks)
    entries = validator.roster_entries | validator.pickup_entries
    person_ids = {entry.person.id for entry in entries.values()}
    # Serializes devices that mark the same person, and a retry that overlaps its first attempt.
    await lock_persons(session, person_ids)
    stored_records = await list_attendance_records(
        session,
        occurrence_ids={entry.occurrence_id for entry in entries.values()},
        person_ids=person_ids,
    )
    records = {(record.occurrence_id, record.person_id): record for record in stored_records}

    valid_marks = []
    rejections = {}
    for queued_mark in await _exclude_replays(session, marks):
        try:
            valid_marks.append(validator.validate_mark(queued_mark))
        except ConflictError as error:
            rejections[queued_mark.client_id] = error

    if valid_marks:
        changes = await _resolve_changes(session, principal, valid_marks)
        await _store_changes(session, records, [item for item in changes if item.is_stored])
        await _store_client_ids(session, valid_marks)
        await notify_attendance_changes(session, changes)
    return SyncResult(
        [item for item in records.values() if item.occurrence_id in validator.staff_occurrences],
        rejections,
    )


async def delete_old_processed_marks(session: AsyncSession) -> None:
    cutoff = get_current_time() - PROCESSED_MARK_RETENTION
    await session.execute(delete(ProcessedMark).where(ProcessedMark.processed_at < cutoff))


async def _exclude_replays(session: AsyncSession, marks: Sequence[QueuedMark]) -> list[QueuedMark]:
    """Return the unprocessed marks, oldest first, so that clamping preserves their order."""
    marks_by_id = {mark.client_id: mark for mark in marks}
    for client_id in await session.scalars(
        union(
            select(ProcessedMark.client_id).where(ProcessedMark.client_id.in_(list(marks_by_id))),
            select(AttendanceEvent.id).where(AttendanceEvent.id.in_(list(marks_by_id))),
        )
    ):
        del marks_by_id[client_id]
    return sorted(marks_by_id.values(), key=lambda mark: mark.taken_at)


async def _store_client_ids(session: AsyncSession, marks: Sequence[ValidMark]) -> None:
    await session.execute(
        insert(ProcessedMark).on_conflict_do_nothing(),
        [{"client_id": mark.queued.client_id} for mark in marks],
    )


async def _resolve_changes(
    session: AsyncSession, principal: Principal, marks: Sequence[ValidMark]
) -> list[AttendanceChange]:
    """Return the effect of each mark on its locked person's history, without storing it."""
    occurrence_ids = {mark.occurrence.id for mark in marks}
    person_ids = {mark.entry.person.id for mark in marks}
    histories = await load_histories(session, occurrence_ids=occurrence_ids, person_ids=person_ids)
    reports = await load_absence_reports(
        session, occurrence_ids=occurrence_ids, person_ids=person_ids
    )
    adults = await identify_adults(
        session, [mark for mark in marks if mark.queued.type is AttendanceEventType.PICKUP]
    )
    users = await session.scalars(
        select(User).filter_by(id=principal.user_id).options(joinedload(User.person))
    )
    user = users.one()

    changes = []
    for mark in marks:
        key = mark.queued.key
        before = histories[key]
        event = _build_event(mark, before, user, adults.get(mark.queued.client_id))
        if _should_store(event, before, has_absence_report=key in reports):
            histories[key] = History((*before.events, event))
        changes.append(
            AttendanceChange(
                occurrence=mark.occurrence,
                entry=mark.entry,
                event=event,
                before=before,
                after=histories[key],
                has_absence_report=key in reports,
            )
        )
    return changes


def _build_event(
    mark: ValidMark, history: History, user: User, adult: RecordedAdult | None
) -> AttendanceEvent:
    queued = mark.queued
    event = AttendanceEvent(
        id=queued.client_id,
        occurrence_id=queued.session_id,
        person_id=queued.person_id,
        revision=len(history.events) + 1,
        type=queued.type,
        mark=queued.mark,
        occurred_at=mark.taken_at,
        user_id=user.id,
        user=user,
        is_flagged=adult is not None and not adult.is_authorized,
    )
    if adult is not None:
        event.mark = Mark.PRESENT
        event.adult_name = adult.name
    elif event.type is AttendanceEventType.PICKUP_UNDO:
        pickup = (
            history.find_pickup(queued.undone_pickup_id)
            if queued.undone_pickup_id
            else history.pickup
        )
        event.mark = None
        event.reason = queued.undo_reason
        event.undone_pickup_id = pickup.id if pickup else None
        event.adult_name = pickup.adult_name if pickup else None
    return event


def _should_store(event: AttendanceEvent, history: History, *, has_absence_report: bool) -> bool:
    match event.type:
        case AttendanceEventType.BULK_MARK:
            return event.mark is not None and history.mark is None and not has_absence_report
        case AttendanceEventType.PICKUP_UNDO:
            return event.undone_pickup_id is not None
        case _:
            return True


async def _store_changes(
    session: AsyncSession,
    records: dict[AttendanceKey, AttendanceRecord],
    changes: Collection[AttendanceChange],
) -> None:
    for change in changes:
        key = (change.event.occurrence_id, change.event.person_id)
        if key not in records:
            records[key] = AttendanceRecord(occurrence_id=key[0], person_id=key[1])
        update_record(records[key], change.after)
        session.add_all([change.event, records[key]])
    await publish_roster_changes(session, {change.occurrence.id for change in changes})
