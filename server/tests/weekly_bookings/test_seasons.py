import pytest
from sqlalchemy import select

from dev.factories.weekly_bookings import create_weekly_booking
from fieldhouse.catalog.models import ClassSeries, Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.timetable.copying.plans import plan_copies
from fieldhouse.timetable.copying.requests import build_season_requests
from fieldhouse.timetable.copying.saving import save_copies
from fieldhouse.timetable.drafts import publish_listings
from fieldhouse.weekly_bookings.models import WeeklyBooking
from tests.support.notifications import list_mail_subjects
from tests.support.weekly_bookings import WEEK, list_booked_names

JOB = "book_weekly_dates"


@pytest.fixture
def copy_season(session, branch, dates):
    """Return an async function that copies `dates` to `gap` after them and returns the first."""

    async def copy_season(*, gap=WEEK, is_published=True):
        first_date, last_date = dates[0].start_date, dates[-1].start_date
        (await session.get_one(ClassSeries, dates[0].series_id)).last_date = last_date
        requests = await build_season_requests(
            session,
            branch,
            first_date=first_date,
            last_date=last_date,
            new_first_date=last_date + gap,
        )
        [series] = await save_copies(session, branch, await plan_copies(session, branch, requests))
        if is_published:
            await publish_listings(session, branch_id=branch.id, listing_ids=[series.id])
        return await session.scalar(
            select(Offering).filter_by(series_id=series.id).order_by(Offering.starts_at)
        )

    return copy_season


@pytest.mark.parametrize(("week_count", "expected"), [(1, ["Dana"]), (6, ["Dana"]), (7, [])])
async def test_continues_in_a_season_within_six_weeks(
    session, weekly_booking, copy_season, clock, run_job, week_count, expected
):
    offering = await copy_season(gap=week_count * WEEK)
    clock.move_to(offering.starts_at - WEEK)

    await run_job(JOB)

    assert await list_booked_names(session, offering) == expected


async def test_current_season_is_booked_to_its_end(
    session, dates, weekly_booking, copy_season, clock, run_job
):
    await copy_season()
    clock.move_to(dates[-1].starts_at - WEEK)

    await run_job(JOB)

    assert await list_booked_names(session, dates[-1]) == ["Dana"]


@pytest.mark.parametrize(("is_published", "expected_count"), [(True, 0), (False, 1)])
async def test_end_is_announced_unless_the_next_season_is_published(
    session, dates, head, weekly_booking, copy_season, clock, run_job, is_published, expected_count
):
    await copy_season(is_published=is_published)
    clock.move_to(dates[-1].starts_at - WEEK)

    await run_job(JOB)

    assert len(await list_mail_subjects(session, head.email)) == expected_count


async def test_pause_lasts_into_the_next_season(
    session, weekly_booking, copy_season, clock, run_job
):
    weekly_booking.paused_at = get_current_time()
    offering = await copy_season()
    clock.move_to(offering.starts_at - WEEK)

    await run_job(JOB)

    assert await list_booked_names(session, offering) == []


async def test_request_for_the_next_season_replaces_the_transfer(
    session, dates, head, weekly_booking, copy_season, clock, run_job
):
    offering = await copy_season()
    expected = await create_weekly_booking(
        session, dates[0], head.person, series_id=offering.series_id
    )
    clock.move_to(offering.starts_at - WEEK)

    await run_job(JOB)

    assert list(await session.scalars(select(WeeklyBooking.id))) == [expected.id]
