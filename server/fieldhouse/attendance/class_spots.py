"""What an instructor sees before an admission: free spots and the waitlist."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.occurrences import StaffOccurrence, get_staff_occurrence
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Offering
from fieldhouse.core.errors import ForbiddenError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import IS_WAITING, TAKEN_SPOT_SUM


@dataclass(frozen=True)
class ClassSpots:
    free_spot_count: int
    # In waitlist order.
    waitlist: list[Person]


async def get_instructed_occurrence(
    session: AsyncSession, principal: Principal, occurrence_id: UUID
) -> StaffOccurrence:
    staff_occurrence = await get_staff_occurrence(session, principal, occurrence_id)
    if not staff_occurrence.can_admit:
        raise ForbiddenError(_("Only staff assigned to a class can add people to it."))
    return staff_occurrence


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
