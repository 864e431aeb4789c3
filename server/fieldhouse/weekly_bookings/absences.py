"""The pause of a weekly booking whose person no longer attends."""

from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.attendance.models import (
    AttendanceEvent,
    AttendanceEventType,
    AttendanceRecord,
    Mark,
)
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.weekly_bookings.dates import IS_SAME_SLOT
from fieldhouse.weekly_bookings.models import WeeklyBooking
from fieldhouse.weekly_bookings.notifications import notify_paused

ABSENCE_LIMIT = 3

_IS_INDIVIDUAL_MARK = exists().where(
    AttendanceEvent.occurrence_id == AttendanceRecord.occurrence_id,
    AttendanceEvent.person_id == AttendanceRecord.person_id,
    AttendanceEvent.occurred_at == AttendanceRecord.taken_at,
    AttendanceEvent.mark == AttendanceRecord.mark,
    AttendanceEvent.type == AttendanceEventType.MARK,
)

# A date without a mark, or with a bulk Absent mark, neither counts nor interrupts the count.
_latest_marks = (
    select(AttendanceRecord.mark)
    .join(AttendanceRecord.occurrence)
    .join(Occurrence.offering)
    .join(Offering.branch)
    .where(
        IS_SAME_SLOT,
        AttendanceRecord.person_id == WeeklyBooking.person_id,
        or_(AttendanceRecord.mark != Mark.ABSENT, _IS_INDIVIDUAL_MARK),
        # Until the class ends, a late arrival can still replace the mark.
        Offering.ends_at.between(WeeklyBooking.activated_at, CURRENT_TIME),
        Occurrence.cancelled_at.is_(None),
    )
    .order_by(Offering.starts_at.desc())
    .limit(ABSENCE_LIMIT)
    .correlate(WeeklyBooking)
    .subquery()
)
_ABSENCE_COUNT = select(func.count()).where(_latest_marks.c.mark == Mark.ABSENT).scalar_subquery()

_LOCK_UNATTENDED = (
    select(WeeklyBooking)
    .options(
        joinedload(WeeklyBooking.series, innerjoin=True),
        joinedload(WeeklyBooking.person, innerjoin=True),
    )
    .where(WeeklyBooking.paused_at.is_(None), _ABSENCE_COUNT == ABSENCE_LIMIT)
    .order_by(WeeklyBooking.id)
    .with_for_update(of=WeeklyBooking, key_share=True)
)


async def pause_after_absences(session: AsyncSession) -> None:
    """Pause each weekly booking whose last ABSENCE_LIMIT marks are individual Absent marks."""
    weekly_bookings = (await session.scalars(_LOCK_UNATTENDED)).all()
    for weekly_booking in weekly_bookings:
        weekly_booking.paused_at = get_current_time()
    await notify_paused(session, weekly_bookings, absence_count=ABSENCE_LIMIT)
