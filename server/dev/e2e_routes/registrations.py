from fastapi import APIRouter

from dev.e2e_routes.households import insert_household
from dev.e2e_routes.loading import load_record, load_records
from dev.e2e_routes.schemas import (
    OfferingRecord,
    Options,
    PersonRecord,
    RegistrationRecord,
    TicketRecord,
    UserRecord,
)
from dev.factories import checkout, households, registrations
from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Offering
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationStatus
from fieldhouse.tickets.models import Ticket

router = APIRouter()


class RegistrationOptions(Options):
    offering: OfferingRecord
    persons: list[PersonRecord] | None = None
    status: RegistrationStatus = RegistrationStatus.CONFIRMED


@router.post("/registrations", response_model=RegistrationRecord)
async def create_registration(
    options: RegistrationOptions, session: DatabaseSession
) -> Registration:
    """Register `persons`, or the head of a new household, without applying any rule."""
    offering = await load_record(session, Offering, options.offering)
    if options.persons:
        persons = await load_records(session, Person, options.persons)
    else:
        household = await insert_household(session, offering.branch, name="Castillo")
        persons = [await households.create_person(session, household, first_name="Elena")]
    return await registrations.create_registration(
        session, offering, persons, status=options.status
    )


class DeskRegistrationOptions(Options):
    offering: OfferingRecord
    persons: list[PersonRecord]


@router.post("/desk-registrations", response_model=RegistrationRecord)
async def create_desk_registration(
    options: DeskRegistrationOptions, session: DatabaseSession
) -> Registration:
    offering = await load_record(session, Offering, options.offering)
    persons = await load_records(session, Person, options.persons)
    return await checkout.create_desk_registration(session, offering, persons)


class HoldOptions(Options):
    offering: OfferingRecord
    user: UserRecord
    persons: list[PersonRecord]


@router.post("/holds", response_model=RegistrationRecord)
async def create_hold(options: HoldOptions, session: DatabaseSession) -> Registration:
    """Hold spots as `user` and complete every wizard step before payment."""
    offering = await load_record(session, Offering, options.offering)
    user = await load_record(session, User, options.user)
    persons = await load_records(session, Person, options.persons)
    return await checkout.create_hold(session, offering, user, persons)


class TicketOptions(Options):
    registration: RegistrationRecord
    person: PersonRecord


@router.post("/tickets", response_model=TicketRecord)
async def create_ticket(options: TicketOptions, session: DatabaseSession) -> Ticket:
    registration = await load_record(session, Registration, options.registration)
    person = await load_record(session, Person, options.person)
    return await checkout.create_ticket(session, registration, person)
