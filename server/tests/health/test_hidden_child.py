"""What a head of household sees after the desk has put them on Ava's do-not-release list."""

import pytest

from dev.factories.billing import create_card
from dev.factories.catalog import create_program
from dev.factories.checkout import create_paid_registration
from dev.factories.health import create_pickup_restriction
from dev.factories.registrations import create_registration
from fieldhouse.auth.principal import load_principal
from fieldhouse.billing.models import Invoice
from fieldhouse.billing.notifications import notify_invoice_issued
from fieldhouse.calendars.feed import render_feed
from tests.support.notifications import list_unread_titles


@pytest.fixture(autouse=True)
async def restriction(session, head, ava):
    return await create_pickup_restriction(
        session, ava, adult_person_id=head.person_id, is_from_desk=True
    )


@pytest.fixture
async def camp(session, branch):
    return await create_program(session, branch, title="Day Camp")


@pytest.fixture
async def spouse_purchase(session, gateway, camp, spouse, ava):
    card = await create_card(session, spouse)
    return await create_paid_registration(session, gateway, camp, card, [ava])


@pytest.fixture
async def shared_registration(session, camp, ava, theo):
    return await create_registration(session, camp, [ava, theo])


@pytest.mark.usefixtures("spouse_purchase")
@pytest.mark.parametrize(
    "path", ["/registrations", "/schedule", "/invoices", "/payments", "/me/deletion-request"]
)
async def test_response_does_not_name_the_childs_program(client, path):
    response = await client.get(path)

    assert "Day Camp" not in response.raise_for_status().text


async def test_childs_registration_is_not_found(client, spouse_purchase):
    assert (await client.get(f"/registrations/{spouse_purchase.id}")).status_code == 404


async def test_charge_for_the_child_is_not_announced(session, head, spouse_purchase):
    invoice = await session.get_one(Invoice, spouse_purchase.invoice_id)

    await notify_invoice_issued(session, invoice=invoice)

    assert await list_unread_titles(session, head) == []


async def test_own_invoice_stays_visible(client, session, gateway, camp, card, ava):
    registration = await create_paid_registration(session, gateway, camp, card, [ava])

    assert (await client.get(f"/invoices/{registration.invoice_id}")).status_code == 200


@pytest.mark.usefixtures("shared_registration")
@pytest.mark.parametrize("path", ["/registrations", "/schedule"])
async def test_shared_registration_lists_only_the_sibling(client, path):
    item = (await client.get(path)).json()["items"][0]

    assert [participant["firstName"] for participant in item["participants"]] == ["Theo"]


@pytest.mark.usefixtures("shared_registration")
async def test_calendar_feed_names_only_the_sibling(session, head):
    feed = await render_feed(session, await load_principal(session, head.auth_subject))

    assert b"SUMMARY:Day Camp (Theo)" in feed


async def test_shared_registration_cannot_be_cancelled(client, shared_registration):
    assert (await client.post(f"/registrations/{shared_registration.id}/cancel")).status_code == 403
