"""What a household sees of one participant's day at an occurrence."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.announcements.models import Announcement
from fieldhouse.announcements.sending import get_localized_body
from fieldhouse.attendance.history import History
from fieldhouse.attendance.models import AttendanceEvent, AttendanceEventType, Mark
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.health.doses import list_doses


class DayStatus(StrEnum):
    EXPECTED = "expected"
    HERE = "here"
    PICKED_UP = "picked_up"
    # Marked present for an occurrence that has ended, without a recorded pickup.
    ATTENDED = "attended"
    ABSENT = "absent"
    REPORTED_ABSENT = "reported_absent"
    CANCELLED = "cancelled"
    NOT_RECORDED = "not_recorded"


class TimelineEntryType(StrEnum):
    ARRIVED = "arrived"
    ARRIVED_LATE = "arrived_late"
    MARKED_ABSENT = "marked_absent"
    DOSE = "dose"
    MESSAGE = "message"
    PICKUP = "pickup"
    FLAGGED_PICKUP = "flagged_pickup"
    PICKUP_UNDO = "pickup_undo"


@dataclass(frozen=True)
class TimelineEntry:
    type: TimelineEntryType
    occurred_at: datetime
    staff_name: str
    # The adult's name, the message, or the medication with its dose.
    text: str


_ENTRY_TYPE_BY_MARK = {
    Mark.PRESENT: TimelineEntryType.ARRIVED,
    Mark.LATE: TimelineEntryType.ARRIVED_LATE,
    Mark.ABSENT: TimelineEntryType.MARKED_ABSENT,
}


def get_day_status(
    occurrence: Occurrence,
    history: History,
    *,
    has_absence_report: bool,
    aftercare_ends_at: datetime | None,
) -> DayStatus:
    has_ended = (aftercare_ends_at or occurrence.ends_at) <= get_current_time()
    if history.pickup is not None:
        return DayStatus.PICKED_UP
    if history.mark in (Mark.PRESENT, Mark.LATE):
        return DayStatus.ATTENDED if has_ended else DayStatus.HERE
    if has_absence_report:
        return DayStatus.REPORTED_ABSENT
    if history.mark is Mark.ABSENT:
        return DayStatus.ABSENT
    if occurrence.cancelled_at is not None:
        return DayStatus.CANCELLED
    return DayStatus.NOT_RECORDED if has_ended else DayStatus.EXPECTED


async def load_timeline(
    session: AsyncSession, history: History, *, occurrence_id: UUID, person_id: UUID
) -> list[TimelineEntry]:
    """Return the day's entries in time order. Replaced marks and undo reasons are omitted."""
    entries = [
        TimelineEntry(
            entry_type, event.occurred_at, event.user.person.first_name, event.adult_name or ""
        )
        for event in history.events
        if (entry_type := _find_entry_type(event, history))
    ]
    entries += [
        TimelineEntry(
            TimelineEntryType.MESSAGE, item.sent_at, item.author_name, get_localized_body(item)
        )
        for item in await session.scalars(
            select(Announcement).filter_by(occurrence_id=occurrence_id)
        )
    ]
    for dose in await list_doses(session, occurrence_id, person_id):
        text = ", ".join(filter(None, [dose.medication, dose.dose]))
        entries.append(
            TimelineEntry(
                TimelineEntryType.DOSE, dose.given_at, dose.given_by_user.person.first_name, text
            )
        )
    return sorted(entries, key=lambda entry: entry.occurred_at)


def _find_entry_type(event: AttendanceEvent, history: History) -> TimelineEntryType | None:
    if event.type is AttendanceEventType.PICKUP:
        return TimelineEntryType.FLAGGED_PICKUP if event.is_flagged else TimelineEntryType.PICKUP
    if event.type is AttendanceEventType.PICKUP_UNDO:
        return TimelineEntryType.PICKUP_UNDO
    if event is history.effective_event and event.mark is not None:
        return _ENTRY_TYPE_BY_MARK[event.mark]
    return None
