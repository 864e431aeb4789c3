"""Program groups, each of which is one entry in the program list."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.catalog.models import Offering
from fieldhouse.search.offerings import (
    SELECT_OFFERINGS_WITH_RESTRICTIONS,
    ProgramFilters,
    build_program_conditions,
)

OfferingRow = Row[*tuple[Any, ...]]


def match_one_program_per_group(conditions: Sequence[ColumnElement[bool]]) -> ColumnElement[bool]:
    """Match a program without a group, and the first of each group that meets `conditions`."""
    first_ids = (
        select(Offering.id)
        .join(Offering.branch)
        .where(Offering.group_id.is_not(None), *conditions)
        .ext(distinct_on(Offering.group_id))
        .order_by(Offering.group_id, Offering.starts_at, Offering.id)
        .correlate(None)
    )
    return or_(Offering.group_id.is_(None), Offering.id.in_(first_ids))


async def list_group_programs(
    session: AsyncSession, group_ids: Collection[UUID]
) -> dict[UUID, list[OfferingRow]]:
    """Return the rows of the listed programs in start order, by group id."""
    if not group_ids:
        return {}
    rows = await session.execute(
        SELECT_OFFERINGS_WITH_RESTRICTIONS.options(joinedload(Offering.group))
        .where(Offering.group_id.in_(group_ids), *build_program_conditions(ProgramFilters()))
        .order_by(Offering.starts_at, Offering.id)
    )
    rows_by_group = defaultdict(list)
    for row in rows:
        rows_by_group[row.Offering.group_id].append(row)
    return dict(rows_by_group)
