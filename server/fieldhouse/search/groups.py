"""The programs of a group, which is one entry in the program list."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.catalog.models import GroupUnit, Offering, ProgramGroup
from fieldhouse.core.database import match_any_id
from fieldhouse.core.search import NATURAL_ORDER
from fieldhouse.search.offerings import (
    SELECT_PROGRAMS,
    OfferingRow,
    ProgramFilters,
    build_program_conditions,
)

_SELECT_GROUP_PROGRAMS = (
    SELECT_PROGRAMS.join(Offering.group)
    .options(contains_eager(Offering.group))
    .where(match_any_id(ProgramGroup.id, "group_ids"), *build_program_conditions(ProgramFilters()))
    .order_by(
        case((ProgramGroup.unit == GroupUnit.TIME, Offering.title.collate(NATURAL_ORDER))),
        Offering.starts_at,
        Offering.id,
    )
)


async def list_group_programs(
    session: AsyncSession, group_ids: Collection[UUID]
) -> dict[UUID, list[OfferingRow]]:
    """Return the rows of the listed programs by group id: weeks by start, and times by title."""
    if not group_ids:
        return {}
    rows_by_group = defaultdict(list)
    for row in await session.execute(_SELECT_GROUP_PROGRAMS, {"group_ids": list(group_ids)}):
        rows_by_group[row.Offering.group_id].append(row)
    return dict(rows_by_group)
