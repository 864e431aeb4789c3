"""The purchase of a hold: check it, invoice it, charge the card and apply the result."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.actor import SYSTEM_ACTOR, Actor
from fieldhouse.billing.card_payments import (
    charge_invoices,
    record_charge_result,
    refresh_payment_result,
)
from fieldhouse.billing.cards import get_chargeable_card
from fieldhouse.billing.gateway import ChargeResult, FailedCharge, PaymentGateway, SuccessfulCharge
from fieldhouse.billing.models import Payment
from fieldhouse.billing.sweeps import resolve_pending_payments
from fieldhouse.catalog.eligibility import (
    RuleViolation,
    find_eligibility_violation,
    raise_violation,
)
from fieldhouse.catalog.models import Offering
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.queries import lock_persons
from fieldhouse.idempotency.keys import IdempotentWrite
from fieldhouse.registrations.invoicing import discard_agreed_terms, invoice_registrations
from fieldhouse.registrations.lifecycle import attach_persons, get_effective_state, set_state
from fieldhouse.registrations.locking import lock_offering, lock_registration
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import get_notification_target, notify_registered
from fieldhouse.registrations.participation import raise_person_violation
from fieldhouse.registrations.pricing import (
    ensure_expected_total,
    quote_registrations,
)
from fieldhouse.registrations.queries import WITH_PARTICIPANTS
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.registrations.requirements import Requirements, load_requirements
from fieldhouse.registrations.resumption import find_resumption_violation
from fieldhouse.registrations.states import RegistrationState

_IS_CHARGING = and_(
    Registration.invoice_id.in_(bindparam("invoice_ids")),
    Registration.state == RegistrationState.CHARGING,
)
_SELECT_CHARGING_OFFERING_IDS = (
    select(Registration.offering_id).where(_IS_CHARGING).order_by(Registration.offering_id)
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
    # The total that the member saw. A higher total is refused.
    expected_total_cents: int
    # None when the total is zero or no gateway is configured.
    card_id: UUID | None


async def purchase_registration(
    session: AsyncSession,
    gateway: PaymentGateway | None,
    *,
    registration: Registration,
    request: PurchaseRequest,
    actor: Actor,
) -> Payment | None:
    """Check out `registration`, which is not locked, and return the card payment if there is one.

    A failed payment leaves it HELD, and a pending one CHARGING until the result is recorded.
    """
    requirements = await load_requirements(session, registration)
    card = None
    if gateway is not None and request.card_id is not None:
        card = await get_chargeable_card(session, user_id=request.user_id, card_id=request.card_id)
    await session.commit()

    async with wait_in_offering_queue(registration.offering_id):
        is_repeat = not await request.write.claim_key(session)
        registration = await lock_registration(session, registration.id)

    if is_repeat:
        return await _refresh_earlier_payment(session, gateway, request.write)
    request.write.record_result(registration.id)
    if registration.state is RegistrationState.CONFIRMED:
        return None

    await _ensure_purchasable(session, registration, requirements)
    quote = await quote_registrations(session, [registration])
    total_cents = quote.total_cents
    currency = registration.offering.branch.currency
    ensure_expected_total(total_cents, request.expected_total_cents, currency)
    if gateway is None or total_cents == 0:
        await confirm_without_payment(session, registration, actor=actor)
        await session.commit()
        return None

    if card is None:
        raise InvalidInputError({"cardId": _("Choose a card to pay with.")})
    # Each attempt has its own draft invoice, because the participants or the price can change.
    [invoice] = await invoice_registrations(
        session, [registration], quote, actor=actor, is_draft=True
    )
    set_state(registration, RegistrationState.CHARGING)
    return await charge_invoices(
        session,
        gateway,
        invoices=[invoice],
        card=card,
        amount_cents=invoice.total_cents,
        write=request.write,
        record_result=partial(record_checkout_result, actor=actor),
    )


async def _refresh_earlier_payment(
    session: AsyncSession, gateway: PaymentGateway | None, write: IdempotentWrite
) -> Payment | None:
    _registration_id, *payment_ids = write.result_ids
    if gateway is None or not payment_ids:
        return None
    return await refresh_payment_result(
        session, gateway, payment_id=payment_ids[0], record_result=record_checkout_result
    )


async def _ensure_purchasable(
    session: AsyncSession, registration: Registration, requirements: Requirements
) -> None:
    # Lock the persons before reading the clock. Otherwise an overlapping booking could see this
    # hold as expired while this transaction suspends it.
    persons = await lock_persons(session, registration.person_ids)
    attach_persons(registration, persons)
    raise_violation(
        find_resumption_violation(registration)
        or _find_hold_violation(registration)
        or requirements.find_forms_violation(registration.person_ids)
        or requirements.find_health_violation(registration.person_ids)
    )
    for person in persons.values():
        raise_person_violation(person, find_eligibility_violation(registration.offering, person))


def _find_hold_violation(registration: Registration) -> RuleViolation | None:
    if get_effective_state(registration) is RegistrationState.HELD:
        return None
    return RuleViolation(
        "hold_expired", _("Your spots aren't on hold right now. Continue to hold them again.")
    )


async def confirm_without_payment(
    session: AsyncSession, registration: Registration, *, actor: Actor
) -> None:
    """Confirm a locked hold whose persons are loaded, with an open invoice for any total."""
    quote = await quote_registrations(session, [registration])
    await invoice_registrations(session, [registration], quote, actor=actor, is_draft=False)
    set_state(registration, RegistrationState.CONFIRMED)
    await notify_registered(session, [registration], actor=actor, balance_cents=quote.total_cents)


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
    await record_charge_result(session, payment=payment, result=result, actor=actor)
    for registration in registrations:
        set_state(registration, RegistrationState.CONFIRMED)
    await notify_registered(session, registrations, actor=actor)


async def _record_failure(
    session: AsyncSession, payment: Payment, result: FailedCharge, actor: Actor
) -> None:
    offering_ids = list(
        await session.scalars(_SELECT_CHARGING_OFFERING_IDS, {"invoice_ids": payment.invoice_ids})
    )
    await session.commit()
    async with wait_in_offering_queue(*offering_ids):
        offerings = [await lock_offering(session, offering_id) for offering_id in offering_ids]
        registrations = await _lock_charging_registrations(session, payment)
        for registration in registrations:
            set_state(registration, RegistrationState.HELD)
            discard_agreed_terms(registration)
        # hold_expires_at can have passed during the charge.
        for offering in offerings:
            await reconcile_offering(session, offering)
        target = get_notification_target(registrations[0]) if registrations else None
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
