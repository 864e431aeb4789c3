"""A member's decline of a waitlist promotion or a partial offer."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor
from fieldhouse.catalog.eligibility import raise_violation
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.cancellation_policy import is_declinable
from fieldhouse.registrations.lifecycle import get_effective_state, set_state
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.models import SkipReason
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.registrations.states import ENDED_STATES, RegistrationState
from fieldhouse.registrations.waitlist_notifications import notify_declined
from fieldhouse.tickets.validity import find_scanned_ticket_violation, list_valid_tickets


async def decline_spots(session: AsyncSession, registration_id: UUID, *, actor: Actor) -> None:
    """Cancel a late promotion, or return a partial offer to the waitlist. Idempotent."""
    registration = await lock_registration(session, registration_id)
    if get_effective_state(registration) in ENDED_STATES | {RegistrationState.WAITING}:
        return
    if not is_declinable(registration):
        raise ConflictError("not_declinable", _("This can no longer be declined."))
    is_confirmed = registration.state is RegistrationState.CONFIRMED
    if is_confirmed:
        tickets = await list_valid_tickets(session, [registration])
        raise_violation(find_scanned_ticket_violation(tickets[registration.id]))
        # Only a free offering confirms without an offer, so there is no invoice to void.
        set_state(registration, RegistrationState.CANCELLED)
    else:
        set_state(registration, RegistrationState.WAITING)
        registration.skip_reason = SkipReason.PARTIAL_OFFER_DECLINED
    await reconcile_offering(session, registration.offering, has_new_spots=is_confirmed)
    await notify_declined(session, registration, actor=actor)
