from base64 import urlsafe_b64decode
from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.factories.catalog import create_event
from dev.factories.checkout import create_hold, create_paid_registration
from dev.factories.registrations import create_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.tickets.models import Ticket, generate_ticket_code
from tests.support.checkout import (
    delete_participant,
    get_registration,
    post_checkout,
    put_participants,
)
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts
from tests.support.registrations import post_cancellation, post_registration


def list_holder_ids(registration):
    return [ticket["personId"] for ticket in registration["tickets"]]


@pytest.fixture
async def free_event(session, branch):
    return await create_event(session, branch)


@pytest.fixture
async def paid_event(session, branch):
    return await create_event(session, branch, price_cents=500)


@pytest.fixture
async def ticket_hold(session, paid_event, head, ava):
    return await create_hold(session, paid_event, head, [ava])


@pytest.fixture
async def ticket_purchase(session, gateway, paid_event, card, ava, theo):
    return await create_paid_registration(session, gateway, paid_event, card, [ava, theo])


def test_ticket_code_has_at_least_128_bits():
    assert len(urlsafe_b64decode(generate_ticket_code())) * 8 >= 128


async def test_free_rsvp_issues_one_ticket_per_unit_of_quantity(client, free_event, ava, theo):
    participants = [{"personId": str(ava.id), "quantity": 2}, {"personId": str(theo.id)}]

    response = await post_registration(client, free_event, [], participants=participants)

    [registration] = response.json()
    assert list_holder_ids(registration) == [str(ava.id), str(ava.id), str(theo.id)]
    assert len({ticket["code"] for ticket in registration["tickets"]}) == 3


async def test_duplicate_rsvp_returns_the_same_tickets(client, free_event, ava):
    first = await post_registration(client, free_event, [ava], idempotency_key="key")

    second = await post_registration(client, free_event, [ava], idempotency_key="key")

    assert second.json() == first.json()


async def test_hold_exposes_no_ticket(client, ticket_hold):
    assert (await get_registration(client, ticket_hold))["tickets"] == []


async def test_paid_checkout_charges_for_each_ticket(client, gateway, ticket_hold, card, ava):
    participants = [{"personId": str(ava.id), "quantity": 3}]
    await put_participants(client, ticket_hold, [], participants=participants)

    result = (await post_checkout(client, ticket_hold, card, total_cents=1500)).json()

    assert list_holder_ids(result["registration"]) == [str(ava.id)] * 3
    assert list_charged_amounts(gateway) == [1500]


async def test_tickets_follow_changed_participants(client, ticket_hold, card, theo):
    await put_participants(client, ticket_hold, [theo])

    result = (await post_checkout(client, ticket_hold, card, total_cents=500)).json()

    assert list_holder_ids(result["registration"]) == [str(theo.id)]


async def test_promotion_in_a_free_event_exposes_the_tickets(
    client, other_client, session, branch, other_head, ava
):
    event = await create_event(session, branch, capacity=1)
    other_rsvp = await create_registration(session, event, [other_head.person])
    [entry] = (await post_registration(client, event, [ava], joinWaitlist=True)).json()

    await post_cancellation(other_client, other_rsvp)

    promoted_entry = (await client.get(f"/registrations/{entry['id']}")).json()
    assert (list_holder_ids(entry), list_holder_ids(promoted_entry)) == ([], [str(ava.id)])


async def test_withdrawal_keeps_the_other_participants_ticket(client, ticket_purchase, theo):
    ava_ticket, _theo_ticket = (await get_registration(client, ticket_purchase))["tickets"]

    response = await delete_participant(client, ticket_purchase, theo)

    assert response.json()["tickets"] == [ava_ticket]


async def test_cancelled_registration_has_no_ticket(client, ticket_purchase):
    assert (await post_cancellation(client, ticket_purchase)).json()["tickets"] == []


async def test_scanned_ticket_prevents_cancellation(client, session, ticket_purchase):
    await session.execute(update(Ticket).values(scanned_at=get_current_time()))

    assert get_error(await post_cancellation(client, ticket_purchase)) == (409, "ticket_used")


async def test_other_adult_sees_only_their_own_ticket_and_no_invoice(
    create_client, session, gateway, paid_event, card, ava, spouse
):
    attendees = [ava, spouse.person]
    purchase = await create_paid_registration(session, gateway, paid_event, card, attendees)

    registration = await get_registration(create_client(spouse), purchase)

    assert list_holder_ids(registration) == [str(spouse.person_id)]
    assert registration["invoiceId"] is None


async def test_list_with_tickets_and_invoices_executes_two_statements(
    client,
    session,
    gateway,
    branch,
    card,
    ava,
    ticket_purchase,
    paid_registration,
    record_statements,
):
    event = await create_event(session, branch, price_cents=800, starts_in=timedelta(days=5))
    await create_paid_registration(session, gateway, event, card, [ava])

    with record_statements() as statements:
        page = (await client.get("/registrations")).json()

    assert (len(page["items"]), len(statements)) == (3, 2)
