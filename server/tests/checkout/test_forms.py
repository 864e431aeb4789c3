from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.catalog import create_program
from dev.factories.checkout import create_hold
from dev.factories.forms import build_question, create_required_form
from dev.factories.registrations import create_registration
from fieldhouse.catalog.form_models import QuestionType
from fieldhouse.catalog.forms import publish_form_version
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.models import FormSignature
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.checkout import get_checkout, post_checkout, post_signature
from tests.support.errors import get_error

QUESTIONS = [
    build_question("photos", QuestionType.YES_NO),
    build_question("shirt", QuestionType.CHOICE, options=["Small", "Large"]),
    build_question("friend", QuestionType.TEXT, is_required=False),
]
ANSWERS = {"photos": False, "shirt": "Small"}


async def list_signatures(session):
    return list(await session.scalars(select(FormSignature).order_by(FormSignature.sequence)))


@pytest.fixture
async def form(session, program, hold):
    """A form that both participants of `hold` must sign."""
    return await create_required_form(session, program, body="Terms", questions=QUESTIONS)


async def test_checkout_is_refused_while_one_participant_has_not_signed(
    client, hold, form, ava, card
):
    await post_signature(client, hold, ava, form, answers=ANSWERS)

    response = await post_checkout(client, hold, card, total_cents=8000)

    assert get_error(response) == (409, "forms_unsigned")


async def test_state_shows_signed_and_owed_forms(client, hold, form, ava):
    await post_signature(client, hold, ava, form, answers=ANSWERS)

    state = await get_checkout(client, hold)

    [signed_form], [owed_form] = (participant["forms"] for participant in state["participants"])
    assert state["step"] == "forms"
    assert (signed_form["signature"]["answers"], owed_form["signature"]) == (ANSWERS, None)


async def test_signature_names_its_person_and_form(client, hold, form, ava):
    await post_signature(client, hold, ava, form, answers=ANSWERS)

    state = await get_checkout(client, hold)

    signature = state["participants"][0]["forms"][0]["signature"]
    assert (signature["personId"], signature["formId"]) == (str(ava.id), str(form.id))


async def test_signing_for_everyone_completes_the_step(client, hold, form, ava, theo):
    await post_signature(client, hold, ava, form, answers=ANSWERS)
    await post_signature(client, hold, theo, form, answers=ANSWERS)

    assert (await get_checkout(client, hold))["step"] == "review"


async def test_signature_records_the_signer_and_the_time(client, session, head, hold, form, ava):
    await post_signature(client, hold, ava, form, answers=ANSWERS)

    [signature] = await list_signatures(session)
    assert (signature.signed_by_user_id, signature.signed_name) == (head.id, "Dana Whitfield")
    assert signature.signed_at == get_current_time()


@pytest.mark.parametrize(
    ("question_id", "answer", "expected_message"),
    [
        ("shirt", "  ", "Please answer this question."),
        ("shirt", "Huge", "Choose one of the listed answers."),
        ("photos", "yes", "Answer yes or no."),
        ("friend", True, "Type your answer."),
        ("friend", "x" * 501, "Use 500 characters or fewer."),
        ("friend", "\x00", "This isn't a valid value."),
    ],
)
async def test_invalid_answer_is_reported_at_its_question(
    client, hold, form, ava, question_id, answer, expected_message
):
    answers = ANSWERS | {question_id: answer}

    error = (await post_signature(client, hold, ava, form, answers=answers)).json()

    assert error["fieldErrors"] == {f"responses.0.answers.{question_id}": expected_message}


async def test_answer_to_an_unknown_question_is_not_stored(client, session, hold, form, ava):
    await post_signature(client, hold, ava, form, answers=ANSWERS | {"\x00": "text"})

    assert [signature.answers for signature in await list_signatures(session)] == [ANSWERS]


async def test_duplicate_signature_is_stored_once(client, session, hold, form, ava):
    await post_signature(client, hold, ava, form, answers=ANSWERS)
    await post_signature(client, hold, ava, form, answers=ANSWERS)

    assert len(await list_signatures(session)) == 1


async def test_correction_keeps_the_first_signature(client, session, hold, form, ava):
    corrected_answers = ANSWERS | {"photos": True}
    await post_signature(client, hold, ava, form, answers=ANSWERS)

    await post_signature(client, hold, ava, form, answers=corrected_answers)

    signatures = await list_signatures(session)
    assert [signature.answers for signature in signatures] == [ANSWERS, corrected_answers]


async def test_signature_is_stored_after_the_hold_expired(client, session, clock, hold, form, ava):
    clock.shift(timedelta(minutes=20))

    await post_signature(client, hold, ava, form, answers=ANSWERS)

    assert len(await list_signatures(session)) == 1


async def test_signature_of_a_replaced_version_is_refused(client, session, hold, form, ava):
    await publish_form_version(session, form_id=form.id, body="New terms", questions=[])

    response = await post_signature(client, hold, ava, form, version=1, answers=ANSWERS)

    assert get_error(response) == (409, "form_changed")


async def test_publishing_unchanged_content_keeps_the_version(session, form):
    await publish_form_version(session, form_id=form.id, body="Terms", questions=QUESTIONS)

    assert form.version == 1


async def test_signing_for_a_non_participant_is_not_found(client, head, hold, form):
    response = await post_signature(client, hold, head.person, form, answers=ANSWERS)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("is_annual", "elapsed_days", "current_body", "expected_step"),
    [
        pytest.param(True, 364, "Terms", "health", id="annual form within a year"),
        pytest.param(True, 365, "Terms", "forms", id="annual form after a year"),
        pytest.param(True, 1, "New terms", "forms", id="annual form with a new version"),
        pytest.param(False, 1, "Terms", "forms", id="form that is not annual"),
    ],
)
async def test_only_a_current_annual_signature_covers_another_program(
    client,
    session,
    clock,
    branch,
    head,
    program,
    ava,
    is_annual,
    elapsed_days,
    current_body,
    expected_step,
):
    form = await create_required_form(session, program, body="Terms", is_annual=is_annual)
    await create_hold(session, program, head, [ava])
    clock.shift(timedelta(days=elapsed_days))
    await publish_form_version(session, form_id=form.id, body=current_body, questions=[])
    next_program = await create_program(session, branch, forms=[form])

    next_hold = await create_registration(
        session, next_program, [ava], status=RegistrationStatus.PENDING_PAYMENT
    )

    assert (await get_checkout(client, next_hold))["step"] == expected_step


@pytest.mark.parametrize(
    ("signed_name", "is_accepted"), [(".", False), ("x", False), ("123", False), ("李明", True)]
)
async def test_signature_needs_two_letters(client, hold, form, ava, signed_name, is_accepted):
    response = await post_signature(
        client, hold, ava, form, answers=ANSWERS, signedName=signed_name
    )

    assert response.is_success == is_accepted
