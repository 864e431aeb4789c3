import asyncio
from contextlib import AsyncExitStack
from unittest.mock import Mock

import pytest
from httpx import ASGITransport

from dev.factories.admin import create_admin, create_branch_admin
from dev.factories.branches import create_branch
from fieldhouse.admin.core import form_page
from fieldhouse.checkout.offering_queue import wait_in_offering_queue
from tests.support.admin import AdminClient


@pytest.fixture
async def create_admin_client(app, settings, session):
    """Return an async function that creates a client, signed in as `account` when one is given.

    Each request first commits `session`. A sign-in lasts 12 hours of the test's clock.
    """
    commit_lock = asyncio.Lock()

    async def commit_session(_request):
        async with commit_lock:
            await session.commit()

    async with AsyncExitStack() as exit_stack:

        async def create_admin_client(account=None, *, app=app):
            client = AdminClient(
                transport=ASGITransport(app),
                base_url=settings.public_url,
                event_hooks={"request": [commit_session]},
            )
            exit_stack.push_async_callback(client.aclose)
            if account is not None:
                await client.sign_in(account.email)
            return client

        yield create_admin_client


@pytest.fixture
async def other_branch(session):
    return await create_branch(session, name="Northgate")


@pytest.fixture
async def admin_account(session, branch):
    return await create_branch_admin(session, branch)


@pytest.fixture
async def admin_client(create_admin_client, admin_account):
    """A client signed in as an admin of `branch` only."""
    return await create_admin_client(admin_account)


@pytest.fixture
async def global_admin_account(session):
    return await create_admin(session, name="Alex Kim")


@pytest.fixture
async def global_admin_client(create_admin_client, global_admin_account):
    """A client signed in as an admin of all branches."""
    return await create_admin_client(global_admin_account)


@pytest.fixture
def offering_queue_spy(monkeypatch):
    spy = Mock(wraps=wait_in_offering_queue)
    monkeypatch.setattr(form_page, "wait_in_offering_queue", spy)
    return spy
