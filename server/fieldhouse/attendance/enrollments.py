"""The occurrences that a household member attends under one registration."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.attendance.occurrences import ROSTER_KINDS
from fieldhouse.attendance.rosters import ENROLLMENTS, IS_ON_ROSTER
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import get_current_date, get_current_time, get_local_date
from fieldhouse.core.errors import NotFoundError
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Registration


@dataclass(frozen=True, kw_only=True)
class Enrollment:
    person: Person
    # With its branch loaded.
    offering: Offering
    # Those with the person on the roster, in start order. Never empty.
    occurrences: list[Occurrence]
    is_current: bool

    @property
    def remaining_occurrences(self) -> list[Occurrence]:
        """The occurrences for which an absence can still be reported."""
        now = get_current_time()
        return [
            item
            for item in self.occurrences
            if self.is_current and item.cancelled_at is None and item.ends_at > now
        ]

    def get_occurrence(self, occurrence_id: UUID) -> Occurrence:
        for occurrence in self.occurrences:
            if occurrence.id == occurrence_id:
                return occurrence
        raise NotFoundError

    def get_nearest_occurrence(self) -> Occurrence:
        """Return the one that started last today, or else the next one, or else the last one."""
        now, timezone = get_current_time(), self.offering.branch.timezone
        today = get_current_date(timezone)
        for occurrence in reversed(self.occurrences):
            if (
                occurrence.starts_at <= now
                and get_local_date(occurrence.ends_at, timezone) >= today
            ):
                return occurrence
        return next(iter(self.remaining_occurrences), self.occurrences[-1])


async def get_enrollment(
    session: AsyncSession, principal: Principal, *, registration_id: UUID, person_id: UUID
) -> Enrollment:
    """Raise NotFoundError unless `principal` manages the person and they are on a roster."""
    offering = await session.scalar(
        select(Offering)
        .join(Registration, Registration.offering_id == Offering.id)
        .where(Registration.id == registration_id, Offering.kind.in_(ROSTER_KINDS))
        .options(joinedload(Offering.branch))
    )
    if offering is None or person_id not in principal.managed_person_ids:
        raise NotFoundError
    result = await session.execute(
        select(Occurrence, ENROLLMENTS.c.ended_at)
        .join_from(Occurrence, ENROLLMENTS, true())
        .where(
            Occurrence.offering_id == offering.id,
            ENROLLMENTS.c.registration_id == registration_id,
            ENROLLMENTS.c.person_id == person_id,
            IS_ON_ROSTER,
        )
        .options(joinedload(Occurrence.space))
        .order_by(Occurrence.starts_at)
    )
    rows = result.all()
    if not rows:
        raise NotFoundError
    return Enrollment(
        person=await session.get_one(Person, person_id),
        offering=offering,
        occurrences=[row.Occurrence for row in rows],
        is_current=any(row.ended_at is None for row in rows),
    )
