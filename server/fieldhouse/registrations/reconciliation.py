"""The expiry and promotion that every write performs under the offering's lock."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import find_registration_window_violation
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Person
from fieldhouse.households.queries import lock_persons
from fieldhouse.registrations import notifications
from fieldhouse.registrations.lifecycle import get_effective_state, set_state
from fieldhouse.registrations.locking import list_offering_registrations
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.occupancy import IS_EXPIRED, IS_WAITING, TAKEN_SPOT_SUM, WAITING_COUNT
from fieldhouse.registrations.participation import find_participation_violations
from fieldhouse.registrations.states import RegistrationState

WAITLIST_OFFER_DURATION = timedelta(hours=24)

_SELECT_TOTALS = select(
    TAKEN_SPOT_SUM.label("taken_spot_count"),
    WAITING_COUNT.label("waiting_count"),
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
    session: AsyncSession, offering: Offering, *, person_ids: Collection[UUID] = ()
) -> OfferingState:
    """Expire the locked offering's holds and offers, then promote its waitlist.

    Call it before taking spots and after freeing them, once in a transaction: it locks
    `person_ids` together with the waitlist candidates, in one statement.
    """
    totals = (await session.execute(_SELECT_TOTALS, {"offering_id": offering.id})).one()
    if totals.expired_count > 0:
        await _expire_registrations(session, offering)

    free_spot_count = offering.capacity - totals.taken_spot_count
    candidates = []
    if (
        free_spot_count > 0
        and totals.waiting_count > 0
        and not find_registration_window_violation(offering)
    ):
        candidates = await list_offering_registrations(
            session, offering, IS_WAITING, Registration.spot_count <= free_spot_count
        )

    ids_to_lock = set(person_ids).union(*(candidate.person_ids for candidate in candidates))
    locked_persons = await lock_persons(session, ids_to_lock) if ids_to_lock else {}
    state = OfferingState(offering, free_spot_count, totals.last_waitlist_sequence, locked_persons)
    if candidates:
        await _promote_waitlist(session, state, candidates)
    return state


def requires_checkout(offering: Offering) -> bool:
    """Whether forms or payment stand between taking a spot and its confirmation."""
    return offering.kind is OfferingKind.PROGRAM or offering.price_cents > 0


async def _expire_registrations(session: AsyncSession, offering: Offering) -> None:
    for registration in await list_offering_registrations(session, offering, IS_EXPIRED):
        set_state(registration, get_effective_state(registration))
        if registration.state is RegistrationState.DRAFT:
            await notifications.notify_hold_expired(session, registration)
        else:
            await notifications.notify_offer_expired(session, registration)


async def _promote_waitlist(
    session: AsyncSession, state: OfferingState, candidates: list[Registration]
) -> None:
    offering = state.offering
    violations = await find_participation_violations(
        session, offering, state.locked_persons.values()
    )
    for candidate in candidates:
        if candidate.spot_count > state.free_spot_count or candidate.person_ids & violations.keys():
            continue
        state.free_spot_count -= candidate.spot_count
        persons = [state.locked_persons[item.person_id] for item in candidate.participants]
        if requires_checkout(offering):
            expires_at = min(get_current_time() + WAITLIST_OFFER_DURATION, offering.starts_at)
            set_state(candidate, RegistrationState.OFFERED)
            candidate.waitlist_offer_expires_at = expires_at
            await notifications.notify_offer_made(session, candidate, persons, expires_at)
        else:
            set_state(candidate, RegistrationState.CONFIRMED)
            await notifications.notify_promoted(session, candidate, persons)
