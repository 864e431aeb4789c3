"""A key stores its result ids in advance. A replay must return those that the write recorded."""

from tests.support.checkout import post_checkout


async def replay_checkout(client, hold, card, *, total_cents):
    """Return the bodies of the first response and of its replay."""
    responses = [
        await post_checkout(client, hold, card, total_cents=total_cents, idempotency_key="key")
        for _ in range(2)
    ]
    return [response.raise_for_status().json() for response in responses]


async def test_replay_of_a_free_checkout_with_a_card_has_no_payment(client, program, hold, card):
    program.price_cents = 0

    _first, replay = await replay_checkout(client, hold, card, total_cents=0)

    assert (replay["registration"]["status"], replay["payment"]) == ("confirmed", None)


async def test_replay_of_a_confirmed_registrations_checkout_has_no_payment(
    client, paid_registration, card
):
    _first, replay = await replay_checkout(client, paid_registration, card, total_cents=8000)

    assert replay["payment"] is None


async def test_replay_of_a_declined_checkout_returns_the_same_payment(client, hold, declined_card):
    first, replay = await replay_checkout(client, hold, declined_card, total_cents=8000)

    assert (replay["payment"]["id"], replay["payment"]["status"]) == (
        first["payment"]["id"],
        "failed",
    )
