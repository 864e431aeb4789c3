"""Signing of an order's forms. A signature is stored for each registration that needs it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.forms import find_answer_errors
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, InvalidInputError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import FormSignature, Registration
from fieldhouse.registrations.requirement_views import FormVersionView, SignatureView
from fieldhouse.registrations.requirements import (
    RequiredSignature,
    Requirements,
    load_requirements,
    record_health_confirmations,
)
from fieldhouse.registrations.views import AnyRegistration

# Without render_nulls, rows whose null columns differ would need separate statements.
_INSERT_SIGNATURE = insert(FormSignature).execution_options(render_nulls=True)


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
    requirements: Requirements | None = None,
) -> Requirements:
    """Store all of `submissions` or none. A duplicate is skipped; a correction adds a row.

    A signature on paper has a `clerk_id` instead of a `user_id`. Pass the `requirements` of
    `registrations` if they are already loaded. Return them with the new signatures.
    """
    person_ids = {person_id for item in registrations for person_id in item.person_ids}
    if not person_ids.issuperset(item.person_id for item in submissions):
        raise NotFoundError
    requirements = requirements or await load_requirements(session, registrations)
    required_signatures = requirements.list_required_signatures(registrations)
    matches = [_match_submission(required_signatures, item) for item in submissions]
    field_errors = {
        f"responses.{index}.answers.{question_id}": error
        for index, item in enumerate(submissions)
        for question_id, error in find_answer_errors(
            matches[index][0].version.questions, item.answers
        ).items()
    }
    if field_errors:
        raise InvalidInputError(field_errors)

    signatures = []
    for submission, matched_signatures in zip(submissions, matches, strict=True):
        for required in matched_signatures:
            signature = SignatureView(
                id=uuid4(),
                registration_id=required.registration_id,
                person_id=submission.person_id,
                form_version=required.version,
                answers=_filter_answers(required.version, submission.answers),
                signed_name=submission.signed_name,
                signed_by_user_id=user_id,
                signed_at=get_current_time(),
                clerk_id=clerk_id,
            )
            if not _is_duplicate(signature, requirements.find_signature(required)):
                signatures.append(signature)
    await _insert_signatures(session, signatures)
    return replace(requirements, signatures=[*reversed(signatures), *requirements.signatures])


async def carry_over_requirements(
    session: AsyncSession, *, sources: Sequence[Registration], targets: Sequence[Registration]
) -> None:
    """Copy the signatures and health confirmations that `targets` lack and `sources` have."""
    requirements = await load_requirements(session, [*sources, *targets])
    copies = []
    for required in requirements.list_required_signatures(targets):
        candidates = (
            requirements.find_signature(replace(required, registration_id=item.id))
            for item in sources
        )
        signature = next(filter(None, candidates), None)
        if signature is not None and requirements.find_signature(required) is None:
            copies.append(replace(signature, id=uuid4(), registration_id=required.registration_id))
    await _insert_signatures(session, copies)
    confirmed_person_ids = {
        person_id for _registration_id, person_id in requirements.health_confirmations
    }
    if person_ids := requirements.list_unconfirmed_person_ids(targets) & confirmed_person_ids:
        await record_health_confirmations(session, registrations=targets, person_ids=person_ids)


async def _insert_signatures(session: AsyncSession, signatures: Sequence[SignatureView]) -> None:
    rows = [
        {
            "id": item.id,
            "registration_id": item.registration_id,
            "person_id": item.person_id,
            "form_version_id": item.form_version.id,
            "answers": item.answers,
            "signed_name": item.signed_name,
            "signed_by_user_id": item.signed_by_user_id,
            "signed_at": item.signed_at,
            "clerk_id": item.clerk_id,
        }
        for item in signatures
    ]
    if rows:
        await session.execute(_INSERT_SIGNATURE, rows)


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
    version: FormVersionView, answers: Mapping[str, str | bool]
) -> dict[str, str | bool]:
    """Drop empty answers and answers to questions that `version` does not have."""
    question_ids = {question["id"] for question in version.questions}
    return {key: answer for key, answer in answers.items() if key in question_ids and answer != ""}


def _is_duplicate(signature: SignatureView, previous: SignatureView | None) -> bool:
    return (
        previous is not None
        and previous.answers == signature.answers
        and previous.signed_name == signature.signed_name
    )
