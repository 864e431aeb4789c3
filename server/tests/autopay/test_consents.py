from uuid import UUID

from dev.factories.billing import create_card, create_card_payment, create_purchase_consent
from fieldhouse.billing.models import Card
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts


def put_card(client, path, card):
    return client.put(path, json={"cardId": str(card.id)})


async def get_purchase(client):
    [purchase] = (await client.get("/autopay")).json()["purchases"]
    return purchase


async def test_autopay_lists_each_charge_with_its_date(client, consent):
    [installment] = (await get_purchase(client))["installments"]

    assert (installment["status"], installment["date"]) == ("scheduled", "2027-01-20")


async def test_new_card_serves_autopay_after_its_deposit_is_paid(session, client, gateway, invoice):
    body = {"number": "5555555555554444", "expMonth": 8, "expYear": 2029, "securityCode": "123"}
    response = await client.post("/cards", json=body | {"shouldSave": False})
    card = await session.get(Card, UUID(response.json()["id"]))
    await create_purchase_consent(session, card, invoice)

    await create_card_payment(session, gateway, invoice, card, amount_cents=2500)

    assert (await get_purchase(client))["card"]["last4"] == "4444"


async def test_turning_autopay_off_stops_an_announced_charge(client, gateway, consent, run_on_days):
    await run_on_days(17)
    await client.delete(f"/autopay/consents/{consent.id}")

    await run_on_days(20)

    assert list_charged_amounts(gateway) == []


async def test_autopay_that_is_turned_on_again_gets_a_new_notice_period(
    client, card, consent, run_on_days
):
    await run_on_days(17)
    await client.delete(f"/autopay/consents/{consent.id}")
    await run_on_days(22)

    await put_card(client, f"/autopay/consents/{consent.id}", card)

    assert (await get_purchase(client))["installments"][0]["date"] == "2027-01-25"


async def test_removed_card_is_not_replaced_by_another(
    session, client, gateway, head, card, consent, run_on_days
):
    await create_card(session, head, number="5555555555554444")
    await run_on_days(17)
    (await client.delete(f"/cards/{card.id}")).raise_for_status()

    await run_on_days(20)

    assert list_charged_amounts(gateway) == []


async def test_purged_card_leaves_autopay_off(client, card, consent, run_job):
    await client.delete(f"/cards/{card.id}")

    await run_job("purge_cards")

    assert (await get_purchase(client))["card"] is None


async def test_head_turns_on_autopay_for_dues(client, card):
    response = await put_card(client, "/autopay/dues", card)

    assert response.json()["dues"]["card"]["id"] == str(card.id)


async def test_duplicate_dues_consent_returns_the_same_consent(client, card):
    first_response = await put_card(client, "/autopay/dues", card)

    assert (await put_card(client, "/autopay/dues", card)).json() == first_response.json()


async def test_other_adult_cannot_consent_for_dues(session, create_client, spouse):
    card = await create_card(session, spouse)

    response = await put_card(create_client(spouse), "/autopay/dues", card)

    assert get_error(response) == (403, "forbidden")


async def test_head_cannot_consent_on_card_of_spouse(session, client, spouse):
    response = await put_card(client, "/autopay/dues", await create_card(session, spouse))

    assert get_error(response) == (404, "not_found")


async def test_expired_card_is_refused(client, card):
    card.exp_year = 2026

    assert get_error(await put_card(client, "/autopay/dues", card)) == (409, "card_expired")


async def test_consent_needs_a_gateway(client_without_gateway, card):
    response = await put_card(client_without_gateway, "/autopay/dues", card)

    assert get_error(response) == (409, "card_payments_unavailable")
