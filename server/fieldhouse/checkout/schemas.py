from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, PlainValidator, StringConstraints, TypeAdapter

from fieldhouse.billing.invoices import MAX_AMOUNT_CENTS
from fieldhouse.billing.schemas.payments import PaymentSummary
from fieldhouse.catalog.models import QuestionType
from fieldhouse.core.i18n import _
from fieldhouse.core.schemas import InvalidValueError, Name, RequestModel, ResponseModel, Text
from fieldhouse.health.schemas import HealthRecordResponse, HealthRecordUpdate
from fieldhouse.registrations.schemas.registrations import ParticipantResponse, RegistrationResponse
from fieldhouse.registrations.wizard_steps import WizardStep

MAX_PARTICIPANTS = 20
MAX_TICKETS_PER_PERSON = 10
MAX_ANSWER_LENGTH = 500
MIN_SIGNATURE_LETTER_COUNT = 2

AnswerText = Annotated[Text, StringConstraints(max_length=MAX_ANSWER_LENGTH)]
_ANSWER_TEXT_ADAPTER = TypeAdapter(AnswerText)


def _validate_answer(value: object) -> str | bool:
    return value if isinstance(value, bool) else _ANSWER_TEXT_ADAPTER.validate_python(value)


# With a plain union, a validation error's `loc` would end in `str` or `bool`, not the question id.
Answer = Annotated[
    str | bool, PlainValidator(_validate_answer, json_schema_input_type=AnswerText | bool)
]


class PersonReference(RequestModel):
    person_id: UUID


def _reject_duplicate_persons(items: list[PersonReference]) -> list[PersonReference]:
    if len({item.person_id for item in items}) < len(items):
        raise InvalidValueError(_("Choose each person only once."))
    return items


class ParticipantRequest(PersonReference):
    quantity: Annotated[int, Field(ge=1, le=MAX_TICKETS_PER_PERSON)] = 1


class ParticipantsUpdate(RequestModel):
    participants: Annotated[
        list[ParticipantRequest],
        Field(min_length=1, max_length=MAX_PARTICIPANTS),
        AfterValidator(_reject_duplicate_persons),
    ]
    join_waitlist: bool = False

    @property
    def quantities(self) -> dict[UUID, int]:
        return {item.person_id: item.quantity for item in self.participants}


class RegistrationCreate(ParticipantsUpdate):
    # The id of the class, program or event.
    ref_id: UUID


def _validate_signed_name(name: str) -> str:
    if sum(character.isalpha() for character in name) < MIN_SIGNATURE_LETTER_COUNT:
        raise InvalidValueError(_("Type your full name to sign."))
    return name


class FormResponseInput(PersonReference):
    form_id: UUID
    version: Annotated[int, Field(ge=1, le=1_000_000)]
    # By question id: a boolean for yes_no, otherwise the text or the chosen option.
    answers: Annotated[dict[str, Answer], Field(max_length=100)]
    signed_name: Annotated[Name, AfterValidator(_validate_signed_name)]


class FormResponsesCreate(RequestModel):
    responses: Annotated[list[FormResponseInput], Field(min_length=1, max_length=100)]


class ParticipantHealthInput(PersonReference, HealthRecordUpdate):
    """An omitted part is confirmed as it is stored."""


class HealthConfirmationInput(RequestModel):
    participants: Annotated[
        list[ParticipantHealthInput],
        Field(min_length=1, max_length=MAX_PARTICIPANTS),
        AfterValidator(_reject_duplicate_persons),
    ]


class CheckoutRequest(RequestModel):
    # The total that the member saw. A higher total is refused with `price_changed`.
    expected_total_cents: Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS)]
    card_id: UUID | None = None


class CancellationRequest(RequestModel):
    registration_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PARTICIPANTS)]


class CheckoutResult(ResponseModel):
    registration: RegistrationResponse
    # Null when no card was charged.
    payment: PaymentSummary | None


class CheckoutStep(StrEnum):
    """The first step that is not done, or the outcome when none is left."""

    PARTICIPANTS = "participants"
    FORMS = "forms"
    HEALTH = "health"
    REVIEW = "review"
    PROCESSING = "processing"
    CONFIRMED = "confirmed"
    WAITLISTED = "waitlisted"
    ENDED = "ended"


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


class ParticipantForm(ResponseModel):
    form_id: UUID
    version: int
    title: str
    body: str
    is_annual: bool
    questions: list[FormQuestion]
    # Null while the form is unsigned.
    signature: SignatureResponse | None


class CheckoutParticipant(ParticipantResponse):
    # The price of the participant's spots.
    amount_cents: int
    forms: list[ParticipantForm]
    # Null for an event, which asks for no health details.
    health: HealthRecordResponse | None
    is_health_confirmed: bool


class CheckoutState(ResponseModel):
    registration: RegistrationResponse
    step: CheckoutStep
    steps: list[WizardStep]
    participants: list[CheckoutParticipant]
    unit_price_cents: int
    total_cents: int
    payment_mode: PaymentMode
    hold_expires_at: datetime | None
    # Lets the app count down correctly on a phone whose clock is wrong.
    server_time: datetime
