"""A PaymentGateway that moves no money, for development, tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from enum import StrEnum
from pathlib import Path
from uuid import uuid4

from dev.gateway_ledger import GatewayLedger, LedgerCharge
from dev.settings import DATA_DIRECTORY
from fieldhouse.billing.gateway import (
    CardBrand,
    CardDetails,
    CardRejectedError,
    ChargeResult,
    FailedCharge,
    FailureReason,
    MissingCharge,
    RefundResult,
    SuccessfulCharge,
    TokenizedCard,
)
from fieldhouse.core.clock import get_current_time


class CardNumber(StrEnum):
    """Numbers with a fixed behavior. Any other number succeeds."""

    SUCCESS = "4242424242424242"
    DECLINED = "4000000000000002"
    INSUFFICIENT_FUNDS = "4000000000009995"
    # The charge succeeds, but the call raises TimeoutError.
    TIMEOUT = "4000000000000119"
    # Tokenization raises CardRejectedError.
    REJECTED = "4000000000000127"


class Outage(StrEnum):
    # Every call raises before it has an effect.
    UNREACHABLE = "unreachable"
    # Every call has its effect and then raises.
    RESPONSE_LOST = "response_lost"
    # Every call has its effect and then blocks until the caller's timeout cancels it.
    NO_RESPONSE = "no_response"


class Delay(StrEnum):
    # Until it has passed, find_charge does not see a charge.
    SEARCH = "search_delay"
    # Until it has passed, a charge cannot be refunded.
    SETTLEMENT = "settlement_delay"


_BRAND_BY_FIRST_DIGIT = {
    "2": CardBrand.MASTERCARD,
    "3": CardBrand.AMEX,
    "4": CardBrand.VISA,
    "5": CardBrand.MASTERCARD,
    "6": CardBrand.DISCOVER,
}
_FAILURE_REASONS = {
    CardNumber.DECLINED: FailureReason.DECLINED,
    CardNumber.INSUFFICIENT_FUNDS: FailureReason.INSUFFICIENT_FUNDS,
}


def tokenize_number(number: str) -> TokenizedCard:
    """Return a token that names the card's behavior, so that no card number is stored."""
    behavior = CardNumber(number) if number in list(CardNumber) else CardNumber.SUCCESS
    return TokenizedCard(
        token=f"{behavior.name}:{uuid4().hex}",
        brand=_BRAND_BY_FIRST_DIGIT.get(number[0], CardBrand.OTHER),
    )


class FakePaymentGateway:
    protocol_version = 2

    def __init__(self, ledger_path: Path, *, latency_seconds: float = 0) -> None:
        self.ledger = GatewayLedger(ledger_path)
        self.latency_seconds = latency_seconds

    def set_outage(self, outage: Outage | None) -> None:
        """Start or end an outage for every process that shares the ledger."""
        self.ledger.set_option("outage", outage)

    def set_delay(self, delay: Delay, duration: timedelta) -> None:
        self.ledger.set_option(delay, str(duration.total_seconds()))

    async def tokenize_card(self, card: CardDetails) -> TokenizedCard:
        async with self._simulate_network():
            if card.number == CardNumber.REJECTED:
                raise CardRejectedError
            return tokenize_number(card.number)

    async def charge_card(
        self,
        *,
        reference: str,
        token: str,
        amount_cents: int,
        currency: str,
        is_merchant_initiated: bool,
    ) -> ChargeResult:
        behavior = CardNumber[token.partition(":")[0]]
        async with self._simulate_network():
            is_deleted = self.ledger.is_token_deleted(token)
            reason = FailureReason.DECLINED if is_deleted else _FAILURE_REASONS.get(behavior)
            self.ledger.insert_charge_request(
                reference, is_merchant_initiated=is_merchant_initiated
            )
            charge = self.ledger.insert_charge(reference, amount_cents, reason)
        if behavior is CardNumber.TIMEOUT:
            raise TimeoutError(f"simulated timeout for reference {reference}")
        return _convert_charge(charge)

    async def find_charge(
        self, *, reference: str, requested_at: datetime
    ) -> ChargeResult | MissingCharge:
        async with self._simulate_network():
            request = self.ledger.find_charge_request(reference)
            if self._is_within_delay(
                Delay.SEARCH, request.received_at if request else requested_at
            ):
                return MissingCharge.NOT_KNOWN_YET
            charge = self.ledger.find_charge(reference)
            return _convert_charge(charge) if charge else MissingCharge.NOT_FOUND

    async def refund_charge(
        self, *, reference: str, charge_id: str, amount_cents: int
    ) -> RefundResult:
        async with self._simulate_network():
            request = self.ledger.find_charge_request(charge_id)
            if request and self._is_within_delay(Delay.SETTLEMENT, request.received_at):
                return RefundResult.RETRY_LATER
            is_stored = self.ledger.insert_refund(reference, charge_id, amount_cents)
            return RefundResult.SUCCEEDED if is_stored else RefundResult.REJECTED

    async def find_refund(self, *, reference: str, charge_id: str) -> RefundResult | None:
        async with self._simulate_network():
            return RefundResult.SUCCEEDED if self.ledger.has_refund(reference) else None

    async def delete_token(self, token: str) -> None:
        async with self._simulate_network():
            self.ledger.delete_token(token)

    def _is_within_delay(self, delay: Delay, start: datetime) -> bool:
        seconds = self.ledger.get_option(delay)
        return seconds is not None and (get_current_time() - start).total_seconds() < float(seconds)

    @asynccontextmanager
    async def _simulate_network(self) -> AsyncIterator[None]:
        """Apply half of the latency before the call's effect and half after it."""
        outage = self.ledger.get_option("outage")
        await asyncio.sleep(self.latency_seconds / 2)
        if outage == Outage.UNREACHABLE:
            raise ConnectionError("simulated outage: the request was not delivered")
        yield
        await asyncio.sleep(self.latency_seconds / 2)
        if outage == Outage.RESPONSE_LOST:
            raise TimeoutError("simulated outage: the response was lost")
        if outage == Outage.NO_RESPONSE:
            await asyncio.Event().wait()


def _convert_charge(charge: LedgerCharge) -> ChargeResult:
    if charge.failure_reason:
        return FailedCharge(FailureReason(charge.failure_reason))
    return SuccessfulCharge(charge_id=charge.reference)


def create_development_gateway() -> FakePaymentGateway:
    """Return a fake on the ledger that the development API, worker and sample data share."""
    return FakePaymentGateway(DATA_DIRECTORY / "gateway.sqlite3")
