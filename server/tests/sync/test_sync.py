from datetime import timedelta

import pytest

from benchmarks.routes.registry import Context
from dev.factories.branches import create_branch_update
from dev.factories.catalog import create_class
from dev.factories.notifications import create_notification
from dev.factories.registrations import create_registration
from dev.sample_data.loaders import load_sample_data
from fieldhouse.core.clock import get_current_time
from fieldhouse.sync import responses
from fieldhouse.sync.schemas import SyncPart


@pytest.fixture
async def sample_client(session, settings, create_client):
    await load_sample_data(session, settings)
    return create_client(await Context(session, settings, iter([])).load_login("householdHead"))


async def sync(client, **params):
    return (await client.get("/sync", params=params)).raise_for_status().json()


async def list_digests(client):
    return list((await sync(client))["digests"].values())


async def post_update(session, branch, title, *, age_days, urgent_until=None):
    posted_at = get_current_time() - timedelta(days=age_days)
    await create_branch_update(
        session, branch, title=title, posted_at=posted_at, urgent_until=urgent_until
    )


async def test_every_part_is_returned_without_a_digest(client):
    body = await sync(client)

    assert set(body["digests"]) == set(SyncPart)
    assert {name for name, value in body.items() if value is not None} == {"digests", *SyncPart}


@pytest.mark.parametrize(
    ("part", "path"),
    [
        ("me", "/me"),
        ("balance", "/balance"),
        ("closures", "/closures"),
        ("safetyAlerts", "/household/safety-alerts"),
    ],
)
async def test_part_equals_the_response_of_its_own_route(sample_client, part, path):
    body = await sync(sample_client, part=part)

    assert body[part] == (await sample_client.get(path)).json()


async def test_unchanged_parts_are_omitted(sample_client, clock):
    digests = await list_digests(sample_client)
    clock.shift(timedelta(seconds=1))

    body = await sync(sample_client, digest=digests)

    assert {name: value for name, value in body.items() if value is not None} == {"digests": {}}


async def test_only_the_changed_part_is_returned(client, session, head):
    digests = await list_digests(client)
    await create_notification(session, head)

    body = await sync(client, digest=digests)

    assert (list(body["digests"]), body["unreadCount"]) == (["unreadCount"], 1)


async def test_equal_values_of_two_parts_have_different_digests(client):
    digests = (await sync(client))["digests"]

    body = await sync(client, part="closures", digest=digests["latestUpdates"])

    assert body["closures"] == []


async def test_a_part_that_is_not_requested_costs_no_statement(client, record_statements):
    await sync(client)

    with record_statements() as statements:
        await sync(client, part="unreadCount")

    assert len(statements) == 2


async def test_upcoming_registrations_include_every_page(client, session, branch, ava, monkeypatch):
    monkeypatch.setattr(responses, "REGISTRATION_PAGE_SIZE", 1)
    await create_registration(session, await create_class(session, branch), [ava])
    await create_registration(session, await create_class(session, branch), [ava])

    body = await sync(client, part="upcomingRegistrations")

    assert len(body["upcomingRegistrations"]) == 2


async def test_unknown_part_is_refused(client):
    assert (await client.get("/sync", params={"part": "passwords"})).status_code == 422


async def test_an_old_urgent_update_is_not_among_the_latest(client, session, branch):
    now = get_current_time()
    urgent_until = now + timedelta(hours=1)
    await post_update(session, branch, "Old", age_days=9, urgent_until=urgent_until)
    await post_update(session, branch, "Fourth", age_days=4)
    await post_update(session, branch, "Third", age_days=3)
    await post_update(session, branch, "Second", age_days=2, urgent_until=now)
    await post_update(session, branch, "First", age_days=1, urgent_until=urgent_until)
    await post_update(session, branch, "Scheduled", age_days=-1)

    body = await sync(client)

    assert [update["title"] for update in body["latestUpdates"]] == ["First", "Second", "Third"]
    assert [update["title"] for update in body["urgentUpdates"]] == ["First", "Old"]


async def test_latest_updates_equal_the_first_page_of_the_feed(sample_client):
    body = await sync(sample_client, part="latestUpdates")

    assert body["latestUpdates"] == (await sample_client.get("/updates?limit=3")).json()["items"]
