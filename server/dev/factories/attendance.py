from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.catalog import create_program, create_staff_assignment
from dev.factories.records import insert_record
from dev.factories.registrations import create_registration
from fieldhouse.attendance.models import AttendanceRecord, Mark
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


async def create_attendance_record(
    session: AsyncSession, occurrence: Occurrence, person: Person, user: User, **overrides: Any
) -> AttendanceRecord:
    defaults = {
        "occurrence_id": occurrence.id,
        "person_id": person.id,
        "mark": Mark.PRESENT,
        "taken_at": occurrence.starts_at,
        "taken_by_user_id": user.id,
    }
    return await insert_record(session, AttendanceRecord, defaults | overrides)
