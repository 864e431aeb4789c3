"""Which dates a weekly booking covers, when each is booked, and how many spots it offers."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import and_, exists, func

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.listed_views import AnyListedOffering
from fieldhouse.catalog.models import Offering
from fieldhouse.registrations.models import Participant
from fieldhouse.weekly_bookings.models import WeeklyBooking, WeeklyBookingDecision

MAX_LEAD_TIME = timedelta(days=7)

# The expressions below need Offering joined to its Branch.
LOCAL_START = func.timezone(Branch.timezone, Offering.starts_at)

# A class that was moved to another day still belongs to the weekday that it was scheduled on.
REGULAR_DATE = func.coalesce(Offering.regular_date, func.date(LOCAL_START))
REGULAR_WEEKDAY = func.extract("isodow", REGULAR_DATE)

IS_SAME_SLOT = and_(
    Offering.series_id == WeeklyBooking.series_id, WeeklyBooking.weekday == REGULAR_WEEKDAY
)
IS_COVERED_DATE = and_(IS_SAME_SLOT, WeeklyBooking.first_date <= REGULAR_DATE)

# A registration in any state counts, so a date that the member has cancelled stays cancelled.
IS_UNDECIDED = and_(
    ~exists().where(
        WeeklyBookingDecision.offering_id == Offering.id,
        WeeklyBookingDecision.person_id == WeeklyBooking.person_id,
    ),
    ~exists().where(
        Participant.offering_id == Offering.id, Participant.person_id == WeeklyBooking.person_id
    ),
)


def calculate_booking_time(offering: Offering) -> datetime:
    """Return when the date is booked: at its opening, but at most MAX_LEAD_TIME ahead.

    The lead time is in wall-clock days, like a series' booking window. `branch` must be loaded.
    """
    local_start = offering.starts_at.astimezone(ZoneInfo(offering.branch.timezone))
    earliest_time = (local_start - MAX_LEAD_TIME).astimezone(UTC)
    return max(earliest_time, offering.registration_opens_at or earliest_time)


def calculate_weekly_spot_limit(offering: AnyListedOffering) -> int:
    return offering.capacity * offering.branch.weekly_booking_percent // 100


def accepts_weekly_bookings(offering: AnyListedOffering) -> bool:
    """Whether a weekly booking can start on this date. A moved date is not on a series weekday."""
    is_regular_date = offering.series_id is not None and offering.regular_date is None
    return is_regular_date and calculate_weekly_spot_limit(offering) > 0
