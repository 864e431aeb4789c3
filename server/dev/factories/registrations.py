from collections.abc import Sequence
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.households import create_household, create_person
from dev.factories.records import insert_record
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Person
from fieldhouse.registrations.allocation import HOLD_DURATION
from fieldhouse.registrations.lifecycle import INACTIVE_STATUSES
from fieldhouse.registrations.models import Participant, Registration, RegistrationStatus


async def create_registration(
    session: AsyncSession,
    offering: Offering,
    persons: Sequence[Person] = (),
    *,
    status: RegistrationStatus = RegistrationStatus.CONFIRMED,
    **overrides: Any,
) -> Registration:
    """Register `persons`, or the head of a new household, without applying any rule."""
    if not persons:
        persons = [await create_person(session, await create_household(session, offering.branch))]
    is_active = status not in INACTIVE_STATUSES
    defaults: dict[str, Any] = {
        "offering": offering,
        "household_id": persons[0].household_id,
        "status": status,
        "spot_count": len(persons),
        "participants": [
            Participant(person=person, offering_id=offering.id, quantity=1, is_active=is_active)
            for person in persons
        ],
    }
    if status == RegistrationStatus.PENDING_PAYMENT:
        defaults["hold_expires_at"] = get_current_time() + HOLD_DURATION
    if status == RegistrationStatus.WAITLISTED:
        defaults["waitlist_sequence"] = await session.scalar(
            select(func.count() + 1).where(Registration.offering_id == offering.id)
        )
    return await insert_record(session, Registration, defaults | overrides)
