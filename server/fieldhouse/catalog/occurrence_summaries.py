"""An offering's occurrences condensed to weekdays and local times, for a list."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Date, Integer, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.catalog.space_models import Space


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

_patterns = (
    select(
        func.to_char(_local_start, "HH24:MI").label("start_time"),
        func.to_char(_local_end, "HH24:MI").label("end_time"),
        (_local_end.cast(Date) - _local_start.cast(Date)).label("end_day_offset"),
        func.array_agg(func.extract("isodow", _local_start).cast(Integer).distinct()).label(
            "weekdays"
        ),
        func.mode().within_group(Space.name).label("room"),
        func.count().label("occurrence_count"),
    )
    .outerjoin_from(Occurrence, Space)
    .where(Occurrence.offering_id == Offering.id, Occurrence.cancelled_at.is_(None))
    .group_by("start_time", "end_time", "end_day_offset")
    .correlate(Offering, Branch)
    .subquery("patterns")
)
_ordered_patterns = aggregate_order_by(
    _patterns.table_valued(),
    _patterns.c.occurrence_count.desc(),
    _patterns.c.start_time,
    _patterns.c.end_time,
)

# A column for a query on Offering joined to Branch. Pass its value to build_occurrence_summary.
OCCURRENCE_PATTERNS = select(func.json_agg(_ordered_patterns, type_=JSON)).label("patterns")


def build_occurrence_summary(patterns: Sequence[dict[str, Any]] | None) -> OccurrenceSummary:
    summary = OccurrenceSummary()
    for item in patterns or ():
        summary.occurrence_count += item["occurrence_count"]
        summary.patterns.append(
            WeeklyPattern(
                sorted(item["weekdays"]),
                item["start_time"],
                item["end_time"],
                item["end_day_offset"],
            )
        )
        summary.room = summary.room or item["room"]
    return summary


async def summarize_occurrences(
    session: AsyncSession, offering_ids: Collection[UUID]
) -> dict[UUID, OccurrenceSummary]:
    """Return a summary of the occurrences that are not cancelled, by offering id."""
    rows = await session.execute(
        select(Offering.id, OCCURRENCE_PATTERNS)
        .join(Offering.branch)
        .where(Offering.id.in_(offering_ids))
    )
    return {offering_id: build_occurrence_summary(patterns) for offering_id, patterns in rows}
