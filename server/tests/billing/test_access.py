from dev.factories.billing import create_card, create_card_payment, create_open_invoice
from fieldhouse.households.models import MembershipStatus


async def test_other_household_cannot_read_invoice(create_client, other_head, invoice):
    response = await create_client(other_head).get(f"/invoices/{invoice.id}")

    assert response.status_code == 404


async def test_other_household_cannot_read_payment(
    session, create_client, gateway, other_head, invoice, card
):
    payment = await create_card_payment(session, gateway, invoice, card)

    response = await create_client(other_head).get(f"/payments/{payment.id}")

    assert response.status_code == 404


async def test_other_household_cannot_pay_invoice(
    session, create_client, other_head, invoice, post_payment
):
    card = await create_card(session, other_head)

    response = await post_payment(create_client(other_head), [invoice], card)

    assert response.status_code == 404


async def test_other_household_cannot_remove_card(create_client, other_head, card):
    response = await create_client(other_head).delete(f"/cards/{card.id}")

    assert response.status_code == 404


async def test_head_cannot_charge_card_of_spouse(session, client, spouse, invoice, post_payment):
    response = await post_payment(client, [invoice], await create_card(session, spouse))

    assert response.status_code == 404


async def test_head_does_not_see_card_of_spouse(session, client, spouse):
    await create_card(session, spouse)

    assert (await client.get("/cards")).json() == []


async def test_head_sees_invoice_of_spouse(session, client, spouse):
    invoice = await create_open_invoice(session, spouse)

    assert (await client.get(f"/invoices/{invoice.id}")).status_code == 200


async def test_spouse_lists_only_own_invoices(session, create_client, spouse, invoice):
    own_invoice = await create_open_invoice(session, spouse)

    response = await create_client(spouse).get("/invoices")

    assert [item["number"] for item in response.json()["items"]] == [own_invoice.number]


async def test_spouse_does_not_see_payments_of_head(
    session, create_client, gateway, spouse, invoice, card
):
    await create_card_payment(session, gateway, invoice, card)

    assert (await create_client(spouse).get("/payments")).json()["items"] == []


async def test_draft_cannot_be_paid_directly(session, client, head, card, post_payment):
    draft = await create_open_invoice(session, head, is_draft=True)

    assert (await post_payment(client, [draft], card)).status_code == 404


async def test_inactive_household_can_pay(client, household, invoice, card, post_payment):
    household.membership_status = MembershipStatus.EXPIRED

    response = await post_payment(client, [invoice], card)

    assert response.json()["status"] == "succeeded"
