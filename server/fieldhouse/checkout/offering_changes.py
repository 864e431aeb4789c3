"""Changes that the branch makes to an offering and that affect its registrations."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from fieldhouse.billing.adjustments import void_invoices
from fieldhouse.billing.invoices import lock_invoices
from fieldhouse.billing.models import Refund
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.catalog.notifications import build_staff_cancellation_notices, list_assignments
from fieldhouse.catalog.scheduling import cancel_remaining_occurrences
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.notifications.sending import send_notices
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.locking import lock_offering
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import build_offering_cancelled_notice
from fieldhouse.registrations.participation import SELECT_REGISTRATIONS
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
    """Like cancel_offering, with one notification for each title."""
    locked_offerings = await session.scalars(
        select(Offering)
        .where(Offering.id.in_(offering_ids), Offering.cancelled_at.is_(None))
        .options(joinedload(Offering.branch, innerjoin=True))
        .order_by(Offering.id)
        .with_for_update(of=Offering, key_share=True)
        .execution_options(populate_existing=True)
    )
    offerings = locked_offerings.all()
    assignments = await list_assignments(session, Occurrence.offering_id.in_(offering_ids))
    registrations = await list_open_registrations(session, offerings)
    notices = [
        build_offering_cancelled_notice(registration, reason)
        for registration in registrations
        if registration.state is not RegistrationState.DRAFT
    ]
    await send_notices(session, notices + build_staff_cancellation_notices(assignments, reason))
    await cancel_locked_offerings(session, offerings, registrations)
    return await void_registration_invoices(session, registrations)


async def list_open_registrations(
    session: AsyncSession, offerings: Collection[Offering]
) -> list[Registration]:
    """Return the registrations that have not ended, with participants, by start time."""
    offerings_by_id = {offering.id: offering for offering in offerings}
    result = await session.scalars(
        SELECT_REGISTRATIONS.where(
            Registration.offering_id.in_(offerings_by_id), Registration.state.not_in(ENDED_STATES)
        )
    )
    registrations = list(result.unique())
    for registration in registrations:
        set_committed_value(registration, "offering", offerings_by_id[registration.offering_id])
    return sorted(registrations, key=lambda registration: registration.offering.starts_at)


async def cancel_locked_offerings(
    session: AsyncSession, offerings: Collection[Offering], registrations: Sequence[Registration]
) -> None:
    """Cancel `offerings` and their open `registrations`. The caller notifies and voids invoices."""
    offering_ids = [offering.id for offering in offerings]
    await session.execute(
        update(Offering)
        .where(Offering.id.in_(offering_ids))
        .values(cancelled_at=get_current_time())
    )
    await cancel_remaining_occurrences(session, *offering_ids)
    # A flush sends consecutive updates of the same columns together, and each state has its own.
    # It writes the registrations before their invoices are locked, as record_checkout_result does.
    for state in {registration.state for registration in registrations}:
        for registration in registrations:
            if registration.state is state:
                registration.state_at_offering_cancellation = state
                set_state(registration, RegistrationState.CANCELLED)
        await session.flush()


async def void_registration_invoices(
    session: AsyncSession, registrations: Sequence[Registration]
) -> list[Refund]:
    invoice_ids = [item.invoice_id for item in registrations if item.invoice_id is not None]
    return await void_invoices(session, await lock_invoices(session, invoice_ids))
