"""Checks a batch of queued marks against the caller's occurrences and their rosters."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.deadlines import ensure_within_sync_deadline, validate_change_time
from fieldhouse.attendance.history import AttendanceKey
from fieldhouse.attendance.models import AttendanceEventType, Mark
from fieldhouse.attendance.occurrences import (
    StaffOccurrence,
    find_formerly_assigned_occurrences,
    find_staff_occurrences,
)
from fieldhouse.attendance.rosters import RosterEntry, list_roster_entries
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _

NOT_ASSIGNED_MESSAGE = _("Only people assigned to this session can record a pickup.")


@dataclass(frozen=True, kw_only=True)
class QueuedMark:
    """The fields of MarkInput."""

    client_id: UUID
    session_id: UUID
    person_id: UUID
    mark: Mark | None
    taken_at: datetime
    only_if_unmarked: bool = False
    pickup_adult_id: UUID | None = None
    pickup_adult_name: str | None = None
    undo_reason: str | None = None
    undone_pickup_id: UUID | None = None

    @property
    def key(self) -> AttendanceKey:
        return self.session_id, self.person_id

    @property
    def type(self) -> AttendanceEventType:
        if self.undo_reason:
            return AttendanceEventType.PICKUP_UNDO
        if self.pickup_adult_id or self.pickup_adult_name:
            return AttendanceEventType.PICKUP
        return AttendanceEventType.BULK_MARK if self.only_if_unmarked else AttendanceEventType.MARK


@dataclass(frozen=True)
class ValidMark:
    queued: QueuedMark
    occurrence: Occurrence
    entry: RosterEntry
    # `queued.taken_at`, clamped to the server's clock.
    taken_at: datetime


@dataclass(frozen=True)
class MarkValidator:
    staff_occurrences: dict[UUID, StaffOccurrence]
    roster_entries: dict[AttendanceKey, RosterEntry]
    # A pickup has happened even if the assignment or the enrollment ended while the device was
    # offline, so it is checked against these wider sets.
    pickup_occurrences: dict[UUID, StaffOccurrence]
    pickup_entries: dict[AttendanceKey, RosterEntry]

    def validate_mark(self, mark: QueuedMark) -> ValidMark:
        """Raise ConflictError with the reason when `mark` must be rejected."""
        is_pickup = mark.type is AttendanceEventType.PICKUP
        staff_occurrence = self._get_occurrence(mark)
        entry = (self.pickup_entries if is_pickup else self.roster_entries).get(mark.key)
        if entry is None:
            raise ConflictError("not_on_roster", _("This person is no longer on the roster."))
        taken_at = validate_change_time(staff_occurrence, mark.taken_at)
        if not is_pickup:
            ensure_within_sync_deadline(taken_at)
        return ValidMark(mark, staff_occurrence.occurrence, entry, taken_at)

    def _get_occurrence(self, mark: QueuedMark) -> StaffOccurrence:
        if mark.type is AttendanceEventType.PICKUP and mark.session_id in self.pickup_occurrences:
            return self.pickup_occurrences[mark.session_id]
        staff_occurrence = self.staff_occurrences.get(mark.session_id)
        if staff_occurrence is None:
            raise ConflictError(
                "session_unavailable",
                _("This session was cancelled, or you're no longer assigned to it."),
            )
        needs_assignment = mark.type in (
            AttendanceEventType.PICKUP,
            AttendanceEventType.PICKUP_UNDO,
        )
        if needs_assignment and not staff_occurrence.is_assigned:
            raise ConflictError("not_assigned", NOT_ASSIGNED_MESSAGE)
        return staff_occurrence


async def load_mark_validator(
    session: AsyncSession, principal: Principal, marks: Sequence[QueuedMark]
) -> MarkValidator:
    """Load what validating `marks` needs, in a fixed number of statements."""
    person_ids = {mark.person_id for mark in marks}
    staff_occurrences = await find_staff_occurrences(
        session, principal, {mark.session_id for mark in marks}
    )
    entries = await list_roster_entries(session, staff_occurrences.keys(), person_ids=person_ids)
    pickup_occurrence_ids = {
        mark.session_id for mark in marks if mark.type is AttendanceEventType.PICKUP
    }
    if not pickup_occurrence_ids:
        return MarkValidator(staff_occurrences, _index_entries(entries), {}, {})

    pickup_occurrences = {
        id: item for id, item in staff_occurrences.items() if item.is_assigned
    } | await find_formerly_assigned_occurrences(session, principal, pickup_occurrence_ids)
    pickup_entries = await list_roster_entries(
        session, pickup_occurrences.keys(), person_ids=person_ids, include_unlisted=True
    )
    return MarkValidator(
        staff_occurrences,
        _index_entries(entries),
        pickup_occurrences,
        _index_entries(pickup_entries),
    )


def _index_entries(entries: Sequence[RosterEntry]) -> dict[AttendanceKey, RosterEntry]:
    return {(entry.occurrence_id, entry.person.id): entry for entry in entries}
