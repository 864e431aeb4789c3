"""The occurrences that a staff member or volunteer may access. The API calls them sessions."""

from collections.abc import Collection
from dataclasses import KW_ONLY, dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    and_,
    bindparam,
    desc,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.attendance.models import AttendanceRecord, RosterSubmission, SafetySheetDownload
from fieldhouse.attendance.rosters import ENROLLMENTS, IS_ON_ROSTER
from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind, StaffAssignment
from fieldhouse.catalog.scheduling import match_overlapping
from fieldhouse.catalog.section_labels import SectionUnit, format_room
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError
from fieldhouse.registrations.occupancy import CURRENT_TIME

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


def _match_assignment(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return exists().where(
        StaffAssignment.occurrence_id == Occurrence.id, StaffAssignment.user_id == user_id
    )


def _match_scope(
    user_id: UUID | BindParameter[UUID], branch_id: UUID | BindParameter[UUID] | None
) -> ColumnElement[bool]:
    return and_(
        or_(_match_assignment(user_id), Offering.branch_id == branch_id), ~Offering.is_draft
    )


_IS_ASSIGNED = _match_assignment(bindparam("user_id"))
_IS_IN_SCOPE = _match_scope(bindparam("user_id"), bindparam("branch_id"))

# The columns are the fields of ListedOccurrence, in order.
_SELECT_OCCURRENCES: Select[*tuple[Any, ...]] = (
    select(
        Occurrence.id,
        Offering.title,
        Offering.kind,
        Occurrence.starts_at,
        Occurrence.ends_at,
        Occurrence.cancelled_at,
        Branch.timezone,
        Space.name,
        Space.section_unit,
        Occurrence.first_section,
        Occurrence.last_section,
        _IS_ASSIGNED.label("is_assigned"),
        _PARTICIPANT_COUNT.scalar_subquery(),
        _MARKED_COUNT.scalar_subquery(),
        RosterSubmission.submitted_at,
    )
    .select_from(Occurrence)
    .join(Occurrence.offering)
    .join(Offering.branch)
    .outerjoin(Occurrence.space)
    .outerjoin(RosterSubmission, RosterSubmission.occurrence_id == Occurrence.id)
    .where(_NEEDS_ROSTER, _IS_IN_SCOPE)
    .order_by(desc("is_assigned"), Occurrence.starts_at, Offering.title, Occurrence.id)
)
_SELECT_BY_ID = (
    _SELECT_OCCURRENCES.add_columns(Occurrence)
    .where(Offering.kind.in_(ROSTER_KINDS), match_any_id(Occurrence.id, "occurrence_ids"))
    .options(
        contains_eager(Occurrence.offering).contains_eager(Offering.branch),
        contains_eager(Occurrence.space),
    )
)
_SELECT_CURRENT = _SELECT_OCCURRENCES.where(
    Offering.kind.in_(LISTED_KINDS),
    match_overlapping(CURRENT_TIME - ASSIGNED_LIST_RANGE, CURRENT_TIME + ASSIGNED_LIST_RANGE),
    or_(
        _IS_ASSIGNED,
        match_overlapping(CURRENT_TIME - BRANCH_LIST_RANGE, CURRENT_TIME + BRANCH_LIST_RANGE),
    ),
)


@dataclass
class ListedOccurrence:
    """A class, program occurrence or event, as the caller's list shows it."""

    id: UUID
    title: str
    kind: OfferingKind
    starts_at: datetime
    ends_at: datetime
    cancelled_at: datetime | None
    timezone: str
    space_name: str | None
    section_unit: SectionUnit | None
    first_section: int | None
    last_section: int | None
    is_assigned: bool
    participant_count: int
    marked_count: int
    submitted_at: datetime | None
    _: KW_ONLY
    # False for a volunteer.
    is_staff: bool

    @property
    def room(self) -> str | None:
        if self.space_name is None or self.section_unit is None:
            return None
        return format_room(
            self.space_name, self.section_unit, self.first_section, self.last_section
        )

    @property
    def has_roster(self) -> bool:
        return self.kind in ROSTER_KINDS

    @property
    def can_send_message(self) -> bool:
        return self.is_staff and self.is_assigned and self.has_roster

    @property
    def can_admit(self) -> bool:
        return self.can_send_message and self.kind is OfferingKind.CLASS


@dataclass
class StaffOccurrence(ListedOccurrence):
    # With its space, offering and branch loaded.
    occurrence: Occurrence


def build_scope_condition(principal: Principal) -> ColumnElement[bool]:
    """Match the occurrences, of any kind, that `principal` may see. Join Occurrence.offering."""
    return _match_scope(principal.user_id, _get_scope_branch_id(principal))


async def list_current_occurrences(
    session: AsyncSession, principal: Principal
) -> list[ListedOccurrence]:
    """Return the occurrences around the current time, the assigned ones first."""
    rows = await session.execute(_SELECT_CURRENT, _get_scope_parameters(principal))
    is_staff = Role.STAFF in principal.roles
    return [ListedOccurrence(*row, is_staff=is_staff) for row in rows]


async def find_staff_occurrences(
    session: AsyncSession, principal: Principal, occurrence_ids: Collection[UUID]
) -> dict[UUID, StaffOccurrence]:
    """Return those of `occurrence_ids` that have a roster and that `principal` may see."""
    rows = await session.execute(
        _SELECT_BY_ID, {"occurrence_ids": list(occurrence_ids), **_get_scope_parameters(principal)}
    )
    is_staff = Role.STAFF in principal.roles
    return {row.id: StaffOccurrence(*row, is_staff=is_staff) for row in rows}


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


def _get_scope_branch_id(principal: Principal) -> UUID | None:
    return principal.staff_branch_id if Role.STAFF in principal.roles else None


def _get_scope_parameters(principal: Principal) -> dict[str, UUID | None]:
    return {"user_id": principal.user_id, "branch_id": _get_scope_branch_id(principal)}
