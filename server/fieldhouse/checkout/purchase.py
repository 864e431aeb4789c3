"""Checkout of a hold, in two transactions with the gateway call between them."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.card_payments import create_payment_intent, find_payment_by_idempotency_key
from fieldhouse.billing.cards import get_chargeable_card
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.gateway_calls import look_up_charge, request_charge
from fieldhouse.billing.models import Card, Payment, PaymentStatus
from fieldhouse.catalog.eligibility import (
    RuleViolation,
    find_eligibility_violation,
    raise_violation,
)
from fieldhouse.checkout.charge_results import record_checkout_result
from fieldhouse.checkout.confirmation import confirm_without_payment, invoice_registration
from fieldhouse.checkout.offering_queue import begin_offering_transaction
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.queries import lock_persons
from fieldhouse.registrations.lifecycle import (
    attach_persons,
    get_effective_state,
    set_state,
)
from fieldhouse.registrations.locking import lock_registration
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.participation import raise_person_violation
from fieldhouse.registrations.pricing import calculate_total_cents, ensure_expected_total
from fieldhouse.registrations.requirements import Requirements, load_requirements
from fieldhouse.registrations.resumption import find_resumption_violation
from fieldhouse.registrations.states import RegistrationState


@dataclass(frozen=True, kw_only=True)
class PurchaseRequest:
    user_id: UUID
    idempotency_key: str
    # The total that the member saw. A higher total is refused.
    expected_total_cents: int
    # None when the total is zero or no gateway is configured.
    card_id: UUID | None


@dataclass(frozen=True)
class _Charge:
    payment: Payment
    # None when an earlier request with the same idempotency key has sent the charge.
    card: Card | None


async def purchase_registration(
    session: AsyncSession,
    gateway: PaymentGateway | None,
    *,
    registration: Registration,
    request: PurchaseRequest,
) -> Payment | None:
    """Check out `registration`, which is not locked, and return the card payment if there is one.

    A failed payment keeps the hold. A pending one suspends it until its result is recorded.
    """
    requirements = await load_requirements(session, registration)
    card = None
    if gateway is not None and request.card_id is not None:
        card = await get_chargeable_card(session, user_id=request.user_id, card_id=request.card_id)

    async with begin_offering_transaction(session, registration.offering_id):
        registration = await lock_registration(session, registration.id)
        charge = await _find_earlier_charge(session, registration, request)
        if charge is None and registration.state is not RegistrationState.CONFIRMED:
            await _ensure_purchasable(session, registration, requirements)
            total_cents = calculate_total_cents(registration)
            currency = registration.offering.branch.currency
            ensure_expected_total(total_cents, request.expected_total_cents, currency)
            if gateway is None or total_cents == 0:
                await confirm_without_payment(session, registration, user_id=request.user_id)
            else:
                charge = await _create_charge(session, registration, request, card)

    if charge is None:
        return None
    if gateway is not None and charge.payment.status is PaymentStatus.PENDING:
        await _complete_charge(session, gateway, charge)
    return charge.payment


async def _find_earlier_charge(
    session: AsyncSession, registration: Registration, request: PurchaseRequest
) -> _Charge | None:
    if registration.invoice_id is None:
        return None
    payment = await find_payment_by_idempotency_key(
        session, user_id=request.user_id, idempotency_key=request.idempotency_key
    )
    return _Charge(payment, card=None) if payment else None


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


async def _create_charge(
    session: AsyncSession, registration: Registration, request: PurchaseRequest, card: Card | None
) -> _Charge:
    if card is None:
        raise InvalidInputError({"cardId": _("Choose a card to pay with.")})
    # Each attempt has its own draft invoice, because the participants or the price can change.
    invoice = await invoice_registration(
        session, registration, user_id=request.user_id, is_draft=True
    )
    set_state(registration, RegistrationState.CHARGING)
    payment = await create_payment_intent(
        session,
        invoices=[invoice],
        card=card,
        amount_cents=invoice.total_cents,
        idempotency_key=request.idempotency_key,
    )
    return _Charge(payment, card)


async def _complete_charge(session: AsyncSession, gateway: PaymentGateway, charge: _Charge) -> None:
    if charge.card is None:
        result = await look_up_charge(gateway, payment=charge.payment)
    else:
        result = await request_charge(gateway, payment=charge.payment, card=charge.card)
    if result is not None:
        await record_checkout_result(session, payment=charge.payment, result=result)
        await session.commit()
