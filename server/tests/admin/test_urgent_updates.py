from datetime import timedelta

import pytest

from dev.factories.branches import create_branch_update
from fieldhouse.core.clock import get_current_time


async def list_urgent_titles(client):
    response = await client.get("/sync", params={"part": "urgentUpdates"})
    return [update["title"] for update in response.json()["urgentUpdates"]]


@pytest.fixture
def post_update(admin_client, branch):
    async def post_update(**fields):
        form = {"branch_id": str(branch.id), "title": "No hot water", "body": "Until noon."}
        return await admin_client.submit_form("/admin/updates/new", form | fields)

    return post_update


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"urgent_until": "2027-01-12T12:00"}, ["No hot water"]),
        ({}, []),
        ({"posted_at": "2027-01-12T10:00", "urgent_until": "2027-01-12T12:00"}, []),
    ],
    ids=["urgent", "ordinary", "scheduled"],
)
async def test_only_a_posted_urgent_update_is_synced(client, post_update, fields, expected):
    await post_update(**fields)

    assert await list_urgent_titles(client) == expected


async def test_urgency_ends_at_the_branch_time(client, post_update, clock):
    await post_update(urgent_until="2027-01-12T12:00")

    clock.shift(timedelta(hours=3))

    assert await list_urgent_titles(client) == []


async def test_urgency_that_ends_before_the_post_is_refused(post_update):
    response = await post_update(urgent_until="2027-01-12T08:00")

    assert "Choose a time after the update is posted." in response.text


async def test_update_of_another_branch_is_not_synced(session, client, other_branch):
    urgent_until = get_current_time() + timedelta(days=1)
    await create_branch_update(session, other_branch, urgent_until=urgent_until)

    assert await list_urgent_titles(client) == []
