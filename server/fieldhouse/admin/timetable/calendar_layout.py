"""The positions of one day's occurrences and closures in the calendar's columns."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from math import ceil
from typing import Generic, TypeVar
from zoneinfo import ZoneInfo

from fieldhouse.admin.timetable.queries import OccurrenceRow
from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.space_models import Space
from fieldhouse.closures.models import Closure

ItemT = TypeVar("ItemT")

MINUTES_PER_DAY = 24 * 60
DEFAULT_HOURS = range(9, 18)


@dataclass
class Block(Generic[ItemT]):
    item: ItemT
    # Wall-clock minutes from the day's midnight, clamped to the day.
    minutes: range
    # Overlapping blocks stand side by side, in track `track_index` of `track_count`.
    track_index: int = 0
    track_count: int = 1


@dataclass(frozen=True)
class DayColumn:
    day: date
    blocks: list[Block[OccurrenceRow]]
    closures: list[Block[Closure]]


def build_day_column(
    space: Space | None,
    day: date,
    timezone: str,
    rows: Sequence[OccurrenceRow],
    closures: Sequence[Closure],
) -> DayColumn:
    """A `space` of None selects the occurrences that have no space."""
    midnight = datetime.combine(day, time.min, ZoneInfo(timezone))
    space_id = space.id if space else None
    blocks = [
        Block(row, minutes)
        for row in rows
        if row.occurrence.space_id == space_id
        and (minutes := _get_minutes(row.occurrence, midnight))
    ]
    blocks.sort(key=lambda block: (block.minutes.start, block.item.occurrence.first_section or 0))
    for cluster in _group_overlapping_blocks(blocks):
        _assign_tracks(cluster)
    closure_blocks = [
        Block(closure, minutes)
        for closure in closures
        if closure.space_id in (None, space_id) and (minutes := _get_minutes(closure, midnight))
    ]
    return DayColumn(day, blocks, closure_blocks)


def list_visible_hours(columns: Iterable[DayColumn]) -> range:
    """Return DEFAULT_HOURS, extended to contain every occurrence."""
    ranges = [block.minutes for column in columns for block in column.blocks]
    return range(
        min([DEFAULT_HOURS.start, *(minutes.start // 60 for minutes in ranges)]),
        max([DEFAULT_HOURS.stop, *(ceil(minutes.stop / 60) for minutes in ranges)]),
    )


def _get_minutes(period: Occurrence | Closure, midnight: datetime) -> range:
    start, stop = (
        (instant.astimezone(midnight.tzinfo) - midnight) // timedelta(minutes=1)
        for instant in (period.starts_at, period.ends_at)
    )
    return range(max(start, 0), min(stop, MINUTES_PER_DAY))


def _group_overlapping_blocks(
    blocks: Sequence[Block[OccurrenceRow]],
) -> list[list[Block[OccurrenceRow]]]:
    clusters: list[list[Block[OccurrenceRow]]] = []
    cluster_end = 0
    for block in blocks:
        if block.minutes.start >= cluster_end:
            clusters.append([])
        clusters[-1].append(block)
        cluster_end = max(cluster_end, block.minutes.stop)
    return clusters


def _assign_tracks(cluster: Sequence[Block[OccurrenceRow]]) -> None:
    track_ends: dict[int, int] = {}
    for block in cluster:
        free_indexes = (index for index, end in track_ends.items() if end <= block.minutes.start)
        block.track_index = next(free_indexes, len(track_ends))
        track_ends[block.track_index] = block.minutes.stop
    for block in cluster:
        # An occurrence in part of a space leaves part of its column empty.
        minimum_count = 2 if block.item.occurrence.first_section else 1
        block.track_count = max(len(track_ends), minimum_count)
