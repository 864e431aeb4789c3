"""The expiry and promotion that every write performs under the offering's lock."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import find_registration_window_violation
from fieldhouse.catalog.models import Offering
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Person
from fieldhouse.households.queries import lock_persons
from fieldhouse.notifications.notices import Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.registrations import notifications
from fieldhouse.registrations.lifecycle import get_effective_state, set_state
from fieldhouse.registrations.locking import list_offering_registrations
from fieldhouse.registrations.models import Order, Registration, SkipReason
from fieldhouse.registrations.occupancy import (
    IS_EXPIRED,
    NEEDS_SPOTS,
    TAKEN_SPOT_SUM,
)
from fieldhouse.registrations.promotion import collect_person_ids, list_candidates, promote_waitlist
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.registrations.waitlist_notifications import (
    build_offer_restored_notice,
    build_partial_offer_expired_notice,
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
    `person_ids` together with the waitlist candidates, in one statement. The offerings in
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
            if has_expired_hold or offering.id in released_offering_ids:
                await _clear_skip_reasons(session, offering)
            candidates_by_offering[offering] = await list_candidates(
                session, offering, free_spot_count=free_spot_count
            )

    ids_to_lock = set(person_ids).union(*map(collect_person_ids, candidates_by_offering.values()))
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
        if len(candidates) < totals_by_id[offering.id].candidate_count:
            # A spot is left only if a candidate became ineligible before the lock. It belongs to
            # the unread entries, which the next reconciliation reaches.
            state.free_spot_count = 0
    return states


async def _clear_skip_reasons(session: AsyncSession, offering: Offering) -> None:
    await session.execute(
        update(Registration)
        .where(Registration.offering_id == offering.id, Registration.skip_reason.is_not(None))
        .values(skip_reason=None)
        .execution_options(synchronize_session="fetch")
    )


async def _expire_registrations(session: AsyncSession, offering: Offering) -> bool:
    """Return whether a hold expired into a draft, which releases new spots."""
    registrations = await list_offering_registrations(session, offering, IS_EXPIRED)
    for registration in registrations:
        set_state(registration, get_effective_state(registration))
        if registration.state is RegistrationState.WAITING:
            registration.skip_reason = SkipReason.PARTIAL_OFFER_DECLINED
    drafts = [item for item in registrations if item.state is RegistrationState.DRAFT]
    # The holds of an order expire one offering at a time, and only the last one is announced.
    held_order_ids = await _list_held_order_ids(session, drafts)
    notices = [
        _build_expiry_notice(item)
        for item in registrations
        if item.state is not RegistrationState.DRAFT or item.order_id not in held_order_ids
    ]
    await send_notices(session, notices)
    return bool(drafts)


def _build_expiry_notice(registration: Registration) -> Notice:
    if registration.state is RegistrationState.DRAFT:
        return notifications.build_hold_expired_notice(registration)
    if registration.state is RegistrationState.WAITING:
        return build_partial_offer_expired_notice(registration)
    if expires_at := registration.waitlist_offer_expires_at:
        return build_offer_restored_notice(registration, expires_at)
    return notifications.build_offer_expired_notice(registration)


async def _list_held_order_ids(
    session: AsyncSession, registrations: Sequence[Registration]
) -> set[UUID]:
    """Return the ids of those orders of `registrations` that still have a hold."""
    order_ids = await session.scalars(
        select(Order.id)
        .join(Registration)
        .where(match_any_id(Order.id, "order_ids"), Registration.state == RegistrationState.HELD),
        {"order_ids": [item.order_id for item in registrations]},
    )
    return set(order_ids)
