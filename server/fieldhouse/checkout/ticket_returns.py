"""The return of one ticket of a registration."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor
from fieldhouse.billing.models import Refund
from fieldhouse.catalog.eligibility import raise_violation
from fieldhouse.checkout.cancellation import release_spots
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.registrations.cancellation_policy import find_member_cancellation_violation
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.notifications import notify_ticket_returned
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.registrations.withdrawals import apply_withdrawal, plan_withdrawal
from fieldhouse.tickets.models import Ticket
from fieldhouse.tickets.validity import find_scanned_ticket_violation


async def get_ticket(session: AsyncSession, registration_id: UUID, ticket_id: UUID) -> Ticket:
    ticket = await session.scalar(
        select(Ticket).filter_by(id=ticket_id, registration_id=registration_id)
    )
    if ticket is None:
        raise NotFoundError
    return ticket


async def return_ticket(
    session: AsyncSession, registration_id: UUID, ticket_id: UUID, *, actor: Actor
) -> list[Refund]:
    """Cancel the ticket and credit its price, once. Pass the returned refunds to `send_refunds`."""
    registration = await lock_registration(session, registration_id)
    ticket = await get_ticket(session, registration_id, ticket_id)
    if ticket.cancelled_at is not None or registration.state is not RegistrationState.CONFIRMED:
        return []
    raise_violation(
        find_member_cancellation_violation(registration) or find_scanned_ticket_violation([ticket])
    )
    await notify_ticket_returned(session, registration, person_id=ticket.person_id, actor=actor)
    spot_counts = {ticket.person_id: 1}
    withdrawal = await plan_withdrawal(session, registration, spot_counts)
    ticket.cancelled_at = get_current_time()
    await release_spots(session, registration, spot_counts)
    return await apply_withdrawal(session, withdrawal)
