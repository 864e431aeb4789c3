from datetime import date

import pytest

from dev.factories.households import create_membership_type
from dev.factories.memberships import create_membership_price, create_subscription


@pytest.fixture
async def price(session, household):
    """7,900 cents a month for the type of `household`."""
    household.membership_type.name = "Family"
    return await create_membership_price(session, household.membership_type)


@pytest.fixture
async def subscription(session, household, price):
    """`household` has paid for January."""
    return await create_subscription(session, household, next_period_on=date(2027, 2, 1))


@pytest.fixture
async def adult_type(session):
    membership_type = await create_membership_type(session, name="Adult", max_household_size=1)
    await create_membership_price(session, membership_type, amount_cents=4500)
    return membership_type


@pytest.fixture
def bill_on(clock, run_job):
    """Return an async function that runs the dues job at midday of an ISO date."""

    async def bill_on(day):
        clock.move_to(f"{day}T18:00:00+00:00")
        await run_job("bill_dues")

    return bill_on


@pytest.fixture
def request_change(client):
    return lambda action, **body: client.post(
        "/membership/changes", json={"action": action, **body}
    )


@pytest.fixture
def apply_change(request_change):
    async def apply_change(action, **body):
        return (await request_change(action, **body)).raise_for_status().json()

    return apply_change


@pytest.fixture
def get_membership(client):
    async def get_membership():
        return (await client.get("/membership")).raise_for_status().json()

    return get_membership
