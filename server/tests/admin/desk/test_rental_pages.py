import asyncio

import pytest

from dev.factories.billing import create_card
from dev.fake_payment_gateway import CardNumber
from tests.support.admin import read_errors, read_text
from tests.support.desk import submit_and_read


@pytest.fixture
async def registration(request_rental, card):
    return await request_rental(card=card)


async def approve(client, registration):
    return await submit_and_read(client, f"/admin/rentals/{registration.id}/approve")


async def test_approval_page_states_the_amount_to_charge(admin_client, registration):
    response = await admin_client.get(f"/admin/rentals/{registration.id}/approve")

    assert "Total $70.00 Due on approval $17.50 deposit" in read_text(response)


@pytest.mark.parametrize(
    ("card_number", "expected_message"),
    [
        (CardNumber.SUCCESS, "Approved. $17.50 was charged to the member's card."),
        (CardNumber.DECLINED, "Approved, but the charge of $17.50 failed."),
        (CardNumber.TIMEOUT, "hasn't confirmed the charge of $17.50 yet."),
    ],
)
async def test_approval_reports_the_outcome_of_the_charge(
    session, admin_client, head, request_rental, card_number, expected_message
):
    registration = await request_rental(card=await create_card(session, head, number=card_number))

    assert expected_message in await approve(admin_client, registration)


async def test_approval_without_a_gateway_is_paid_at_the_desk(
    create_admin_client, admin_account, app_without_gateway, request_rental
):
    client = await create_admin_client(admin_account, app=app_without_gateway)

    assert "The member pays $17.50 at the desk." in await approve(client, await request_rental())


async def test_approval_waits_in_the_offering_queue(admin_client, registration, offering_queue_spy):
    await approve(admin_client, registration)

    offering_queue_spy.assert_called_once_with(registration.offering_id)


async def test_concurrent_approvals_charge_once(admin_client, gateway, registration):
    gateway.latency_seconds = 0.05

    await asyncio.gather(*(approve(admin_client, registration) for _ in range(3)))

    assert [charge.amount_cents for charge in gateway.ledger.list_charges()] == [1750]


async def test_failed_charge_stays_on_the_rentals_page(session, admin_client, head, request_rental):
    card = await create_card(session, head, number=CardNumber.DECLINED)
    registration = await request_rental(card=card)
    await approve(admin_client, registration)

    response = await admin_client.get(f"/admin/rentals/details/{registration.id}")

    assert "The $17.50 due on approval hasn't been collected." in read_text(response)


@pytest.mark.parametrize(("expiry_year", "is_listed"), [(2026, True), (2030, False)])
async def test_approved_rental_is_listed_for_follow_up_only_when_unpaid(
    admin_client, card, registration, expiry_year, is_listed
):
    card.exp_year = expiry_year
    await approve(admin_client, registration)

    response = await admin_client.get("/admin/rentals/list?status=unpaid")

    assert (f"/admin/rentals/details/{registration.id}" in response.text) is is_listed


async def test_member_reads_the_reason_for_a_decline(admin_client, client, registration):
    path = f"/admin/rentals/{registration.id}/decline"

    await admin_client.submit_form(path, {"reason": "The floor is being refinished."})

    body = (await client.get(f"/registrations/{registration.id}")).json()
    assert body["status"] == "declined"
    assert body["rental"]["declineReason"] == "The floor is being refinished."


async def test_decline_requires_a_reason(admin_client, registration):
    path = f"/admin/rentals/{registration.id}/decline"

    response = await admin_client.submit_form(path, {"reason": " "})

    assert read_errors(response) == ["This is required."]


async def test_cancelling_an_approved_rental_refunds_it(admin_client, registration):
    await approve(admin_client, registration)

    text = await submit_and_read(admin_client, f"/admin/rentals/{registration.id}/cancel")

    assert "$17.50 was refunded to the card." in text
