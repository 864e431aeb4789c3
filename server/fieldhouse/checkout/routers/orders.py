"""Routes that choose an order's items. Those that return its state have no cache tags."""

from collections.abc import Awaitable, Callable, Sequence
from uuid import UUID

from fastapi import APIRouter, Request
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ensure_persons_are_managed
from fieldhouse.auth.principal import Principal
from fieldhouse.billing.dependencies import OptionalGateway
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from fieldhouse.checkout.order_batches import submit_order
from fieldhouse.checkout.price_options import (
    lock_unfinished_registrations,
    replace_extras,
    replace_promo_code,
)
from fieldhouse.checkout.registering import register_participants, replace_order_items
from fieldhouse.checkout.responses import (
    load_checkout_state,
    load_order_result,
    load_registration_list,
    load_registration_with_checkout,
)
from fieldhouse.checkout.schemas.requests import (
    ExpectedItems,
    ExtrasUpdate,
    OrderCreate,
    OrderUpdate,
    ParticipantsEdit,
    PromoCodeUpdate,
    RegistrationCreate,
)
from fieldhouse.checkout.schemas.state import CheckoutState, OrderResult, RegistrationWithCheckout
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.idempotency.dependencies import CurrentWrite, OptionalKeyWrite
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.orders import (
    ensure_items_are_unchanged,
    list_unfinished_registrations,
)
from fieldhouse.registrations.queries import get_managed_registration
from fieldhouse.registrations.schemas.registrations import RegistrationResponse
from fieldhouse.registrations.sellouts import refuse_sold_out_order

router = APIRouter()


@router.post("/orders", status_code=201)
@register_result_loader(load_order_result, depends_on_gateway=True)
async def create_order(
    body: OrderCreate,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    http_request: Request,
    gateway: OptionalGateway,
) -> OrderResult:
    """Hold the items that are available and list the others. If none is, refuse the order."""
    requests = [
        _build_request(principal, item, plan_if_not_open=body.plan_if_not_open)
        for item in body.items
    ]
    await _place_new_order(http_request, session, write, requests)
    return await load_order_result(
        session, principal, *write.result_ids, has_gateway=gateway is not None
    )


@router.put("/orders/{id}")
@register_result_loader(load_order_result, depends_on_gateway=True)
async def update_order(
    id: UUID,
    body: OrderUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> OrderResult:
    """Replace the order's drafts and holds by `items`, without extending a running hold."""
    requests = [
        _build_request(principal, item, plan_if_not_open=body.plan_if_not_open)
        for item in body.items
    ]
    registrations = await list_unfinished_registrations(session, principal, id)
    await session.commit()
    async with wait_in_offering_queue(
        *(item.ref_id for item in body.items), *(item.offering_id for item in registrations)
    ):
        if await write.claim_key(session):
            await _ensure_expected_items(session, principal, id, body)
            allocation = await replace_order_items(session, principal, id, requests)
            write.record_result(*allocation.result_ids)
        await session.commit()
    return await load_order_result(
        session, principal, *write.result_ids, has_gateway=gateway is not None
    )


@router.post("/registrations", status_code=201, tags=["registrations", "catalog", "notifications"])
@register_result_loader(load_registration_list)
async def create_registrations(
    body: RegistrationCreate,
    write: CurrentWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    http_request: Request,
) -> list[RegistrationResponse]:
    """Place an order of one item. A class gets one registration per person."""
    request = _build_request(principal, body, plan_if_not_open=False)
    await _place_new_order(http_request, session, write, [request])
    return await load_registration_list(session, principal, *write.result_ids)


@router.put("/registrations/{id}/participants")
@register_result_loader(load_registration_with_checkout, depends_on_gateway=True)
async def update_participants(
    id: UUID,
    body: ParticipantsEdit,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> RegistrationWithCheckout:
    """Resume a draft, accept a waitlist offer, or change a hold without extending it."""
    ensure_persons_are_managed(principal, body.quantities)
    registration = await get_managed_registration(session, principal, id)
    request = RegistrationRequest(
        offering_id=registration.offering_id,
        household_id=principal.household_id,
        actor=principal.actor,
        quantities=body.quantities,
        join_waitlist=body.join_waitlist,
        registration_id=id,
        plan_if_not_open=registration.is_planned,
    )
    await session.commit()
    async with wait_in_offering_queue(request.offering_id):
        if await write.claim_key(session):
            await _ensure_expected_items(session, principal, registration.order_id, body)
            await register_participants(session, request, order_id=registration.order_id)
            write.record_result(id)
        await session.commit()
    return await load_registration_with_checkout(
        session, principal, id, has_gateway=gateway is not None
    )


@router.put("/orders/{id}/extras")
@register_result_loader(load_checkout_state, depends_on_gateway=True)
async def update_extras(
    id: UUID,
    body: ExtrasUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> CheckoutState:
    """Replace the extras of the listed participants."""
    await _change_order(
        session,
        principal,
        id,
        write,
        lambda registrations: replace_extras(session, principal, registrations, body),
    )
    return await load_checkout_state(
        session, principal, *write.result_ids, has_gateway=gateway is not None
    )


@router.put("/orders/{id}/promo-code")
@register_result_loader(load_checkout_state, depends_on_gateway=True)
async def update_promo_code(
    id: UUID,
    body: PromoCodeUpdate,
    write: OptionalKeyWrite,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    gateway: OptionalGateway,
) -> CheckoutState:
    """Set the order's promo code, or remove it with null. Checkout takes the use."""
    await _change_order(
        session,
        principal,
        id,
        write,
        lambda registrations: replace_promo_code(session, principal, registrations, body),
    )
    return await load_checkout_state(
        session, principal, *write.result_ids, has_gateway=gateway is not None
    )


async def _place_new_order(
    http_request: Request,
    session: AsyncSession,
    write: IdempotentWrite,
    requests: Sequence[RegistrationRequest],
) -> None:
    await refuse_sold_out_order(session, requests, write)
    await session.commit()
    await submit_order(http_request.app.state.session_factory, write, requests)
    # A batch's requests all continue at once, and reads would wait behind them for the pool.
    await http_request.app.state.connection_queues.reacquire_connection(session)


async def _change_order(
    session: AsyncSession,
    principal: Principal,
    order_id: UUID,
    write: IdempotentWrite,
    apply_change: Callable[[Sequence[Registration]], Awaitable[None]],
) -> None:
    """Call `apply_change` with the locked registrations and commit, unless `write` is a replay."""
    registrations = await list_unfinished_registrations(session, principal, order_id)
    await session.commit()
    async with wait_in_offering_queue(*(item.offering_id for item in registrations)):
        if await write.claim_key(session):
            registrations = await lock_unfinished_registrations(session, registrations)
            await apply_change(registrations)
            write.record_result(registrations[0].id)
        await session.commit()


def _build_request(
    principal: Principal, item: RegistrationCreate, *, plan_if_not_open: bool
) -> RegistrationRequest:
    ensure_persons_are_managed(principal, item.quantities)
    return RegistrationRequest(
        offering_id=item.ref_id,
        household_id=principal.household_id,
        actor=principal.actor,
        quantities=item.quantities,
        join_waitlist=item.join_waitlist,
        is_additional=item.is_additional,
        plan_if_not_open=plan_if_not_open,
    )


async def _ensure_expected_items(
    session: AsyncSession, principal: Principal, order_id: UUID | None, body: ExpectedItems
) -> None:
    if order_id is None or body.expected_items is None:
        return
    for item in body.expected_items:
        ensure_persons_are_managed(principal, item.quantities)
    expected_items = [(item.ref_id, item.quantities) for item in body.expected_items]
    await ensure_items_are_unchanged(session, principal, order_id, expected_items)
