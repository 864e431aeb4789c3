"""The outcome for each person on the roster of each class or program session that has started."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from sqlalchemy import Integer, Subquery, case, func, select, true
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


# A person who withdrew and registered again has several enrollments.
_ROSTER = (
    select(ENROLLMENTS.c.person_id)
    .distinct()
    .where(IS_ON_ROSTER)
    .correlate(Occurrence)
    .lateral("roster")
)

# As a join, the planner compares each person with every record of the occurrence.
_MARK = (
    select(AttendanceRecord.mark)
    .where(
        AttendanceRecord.occurrence_id == Occurrence.id,
        AttendanceRecord.person_id == _ROSTER.c.person_id,
    )
    .correlate_except(AttendanceRecord)
    .scalar_subquery()
)

_OUTCOME = case(
    (_MARK.in_([Mark.PRESENT, Mark.LATE]), Outcome.ATTENDED.value),
    (AbsenceReport.person_id.is_not(None), Outcome.EXCUSED.value),
    (_MARK == Mark.ABSENT, Outcome.NO_SHOW.value),
    else_=Outcome.UNMARKED.value,
)


async def count_attendance(
    session: AsyncSession, scope: ReportScope, *, category: Category | None
) -> AttendanceCounts:
    outcomes = _select_outcome_counts(scope, category)
    local_start = func.timezone(Branch.timezone, Occurrence.starts_at)
    keys = (
        Offering.title,
        Branch.name,
        scope.select_interval_start(local_start),
        outcomes.c.outcome,
    )
    rows = await session.execute(
        select(*keys, func.sum(outcomes.c.person_count).cast(Integer))
        .join_from(outcomes, Occurrence, Occurrence.id == outcomes.c.id)
        .join(Occurrence.offering)
        .join(Offering.branch)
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


def _select_outcome_counts(scope: ReportScope, category: Category | None) -> Subquery:
    """Count by occurrence first, so that no row for a person carries a title through a sort."""
    person_id = _ROSTER.c.person_id
    statement = (
        select(Occurrence.id, _OUTCOME.label("outcome"), func.count().label("person_count"))
        .select_from(Occurrence)
        .join(Occurrence.offering)
        .join(_ROSTER, true())
        .outerjoin(
            AbsenceReport,
            (AbsenceReport.occurrence_id == Occurrence.id) & (AbsenceReport.person_id == person_id),
        )
        .where(
            scope.match_instant(Offering.branch_id, Occurrence.starts_at),
            Offering.kind.in_(ROSTER_KINDS),
            Occurrence.starts_at <= get_current_time(),
            Occurrence.cancelled_at.is_(None),
        )
        .group_by(Occurrence.id, "outcome")
    )
    if category:
        statement = statement.where(Offering.category == category)
    return statement.subquery()
