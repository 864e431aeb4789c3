"""Allocation of an offering's spots to new and resumed registrations."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import ActorKind
from fieldhouse.catalog.eligibility import (
    find_front_desk_window_violation,
    find_registration_window_violation,
    raise_violation,
)
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.registrations.lifecycle import (
    RegistrationRequest,
    attach_persons,
    build_draft,
    set_participants,
    set_state,
)
from fieldhouse.registrations.locking import lock_offering
from fieldhouse.registrations.models import Registration, SkipReason
from fieldhouse.registrations.participation import (
    ensure_participation,
    list_household_registrations,
)
from fieldhouse.registrations.promotion import requires_checkout
from fieldhouse.registrations.reconciliation import (
    OfferingState,
    reconcile_offering,
)
from fieldhouse.registrations.resumption import find_resumed_registration, find_resumption_violation
from fieldhouse.registrations.states import RegistrationState

HOLD_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class Allocation:
    registrations: list[Registration]
    # The people whom an accepted partial offer left on the waitlist.
    remaining_entry: Registration | None = None


async def allocate_spots(session: AsyncSession, request: RegistrationRequest) -> Allocation:
    """Confirm, hold or waitlist the requested people, or refuse all of them.

    A class gets one registration for each person, a program or event one for all. A request that
    continues a hold or an offer starts from the spots that it already has.
    """
    offering = await lock_offering(session, request.offering_id)
    _validate_request(offering, request)
    existing = await list_household_registrations(
        session, offering_id=offering.id, household_id=request.household_id
    )

    if request.actor.kind is ActorKind.FRONT_DESK:
        raise_violation(find_front_desk_window_violation(offering))
    else:
        raise_violation(find_registration_window_violation(offering))
    resumed = find_resumed_registration(existing, request)
    remaining_entry = None
    if resumed is not None:
        existing.remove(resumed)
        remaining_entry = _build_remaining_entry(offering, resumed, request)
        # Release surplus spots first, so that the reconciliation offers them to the waitlist.
        resumed.spot_count = min(resumed.reserved_spot_count, request.spot_count)
        resumed.offered_spot_count = None
    state = await reconcile_offering(session, offering, person_ids=request.quantities)

    persons = _get_requested_persons(state, request)
    await ensure_participation(
        session,
        offering,
        persons,
        existing_registrations=existing,
        is_for_front_desk=request.actor.kind is ActorKind.FRONT_DESK,
    )
    if resumed is not None and resumed.state is not RegistrationState.DRAFT:
        _continue_with_reserved_spots(state, resumed, request)
        registrations = [resumed]
    else:
        registrations = _allocate_free_spots(state, resumed, request)

    for registration in registrations:
        registration.offering = offering
        attach_persons(registration, state.locked_persons)
    session.add_all(registrations)
    await session.flush()
    # After the flush, which deleted these people's rows from uq_participants_active_person.
    if remaining_entry is not None:
        session.add(remaining_entry)
    return Allocation(registrations, remaining_entry=remaining_entry)


def _validate_request(offering: Offering, request: RegistrationRequest) -> None:
    if offering.kind is OfferingKind.RENTAL:
        raise NotFoundError
    if offering.kind is not OfferingKind.EVENT and max(request.quantities.values()) > 1:
        raise InvalidInputError({"participants": _("Each person can take only one spot.")})


def _get_requested_persons(state: OfferingState, request: RegistrationRequest) -> list[Person]:
    members = {
        person.id: person
        for person in state.locked_persons.values()
        if person.household_id == request.household_id
    }
    if not request.quantities.keys() <= members.keys():
        raise NotFoundError
    return [members[person_id] for person_id in request.quantities]


def _build_remaining_entry(
    offering: Offering, offer: Registration, request: RegistrationRequest
) -> Registration | None:
    """Return an entry at a partial offer's position for its people whom `request` leaves out."""
    quantities = {
        item.person_id: item.quantity
        for item in offer.participants
        if item.person_id not in request.quantities
    }
    if offer.offered_spot_count is None or not quantities:
        return None
    entry = build_draft(offering, request, quantities)
    set_state(entry, RegistrationState.WAITING)
    entry.waitlist_sequence = offer.waitlist_sequence
    if request.spot_count < offer.offered_spot_count:
        entry.skip_reason = SkipReason.PARTIAL_OFFER_DECLINED
    return entry


def _continue_with_reserved_spots(
    state: OfferingState, registration: Registration, request: RegistrationRequest
) -> None:
    """Change the participants of a running hold, or turn an offer into a hold."""
    # An offer can expire between find_resumed_registration and reconcile_offering.
    raise_violation(find_resumption_violation(registration))
    if request.spot_count - registration.spot_count > max(state.free_spot_count, 0):
        raise ConflictError(
            "not_enough_spots",
            _("There aren't enough spots left to add more. You still have the ones we're holding."),
        )
    set_participants(registration, request.quantities)
    # A HELD registration keeps its hold_expires_at.
    if registration.state is RegistrationState.OFFERED:
        _hold_or_confirm(state.offering, registration)


def _allocate_free_spots(
    state: OfferingState, draft: Registration | None, request: RegistrationRequest
) -> list[Registration]:
    if request.spot_count > state.free_spot_count and not request.join_waitlist:
        raise _create_full_error(state)
    registrations = _prepare_drafts(state.offering, draft, request)
    for registration in registrations:
        _take_spots_or_waitlist(state, registration)
    return registrations


def _prepare_drafts(
    offering: Offering, draft: Registration | None, request: RegistrationRequest
) -> list[Registration]:
    if offering.kind is OfferingKind.CLASS:
        return [build_draft(offering, request, {person_id: 1}) for person_id in request.quantities]
    if draft is None:
        return [build_draft(offering, request, request.quantities)]
    set_participants(draft, request.quantities)
    return [draft]


def _take_spots_or_waitlist(state: OfferingState, registration: Registration) -> None:
    if registration.spot_count > state.free_spot_count:
        set_state(registration, RegistrationState.WAITING)
        state.last_waitlist_sequence += 1
        registration.waitlist_sequence = state.last_waitlist_sequence
        return
    state.free_spot_count -= registration.spot_count
    _hold_or_confirm(state.offering, registration)


def _hold_or_confirm(offering: Offering, registration: Registration) -> None:
    if requires_checkout(offering):
        set_state(registration, RegistrationState.HELD)
        registration.hold_expires_at = get_current_time() + HOLD_DURATION
        offer_expires_at = registration.waitlist_offer_expires_at
        # A hold that outlasts its offer expires into a draft, like any other hold.
        if offer_expires_at is not None and offer_expires_at <= registration.hold_expires_at:
            registration.waitlist_offer_expires_at = None
    else:
        set_state(registration, RegistrationState.CONFIRMED)


def _create_full_error(state: OfferingState) -> ConflictError:
    if state.free_spot_count > 0:
        return ConflictError(
            "full", _("There aren't enough spots left for everyone. You can join the waitlist.")
        )
    return ConflictError(
        "full", _("{title} is full. You can join the waitlist.", title=state.offering.title)
    )
