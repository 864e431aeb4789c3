import pytest
from sqlalchemy import select

from dev.factories.forms import build_question, create_form
from fieldhouse.catalog.form_models import FormVersion, QuestionType
from tests.support.admin import read_errors, read_text

FORM_DATA = {
    "title": "Camp slip",
    "body": "I agree.",
    "questions-0-text": "Shirt size",
    "questions-0-answer_type": "choice",
    "questions-0-options": "Small\r\n\r\n Large \r\nSmall",
    "questions-0-is_required": "y",
}
QUESTION = build_question("size", QuestionType.CHOICE, "Shirt size", options=["Small", "Large"])


@pytest.fixture
async def form(session, branch):
    return await create_form(session, branch, body="I agree.", questions=[QUESTION])


async def edit_form(admin_client, form, overrides):
    return await admin_client.submit_form(f"/admin/forms/{form.id}/edit", FORM_DATA | overrides)


async def list_version_bodies(session):
    return list(await session.scalars(select(FormVersion.body).order_by(FormVersion.version)))


async def test_new_form_stores_typed_questions(session, admin_client, branch):
    await admin_client.submit_form("/admin/forms/new", FORM_DATA | {"branch_id": str(branch.id)})

    [question] = await session.scalar(select(FormVersion.questions))
    assert question == QUESTION | {"id": question["id"]}


async def test_new_text_publishes_a_version(session, admin_client, form):
    await edit_form(admin_client, form, {"body": "I fully agree."})

    assert await list_version_bodies(session) == ["I agree.", "I fully agree."]


async def test_new_title_publishes_no_version(session, admin_client, form):
    response = await edit_form(admin_client, form, {"title": "Permission slip"})

    assert response.status_code == 303
    assert await list_version_bodies(session) == ["I agree."]


async def test_earlier_version_stays_readable(admin_client, form):
    await edit_form(admin_client, form, {"body": "I fully agree."})

    response = await admin_client.get(f"/admin/forms/details/{form.id}?version=1")

    assert "Members no longer sign it. Text I agree." in read_text(response)


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        (
            {"questions-0-options": "Small"},
            "Give “Shirt size” at least two choices, of up to 100 characters each.",
        ),
        (
            {"questions-1-text": "Shirt size", "questions-1-answer_type": "text"},
            "Ask each question only once.",
        ),
        ({"questions-0-text": " "}, "This is required."),
    ],
)
async def test_invalid_question_is_refused(admin_client, form, overrides, expected):
    assert read_errors(await edit_form(admin_client, form, overrides)) == [expected]
