"""Signing of an order's forms. A signature is stored for each registration that needs it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import inspect
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.form_models import FormVersion
from fieldhouse.catalog.forms import find_answer_errors
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import FormSignature, Registration
from fieldhouse.registrations.requirements import (
    RequiredSignature,
    Requirements,
    load_requirements,
    record_health_confirmations,
)
from fieldhouse.registrations.views import AnyRegistration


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
    registrations: Sequence[AnyRegistration],
    user_id: UUID | None,
    submissions: Sequence[FormSubmission],
    clerk_id: UUID | None = None,
) -> Requirements:
    """Store all of `submissions` or none. A duplicate is skipped; a correction adds a row.

    A signature on paper has a `clerk_id` instead of a `user_id`. Return the requirements of
    `registrations` with the new signatures.
    """
    person_ids = {person_id for item in registrations for person_id in item.person_ids}
    if not person_ids.issuperset(item.person_id for item in submissions):
        raise NotFoundError
    requirements = await load_requirements(session, registrations)
    required_signatures = requirements.list_required_signatures(registrations)
    matches = [_match_submission(required_signatures, item) for item in submissions]
    field_errors = {
        f"responses.{index}.answers.{question_id}": error
        for index, item in enumerate(submissions)
        for question_id, error in find_answer_errors(
            matches[index][0].version, item.answers
        ).items()
    }
    if field_errors:
        raise InvalidInputError(field_errors)

    signatures = []
    for submission, matched_signatures in zip(submissions, matches, strict=True):
        for required in matched_signatures:
            signature = FormSignature(
                registration_id=required.registration_id,
                person_id=submission.person_id,
                form_version=required.version,
                answers=_filter_answers(required.version, submission.answers),
                signed_name=submission.signed_name,
                signed_by_user_id=user_id,
                clerk_id=clerk_id,
            )
            if not _is_duplicate(signature, requirements.find_signature(required)):
                signatures.append(signature)
    session.add_all(signatures)
    await session.flush()
    return replace(requirements, signatures=[*reversed(signatures), *requirements.signatures])


async def carry_over_requirements(
    session: AsyncSession, *, sources: Sequence[Registration], targets: Sequence[Registration]
) -> None:
    """Copy the signatures and health confirmations that `targets` lack and `sources` have."""
    requirements = await load_requirements(session, [*sources, *targets])
    for required in requirements.list_required_signatures(targets):
        candidates = (
            requirements.find_signature(replace(required, registration_id=item.id))
            for item in sources
        )
        signature = next(filter(None, candidates), None)
        if signature is not None and requirements.find_signature(required) is None:
            session.add(_copy_signature(signature, required.registration_id))
    confirmed_person_ids = {
        person_id for _registration_id, person_id in requirements.health_confirmations
    }
    if person_ids := requirements.list_unconfirmed_person_ids(targets) & confirmed_person_ids:
        await record_health_confirmations(session, registrations=targets, person_ids=person_ids)


def _copy_signature(signature: FormSignature, registration_id: UUID) -> FormSignature:
    names = set(inspect(FormSignature).columns.keys()) - {"id", "sequence", "registration_id"}
    return FormSignature(
        registration_id=registration_id, **{name: getattr(signature, name) for name in names}
    )


def _match_submission(
    required_signatures: Sequence[RequiredSignature], submission: FormSubmission
) -> list[RequiredSignature]:
    matches = [
        item
        for item in required_signatures
        if item.person_id == submission.person_id
        and (item.version.form_id, item.version.version) == (submission.form_id, submission.version)
    ]
    if matches:
        return matches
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
