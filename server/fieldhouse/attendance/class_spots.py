"""What an instructor sees before an admission: free spots, the waitlist and matching members."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.attendance.occurrences import get_staff_occurrence
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.errors import ForbiddenError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Household, Person
from fieldhouse.households.search import match_person_search
from fieldhouse.registrations.locking import list_offering_registrations
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import IS_WAITING, TAKEN_SPOT_SUM, TAKES_SPOTS
from fieldhouse.registrations.participation import find_participation_violations

MAX_CANDIDATE_COUNT = 10


@dataclass(frozen=True)
class ClassSpots:
    free_spot_count: int
    # In waitlist order.
    waitlist: list[Person]


async def get_instructed_occurrence(
    session: AsyncSession, principal: Principal, occurrence_id: UUID
) -> Occurrence:
    staff_occurrence = await get_staff_occurrence(session, principal, occurrence_id)
    if not staff_occurrence.can_admit:
        raise ForbiddenError(_("Only staff assigned to a class can add people to it."))
    return staff_occurrence.occurrence


async def load_class_spots(session: AsyncSession, offering: Offering) -> ClassSpots:
    is_for_offering = Registration.offering_id == offering.id
    taken_spot_counts = await session.scalars(select(TAKEN_SPOT_SUM).where(is_for_offering))
    waitlist = await session.scalars(
        select(Person)
        .join_from(Participant, Registration)
        .join(Participant.person)
        .where(is_for_offering, IS_WAITING)
        .order_by(Registration.waitlist_sequence)
    )
    return ClassSpots(max(offering.capacity - taken_spot_counts.one(), 0), list(waitlist))


async def search_walk_in_candidates(
    session: AsyncSession, offering: Offering, term: str
) -> list[tuple[Person, RuleViolation | None]]:
    """Return the first members who match `term`, each with the reason why they cannot join."""
    result = await session.scalars(
        select(Person)
        .where(match_person_search(term), Person.removed_at.is_(None))
        .options(joinedload(Person.household).joinedload(Household.membership_type))
        .order_by(func.fold_text(Person.first_name), func.fold_text(Person.last_name), Person.id)
        .limit(MAX_CANDIDATE_COUNT)
    )
    persons = result.all()
    bookings = await list_offering_registrations(session, offering, TAKES_SPOTS)
    violations = await find_participation_violations(
        session, offering, persons, existing_registrations=bookings, is_for_front_desk=True
    )
    return [(person, violations.get(person.id)) for person in persons]
