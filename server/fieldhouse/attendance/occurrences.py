"""The occurrences that a staff member or volunteer may access. The API calls them sessions."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.attendance.models import SafetySheetDownload
from fieldhouse.auth.models import Role
from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.staff_scope import IS_ASSIGNED, IS_IN_SCOPE, get_scope_parameters
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError

ROSTER_KINDS = (OfferingKind.CLASS, OfferingKind.PROGRAM)

# An occurrence that is cancelled on its own day stays accessible, for recording pickups.
_NEEDS_ROSTER = or_(
    Occurrence.cancelled_at.is_(None),
    Occurrence.cancelled_at >= func.date_trunc("day", Occurrence.starts_at, Branch.timezone),
)

# The columns are the fields of OccurrenceAccess that follow `is_staff`, in order.
SELECT_ACCESS: Select[*tuple[Any, ...]] = (
    select(
        Occurrence.id,
        Offering.kind,
        Occurrence.starts_at,
        Occurrence.ends_at,
        Branch.timezone,
        IS_ASSIGNED.label("is_assigned"),
    )
    .select_from(Occurrence)
    .join(Occurrence.offering)
    .join(Offering.branch)
    .where(_NEEDS_ROSTER, IS_IN_SCOPE)
)
_SELECT_OCCURRENCES = (
    SELECT_ACCESS.add_columns(Occurrence)
    .where(Offering.kind.in_(ROSTER_KINDS))
    .options(contains_eager(Occurrence.offering).contains_eager(Offering.branch))
)
_SELECT_BY_IDS = _SELECT_OCCURRENCES.where(match_any_id(Occurrence.id, "occurrence_ids"))
# Without an array parameter, PostgreSQL reuses the plan, which takes longer to make than to run.
_SELECT_BY_ID = _SELECT_OCCURRENCES.where(Occurrence.id == bindparam("occurrence_id"))


@dataclass(slots=True)
class OccurrenceAccess:
    """The values that determine what the caller may do with an occurrence, and when."""

    # False for a volunteer.
    is_staff: bool
    id: UUID
    kind: OfferingKind
    starts_at: datetime
    ends_at: datetime
    timezone: str
    is_assigned: bool

    @property
    def has_roster(self) -> bool:
        return self.kind in ROSTER_KINDS

    @property
    def can_send_message(self) -> bool:
        return self.is_staff and self.is_assigned and self.has_roster

    @property
    def can_admit(self) -> bool:
        return self.can_send_message and self.kind is OfferingKind.CLASS


@dataclass(slots=True)
class StaffOccurrence(OccurrenceAccess):
    # With its offering and branch loaded.
    occurrence: Occurrence


async def fetch_occurrence_row(
    session: AsyncSession,
    principal: Principal,
    statement: Select[*tuple[Any, ...]],
    **parameters: object,
) -> Row[*tuple[Any, ...]]:
    """Return the one row of a statement that uses IS_IN_SCOPE, or raise NotFoundError."""
    rows = await session.execute(statement, {**parameters, **get_scope_parameters(principal)})
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError
    return row


async def find_staff_occurrences(
    session: AsyncSession, principal: Principal, occurrence_ids: Collection[UUID]
) -> dict[UUID, StaffOccurrence]:
    """Return those of `occurrence_ids` that have a roster and that `principal` may see."""
    rows = await session.execute(
        _SELECT_BY_IDS, {"occurrence_ids": list(occurrence_ids), **get_scope_parameters(principal)}
    )
    return {row.id: StaffOccurrence(Role.STAFF in principal.roles, *row) for row in rows}


async def get_staff_occurrence(
    session: AsyncSession, principal: Principal, occurrence_id: UUID
) -> StaffOccurrence:
    row = await fetch_occurrence_row(session, principal, _SELECT_BY_ID, occurrence_id=occurrence_id)
    return StaffOccurrence(Role.STAFF in principal.roles, *row)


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
