"""Forms and their versions. A version never changes, because signatures refer to it."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.catalog.form_models import Form, FormVersion, Question, QuestionType
from fieldhouse.catalog.models import OfferingForm
from fieldhouse.core.database import match_any_id
from fieldhouse.core.i18n import LazyText, _

IS_CURRENT_VERSION = and_(Form.id == FormVersion.form_id, Form.version == FormVersion.version)
FORM_ORDER = (Form.is_annual.desc(), Form.title, Form.id)

_SELECT_CURRENT_VERSIONS = (
    select(FormVersion).join(Form, IS_CURRENT_VERSION).options(contains_eager(FormVersion.form))
)

# The current versions of the forms that the offerings in the parameter `offering_ids` require, each
# with the array of those among `offering_ids` that require it.
_IS_REQUIRED = and_(
    OfferingForm.form_id == Form.id, match_any_id(OfferingForm.offering_id, "offering_ids")
)
_SELECT_REQUIRED_VERSIONS = (
    _SELECT_CURRENT_VERSIONS.add_columns(
        select(func.array_agg(OfferingForm.offering_id)).where(_IS_REQUIRED).label("offering_ids")
    )
    .where(exists().where(_IS_REQUIRED))
    .order_by(*FORM_ORDER)
)


async def list_required_form_versions(
    session: AsyncSession, offering_id: UUID
) -> list[FormVersion]:
    """Return the current version of each form that the offering requires, with its form."""
    return list(await session.scalars(_SELECT_REQUIRED_VERSIONS, {"offering_ids": [offering_id]}))


async def list_form_versions_by_offering(
    session: AsyncSession, offering_ids: Collection[UUID]
) -> defaultdict[UUID, list[FormVersion]]:
    rows = await session.execute(_SELECT_REQUIRED_VERSIONS, {"offering_ids": list(offering_ids)})
    versions: defaultdict[UUID, list[FormVersion]] = defaultdict(list)
    for version, requiring_ids in rows:
        for offering_id in requiring_ids:
            versions[offering_id].append(version)
    return versions


async def find_current_form_version(session: AsyncSession, form_id: UUID) -> FormVersion | None:
    return await session.scalar(_SELECT_CURRENT_VERSIONS.where(Form.id == form_id))


async def publish_form_version(
    session: AsyncSession, *, form_id: UUID, body: str, questions: Sequence[Question]
) -> FormVersion:
    """Publish the form's next version, which everyone must sign again, unless nothing changed."""
    form = await session.get_one(
        Form, form_id, with_for_update={"key_share": True}, populate_existing=True
    )
    current = await find_current_form_version(session, form_id)
    if current is not None and current.body == body and current.questions == list(questions):
        return current
    form.version += 1
    version = FormVersion(form=form, version=form.version, body=body, questions=list(questions))
    session.add(version)
    await session.flush()
    return version


def find_answer_errors(
    questions: Sequence[Question], answers: Mapping[str, str | bool]
) -> dict[str, LazyText]:
    """Return an error for each missing or invalid answer, by question id."""
    return {
        question["id"]: error
        for question in questions
        if (error := _find_answer_error(question, answers.get(question["id"], "")))
    }


def _find_answer_error(question: Question, answer: str | bool) -> LazyText | None:
    if answer == "":
        return _("Please answer this question.") if question["is_required"] else None
    if question["type"] == QuestionType.YES_NO:
        return None if isinstance(answer, bool) else _("Answer yes or no.")
    if question["type"] == QuestionType.CHOICE:
        return None if answer in question["options"] else _("Choose one of the listed answers.")
    return None if isinstance(answer, str) else _("Type your answer.")
