"""A form that was signed on paper. The query parameters `person` and `form` select it."""

from typing import Any

from starlette.datastructures import FormData
from starlette.responses import Response
from wtforms import Field, Form, RadioField

from fieldhouse.admin.core.fields import TextField, create_validators
from fieldhouse.admin.core.flash_messages import Tone, add_flash_message
from fieldhouse.admin.core.record_pages import RecordAction
from fieldhouse.admin.core.rendering import redirect_to
from fieldhouse.admin.registrations.signed_forms import FormStatus, list_form_statuses
from fieldhouse.catalog.form_models import Question, QuestionType
from fieldhouse.checkout.schemas.requests import MAX_ANSWER_LENGTH
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.signing import FormSubmission, record_signatures
from fieldhouse.registrations.states import RegistrationState


class PaperSignatureForm(Form):
    """RecordPaperSignature adds a field for each question."""

    signed_name = TextField("Signed by", description="The name as it is on the paper.")


def _get_field_name(question: Question) -> str:
    return f"answer_{question['id']}"


def _create_answer_field(question: Question) -> Field:
    label, is_required = question["label"], question["is_required"]
    if question["type"] == QuestionType.TEXT:
        return TextField(label, max_length=MAX_ANSWER_LENGTH, is_required=is_required)
    choices: list[Any] = question["options"] or ["Yes", "No"]
    return RadioField(label, create_validators(is_required), choices=choices)


def _read_answer(form: Form, question: Question) -> str | bool:
    answer: str = form[_get_field_name(question)].data or ""
    return answer == "Yes" if answer and question["type"] == QuestionType.YES_NO else answer


class RecordPaperSignature(RecordAction[Registration, PaperSignatureForm]):
    slug = "paper-signature"
    label = "Record paper signature"
    form_class = PaperSignatureForm
    success_message = "Signature recorded."
    is_in_header = False
    unsigned_form: FormStatus

    def is_available(self) -> bool:
        return self.record.state is RegistrationState.CONFIRMED

    def get_description(self) -> str:
        return (
            f"{self.unsigned_form.form_version.form} for {self.unsigned_form.person}. "
            "Copy the answers from the signed paper, and keep it on file."
        )

    async def handle_request(self) -> Response:
        unsigned_form = await self._find_unsigned_form()
        if unsigned_form is None:
            add_flash_message(self.context.request, "That form needs no signature.", Tone.WARNING)
            return redirect_to(self.return_url)
        self.unsigned_form = unsigned_form
        return await super().handle_request()

    async def create_form(self, form_data: FormData | None) -> PaperSignatureForm:
        class FormWithAnswers(PaperSignatureForm):
            pass

        for question in self.unsigned_form.form_version.questions:
            setattr(FormWithAnswers, _get_field_name(question), _create_answer_field(question))
        return FormWithAnswers(form_data)

    async def roll_back(self) -> None:
        await super().roll_back()
        self.unsigned_form = await self._find_unsigned_form() or self.unsigned_form

    async def submit(self, form: PaperSignatureForm) -> None:
        version = self.unsigned_form.form_version
        submission = FormSubmission(
            person_id=self.unsigned_form.person.id,
            form_id=version.form_id,
            version=version.version,
            answers={item["id"]: _read_answer(form, item) for item in version.questions},
            signed_name=form.signed_name.data,
        )
        await record_signatures(
            self.session,
            registrations=[self.record],
            user_id=None,
            clerk_id=self.context.account.id,
            submissions=[submission],
        )

    async def _find_unsigned_form(self) -> FormStatus | None:
        parameters = self.context.request.query_params
        for status in await list_form_statuses(self.session, self.record):
            is_person = parameters.get("person") in (None, str(status.person.id))
            is_form = parameters.get("form") in (None, str(status.form_version.id))
            if status.signature is None and is_person and is_form:
                return status
        return None
