"""Signing of a registration's forms."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.forms import find_answer_errors
from fieldhouse.catalog.models import FormVersion
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import FormSignature, Registration
from fieldhouse.registrations.requirements import RequiredForms, load_required_forms


@dataclass(frozen=True, kw_only=True)
class FormSubmission:
    person_id: UUID
    form_id: UUID
    # The version that the signer read.
    version: int
    answers: Mapping[str, str | bool]
    signed_name: str


async def record_signatures(
    session: AsyncSession,
    *,
    registration: Registration,
    user_id: UUID,
    submissions: Sequence[FormSubmission],
) -> None:
    """Store all of `submissions` or none. A duplicate is skipped; a correction adds a row."""
    if not registration.person_ids.issuperset(item.person_id for item in submissions):
        raise NotFoundError
    forms = await load_required_forms(session, registration)
    field_errors = {
        f"responses.{index}.answers.{question_id}": error
        for index, item in enumerate(submissions)
        for question_id, error in find_answer_errors(
            _get_version(forms, item), item.answers
        ).items()
    }
    if field_errors:
        raise InvalidInputError(field_errors)

    for submission in submissions:
        version = _get_version(forms, submission)
        signature = FormSignature(
            registration_id=registration.id,
            person_id=submission.person_id,
            form_version_id=version.id,
            answers=_filter_answers(version, submission.answers),
            signed_name=submission.signed_name,
            signed_by_user_id=user_id,
        )
        if not _is_duplicate(signature, forms.signatures.get((submission.person_id, version.id))):
            session.add(signature)


def _get_version(forms: RequiredForms, submission: FormSubmission) -> FormVersion:
    for version in forms.versions:
        if (version.form_id, version.version) == (submission.form_id, submission.version):
            return version
    raise ConflictError(
        "form_changed", _("The branch has updated a form. Please read and sign the new version.")
    )


def _filter_answers(
    version: FormVersion, answers: Mapping[str, str | bool]
) -> dict[str, str | bool]:
    """Drop empty answers and answers to questions that `version` does not have."""
    question_ids = {question["id"] for question in version.questions}
    return {key: answer for key, answer in answers.items() if key in question_ids and answer != ""}


def _is_duplicate(signature: FormSignature, previous: FormSignature | None) -> bool:
    return (
        previous is not None
        and previous.answers == signature.answers
        and previous.signed_name == signature.signed_name
    )
