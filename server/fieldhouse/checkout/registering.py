"""Orders by a member, and registration by the front desk."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import FRONT_DESK_ACTOR, Actor
from fieldhouse.auth.principal import Principal
from fieldhouse.checkout.purchase import confirm_without_payment
from fieldhouse.notifications.sending import send_notices_by_actor
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import build_registered_notices
from fieldhouse.registrations.ordering import Allocation, OrderRequest, allocate_order
from fieldhouse.registrations.orders import list_unfinished_registrations, lock_order
from fieldhouse.registrations.pricing import select_extras
from fieldhouse.registrations.promo_codes import apply_promo_code
from fieldhouse.registrations.signature_requests import request_missing_signatures
from fieldhouse.registrations.signing import carry_over_requirements
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.tickets.issuing import synchronize_tickets


async def place_order(session: AsyncSession, request: OrderRequest) -> Allocation:
    allocation = await allocate_order(session, request)
    await complete_allocations(session, {request.requests[0].actor: allocation})
    return allocation


async def complete_allocations(
    session: AsyncSession, allocations: Mapping[Actor, Allocation]
) -> None:
    """Create the tickets of events and announce what needs no checkout."""
    registrations = [
        registration
        for allocation in allocations.values()
        for registration in [*allocation.remaining_entries, *allocation.registrations]
    ]
    await synchronize_tickets(session, *registrations)
    notices = {
        actor: build_registered_notices(allocation.registrations)
        for actor, allocation in allocations.items()
    }
    await send_notices_by_actor(session, notices)


async def replace_order_items(
    session: AsyncSession,
    principal: Principal,
    order_id: UUID,
    requests: Sequence[RegistrationRequest],
) -> Allocation:
    """Replace the order's drafts and holds. Added items inherit its signatures and promo code."""
    order = await lock_order(session, order_id)
    unfinished = await list_unfinished_registrations(session, principal, order_id)
    registration_ids = {item.offering_id: item.id for item in unfinished}
    requested_ids = {request.offering_id for request in requests}
    request = OrderRequest(
        [
            replace(item, registration_id=registration_ids.get(item.offering_id))
            for item in requests
        ],
        order=order,
        dropped_registrations=[
            item for item in unfinished if item.offering_id not in requested_ids
        ],
    )
    allocation = await place_order(session, request)
    promo_code_id = next((item.promo_code_id for item in unfinished if item.promo_code_id), None)
    for registration in allocation.registrations:
        registration.promo_code_id = promo_code_id
    await carry_over_requirements(session, sources=unfinished, targets=allocation.registrations)
    return allocation


async def register_participants(
    session: AsyncSession, request: RegistrationRequest, *, order_id: UUID | None = None
) -> list[Registration]:
    """Place an order of one, or change one registration of the order `order_id`."""
    order = await lock_order(session, order_id) if order_id else None
    return (await place_order(session, OrderRequest([request], order))).registrations


async def register_at_front_desk(
    session: AsyncSession,
    *,
    offering_id: UUID,
    household_id: UUID,
    quantities: Mapping[UUID, int],
    join_waitlist: bool = False,
    extra_ids: Mapping[UUID, Collection[UUID]] | None = None,
    promo_code: str = "",
) -> list[Registration]:
    """Register at the front desk, with an open invoice for any price. `extra_ids` is by person id.

    The registration window and unsigned forms do not block it; capacity, eligibility and
    overlapping times do. The member is asked to sign those forms in the app.
    """
    request = RegistrationRequest(
        offering_id=offering_id,
        household_id=household_id,
        actor=FRONT_DESK_ACTOR,
        quantities=quantities,
        join_waitlist=join_waitlist,
    )
    registrations = await register_participants(session, request)
    await apply_promo_code(session, registrations, promo_code)
    for registration in registrations:
        for person_id in registration.person_ids:
            select_extras(registration, person_id, (extra_ids or {}).get(person_id, ()))
        if registration.state is RegistrationState.HELD:
            await confirm_without_payment(session, registration, actor=request.actor)
            await request_missing_signatures(session, Registration.id == registration.id)
    return registrations
