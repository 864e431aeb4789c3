"""The copies that a duplicate, a repeated program and a new season consist of."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from math import ceil
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ClassSeries, GroupUnit, Offering, OfferingKind, ProgramGroup
from fieldhouse.core.clock import convert_local_time, get_current_date
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.timetable.copying.plans import CopyRequest
from fieldhouse.timetable.copying.records import copy_record
from fieldhouse.timetable.copying.sources import (
    CopySource,
    load_offering_sources,
    load_series_sources,
)
from fieldhouse.timetable.patterns import MAX_PATTERN_DAY_COUNT, Location, validate_date_range
from fieldhouse.timetable.validation import validate_sections

_NOTHING_SCHEDULED = _("Nothing is scheduled in these dates.")


async def load_source(session: AsyncSession, listing: Offering | ClassSeries) -> CopySource:
    """For a class series, load its upcoming dates, or its last year if under a week is left."""
    branch = listing.branch
    if isinstance(listing, Offering):
        sources = await load_offering_sources(session, branch, Offering.id == listing.id)
    else:
        first_date = get_current_date(branch.timezone)
        if listing.last_date < first_date + timedelta(weeks=1):
            first_date = listing.last_date - timedelta(days=MAX_PATTERN_DAY_COUNT - 1)
        sources = await load_series_sources(
            session, branch, ClassSeries.id == listing.id, first_date, listing.last_date
        )
    if not sources:
        raise ConflictError("nothing_to_copy", _NOTHING_SCHEDULED)
    return sources[0]


def get_local_start(source: CopySource) -> datetime:
    """Return the naive wall-clock start of the first occurrence."""
    timezone = ZoneInfo(source.listing.branch.timezone)
    return source.first_occurrence.starts_at.astimezone(timezone).replace(tzinfo=None)


async def build_duplicate_request(
    session: AsyncSession,
    source: CopySource,
    *,
    title: str,
    local_start: datetime,
    location: Location,
) -> CopyRequest:
    """A program stays in its group unless it gets another `title`."""
    await validate_sections(
        session, location.space_id, location.first_section, location.last_section
    )
    listing, first = source.listing, source.first_occurrence
    is_moved = location != Location(first.space_id, first.first_section, first.last_section)
    group = None
    if isinstance(listing, Offering) and listing.group_id is not None and title == listing.title:
        group = await session.get_one(ProgramGroup, listing.group_id)
    return CopyRequest(
        source=source,
        title=title,
        offset=local_start - get_local_start(source),
        opening_offset=local_start.date() - get_local_start(source).date(),
        location=location if is_moved else None,
        group=group,
    )


async def resolve_repeat_group(
    session: AsyncSession, program: Offering, unit: GroupUnit
) -> ProgramGroup:
    """Return the program's group, or an unsaved one with the program's text."""
    if program.group_id is None:
        return ProgramGroup(
            branch_id=program.branch_id,
            title=program.title,
            description=program.description,
            unit=unit,
        )
    group = await session.get_one(ProgramGroup, program.group_id)
    if group.unit is not unit:
        raise ConflictError(
            "group_unit_mismatch",
            _("This program is already in a group of another kind ({title}).", title=group.title),
        )
    return group


def build_repeat_requests(
    source: CopySource, group: ProgramGroup, offsets: Sequence[timedelta]
) -> list[CopyRequest]:
    """Return a request for each offset. Every copy keeps the `registration_opens_at`."""
    return [
        CopyRequest(
            source=source,
            title=source.listing.title,
            offset=offset,
            opening_offset=timedelta(),
            group=group,
        )
        for offset in offsets
    ]


async def build_season_requests(
    session: AsyncSession,
    branch: Branch,
    *,
    first_date: date,
    last_date: date,
    new_first_date: date,
) -> list[CopyRequest]:
    """Copy the programs and events that start in the range, and its class dates.

    The offset is rounded up to whole weeks, which keeps the weekdays. Each group is copied too.
    """
    validate_date_range(first_date, last_date)
    if new_first_date <= first_date:
        message = _("The new season must start after the one that you copy.")
        raise InvalidInputError({"newFirstDate": message})
    offset = timedelta(weeks=ceil((new_first_date - first_date).days / 7))
    is_in_season = and_(
        Offering.branch_id == branch.id,
        Offering.kind.in_([OfferingKind.PROGRAM, OfferingKind.EVENT]),
        Offering.cancelled_at.is_(None),
        Offering.starts_at >= convert_local_time(first_date, time.min, branch.timezone),
        Offering.starts_at <= convert_local_time(last_date, time.max, branch.timezone),
    )
    sources = await load_offering_sources(session, branch, is_in_season)
    sources += await load_series_sources(session, branch, true(), first_date, last_date)
    if not sources:
        raise InvalidInputError({"firstDate": _NOTHING_SCHEDULED})

    rows = (
        await session.execute(
            select(Offering.id, ProgramGroup).join(Offering.group).where(is_in_season)
        )
    ).all()
    group_copies = {group: copy_record(group) for _offering_id, group in rows}
    groups_by_listing_id: dict[UUID, ProgramGroup] = {
        offering_id: group_copies[group] for offering_id, group in rows
    }
    return [
        CopyRequest(
            source=source,
            title=source.listing.title,
            offset=offset,
            opening_offset=offset,
            group=groups_by_listing_id.get(source.listing.id),
        )
        for source in sources
    ]
