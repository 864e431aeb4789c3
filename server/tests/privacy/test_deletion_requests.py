import asyncio

from sqlalchemy import func, select, update

from dev.factories.branches import create_branch
from fieldhouse.core.clock import get_current_time
from fieldhouse.privacy.models import DeletionRequest

PATH = "/me/deletion-request"


async def get_pending_request(client):
    return (await client.get(PATH)).json()["pendingRequest"]


async def count_requests(session):
    return await session.scalar(select(func.count(DeletionRequest.id)))


async def test_request_goes_to_the_branch_of_the_household(client, session, head):
    head.home_branch_id = (await create_branch(session)).id

    await client.put(PATH)

    assert (await get_pending_request(client))["branch"]["name"] == "Riverside"


async def test_simultaneous_requests_create_one_record(client, session):
    responses = await asyncio.gather(client.put(PATH), client.put(PATH))

    assert [response.status_code for response in responses] == [204, 204]
    assert await count_requests(session) == 1


async def test_withdrawal_removes_the_pending_request(client):
    await client.put(PATH)

    await client.delete(PATH)

    assert await get_pending_request(client) is None


async def test_withdrawal_keeps_the_request_of_another_user(client, session, other_client):
    await client.put(PATH)

    await other_client.delete(PATH)

    assert await count_requests(session) == 1


async def test_withdrawal_keeps_a_completed_request(client, session):
    await client.put(PATH)
    await session.execute(update(DeletionRequest).values(completed_at=get_current_time()))

    await client.delete(PATH)

    assert await count_requests(session) == 1
