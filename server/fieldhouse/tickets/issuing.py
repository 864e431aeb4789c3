"""Creation and cancellation of a registration's tickets, under its offering's lock."""

from collections import Counter

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.models import Registration
from fieldhouse.tickets.models import Ticket


async def synchronize_tickets(session: AsyncSession, registration: Registration) -> None:
    """Create and cancel tickets until each participant of an event has one per unit of quantity."""
    if registration.offering.kind is not OfferingKind.EVENT:
        return
    missing_counts = Counter({item.person_id: item.quantity for item in registration.participants})
    tickets = await session.scalars(
        select(Ticket).where(
            Ticket.registration_id == registration.id, Ticket.cancelled_at.is_(None)
        )
    )
    for ticket in tickets:
        if missing_counts[ticket.person_id] > 0:
            missing_counts[ticket.person_id] -= 1
        else:
            ticket.cancelled_at = get_current_time()
    session.add_all(
        Ticket(registration_id=registration.id, person_id=person_id)
        for person_id in missing_counts.elements()
    )
