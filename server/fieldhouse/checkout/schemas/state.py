from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from fieldhouse.billing.models import LineType
from fieldhouse.billing.schemas.payments import PaymentSummary
from fieldhouse.catalog.form_models import QuestionType
from fieldhouse.checkout.steps import CheckoutStep
from fieldhouse.core.schemas import ResponseModel
from fieldhouse.health.schemas import HealthRecordResponse
from fieldhouse.households.schemas import PersonSummary
from fieldhouse.registrations.schemas.registrations import ParticipantResponse, RegistrationResponse
from fieldhouse.registrations.wizard_steps import WizardStep


class PaymentMode(StrEnum):
    FREE = "free"
    CARD = "card"
    FRONT_DESK = "front_desk"


class FormQuestion(ResponseModel):
    id: str
    type: QuestionType
    label: str
    is_required: bool
    options: list[str]


class SignatureResponse(ResponseModel):
    id: UUID
    # An earlier registration's id when the signature of an annual form is reused.
    registration_id: UUID
    person_id: UUID
    form_id: UUID
    answers: dict[str, str | bool]
    signed_name: str
    signed_at: datetime


class FormContent(ResponseModel):
    form_id: UUID
    version: int
    title: str
    body: str
    is_annual: bool
    questions: list[FormQuestion]


class ParticipantForm(FormContent):
    # Null while the form is unsigned.
    signature: SignatureResponse | None
    # The answers that were last given for this person, to prefill the form.
    last_answers: dict[str, str | bool]


class SignedForm(FormContent):
    person: PersonSummary
    signature: SignatureResponse


class SignedForms(ResponseModel):
    forms: list[SignedForm]


class CheckoutParticipant(ParticipantResponse):
    # The price of the person's spots in all items, before `adjustments`.
    amount_cents: int
    forms: list[ParticipantForm]
    # Null for an event, which asks for no health details.
    health: HealthRecordResponse | None
    is_health_confirmed: bool


class ProgramExtra(ResponseModel):
    id: UUID
    name: str
    price_cents: int


class ChosenExtras(ResponseModel):
    person_id: UUID
    extra_ids: list[UUID]


class CheckoutItem(ResponseModel):
    registration_id: UUID
    # Whether it adds to tickets that its people already have.
    is_additional: bool
    extras: list[ProgramExtra]
    participants: list[ChosenExtras]


class PriceAdjustment(ResponseModel):
    """One extra or discount of one person, summed over `item_count` items."""

    type: LineType
    label: str
    person_id: UUID
    item_count: int
    # Negative for a discount.
    amount_cents: int


class InstallmentResponse(ResponseModel):
    due_date: date
    amount_cents: int


class DepositOption(ResponseModel):
    # What checkout charges, including the full price of the items without a deposit.
    deposit_cents: int
    installments: list[InstallmentResponse]


class CheckoutState(ResponseModel):
    # Null for a class booking.
    order_id: UUID | None
    # The registration that the request named. For a route under /orders, the first unfinished one.
    registration: RegistrationResponse
    # `registration` and the rest of the order that has not ended, by start time.
    registrations: list[RegistrationResponse]
    # Those of `registrations` that the fields below describe. They share one status.
    items: list[CheckoutItem]
    step: CheckoutStep
    steps: list[WizardStep]
    participants: list[CheckoutParticipant]
    # The price of one spot of the first item.
    unit_price_cents: int
    adjustments: list[PriceAdjustment]
    promo_code: str | None
    total_cents: int
    # Null when everything is due at checkout.
    deposit: DepositOption | None
    payment_mode: PaymentMode
    hold_expires_at: datetime | None
    # Set while the items are a plan that waits for registration to open.
    opens_at: datetime | None
    # Lets the app count down correctly on a phone whose clock is wrong.
    server_time: datetime


class UnavailableItem(ResponseModel):
    ref_id: UUID
    title: str
    # With `full`, the item can be ordered again with `joinWaitlist`.
    code: str
    message: str


class OrderResult(CheckoutState):
    unavailable: list[UnavailableItem]


class RegistrationWithCheckout(RegistrationResponse):
    checkout: CheckoutState


class CheckoutResult(ResponseModel):
    registration: RegistrationResponse
    checkout: CheckoutState
    # Null when no card was charged.
    payment: PaymentSummary | None
