"""Weekly classes. Each date is its own offering, generated from the series."""

from collections.abc import Collection
from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ClassSeries, Occurrence, Offering, OfferingKind
from fieldhouse.catalog.scheduling import schedule_offerings
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.formatting import format_day
from fieldhouse.core.i18n import _
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.timetable.holidays import skip_holidays
from fieldhouse.timetable.listings import ListingDetails, get_listing_details, set_listing_details
from fieldhouse.timetable.locking import (
    lock_branch_spaces,
    lock_participants,
    lock_remaining_class_dates,
    lock_series,
)
from fieldhouse.timetable.patterns import (
    DatePattern,
    OccurrenceDetails,
    Schedule,
    build_occurrences,
)
from fieldhouse.timetable.staffing import replace_assignments
from fieldhouse.timetable.validation import (
    ensure_spaces_are_open,
    validate_future_start,
    validate_sections,
)

# The fields of OccurrenceDetails that a series stores.
_DETAIL_COLUMNS = (
    "start_time",
    "end_time",
    "space_id",
    "first_section",
    "last_section",
    "instructor",
)


async def create_class_series(
    session: AsyncSession,
    *,
    branch: Branch,
    listing: ListingDetails,
    schedule: Schedule,
    capacity: int,
    booking_window_days: int | None = None,
    is_draft: bool = False,
) -> ClassSeries:
    details = schedule.details
    await lock_branch_spaces(session, branch.id)
    await validate_sections(session, details.space_id, details.first_section, details.last_section)
    series = ClassSeries(
        branch_id=branch.id,
        capacity=capacity,
        booking_window_days=booking_window_days,
        weekdays=sorted(set(schedule.dates.weekdays)),
        last_date=schedule.dates.last_date,
        staff_user_ids=list(schedule.staff_user_ids),
        is_draft=is_draft,
    )
    set_series_details(series, details)
    set_listing_details(series, listing)
    session.add(series)
    await session.flush()
    await _schedule_dates(session, series, schedule.dates, branch)
    return series


async def extend_class_series(
    session: AsyncSession, *, series_id: UUID, last_date: date, skipped_dates: Collection[date] = ()
) -> None:
    """Add the dates after the series' current end. Changes to single dates are not copied."""
    series = await session.get_one(ClassSeries, series_id)
    branch = await session.get_one(Branch, series.branch_id)
    await lock_branch_spaces(session, branch.id)
    series = await lock_series(session, series_id)

    first_date = max(series.last_date + timedelta(days=1), get_current_date(branch.timezone))
    if last_date < first_date:
        message = _("Choose {date} or a later date.", date=format_day(first_date))
        raise InvalidInputError({"lastDate": message})
    dates = DatePattern(
        first_date=first_date,
        last_date=last_date,
        weekdays=series.weekdays,
        skipped_dates=skipped_dates,
    )
    await _schedule_dates(session, series, dates, branch)
    series.last_date = last_date


async def update_class_series(
    session: AsyncSession,
    *,
    series_id: UUID,
    listing: ListingDetails,
    booking_window_days: int | None,
) -> None:
    """Edit the series and its dates that have not ended. Existing bookings stay."""
    series = await lock_series(session, series_id)
    offerings = await lock_remaining_class_dates(session, series_id)
    await lock_participants(session, offerings)
    set_listing_details(series, listing)
    series.booking_window_days = booking_window_days
    for offering in offerings:
        set_listing_details(offering, listing)
        offering.registration_opens_at = calculate_opening_time(
            series, offering.starts_at, offering.branch.timezone
        )
    for offering in offerings:
        await reconcile_offering(session, offering)


def calculate_opening_time(
    series: ClassSeries, starts_at: datetime, timezone: str
) -> datetime | None:
    """Return when booking opens for the date at `starts_at`: the same local time, days earlier."""
    if series.booking_window_days is None:
        return None
    local_start = starts_at.astimezone(ZoneInfo(timezone))
    return (local_start - timedelta(days=series.booking_window_days)).astimezone(UTC)


def get_series_details(series: ClassSeries) -> OccurrenceDetails:
    return OccurrenceDetails(**{name: getattr(series, name) for name in _DETAIL_COLUMNS})


def set_series_details(series: ClassSeries, details: OccurrenceDetails) -> None:
    for name in _DETAIL_COLUMNS:
        setattr(series, name, getattr(details, name))


def build_class_date(series: ClassSeries, occurrence: Occurrence, timezone: str) -> Offering:
    offering = Offering(
        kind=OfferingKind.CLASS,
        branch_id=series.branch_id,
        series_id=series.id,
        capacity=series.capacity,
        is_draft=series.is_draft,
        publishes_at=series.publishes_at,
        registration_opens_at=calculate_opening_time(series, occurrence.starts_at, timezone),
        occurrences=[occurrence],
    )
    set_listing_details(offering, get_listing_details(series))
    return offering


async def _schedule_dates(
    session: AsyncSession, series: ClassSeries, dates: DatePattern, branch: Branch
) -> None:
    if not series.meets_on_holidays:
        dates = await skip_holidays(session, branch, dates)
    schedule = Schedule(dates=dates, details=get_series_details(series))
    occurrences = build_occurrences(schedule, branch.timezone)
    validate_future_start(occurrences[-1])
    # A series that starts today omits today's date if its start time has passed.
    occurrences = [item for item in occurrences if item.starts_at > get_current_time()]
    await ensure_spaces_are_open(session, occurrences, branch)
    offerings = [build_class_date(series, item, branch.timezone) for item in occurrences]
    await schedule_offerings(session, offerings)
    await replace_assignments(
        session, occurrences, branch_id=series.branch_id, user_ids=series.staff_user_ids
    )
