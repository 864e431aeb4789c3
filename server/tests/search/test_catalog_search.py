from datetime import UTC, datetime, timedelta

import pytest

from dev.factories.branches import create_branch
from dev.factories.catalog import create_class, create_event, create_program, create_space
from dev.factories.registrations import create_registration
from dev.factories.rentals import create_rental_terms
from fieldhouse.catalog.models import Category
from fieldhouse.catalog.space_models import SpaceType
from fieldhouse.core.clock import get_current_time
from fieldhouse.search.results import MAX_MATCH_COUNT

# 7:00 PM in the branch's time zone.
MONDAY_EVENING = datetime(2027, 1, 19, 1, tzinfo=UTC)


async def search(client, query):
    return (await client.get("/search", params={"query": query})).json()


async def create_dance_class(session, branch, starts_at=MONDAY_EVENING, **overrides):
    return await create_class(
        session,
        branch,
        title="Zumba",
        category=Category.DANCE,
        start_times=[starts_at],
        **overrides,
    )


def list_class_ids(results):
    return [item["nextClass"]["id"] for item in results["classes"]["items"]]


@pytest.fixture
async def swim_records(session, branch):
    await create_program(session, branch, title="Swim Lessons")
    await create_class(session, branch, title="Masters Swim")
    await create_event(session, branch, title="Family Swim Night")
    await create_space(session, branch, name="Swim Center")


@pytest.mark.usefixtures("swim_records")
@pytest.mark.parametrize(("query", "expected_count"), [(" SWÍM ", 1), ("curling", 0), ("%", 0)])
async def test_one_query_searches_every_kind(client, query, expected_count):
    results = await search(client, query)

    assert {kind: len(matches["items"]) for kind, matches in results.items()} == dict.fromkeys(
        ("programs", "classes", "events", "spaces"), expected_count
    )


@pytest.mark.parametrize("query", ["dance", "baile", "zumba jamal"])
async def test_a_class_is_found_on_a_later_day(client, session, branch, query):
    dance_class = await create_dance_class(session, branch)

    assert list_class_ids(await search(client, query)) == [str(dance_class.id)]


async def test_a_weekly_class_is_one_match_with_its_next_date(client, session, branch):
    await create_dance_class(session, branch, MONDAY_EVENING + timedelta(days=7))
    await create_dance_class(session, branch, MONDAY_EVENING + timedelta(days=3), instructor="Ana")
    next_class = await create_dance_class(session, branch)

    [match] = (await search(client, "dance"))["classes"]["items"]

    assert (match["nextClass"]["id"], match["weekdays"]) == (str(next_class.id), [1, 4])


async def test_another_start_time_is_another_match(client, session, branch):
    evening = await create_dance_class(session, branch)
    morning = await create_dance_class(session, branch, MONDAY_EVENING - timedelta(hours=10))

    assert list_class_ids(await search(client, "dance")) == [str(morning.id), str(evening.id)]


async def test_started_cancelled_and_draft_classes_are_omitted(client, session, branch):
    await create_dance_class(session, branch, get_current_time() - timedelta(minutes=1))
    await create_dance_class(session, branch, cancelled_at=get_current_time())
    await create_dance_class(session, branch, is_draft=True)

    assert (await search(client, "dance"))["classes"] == {"items": [], "totalCount": 0}


async def test_a_class_carries_the_callers_booking(client, session, branch, head):
    booking = await create_registration(
        session, await create_dance_class(session, branch), [head.person]
    )

    [match] = (await search(client, "dance"))["classes"]["items"]

    assert match["nextClass"]["bookings"][0]["registrationId"] == str(booking.id)


@pytest.mark.usefixtures("swim_records")
async def test_the_home_branch_comes_first(client, session, branch):
    other_branch = await create_branch(session, name="Aardvark Park")
    await create_program(session, other_branch, title="Adult Swim")
    await create_class(session, other_branch, title="Lap Swim", starts_in=timedelta(hours=1))
    await create_event(session, other_branch, title="Swim Meet", starts_in=timedelta(hours=1))
    await create_space(session, other_branch, name="Swim Annex")

    results = await search(client, "swim")

    first_matches = [
        results["programs"]["items"][0],
        results["classes"]["items"][0]["nextClass"],
        results["events"]["items"][0],
        results["spaces"]["items"][0],
    ]
    assert {item["branch"]["id"] for item in first_matches} == {str(branch.id)}


async def test_a_match_in_the_title_precedes_one_in_the_description(client, session, branch):
    await create_program(session, branch, title="Adventure Camp", description="A daily swim.")
    await create_program(session, branch, title="Swim Lessons")

    programs = (await search(client, "swim"))["programs"]["items"]

    assert [item["name"] for item in programs] == ["Swim Lessons", "Adventure Camp"]


@pytest.mark.parametrize("query", ["pool", "piscina"])
async def test_a_space_is_found_by_its_type(client, session, branch, query):
    await create_space(session, branch, name="Natatorium", type=SpaceType.POOL)

    [space] = (await search(client, query))["spaces"]["items"]

    assert space["name"] == "Natatorium"


@pytest.mark.parametrize(("is_listed", "expected_cents"), [(True, 3500), (False, None)])
async def test_only_a_rentable_space_has_a_price(
    client, session, branch, is_listed, expected_cents
):
    court = await create_space(session, branch, name="Court 1")
    await create_rental_terms(session, court, hourly_cents=3500, is_listed=is_listed)

    [space] = (await search(client, "court"))["spaces"]["items"]

    assert space["hourlyCents"] == expected_cents


async def test_matches_beyond_the_limit_are_counted(client, session, branch):
    for index in range(MAX_MATCH_COUNT + 1):
        await create_program(session, branch, title=f"Stage {index}")

    programs = (await search(client, "stage"))["programs"]

    assert (len(programs["items"]), programs["totalCount"]) == (30, 31)


async def test_a_query_over_100_characters_is_refused(client):
    assert (await client.get("/search", params={"query": "a" * 101})).status_code == 422


@pytest.mark.parametrize(
    ("query", "expected_count"), [("power jamal annex", 1), ("cycling king", 1), ("power lee", 0)]
)
async def test_each_word_must_match_some_part_of_the_same_class(
    client, session, branch, query, expected_count
):
    await create_class(session, branch, space=await create_space(session, branch, name="Annex"))
    await create_class(session, branch, title="Sunrise Spin", instructor="Dana Lee")

    response = await client.get("/search", params={"query": query})

    assert response.json()["classes"]["totalCount"] == expected_count
