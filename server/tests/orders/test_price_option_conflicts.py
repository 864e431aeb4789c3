"""Extras and promo codes that are saved from a sheet which does not show someone else's change."""

import asyncio

import pytest

from dev.factories.pricing import create_promo_code
from tests.support.errors import get_error
from tests.support.orders import build_item, post_order


@pytest.fixture
async def order(client, weeks, ava):
    return (await post_order(client, build_item(weeks[0], ava), build_item(weeks[1], ava))).json()


@pytest.fixture
def put_extras(client, order, ava):
    def put_extras(item_index, *, is_selected, **fields):
        item = order["items"][item_index]
        selection = {
            "registrationId": item["registrationId"],
            "personId": str(ava.id),
            "extraIds": [item["extras"][0]["id"]] if is_selected else [],
        }
        body = {"selections": [selection | fields]}
        return client.put(f"/orders/{order['orderId']}/extras", json=body)

    return put_extras


@pytest.fixture
async def put_promo_code(session, branch, client, order):
    await create_promo_code(session, branch, amount_cents=1500)
    return lambda **body: client.put(f"/orders/{order['orderId']}/promo-code", json=body)


async def test_outdated_extras_are_a_conflict(put_extras):
    await put_extras(0, is_selected=True)

    response = await put_extras(0, is_selected=False, expectedExtraIds=[])

    assert get_error(response) == (409, "edit_conflict")


async def test_extras_of_different_items_are_both_kept(put_extras):
    await put_extras(0, is_selected=True, expectedExtraIds=[])

    state = (await put_extras(1, is_selected=True, expectedExtraIds=[])).json()

    assert [len(item["participants"][0]["extraIds"]) for item in state["items"]] == [1, 1]


async def test_extras_without_expected_ids_are_unconditional(put_extras):
    await put_extras(0, is_selected=True)

    state = (await put_extras(0, is_selected=False)).json()

    assert state["items"][0]["participants"][0]["extraIds"] == []


async def test_one_of_two_concurrent_promo_codes_is_a_conflict(put_promo_code):
    responses = await asyncio.gather(
        put_promo_code(promoCode="SUMMER15", expectedPromoCode=None),
        put_promo_code(promoCode="SUMMER15", expectedPromoCode=None),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_removal_of_an_outdated_promo_code_is_a_conflict(put_promo_code):
    await put_promo_code(promoCode="SUMMER15")

    response = await put_promo_code(promoCode=None, expectedPromoCode="SPRING10")

    assert get_error(response) == (409, "edit_conflict")


async def test_current_promo_code_is_removed(put_promo_code):
    await put_promo_code(promoCode="SUMMER15")

    response = await put_promo_code(promoCode=None, expectedPromoCode="SUMMER15")

    assert response.json()["promoCode"] is None


async def test_promo_code_without_expected_code_is_unconditional(put_promo_code):
    await put_promo_code(promoCode="SUMMER15")

    assert (await put_promo_code(promoCode=None)).json()["promoCode"] is None
