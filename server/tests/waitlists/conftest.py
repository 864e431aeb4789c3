import pytest

from dev.factories.catalog import create_program
from dev.factories.registrations import create_registration


@pytest.fixture
async def program(session, branch):
    return await create_program(session, branch, capacity=1, price_cents=4000)


@pytest.fixture
async def enrollment(session, program, other_head):
    """Takes the only spot of `program`."""
    return await create_registration(session, program, [other_head.person])
