"""Cancellation of registrations."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import raise_violation
from fieldhouse.registrations.cancellation import check_member_cancellation
from fieldhouse.registrations.lifecycle import ENDED_STATUSES, set_status
from fieldhouse.registrations.models import RegistrationStatus
from fieldhouse.registrations.reconciliation import lock_registration, reconcile_offering


async def cancel_as_member(session: AsyncSession, registration_id: UUID) -> None:
    """Cancel within the deadline and promote the waitlist. A repeated call changes nothing."""
    registration = await lock_registration(session, registration_id)
    if registration.status in ENDED_STATUSES:
        return
    raise_violation(check_member_cancellation(registration))
    set_status(registration, RegistrationStatus.CANCELLED)
    await reconcile_offering(session, registration.offering)
