"""The expiry and promotion that every write performs under the offering's lock."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import find_registration_window_violation
from fieldhouse.catalog.models import Offering
from fieldhouse.core.database import match_any_id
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

_SELECT_TOTALS = (
    select(
        Offering.id,
        TAKEN_SPOT_SUM.label("taken_spot_count"),
        func.count().filter(NEEDS_SPOTS).label("candidate_count"),
        func.count().filter(IS_EXPIRED).label("expired_count"),
        func.coalesce(func.max(Registration.waitlist_sequence), 0).label("last_waitlist_sequence"),
    )
    .outerjoin_from(Offering, Registration)
    .where(match_any_id(Offering.id, "offering_ids"))
    .group_by(Offering.id)
)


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
    """Like reconcile_offerings, for one offering."""
    released_ids = [offering.id] if has_new_spots else []
    states = await reconcile_offerings(
        session, [offering], person_ids=person_ids, released_offering_ids=released_ids
    )
    return states[offering.id]


async def reconcile_offerings(
    session: AsyncSession,
    offerings: Collection[Offering],
    *,
    person_ids: Collection[UUID] = (),
    released_offering_ids: Collection[UUID] = (),
) -> dict[UUID, OfferingState]:
    """Expire the holds and offers of the locked `offerings`, then promote their waitlists.

    Call it before taking spots and after freeing them, once in a transaction: it locks
    `person_ids` together with all waitlist candidates, in one statement. The offerings in
    `released_offering_ids` have spots that were not offered before, for which skipped entries are
    considered again.
    """
    result = await session.execute(
        _SELECT_TOTALS, {"offering_ids": [item.id for item in offerings]}
    )
    totals_by_id = {row.id: row for row in result}
    states = {}
    candidates_by_offering = {}
    locked_persons: dict[UUID, Person] = {}
    for offering in offerings:
        totals = totals_by_id[offering.id]
        has_expired_hold = totals.expired_count > 0 and await _expire_registrations(
            session, offering
        )
        free_spot_count = offering.capacity - totals.taken_spot_count
        states[offering.id] = OfferingState(
            offering, free_spot_count, totals.last_waitlist_sequence, locked_persons
        )
        if (
            free_spot_count > 0
            and totals.candidate_count > 0
            and not find_registration_window_violation(offering)
        ):
            has_new_spots = has_expired_hold or offering.id in released_offering_ids
            candidates_by_offering[offering] = await _list_candidates(
                session, offering, has_new_spots=has_new_spots
            )

    ids_to_lock = set(person_ids).union(
        *(entry.person_ids for entries in candidates_by_offering.values() for entry in entries)
    )
    if ids_to_lock:
        locked_persons.update(await lock_persons(session, ids_to_lock))
    for offering, candidates in candidates_by_offering.items():
        state = states[offering.id]
        state.free_spot_count = await promote_waitlist(
            session,
            offering,
            candidates,
            persons=locked_persons,
            free_spot_count=state.free_spot_count,
        )
    return states


async def _list_candidates(
    session: AsyncSession, offering: Offering, *, has_new_spots: bool
) -> list[Registration]:
    candidates = await list_offering_registrations(session, offering, NEEDS_SPOTS)
    if has_new_spots:
        for candidate in candidates:
            candidate.skip_reason = None
    return candidates


async def _expire_registrations(session: AsyncSession, offering: Offering) -> bool:
    """Return whether a hold expired into a draft, which releases new spots."""
    registrations = await list_offering_registrations(session, offering, IS_EXPIRED)
    for registration in registrations:
        await _expire_registration(session, registration)
    return any(item.state is RegistrationState.DRAFT for item in registrations)


async def _expire_registration(session: AsyncSession, registration: Registration) -> None:
    set_state(registration, get_effective_state(registration))
    if registration.state is RegistrationState.DRAFT:
        # The holds of an order expire one offering at a time, and only the last one is announced.
        if not await _has_other_hold(session, registration):
            await notifications.notify_hold_expired(session, registration)
    elif registration.state is RegistrationState.WAITING:
        registration.skip_reason = SkipReason.PARTIAL_OFFER_DECLINED
        await notify_partial_offer_expired(session, registration)
    elif expires_at := registration.waitlist_offer_expires_at:
        await notify_offer_restored(session, registration, expires_at)
    else:
        await notifications.notify_offer_expired(session, registration)


async def _has_other_hold(session: AsyncSession, registration: Registration) -> bool:
    is_held = exists().where(
        Registration.order_id == registration.order_id, Registration.state == RegistrationState.HELD
    )
    return bool(await session.scalar(select(is_held)))
