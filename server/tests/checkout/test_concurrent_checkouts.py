import asyncio
from collections import Counter
from types import SimpleNamespace

from dev.factories.billing import create_card
from dev.factories.catalog import create_program
from dev.factories.forms import create_required_form
from dev.factories.users import create_household_head
from tests.support.checkout import post_checkout, post_signature, put_health
from tests.support.gateway import list_charged_amounts
from tests.support.registrations import post_registration


async def complete_wizard(client, program, form, person, card):
    """Return the registration's final status, or the error code of step 1."""
    response = await post_registration(client, program, [person])
    if response.is_error:
        return response.json()["code"]
    hold = SimpleNamespace(**response.json()[0])
    await post_signature(client, hold, person, form)
    await put_health(client, hold, person)
    response = await post_checkout(client, hold, card, total_cents=4000)
    return response.json()["registration"]["status"]


async def test_100_households_racing_for_10_spots_buy_exactly_10(
    create_client, session, gateway, branch
):
    program = await create_program(session, branch, capacity=10, price_cents=4000)
    form = await create_required_form(session, program)
    users = [await create_household_head(session, branch) for _ in range(100)]
    cards = [await create_card(session, user) for user in users]

    outcomes = await asyncio.gather(
        *(
            complete_wizard(create_client(user), program, form, user.person, card)
            for user, card in zip(users, cards, strict=True)
        )
    )

    assert Counter(outcomes) == {"confirmed": 10, "full": 90}
    assert list_charged_amounts(gateway) == [4000] * 10
