from datetime import timedelta

import pytest

from dev.factories.catalog import create_program
from dev.factories.checkout import create_paid_registration
from tests.support.admin import read_text


@pytest.fixture
async def transfer_url(session, gateway, program, card, ava, theo):
    registration = await create_paid_registration(session, gateway, program, card, [ava, theo])
    return f"/admin/registrations/{registration.id}/transfer?person={theo.id}"


@pytest.fixture
async def soccer(session, branch):
    return await create_program(
        session, branch, title="Soccer", price_cents=5500, starts_in=timedelta(days=30)
    )


async def test_page_states_the_difference_first(admin_client, transfer_url, soccer):
    assert "$15.00 more" in read_text(await admin_client.get(transfer_url))


async def test_difference_is_added_to_the_balance(admin_client, client, transfer_url, soccer, theo):
    await admin_client.submit_form(transfer_url, {"destination": f"{theo.id}:{soccer.id}:1500"})

    items = (await client.get("/registrations")).json()["items"]
    assert [(item["paidCents"], item["balanceCents"]) for item in items] == [
        (4000, 0),
        (4000, 1500),
    ]


async def test_outdated_difference_is_refused(admin_client, transfer_url, soccer, theo):
    response = await admin_client.submit_form(
        transfer_url, {"destination": f"{theo.id}:{soccer.id}:1000"}
    )

    assert response.status_code == 422
