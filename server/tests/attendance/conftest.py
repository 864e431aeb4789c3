import pytest

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.health import create_contact


@pytest.fixture
async def occurrence(session, branch, volunteer, ava):
    """An occurrence at 8:30–9:30 AM today, with `volunteer` assigned and `ava` on the roster."""
    return await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])


@pytest.fixture
async def june(session, ava):
    return await create_contact(session, ava, name="June Okafor", is_pickup=True)
