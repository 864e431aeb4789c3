import pytest

from dev.factories.catalog import create_event, create_program
from dev.factories.forms import create_required_form
from tests.support.checkout import (
    get_checkout,
)


@pytest.mark.parametrize(
    ("create_offering", "path", "price_cents", "expected"),
    [
        (create_event, "events", 0, ["participants"]),
        (create_event, "events", 500, ["participants", "review", "payment"]),
        (create_program, "programs", 0, ["participants", "health", "review"]),
    ],
)
async def test_offering_lists_only_the_steps_that_it_needs(
    client, session, branch, create_offering, path, price_cents, expected
):
    offering = await create_offering(session, branch, price_cents=price_cents)

    response = await client.get(f"/{path}/{offering.id}")

    assert response.json()["checkoutSteps"] == expected


async def test_checkout_of_a_paid_program_with_a_form_has_five_steps(
    client, session, program, hold
):
    await create_required_form(session, program)

    checkout = await get_checkout(client, hold)

    assert checkout["steps"] == ["participants", "forms", "health", "review", "payment"]


async def test_first_step_is_quoted_the_total_of_the_checkout(client, program, hold):
    quote = (await client.get(f"/offerings/{program.id}/quote?spotCount=2")).json()

    assert quote["totalCents"] == (await get_checkout(client, hold))["totalCents"] == 8000
