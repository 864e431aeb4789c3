"""WebSocket messages that announce a changed record."""

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.billing import create_open_invoice
from dev.factories.catalog import create_program
from dev.factories.checkout import create_hold
from dev.factories.forms import create_required_form
from dev.factories.pricing import build_extra, create_promo_code
from dev.factories.registrations import create_registration
from fieldhouse.billing.card_payments import charge_invoices
from fieldhouse.billing.models import RevenueCategory
from tests.support.attendance import build_mark, sync_marks
from tests.support.checkout import post_signature, put_health
from tests.support.live_connection import receive_message


async def test_colleagues_mark_announces_the_changed_roster(
    session, branch, connect_user, volunteer, staff_client, ava
):
    occurrence = await create_staffed_occurrence(
        session, branch, assignees=[volunteer], persons=[ava]
    )
    websocket = await connect_user(volunteer)

    await sync_marks(staff_client, build_mark(occurrence, ava))

    message = await receive_message(websocket)
    assert (message["type"], message["sessionId"]) == ("roster_changed", str(occurrence.id))


async def test_parents_new_phone_announces_the_changed_sheets(
    session, branch, connect_user, volunteer, client, ava
):
    await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
    websocket = await connect_user(volunteer)

    await client.put("/me/phone", json={"phone": "312 555 0111"})

    assert (await receive_message(websocket))["type"] == "safety_sheets_changed"


async def test_do_not_release_entry_announces_the_changed_sheets(
    session, branch, connect_user, volunteer, client, ava
):
    await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
    websocket = await connect_user(volunteer)

    await client.post(f"/persons/{ava.id}/pickup-restrictions", json={"name": "Victor Castillo"})

    assert (await receive_message(websocket))["type"] == "safety_sheets_changed"


async def test_health_edit_in_the_wizard_announces_the_changed_sheets(
    session, branch, connect_user, volunteer, client, head, ava
):
    await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
    hold = await create_hold(session, await create_program(session, branch), head, [ava])
    websocket = await connect_user(volunteer)

    await put_health(client, hold, ava, allergies=["Peanuts"])

    assert (await receive_message(websocket))["type"] == "safety_sheets_changed"


async def test_annual_form_of_a_hold_announces_the_changed_sheets(
    session, branch, connect_user, volunteer, client, head, ava
):
    await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
    program = await create_program(session, branch)
    form = await create_required_form(session, program, is_annual=True)
    hold = await create_hold(session, program, head, [ava])
    websocket = await connect_user(volunteer)

    await post_signature(client, hold, ava, form, signedName="Marcus Whitfield")

    assert (await receive_message(websocket))["type"] == "safety_sheets_changed"


async def test_form_of_a_confirmed_registration_announces_the_changed_sheets(
    session, branch, connect_user, volunteer, client, ava
):
    await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
    program = await create_program(session, branch)
    form = await create_required_form(session, program)
    registration = await create_registration(session, program, [ava])
    websocket = await connect_user(volunteer)

    await post_signature(client, registration, ava, form)

    assert (await receive_message(websocket))["type"] == "safety_sheets_changed"


async def test_new_extra_announces_the_changed_order(
    session, branch, connect_user, spouse, client, head, ava
):
    extra = build_extra()
    program = await create_program(session, branch, extras=[extra])
    hold = await create_hold(session, program, head, [ava])
    websocket = await connect_user(spouse)
    selection = {"registrationId": str(hold.id), "personId": str(ava.id), "extraIds": [extra["id"]]}

    await client.put(f"/orders/{hold.order_id}/extras", json={"selections": [selection]})

    assert (await receive_message(websocket))["type"] == "order_changed"


async def test_new_promo_code_announces_the_changed_order(
    session, branch, connect_user, spouse, client, head, ava
):
    promo_code = await create_promo_code(session, branch)
    hold = await create_hold(session, await create_program(session, branch), head, [ava])
    websocket = await connect_user(spouse)

    await client.put(f"/orders/{hold.order_id}/promo-code", json={"promoCode": promo_code.code})

    assert (await receive_message(websocket))["type"] == "order_changed"


async def test_dues_payment_is_announced_to_the_spouse(
    session, gateway, connect_user, spouse, head, card
):
    dues = await create_open_invoice(session, head, revenue_category=RevenueCategory.MEMBERSHIPS)
    websocket = await connect_user(spouse)

    await charge_invoices(
        session, gateway, invoices=[dues], card=card, amount_cents=dues.balance_cents
    )

    assert (await receive_message(websocket))["type"] == "dues_settled"
