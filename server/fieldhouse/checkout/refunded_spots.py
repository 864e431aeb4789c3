"""Cancellation of the spots that the front desk refunds in full.

Call these before locking the invoice, which is last in the lock order.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.billing.models import Invoice
from fieldhouse.billing.shares import Shares, get_shares
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.checkout.cancellation import cancel_registration, release_spots
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import notify_cancelled
from fieldhouse.registrations.states import BOOKED_STATES


async def find_current_booking(session: AsyncSession, invoice_id: UUID) -> Registration | None:
    """Return the invoice's registration if it is booked and its offering has not ended."""
    return await session.scalar(
        select(Registration)
        .join(Registration.offering)
        .where(
            Registration.invoice_id == invoice_id,
            Registration.state.in_(BOOKED_STATES),
            Offering.ends_at > get_current_time(),
        )
    )


async def cancel_voided_spots(session: AsyncSession, invoice: Invoice) -> None:
    if booking := await find_current_booking(session, invoice.id):
        await cancel_registration(session, booking.id, actor=FRONT_DESK_ACTOR, should_refund=False)


async def cancel_refunded_spots(session: AsyncSession, invoice: Invoice, amounts: Shares) -> int:
    """Cancel each participant whose whole share is in `amounts`. Return the number of spots."""
    booking = await find_current_booking(session, invoice.id)
    if booking is None:
        return 0
    registration = await lock_registration(session, booking.id)
    shares = await get_shares(session, invoice.id)
    is_whole_invoice = sum(amounts.values()) == invoice.total_cents
    if registration.offering.kind is OfferingKind.RENTAL:
        # A rental's lines have no participant.
        spot_counts = registration.quantities if is_whole_invoice else {}
    else:
        spot_counts = {
            person_id: quantity
            for person_id, quantity in registration.quantities.items()
            if person_id in amounts
            and (is_whole_invoice or amounts[person_id] == shares[person_id])
        }
    if not spot_counts or registration.state not in BOOKED_STATES:
        return 0
    await notify_cancelled(
        session, [registration], actor=FRONT_DESK_ACTOR, person_ids=list(spot_counts)
    )
    await release_spots(session, registration, spot_counts)
    return sum(spot_counts.values())
