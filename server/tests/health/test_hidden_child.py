"""What a head of household sees after the desk has put them on Ava's do-not-release list."""

from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card, create_open_invoice, create_purchase_consent
from dev.factories.catalog import create_program
from dev.factories.checkout import create_paid_registration
from dev.factories.health import create_pickup_restriction
from dev.factories.registrations import create_registration
from fieldhouse.auth.principal import load_principal
from fieldhouse.billing.invoices import LineItem
from fieldhouse.billing.models import Invoice, Payment
from fieldhouse.billing.notifications import notify_invoice_issued
from fieldhouse.calendars.feed import render_feed
from fieldhouse.mail.models import OutboxMessage
from tests.support.errors import get_error
from tests.support.notifications import list_notification_bodies, list_unread_titles
from tests.support.pdf import read_pdf_text


@pytest.fixture(autouse=True)
async def restriction(session, head, ava):
    return await create_pickup_restriction(
        session, ava, adult_person_id=head.person_id, is_from_desk=True
    )


@pytest.fixture
async def camp(session, branch):
    return await create_program(session, branch, title="Day Camp", is_childcare=True)


@pytest.fixture
async def spouse_purchase(session, gateway, camp, spouse, ava):
    card = await create_card(session, spouse)
    return await create_paid_registration(session, gateway, camp, card, [ava])


@pytest.fixture
async def own_purchase(session, gateway, camp, card, ava):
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


@pytest.mark.parametrize("path", ["/invoices", "/invoices/{invoice_id}", "/payments"])
async def test_own_purchase_is_listed_without_the_program(client, own_purchase, path):
    response = await client.get(path.format(invoice_id=own_purchase.invoice_id))

    assert "Household charge" in response.text
    assert "Day Camp" not in response.text


@pytest.mark.usefixtures("own_purchase")
@pytest.mark.parametrize("path", ["/payments/{payment_id}/receipt", "/statements/2027"])
async def test_own_document_omits_the_program(client, session, path):
    response = await client.get(path.format(payment_id=await session.scalar(select(Payment.id))))

    text = read_pdf_text(response.content)
    assert "Household charge" in text
    assert "Day Camp" not in text


@pytest.mark.parametrize("path", ["/balance", "/autopay"])
async def test_own_installment_is_listed_without_the_program(
    client, session, head, card, ava, path
):
    invoice = await create_open_invoice(
        session,
        head,
        description="Day Camp",
        line_items=[LineItem("Day Camp: Ava", 4500, person_id=ava.id)],
    )
    await create_purchase_consent(session, card, invoice)

    response = await client.get(path)

    assert "Household charge" in response.text
    assert "Day Camp" not in response.text


async def test_desk_charge_is_listed_without_its_text(client, session, head):
    await create_open_invoice(session, head, user_id=None, description="Day Camp late pickup")

    [invoice] = (await client.get("/invoices")).json()["items"]

    assert invoice["description"] == "Household charge"


async def test_desk_registration_counts_toward_the_balance(client, session, head, ava):
    line_item = LineItem("Day Camp: Ava", 4500, person_id=ava.id)
    await create_open_invoice(session, head, user_id=None, line_items=[line_item])

    assert (await client.get("/balance")).json()["balanceCents"] == 4500


async def test_payment_notice_omits_the_program(client, session, head, card):
    invoice = await create_open_invoice(session, head, user_id=None, description="Day Camp")
    body = {"invoiceIds": [str(invoice.id)], "cardId": str(card.id), "amountCents": 4500}

    await client.post("/payments", json=body, headers={"Idempotency-Key": str(uuid4())})

    [mail] = await session.scalars(select(OutboxMessage).filter_by(recipient=head.email))
    assert "Day Camp" not in mail.body
    assert await list_notification_bodies(session, head) == [
        "Thank you for your payment for Household charge."
    ]


async def test_purchase_for_a_sibling_keeps_its_description(
    client, session, gateway, camp, card, theo
):
    await create_paid_registration(session, gateway, camp, card, [theo])

    assert "Day Camp" in (await client.get("/invoices")).text


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("DELETE", "", None),
        ("PUT", "", {"firstName": "Sam", "dateOfBirth": "1985-01-01", "relationship": "spouse"}),
        ("PUT", "/permissions", {"canBookForDependents": False}),
        ("DELETE", "/photo", None),
    ],
)
async def test_other_adult_cannot_be_changed(client, spouse, method, suffix, body):
    response = await client.request(method, f"/persons/{spouse.person_id}{suffix}", json=body)

    assert get_error(response) == (409, "person_not_editable")


async def test_other_adult_is_shown_as_read_only(client, spouse):
    person = (await client.get(f"/persons/{spouse.person_id}")).json()

    assert (person["canEdit"], person["canRemove"], person["canBookForDependents"]) == (
        False,
        False,
        None,
    )


async def test_photo_of_other_adult_is_not_offered(client, spouse):
    assert not (await client.get(f"/persons/{spouse.person_id}")).json()["canChangePhoto"]


async def test_sibling_stays_editable(client, theo):
    assert (await client.get(f"/persons/{theo.id}")).json()["canEdit"]


@pytest.mark.usefixtures("shared_registration")
@pytest.mark.parametrize("path", ["/registrations", "/schedule"])
async def test_shared_registration_lists_only_the_sibling(client, path):
    item = (await client.get(path)).json()["items"][0]

    assert [participant["firstName"] for participant in item["participants"]] == ["Theo"]


@pytest.mark.usefixtures("shared_registration")
async def test_calendar_feed_names_only_the_sibling(client, session, head):
    await client.put("/calendar-subscription")

    feed = await render_feed(session, await load_principal(session, head.auth_subject))

    assert b"SUMMARY:Day Camp (Theo)" in feed


async def test_shared_registration_cannot_be_cancelled(client, shared_registration):
    assert (await client.post(f"/registrations/{shared_registration.id}/cancel")).status_code == 403
