"""An offering's occurrences condensed to weekdays and local times, for a list."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Date, Integer, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.database import match_any_id


@dataclass(frozen=True)
class WeeklyPattern:
    # ISO numbers in ascending order: Monday is 1.
    weekdays: list[int]
    # HH:mm in the branch's time zone.
    start_time: str
    end_time: str
    # The number of days from the start date to the end date.
    end_day_offset: int


@dataclass
class OccurrenceSummary:
    occurrence_count: int = 0
    # The most frequent pattern comes first.
    patterns: list[WeeklyPattern] = field(default_factory=list)
    # The room that the first pattern uses most.
    room: str | None = None


_local_start = func.timezone(Branch.timezone, Occurrence.starts_at)
_local_end = func.timezone(Branch.timezone, Occurrence.ends_at)

_SELECT_PATTERNS = (
    select(
        Occurrence.offering_id,
        func.to_char(_local_start, "HH24:MI").label("start_time"),
        func.to_char(_local_end, "HH24:MI").label("end_time"),
        (_local_end.cast(Date) - _local_start.cast(Date)).label("end_day_offset"),
        func.array_agg(func.extract("isodow", _local_start).cast(Integer)).label("weekdays"),
        func.mode().within_group(Space.name).label("room"),
    )
    .join(Occurrence.offering)
    .join(Offering.branch)
    .outerjoin(Occurrence.space)
    .where(match_any_id(Offering.id, "offering_ids"), Occurrence.cancelled_at.is_(None))
    .group_by(Occurrence.offering_id, "start_time", "end_time", "end_day_offset")
    .order_by(func.count().desc(), "start_time", "end_time")
)


async def summarize_occurrences(
    session: AsyncSession, offering_ids: Collection[UUID]
) -> defaultdict[UUID, OccurrenceSummary]:
    """Return a summary of the occurrences that are not cancelled, by offering id."""
    summaries: defaultdict[UUID, OccurrenceSummary] = defaultdict(OccurrenceSummary)
    for row in await session.execute(_SELECT_PATTERNS, {"offering_ids": list(offering_ids)}):
        summary = summaries[row.offering_id]
        summary.occurrence_count += len(row.weekdays)
        summary.patterns.append(
            WeeklyPattern(
                sorted(set(row.weekdays)), row.start_time, row.end_time, row.end_day_offset
            )
        )
        summary.room = summary.room or row.room
    return summaries
