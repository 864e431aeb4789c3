import asyncio
from collections import Counter
from types import SimpleNamespace

from dev.factories.billing import create_card
from dev.factories.catalog import create_program
from dev.factories.checkout import create_hold
from dev.factories.forms import create_required_form
from dev.factories.users import create_household_head
from fieldhouse.registrations.lifecycle import set_state
from fieldhouse.registrations.locking import lock_in_arrival_order
from fieldhouse.registrations.models import Order, Registration
from fieldhouse.registrations.orders import lock_for_checkout
from fieldhouse.registrations.pricing import quote_registrations
from fieldhouse.registrations.states import RegistrationState
from tests.support.checkout import post_checkout, post_signature, put_health
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts
from tests.support.races import run_interleaved, wait_for_lock_waiters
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


async def test_two_checkouts_of_one_hold_charge_once(client, gateway, hold, card):
    await asyncio.gather(*(post_checkout(client, hold, card, total_cents=8000) for _ in range(4)))

    assert list_charged_amounts(gateway) == [8000]


async def test_a_checkout_waits_for_that_of_a_sibling(
    session, session_factory, program, head, ava, theo
):
    program.sibling_discount_percent = 25
    holds = [await create_hold(session, program, head, [child]) for child in (ava, theo)]
    await session.commit()

    async def start_charge(first_session):
        [hold] = await lock_for_checkout(first_session, holds[:1])
        set_state(hold, RegistrationState.CHARGING)
        await first_session.flush()

    async def quote_second_hold(second_session):
        [(hold, rates)] = (await lock_for_checkout(second_session, holds[1:])).items()
        return await quote_registrations(second_session, [hold], rates=rates)

    _, quote = await run_interleaved(session_factory, start_charge, quote_second_hold)

    assert quote.total_cents == 3000


async def test_a_hold_that_joins_another_order_during_checkout_is_not_charged(
    session, session_factory, client, gateway, hold, card
):
    await session.commit()
    async with session_factory() as other_session, asyncio.timeout(10):
        await lock_in_arrival_order(other_session, [hold.offering_id])
        checkout = asyncio.create_task(post_checkout(client, hold, card, total_cents=8000))
        await wait_for_lock_waiters(other_session, 1)
        moved_hold = await other_session.get_one(Registration, hold.id)
        moved_hold.order = Order(household_id=hold.household_id)
        await other_session.commit()
        response = await checkout

    assert (get_error(response), list_charged_amounts(gateway)) == ((409, "hold_expired"), [])


async def test_a_checkout_does_not_wait_for_another_household(
    session, session_factory, client, program, head, ava, card, other_head
):
    hold = await create_hold(session, program, head, [ava])
    other_hold = await create_hold(session, program, other_head, [other_head.person])
    await session.commit()
    async with session_factory() as other_session, asyncio.timeout(10):
        await lock_for_checkout(other_session, [other_hold])

        response = await post_checkout(client, hold, card, total_cents=4000)

    assert response.json()["registration"]["status"] == "confirmed"


async def test_a_checkout_does_not_overtake_a_waiting_order(
    session, session_factory, program, head, ava, other_head
):
    holds = [
        await create_hold(session, program, head, [ava]),
        await create_hold(session, program, other_head, [other_head.person]),
    ]
    await session.commit()
    arrivals = []

    async def check_out():
        async with session_factory() as late_session:
            await lock_for_checkout(late_session, holds[1:])
            arrivals.append("checkout")

    async def place_order():
        async with session_factory() as order_session:
            await lock_in_arrival_order(order_session, [program.id])
            arrivals.append("order")

    async with asyncio.timeout(10), asyncio.TaskGroup() as group:
        await lock_for_checkout(session, holds[:1])
        for waiter_count, operation in enumerate((place_order, check_out), start=1):
            group.create_task(operation())
            await wait_for_lock_waiters(session, waiter_count)
        await session.commit()

    assert arrivals == ["order", "checkout"]
