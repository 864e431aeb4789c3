import pytest

from dev.factories.households import create_household, create_person
from dev.factories.weekly_bookings import create_weekly_booking
from tests.support.weekly_bookings import create_weekly_dates


@pytest.fixture
async def dates(session, branch):
    """Six Wednesdays from January 13, with four spots, of which weekly bookings get two."""
    return await create_weekly_dates(session, branch, capacity=4)


@pytest.fixture
async def weekly_booking(session, dates, head):
    return await create_weekly_booking(session, dates[0], head.person)


@pytest.fixture
def add_applicants(session, branch, dates):
    """Return an async function that gives a new person of each name a weekly booking, in order."""

    async def add_applicants(*first_names):
        household = await create_household(session, branch)
        persons = [await create_person(session, household, first_name=name) for name in first_names]
        for person in persons:
            await create_weekly_booking(session, dates[0], person)
        return persons

    return add_applicants
