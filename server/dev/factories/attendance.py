from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.catalog import create_program, create_staff_assignment
from dev.factories.registrations import create_registration
from fieldhouse.attendance.history import History, update_record
from fieldhouse.attendance.models import (
    AttendanceEvent,
    AttendanceEventType,
    AttendanceRecord,
    Mark,
)
from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence
from fieldhouse.households.models import Person


async def create_staffed_occurrence(
    session: AsyncSession,
    branch: Branch,
    *,
    assignees: Sequence[User] = (),
    persons: Sequence[Person] = (),
    title: str = "Swim Lessons 3",
    starts_in: timedelta = timedelta(minutes=-30),
) -> Occurrence:
    """Create a one-hour program occurrence with `persons` on its roster, by default in progress."""
    program = await create_program(session, branch, title=title, starts_in=starts_in)
    [occurrence] = program.occurrences
    for user in assignees:
        await create_staff_assignment(session, occurrence, user)
    for person in persons:
        await create_registration(session, program, [person])
    return occurrence


def add_mark(
    session: AsyncSession,
    occurrence: Occurrence,
    person: Person,
    user: User,
    mark: Mark = Mark.PRESENT,
) -> AttendanceRecord:
    """Add the first mark of `person`, taken at the start, without a notification or a flush."""
    event = AttendanceEvent(
        occurrence_id=occurrence.id,
        person_id=person.id,
        revision=1,
        type=AttendanceEventType.MARK,
        mark=mark,
        occurred_at=occurrence.starts_at,
        user_id=user.id,
    )
    record = AttendanceRecord(occurrence_id=occurrence.id, person_id=person.id)
    update_record(record, History((event,)))
    session.add_all([event, record])
    return record
