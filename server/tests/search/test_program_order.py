from datetime import UTC, datetime, timedelta

import pytest

from dev.factories.catalog import create_program, create_program_group
from fieldhouse.catalog.models import GroupUnit
from fieldhouse.core.clock import get_current_time


async def get_page(client, **filters):
    return (await client.get("/programs", params=filters)).json()


def list_names(page):
    return [program["name"] for program in page["items"]]


@pytest.fixture
async def stages(session, branch):
    return [
        await create_program(session, branch, title=title, starts_in=timedelta(days=day_count))
        for day_count, title in enumerate(["stage 4", "Stage 13", "Stage 1", "Ábaco"], 1)
    ]


@pytest.mark.usefixtures("stages")
async def test_names_are_in_natural_order(client):
    assert list_names(await get_page(client)) == ["Ábaco", "Stage 1", "stage 4", "Stage 13"]


@pytest.mark.usefixtures("stages")
async def test_the_next_page_continues_the_natural_order(client):
    cursor = (await get_page(client, limit=3))["nextCursor"]

    page = await get_page(client, cursor=cursor)

    assert (list_names(page), page["totalCount"]) == (["Stage 13"], 4)


async def test_a_group_is_ordered_by_its_own_title(client, session, branch):
    group = await create_program_group(session, branch, title="Swim Lessons")
    await create_program(session, branch, title="Angelfish", group=group)
    await create_program(session, branch, title="Karate")

    assert list_names(await get_page(client)) == ["Karate", "Angelfish"]


@pytest.mark.parametrize(
    ("unit", "expected_names"),
    [
        (GroupUnit.TIME, ["Stage 1", "stage 4", "Stage 13"]),
        (GroupUnit.WEEK, ["stage 4", "Stage 13", "Stage 1"]),
    ],
)
async def test_a_group_orders_times_by_name_and_weeks_by_start(
    client, session, branch, stages, unit, expected_names
):
    group = await create_program_group(session, branch, unit=unit)
    stages[0].group = stages[1].group = stages[2].group = group

    detail = (await client.get(f"/program-groups/{group.id}")).json()

    assert [program["name"] for program in detail["programs"]] == expected_names


async def test_a_group_lists_the_weekdays_of_all_its_programs(client, session, branch):
    group = await create_program_group(session, branch)
    saturday, monday = datetime(2027, 1, 23, 15, tzinfo=UTC), datetime(2027, 1, 25, 15, tzinfo=UTC)
    await create_program(session, branch, group=group, start_times=[saturday])
    await create_program(session, branch, group=group, start_times=[monday])

    [program] = (await get_page(client))["items"]

    assert program["group"]["weekdays"] == [1, 6]


async def test_the_next_registration_to_open_is_featured(client, stages):
    stages[1].registration_opens_at = get_current_time() + timedelta(hours=1)

    page = await get_page(client, isFeaturedFirst=True)

    assert list_names(page) == ["Stage 13", "Ábaco", "Stage 1", "stage 4"]
    assert page["featuredId"] == str(stages[1].id)


async def test_otherwise_the_next_start_with_a_spot_is_featured(client, stages):
    stages[0].capacity = 0

    page = await get_page(client, isFeaturedFirst=True)

    assert page["featuredId"] == str(stages[1].id)


async def test_a_full_program_is_not_featured(client, session, branch):
    await create_program(session, branch, capacity=0)

    assert (await get_page(client, isFeaturedFirst=True))["featuredId"] is None
