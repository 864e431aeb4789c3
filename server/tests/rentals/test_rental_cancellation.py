from datetime import timedelta

import pytest

from dev.fake_payment_gateway import Outage
from fieldhouse.billing.sweeps import send_pending_refunds
from fieldhouse.checkout.purchase import resolve_payments
from fieldhouse.checkout.rental_decisions import approve_rental
from tests.support.checkout import post_checkout, put_participants
from tests.support.gateway import list_charged_amounts
from tests.support.registrations import get_stored_status, post_cancellation
from tests.support.rentals import post_rental


@pytest.fixture
async def approved_registration(session, gateway, registration):
    await approve_rental(session, gateway, registration_id=registration.id)
    return registration


async def test_request_can_be_withdrawn_after_the_deadline(client, clock, registration):
    clock.move_to(registration.offering.starts_at - timedelta(minutes=1))

    assert (await post_cancellation(client, registration)).json()["status"] == "cancelled"


async def test_withdrawal_frees_the_slots(client, court, card, registration):
    await post_cancellation(client, registration)

    assert (await post_rental(client, court, card)).status_code == 201


async def test_withdrawal_leaves_no_invoice(client, registration):
    await post_cancellation(client, registration)

    assert (await client.get("/invoices")).json()["items"] == []


async def test_cancellation_frees_the_slots(client, court, card, approved_registration):
    await post_cancellation(client, approved_registration)

    assert (await post_rental(client, court, card)).status_code == 201


async def test_cancellation_refunds_the_deposit(client, gateway, approved_registration):
    await post_cancellation(client, approved_registration)

    assert (list_charged_amounts(gateway), gateway.ledger.calculate_net_cents()) == ([1750], 0)


async def test_cancellation_removes_the_remainder_from_the_balance(client, approved_registration):
    await post_cancellation(client, approved_registration)

    assert (await client.get("/balance")).json()["balanceCents"] == 0


@pytest.mark.parametrize(("offset_seconds", "expected"), [(0, 200), (1, 409)])
async def test_approved_rental_can_be_cancelled_until_the_deadline(
    client, clock, approved_registration, offset_seconds, expected
):
    deadline = approved_registration.offering.starts_at - timedelta(hours=48)
    clock.move_to(deadline + timedelta(seconds=offset_seconds))

    assert (await post_cancellation(client, approved_registration)).status_code == expected


async def test_charge_that_is_pending_at_cancellation_is_refunded(
    client, session, gateway, registration
):
    gateway.set_outage(Outage.RESPONSE_LOST)
    await approve_rental(session, gateway, registration_id=registration.id)
    gateway.set_outage(None)
    await post_cancellation(client, registration)

    await resolve_payments(session, gateway)
    await send_pending_refunds(session, gateway)

    assert (list_charged_amounts(gateway), gateway.ledger.calculate_net_cents()) == ([1750], 0)


async def test_checkout_route_cannot_confirm_a_request(client, session, card, registration):
    response = await post_checkout(client, registration, card, total_cents=7000)

    assert response.is_client_error
    assert await get_stored_status(session, registration) == "requested"


async def test_participants_route_cannot_change_a_request(client, head, registration):
    assert (await put_participants(client, registration, [head.person])).status_code == 404
