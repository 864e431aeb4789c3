from datetime import timedelta

import pytest

from dev.factories.catalog import create_class
from tests.support.admin import read_text


async def search_occurrences(admin_client, search, **parameters):
    parameters["search"] = search
    return read_text(await admin_client.get("/admin/sessions/list", params=parameters))


@pytest.mark.parametrize(
    ("search", "expected"),
    [("cycle", True), ("jamal", True), ("king power", True), ("king yoga", False), ("%", False)],
)
async def test_each_word_matches_the_title_or_the_instructor(
    session, admin_client, branch, search, expected
):
    await create_class(session, branch, title="Power Cycle", instructor="Jamal King")
    await create_class(session, branch, title="Sunrise Yoga", instructor=None)

    assert ("Power Cycle" in await search_occurrences(admin_client, search)) is expected


@pytest.mark.parametrize(("first_date", "expected"), [("", False), ("2020-01-01", True)])
async def test_search_finds_an_ended_occurrence_only_from_an_earlier_date(
    session, admin_client, branch, first_date, expected
):
    await create_class(session, branch, title="Power Cycle", starts_in=timedelta(days=-2))

    text = await search_occurrences(admin_client, "cycle", **{"from": first_date})

    assert ("Power Cycle" in text) is expected
