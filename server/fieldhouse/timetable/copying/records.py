"""Unsaved copies of single rows."""

from copy import deepcopy
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import inspect

from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.database import Entity
from fieldhouse.timetable.substitutes import get_regular_instructor

RecordT = TypeVar("RecordT", bound=Entity)

# The columns that belong to one row's history. `copy_record` copies all others.
UNCOPIED_COLUMNS = frozenset(
    {
        "id",
        "version",
        "cancelled_at",
        "closure_id",
        "publishes_at",
        "regular_instructor",
        "regular_date",
        "previous_series_id",
        # A trigger derives these three.
        "offering_kind",
        "offering_branch_id",
        "search_text",
    }
)


def copy_record(record: RecordT) -> RecordT:
    names = set(inspect(type(record)).column_attrs.keys()) - UNCOPIED_COLUMNS
    return type(record)(id=uuid4(), **{name: deepcopy(getattr(record, name)) for name in names})


def shift_local_time(instant: datetime, offset: timedelta, timezone: str) -> datetime:
    """Add `offset` to the wall-clock time, so that the hour holds across daylight saving."""
    return (instant.astimezone(ZoneInfo(timezone)) + offset).astimezone(UTC)


def copy_occurrence(source: Occurrence, offset: timedelta, timezone: str) -> Occurrence:
    """Return a copy that is `offset` later and has the regular instructor."""
    occurrence = copy_record(source)
    occurrence.instructor = get_regular_instructor(source)
    occurrence.starts_at = shift_local_time(source.starts_at, offset, timezone)
    occurrence.ends_at = shift_local_time(source.ends_at, offset, timezone)
    return occurrence
