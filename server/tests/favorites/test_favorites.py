from datetime import timedelta

import pytest

from dev.factories.catalog import create_class


@pytest.fixture
async def cycle(session, branch):
    """Power Cycle with Jamal King, a week after three other classes on January 13."""
    await create_class(session, branch, title="POWER CYCLE", instructor="Rosa Ortiz")
    await create_class(session, branch, title="Boot Camp")
    await create_class(session, branch, title="Yoga", instructor=None)
    return await create_class(session, branch, starts_in=timedelta(days=8))


async def list_favorite_titles(client):
    response = await client.get("/classes", params={"date": "2027-01-13", "favoritesOnly": True})
    return [item["title"] for item in response.json()]


@pytest.mark.parametrize(
    ("kind", "expected"), [("class", ["POWER CYCLE"]), ("instructor", ["Boot Camp"])]
)
async def test_filter_finds_other_classes_with_the_name(client, cycle, kind, expected):
    await client.put(f"/classes/{cycle.id}/favorites/{kind}")

    assert await list_favorite_titles(client) == expected


async def test_class_reports_each_kind_of_favorite(client, cycle):
    await client.put(f"/classes/{cycle.id}/favorites/instructor")

    class_session = (await client.get(f"/classes/{cycle.id}")).json()

    assert (class_session["isFavorite"], class_session["isInstructorFavorite"]) == (False, True)


async def test_one_removal_undoes_a_repeated_addition(client, cycle):
    path = f"/classes/{cycle.id}/favorites/class"
    await client.put(path)
    (await client.put(path)).raise_for_status()

    await client.delete(path)

    assert await list_favorite_titles(client) == []


async def test_favorites_belong_to_one_user(client, create_client, spouse, cycle):
    await client.put(f"/classes/{cycle.id}/favorites/class")

    assert await list_favorite_titles(create_client(spouse)) == []


@pytest.mark.parametrize("overrides", [{"instructor": None}, {"is_draft": True}])
async def test_missing_or_unpublished_instructor_returns_404(session, client, branch, overrides):
    offering = await create_class(session, branch, **overrides)

    response = await client.put(f"/classes/{offering.id}/favorites/instructor")

    assert response.status_code == 404
