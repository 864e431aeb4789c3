"""The sweep that releases expired holds and offers and promotes waitlists."""

from sqlalchemy import select, true, union
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Offering
from fieldhouse.core.sweep_failures import commit_or_skip_record
from fieldhouse.registrations.locking import lock_offering
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import (
    CURRENT_TIME,
    HAS_EXPIRED_HOLD,
    IS_EXPIRED,
    OFFERING_OCCUPANCY,
)
from fieldhouse.registrations.reconciliation import reconcile_offering


async def reconcile_stale_offerings(session: AsyncSession) -> None:
    """Reconcile each offering in its own transaction, so that no lock outlasts one offering."""
    waitlisted = select(Registration.offering_id).where(Registration.waitlist_sequence.is_not(None))
    stale = union(
        select(Registration.offering_id).where(HAS_EXPIRED_HOLD),
        waitlisted.where(IS_EXPIRED),
        # A skipped entry can become eligible without any write to its offering, for example when
        # its conflicting booking is cancelled.
        select(Offering.id)
        .join(OFFERING_OCCUPANCY, true())
        .where(
            Offering.id.in_(waitlisted),
            Offering.registration_closes_at > CURRENT_TIME,
            OFFERING_OCCUPANCY.c.taken_spot_count < Offering.capacity,
        ),
    )
    for offering_id in (await session.scalars(stale)).all():
        async with commit_or_skip_record(session, Offering, offering_id):
            await reconcile_offering(session, await lock_offering(session, offering_id))
