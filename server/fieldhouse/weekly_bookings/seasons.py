"""The transfer of weekly bookings from a series that has ended to its next season."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ClassSeries, Offering
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.weekly_bookings.dates import IS_SAME_SLOT
from fieldhouse.weekly_bookings.models import WeeklyBooking

_IS_UPCOMING = (Offering.starts_at > CURRENT_TIME) & Offering.cancelled_at.is_(None)

_LOCK_TRANSFERABLE = (
    select(WeeklyBooking, ClassSeries.id)
    .join(ClassSeries, ClassSeries.previous_series_id == WeeklyBooking.series_id)
    .where(
        exists().where(Offering.series_id == ClassSeries.id, _IS_UPCOMING, IS_PUBLISHED),
        ~exists().where(Offering.branch_id == Branch.id, IS_SAME_SLOT, _IS_UPCOMING),
    )
    .order_by(WeeklyBooking.id, ClassSeries.id)
    .with_for_update(of=WeeklyBooking)
)


async def transfer_to_next_season(session: AsyncSession) -> None:
    """Move each weekly booking without an upcoming date to its series' published successor."""
    series_ids = dict((await session.execute(_LOCK_TRANSFERABLE)).all())
    for weekly_booking, series_id in series_ids.items():
        duplicate = select(WeeklyBooking).filter_by(
            series_id=series_id, weekday=weekly_booking.weekday, person_id=weekly_booking.person_id
        )
        if await session.scalar(duplicate):
            await session.delete(weekly_booking)
        else:
            weekly_booking.series_id = series_id
