"""The expiry and promotion that every write performs under the offering's lock."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import find_registration_window_violation
from fieldhouse.catalog.models import Offering
from fieldhouse.households.models import Person
from fieldhouse.households.queries import lock_persons
from fieldhouse.registrations import notifications
from fieldhouse.registrations.lifecycle import get_effective_state, set_state
from fieldhouse.registrations.locking import list_offering_registrations
from fieldhouse.registrations.models import Registration, SkipReason
from fieldhouse.registrations.occupancy import (
    IS_EXPIRED,
    NEEDS_SPOTS,
    TAKEN_SPOT_SUM,
)
from fieldhouse.registrations.promotion import promote_waitlist
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.registrations.waitlist_notifications import (
    notify_offer_restored,
    notify_partial_offer_expired,
)

_SELECT_TOTALS = select(
    TAKEN_SPOT_SUM.label("taken_spot_count"),
    func.count().filter(NEEDS_SPOTS).label("candidate_count"),
    func.count().filter(IS_EXPIRED).label("expired_count"),
    func.coalesce(func.max(Registration.waitlist_sequence), 0).label("last_waitlist_sequence"),
).where(Registration.offering_id == bindparam("offering_id"))


@dataclass
class OfferingState:
    """A locked offering after expiry and promotion. Valid until the transaction ends."""

    offering: Offering
    # Negative when the capacity was lowered below the spots already taken.
    free_spot_count: int
    last_waitlist_sequence: int
    locked_persons: dict[UUID, Person]


async def reconcile_offering(
    session: AsyncSession,
    offering: Offering,
    *,
    person_ids: Collection[UUID] = (),
    has_new_spots: bool = False,
) -> OfferingState:
    """Expire the locked offering's holds and offers, then promote its waitlist.

    Call it before taking spots and after freeing them, once in a transaction: it locks
    `person_ids` together with the waitlist candidates, in one statement. Pass `has_new_spots`
    when the spots have not been offered before, so that skipped entries are considered again.
    """
    totals = (await session.execute(_SELECT_TOTALS, {"offering_id": offering.id})).one()
    if totals.expired_count > 0:
        for registration in await list_offering_registrations(session, offering, IS_EXPIRED):
            await _expire_registration(session, registration)
            has_new_spots |= registration.state is RegistrationState.DRAFT

    free_spot_count = offering.capacity - totals.taken_spot_count
    candidates = []
    if (
        free_spot_count > 0
        and totals.candidate_count > 0
        and not find_registration_window_violation(offering)
    ):
        candidates = await list_offering_registrations(session, offering, NEEDS_SPOTS)

    ids_to_lock = set(person_ids).union(*(candidate.person_ids for candidate in candidates))
    locked_persons = await lock_persons(session, ids_to_lock) if ids_to_lock else {}
    if has_new_spots:
        for candidate in candidates:
            candidate.skip_reason = None
    if candidates:
        free_spot_count = await promote_waitlist(
            session, offering, candidates, persons=locked_persons, free_spot_count=free_spot_count
        )
    return OfferingState(offering, free_spot_count, totals.last_waitlist_sequence, locked_persons)


async def _expire_registration(session: AsyncSession, registration: Registration) -> None:
    set_state(registration, get_effective_state(registration))
    if registration.state is RegistrationState.DRAFT:
        await notifications.notify_hold_expired(session, registration)
    elif registration.state is RegistrationState.WAITING:
        registration.skip_reason = SkipReason.PARTIAL_OFFER_DECLINED
        await notify_partial_offer_expired(session, registration)
    elif expires_at := registration.waitlist_offer_expires_at:
        await notify_offer_restored(session, registration, expires_at)
    else:
        await notifications.notify_offer_expired(session, registration)
