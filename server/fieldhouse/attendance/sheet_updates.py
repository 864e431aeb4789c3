"""Tells connected staff devices that the safety sheets which they hold are outdated."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.deadlines import ACCESS_MARGIN
from fieldhouse.attendance.live_updates import select_occurrence_events
from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.catalog.models import Occurrence, StaffAssignment
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.households.models import Person
from fieldhouse.notifications.events import EventType
from fieldhouse.registrations.models import Participant

_VIEWERS = (
    select(StaffAssignment.user_id, StaffAssignment.occurrence_id)
    .join_from(StaffAssignment, Occurrence)
    .join(Participant, Participant.offering_id == Occurrence.offering_id)
    .join(Participant.person)
    .where(
        Person.household_id == bindparam("household_id"),
        Participant.is_active,
        Occurrence.starts_at <= bindparam("latest_start"),
        Occurrence.ends_at > bindparam("earliest_end"),
    )
    .distinct()
)
_PUBLISH_CHANGES = select_occurrence_events(EventType.SAFETY_SHEETS_CHANGED, _VIEWERS.subquery())


async def publish_sheet_changes(session: AsyncSession, household_id: UUID) -> None:
    """Send an event, on commit, to whoever can now read a sheet of one of the household."""
    now = get_current_time()
    parameters = {
        "household_id": household_id,
        "latest_start": now + ACCESS_MARGIN,
        "earliest_end": now - ACCESS_MARGIN,
    }
    await session.execute(_PUBLISH_CHANGES, parameters)


async def publish_own_sheet_changes(principal: CurrentPrincipal, session: DatabaseSession) -> None:
    """A dependency for a route that edits what a sheet shows. A rollback discards the event."""
    await publish_sheet_changes(session, principal.household_id)
