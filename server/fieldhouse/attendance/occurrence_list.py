"""The list of a staff member's or volunteer's occurrences, with their attendance counts."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, desc, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.models import AttendanceRecord, RosterSubmission
from fieldhouse.attendance.occurrences import (
    ROSTER_KINDS,
    SELECT_ACCESS,
    OccurrenceAccess,
    fetch_occurrence_row,
)
from fieldhouse.attendance.rosters import ENROLLMENTS, IS_ON_ROSTER
from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind, StaffAssignment
from fieldhouse.catalog.scheduling import MAX_OCCURRENCE_DURATION, match_overlapping
from fieldhouse.catalog.section_labels import SectionUnit, format_room
from fieldhouse.catalog.space_models import Space
from fieldhouse.catalog.staff_scope import get_scope_parameters
from fieldhouse.core.search import match_ids
from fieldhouse.registrations.occupancy import CURRENT_TIME

# The list's range before and after the current time.
ASSIGNED_LIST_RANGE = timedelta(days=8)
BRANCH_LIST_RANGE = timedelta(days=2)

# An event has tickets instead of a roster. It is listed so that an incident can refer to it.
LISTED_KINDS = (*ROSTER_KINDS, OfferingKind.EVENT)

_ASSIGNED_START = CURRENT_TIME - ASSIGNED_LIST_RANGE
_ASSIGNED_END = CURRENT_TIME + ASSIGNED_LIST_RANGE
_BRANCH_START = CURRENT_TIME - BRANCH_LIST_RANGE
_BRANCH_END = CURRENT_TIME + BRANCH_LIST_RANGE

_IS_AT_BRANCH = Offering.branch_id == bindparam("branch_id")
_IS_IN_BRANCH_RANGE = match_overlapping(_BRANCH_START, _BRANCH_END)
_BRANCH_OFFERING_IDS = select(Offering.id).where(
    Offering.kind.in_(LISTED_KINDS),
    _IS_AT_BRANCH,
    Offering.starts_at < _BRANCH_END,
    Offering.ends_at > _BRANCH_START,
)
# Each part has its own index, so that the time does not grow with other branches or with history.
_CURRENT_IDS = union_all(
    select(StaffAssignment.occurrence_id).where(
        StaffAssignment.user_id == bindparam("user_id"),
        StaffAssignment.starts_at > _ASSIGNED_START - MAX_OCCURRENCE_DURATION,
        StaffAssignment.starts_at < _ASSIGNED_END,
    ),
    select(Occurrence.id)
    .where(match_ids(Occurrence.offering_id, _BRANCH_OFFERING_IDS), _IS_IN_BRANCH_RANGE)
    .correlate(None),
    # A cancelled occurrence can lie outside its offering's span.
    select(Occurrence.id)
    .join(Occurrence.offering)
    .where(Occurrence.cancelled_at.is_not(None), _IS_IN_BRANCH_RANGE, _IS_AT_BRANCH)
    .correlate(None),
)

_PARTICIPANT_COUNT = (
    select(func.count(ENROLLMENTS.c.person_id.distinct())).where(IS_ON_ROSTER).correlate(Occurrence)
)
_MARKED_COUNT = (
    select(func.count(AttendanceRecord.mark))
    .where(AttendanceRecord.occurrence_id == Occurrence.id)
    .correlate(Occurrence)
)

# The columns are the fields of ListedOccurrence, in order.
_SELECT_LISTED = (
    SELECT_ACCESS.add_columns(
        Offering.title,
        Occurrence.cancelled_at,
        Space.name,
        Space.section_unit,
        Occurrence.first_section,
        Occurrence.last_section,
        _PARTICIPANT_COUNT.scalar_subquery(),
        _MARKED_COUNT.scalar_subquery(),
        RosterSubmission.submitted_at,
    )
    .outerjoin(Occurrence.space)
    .outerjoin(RosterSubmission, RosterSubmission.occurrence_id == Occurrence.id)
    .where(Offering.kind.in_(LISTED_KINDS))
)
_SELECT_BY_ID = _SELECT_LISTED.where(Occurrence.id == bindparam("occurrence_id"))
_SELECT_CURRENT = _SELECT_LISTED.where(
    match_ids(Occurrence.id, _CURRENT_IDS), Occurrence.ends_at > _ASSIGNED_START
).order_by(desc("is_assigned"), Occurrence.starts_at, Offering.title, Occurrence.id)


@dataclass(slots=True)
class ListedOccurrence(OccurrenceAccess):
    """A class, program occurrence or event, as the caller's list shows it."""

    title: str
    cancelled_at: datetime | None
    space_name: str | None
    section_unit: SectionUnit | None
    first_section: int | None
    last_section: int | None
    participant_count: int
    marked_count: int
    submitted_at: datetime | None

    @property
    def room(self) -> str | None:
        if self.space_name is None or self.section_unit is None:
            return None
        return format_room(
            self.space_name, self.section_unit, self.first_section, self.last_section
        )


async def list_current_occurrences(
    session: AsyncSession, principal: Principal
) -> list[ListedOccurrence]:
    """Return the occurrences around the current time, the assigned ones first."""
    # The connection returns rows without the ORM's pass over each column.
    connection = await session.connection()
    rows = await connection.execute(_SELECT_CURRENT, get_scope_parameters(principal))
    is_staff = Role.STAFF in principal.roles
    return [ListedOccurrence(is_staff, *row) for row in rows.all()]


async def get_listed_occurrence(
    session: AsyncSession, principal: Principal, occurrence_id: UUID
) -> ListedOccurrence:
    row = await fetch_occurrence_row(session, principal, _SELECT_BY_ID, occurrence_id=occurrence_id)
    return ListedOccurrence(Role.STAFF in principal.roles, *row)
