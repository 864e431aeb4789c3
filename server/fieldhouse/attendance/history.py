"""A person's attendance events for one occurrence, and the state that follows from them."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.attendance.models import (
    AttendanceEvent,
    AttendanceEventType,
    AttendanceRecord,
    Mark,
)
from fieldhouse.auth.models import User
from fieldhouse.households.models import Person

# An occurrence id and a person id.
AttendanceKey = tuple[UUID, UUID]

_SELECT_EVENT_LOG = (
    select(
        AttendanceEvent.id,
        AttendanceEvent.type,
        AttendanceEvent.mark,
        AttendanceEvent.occurred_at,
        Person.first_name,
        Person.last_name,
        AttendanceEvent.adult_name,
        AttendanceEvent.is_flagged,
        AttendanceEvent.reason,
    )
    .join_from(AttendanceEvent, AttendanceEvent.user)
    .join(User.person)
    .where(
        AttendanceEvent.occurrence_id == bindparam("occurrence_id"),
        AttendanceEvent.person_id == bindparam("person_id"),
    )
    .order_by(AttendanceEvent.occurred_at.desc(), AttendanceEvent.revision.desc())
)


@dataclass(frozen=True)
class History:
    # In order of arrival.
    events: tuple[AttendanceEvent, ...] = ()

    @property
    def pickup(self) -> AttendanceEvent | None:
        """The newest pickup that has not been undone."""
        return _find_newest(self._list_pickups())

    @property
    def effective_event(self) -> AttendanceEvent | None:
        """The event that determines the mark. A pickup replaces only an absent or missing one."""
        event = self._find_effective_mark()
        has_attended = event is not None and event.mark in (Mark.PRESENT, Mark.LATE)
        return event if has_attended else self.pickup or event

    @property
    def mark(self) -> Mark | None:
        return self.effective_event.mark if self.effective_event else None

    def find_pickup(self, pickup_id: UUID) -> AttendanceEvent | None:
        """Return None when the pickup is unknown or has been undone."""
        return next((event for event in self._list_pickups() if event.id == pickup_id), None)

    def _list_pickups(self) -> list[AttendanceEvent]:
        undone_ids = {event.undone_pickup_id for event in self.events}
        return [
            event
            for event in self.events
            if event.type is AttendanceEventType.PICKUP and event.id not in undone_ids
        ]

    def _find_effective_mark(self) -> AttendanceEvent | None:
        """Return the newest individual mark, or else the first bulk mark since it was cleared."""
        newest = _find_newest(
            event for event in self.events if event.type is AttendanceEventType.MARK
        )
        if newest is not None and newest.mark is not None:
            return newest
        bulk_marks = (
            event
            for event in self.events
            if event.type is AttendanceEventType.BULK_MARK
            and (newest is None or _get_sort_key(event) > _get_sort_key(newest))
        )
        return next(bulk_marks, newest)


async def load_histories(
    session: AsyncSession, *, occurrence_ids: Collection[UUID], person_ids: Collection[UUID]
) -> defaultdict[AttendanceKey, History]:
    """Each event has its user and that user's person loaded."""
    events = await session.scalars(
        select(AttendanceEvent)
        .where(
            AttendanceEvent.occurrence_id.in_(occurrence_ids),
            AttendanceEvent.person_id.in_(person_ids),
        )
        .options(joinedload(AttendanceEvent.user).joinedload(User.person))
        .order_by(AttendanceEvent.revision)
    )
    histories: defaultdict[AttendanceKey, History] = defaultdict(History)
    for event in events:
        key = (event.occurrence_id, event.person_id)
        histories[key] = History((*histories[key].events, event))
    return histories


async def list_event_log(
    session: AsyncSession, *, occurrence_id: UUID, person_id: UUID
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return the person's events with the name of the user who recorded each, newest first."""
    rows = await session.execute(
        _SELECT_EVENT_LOG, {"occurrence_id": occurrence_id, "person_id": person_id}
    )
    return rows.all()


def update_record(record: AttendanceRecord, history: History) -> None:
    """Store in `record` the state that the non-empty `history` results in."""
    event = history.effective_event or history.events[-1]
    pickup = history.pickup
    record.revision = history.events[-1].revision
    record.mark = history.mark
    record.taken_at = event.occurred_at
    record.taken_by_user_id = event.user_id
    record.pickup_id = pickup.id if pickup else None
    record.picked_up_at = pickup.occurred_at if pickup else None
    record.pickup_adult_name = pickup.adult_name if pickup else None
    record.released_by_user_id = pickup.user_id if pickup else None
    record.is_pickup_flagged = pickup is not None and pickup.is_flagged


def _find_newest(events: Iterable[AttendanceEvent]) -> AttendanceEvent | None:
    return max(events, key=_get_sort_key, default=None)


def _get_sort_key(event: AttendanceEvent) -> tuple[datetime, int]:
    return event.occurred_at, event.revision
