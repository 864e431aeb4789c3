from dev.factories.weekly_bookings import create_weekly_booking
from fieldhouse.core.clock import get_current_time
from tests.support.admin import read_text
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


async def test_class_page_lists_its_weekly_bookings(session, admin_client, branch, head):
    [offering] = await create_weekly_dates(session, branch, week_count=1)
    await create_weekly_booking(session, offering, head.person, paused_at=get_current_time())

    response = await admin_client.get(f"/admin/classes/details/{offering.series_id}")

    assert "Dana Whitfield Wed Paused" in read_text(response)
