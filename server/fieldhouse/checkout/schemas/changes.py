from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fieldhouse.billing.invoices import MAX_AMOUNT_CENTS
from fieldhouse.billing.schemas.payments import PaymentSummary
from fieldhouse.checkout.schemas.requests import PersonReference
from fieldhouse.core.schemas import ResponseModel
from fieldhouse.registrations.schemas.registrations import RegistrationResponse
from fieldhouse.search.schemas.offerings import MeetingPattern


class TransferCreate(PersonReference):
    # The id of the program to move to.
    ref_id: UUID
    # The option's `differenceCents`. Any other difference is refused with `price_changed`.
    expected_difference_cents: Annotated[int, Field(ge=-MAX_AMOUNT_CENTS, le=MAX_AMOUNT_CENTS)]
    card_id: UUID | None = None


class TransferOption(ResponseModel):
    ref_id: UUID
    title: str
    # The title without that of the group.
    label: str
    starts_at: datetime
    ends_at: datetime
    meeting_patterns: list[MeetingPattern]
    # Null when the person can move there.
    disabled_reason: str | None
    # The change in the household's total, which is negative for a credit.
    difference_cents: int
    # What a card pays at once.
    charge_cents: int
    refund_cents: int
    # What remains to pay for the new spot.
    balance_cents: int
    balance_due_date: date


class TransferOptions(ResponseModel):
    options: list[TransferOption]


class TransferResult(ResponseModel):
    source: RegistrationResponse
    # Null when the charge failed, which leaves the person in `source`.
    target: RegistrationResponse | None
    payment: PaymentSummary | None


class TicketReturnQuote(ResponseModel):
    credit_cents: int
    # The part of `credit_cents` that exceeds the unpaid balance.
    refund_cents: int
