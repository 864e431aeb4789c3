"""Assignment of staff and volunteers to occurrences."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.auth.models import Role, User
from fieldhouse.catalog.models import Occurrence, StaffAssignment
from fieldhouse.catalog.notifications import build_reassignment_notices, list_assignments
from fieldhouse.households.models import Person
from fieldhouse.notifications.sending import send_notices
from fieldhouse.timetable.locking import lock_occurrences


async def list_assignable_users(session: AsyncSession, branch_id: UUID) -> list[User]:
    """Return the branch's active staff and volunteers by name, with their persons."""
    users = await session.scalars(
        select(User)
        .join(User.person)
        .options(contains_eager(User.person))
        .where(
            User.staff_branch_id == branch_id,
            User.is_active,
            User.roles.overlap([Role.STAFF, Role.VOLUNTEER]),
        )
        .order_by(Person.first_name, Person.last_name)
    )
    return list(users)


async def replace_assignments(
    session: AsyncSession,
    occurrences: Collection[Occurrence],
    *,
    branch_id: UUID,
    user_ids: Collection[UUID],
) -> None:
    """Assign those of `user_ids` who are assignable at the branch, and nobody else.

    Whoever gains or loses an assignment is notified.
    """
    occurrence_ids = [occurrence.id for occurrence in occurrences]
    previous = await list_assignments(session, Occurrence.id.in_(occurrence_ids))
    await session.execute(
        delete(StaffAssignment).where(StaffAssignment.occurrence_id.in_(occurrence_ids))
    )
    assignable_ids = {user.id for user in await list_assignable_users(session, branch_id)}
    session.add_all(
        StaffAssignment(occurrence_id=occurrence_id, user_id=user_id)
        for occurrence_id in occurrence_ids
        for user_id in assignable_ids.intersection(user_ids)
    )
    current = await list_assignments(session, Occurrence.id.in_(occurrence_ids))
    await send_notices(session, build_reassignment_notices(previous, current))


async def assign_staff(
    session: AsyncSession,
    *,
    occurrence_id: UUID,
    user_ids: Collection[UUID],
    include_following: bool = False,
) -> None:
    selection = await lock_occurrences(session, occurrence_id, include_following=include_following)
    branch_id = selection.offerings[0].branch_id
    await replace_assignments(
        session, selection.occurrences, branch_id=branch_id, user_ids=user_ids
    )
    if selection.series is not None:
        selection.series.staff_user_ids = list(user_ids)
