import asyncio
from datetime import timedelta

from dev.factories.billing import create_card
from dev.factories.households import create_person
from dev.factories.users import create_user
from fieldhouse.households.models import MembershipStatus
from fieldhouse.notifications.types import NotificationType
from tests.support.checkout import get_checkout, post_checkout, put_participants
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts
from tests.support.notifications import list_notification_bodies


async def test_review_totals_two_participants(client, hold):
    state = await get_checkout(client, hold)

    assert [participant["amountCents"] for participant in state["participants"]] == [4000, 4000]
    assert (state["step"], state["totalCents"], state["paymentMode"]) == ("review", 8000, "card")


async def test_card_payment_confirms_the_registration(client, gateway, hold, card):
    result = (await post_checkout(client, hold, card, total_cents=8000)).json()

    assert result["payment"]["status"] == "succeeded"
    assert result["registration"]["status"] == "confirmed"
    assert result["registration"]["paidCents"] == 8000
    assert list_charged_amounts(gateway) == [8000]


async def test_invoice_has_a_line_for_each_participant(client, hold, card):
    result = (await post_checkout(client, hold, card, total_cents=8000)).json()

    invoice = (await client.get(f"/invoices/{result['registration']['invoiceId']}")).json()
    assert [(line["description"], line["amountCents"]) for line in invoice["lines"]] == [
        ("Winter Basketball: Ava", 4000),
        ("Winter Basketball: Theo", 4000),
    ]


async def test_confirmation_notifies_the_household(client, session, head, hold, card):
    await post_checkout(client, hold, card, total_cents=8000)

    bodies = await list_notification_bodies(session, head, NotificationType.REGISTRATION_CONFIRMED)
    assert bodies == ["Confirmed for Ava, Theo (Tue, Jan 26 at 9:00 AM)."]


async def test_zero_total_skips_payment(client, program, hold):
    program.price_cents = 0

    result = (await post_checkout(client, hold, total_cents=0)).json()

    assert result["registration"]["status"] == "confirmed"
    assert (result["payment"], result["registration"]["invoiceId"]) == (None, None)


async def test_checkout_without_a_gateway_leaves_an_open_invoice(client_without_gateway, hold):
    result = (await post_checkout(client_without_gateway, hold, total_cents=8000)).json()

    assert result["registration"]["status"] == "confirmed"
    assert (result["payment"], result["registration"]["balanceCents"]) == (None, 8000)


async def test_payment_mode_without_a_gateway_is_front_desk(client_without_gateway, hold):
    assert (await get_checkout(client_without_gateway, hold))["paymentMode"] == "front_desk"


async def test_checkout_with_a_gateway_requires_a_card(client, hold):
    response = await post_checkout(client, hold, total_cents=8000)

    assert response.json()["fieldErrors"] == {"cardId": "Choose a card to pay with."}


async def test_another_users_card_is_not_found(client, session, hold, other_head):
    card = await create_card(session, other_head)

    response = await post_checkout(client, hold, card, total_cents=8000)

    assert get_error(response) == (404, "not_found")


async def test_decline_keeps_the_hold_and_its_expiry(client, clock, hold, declined_card):
    clock.shift(timedelta(minutes=5))

    result = (await post_checkout(client, hold, declined_card, total_cents=8000)).json()

    state = await get_checkout(client, hold)
    assert result["payment"]["status"] == "failed"
    assert (state["step"], state["holdExpiresAt"]) == ("review", "2027-01-12T15:15:00Z")


async def test_decline_returns_its_reason(client, hold, declined_card):
    response = await post_checkout(client, hold, declined_card, total_cents=8000)

    assert "declined" in response.json()["payment"]["failureMessage"]


async def test_unpaid_hold_is_not_in_the_invoice_list(client, hold, declined_card):
    result = (await post_checkout(client, hold, declined_card, total_cents=8000)).json()

    assert result["registration"]["invoiceId"] is None
    assert (await client.get("/invoices")).json()["items"] == []


async def test_retry_after_a_decline_charges_for_the_current_participants(
    client, gateway, hold, ava, card, declined_card
):
    await post_checkout(client, hold, declined_card, total_cents=8000)
    await put_participants(client, hold, [ava])

    await post_checkout(client, hold, card, total_cents=4000)

    assert list_charged_amounts(gateway) == [4000]


async def test_raised_price_is_refused_without_a_charge(client, gateway, program, hold, card):
    program.price_cents = 4500

    response = await post_checkout(client, hold, card, total_cents=8000)

    assert get_error(response) == (409, "price_changed")
    assert list_charged_amounts(gateway) == []


async def test_lowered_price_is_refused_without_a_charge(client, gateway, program, hold, card):
    program.price_cents = 3000

    response = await post_checkout(client, hold, card, total_cents=8000)

    assert get_error(response) == (409, "price_changed")
    assert list_charged_amounts(gateway) == []


async def test_expired_hold_is_refused_before_the_sweep_runs(client, clock, hold, card):
    clock.shift(timedelta(minutes=15))

    response = await post_checkout(client, hold, card, total_cents=8000)

    assert get_error(response) == (409, "hold_expired")


async def test_membership_that_expired_during_the_hold_is_refused(client, household, hold, card):
    household.membership_status = MembershipStatus.EXPIRED

    response = await post_checkout(client, hold, card, total_cents=8000)

    assert get_error(response) == (409, "membership_inactive")


async def test_concurrent_requests_with_one_key_share_one_payment(client, gateway, hold, card):
    first, second = await asyncio.gather(
        post_checkout(client, hold, card, total_cents=8000, idempotency_key="key"),
        post_checkout(client, hold, card, total_cents=8000, idempotency_key="key"),
    )

    assert first.json()["payment"]["id"] == second.json()["payment"]["id"]
    assert list_charged_amounts(gateway) == [8000]


async def test_two_adults_paying_at_once_are_charged_once(
    client, create_client, session, gateway, household, hold, card
):
    person = await create_person(session, household)
    spouse = await create_user(session, person, can_book_for_dependents=True)
    spouse_card = await create_card(session, spouse)

    await asyncio.gather(
        post_checkout(client, hold, card, total_cents=8000),
        post_checkout(create_client(spouse), hold, spouse_card, total_cents=8000),
    )

    assert list_charged_amounts(gateway) == [8000]


async def test_successful_checkout_locks_the_offering_once(client, hold, card, record_statements):
    with record_statements() as statements:
        await post_checkout(client, hold, card, total_cents=8000)

    assert sum(" OF offerings" in statement for statement in statements) == 1


async def test_checkout_of_a_confirmed_registration_charges_nothing(
    client, gateway, paid_registration, card
):
    result = (await post_checkout(client, paid_registration, card, total_cents=8000)).json()

    assert result["registration"]["status"] == "confirmed"
    assert list_charged_amounts(gateway) == [8000]
