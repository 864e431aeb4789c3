"""Tells connected staff devices that a roster has changed."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Executable, Subquery, Text, cast, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import Role, User
from fieldhouse.catalog.models import Occurrence, Offering, StaffAssignment
from fieldhouse.notifications.events import CHANNEL, EventType


async def publish_roster_changes(session: AsyncSession, occurrence_ids: Collection[UUID]) -> None:
    """Send an event, on commit, to every user who may open one of the occurrences' rosters."""
    viewers = union(
        select(StaffAssignment.user_id, StaffAssignment.occurrence_id).where(
            StaffAssignment.occurrence_id.in_(occurrence_ids)
        ),
        select(User.id, Occurrence.id)
        .join_from(Occurrence, Offering)
        .join(User, User.staff_branch_id == Offering.branch_id)
        .where(Occurrence.id.in_(occurrence_ids), User.roles.contains([Role.STAFF])),
    ).subquery()
    await session.execute(select_occurrence_events(EventType.ROSTER_CHANGED, viewers))


def select_occurrence_events(event_type: EventType, viewers: Subquery) -> Executable:
    """Return a statement that sends an event for each user_id and occurrence_id in `viewers`."""
    event = func.json_build_object(
        *("type", event_type.value),
        *("user_id", viewers.c.user_id),
        *("occurrence_id", viewers.c.occurrence_id),
    )
    return select(func.pg_notify(CHANNEL, cast(event, Text)))
