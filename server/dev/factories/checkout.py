"""Registrations that go through the product's rules, with their tickets and invoices."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.billing import create_card_payment
from dev.factories.forms import complete_requirements
from dev.factories.records import insert_record
from fieldhouse.auth.actor import Actor
from fieldhouse.auth.models import User
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.models import Card
from fieldhouse.catalog.models import Offering
from fieldhouse.checkout.registering import register_at_front_desk, register_participants
from fieldhouse.households.models import Person
from fieldhouse.registrations.invoicing import invoice_registrations
from fieldhouse.registrations.lifecycle import RegistrationRequest, set_state
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.pricing import quote_registrations
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.tickets.models import Ticket


async def create_hold(
    session: AsyncSession, offering: Offering, user: User, persons: Sequence[Person]
) -> Registration:
    """Hold spots as `user` and complete every wizard step before payment."""
    request = RegistrationRequest(
        offering_id=offering.id,
        household_id=persons[0].household_id,
        actor=Actor.from_user(user),
        quantities={person.id: 1 for person in persons},
    )
    [registration] = await register_participants(session, request)
    await complete_requirements(session, registration, user)
    return registration


async def create_paid_registration(
    session: AsyncSession,
    gateway: PaymentGateway,
    offering: Offering,
    card: Card,
    persons: Sequence[Person],
) -> Registration:
    """Register `persons` as the owner of `card` and charge it."""
    user = await session.get_one(User, card.user_id)
    registration = await create_hold(session, offering, user, persons)
    quote = await quote_registrations(session, [registration])
    [invoice] = await invoice_registrations(
        session, [registration], quote, actor=Actor.from_user(user), is_draft=True
    )
    set_state(registration, RegistrationState.CONFIRMED)
    await create_card_payment(session, gateway, invoice, card)
    return registration


async def create_desk_registration(
    session: AsyncSession, offering: Offering, persons: Sequence[Person]
) -> Registration:
    [registration] = await register_at_front_desk(
        session,
        offering_id=offering.id,
        household_id=persons[0].household_id,
        quantities={person.id: 1 for person in persons},
    )
    return registration


async def create_ticket(
    session: AsyncSession, registration: Registration, person: Person
) -> Ticket:
    values = {"registration_id": registration.id, "person_id": person.id}
    return await insert_record(session, Ticket, values)
