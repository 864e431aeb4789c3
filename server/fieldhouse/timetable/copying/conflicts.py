"""An in-memory index of a branch's calendar, against which many new dates are checked."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.catalog.scheduling import match_scheduled_between
from fieldhouse.catalog.sections import has_space_conflict
from fieldhouse.closures.models import Closure
from fieldhouse.closures.queries import find_closure, list_closures, load_holiday_names
from fieldhouse.core.clock import get_current_time, get_local_date


class ConflictKind(StrEnum):
    HOLIDAY = "holiday"
    PAST = "past"
    CLOSURE = "closure"
    # An occurrence with the same title, start and space exists, as after an earlier copy.
    DUPLICATE = "duplicate"
    SPACE_IN_USE = "space_in_use"


@dataclass(frozen=True)
class Conflict:
    occurrence: Occurrence
    kind: ConflictKind
    # The holiday's name, the closure's reason or the other offering's title.
    cause: str = ""


class CalendarIndex:
    def __init__(
        self, timezone: str, closures: Sequence[Closure], holiday_names: dict[date, str]
    ) -> None:
        self._timezone = timezone
        self._closures = closures
        self._holiday_names = holiday_names
        self._titles_by_day: defaultdict[int, dict[Occurrence, str]] = defaultdict(dict)

    def add_occurrence(self, occurrence: Occurrence, title: str) -> None:
        for day in _list_day_ordinals(occurrence):
            self._titles_by_day[day][occurrence] = title

    def find_conflict(
        self, occurrence: Occurrence, title: str, *, meets_on_holidays: bool
    ) -> Conflict | None:
        starts_at, ends_at = occurrence.starts_at, occurrence.ends_at
        holiday_name = self._holiday_names.get(get_local_date(starts_at, self._timezone))
        if starts_at <= get_current_time():
            return Conflict(occurrence, ConflictKind.PAST)
        if holiday_name is not None and not meets_on_holidays:
            return Conflict(occurrence, ConflictKind.HOLIDAY, holiday_name)
        if closure := find_closure(self._closures, occurrence.space_id, starts_at, ends_at):
            return Conflict(occurrence, ConflictKind.CLOSURE, closure.reason)
        return self._find_overlap(occurrence, title)

    def _find_overlap(self, occurrence: Occurrence, title: str) -> Conflict | None:
        blocking_titles = set()
        for day in _list_day_ordinals(occurrence):
            for other, other_title in self._titles_by_day[day].items():
                if other_title == title and _has_same_start_and_space(occurrence, other):
                    return Conflict(occurrence, ConflictKind.DUPLICATE)
                if has_space_conflict(occurrence, other):
                    blocking_titles.add(other_title)
        if not blocking_titles:
            return None
        return Conflict(occurrence, ConflictKind.SPACE_IN_USE, ", ".join(sorted(blocking_titles)))


async def load_calendar_index(
    session: AsyncSession, branch: Branch, starts_at: datetime, ends_at: datetime
) -> CalendarIndex:
    first_date, last_date = (get_local_date(item, branch.timezone) for item in (starts_at, ends_at))
    index = CalendarIndex(
        branch.timezone,
        await list_closures(session, branch.id, starts_at, ends_at),
        await load_holiday_names(session, branch.id, first_date, last_date),
    )
    rows = await session.execute(
        select(Occurrence, Offering.title, Offering.kind)
        .join(Occurrence.offering)
        .where(Offering.branch_id == branch.id, match_scheduled_between(starts_at, ends_at))
    )
    for occurrence, title, kind in rows:
        index.add_occurrence(occurrence, "a rental" if kind is OfferingKind.RENTAL else title)
    return index


def _list_day_ordinals(occurrence: Occurrence) -> range:
    return range(occurrence.starts_at.toordinal(), occurrence.ends_at.toordinal() + 1)


def _has_same_start_and_space(first: Occurrence, second: Occurrence) -> bool:
    return (
        first.starts_at == second.starts_at
        and first.space_id == second.space_id
        and first.first_section == second.first_section
    )
