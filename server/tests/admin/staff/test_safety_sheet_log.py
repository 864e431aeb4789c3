import pytest

from dev.factories.attendance import create_staffed_occurrence
from tests.support.admin import read_text

LOG_URL = "/admin/safety-sheet-log/list"


@pytest.fixture(autouse=True)
async def download(session, branch, volunteer, volunteer_client):
    occurrence = await create_staffed_occurrence(session, branch, assignees=[volunteer])
    (await volunteer_client.get(f"/sessions/{occurrence.id}/safety-sheets")).raise_for_status()


async def test_log_shows_the_time_the_user_and_the_occurrence(admin_client):
    response = await admin_client.get(LOG_URL)

    assert "Jan 12, 2027, 9:00 AM Sam Lindqvist Swim Lessons 3" in read_text(response)


@pytest.mark.parametrize(("search", "is_listed"), [("sam swim", True), ("rosa", False)])
async def test_search_matches_the_user_and_the_occurrence(admin_client, search, is_listed):
    response = await admin_client.get(LOG_URL, params={"search": search})

    assert ("Swim Lessons 3" in read_text(response)) is is_listed


async def test_log_omits_other_branch_downloads(admin_client, admin_account, other_branch):
    admin_account.branches = [other_branch]

    response = await admin_client.get(LOG_URL)

    assert "safety sheets will be listed here" in read_text(response)
