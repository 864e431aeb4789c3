import pytest


@pytest.fixture
def create_feed_url(create_client):
    async def create_feed_url(user):
        client = create_client(user)
        await client.put("/calendar-subscription")
        return (await client.get("/calendar-subscription")).json()["url"]

    return create_feed_url


@pytest.fixture
async def feed_url(create_feed_url, head):
    return await create_feed_url(head)
