"""The check that the caller may see an occurrence, and that certain people are on its roster."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.occurrences import (
    HAS_ROSTER,
    SELECT_ACCESS,
    OccurrenceAccess,
    fetch_occurrence_row,
)
from fieldhouse.attendance.rosters import ENROLLMENTS, IS_ON_ROSTER, ROSTER_ORDER
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Person

_HAS_ENROLLMENT = (
    select(ENROLLMENTS.c.person_id)
    .where(ENROLLMENTS.c.person_id == Person.id, IS_ON_ROSTER)
    .correlate(Occurrence, Person)
    .exists()
)
_LISTED_PERSON_IDS = (
    select(Person.id)
    .where(match_any_id(Person.id, "person_ids"), _HAS_ENROLLMENT)
    .order_by(*ROSTER_ORDER)
)
_SELECT_ROSTER_ACCESS = SELECT_ACCESS.add_columns(
    func.array(_LISTED_PERSON_IDS.scalar_subquery())
).where(HAS_ROSTER, Occurrence.id == bindparam("occurrence_id"))


async def get_roster_access(
    session: AsyncSession, principal: Principal, occurrence_id: UUID, person_ids: Collection[UUID]
) -> tuple[OccurrenceAccess, list[UUID]]:
    """Also return those of `person_ids` who are on the roster, in its order."""
    *values, listed_person_ids = await fetch_occurrence_row(
        session,
        principal,
        _SELECT_ROSTER_ACCESS,
        occurrence_id=occurrence_id,
        person_ids=list(person_ids),
    )
    return OccurrenceAccess(*values), listed_person_ids
