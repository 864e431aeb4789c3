"""The protocol that an operator's adapter for a card processor implements.

tests/billing/test_gateway_contract.py defines the required behavior. Any exception that the
protocol does not name means that the outcome of the call is unknown.
"""

from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol, runtime_checkable

# Increases with every change that existing adapters must follow.
PROTOCOL_VERSION = 2


class CardBrand(StrEnum):
    VISA = "visa"
    MASTERCARD = "mastercard"
    AMEX = "amex"
    DISCOVER = "discover"
    OTHER = "other"


class FailureReason(StrEnum):
    DECLINED = "declined"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    EXPIRED_CARD = "expired_card"
    # The charge never reached the processor.
    NOT_PROCESSED = "not_processed"


class RefundResult(StrEnum):
    SUCCEEDED = "succeeded"
    # Final. The refund becomes due at the front desk.
    REJECTED = "rejected"
    # The charge has not settled yet, or the processor is still working on the refund.
    RETRY_LATER = "retry_later"


class MissingCharge(StrEnum):
    """The results of a search that returned no charge."""

    # The search covers the time of the request, so the processor never received it.
    NOT_FOUND = "not_found"
    # The processor's search can still be lagging behind the request.
    NOT_KNOWN_YET = "not_known_yet"


@dataclass(frozen=True, kw_only=True)
class CardDetails:
    number: str = field(repr=False)
    security_code: str = field(repr=False)
    exp_month: int
    exp_year: int
    postal_code: str | None = field(default=None, repr=False)


@dataclass(frozen=True, kw_only=True)
class TokenizedCard:
    token: str
    brand: CardBrand


@dataclass(frozen=True)
class SuccessfulCharge:
    charge_id: str


@dataclass(frozen=True)
class FailedCharge:
    reason: FailureReason


ChargeResult = SuccessfulCharge | FailedCharge


class CardRejectedError(Exception):
    """The processor refused to tokenize the card."""


@runtime_checkable
class PaymentGateway(Protocol):
    # The PROTOCOL_VERSION that the adapter was written for, as a literal.
    protocol_version: int

    async def tokenize_card(self, card: CardDetails) -> TokenizedCard:
        """Return a new reusable token for `card`, or raise CardRejectedError."""

    async def charge_card(
        self,
        *,
        reference: str,
        token: str,
        amount_cents: int,
        currency: str,
        is_merchant_initiated: bool,
    ) -> ChargeResult:
        """Charge `token`. A duplicate `reference` returns the first result and charges nothing.

        `is_merchant_initiated` is true when the cardholder is not present.
        """

    async def find_charge(
        self, *, reference: str, requested_at: datetime
    ) -> ChargeResult | MissingCharge:
        """Return the result for `reference`, which was sent no later than `requested_at`."""

    async def refund_charge(
        self, *, reference: str, charge_id: str, amount_cents: int
    ) -> RefundResult:
        """Refund part or all of a charge. `reference` is the processor's idempotency key."""

    async def find_refund(self, *, reference: str, charge_id: str) -> RefundResult | None:
        """Return the result for `reference`, even after its idempotency key has expired.

        Return None when the charge has no such refund.
        """

    async def delete_token(self, token: str) -> None:
        """Make `token` unusable for new charges. Deleting it again is not an error."""
