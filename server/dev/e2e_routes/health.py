from fastapi import APIRouter

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BaseRecord, Options, PersonRecord
from dev.factories import health
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.health.models import ContactLink
from fieldhouse.households.models import Person

router = APIRouter()


class HealthRecordOptions(Options):
    person: PersonRecord
    allergies: list[str] | None = None
    conditions: str | None = None


@router.post("/health-records", status_code=204)
async def create_health_record(options: HealthRecordOptions, session: DatabaseSession) -> None:
    person = await load_record(session, Person, options.person)
    await health.create_health_record(session, person, **options.get_overrides(exclude={"person"}))


class ContactOptions(Options):
    person: PersonRecord
    name: str | None = None
    is_pickup: bool | None = None


@router.post("/contacts", response_model=BaseRecord)
async def create_contact(options: ContactOptions, session: DatabaseSession) -> ContactLink:
    person = await load_record(session, Person, options.person)
    return await health.create_contact(session, person, **options.get_overrides(exclude={"person"}))
