"""The programs of a group, which is one entry in the program list."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, case
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import GroupUnit, Offering, ProgramGroup
from fieldhouse.core.json_views import parse_json_as, select_json_array
from fieldhouse.core.search import NATURAL_ORDER
from fieldhouse.registrations.queries import get_visibility_parameters
from fieldhouse.search.offerings import (
    SELECT_OFFERINGS,
    SELECT_STATES,
    OfferingRow,
    ProgramFilters,
    build_program_conditions,
)
from fieldhouse.search.states import STATE, OfferingState, ProgramState, build_state_json

_IS_LISTED = build_program_conditions(ProgramFilters())
# Weeks by start, and times by title.
_ORDER = (
    case((ProgramGroup.unit == GroupUnit.TIME, Offering.title.collate(NATURAL_ORDER))),
    Offering.starts_at,
    Offering.id,
)

_SELECT_GROUP_PROGRAMS = (
    SELECT_OFFERINGS.join(Offering.group)
    .options(contains_eager(Offering.group))
    .where(ProgramGroup.id == bindparam("group_id"), *_IS_LISTED)
    .order_by(*_ORDER)
)
_SELECT_GROUP_PROGRAMS_WITH_STATES = _SELECT_GROUP_PROGRAMS.add_columns(STATE)

# The subquery has its own Offering, so it refers to the outer program's group through an alias.
_group = aliased(ProgramGroup)
_group_states = (
    select_json_array(build_state_json(OfferingState), *_ORDER)
    .select_from(Offering)
    .join(Offering.branch)
    .join(Offering.group)
    .where(Offering.group_id == _group.id, *_IS_LISTED)
    .correlate(_group)
    .scalar_subquery()
)

_program_state = build_state_json(
    ProgramState, group_states=case((_group.id.is_not(None), _group_states))
)

SELECT_PROGRAM_STATES = SELECT_STATES.with_only_columns(
    parse_json_as(ProgramState, _program_state).label("state")
).outerjoin(_group, Offering.group_id == _group.id)


async def list_group_programs(session: AsyncSession, group_id: UUID) -> Sequence[OfferingRow]:
    """Return a row of SELECT_OFFERINGS for each listed program."""
    return (await session.execute(_SELECT_GROUP_PROGRAMS, {"group_id": group_id})).all()


async def list_group_programs_with_states(
    session: AsyncSession, principal: Principal, group_id: UUID
) -> Sequence[OfferingRow]:
    parameters = {"group_id": group_id, **get_visibility_parameters(principal)}
    return (await session.execute(_SELECT_GROUP_PROGRAMS_WITH_STATES, parameters)).all()
