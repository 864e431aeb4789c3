from datetime import date
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.core.clock import get_current_time
from fieldhouse.health.models import Contact, HealthRecord, Immunization
from fieldhouse.households.models import Person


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


async def create_contact(session: AsyncSession, person: Person, **overrides: Any) -> Contact:
    defaults = {
        "person_id": person.id,
        "name": "June Okafor",
        "phone": "(312) 555-0142",
        "relationship": "Grandmother",
        "is_emergency": True,
        "is_pickup": False,
    }
    return await insert_record(session, Contact, defaults | overrides)


async def create_immunization(
    session: AsyncSession, person: Person, **overrides: Any
) -> Immunization:
    defaults = {"person_id": person.id, "vaccine": "MMR", "date": date(2022, 5, 9), "upload": None}
    return await insert_record(session, Immunization, defaults | overrides)
