from datetime import timedelta

from dev.factories.branches import create_branch, create_branch_update
from fieldhouse.core.clock import get_current_time


async def list_titles(client):
    return [update["title"] for update in (await client.get("/updates")).json()["items"]]


async def test_feed_lists_the_newest_update_first(client, session, branch, clock):
    await create_branch_update(session, branch, title="Older")
    clock.shift(timedelta(hours=1))
    await create_branch_update(session, branch, title="Newer")

    assert await list_titles(client) == ["Newer", "Older"]


async def test_feed_follows_the_home_branch(client, session, branch):
    northgate = await create_branch(session)
    await create_branch_update(session, branch, title="From Riverside")
    await create_branch_update(session, northgate, title="From Northgate")

    await client.patch("/me", json={"homeBranchId": str(northgate.id)})

    assert await list_titles(client) == ["From Northgate"]


async def test_feed_omits_an_update_before_its_posting_time(client, session, branch):
    await create_branch_update(session, branch, posted_at=get_current_time() + timedelta(hours=1))

    assert await list_titles(client) == []


async def test_detail_returns_404_before_the_posting_time(client, session, branch):
    posted_at = get_current_time() + timedelta(hours=1)
    update = await create_branch_update(session, branch, posted_at=posted_at)

    response = await client.get(f"/updates/{update.id}")

    assert response.status_code == 404


async def test_summary_is_the_first_line_of_the_body(client, session, branch):
    update = await create_branch_update(session, branch, body="\r\nFour lanes.\r\n\r\nFrom Monday.")

    response = await client.get(f"/updates/{update.id}")

    assert response.json()["summary"] == "Four lanes."


async def test_feed_takes_two_statements(client, session, branch, record_statements):
    await create_branch_update(session, branch)
    await create_branch_update(session, branch)

    with record_statements() as statements:
        await client.get("/updates")

    assert len(statements) == 2
