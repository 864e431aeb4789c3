from collections.abc import Mapping, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.eligibility import RuleViolation
from fieldhouse.catalog.models import Offering
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.notifications.notices import PERSON_NAMES, Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.weekly_bookings.models import WeeklyBooking


async def notify_not_booked(
    session: AsyncSession, offering: Offering, violations: Mapping[Person, RuleViolation]
) -> None:
    notices = [
        Notice(
            type=NotificationType.WEEKLY_BOOKING_MISSED,
            audience=_build_audience(person),
            title=_("Not booked: {title}", title=offering.title),
            body=_(
                "We didn't book {names} for {time}. {reason}",
                names=PERSON_NAMES,
                time=format_date_time(offering.starts_at, offering.branch.timezone),
                reason=violation.message,
            ),
            target=f"classes/{offering.id}",
        )
        for person, violation in violations.items()
    ]
    await send_notices(session, notices)


async def notify_last_date(
    session: AsyncSession, offering: Offering, persons: Sequence[Person]
) -> None:
    notices = [
        Notice(
            type=NotificationType.WEEKLY_BOOKING_ENDING,
            audience=_build_audience(person),
            title=_("Weekly booking ends soon: {title}", title=offering.title),
            body=_(
                "The last scheduled date is {time}. If the class goes on soon after, so does your"
                " weekly booking.",
                time=format_date_time(offering.starts_at, offering.branch.timezone),
            ),
            target="weekly-bookings",
        )
        for person in persons
    ]
    await send_notices(session, notices)


async def notify_paused(
    session: AsyncSession, weekly_bookings: Sequence[WeeklyBooking], *, absence_count: int
) -> None:
    """Each weekly booking's `series` and `person` must be loaded."""
    notices = [
        Notice(
            type=NotificationType.WEEKLY_BOOKING_PAUSED,
            audience=_build_audience(weekly_booking.person),
            title=_("Weekly booking paused: {title}", title=weekly_booking.series.title),
            body=_(
                "We paused it for {names} after {count} missed classes in a row. Dates that are"
                " already booked stay booked. You can resume it in the app.",
                names=PERSON_NAMES,
                count=absence_count,
            ),
            target="weekly-bookings",
        )
        for weekly_booking in weekly_bookings
    ]
    await send_notices(session, notices)


async def notify_stopped(session: AsyncSession, weekly_booking: WeeklyBooking) -> None:
    """Report a stop by the front desk. `series` and `person` must be loaded."""
    notice = Notice(
        type=NotificationType.WEEKLY_BOOKING_ENDING,
        audience=_build_audience(weekly_booking.person),
        title=_("Weekly booking stopped: {title}", title=weekly_booking.series.title),
        body=_(
            "The front desk stopped it for {names}. Dates that are already booked stay booked.",
            names=PERSON_NAMES,
        ),
        target="weekly-bookings",
    )
    await send_notices(session, [notice])


def _build_audience(person: Person) -> Audience:
    return Audience(household_id=person.household_id, person_ids=[person.id])
