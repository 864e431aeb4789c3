"""Listings with their regular dates, without cancellations, substitutes and holiday gaps."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ClassSeries, Occurrence, Offering, StaffAssignment
from fieldhouse.closures.queries import load_holiday_names
from fieldhouse.core.clock import get_local_date
from fieldhouse.timetable.class_series import get_series_details
from fieldhouse.timetable.copying.records import copy_occurrence
from fieldhouse.timetable.locking import load_offerings
from fieldhouse.timetable.patterns import set_occurrence_details

# The ids of the assigned users for each occurrence, in order of time.
StaffedOccurrences = dict[Occurrence, Collection[UUID]]


@dataclass(frozen=True)
class CopySource:
    listing: Offering | ClassSeries
    # Never empty.
    occurrences: StaffedOccurrences

    @property
    def first_occurrence(self) -> Occurrence:
        return next(iter(self.occurrences))


async def load_offering_sources(
    session: AsyncSession, branch: Branch, condition: ColumnElement[bool]
) -> list[CopySource]:
    """Return the branch's programs and events that match `condition`, by start."""
    condition &= Offering.branch_id == branch.id
    offerings = await load_offerings(session, condition)
    holidays = await load_holiday_names(session, branch.id, date.min, date.max)
    assignments = await session.scalars(
        select(StaffAssignment).join(Occurrence).join(Occurrence.offering).where(condition)
    )
    user_ids = defaultdict(list)
    for assignment in assignments:
        user_ids[assignment.occurrence_id].append(assignment.user_id)

    sources = []
    for offering in sorted(offerings, key=lambda item: (item.starts_at, item.title)):
        regular_staff = {
            item: user_ids[item.id]
            for item in offering.occurrences
            if item.regular_instructor is None
        }
        default_staff = next(iter(regular_staff.values()), [])
        occurrences = _list_regular_occurrences(offering, holidays)
        sources.append(
            CopySource(
                offering, {item: regular_staff.get(item, default_staff) for item in occurrences}
            )
        )
    return sources


async def load_series_sources(
    session: AsyncSession,
    branch: Branch,
    condition: ColumnElement[bool],
    first_date: date,
    last_date: date,
) -> list[CopySource]:
    """Return the branch's matching class series with their weekly dates in the range, by title."""
    first_start = select(func.min(Offering.starts_at)).where(Offering.series_id == ClassSeries.id)
    rows = await session.execute(
        select(ClassSeries, first_start.scalar_subquery())
        .where(ClassSeries.branch_id == branch.id, ClassSeries.last_date >= first_date, condition)
        .order_by(ClassSeries.title, ClassSeries.start_time, ClassSeries.id)
    )
    sources = []
    for series, starts_at in rows:
        start_date = get_local_date(starts_at, branch.timezone) if starts_at else first_date
        occurrences = _build_series_occurrences(
            series, max(first_date, start_date), min(last_date, series.last_date), branch.timezone
        )
        if occurrences:
            sources.append(CopySource(series, dict.fromkeys(occurrences, series.staff_user_ids)))
    return sources


def _build_series_occurrences(
    series: ClassSeries, first_date: date, last_date: date, timezone: str
) -> list[Occurrence]:
    details = get_series_details(series)
    occurrences = []
    for offset in range((last_date - first_date).days + 1):
        day = first_date + timedelta(days=offset)
        if day.isoweekday() in series.weekdays:
            occurrence = Occurrence()
            set_occurrence_details(occurrence, day, details, timezone)
            occurrences.append(occurrence)
    return occurrences


def _list_regular_occurrences(offering: Offering, holidays: Collection[date]) -> list[Occurrence]:
    """Include cancelled occurrences unless one was scheduled on the same date in their place."""
    timezone = offering.branch.timezone
    scheduled = [item for item in offering.occurrences if item.cancelled_at is None]
    scheduled_dates = {get_local_date(item.starts_at, timezone) for item in scheduled}
    occurrences = scheduled + [
        item
        for item in offering.occurrences
        if get_local_date(item.starts_at, timezone) not in scheduled_dates
    ]
    if not offering.meets_on_holidays:
        occurrences += _fill_holiday_gaps(occurrences, holidays, timezone)
    return sorted(occurrences, key=lambda item: item.starts_at)


def _fill_holiday_gaps(
    occurrences: Sequence[Occurrence], holidays: Collection[date], timezone: str
) -> list[Occurrence]:
    """Return an occurrence for each holiday within the span that is on a meeting's weekday."""
    occurrences_by_date = {get_local_date(item.starts_at, timezone): item for item in occurrences}
    dates_by_weekday = {day.isoweekday(): day for day in occurrences_by_date}
    first_date, last_date = min(occurrences_by_date), max(occurrences_by_date)
    additions = []
    for holiday in set(holidays) - occurrences_by_date.keys():
        day = dates_by_weekday.get(holiday.isoweekday())
        if day is not None and first_date < holiday < last_date:
            additions.append(copy_occurrence(occurrences_by_date[day], holiday - day, timezone))
    return additions
