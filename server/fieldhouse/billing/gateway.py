"""The protocol that an operator's adapter for a card processor implements.

tests/billing/test_gateway_contract.py defines the required behavior. Any exception that the
protocol does not name means that the outcome of the call is unknown.
"""

from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol, runtime_checkable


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
    REJECTED = "rejected"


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
    async def tokenize_card(self, card: CardDetails) -> TokenizedCard:
        """Return a new reusable token for `card`, or raise CardRejectedError."""

    async def charge_card(
        self, *, reference: str, token: str, amount_cents: int, currency: str
    ) -> ChargeResult:
        """Charge `token`. A duplicate `reference` returns the first result and charges nothing."""

    async def find_charge(self, reference: str) -> ChargeResult | None:
        """Return the result for `reference`, or None when the processor never received it."""

    async def refund_charge(
        self, *, reference: str, charge_id: str, amount_cents: int
    ) -> RefundResult:
        """Refund part or all of a charge. A duplicate `reference` refunds nothing more."""

    async def delete_token(self, token: str) -> None:
        """Make `token` unusable for new charges. Deleting it again is not an error."""
