"""Creation and cancellation of a registration's tickets, under its offering's lock."""

from collections import Counter

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import match_any_id
from fieldhouse.registrations.models import Registration
from fieldhouse.tickets.models import Ticket


async def synchronize_tickets(session: AsyncSession, *registrations: Registration) -> None:
    """Create and cancel tickets until each participant of an event has one per unit of quantity."""
    missing_counts = Counter(
        {
            (registration.id, participant.person_id): participant.quantity
            for registration in registrations
            if registration.offering.kind is OfferingKind.EVENT
            for participant in registration.participants
        }
    )
    if not missing_counts:
        return
    tickets = await session.scalars(
        select(Ticket).where(
            match_any_id(Ticket.registration_id, "registration_ids"), Ticket.cancelled_at.is_(None)
        ),
        {"registration_ids": [registration.id for registration in registrations]},
    )
    for ticket in tickets:
        if missing_counts[ticket.registration_id, ticket.person_id] > 0:
            missing_counts[ticket.registration_id, ticket.person_id] -= 1
        else:
            ticket.cancelled_at = get_current_time()
    session.add_all(
        Ticket(registration_id=registration_id, person_id=person_id)
        for registration_id, person_id in missing_counts.elements()
    )
