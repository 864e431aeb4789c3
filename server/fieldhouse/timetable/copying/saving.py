"""Insertion of planned copies, in a few statements for each table."""

from collections.abc import Sequence
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ClassSeries, Offering, StaffAssignment
from fieldhouse.catalog.scheduling import update_offering_span
from fieldhouse.core.clock import get_local_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.timetable.class_series import build_class_date, set_series_details
from fieldhouse.timetable.copying.plans import PlannedCopy
from fieldhouse.timetable.copying.records import copy_record, shift_local_time
from fieldhouse.timetable.patterns import get_occurrence_details
from fieldhouse.timetable.staffing import list_assignable_users

# After a longer break, members would no longer expect their weekly bookings to resume.
MAX_SEASON_GAP = timedelta(weeks=6)


async def save_copies(
    session: AsyncSession, branch: Branch, copies: Sequence[PlannedCopy]
) -> list[Offering | ClassSeries]:
    """Insert the copies that have a date, as drafts. Lock the branch's spaces before planning."""
    copies = [copy for copy in copies if copy.occurrences]
    if not copies:
        raise ConflictError(
            "nothing_to_copy", _("There is nothing to copy. Select something that has a free date.")
        )
    listings: list[Offering | ClassSeries] = []
    offerings = []
    for copy in copies:
        source = copy.request.source.listing
        if isinstance(source, ClassSeries):
            series = _build_series(source, copy, branch.timezone)
            session.add(series)
            listings.append(series)
            offerings += [
                build_class_date(series, item, branch.timezone) for item in copy.occurrences
            ]
        else:
            offering = _build_offering(source, copy, branch.timezone)
            listings.append(offering)
            offerings.append(offering)
    # Offering has no relationship to ClassSeries, so one flush would not order their inserts.
    await session.flush()
    for offering in offerings:
        update_offering_span(offering)
    session.add_all(offerings)
    await session.flush()

    assignable_ids = {user.id for user in await list_assignable_users(session, branch.id)}
    session.add_all(
        StaffAssignment(occurrence_id=occurrence.id, user_id=user_id)
        for copy in copies
        for occurrence, user_ids in copy.occurrences.items()
        for user_id in assignable_ids.intersection(user_ids)
    )
    return listings


def _build_series(source: ClassSeries, copy: PlannedCopy, timezone: str) -> ClassSeries:
    occurrences = list(copy.occurrences)
    source_start = copy.request.source.first_occurrence.starts_at.astimezone(ZoneInfo(timezone))
    day_offset = ((source_start + copy.request.offset).date() - source_start.date()).days
    series = copy_record(source)
    series.title, series.is_draft = copy.request.title, True
    series.weekdays = sorted((weekday - 1 + day_offset) % 7 + 1 for weekday in source.weekdays)
    series.last_date = get_local_date(occurrences[-1].starts_at, timezone)
    set_series_details(series, get_occurrence_details(occurrences[0], timezone))
    gap = get_local_date(occurrences[0].starts_at, timezone) - source.last_date
    if _is_same_class(source, series) and timedelta() < gap <= MAX_SEASON_GAP:
        series.previous_series_id = source.id
    return series


def _is_same_class(source: ClassSeries, series: ClassSeries) -> bool:
    return (
        series.title == source.title
        and series.weekdays == source.weekdays
        and series.start_time == source.start_time
    )


def _build_offering(source: Offering, copy: PlannedCopy, timezone: str) -> Offering:
    request = copy.request
    offering = copy_record(source)
    offering.title, offering.is_draft = request.title, True
    offering.group_id, offering.group = None, request.group
    offering.forms = list(source.forms)
    offering.occurrences = list(copy.occurrences)
    update_offering_span(offering)
    if source.registration_opens_at is not None:
        opens_at = shift_local_time(source.registration_opens_at, request.opening_offset, timezone)
        offering.registration_opens_at = opens_at if opens_at < offering.starts_at else None
    if source.cancel_deadline is not None:
        deadline = shift_local_time(source.cancel_deadline, request.offset, timezone)
        offering.cancel_deadline = min(deadline, offering.ends_at)
    return offering
