"""Changes that the branch makes to an offering and that affect its registrations."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.adjustments import void_invoice
from fieldhouse.billing.invoices import lock_invoices
from fieldhouse.billing.models import Refund
from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.notifications import build_staff_cancellation_notices, list_assignments
from fieldhouse.catalog.scheduling import cancel_remaining_occurrences
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.notifications.sending import send_notices
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.locking import list_offering_registrations, lock_offering
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import build_offering_cancelled_notice
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.registrations.states import ENDED_STATES, RegistrationState


async def change_capacity(session: AsyncSession, *, offering_id: UUID, capacity: int) -> None:
    """Set the capacity and promote the waitlist. A capacity below the spots taken is refused."""
    if capacity < 0:
        raise ValueError(f"capacity must not be negative, got {capacity}")
    offering = await lock_offering(session, offering_id)
    has_new_spots = capacity > offering.capacity
    offering.capacity = capacity
    state = await reconcile_offering(session, offering, has_new_spots=has_new_spots)
    if state.free_spot_count < 0:
        raise ConflictError(
            "capacity_too_low",
            _(
                "The capacity can't be lower than the spots already taken ({count}).",
                count=capacity - state.free_spot_count,
            ),
        )


async def cancel_offering(
    session: AsyncSession, *, offering_id: UUID, reason: str = ""
) -> list[Refund]:
    """Cancel the offering and every registration. Pass the returned refunds to `send_refunds`."""
    return await cancel_offerings(session, offering_ids=[offering_id], reason=reason)


async def cancel_offerings(
    session: AsyncSession, *, offering_ids: Sequence[UUID], reason: str = ""
) -> list[Refund]:
    """Like cancel_offering, with one notification for each title. Lock the offerings first."""
    offerings = [await lock_offering(session, offering_id) for offering_id in offering_ids]
    assignments = await list_assignments(session, Occurrence.offering_id.in_(offering_ids))
    registrations = []
    for offering in offerings:
        if offering.cancelled_at is None:
            offering.cancelled_at = get_current_time()
            await cancel_remaining_occurrences(session, offering.id)
            registrations += await list_offering_registrations(
                session, offering, Registration.state.not_in(ENDED_STATES)
            )

    notices = [
        build_offering_cancelled_notice(registration, reason)
        for registration in registrations
        if registration.state is not RegistrationState.DRAFT
    ]
    await send_notices(session, notices + build_staff_cancellation_notices(assignments, reason))
    for registration in registrations:
        registration.state_at_offering_cancellation = registration.state
        set_state(registration, RegistrationState.CANCELLED)
    # Write the registrations before locking their invoices, the order of record_checkout_result.
    await session.flush()

    refunds = []
    invoice_ids = [item.invoice_id for item in registrations if item.invoice_id is not None]
    for invoice in await lock_invoices(session, invoice_ids):
        refunds += await void_invoice(session, invoice=invoice)
    return refunds
