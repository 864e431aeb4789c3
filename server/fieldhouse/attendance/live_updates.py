"""Tells connected staff devices that a roster has changed."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Subquery, Text, cast, func, select, union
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
    await publish_occurrence_events(session, EventType.ROSTER_CHANGED, viewers)


async def publish_occurrence_events(
    session: AsyncSession, event_type: EventType, viewers: Subquery
) -> None:
    """Send an event for each row of `viewers`, whose columns are user_id and occurrence_id."""
    event = func.json_build_object(
        *("type", event_type.value),
        *("user_id", viewers.c.user_id),
        *("occurrence_id", viewers.c.occurrence_id),
    )
    await session.execute(select(func.pg_notify(CHANNEL, cast(event, Text))))
