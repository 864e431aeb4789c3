from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.users import create_household_head
from fieldhouse.notifications import devices
from fieldhouse.notifications.models import Device


async def list_devices(session):
    return (await session.execute(select(Device.token, Device.user_id))).all()


async def test_registration_stores_the_token(client, session, head):
    await client.post("/devices", json={"token": "phone"})

    assert await list_devices(session) == [("phone", head.id)]


async def test_token_belongs_to_its_latest_user(client, create_client, session, branch):
    next_user = await create_household_head(session, branch)
    await client.post("/devices", json={"token": "phone"})

    await create_client(next_user).post("/devices", json={"token": "phone"})

    assert await list_devices(session) == [("phone", next_user.id)]


async def test_oldest_token_is_deleted_past_the_limit(client, session, head, clock, monkeypatch):
    monkeypatch.setattr(devices, "MAX_DEVICES_PER_USER", 1)
    await client.post("/devices", json={"token": "old-phone"})
    clock.shift(timedelta(days=1))

    await client.post("/devices", json={"token": "new-phone"})

    assert await list_devices(session) == [("new-phone", head.id)]


@pytest.mark.parametrize("token", ["", "a" * 501, "a\x00"], ids=["empty", "too_long", "nul"])
async def test_invalid_token_returns_422(client, token):
    response = await client.post("/devices", json={"token": token})

    assert response.status_code == 422
