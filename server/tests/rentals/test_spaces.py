import pytest

from dev.factories.branches import create_branch
from dev.factories.catalog import create_space
from dev.factories.rentals import create_extra, create_rental_terms
from fieldhouse.branches.features import Feature
from fieldhouse.households.models import MembershipStatus
from fieldhouse.pricing.calculation import calculate_percentage
from tests.support.errors import get_error
from tests.support.rentals import get_local_time


async def list_space_names(client, **params):
    return [item["name"] for item in (await client.get("/spaces", params=params)).json()["items"]]


async def get_quote(client, space, extras=()):
    params = {
        "startsAt": get_local_time(14).isoformat(),
        "hourCount": 2,
        "extraIds": [str(extra.id) for extra in extras],
    }
    return await client.get(f"/spaces/{space.id}/quote", params=params)


@pytest.fixture
def create_rooms(session, branch):
    async def create_rooms(space_count):
        for _ in range(space_count):
            terms = await create_rental_terms(session, await create_space(session, branch))
            await create_extra(session, terms.space)

    return create_rooms


async def test_list_omits_a_space_without_terms(client, session, branch, court):
    await create_space(session, branch, name="Studio A")

    assert await list_space_names(client) == ["Court 2"]


async def test_list_omits_an_unlisted_space(client, terms):
    terms.is_listed = False

    assert await list_space_names(client) == []


async def test_list_omits_a_branch_without_rentals(client, branch, court):
    branch.features = [Feature.CLASSES]

    assert await list_space_names(client) == []


async def test_list_filters_by_type(client, session, branch, court):
    await create_rental_terms(session, await create_space(session, branch, name="Party Room"))

    assert await list_space_names(client, type="room") == ["Party Room"]


async def test_list_filters_by_branch(client, session, branch, court):
    await create_rental_terms(session, await create_space(session, await create_branch(session)))

    assert await list_space_names(client, branchId=str(branch.id)) == ["Court 2"]


@pytest.mark.parametrize("space_count", [1, 5])
async def test_list_runs_two_statements(client, create_rooms, record_statements, space_count):
    await create_rooms(space_count)

    with record_statements() as statements:
        await client.get("/spaces")

    assert len(statements) == 2


async def test_detail_explains_why_an_inactive_household_cannot_request(client, household, court):
    household.membership_status = MembershipStatus.ON_HOLD

    response = await client.get(f"/spaces/{court.id}")

    assert "membership isn't active" in response.json()["requestDisabledReason"]


async def test_quote_adds_hours_and_extras(client, session, court):
    extra = await create_extra(session, court, price_cents=1500)

    quote = (await get_quote(client, court, [extra])).json()

    assert (quote["totalCents"], quote["depositCents"], quote["remainderCents"]) == (
        8500,
        2125,
        6375,
    )


async def test_quote_counts_a_duplicate_extra_once(client, session, court):
    extra = await create_extra(session, court, price_cents=1500)

    assert (await get_quote(client, court, [extra, extra])).json()["totalCents"] == 8500


async def test_quote_refuses_an_extra_of_another_space(client, session, branch, court):
    extra = await create_extra(session, await create_space(session, branch))

    assert get_error(await get_quote(client, court, [extra])) == (409, "extra_unavailable")


@pytest.mark.parametrize(("total_cents", "expected"), [(1001, 250), (1002, 251), (1003, 251)])
def test_deposit_rounds_half_a_cent_up(total_cents, expected):
    assert calculate_percentage(total_cents, 25) == expected
