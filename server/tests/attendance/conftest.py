import pytest

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.households import create_child


@pytest.fixture
async def ava(session, household):
    return await create_child(session, household)


@pytest.fixture
async def occurrence(session, branch, volunteer, ava):
    """A meeting from 8:30 to 9:30 AM today, with `volunteer` assigned and `ava` on the roster."""
    return await create_staffed_occurrence(session, branch, assignees=[volunteer], persons=[ava])
