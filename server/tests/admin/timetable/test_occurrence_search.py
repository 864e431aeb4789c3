from datetime import UTC, datetime, timedelta

import pytest

from dev.factories.catalog import create_class
from fieldhouse.core.clock import get_current_time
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


async def test_search_follows_a_changed_title(session, admin_client, branch):
    offering = await create_class(session, branch, title="Power Cycle", instructor="Jamal King")

    offering.title = "Sunrise Yoga"

    assert "Sunrise Yoga" in await search_occurrences(admin_client, "yoga king")
    assert "No matches" in await search_occurrences(admin_client, "cycle")


async def test_search_follows_a_changed_instructor(session, admin_client, branch):
    offering = await create_class(session, branch, title="Power Cycle", instructor="Jamal King")

    offering.occurrences[0].instructor = "Rosa Vega"

    assert "Power Cycle" in await search_occurrences(admin_client, "vega cycle")
    assert "No matches" in await search_occurrences(admin_client, "jamal")


@pytest.mark.parametrize(
    ("timezone", "expected"), [("America/New_York", True), ("America/Los_Angeles", False)]
)
async def test_first_date_is_local_to_each_branch(
    session, global_admin_client, branch, other_branch, timezone, expected
):
    other_branch.timezone = timezone
    starts_in = datetime(2027, 1, 20, 5, 30, tzinfo=UTC) - get_current_time()
    await create_class(session, other_branch, title="Power Cycle", starts_in=starts_in)
    await create_class(session, branch, title="Sunrise Yoga", starts_in=starts_in)

    text = await search_occurrences(global_admin_client, "", **{"from": "2027-01-20"})

    assert ("Power Cycle" in text, "Sunrise Yoga" in text) == (expected, False)
