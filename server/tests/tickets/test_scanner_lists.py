from datetime import timedelta

import pytest

from dev.factories.branches import create_branch
from dev.factories.catalog import create_class, create_event, create_staff_assignment
from dev.factories.checkout import create_ticket
from dev.factories.households import create_child
from fieldhouse.checkout.offering_changes import cancel_offering
from fieldhouse.core.clock import get_current_time


async def list_events(client):
    return (await client.get("/scanner/events")).json()


async def list_holder_names(client, event, **params):
    response = await client.get(f"/scanner/events/{event.id}/tickets", params=params)
    return [ticket["holderName"] for ticket in response.json()["items"]]


@pytest.mark.parametrize(
    ("hours_until_start", "expected_count"),
    [
        pytest.param(-11, 0, id="ended yesterday"),
        pytest.param(-9.5, 1, id="ran past midnight"),
        pytest.param(14.5, 1, id="tonight, which is tomorrow in UTC"),
        pytest.param(15, 0, id="tomorrow"),
    ],
)
async def test_events_are_listed_on_their_local_date(
    session, staff_client, branch, hours_until_start, expected_count
):
    await create_event(session, branch, starts_in=timedelta(hours=hours_until_start))

    assert len(await list_events(staff_client)) == expected_count


async def test_class_is_not_listed(session, staff_client, branch):
    await create_class(session, branch, starts_in=timedelta(hours=1))

    assert await list_events(staff_client) == []


async def test_cancelled_event_is_not_listed(session, staff_client, event):
    await cancel_offering(session, offering_id=event.id, reason="Storm")

    assert await list_events(staff_client) == []


async def test_assigned_event_at_another_branch_is_listed(session, staff_client, staff):
    event = await create_event(session, await create_branch(session), starts_in=timedelta(hours=1))
    await create_staff_assignment(session, event.occurrences[0], staff)

    assert [item["id"] for item in await list_events(staff_client)] == [str(event.id)]


async def test_counts_cover_only_valid_tickets(session, staff_client, registration, head):
    tickets = [await create_ticket(session, registration, head.person) for _ in range(3)]
    tickets[0].scanned_at = tickets[1].cancelled_at = get_current_time()

    [event] = await list_events(staff_client)

    assert (event["admittedCount"], event["ticketCount"]) == (1, 2)


async def test_event_list_executes_two_statements(
    session, staff_client, branch, ticket, record_statements
):
    await create_event(session, branch, starts_in=timedelta(hours=1))

    with record_statements() as statements:
        await list_events(staff_client)

    assert len(statements) == 2


@pytest.mark.parametrize(
    "search", ["jose", "JOSÉ", " neil  jos ", "O\N{RIGHT SINGLE QUOTATION MARK}Neil"]
)
async def test_search_ignores_case_accents_and_word_order(
    session, staff_client, household, event, registration, ticket, search
):
    child = await create_child(session, household, first_name="José", last_name="O'Neil")
    await create_ticket(session, registration, child)

    assert await list_holder_names(staff_client, event, search=search) == ["José O'Neil"]


async def test_search_treats_a_wildcard_as_text(staff_client, event, ticket):
    assert await list_holder_names(staff_client, event, search="%") == []


async def test_cancelled_ticket_is_not_listed(staff_client, event, ticket):
    ticket.cancelled_at = get_current_time()

    assert await list_holder_names(staff_client, event) == []
