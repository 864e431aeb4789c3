"""SessionResponse as JSON that PostgreSQL builds.

A list has about 200 sessions with up to eight timestamps each. Decoding and encoding them in Python
takes as long as the rest of the request.
"""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    SQLColumnExpression,
    Text,
    bindparam,
    case,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.deadlines import EDIT_DEADLINE, OPENS_AT, SHEETS_CLOSE_AT, SHEETS_OPEN_AT
from fieldhouse.attendance.models import AttendanceRecord, RosterSubmission
from fieldhouse.attendance.occurrence_list import IS_LISTED
from fieldhouse.attendance.occurrences import (
    CAN_READ_SHEETS,
    CAN_SEND_MESSAGE,
    HAS_ROSTER,
    IS_ASSIGNED,
    SELECT_ACCESS,
    fetch_occurrence_row,
)
from fieldhouse.attendance.rosters import ENROLLMENTS, IS_ON_ROSTER
from fieldhouse.attendance.schemas.sessions import SessionResponse
from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.catalog.section_labels import SectionUnit, format_room
from fieldhouse.catalog.space_models import Space
from fieldhouse.catalog.staff_scope import get_scope_parameters
from fieldhouse.core.json_views import format_instant

_PARTICIPANT_COUNT = (
    select(func.count(ENROLLMENTS.c.person_id.distinct())).where(IS_ON_ROSTER).correlate(Occurrence)
)
_MARKED_COUNT = (
    select(func.count(AttendanceRecord.mark))
    .where(AttendanceRecord.occurrence_id == Occurrence.id)
    .correlate(Occurrence)
)
_SAFETY_SHEET_WINDOW = func.json_build_object(
    "opensAt", format_instant(SHEETS_OPEN_AT), "closesAt", format_instant(SHEETS_CLOSE_AT)
)
_FIELDS: dict[str, SQLColumnExpression[Any]] = {
    "id": Occurrence.id,
    "title": Offering.title,
    # _add_sections appends the sections, in the request's language.
    "room": Space.name,
    "starts_at": format_instant(Occurrence.starts_at),
    "ends_at": format_instant(Occurrence.ends_at),
    "timezone": Branch.timezone,
    "is_assigned": IS_ASSIGNED,
    "has_roster": HAS_ROSTER,
    "participant_count": _PARTICIPANT_COUNT.scalar_subquery(),
    "marked_count": _MARKED_COUNT.scalar_subquery(),
    "submitted_at": format_instant(RosterSubmission.submitted_at),
    "cancelled_at": format_instant(Occurrence.cancelled_at),
    "opens_at": format_instant(OPENS_AT),
    "edit_deadline": format_instant(EDIT_DEADLINE),
    "can_send_message": CAN_SEND_MESSAGE,
    "safety_sheet_window": case((CAN_READ_SHEETS, _SAFETY_SHEET_WINDOW)),
}
_RESPONSE = (
    select(*(column.label(to_camel(name)) for name, column in _FIELDS.items()))
    .correlate_except(None)
    .lateral("response")
)

# The columns are the parameters of _add_sections.
_SELECT_RESPONSES = (
    SELECT_ACCESS.with_only_columns(
        cast(func.row_to_json(_RESPONSE.table_valued()), Text),
        Space.section_unit,
        Occurrence.first_section,
        Occurrence.last_section,
    )
    .outerjoin(Occurrence.space)
    .outerjoin(RosterSubmission, RosterSubmission.occurrence_id == Occurrence.id)
    .join(_RESPONSE, true())
)
_SELECT_BY_ID = _SELECT_RESPONSES.where(Occurrence.id == bindparam("occurrence_id"))
_SELECT_LIST = _SELECT_RESPONSES.where(IS_LISTED).order_by(
    IS_ASSIGNED.desc(), Occurrence.starts_at, Offering.title, Occurrence.id
)


async def load_session_list_json(session: AsyncSession, principal: Principal) -> str:
    """Return a JSON array of the sessions around the current time, the assigned ones first."""
    # The connection returns rows without the ORM's pass over each column.
    connection = await session.connection()
    rows = await connection.execute(_SELECT_LIST, get_scope_parameters(principal))
    return f"[{','.join(_add_sections(*row) for row in rows.all())}]"


async def load_session_response(
    session: AsyncSession, principal: Principal, occurrence_id: UUID
) -> SessionResponse:
    row = await fetch_occurrence_row(session, principal, _SELECT_BY_ID, occurrence_id=occurrence_id)
    return SessionResponse.model_validate_json(_add_sections(*row))


def _add_sections(
    response_json: str,
    unit: SectionUnit | None,
    first_section: int | None,
    last_section: int | None,
) -> str:
    if unit is None or first_section is None:
        return response_json
    response = SessionResponse.model_validate_json(response_json)
    response.room = response.room and format_room(response.room, unit, first_section, last_section)
    return response.model_dump_json(by_alias=True)
