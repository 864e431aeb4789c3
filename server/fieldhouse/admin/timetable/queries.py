"""Occupancy, occurrences and staff for the timetable's pages, each in one statement."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Listing, Occurrence, Offering, StaffAssignment
from fieldhouse.households.models import MembershipType, Person
from fieldhouse.registrations.occupancy import OFFERING_OCCUPANCY
from fieldhouse.timetable.locking import is_changeable

SELECT_OCCURRENCES = (
    select(Occurrence)
    .join(Occurrence.offering)
    .join(Offering.branch)
    .options(
        contains_eager(Occurrence.offering).contains_eager(Offering.branch),
        joinedload(Occurrence.space),
    )
)


@dataclass(frozen=True)
class Occupancy:
    taken_spot_count: int
    waitlist_count: int


@dataclass(frozen=True)
class OccurrenceRow:
    occurrence: Occurrence
    occupancy: Occupancy
    staff: list[Person]

    @property
    def is_changeable(self) -> bool:
        return is_changeable(self.occurrence)


async def load_occupancies(
    session: AsyncSession, offering_ids: Iterable[UUID]
) -> dict[UUID, Occupancy]:
    rows = await session.execute(
        select(Offering.id, *OFFERING_OCCUPANCY.c)
        .join_from(Offering, OFFERING_OCCUPANCY, true())
        .where(Offering.id.in_(offering_ids))
    )
    return {row.id: Occupancy(row.taken_spot_count, row.waitlist_count) for row in rows}


async def load_occurrence_rows(
    session: AsyncSession, occurrences: Sequence[Occurrence]
) -> list[OccurrenceRow]:
    occupancies = await load_occupancies(session, {item.offering_id for item in occurrences})
    assignments = await session.execute(
        select(StaffAssignment.occurrence_id, Person)
        .join_from(StaffAssignment, User)
        .join(User.person)
        .where(StaffAssignment.occurrence_id.in_(item.id for item in occurrences))
        .order_by(Person.first_name, Person.last_name)
    )
    staff_by_occurrence_id = defaultdict(list)
    for occurrence_id, person in assignments:
        staff_by_occurrence_id[occurrence_id].append(person)
    return [
        OccurrenceRow(item, occupancies[item.offering_id], staff_by_occurrence_id[item.id])
        for item in occurrences
    ]


async def list_occurrence_rows(
    session: AsyncSession, *conditions: ColumnElement[bool], limit: int | None = None
) -> list[OccurrenceRow]:
    occurrences = await session.scalars(
        SELECT_OCCURRENCES.where(*conditions).order_by(Occurrence.starts_at).limit(limit)
    )
    return await load_occurrence_rows(session, occurrences.all())


async def list_admitted_membership_types(
    session: AsyncSession, listing: Listing
) -> list[MembershipType]:
    is_admitted = MembershipType.id.in_(listing.membership_type_ids)
    statement = select(MembershipType).where(is_admitted).order_by(MembershipType.name)
    return list(await session.scalars(statement))
