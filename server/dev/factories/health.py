from datetime import date
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.health.models import Contact, ContactLink, Dose, HealthRecord, Immunization
from fieldhouse.households.models import Person, PickupRestriction


async def create_health_record(
    session: AsyncSession, person: Person, **overrides: Any
) -> HealthRecord:
    defaults = {
        "person_id": person.id,
        "allergies": [],
        "medications": [],
        "conditions": "",
        "updated_at": get_current_time(),
    }
    return await insert_record(session, HealthRecord, defaults | overrides)


async def create_contact(
    session: AsyncSession,
    person: Person,
    *,
    name: str = "June Okafor",
    phone: str | None = "(312) 555-0142",
    adult: Person | None = None,
    **overrides: Any,
) -> ContactLink:
    """Link a new contact to `person`. Pass `contact` to link an existing one instead."""
    contact = Contact(
        household_id=person.household_id,
        adult=adult,
        typed_name=None if adult else name,
        typed_phone=phone,
    )
    defaults = {
        "contact": contact,
        "person_id": person.id,
        "relationship": "Grandmother",
        "is_emergency": True,
        "is_pickup": False,
    }
    return await insert_record(session, ContactLink, defaults | overrides)


async def create_pickup_restriction(
    session: AsyncSession, child: Person, **overrides: Any
) -> PickupRestriction:
    defaults = {"person_id": child.id, "name": "Victor Castillo", "note": "", "is_from_desk": False}
    return await insert_record(session, PickupRestriction, defaults | overrides)


async def create_dose(
    session: AsyncSession, occurrence: Occurrence, person: Person, user: User, **overrides: Any
) -> Dose:
    defaults = {
        "person_id": person.id,
        "occurrence_id": occurrence.id,
        "medication": "Albuterol",
        "dose": "2 puffs",
        "given_at": get_current_time(),
        "given_by_user_id": user.id,
    }
    return await insert_record(session, Dose, defaults | overrides)


async def create_immunization(
    session: AsyncSession, person: Person, **overrides: Any
) -> Immunization:
    defaults = {"person_id": person.id, "vaccine": "MMR", "date": date(2022, 5, 9), "upload": None}
    return await insert_record(session, Immunization, defaults | overrides)
