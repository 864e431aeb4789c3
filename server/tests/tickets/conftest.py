from datetime import timedelta

import pytest

from dev.factories.catalog import create_event
from dev.factories.checkout import create_ticket
from dev.factories.registrations import create_registration


@pytest.fixture
async def event(session, branch):
    """An event at 6 PM today."""
    return await create_event(session, branch, starts_in=timedelta(hours=9))


@pytest.fixture
async def registration(session, event, head):
    return await create_registration(session, event, [head.person])


@pytest.fixture
async def ticket(session, registration, head):
    return await create_ticket(session, registration, head.person)
