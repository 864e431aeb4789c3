import pytest

from dev.factories.households import create_membership_type


@pytest.fixture
async def center(session, branch):
    """The branch Riverside and the membership types Family and Adult."""
    await create_membership_type(session, name="Family", max_household_size=4)
    await create_membership_type(session, name="Adult", max_household_size=1)
    await session.commit()
