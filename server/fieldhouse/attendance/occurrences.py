"""The occurrences that a staff member or volunteer may access. The API calls them sessions."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, Row, Select, and_, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from fieldhouse.attendance.deadlines import EDIT_DEADLINE, OPENS_AT, SHEETS_CLOSE_AT, SHEETS_OPEN_AT
from fieldhouse.attendance.models import SafetySheetDownload
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind, StaffAssignment
from fieldhouse.catalog.staff_scope import IS_IN_SCOPE, get_scope_parameters
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import NotFoundError

ROSTER_KINDS = (OfferingKind.CLASS, OfferingKind.PROGRAM)
# Unlike `in_`, which SQLAlchemy expands on every execution, this is compiled once.
HAS_ROSTER = or_(*(Offering.kind == kind for kind in ROSTER_KINDS))

_assignment = aliased(StaffAssignment)

# For a statement that builds on SELECT_ACCESS. A join reads the assignment once for all three.
IS_ASSIGNED = _assignment.user_id.is_not(None)
CAN_READ_SHEETS = and_(IS_ASSIGNED, HAS_ROSTER)
CAN_SEND_MESSAGE = and_(bindparam("is_staff", type_=Boolean), IS_ASSIGNED, HAS_ROSTER)

# The columns are the fields of OccurrenceAccess, in order.
_SELECT_UNSCOPED_ACCESS: Select[*tuple[Any, ...]] = (
    select(
        Occurrence.id,
        IS_ASSIGNED,
        CAN_READ_SHEETS,
        CAN_SEND_MESSAGE,
        OPENS_AT,
        EDIT_DEADLINE,
        SHEETS_OPEN_AT,
        SHEETS_CLOSE_AT,
    )
    .select_from(Occurrence)
    .join(Occurrence.offering)
    .join(Offering.branch)
    .outerjoin(
        _assignment,
        and_(
            _assignment.occurrence_id == Occurrence.id, _assignment.user_id == bindparam("user_id")
        ),
    )
)
# An occurrence that is cancelled on its own day stays accessible, for recording pickups.
SELECT_ACCESS = _SELECT_UNSCOPED_ACCESS.where(
    IS_IN_SCOPE, or_(Occurrence.cancelled_at.is_(None), Occurrence.cancelled_at >= OPENS_AT)
)

_LOAD_BRANCH = contains_eager(Occurrence.offering).contains_eager(Offering.branch)
_SELECT_BY_IDS = (
    SELECT_ACCESS.add_columns(Occurrence)
    .where(HAS_ROSTER, match_any_id(Occurrence.id, "occurrence_ids"))
    .options(_LOAD_BRANCH)
)


@dataclass
class OccurrenceAccess:
    """What the caller may do with an occurrence, and when."""

    id: UUID
    is_assigned: bool
    can_read_sheets: bool
    can_send_message: bool
    opens_at: datetime
    edit_deadline: datetime
    sheets_open_at: datetime
    sheets_close_at: datetime


@dataclass
class StaffOccurrence(OccurrenceAccess):
    # With its offering and branch loaded.
    occurrence: Occurrence

    @property
    def can_admit(self) -> bool:
        return self.can_send_message and self.occurrence.offering.kind is OfferingKind.CLASS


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
    return {row.id: StaffOccurrence(*row) for row in rows}


async def get_staff_occurrence(
    session: AsyncSession, principal: Principal, occurrence_id: UUID
) -> StaffOccurrence:
    row = await fetch_occurrence_row(
        session, principal, _SELECT_BY_IDS, occurrence_ids=[occurrence_id]
    )
    return StaffOccurrence(*row)


async def find_formerly_assigned_occurrences(
    session: AsyncSession, principal: Principal, occurrence_ids: Collection[UUID]
) -> dict[UUID, StaffOccurrence]:
    """Return those of `occurrence_ids` whose pickup lists `principal` has downloaded."""
    has_download = exists().where(
        SafetySheetDownload.occurrence_id == Occurrence.id,
        SafetySheetDownload.user_id == principal.user_id,
    )
    rows = await session.execute(
        _SELECT_UNSCOPED_ACCESS.add_columns(Occurrence)
        .where(Occurrence.id.in_(occurrence_ids), has_download)
        .options(_LOAD_BRANCH),
        get_scope_parameters(principal),
    )
    return {row.id: StaffOccurrence(*row) for row in rows}
