"""Allocation of the spots of one locked offering to one item of an order."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from fieldhouse.catalog.eligibility import RuleViolation, raise_violation
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.lifecycle import (
    RegistrationRequest,
    build_draft,
    set_participants,
    set_state,
)
from fieldhouse.registrations.models import Registration, SkipReason
from fieldhouse.registrations.promotion import requires_checkout
from fieldhouse.registrations.reconciliation import OfferingState
from fieldhouse.registrations.resumption import find_resumption_violation
from fieldhouse.registrations.states import RegistrationState

HOLD_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class OrderItem:
    request: RegistrationRequest
    offering: Offering
    # The draft, hold or offer that `request` continues.
    resumed: Registration | None

    @property
    def has_reserved_spots(self) -> bool:
        """Valid after reconciliation, which stores the expiry of a hold."""
        return self.resumed is not None and self.resumed.state is not RegistrationState.DRAFT

    @property
    def is_additional(self) -> bool:
        is_resumed_additional = self.resumed is not None and self.resumed.is_additional
        is_event = self.offering.kind is OfferingKind.EVENT
        return is_event and (self.request.is_additional or is_resumed_additional)


def release_surplus_spots(item: OrderItem) -> Registration | None:
    """Free the reserved spots that `item` does not use, so that reconciliation offers them.

    Return a new waitlist entry for the people whom an accepted partial offer leaves out.
    """
    if item.resumed is None:
        return None
    remaining_entry = _build_remaining_entry(item.offering, item.resumed, item.request)
    item.resumed.spot_count = min(item.resumed.reserved_spot_count, item.request.spot_count)
    item.resumed.offered_spot_count = None
    return remaining_entry


def find_capacity_violation(state: OfferingState, item: OrderItem) -> RuleViolation | None:
    has_capacity = item.request.spot_count <= state.free_spot_count
    if has_capacity or item.has_reserved_spots or item.request.join_waitlist:
        return None
    return build_full_violation(item.offering, state.free_spot_count)


def build_full_violation(offering: Offering, free_spot_count: int) -> RuleViolation:
    if free_spot_count > 0:
        return RuleViolation(
            "full", _("There aren't enough spots left for everyone. You can join the waitlist.")
        )
    return RuleViolation(
        "full", _("{title} is full. You can join the waitlist.", title=offering.title)
    )


def allocate_spots(
    state: OfferingState, item: OrderItem, *, hold_expires_at: datetime
) -> list[Registration]:
    """Confirm, hold or waitlist the people of `item`, which has no capacity violation.

    A class gets one registration for each person, a program or event one for all. An item that
    continues a hold or an offer starts from the spots that it already has.
    """
    if item.resumed is not None and item.has_reserved_spots:
        _continue_with_reserved_spots(state, item.resumed, item.request, hold_expires_at)
        return [item.resumed]
    registrations = prepare_drafts(item)
    for registration in registrations:
        _take_spots_or_waitlist(state, registration, hold_expires_at)
    return registrations


def prepare_drafts(item: OrderItem) -> list[Registration]:
    """Return the drafts of an item without reserved spots, with the requested participants."""
    request, offering = item.request, item.offering
    if offering.kind is OfferingKind.CLASS:
        return [build_draft(offering, request, {person_id: 1}) for person_id in request.quantities]
    if item.resumed is None:
        return [build_draft(offering, request, request.quantities)]
    set_participants(item.resumed, request.quantities)
    return [item.resumed]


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
    state: OfferingState,
    registration: Registration,
    request: RegistrationRequest,
    hold_expires_at: datetime,
) -> None:
    """Change the participants of a running hold, or turn an offer into a hold."""
    # An offer can expire between find_resumed_registration and reconcile_offering.
    raise_violation(find_resumption_violation(registration))
    added_spot_count = request.spot_count - registration.spot_count
    if added_spot_count > max(state.free_spot_count, 0):
        raise ConflictError(
            "not_enough_spots",
            _("There aren't enough spots left to add more. You still have the ones we're holding."),
        )
    state.free_spot_count -= added_spot_count
    set_participants(registration, request.quantities)
    # A HELD registration keeps its hold_expires_at.
    if registration.state is RegistrationState.OFFERED:
        _hold_or_confirm(state.offering, registration, hold_expires_at)


def _take_spots_or_waitlist(
    state: OfferingState, registration: Registration, hold_expires_at: datetime
) -> None:
    if registration.spot_count > state.free_spot_count:
        set_state(registration, RegistrationState.WAITING)
        state.last_waitlist_sequence += 1
        registration.waitlist_sequence = state.last_waitlist_sequence
        return
    state.free_spot_count -= registration.spot_count
    _hold_or_confirm(state.offering, registration, hold_expires_at)


def _hold_or_confirm(
    offering: Offering, registration: Registration, hold_expires_at: datetime
) -> None:
    if requires_checkout(offering):
        set_state(registration, RegistrationState.HELD)
        registration.hold_expires_at = hold_expires_at
        offer_expires_at = registration.waitlist_offer_expires_at
        # A hold that outlasts its offer expires into a draft, like any other hold.
        if offer_expires_at is not None and offer_expires_at <= hold_expires_at:
            registration.waitlist_offer_expires_at = None
    else:
        set_state(registration, RegistrationState.CONFIRMED)
