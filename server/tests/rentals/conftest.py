import pytest

from dev.factories.catalog import create_space
from dev.factories.rentals import create_rental_request, create_rental_terms
from fieldhouse.catalog.space_models import SpaceType
from tests.support.rentals import get_local_time


@pytest.fixture
async def space(session, branch):
    """A space without rental terms."""
    return await create_space(session, branch, name="Court 2", type=SpaceType.COURT)


@pytest.fixture
async def terms(session, space):
    """$35 an hour for up to 20 people, from 8 AM to 8 PM on every day."""
    return await create_rental_terms(session, space)


@pytest.fixture
def court(terms):
    """`space`, for rent on `terms`."""
    return terms.space


@pytest.fixture
async def registration(session, court, head, card):
    """A request for 2–4 PM on RENTAL_DATE: $70.00 with a deposit of $17.50."""
    return await create_rental_request(session, court, head, get_local_time(14), card=card)
