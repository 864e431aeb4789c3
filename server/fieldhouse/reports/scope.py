"""The branches and dates that a report covers."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Label, SQLColumnExpression, cast, false, func, or_

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import convert_local_time

MAX_DAILY_INTERVAL_COUNT = 31


@dataclass(frozen=True)
class ReportScope:
    branches: Sequence[Branch]
    # Inclusive, and local to each branch.
    first_date: date
    last_date: date

    @property
    def branch_ids(self) -> list[UUID]:
        return [branch.id for branch in self.branches]

    @property
    def dates(self) -> list[date]:
        day_count = (self.last_date - self.first_date).days + 1
        return [self.first_date + timedelta(days=offset) for offset in range(day_count)]

    @property
    def is_daily(self) -> bool:
        """Whether a time series has an interval for each day. Otherwise it has one a month."""
        return len(self.dates) <= MAX_DAILY_INTERVAL_COUNT

    @property
    def interval_starts(self) -> list[date]:
        return self.dates if self.is_daily else sorted({day.replace(day=1) for day in self.dates})

    def select_interval_start(self, local_time: SQLColumnExpression[Any]) -> Label[date]:
        """Return the element of `interval_starts` to which the column `local_time` belongs."""
        unit = "day" if self.is_daily else "month"
        return cast(func.date_trunc(unit, local_time), Date).label("interval_start")

    def match_instant(
        self, branch_id: SQLColumnExpression[UUID], instant: SQLColumnExpression[Any]
    ) -> ColumnElement[bool]:
        return self.match_overlap(branch_id, instant, instant)

    def match_overlap(
        self,
        branch_id: SQLColumnExpression[UUID],
        starts_at: SQLColumnExpression[Any],
        ends_at: SQLColumnExpression[Any],
    ) -> ColumnElement[bool]:
        """Compare with constant bounds for each time zone, so that an index on the time applies."""
        end_date = self.last_date + timedelta(days=1)
        periods = (
            branch_id.in_(branch_ids)
            & (ends_at >= convert_local_time(self.first_date, time.min, timezone))
            & (starts_at < convert_local_time(end_date, time.min, timezone))
            for timezone, branch_ids in _group_ids_by_timezone(self.branches).items()
        )
        return or_(false(), *periods)


def _group_ids_by_timezone(branches: Sequence[Branch]) -> dict[str, list[UUID]]:
    branch_ids_by_timezone = defaultdict(list)
    for branch in branches:
        branch_ids_by_timezone[branch.timezone].append(branch.id)
    return branch_ids_by_timezone
