"""Registration by a member and by the front desk."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.checkout.purchase import confirm_without_payment
from fieldhouse.registrations.allocation import allocate_spots
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import notify_registered
from fieldhouse.registrations.signature_requests import request_missing_signatures
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.tickets.issuing import synchronize_tickets


async def register_participants(
    session: AsyncSession, request: RegistrationRequest
) -> list[Registration]:
    """Allocate spots, create an event's tickets and announce what needs no checkout."""
    allocation = await allocate_spots(session, request)
    if allocation.remaining_entry is not None:
        await synchronize_tickets(session, allocation.remaining_entry)
    for registration in allocation.registrations:
        await synchronize_tickets(session, registration)
    await notify_registered(session, allocation.registrations, actor=request.actor)
    return allocation.registrations


async def register_at_front_desk(
    session: AsyncSession,
    *,
    offering_id: UUID,
    household_id: UUID,
    quantities: Mapping[UUID, int],
    join_waitlist: bool = False,
) -> list[Registration]:
    """Register at the front desk, with an open invoice for any price.

    The registration window and unsigned forms do not block it; capacity, eligibility and
    overlapping times do. The member is asked to sign those forms in the app.
    """
    request = RegistrationRequest(
        offering_id=offering_id,
        household_id=household_id,
        actor=FRONT_DESK_ACTOR,
        quantities=quantities,
        join_waitlist=join_waitlist,
    )
    registrations = await register_participants(session, request)
    for registration in registrations:
        if registration.state is RegistrationState.HELD:
            await confirm_without_payment(session, registration, actor=request.actor)
            await request_missing_signatures(session, Registration.id == registration.id)
    return registrations
