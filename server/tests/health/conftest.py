import pytest

from dev.factories.households import create_child


@pytest.fixture
async def child(session, household):
    return await create_child(session, household)
