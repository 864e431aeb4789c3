from fastapi import APIRouter

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BaseRecord, Options, PersonRecord, UserRecord
from dev.factories import health, incidents
from fieldhouse.auth.models import User
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.health.models import ContactLink
from fieldhouse.households.models import Person, PickupRestriction
from fieldhouse.incidents.models import GuardianSummary

router = APIRouter()


class HealthRecordOptions(Options):
    person: PersonRecord
    allergies: list[str] | None = None
    medications: list[dict[str, str]] | None = None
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


class PickupRestrictionOptions(Options):
    person: PersonRecord
    name: str | None = None
    is_from_desk: bool | None = None


@router.post("/pickup-restrictions", response_model=BaseRecord)
async def create_pickup_restriction(
    options: PickupRestrictionOptions, session: DatabaseSession
) -> PickupRestriction:
    child = await load_record(session, Person, options.person)
    overrides = options.get_overrides(exclude={"person"})
    return await health.create_pickup_restriction(session, child, **overrides)


class GuardianSummaryOptions(Options):
    person: PersonRecord
    reporter: UserRecord


@router.post("/guardian-summaries", response_model=BaseRecord)
async def create_guardian_summary(
    options: GuardianSummaryOptions, session: DatabaseSession
) -> GuardianSummary:
    child = await load_record(session, Person, options.person)
    reporter = await load_record(session, User, options.reporter)
    incident = await incidents.create_incident(session, reporter)
    return await incidents.create_guardian_summary(session, incident, child)
