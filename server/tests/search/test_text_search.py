import pytest

from dev.factories.catalog import create_class, create_program
from fieldhouse.catalog.models import Category
from fieldhouse.search.text_search import CATEGORY_NAMES


def test_every_category_has_a_name():
    assert CATEGORY_NAMES.keys() == set(Category)


@pytest.mark.parametrize(
    "search", ["kids’ cafe", "cafe kids", "camps", "Campamentos", "camps cafe", "t-ball"]
)
async def test_program_is_found_as_people_type_it(session, client, branch, search):
    await create_program(session, branch, title="Judo", category=Category.SPORTS)
    program = await create_program(
        session, branch, title="Kids' Café", description="With T-ball.", category=Category.CAMPS
    )

    response = await client.get("/programs", params={"search": search})

    assert [item["id"] for item in response.json()["items"]] == [str(program.id)]


async def test_description_does_not_match_across_words(session, client, branch):
    await create_program(session, branch, title="Judo", description="In a private area.")

    response = await client.get("/programs", params={"search": "tea"})

    assert response.json()["items"] == []


@pytest.mark.parametrize("search", ["yoga priya", "Priya N.", "nair priya", "mind & body"])
async def test_class_is_found_as_people_type_it(session, client, branch, search):
    yoga = await create_class(
        session, branch, title="Yoga", instructor="Priya Nair", category=Category.MIND_BODY
    )
    await create_class(
        session, branch, title="Spin", instructor="Priya Anand", category=Category.CYCLING
    )

    response = await client.get("/classes", params={"date": str(yoga.start_date), "search": search})

    assert [item["title"] for item in response.json()] == ["Yoga"]
