import pytest

from dev.factories.forms import build_question, create_form
from fieldhouse.catalog.form_models import QuestionType
from fieldhouse.catalog.forms import publish_form_version
from fieldhouse.catalog.models import OfferingForm
from fieldhouse.registrations.requirements import load_roster_forms
from tests.support.checkout import get_checkout, post_signature, put_health
from tests.support.errors import get_error
from tests.support.orders import build_item, get_reference, pay_order, post_order, put_order

QUESTION = build_question("swims", QuestionType.YES_NO, "Can your child swim?")


@pytest.fixture
async def form(session, branch, weeks):
    form = await create_form(session, branch, body="First text", questions=[QUESTION])
    session.add_all(OfferingForm(offering_id=week.id, form_id=form.id) for week in weeks)
    return form


@pytest.fixture
async def signed_order(client, weeks, form, ava):
    order = (await post_order(client, build_item(weeks[0], ava), build_item(weeks[1], ava))).json()
    await post_signature(client, get_reference(order), ava, form, answers={"swims": True})
    await put_health(client, get_reference(order), ava)
    return order


async def test_shared_form_is_listed_once_for_a_child(signed_order):
    assert len(signed_order["participants"][0]["forms"]) == 1


async def test_one_signature_completes_every_week(session, weeks, signed_order, ava):
    assert (await load_roster_forms(session, weeks[1].id)).is_complete(ava.id)


async def test_exchanged_week_needs_no_new_signature(client, weeks, signed_order, ava):
    response = await put_order(client, signed_order, build_item(weeks[2], ava))

    assert response.json()["step"] == "review"


async def test_unsigned_child_in_another_item_blocks_payment(
    client, weeks, signed_order, ava, theo, card
):
    order = (
        await put_order(client, signed_order, build_item(weeks[0], ava), build_item(weeks[1], theo))
    ).json()

    assert get_error(await pay_order(client, order, card)) == (409, "forms_unsigned")


async def test_later_order_is_prefilled_but_unsigned(client, weeks, signed_order, ava, theo):
    order = (await post_order(client, build_item(weeks[2], ava, theo))).json()

    forms = [participant["forms"][0] for participant in order["participants"]]
    assert [(item["lastAnswers"], item["signature"]) for item in forms] == [
        ({"swims": True}, None),
        ({}, None),
    ]


async def test_reworded_question_is_not_prefilled(session, client, form, signed_order):
    question = QUESTION | {"label": "Does your child need a life jacket?"}
    await publish_form_version(session, form_id=form.id, body="First text", questions=[question])

    state = await get_checkout(client, get_reference(signed_order))

    assert state["participants"][0]["forms"][0]["lastAnswers"] == {}


async def test_signed_form_is_read_as_it_was_signed(session, client, form, signed_order):
    await publish_form_version(session, form_id=form.id, body="Second text", questions=[])

    response = await client.get(
        f"/registrations/{get_reference(signed_order, 1).id}/form-responses"
    )

    [signed_form] = response.json()["forms"]
    assert (signed_form["body"], signed_form["signature"]["answers"]) == (
        "First text",
        {"swims": True},
    )


async def test_write_returns_the_state_when_the_client_prefers_it(client, weeks, ava):
    order = (await post_order(client, build_item(weeks[0], ava))).json()

    response = await client.put(
        f"/registrations/{get_reference(order).id}/health",
        json={"participants": [{"personId": str(ava.id)}]},
        headers={"Prefer": "return=representation"},
    )

    assert response.json()["step"] == "review"
