from datetime import timedelta

import pytest

from dev.factories.catalog import create_event, create_program
from dev.factories.registrations import create_registration
from fieldhouse.catalog.models import Category


@pytest.mark.parametrize(
    ("filters", "expected_titles"),
    [
        ({}, ["Open House", "Concert"]),
        ({"maxPriceCents": 0}, ["Open House"]),
        ({"minPriceCents": 1, "maxPriceCents": 1500}, ["Concert"]),
        ({"minPriceCents": 1501}, []),
        ({"category": "arts"}, ["Concert"]),
        ({"dateTo": "2027-01-13"}, ["Open House"]),
    ],
)
async def test_filters_select_events(client, session, branch, filters, expected_titles):
    await create_event(session, branch, title="Open House", starts_in=timedelta(days=1))
    await create_event(session, branch, title="Concert", category=Category.ARTS, price_cents=1500)

    page = (await client.get("/events", params=filters)).json()

    assert [event["title"] for event in page["items"]] == expected_titles
    assert page["totalCount"] == len(expected_titles)


async def test_sold_out_event_is_full(client, session, branch):
    event = await create_event(session, branch, capacity=1)
    await create_registration(session, event)

    detail = (await client.get(f"/events/{event.id}")).json()

    assert (detail["sold"], detail["spotsLeft"], detail["availability"]) == (1, 0, "full")


async def test_program_id_is_not_found_as_an_event(client, session, branch):
    program = await create_program(session, branch)

    assert (await client.get(f"/events/{program.id}")).status_code == 404
