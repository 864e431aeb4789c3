import re

import pytest

from dev.factories.branches import create_branch
from dev.factories.catalog import (
    create_class,
)
from dev.factories.rentals import create_rental_request, create_rental_terms
from tests.support.admin import read_text
from tests.support.form_values import read_form_values
from tests.support.rentals import RENTAL_DATE, get_local_time


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("date=2027-01-16", True),
        ("date=2027-01-15", False),
        ("period=week", True),
        ("date=x", False),
    ],
)
async def test_calendar_shows_the_sessions_of_its_period(
    session, admin_client, branch, query, expected
):
    await create_class(session, branch, start_times=[get_local_time(9)])

    response = await admin_client.get(f"/admin/calendar?{query}")

    assert (response.status_code, "Power Cycle" in response.text) == (200, expected)


async def test_overlapping_sessions_stand_side_by_side(session, admin_client, branch):
    await create_class(session, branch, start_times=[get_local_time(9)])
    await create_class(session, branch, start_times=[get_local_time(9, 30)])
    await create_class(session, branch, start_times=[get_local_time(10)])

    response = await admin_client.get(f"/admin/calendar?date={RENTAL_DATE}")

    assert re.findall(r'data-track="(\d)"', response.text) == ["0", "1", "0"]


async def test_rental_names_its_household_and_status(
    session, admin_client, lap_pool, head, household
):
    await create_rental_terms(session, lap_pool)
    await create_rental_request(session, lap_pool, head, get_local_time(14))

    response = await admin_client.get(f"/admin/calendar?date={RENTAL_DATE}")

    assert f"Lap Pool 6 lanes Rental: {household.name} Requested" in read_text(response)


async def test_new_holiday_is_for_the_branch_of_the_calendar(session, global_admin_client, branch):
    await create_branch(session, name="Eastside")

    page = await global_admin_client.get(f"/admin/holidays/new?branch={branch.id}")

    assert read_form_values(page)["branch_id"] == [str(branch.id)]


@pytest.mark.parametrize(
    "slug", ["calendar", "check-in", "seasons", "closures/new", "programs/new", "classes/new"]
)
async def test_page_opens_at_the_last_selected_branch(session, global_admin_client, branch, slug):
    last_branch = await create_branch(session, name="Westside")
    await global_admin_client.get(f"/admin/calendar?branch={last_branch.id}")

    response = await global_admin_client.get(f"/admin/{slug}")

    assert response.headers["location"] == f"/admin/{slug}?branch={last_branch.id}"
