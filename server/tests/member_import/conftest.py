import pytest

from dev.factories.households import create_membership_type


@pytest.fixture
async def center(session, branch):
    """A center with one branch, Riverside, and Family and Adult memberships."""
    await create_membership_type(session, name="Family", max_household_size=4)
    await create_membership_type(session, name="Adult", max_household_size=1)
    await session.commit()
