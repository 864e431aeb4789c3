"""The outcome for each person on the roster of each class or program session that has started."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from sqlalchemy import ColumnElement, Integer, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.models import AbsenceReport, AttendanceRecord, Mark
from fieldhouse.attendance.occurrences import ROSTER_KINDS
from fieldhouse.attendance.rosters import ENROLLMENTS, IS_ON_ROSTER
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Category, Occurrence, Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.reports.scope import ReportScope


class Outcome(StrEnum):
    ATTENDED = "attended"
    # The household reported the absence.
    EXCUSED = "excused"
    NO_SHOW = "no_show"
    UNMARKED = "unmarked"


@dataclass(frozen=True)
class AttendanceCounts:
    # By offering title and branch name, in that order.
    by_offering: dict[tuple[str, str], Counter[Outcome]]
    by_interval: dict[date, Counter[Outcome]]


def _match_marks(*marks: Mark) -> ColumnElement[bool]:
    person_ids = select(AttendanceRecord.person_id).where(
        AttendanceRecord.occurrence_id == Occurrence.id, AttendanceRecord.mark.in_(marks)
    )
    return _ROSTER.c.person_id.in_(person_ids.correlate(Occurrence))


# A person who withdrew and registered again has several enrollments.
_ROSTER = (
    select(ENROLLMENTS.c.person_id)
    .distinct()
    .where(IS_ON_ROSTER)
    .correlate(Occurrence)
    .lateral("roster")
)

_REPORTED_PERSON_IDS = (
    select(AbsenceReport.person_id)
    .where(AbsenceReport.occurrence_id == Occurrence.id)
    .correlate(Occurrence)
)

# Each subquery runs once for an occurrence and is hashed, so no person costs an index lookup.
_OUTCOME = case(
    (_match_marks(Mark.PRESENT, Mark.LATE), Outcome.ATTENDED.value),
    (_ROSTER.c.person_id.in_(_REPORTED_PERSON_IDS), Outcome.EXCUSED.value),
    (_match_marks(Mark.ABSENT), Outcome.NO_SHOW.value),
    else_=Outcome.UNMARKED.value,
)

# Counted for each occurrence, so that no row for a person carries a title through a sort.
_OUTCOME_COUNTS = (
    select(_OUTCOME.label("outcome"), func.count().label("person_count"))
    .select_from(_ROSTER)
    .group_by("outcome")
    .correlate(Occurrence)
    .lateral("outcome_counts")
)


async def count_attendance(
    session: AsyncSession, scope: ReportScope, *, category: Category | None
) -> AttendanceCounts:
    local_start = func.timezone(Branch.timezone, Occurrence.starts_at)
    keys = (
        Offering.title,
        Branch.name,
        scope.select_interval_start(local_start),
        _OUTCOME_COUNTS.c.outcome,
    )
    rows = await session.execute(
        select(*keys, func.sum(_OUTCOME_COUNTS.c.person_count).cast(Integer))
        .select_from(Occurrence)
        .join(Occurrence.offering)
        .join(Offering.branch)
        .join(_OUTCOME_COUNTS, true())
        .where(
            scope.match_instant(Offering.branch_id, Occurrence.starts_at),
            Offering.kind.in_(ROSTER_KINDS),
            Offering.category == category if category else true(),
            Occurrence.starts_at <= get_current_time(),
            Occurrence.cancelled_at.is_(None),
        )
        .group_by(*keys)
        .order_by(*keys)
    )
    counts = AttendanceCounts(
        defaultdict(Counter), {start: Counter() for start in scope.interval_starts}
    )
    for title, branch_name, interval_start, outcome, person_count in rows:
        counts.by_offering[title, branch_name][Outcome(outcome)] += person_count
        counts.by_interval[interval_start][Outcome(outcome)] += person_count
    return counts
