import re

import pytest

from dev.factories.admin import create_branch_admin
from dev.factories.branches import create_branch
from dev.factories.weekly_bookings import create_weekly_booking
from fieldhouse.core.clock import get_current_time
from tests.support.admin import read_text
from tests.support.notifications import list_mail_subjects
from tests.support.weekly_bookings import create_weekly_dates


async def test_admin_sets_the_branch_share(session, admin_client, branch):
    await admin_client.submit_form(
        f"/admin/branches/{branch.id}/weekly-booking-limit", {"weekly_booking_percent": "25"}
    )

    await session.refresh(branch)
    assert branch.weekly_booking_percent == 25


async def test_share_above_100_is_refused(admin_client, branch):
    response = await admin_client.submit_form(
        f"/admin/branches/{branch.id}/weekly-booking-limit", {"weekly_booking_percent": "101"}
    )

    assert "Enter a number from 0 to 100." in response.text


@pytest.fixture
async def weekly_booking(session, branch, head):
    [offering] = await create_weekly_dates(session, branch, week_count=1)
    return await create_weekly_booking(session, offering, head.person, paused_at=get_current_time())


@pytest.mark.parametrize(
    "path",
    [
        "/admin/classes/details/{series_id}",
        "/admin/households/details/{household_id}",
        "/admin/weekly-bookings/list?search=dana",
    ],
)
async def test_page_lists_the_weekly_booking(admin_client, head, weekly_booking, path):
    ids = {"series_id": weekly_booking.series_id, "household_id": head.person.household_id}

    text = read_text(await admin_client.get(path.format(**ids)))

    assert re.search(r"Dana Whitfield Power Cycle\s?Wed 9:00\sAM · .+ Paused Stop", text)


async def test_desk_stops_a_weekly_booking(admin_client, create_client, head, weekly_booking):
    await admin_client.submit_form(f"/admin/weekly-bookings/{weekly_booking.id}/stop", {})

    assert (await create_client(head).get("/weekly-bookings")).json() == []


async def test_member_is_told_of_the_stop(session, admin_client, head, weekly_booking):
    await admin_client.submit_form(f"/admin/weekly-bookings/{weekly_booking.id}/stop", {})

    assert await list_mail_subjects(session, head.email) == ["Weekly booking stopped: Power Cycle"]


async def test_admin_of_another_branch_cannot_stop_it(session, create_admin_client, weekly_booking):
    admin = await create_branch_admin(session, await create_branch(session, name="Lakeview"))
    client = await create_admin_client(admin)

    response = await client.get(f"/admin/weekly-bookings/{weekly_booking.id}/stop")

    assert response.status_code == 404
