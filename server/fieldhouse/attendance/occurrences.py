"""The occurrences that a staff member or volunteer may access. The API calls them sessions."""

from collections.abc import Collection
from dataclasses import KW_ONLY, dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.attendance.models import AttendanceRecord, RosterSubmission, SafetySheetDownload
from fieldhouse.attendance.rosters import ENROLLMENTS, IS_ON_ROSTER
from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind, StaffAssignment
from fieldhouse.catalog.scheduling import match_overlapping
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError

# The occurrence list's range before and after the current time.
ASSIGNED_LIST_RANGE = timedelta(days=8)
BRANCH_LIST_RANGE = timedelta(days=2)

# An event has tickets instead of a roster. It is listed so that an incident can refer to it.
ROSTER_KINDS = (OfferingKind.CLASS, OfferingKind.PROGRAM)
LISTED_KINDS = (*ROSTER_KINDS, OfferingKind.EVENT)

_PARTICIPANT_COUNT = (
    select(func.count(ENROLLMENTS.c.person_id.distinct())).where(IS_ON_ROSTER).correlate(Occurrence)
)
_MARKED_COUNT = (
    select(func.count(AttendanceRecord.mark))
    .where(AttendanceRecord.occurrence_id == Occurrence.id)
    .correlate(Occurrence)
)
# An occurrence that is cancelled on its own day stays listed, for recording pickups.
_NEEDS_ROSTER = or_(
    Occurrence.cancelled_at.is_(None),
    Occurrence.cancelled_at >= func.date_trunc("day", Occurrence.starts_at, Branch.timezone),
)


@dataclass(frozen=True)
class StaffOccurrence:
    """A class, program occurrence or event, with its space, offering and branch loaded."""

    occurrence: Occurrence
    is_assigned: bool
    participant_count: int
    marked_count: int
    submitted_at: datetime | None
    _: KW_ONLY
    # False for a volunteer.
    is_staff: bool

    @property
    def has_roster(self) -> bool:
        return self.occurrence.offering.kind in ROSTER_KINDS

    @property
    def can_send_message(self) -> bool:
        return self.is_staff and self.is_assigned and self.has_roster

    @property
    def can_admit(self) -> bool:
        return self.can_send_message and self.occurrence.offering.kind is OfferingKind.CLASS


def build_assignment_condition(principal: Principal) -> ColumnElement[bool]:
    return exists().where(
        StaffAssignment.occurrence_id == Occurrence.id, StaffAssignment.user_id == principal.user_id
    )


def build_scope_condition(principal: Principal) -> ColumnElement[bool]:
    """Match the occurrences, of any kind, that `principal` may see. Join Occurrence.offering."""
    is_in_scope = build_assignment_condition(principal)
    if Role.STAFF in principal.roles:
        is_in_scope |= Offering.branch_id == principal.staff_branch_id
    return is_in_scope & ~Offering.is_draft


async def list_current_occurrences(
    session: AsyncSession, principal: Principal
) -> list[StaffOccurrence]:
    """Return the occurrences around the current time, the assigned ones first."""
    return await _load_staff_occurrences(
        session,
        principal,
        Offering.kind.in_(LISTED_KINDS),
        _build_range_condition(ASSIGNED_LIST_RANGE),
        or_(build_assignment_condition(principal), _build_range_condition(BRANCH_LIST_RANGE)),
    )


async def find_staff_occurrences(
    session: AsyncSession, principal: Principal, occurrence_ids: Collection[UUID]
) -> dict[UUID, StaffOccurrence]:
    """Return those of `occurrence_ids` that have a roster and that `principal` may see."""
    staff_occurrences = await _load_staff_occurrences(
        session, principal, Offering.kind.in_(ROSTER_KINDS), Occurrence.id.in_(occurrence_ids)
    )
    return {
        staff_occurrence.occurrence.id: staff_occurrence for staff_occurrence in staff_occurrences
    }


async def get_staff_occurrence(
    session: AsyncSession, principal: Principal, occurrence_id: UUID
) -> StaffOccurrence:
    staff_occurrences = await find_staff_occurrences(session, principal, [occurrence_id])
    if not staff_occurrences:
        raise NotFoundError
    return staff_occurrences[occurrence_id]


async def find_formerly_assigned_occurrences(
    session: AsyncSession, principal: Principal, occurrence_ids: Collection[UUID]
) -> dict[UUID, Occurrence]:
    """Return those of `occurrence_ids` whose pickup lists `principal` has downloaded."""
    has_download = exists().where(
        SafetySheetDownload.occurrence_id == Occurrence.id,
        SafetySheetDownload.user_id == principal.user_id,
    )
    occurrences = await session.scalars(
        select(Occurrence)
        .where(Occurrence.id.in_(occurrence_ids), has_download)
        .options(joinedload(Occurrence.offering).joinedload(Offering.branch))
    )
    return {occurrence.id: occurrence for occurrence in occurrences}


def _build_range_condition(distance: timedelta) -> ColumnElement[bool]:
    now = get_current_time()
    return match_overlapping(now - distance, now + distance)


async def _load_staff_occurrences(
    session: AsyncSession, principal: Principal, *conditions: ColumnElement[bool]
) -> list[StaffOccurrence]:
    is_assigned = build_assignment_condition(principal).label("is_assigned")
    rows = await session.execute(
        select(
            Occurrence,
            is_assigned,
            _PARTICIPANT_COUNT.scalar_subquery(),
            _MARKED_COUNT.scalar_subquery(),
            RosterSubmission.submitted_at,
        )
        .join(Occurrence.offering)
        .join(Offering.branch)
        .outerjoin(RosterSubmission, RosterSubmission.occurrence_id == Occurrence.id)
        .where(
            _NEEDS_ROSTER,
            ~Offering.is_draft,
            build_scope_condition(principal),
            *conditions,
        )
        .options(
            contains_eager(Occurrence.offering).contains_eager(Offering.branch),
            joinedload(Occurrence.space),
        )
        .order_by(is_assigned.desc(), Occurrence.starts_at, Offering.title, Occurrence.id)
    )
    return [StaffOccurrence(*row, is_staff=Role.STAFF in principal.roles) for row in rows]
