"""The purchase of an order: check its holds, invoice them, charge the card and apply the result."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from fieldhouse.auth.actor import SYSTEM_ACTOR, Actor
from fieldhouse.autopay.consents import create_invoice_consent
from fieldhouse.billing.card_payments import (
    charge_invoices,
    record_charge_result,
    refresh_payment_result,
    store_charge_result,
)
from fieldhouse.billing.cards import get_chargeable_card
from fieldhouse.billing.gateway import ChargeResult, FailedCharge, PaymentGateway, SuccessfulCharge
from fieldhouse.billing.invoices import issue_invoice, lock_invoices
from fieldhouse.billing.models import Card, Payment
from fieldhouse.billing.notifications import build_receipt_notice
from fieldhouse.billing.sweeps import resolve_pending_payments
from fieldhouse.catalog.eligibility import (
    RuleViolation,
    find_eligibility_violation,
    raise_violation,
)
from fieldhouse.catalog.models import Offering, ProgramGroup
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from fieldhouse.checkout.steps import select_checkout_items
from fieldhouse.checkout.transfer_completion import complete_transfer, lock_transfer_source
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.notifications.sending import send_notices
from fieldhouse.pricing.quotes import Installment, Quote
from fieldhouse.registrations.invoicing import discard_agreed_terms, invoice_registrations
from fieldhouse.registrations.lifecycle import get_effective_state, set_state
from fieldhouse.registrations.locking import lock_offerings
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import build_registered_notices, notify_registered
from fieldhouse.registrations.orders import OrderDetails, lock_for_checkout
from fieldhouse.registrations.participation import raise_person_violation
from fieldhouse.registrations.pricing import ensure_expected_total, quote_registrations
from fieldhouse.registrations.queries import WITH_PARTICIPANTS
from fieldhouse.registrations.reconciliation import reconcile_offerings
from fieldhouse.registrations.requirements import Requirements
from fieldhouse.registrations.resumption import find_resumption_violation
from fieldhouse.registrations.states import RegistrationState

CARD_REQUIRED_MESSAGE = _("Choose a card to pay with.")
_NOT_HELD = RuleViolation(
    "hold_expired", _("Your spots aren't on hold right now. Continue to hold them again.")
)

_invoiced = aliased(Registration)
# Matched by order, because a registration with nothing due today has no share of the payment.
_IS_CHARGING = and_(
    Registration.order_id.in_(
        select(_invoiced.order_id).where(_invoiced.invoice_id.in_(bindparam("invoice_ids")))
    ),
    Registration.state == RegistrationState.CHARGING,
)
_LOCK_CHARGING_REGISTRATIONS = (
    select(Registration)
    .options(joinedload(Registration.offering).joinedload(Offering.branch), WITH_PARTICIPANTS)
    .where(_IS_CHARGING)
    .order_by(Registration.id)
    .with_for_update(of=Registration, key_share=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True, kw_only=True)
class PurchaseRequest:
    user_id: UUID
    # Records the registration's id, followed by the payment's if there is one.
    write: IdempotentWrite
    # The total that the member saw. Any other total is refused.
    expected_total_cents: int
    # None when the total is zero or no gateway is configured.
    card_id: UUID | None
    # The later charges that the member agreed to. When empty, the total is charged at once.
    autopay_installments: Sequence[Installment] = ()
    # The id of the payment, if there is one. The key of `write` stores it in advance.
    payment_id: UUID = field(default_factory=uuid4)


async def purchase_order(
    session: AsyncSession,
    gateway: PaymentGateway | None,
    *,
    order: OrderDetails,
    request: PurchaseRequest,
    actor: Actor,
) -> Payment | None:
    """Check out the holds of `order`, and return the card payment if there is one.

    A failed payment leaves them HELD, and a pending one CHARGING until the result is recorded.
    """
    named = order.named_registration
    card = None
    if gateway is not None and request.card_id is not None:
        card = await get_chargeable_card(session, user_id=request.user_id, card_id=request.card_id)
    await session.commit()

    expected_ids = [named.id, request.payment_id] if card else [named.id]
    async with wait_in_offering_queue(*(item.offering_id for item in order.registrations)):
        is_new = await request.write.claim_key(session, *expected_ids)
        rates_by_registration = await lock_for_checkout(session, order.registrations)

    if not is_new:
        return await _refresh_earlier_payment(session, gateway, request.write)
    registrations = list(rates_by_registration)
    locked_named = next((item for item in registrations if item.id == named.id), None)
    if locked_named is None:
        # It has joined another order since `order` was loaded.
        raise ConflictError(_NOT_HELD.code, _NOT_HELD.message)
    holds = select_checkout_items(locked_named, registrations)
    result_id = named.id if locked_named in holds else holds[0].id
    if holds[0].state is RegistrationState.CONFIRMED:
        request.write.record_result(result_id)
        return None

    _ensure_purchasable(holds, order.requirements)
    quote = await quote_registrations(session, holds, rates=rates_by_registration[holds[0]])
    currency = locked_named.offering.branch.currency
    ensure_expected_total(quote.total_cents, request.expected_total_cents, currency)
    # After the last read, whose autoflush would UPDATE the key before the payment's id is added.
    request.write.record_result(result_id)
    if gateway is None or quote.total_cents == 0:
        await invoice_registrations(session, holds, quote, actor=actor, is_draft=False)
        await _confirm_holds(session, holds, actor=actor, balance_cents=quote.total_cents)
        await session.commit()
        return None
    if card is None:
        raise InvalidInputError({"cardId": CARD_REQUIRED_MESSAGE})
    return await _charge_holds(
        session, gateway, holds, quote=quote, card=card, request=request, actor=actor
    )


async def _charge_holds(
    session: AsyncSession,
    gateway: PaymentGateway,
    holds: Sequence[Registration],
    *,
    quote: Quote,
    card: Card,
    request: PurchaseRequest,
    actor: Actor,
) -> Payment | None:
    is_deposit = bool(request.autopay_installments)
    if is_deposit and list(request.autopay_installments) != quote.installments:
        raise ConflictError(
            "price_changed",
            _("The payment plan has changed. Please review it again. You haven't been charged."),
        )
    # Each attempt has its own draft invoices, because the participants or the price can change.
    invoices = await invoice_registrations(session, holds, quote, actor=actor, is_draft=True)
    shares = {
        hold.invoice_id: item.deposit_cents if is_deposit else item.total_cents
        for hold, item in zip(holds, quote.items, strict=True)
        if hold.invoice_id is not None
    }
    if is_deposit:
        description = await _describe_order(session, holds)
        await create_invoice_consent(session, card=card, invoices=invoices, description=description)
    if not any(shares.values()):
        for invoice in invoices:
            issue_invoice(invoice)
        await _confirm_holds(session, holds, actor=actor, balance_cents=quote.total_cents)
        await session.commit()
        return None
    for hold in holds:
        set_state(hold, RegistrationState.CHARGING)
    return await charge_invoices(
        session,
        gateway,
        invoices=invoices,
        card=card,
        amount_cents=sum(shares.values()),
        limits=shares,
        payment_id=request.payment_id,
        write=request.write,
        record_result=partial(record_checkout_result, actor=actor),
    )


async def _describe_order(session: AsyncSession, registrations: Sequence[Registration]) -> str:
    titles = await session.scalars(
        select(func.coalesce(ProgramGroup.title, Offering.title))
        .outerjoin_from(Offering, ProgramGroup)
        .where(Offering.id.in_([item.offering_id for item in registrations]))
        .order_by(Offering.starts_at)
    )
    return ", ".join(titles.unique())


async def _refresh_earlier_payment(
    session: AsyncSession, gateway: PaymentGateway | None, write: IdempotentWrite
) -> Payment | None:
    _registration_id, *payment_ids = write.result_ids
    if gateway is None or not payment_ids:
        return None
    return await refresh_payment_result(
        session, gateway, payment_id=payment_ids[0], record_result=record_checkout_result
    )


def _ensure_purchasable(holds: Sequence[Registration], requirements: Requirements) -> None:
    for hold in holds:
        raise_violation(find_resumption_violation(hold) or _find_hold_violation(hold))
    raise_violation(
        requirements.find_forms_violation(holds) or requirements.find_health_violation(holds)
    )
    for hold in holds:
        for participant in hold.participants:
            violation = find_eligibility_violation(hold.offering, participant.person)
            raise_person_violation(participant.person, violation)


def _find_hold_violation(registration: Registration) -> RuleViolation | None:
    return None if get_effective_state(registration) is RegistrationState.HELD else _NOT_HELD


async def confirm_without_payment(
    session: AsyncSession, registration: Registration, *, actor: Actor
) -> None:
    """Confirm a locked hold whose persons are loaded, with an open invoice for any total."""
    quote = await quote_registrations(session, [registration])
    await invoice_registrations(session, [registration], quote, actor=actor, is_draft=False)
    await _confirm_holds(session, [registration], actor=actor, balance_cents=quote.total_cents)


async def _confirm_holds(
    session: AsyncSession, holds: Sequence[Registration], *, actor: Actor, balance_cents: int
) -> None:
    for hold in holds:
        set_state(hold, RegistrationState.CONFIRMED)
    await notify_registered(session, holds, actor=actor, balance_cents=balance_cents)


async def record_checkout_result(
    session: AsyncSession, *, payment: Payment, result: ChargeResult, actor: Actor = SYSTEM_ACTOR
) -> None:
    """Record `result` once, and apply it to any CHARGING registration that `payment` pays for."""
    if isinstance(result, SuccessfulCharge):
        await _record_success(session, payment, result, actor)
    else:
        await _record_failure(session, payment, result, actor)


async def resolve_payments(session: AsyncSession, gateway: PaymentGateway) -> None:
    """Resolve every pending payment, including those that belong to no checkout."""
    await resolve_pending_payments(session, gateway, record_result=record_checkout_result)


async def _record_success(
    session: AsyncSession, payment: Payment, result: SuccessfulCharge, actor: Actor
) -> None:
    # CHARGING to CONFIRMED takes and frees no spot, so it needs no offering lock.
    registrations = await _lock_charging_registrations(session, payment)
    if registrations and (source_id := registrations[0].transferred_from_id):
        await _complete_paid_transfer(
            session, payment, source_id, registrations[0].offering_id, actor
        )
        await record_charge_result(session, payment=payment, result=result, actor=actor)
        return
    invoices = await lock_invoices(session, payment.invoice_ids)
    if not await store_charge_result(session, payment=payment, invoices=invoices, result=result):
        return
    invoice_ids = {item.invoice_id for item in registrations if item.invoice_id is not None}
    if unpaid_invoice_ids := invoice_ids - set(payment.invoice_ids):
        for invoice in await lock_invoices(session, unpaid_invoice_ids):
            issue_invoice(invoice)
    total_cents = (await quote_registrations(session, registrations)).total_cents
    paid_cents = sum(
        item.amount_cents for item in payment.allocations if item.invoice_id in invoice_ids
    )
    for registration in registrations:
        set_state(registration, RegistrationState.CONFIRMED)
    receipt = await build_receipt_notice(session, payment=payment, invoices=invoices)
    confirmations = build_registered_notices(registrations, total_cents - paid_cents)
    await send_notices(session, [receipt, *confirmations], actor=actor)


async def _complete_paid_transfer(
    session: AsyncSession, payment: Payment, source_id: UUID, offering_id: UUID, actor: Actor
) -> None:
    # A transfer frees a spot, so the registration's lock is released to take the offerings' first.
    await session.commit()
    async with wait_in_offering_queue(offering_id, has_deadline=False):
        source = await lock_transfer_source(session, source_id, offering_id)
    for target in await _lock_charging_registrations(session, payment):
        # send_pending_refunds sends a refund that a change during the charge has caused.
        await complete_transfer(
            session, source=source, target=target, actor=actor, charged_cents=payment.amount_cents
        )


async def _record_failure(
    session: AsyncSession, payment: Payment, result: FailedCharge, actor: Actor
) -> None:
    statement = select(Registration.offering_id).where(_IS_CHARGING)
    offering_ids = list(await session.scalars(statement, {"invoice_ids": payment.invoice_ids}))
    await session.commit()
    async with wait_in_offering_queue(*offering_ids, has_deadline=False):
        offerings = await lock_offerings(session, offering_ids)
        registrations = await _lock_charging_registrations(session, payment)
        for registration in registrations:
            if registration.transferred_from_id is None:
                set_state(registration, RegistrationState.HELD)
                discard_agreed_terms(registration)
            else:
                await session.delete(registration)
        # hold_expires_at can have passed during the charge.
        await reconcile_offerings(session, offerings.values())
        targets = [f"registrations/{item.transferred_from_id or item.id}" for item in registrations]
        target = targets[0] if targets else None
        await record_charge_result(
            session, payment=payment, result=result, actor=actor, failure_target=target
        )
        await session.commit()


async def _lock_charging_registrations(
    session: AsyncSession, payment: Payment
) -> Sequence[Registration]:
    """Omit a registration that was cancelled, or whose result another caller has recorded."""
    registrations = await session.scalars(
        _LOCK_CHARGING_REGISTRATIONS, {"invoice_ids": payment.invoice_ids}
    )
    return registrations.unique().all()
