from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, PlainValidator, StringConstraints, TypeAdapter

from fieldhouse.billing.invoices import MAX_AMOUNT_CENTS
from fieldhouse.core.i18n import _
from fieldhouse.core.schemas import (
    BoundedDate,
    InvalidValueError,
    Name,
    RequestModel,
    Text,
)
from fieldhouse.health.schemas import HealthRecordUpdate
from fieldhouse.registrations.order_rules import MAX_TICKETS_PER_PERSON

MAX_PARTICIPANTS = 20
MAX_ORDER_ITEMS = 30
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
    # Whether people who already have tickets for this event get more.
    is_additional: bool = False


def _reject_duplicate_offerings(items: list[RegistrationCreate]) -> list[RegistrationCreate]:
    if len({item.ref_id for item in items}) < len(items):
        raise InvalidValueError(_("Choose each activity only once."))
    return items


class OrderCreate(RequestModel):
    items: Annotated[
        list[RegistrationCreate],
        Field(min_length=1, max_length=MAX_ORDER_ITEMS),
        AfterValidator(_reject_duplicate_offerings),
    ]
    # Whether a program whose registration opens later is saved as a draft.
    plan_if_not_open: bool = False


class ExpectedItems(RequestModel):
    # The order's drafts, holds and offers as the member saw them. If someone has changed them
    # since, the request gets `edit_conflict`. Without it, the request is unconditional.
    expected_items: (
        Annotated[list[RegistrationCreate], Field(max_length=MAX_ORDER_ITEMS)] | None
    ) = None


class ParticipantsEdit(ParticipantsUpdate, ExpectedItems):
    pass


class OrderUpdate(OrderCreate, ExpectedItems):
    pass


ExtraIds = Annotated[list[UUID], Field(max_length=50)]


class ExtraSelection(PersonReference):
    registration_id: UUID
    extra_ids: ExtraIds
    # The participant's extras as the member saw them. Other current ones give `edit_conflict`.
    expected_extra_ids: ExtraIds | None = None


class ExtrasUpdate(RequestModel):
    selections: Annotated[
        list[ExtraSelection], Field(max_length=MAX_ORDER_ITEMS * MAX_PARTICIPANTS)
    ]


class PromoCodeUpdate(RequestModel):
    promo_code: Name | None
    # The code that the member saw, or null for none. Another current one gives `edit_conflict`.
    # If it is omitted, the request is unconditional.
    expected_promo_code: Name | None = None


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

    @property
    def has_edits(self) -> bool:
        return bool(self.model_dump(exclude={"person_id", "version"}, exclude_none=True))


class HealthConfirmationInput(RequestModel):
    participants: Annotated[
        list[ParticipantHealthInput],
        Field(min_length=1, max_length=MAX_PARTICIPANTS),
        AfterValidator(_reject_duplicate_persons),
    ]


class InstallmentInput(RequestModel):
    due_date: BoundedDate
    amount_cents: Annotated[int, Field(ge=1, le=MAX_AMOUNT_CENTS)]


class CheckoutRequest(RequestModel):
    # The total that the member saw. Any other total is refused with `price_changed`.
    expected_total_cents: Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS)]
    card_id: UUID | None = None
    # To pay the deposit only: the installments of the state's `deposit`, which the member has
    # agreed to have charged to the card. Any other schedule is refused with `price_changed`.
    autopay_installments: list[InstallmentInput] = Field(default=[], max_length=MAX_ORDER_ITEMS)


class CancellationRequest(RequestModel):
    registration_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PARTICIPANTS)]
