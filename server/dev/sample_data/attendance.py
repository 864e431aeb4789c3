"""A daily club to which the staff user and the volunteer are assigned, and past attendance."""

from datetime import timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.attendance import add_mark
from dev.factories.catalog import create_program, create_staff_assignment
from dev.factories.registrations import create_registration
from dev.sample_data.center import SampleCenter
from fieldhouse.attendance.models import Mark, RosterSubmission
from fieldhouse.attendance.rosters import list_roster_entries
from fieldhouse.catalog.eligibility import find_age_violation
from fieldhouse.catalog.models import Category, Occurrence, StaffAssignment

MARK_DISTRIBUTION = [Mark.PRESENT] * 8 + [Mark.LATE, Mark.ABSENT]


async def load_attendance(session: AsyncSession, center: SampleCenter) -> None:
    await _create_morning_club(session, center)
    past_occurrences = await session.scalars(
        select(Occurrence)
        .join(StaffAssignment)
        .where(
            StaffAssignment.user_id == center.staff.id,
            Occurrence.ends_at < center.get_local_time(0, 0),
        )
        .order_by(Occurrence.starts_at)
    )
    random = Random(0)
    for occurrence in past_occurrences.all():
        for entry in await list_roster_entries(session, [occurrence.id]):
            mark = random.choice(MARK_DISTRIBUTION)
            add_mark(session, occurrence, entry.person, center.staff, mark=mark)
        session.add(
            RosterSubmission(
                occurrence_id=occurrence.id,
                user_id=center.staff.id,
                submitted_at=occurrence.ends_at,
            )
        )


async def _create_morning_club(session: AsyncSession, center: SampleCenter) -> None:
    club = await create_program(
        session,
        center.riverside,
        title="Early Birds Club",
        category=Category.CAMPS,
        description="Breakfast, board games and a run around the field to start the day.",
        what_to_bring="Sneakers and a water bottle.",
        instructor=center.staff.person.full_name,
        start_times=[center.get_local_time(day_offset, 7) for day_offset in range(-3, 4)],
        duration=timedelta(minutes=75),
        min_age=5,
        max_age=12,
        price_cents=5600,
        capacity=14,
    )
    for occurrence in club.occurrences:
        await create_staff_assignment(session, occurrence, center.staff)
        await create_staff_assignment(session, occurrence, center.volunteer)
    children = [
        child
        for sample in center.households
        if sample.household.branch_id == club.branch_id
        for child in sample.children
        if find_age_violation(club, child) is None
    ]
    for child in children[: club.capacity]:
        await create_registration(session, club, [child])
