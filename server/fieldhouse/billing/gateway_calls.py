"""Calls to the gateway. None of them uses the database, so no lock or connection is held."""

import asyncio
import logging
from collections.abc import Awaitable
from datetime import timedelta
from typing import TypeVar

from fieldhouse.billing.gateway import (
    CardRejectedError,
    ChargeResult,
    FailedCharge,
    FailureReason,
    MissingCharge,
    PaymentGateway,
    RefundResult,
)
from fieldhouse.billing.models import Card, ChargeOrigin, Payment, Refund
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ApplicationError
from fieldhouse.core.i18n import _

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

# Shorter than the app's 20-second request timeout, so that the app receives the pending status.
GATEWAY_TIMEOUT = timedelta(seconds=15)
# A charge call starts within this time of its intent or not at all.
CHARGE_START_WINDOW = timedelta(minutes=1)
# Exceeds the two durations above by enough for the processor to finish a request already sent.
MISSING_CHARGE_GRACE_PERIOD = timedelta(minutes=5)
# The batch size of a sweep or a bulk refund, which keeps within a processor's rate limit.
MAX_CONCURRENT_CALLS = 20


class GatewayUnavailableError(ApplicationError):
    status_code = 502

    def __init__(self) -> None:
        super().__init__(
            "gateway_unavailable", _("We couldn't reach the card processor. Please try again.")
        )


async def call_gateway(operation: str, call: Awaitable[ResultT]) -> ResultT:
    """Await `call`; a timeout or an undeclared exception raises GatewayUnavailableError."""
    try:
        return await asyncio.wait_for(call, GATEWAY_TIMEOUT.total_seconds())
    except CardRejectedError:
        raise
    except Exception as error:
        # An adapter's exception can quote its request, so only the exception's type is logged.
        logger.warning("Gateway operation %s raised %s", operation, type(error).__name__)
        raise GatewayUnavailableError from None


async def request_charge(
    gateway: PaymentGateway, *, payment: Payment, card: Card | None
) -> ChargeResult | None:
    """Charge `card` for the committed intent `payment`. Return None for an unknown outcome."""
    if card is None or get_current_time() > payment.created_at + CHARGE_START_WINDOW:
        return FailedCharge(FailureReason.NOT_PROCESSED)
    if card.is_expired:
        return FailedCharge(FailureReason.EXPIRED_CARD)
    call = gateway.charge_card(
        reference=str(payment.id),
        token=card.provider_token,
        amount_cents=payment.amount_cents,
        currency=payment.currency,
        is_merchant_initiated=payment.origin is not ChargeOrigin.MEMBER,
    )
    try:
        return await call_gateway("charge_card", call)
    except GatewayUnavailableError:
        return None


async def look_up_charge(gateway: PaymentGateway, *, payment: Payment) -> ChargeResult | None:
    """Return the outcome of a pending payment, or None while it is still unknown."""
    # Computed before the call: only a lookup that starts after MISSING_CHARGE_GRACE_PERIOD proves
    # that the charge does not exist.
    is_past_grace_period = get_current_time() >= payment.created_at + MISSING_CHARGE_GRACE_PERIOD
    call = gateway.find_charge(
        reference=str(payment.id), requested_at=payment.created_at + CHARGE_START_WINDOW
    )
    try:
        result = await call_gateway("find_charge", call)
    except GatewayUnavailableError:
        return None
    if result is MissingCharge.NOT_FOUND and is_past_grace_period:
        return FailedCharge(FailureReason.NOT_PROCESSED)
    return None if isinstance(result, MissingCharge) else result


async def request_refund(gateway: PaymentGateway, *, refund: Refund) -> RefundResult | None:
    """Send the committed `refund`, idempotently. Return None for an unknown outcome."""
    call = gateway.refund_charge(
        reference=str(refund.id), charge_id=_get_charge_id(refund), amount_cents=refund.amount_cents
    )
    try:
        return await call_gateway("refund_charge", call)
    except GatewayUnavailableError:
        return None


async def repeat_refund(gateway: PaymentGateway, *, refund: Refund) -> RefundResult | None:
    """Send `refund` unless the processor has it. Return None for an unknown outcome.

    The lookup covers an expired idempotency key, and the key covers a search that lags.
    """
    call = gateway.find_refund(reference=str(refund.id), charge_id=_get_charge_id(refund))
    try:
        result = await call_gateway("find_refund", call)
    except GatewayUnavailableError:
        return None
    return result or await request_refund(gateway, refund=refund)


def _get_charge_id(refund: Refund) -> str:
    if refund.payment.gateway_charge_id is None:
        raise ValueError(f"payment {refund.payment_id} has no gateway_charge_id")
    return refund.payment.gateway_charge_id


async def request_token_deletion(gateway: PaymentGateway, *, card: Card) -> bool:
    """Return whether the gateway confirmed the deletion of the card's token."""
    try:
        await call_gateway("delete_token", gateway.delete_token(card.provider_token))
    except GatewayUnavailableError:
        return False
    return True
