"""Placing and changing orders. A request for one offering is an order of one item."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from fieldhouse.catalog.eligibility import RuleViolation, is_awaiting_opening, raise_violation
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.allocation import (
    HOLD_DURATION,
    OrderItem,
    allocate_spots,
    find_capacity_violation,
    prepare_drafts,
    release_surplus_spots,
)
from fieldhouse.registrations.lifecycle import RegistrationRequest, attach_persons, set_state
from fieldhouse.registrations.locking import lock_offerings
from fieldhouse.registrations.models import Order, Registration
from fieldhouse.registrations.order_rules import (
    OrderRules,
    find_window_violation,
    load_order_rules,
    validate_requests,
)
from fieldhouse.registrations.participation import list_registrations_of_households
from fieldhouse.registrations.reconciliation import OfferingState, reconcile_offerings
from fieldhouse.registrations.refusals import RefusedOrdersError, map_households
from fieldhouse.registrations.resumption import find_resumed_registration, is_unfinished
from fieldhouse.registrations.states import RegistrationState


@dataclass(frozen=True)
class OrderRequest:
    """One household's `requests`, for the locked `order` or else a new one."""

    requests: Sequence[RegistrationRequest]
    order: Order | None = None
    # Those that are still unfinished are cancelled.
    dropped_registrations: Collection[Registration] = ()

    @property
    def offering_ids(self) -> set[UUID]:
        """The offerings whose spots the request takes or frees."""
        requested_ids = {request.offering_id for request in self.requests}
        return requested_ids | {item.offering_id for item in self.dropped_registrations}


@dataclass(frozen=True)
class Allocation:
    registrations: list[Registration]
    # The people whom accepted partial offers left on the waitlist.
    remaining_entries: list[Registration]
    # The requested offerings that are full or closed.
    unavailable_offering_ids: list[UUID]

    @property
    def result_ids(self) -> list[UUID]:
        """What an idempotency key stores."""
        return [*(item.id for item in self.registrations), *self.unavailable_offering_ids]


@dataclass(frozen=True)
class _PreparedOrder:
    request: OrderRequest
    # The items whose registration is open, and the violations of the others by offering id.
    items: list[OrderItem]
    violations: dict[UUID, RuleViolation]
    remaining_entries: list[Registration]


async def allocate_order(session: AsyncSession, request: OrderRequest) -> Allocation:
    """Like allocate_orders for one household. It locks the offerings and raises the refusal."""
    household_id = request.requests[0].household_id
    offerings = await lock_offerings(session, request.offering_ids)
    try:
        return (await allocate_orders(session, {household_id: request}, offerings))[household_id]
    except RefusedOrdersError as refusal:
        raise refusal.errors[household_id] from None


async def allocate_orders(
    session: AsyncSession, orders: Mapping[UUID, OrderRequest], offerings: Mapping[UUID, Offering]
) -> dict[UUID, Allocation]:
    """Allocate the available items of `orders`, which are by household id and in order of arrival.

    `offerings` are the locked ones of every order's `offering_ids`. An order is refused, with
    RefusedOrdersError, if none of its items is available or a person cannot take part. The number
    of statements does not grow with `orders`.
    """
    requests = [request for order in orders.values() for request in order.requests]
    dropped_offering_ids = {
        item.offering_id for order in orders.values() for item in order.dropped_registrations
    }
    existing = await list_registrations_of_households(
        session, offering_ids=offerings.keys(), household_ids=orders.keys()
    )
    for registration in existing:
        set_committed_value(registration, "offering", offerings[registration.offering_id])
    prepared = map_households(lambda order: _prepare_order(order, offerings, existing), orders)

    states = await reconcile_offerings(
        session,
        offerings.values(),
        person_ids={person_id for request in requests for person_id in request.quantities},
        released_offering_ids=dropped_offering_ids,
    )
    rules = await load_order_rules(
        session,
        [item for order in prepared.values() for item in order.items],
        persons=states[requests[0].offering_id].locked_persons,
        existing_registrations=existing,
    )
    allocations = map_households(lambda order: _allocate_items(order, states, rules), prepared)

    session.add_all(item for result in allocations.values() for item in result.registrations)
    await session.flush()
    # Must follow the flush, which frees these people's uq_participants_active_person keys.
    session.add_all(item for result in allocations.values() for item in result.remaining_entries)
    return allocations


def _prepare_order(
    order: OrderRequest, offerings: Mapping[UUID, Offering], existing: Sequence[Registration]
) -> _PreparedOrder:
    """Find the registrations that `order` continues, and free the spots that it gives up."""
    validate_requests(order.requests, offerings)
    household_id = order.requests[0].household_id
    registrations = [item for item in existing if item.household_id == household_id]
    dropped_ids = {item.id for item in order.dropped_registrations}
    for registration in registrations:
        if registration.id in dropped_ids and is_unfinished(registration):
            set_state(registration, RegistrationState.CANCELLED)
    items, violations = _build_items(order.requests, offerings, registrations)
    remaining_entries = [entry for item in items if (entry := release_surplus_spots(item))]
    return _PreparedOrder(order, items, violations, remaining_entries)


def _allocate_items(
    prepared: _PreparedOrder, states: Mapping[UUID, OfferingState], rules: OrderRules
) -> Allocation:
    rules.ensure_items_are_allowed(prepared.items)
    order, violations = prepared.request.order, dict(prepared.violations)
    hold_expires_at = _get_hold_expiry(order, prepared.items)
    registrations = []
    for item in prepared.items:
        state = states[item.offering.id]
        if not _is_plan(item) and (violation := find_capacity_violation(state, item)):
            violations[item.offering.id] = violation
            # A resumed draft stays a draft, with the requested people.
            prepare_drafts(item)
        else:
            registrations += _allocate_item(state, item, hold_expires_at)
    if not registrations:
        raise_violation(violations[prepared.request.requests[0].offering_id])
    _join_order(registrations, order, hold_expires_at)
    return Allocation(registrations, prepared.remaining_entries, list(violations))


def _build_items(
    requests: Sequence[RegistrationRequest],
    offerings: Mapping[UUID, Offering],
    existing: Sequence[Registration],
) -> tuple[list[OrderItem], dict[UUID, RuleViolation]]:
    """Return the items whose registration is open, and the violations of the others."""
    items, violations = [], {}
    for request in requests:
        offering = offerings[request.offering_id]
        if violation := find_window_violation(offering, request):
            violations[offering.id] = violation
            continue
        registrations = [item for item in existing if item.offering_id == offering.id]
        resumed = find_resumed_registration(registrations, request)
        items.append(OrderItem(request, offering, resumed))
    if not items:
        raise_violation(violations[requests[0].offering_id])
    return items, violations


def _is_plan(item: OrderItem) -> bool:
    is_requested = item.request.plan_if_not_open and not item.has_reserved_spots
    return is_requested and is_awaiting_opening(item.offering)


def _allocate_item(
    state: OfferingState, item: OrderItem, hold_expires_at: datetime
) -> list[Registration]:
    # Read before the participants, which store it, are replaced.
    is_additional = item.is_additional
    is_plan = _is_plan(item)
    if is_plan:
        registrations = prepare_drafts(item)
    else:
        registrations = allocate_spots(state, item, hold_expires_at=hold_expires_at)
    for registration in registrations:
        registration.offering = item.offering
        registration.is_planned = is_plan
        attach_persons(registration, state.locked_persons)
        for participant in registration.participants:
            participant.is_additional = is_additional
    return registrations


def _get_hold_expiry(order: Order | None, items: Sequence[OrderItem]) -> datetime:
    """Return the end of the earliest running hold, so that no change extends it."""
    now = get_current_time()
    expiries = [
        record.hold_expires_at for record in (order, *(item.resumed for item in items)) if record
    ]
    return min((item for item in expiries if item and item > now), default=now + HOLD_DURATION)


def _join_order(
    registrations: Sequence[Registration], order: Order | None, hold_expires_at: datetime
) -> None:
    order = order or Order(household_id=registrations[0].household_id)
    for registration in registrations:
        if registration.offering.kind is not OfferingKind.CLASS:
            registration.order = order
        if registration.state is RegistrationState.HELD:
            registration.hold_expires_at = order.hold_expires_at = hold_expires_at
