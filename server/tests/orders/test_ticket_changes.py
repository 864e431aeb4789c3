from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.factories.catalog import create_event
from fieldhouse.core.clock import get_current_time
from fieldhouse.tickets.models import Ticket
from tests.support.errors import get_error
from tests.support.orders import pay_order, post_order


@pytest.fixture
async def event(session, branch):
    return await create_event(session, branch, price_cents=800)


def build_tickets(event, person, quantity, **options):
    participants = [{"personId": str(person.id), "quantity": quantity}]
    return {"refId": str(event.id), "participants": participants, **options}


@pytest.fixture
async def purchase(client, event, card, ava):
    order = (await post_order(client, build_tickets(event, ava, 3))).json()
    return (await pay_order(client, order, card)).json()["registration"]


async def delete_first_ticket(client, purchase):
    return await client.delete(
        f"/registrations/{purchase['id']}/tickets/{purchase['tickets'][0]['id']}"
    )


async def test_ticket_holder_buys_more(client, event, purchase, card, ava):
    order = (await post_order(client, build_tickets(event, ava, 2, isAdditional=True))).json()

    result = (await pay_order(client, order, card)).json()

    assert (len(result["registration"]["tickets"]), result["payment"]["amountCents"]) == (2, 1600)


async def test_second_purchase_must_be_marked_as_additional(client, event, purchase, ava):
    assert get_error(await post_order(client, build_tickets(event, ava, 1))) == (
        409,
        "already_registered",
    )


async def test_ticket_limit_counts_earlier_purchases(client, event, purchase, ava):
    response = await post_order(client, build_tickets(event, ava, 8, isAdditional=True))

    assert get_error(response) == (409, "too_many_tickets")


async def test_ticket_holder_is_eligible_for_more(client, event, purchase):
    people = (await client.get(f"/offerings/{event.id}/eligibility?isAdditional=true")).json()

    assert {person["isEligible"] for person in people} == {True}


async def test_returned_ticket_is_refunded_and_the_others_stay_valid(client, purchase):
    registration = (await delete_first_ticket(client, purchase)).json()

    assert (registration["tickets"], registration["refundedCents"]) == (
        purchase["tickets"][1:],
        800,
    )


async def test_ticket_is_returned_once(client, purchase):
    await delete_first_ticket(client, purchase)

    assert (await delete_first_ticket(client, purchase)).json()["refundedCents"] == 800


async def test_return_quote_states_the_refund(client, purchase):
    path = f"/registrations/{purchase['id']}/tickets/{purchase['tickets'][0]['id']}/return-quote"

    assert (await client.get(path)).json() == {"creditCents": 800, "refundCents": 800}


async def test_scanned_ticket_cannot_be_returned(session, client, purchase):
    await session.execute(update(Ticket).values(scanned_at=get_current_time()))

    assert get_error(await delete_first_ticket(client, purchase)) == (409, "ticket_used")


async def test_running_event_is_listed_and_sells_tickets(session, client, branch, ava):
    event = await create_event(
        session, branch, starts_in=timedelta(hours=-1), duration=timedelta(hours=6)
    )

    [listed_event] = (await client.get("/events")).json()["items"]
    response = await post_order(client, build_tickets(event, ava, 1))

    assert (listed_event["availability"], response.status_code) == ("open", 201)


async def test_ended_event_sells_no_tickets(session, client, branch, ava):
    event = await create_event(session, branch, starts_in=timedelta(hours=-1))

    assert get_error(await post_order(client, build_tickets(event, ava, 1))) == (
        409,
        "already_ended",
    )
