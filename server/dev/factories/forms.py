from collections.abc import Sequence
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.form_models import Form, Question, QuestionType
from fieldhouse.catalog.forms import list_required_form_versions, publish_form_version
from fieldhouse.catalog.models import Offering, OfferingForm
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.requirements import record_health_confirmations
from fieldhouse.registrations.signing import FormSubmission, record_signatures


def build_question(
    question_id: str,
    question_type: QuestionType,
    label: str = "Question",
    *,
    is_required: bool = True,
    options: Sequence[str] = (),
) -> Question:
    return Question(
        id=question_id,
        type=question_type,
        label=label,
        is_required=is_required,
        options=list(options),
    )


async def create_form(
    session: AsyncSession,
    branch: Branch,
    *,
    body: str = "I understand that physical activity carries a risk of injury.",
    questions: Sequence[Question] = (),
    **overrides: Any,
) -> Form:
    """Create a form and publish its first version."""
    defaults = {"branch": branch, "title": "Liability waiver"}
    form = await insert_record(session, Form, defaults | overrides)
    await publish_form_version(session, form_id=form.id, body=body, questions=questions)
    return form


async def create_required_form(session: AsyncSession, offering: Offering, **overrides: Any) -> Form:
    """Create a form that each participant of `offering` must sign."""
    branch = await session.get_one(Branch, offering.branch_id)
    form = await create_form(session, branch, **overrides)
    await insert_record(session, OfferingForm, {"offering_id": offering.id, "form_id": form.id})
    return form


async def complete_requirements(
    session: AsyncSession, registration: Registration, user: User
) -> None:
    """Sign every form as `user` and confirm everyone's health details."""
    signer = await session.get_one(Person, user.person_id)
    submissions = [
        FormSubmission(
            person_id=person_id,
            form_id=version.form_id,
            version=version.version,
            answers={item["id"]: _get_default_answer(item) for item in version.questions},
            signed_name=signer.full_name,
        )
        for version in await list_required_form_versions(session, registration.offering_id)
        for person_id in registration.person_ids
    ]
    await record_signatures(
        session, registrations=[registration], user_id=user.id, submissions=submissions
    )
    await record_health_confirmations(
        session, registrations=[registration], person_ids=registration.person_ids
    )


def _get_default_answer(question: Question) -> str | bool:
    if question["type"] == QuestionType.YES_NO:
        return True
    if question["type"] == QuestionType.CHOICE:
        return question["options"][0]
    return "None" if question["is_required"] else ""
