"""The prices in GET /offerings/{id}/eligibility, which the wizard's first step totals."""

from datetime import UTC, date, datetime

import pytest

from dev.factories.branches import create_branch
from dev.factories.catalog import create_program
from dev.factories.pricing import create_aid_grant


async def list_spot_prices(client, offering):
    response = await client.get(f"/offerings/{offering.id}/eligibility")
    return {entry["spotPriceCents"] for entry in response.raise_for_status().json()}


async def test_spot_price_is_the_households_rate_after_aid(client, session, camp, household):
    camp.membership_prices = {str(household.membership_type_id): 18000}
    await create_aid_grant(session, household, percent=40)

    assert await list_spot_prices(client, camp) == {10800}


async def test_spot_price_has_no_sibling_discount(client, camp, ava, theo):
    assert await list_spot_prices(client, camp) == {camp.price_cents}


async def test_quote_is_a_multiple_of_the_spot_price(client, session, camp, household):
    camp.price_cents = 1005
    await create_aid_grant(session, household, percent=10)

    quote = (await client.get(f"/offerings/{camp.id}/quote?spotCount=3")).json()

    assert (await list_spot_prices(client, camp), quote["totalCents"]) == ({904}, 3 * 904)


@pytest.mark.parametrize(
    ("timezone", "expected_price_cents"), [("Pacific/Honolulu", 600), ("Asia/Tokyo", 1000)]
)
async def test_aid_ends_on_its_last_date_at_the_offerings_branch(
    create_client, session, clock, head, household, timezone, expected_price_cents
):
    clock.move_to(datetime(2027, 1, 14, 20, tzinfo=UTC))
    await create_aid_grant(session, household, percent=40, ends_on=date(2027, 1, 14))
    other_branch = await create_branch(session, timezone=timezone)
    program = await create_program(session, other_branch, price_cents=1000)

    assert await list_spot_prices(create_client(head), program) == {expected_price_cents}
