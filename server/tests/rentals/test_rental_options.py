"""Instant approval, and rentals of part of a space."""

import pytest

from dev.factories.closures import create_holiday
from tests.support.gateway import list_charged_amounts
from tests.support.rentals import RENTAL_DATE, list_slot_hours, post_rental


@pytest.fixture
def divided_court(court, terms):
    court.section_count, terms.section_hourly_cents = 3, 1500
    return court


async def post_section_rental(client, court, card, section_count):
    """Request `section_count` sections of `divided_court`, or the whole court for None."""
    total_cents = 3000 * section_count if section_count else 7000
    return await post_rental(
        client,
        court,
        card,
        sectionCount=section_count,
        expectedTotalCents=total_cents,
        expectedDueOnApprovalCents=total_cents // 4,
    )


async def test_instant_rental_is_approved_and_charged(client, gateway, court, terms, card):
    terms.is_approved_instantly = True

    response = await post_rental(client, court, card)

    assert (response.json()["status"], list_charged_amounts(gateway)) == ("approved", [1750])


async def test_duplicate_instant_rental_is_charged_once(client, gateway, court, terms, card):
    terms.is_approved_instantly = True
    first = await post_rental(client, court, card, idempotency_key="same")

    second = await post_rental(client, court, card, idempotency_key="same")

    assert (second.json()["id"], list_charged_amounts(gateway)) == (first.json()["id"], [1750])


async def test_sections_are_priced_singly(client, divided_court, card):
    response = await post_section_rental(client, divided_court, card, 2)

    assert response.json()["totalCents"] == 6000


@pytest.mark.parametrize(("section_count", "expected_status"), [(1, 201), (2, 409), (None, 409)])
async def test_second_rental_can_take_only_the_free_sections(
    client, divided_court, card, section_count, expected_status
):
    await post_section_rental(client, divided_court, card, 2)

    response = await post_section_rental(client, divided_court, card, section_count)

    assert response.status_code == expected_status


async def test_partly_used_slot_is_free_for_one_section(client, divided_court, card):
    await post_section_rental(client, divided_court, card, 2)

    response = await client.get(
        f"/spaces/{divided_court.id}/availability?dateFrom={RENTAL_DATE}&sectionCount=1"
    )

    assert all(slot["isFree"] for slot in response.json()[0]["slots"])


async def test_section_without_a_price_is_refused(client, court, card):
    court.section_count = 2

    assert (await post_rental(client, court, card, sectionCount=1)).status_code == 422


async def test_holiday_has_no_free_slot(session, client, branch, court):
    await create_holiday(session, branch, RENTAL_DATE)

    assert await list_slot_hours(client, court, is_free=True) == []
