import asyncio
import logging
from datetime import timedelta
from types import SimpleNamespace

import pytest
from sqlalchemy import func, select, text

from dev.factories.billing import create_card
from dev.fake_payment_gateway import CardNumber, Outage
from fieldhouse.auth.throttling import Throttle
from fieldhouse.billing import cards
from fieldhouse.billing.models import Card
from fieldhouse.billing.sweeps import purge_cards
from fieldhouse.core.database import Base

CARD_NUMBER = "5555555555554444"


async def post_card(client, **overrides):
    defaults = {
        "number": CARD_NUMBER,
        "expMonth": 8,
        "expYear": 2029,
        "securityCode": "123",
        "shouldSave": True,
    }
    return await client.post("/cards", json=defaults | overrides)


async def dump_database(session):
    statement = " UNION ALL ".join(
        f'SELECT record::text FROM "{name}" AS record' for name in Base.metadata.tables
    )
    return "\n".join(await session.scalars(text(statement)))


async def test_saved_card_is_listed_with_brand_and_last4(client):
    await post_card(client)

    [card] = (await client.get("/cards")).json()

    assert (card["brand"], card["last4"]) == ("mastercard", "4444")


async def test_tokenized_card_is_saved_by_its_id(client):
    card_id = (await post_card(client, shouldSave=False)).json()["id"]

    await client.put(f"/cards/{card_id}/saved")

    assert [card["id"] for card in (await client.get("/cards")).json()] == [card_id]


async def test_saving_a_tokenized_duplicate_returns_the_saved_card(client):
    saved_card = (await post_card(client)).json()
    card_id = (await post_card(client, shouldSave=False)).json()["id"]

    response = await client.put(f"/cards/{card_id}/saved")

    assert response.json()["id"] == saved_card["id"]


async def test_saving_same_card_twice_lists_it_once(client):
    first_card = (await post_card(client)).json()

    await post_card(client)

    assert [card["id"] for card in (await client.get("/cards")).json()] == [first_card["id"]]


async def test_concurrent_saves_of_one_card_list_it_once(client, gateway):
    gateway.latency_seconds = 0.2

    await asyncio.gather(post_card(client), post_card(client))

    assert len((await client.get("/cards")).json()) == 1


async def test_single_use_card_is_not_listed(client):
    await post_card(client, shouldSave=False)

    assert (await client.get("/cards")).json() == []


async def test_single_use_card_is_chargeable(client, invoice, post_payment):
    card = SimpleNamespace(**(await post_card(client, shouldSave=False)).json())

    assert (await post_payment(client, [invoice], card)).json()["status"] == "succeeded"


@pytest.mark.parametrize(
    ("exp_year", "exp_month", "expected"), [(2026, 12, True), (2027, 1, False)]
)
async def test_card_expires_after_its_month(session, client, head, exp_year, exp_month, expected):
    await create_card(session, head, exp_year=exp_year, exp_month=exp_month)

    assert (await client.get("/cards")).json()[0]["isExpired"] is expected


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"number": "4242"}, "number"),
        ({"number": CardNumber.REJECTED}, "number"),
        ({"expYear": 2026}, "expMonth"),
        ({"expMonth": 13}, "expMonth"),
        ({"securityCode": "1"}, "securityCode"),
    ],
)
async def test_invalid_card_returns_field_error(client, overrides, expected_field):
    response = await post_card(client, **overrides)

    assert list(response.json()["fieldErrors"]) == [expected_field]


async def test_card_above_limit_is_refused(client, card, monkeypatch):
    monkeypatch.setattr(cards, "MAX_SAVED_CARDS", 1)

    assert (await post_card(client)).json()["code"] == "too_many_cards"


async def test_duplicate_save_at_limit_is_accepted(client, monkeypatch):
    monkeypatch.setattr(cards, "MAX_SAVED_CARDS", 1)
    await post_card(client)

    assert (await post_card(client)).status_code == 201


async def test_rejected_card_counts_toward_rate_limit(client, monkeypatch):
    monkeypatch.setattr(cards, "CARD_ENTRY_THROTTLE", Throttle("card_entry", max_attempt_count=1))
    await post_card(client, number=CardNumber.REJECTED)

    assert (await post_card(client)).status_code == 429


async def test_gateway_outage_returns_502(client, gateway):
    gateway.set_outage(Outage.UNREACHABLE)

    assert (await post_card(client)).status_code == 502


async def test_adding_card_without_gateway_is_refused(client_without_gateway):
    assert (await post_card(client_without_gateway)).json()["code"] == "card_payments_unavailable"


async def test_removed_card_is_not_listed(client, card):
    await client.delete(f"/cards/{card.id}")

    assert (await client.get("/cards")).json() == []


async def test_removed_card_is_not_chargeable(client, invoice, card, post_payment):
    await client.delete(f"/cards/{card.id}")

    assert (await post_payment(client, [invoice], card)).status_code == 404


async def test_purge_deletes_token_of_removed_card(session, client, gateway, card):
    await client.delete(f"/cards/{card.id}")

    await purge_cards(session, gateway)

    assert gateway.ledger.is_token_deleted(card.provider_token)


async def test_purge_keeps_only_saved_cards(session, clock, client, gateway, card):
    await post_card(client, shouldSave=False)
    clock.shift(cards.SINGLE_USE_CARD_LIFETIME)

    await purge_cards(session, gateway)

    assert list(await session.scalars(select(Card.id))) == [card.id]


async def test_purge_keeps_token_for_retry_during_outage(session, gateway, head, card):
    await cards.remove_user_cards(session, user_ids=[head.id])
    gateway.set_outage(Outage.UNREACHABLE)

    await purge_cards(session, gateway)

    assert await session.scalar(select(func.count(Card.id))) == 1


async def test_card_number_is_not_stored(session, client, invoice, post_payment):
    card = SimpleNamespace(**(await post_card(client)).json())
    await post_payment(client, [invoice], card)

    database_dump = await dump_database(session)

    assert card.providerToken in database_dump
    assert CARD_NUMBER not in database_dump


async def test_card_number_in_adapter_exception_is_not_logged(client, gateway, monkeypatch, caplog):
    async def raise_with_number(card):
        raise RuntimeError(f"bad request: {card.number}")

    monkeypatch.setattr(gateway, "tokenize_card", raise_with_number)
    caplog.set_level(logging.DEBUG)

    await post_card(client)

    assert "tokenize_card raised RuntimeError" in caplog.text
    assert CARD_NUMBER not in caplog.text


@pytest.mark.parametrize(
    "overrides", [{"number": f"{CARD_NUMBER}x"}, {"expMonth": CARD_NUMBER}, {"shouldSave": None}]
)
async def test_card_number_is_not_echoed_in_error_body(client, overrides):
    response = await post_card(client, **overrides)

    assert response.status_code == 422
    assert CARD_NUMBER not in response.text


async def enter_card_for_payment(client, **overrides):
    response = await post_card(client, shouldSave=False, shouldSaveAfterPayment=True, **overrides)
    return SimpleNamespace(**response.json())


async def list_card_ids(client):
    return [card["id"] for card in (await client.get("/cards")).json()]


async def list_default_card_ids(client):
    return [card["id"] for card in (await client.get("/cards")).json() if card["isDefault"]]


async def test_new_card_is_saved_by_a_successful_payment(client, invoice, post_payment):
    card = await enter_card_for_payment(client)

    await post_payment(client, [invoice], card)

    assert await list_card_ids(client) == [card.id]


async def test_declined_new_card_is_not_saved(client, invoice, post_payment):
    card = await enter_card_for_payment(client, number=CardNumber.DECLINED)

    await post_payment(client, [invoice], card)

    assert await list_card_ids(client) == []


async def test_payment_with_a_retyped_card_lists_it_once(client, invoice, post_payment):
    saved_card = (await post_card(client)).json()

    await post_payment(client, [invoice], await enter_card_for_payment(client))

    assert await list_card_ids(client) == [saved_card["id"]]


async def test_new_card_is_saved_when_its_charge_is_found_hours_later(
    client, clock, invoice, post_payment, run_job
):
    card = await enter_card_for_payment(client, number=CardNumber.TIMEOUT)
    await post_payment(client, [invoice], card)
    clock.shift(timedelta(hours=2))
    await run_job("purge_cards")

    await run_job("resolve_payments")

    assert await list_card_ids(client) == [card.id]


async def test_adding_a_card_keeps_the_default(client, clock, card):
    clock.shift(timedelta(days=1))

    await post_card(client)

    assert await list_default_card_ids(client) == [str(card.id)]


async def test_chosen_card_replaces_the_default(client, card):
    await client.put(f"/cards/{card.id}/default")
    new_card = (await post_card(client)).json()

    await client.put(f"/cards/{new_card['id']}/default")

    assert await list_default_card_ids(client) == [new_card["id"]]


async def test_expired_card_is_not_the_default(session, client, head, card):
    await create_card(session, head, exp_year=2026, is_preferred=True)

    assert await list_default_card_ids(client) == [str(card.id)]
