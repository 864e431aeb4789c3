import asyncio
from collections import Counter
from datetime import date
from uuid import uuid4

import pytest

from dev.factories.billing import create_card
from dev.factories.checkout import create_hold
from dev.factories.pricing import create_promo_code
from dev.factories.users import create_household_head
from dev.fake_payment_gateway import CardNumber
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.registrations.promo_codes import apply_promo_code, count_promo_code_uses
from tests.support.checkout import post_checkout
from tests.support.gateway import list_charged_amounts


async def hold_with_code(session, offering, user, text="SUMMER15"):
    hold = await create_hold(session, offering, user, [user.person])
    await apply_promo_code(session, [hold], text)
    return hold


async def test_code_ignores_case_and_spaces(client, session, gateway, branch, camp, head, card):
    await create_promo_code(session, branch)
    hold = await hold_with_code(session, camp, head, " summer 15")

    await post_checkout(client, hold, card, total_cents=18275)

    assert list_charged_amounts(gateway) == [18275]


@pytest.mark.parametrize(
    "overrides",
    [
        {"code": "OTHER"},
        {"starts_on": date(2020, 1, 1), "ends_on": date(2020, 1, 2)},
        {"starts_on": date(2090, 1, 1), "ends_on": date(2090, 1, 2)},
        {"offering_ids": [uuid4()]},
        {"use_limit": 0},
    ],
)
async def test_unusable_code_is_refused(session, branch, camp, head, overrides):
    await create_promo_code(session, branch, **overrides)

    with pytest.raises(InvalidInputError):
        await hold_with_code(session, camp, head)


async def test_failed_charge_returns_the_use(client, session, branch, camp, head):
    promo_code = await create_promo_code(session, branch, use_limit=1)
    card = await create_card(session, head, number=CardNumber.DECLINED)

    await post_checkout(client, await hold_with_code(session, camp, head), card, total_cents=18275)

    assert await count_promo_code_uses(session, [promo_code.id]) == {}


async def test_checkout_that_a_code_makes_free_is_a_use(client, session, branch, camp, head):
    promo_code = await create_promo_code(session, branch, percent=100)

    await post_checkout(client, await hold_with_code(session, camp, head), total_cents=0)

    assert await count_promo_code_uses(session, [promo_code.id]) == {promo_code.id: 1}


async def test_use_limit_holds_for_concurrent_checkouts_of_different_programs(
    create_client, session, gateway, branch, create_week
):
    await create_promo_code(session, branch, use_limit=2)
    users = [await create_household_head(session, branch) for _ in range(6)]
    holds = [await hold_with_code(session, await create_week(), user) for user in users]
    cards = [await create_card(session, user) for user in users]

    responses = await asyncio.gather(
        *(
            post_checkout(create_client(user), hold, card, total_cents=18275)
            for user, hold, card in zip(users, holds, cards, strict=True)
        )
    )

    assert Counter(response.status_code for response in responses) == {200: 2, 409: 4}
    assert list_charged_amounts(gateway) == [18275] * 2
