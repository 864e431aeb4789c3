"""Which tickets admit their holder."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.models import OfferingKind
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.tickets.models import Ticket
from fieldhouse.tickets.views import TicketView

# For a query that joins Ticket.registration.
IS_TICKET_VALID = and_(
    Ticket.cancelled_at.is_(None), Registration.state == RegistrationState.CONFIRMED
)

_SELECT_VALID_TICKETS = (
    select(Ticket)
    .join(Ticket.registration)
    .join(Ticket.person)
    .where(Ticket.registration_id.in_(bindparam("registration_ids")), IS_TICKET_VALID)
    .order_by(Person.color_index, Ticket.id)
)


async def list_valid_tickets(
    session: AsyncSession, registrations: Iterable[Registration]
) -> defaultdict[UUID, list[Ticket]]:
    """Return the valid tickets in household order, by registration id."""
    tickets_by_registration: defaultdict[UUID, list[Ticket]] = defaultdict(list)
    registration_ids = [
        item.id for item in registrations if item.offering.kind is OfferingKind.EVENT
    ]
    if not registration_ids:
        return tickets_by_registration
    tickets = await session.scalars(_SELECT_VALID_TICKETS, {"registration_ids": registration_ids})
    for ticket in tickets:
        tickets_by_registration[ticket.registration_id].append(ticket)
    return tickets_by_registration


def find_scanned_ticket_violation(tickets: Iterable[Ticket | TicketView]) -> RuleViolation | None:
    """Return a violation if a ticket was scanned, which can precede the cancellation deadline."""
    if any(ticket.scanned_at for ticket in tickets):
        return RuleViolation("ticket_used", _("One of these tickets has already been used."))
    return None
