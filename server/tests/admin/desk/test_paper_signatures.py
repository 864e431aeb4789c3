import pytest
from sqlalchemy import select

from dev.factories.checkout import create_desk_registration
from dev.factories.forms import build_question, create_required_form
from fieldhouse.catalog.form_models import QuestionType
from fieldhouse.registrations.models import FormSignature
from tests.support.admin import read_errors, read_text

SIGNATURE = {"signed_name": "Dana Whitfield", "answer_swims": "No"}


@pytest.fixture
async def path(session, program, ava):
    question = build_question("swims", QuestionType.YES_NO, is_required=True)
    await create_required_form(session, program, questions=[question])
    registration = await create_desk_registration(session, program, [ava])
    return f"/admin/registrations/{registration.id}/paper-signature"


async def test_paper_signature_stores_the_answers_and_the_clerk(
    session, admin_client, admin_account, path
):
    await admin_client.submit_form(path, SIGNATURE)

    signature = await session.scalar(select(FormSignature))
    assert (signature.answers, signature.clerk_id) == ({"swims": False}, admin_account.id)


async def test_paper_signature_completes_the_roster_s_forms(admin_client, program, path):
    await admin_client.submit_form(path, SIGNATURE)

    roster = await admin_client.get(f"/admin/rosters/details/{program.id}")
    assert "Forms missing" not in read_text(roster)


async def test_required_question_needs_an_answer(admin_client, path):
    response = await admin_client.submit_form(path, {"signed_name": "Dana Whitfield"})

    assert read_errors(response) == ["This is required."]


async def test_signed_form_is_not_signed_again(session, admin_client, path):
    await admin_client.submit_form(path, SIGNATURE)

    await admin_client.submit_form(path, SIGNATURE | {"signed_name": "Marcus Whitfield"})

    assert (await session.scalars(select(FormSignature.signed_name))).all() == ["Dana Whitfield"]
