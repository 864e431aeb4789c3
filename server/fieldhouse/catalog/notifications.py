"""Notices to the staff and volunteers who are assigned to occurrences."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence, Offering, StaffAssignment
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.types import NotificationType


class Assignment(NamedTuple):
    user_id: UUID
    occurrence_id: UUID
    starts_at: datetime
    title: str
    timezone: str


async def list_assignments(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[Assignment]:
    """Return current staff's assignments to the matching occurrences, unless ended or drafts."""
    rows = await session.execute(
        select(User.id, Occurrence.id, Occurrence.starts_at, Offering.title, Branch.timezone)
        .join_from(StaffAssignment, Occurrence)
        .join(Occurrence.offering)
        .join(Offering.branch)
        .join(User, User.id == StaffAssignment.user_id)
        .where(
            condition,
            ~Offering.is_draft,
            Occurrence.cancelled_at.is_(None),
            Occurrence.ends_at > get_current_time(),
            User.staff_branch_id == Branch.id,
        )
        .order_by(Occurrence.starts_at)
    )
    return [Assignment(*row) for row in rows]


def group_assignments(assignments: Iterable[Assignment]) -> list[list[Assignment]]:
    """Group by user and title, so that the dates of a class series share one notice."""
    groups: defaultdict[tuple[UUID, str], list[Assignment]] = defaultdict(list)
    for assignment in assignments:
        groups[assignment.user_id, assignment.title].append(assignment)
    return list(groups.values())


def build_staff_notice(assignment: Assignment, body: LazyText, postscript: str = "") -> Notice:
    return Notice(
        type=NotificationType.ASSIGNMENT_CHANGED,
        audience=Audience(user_ids=[assignment.user_id]),
        title=_("Your sessions: {title}", title=assignment.title),
        body=body,
        postscript=postscript,
        target="attendance",
    )


def build_staff_cancellation_notices(
    assignments: Iterable[Assignment], reason: str
) -> list[Notice]:
    return [
        build_staff_notice(group[0], _("Cancelled: {dates}.", dates=_format_dates(group)), reason)
        for group in group_assignments(assignments)
    ]


def build_reassignment_notices(
    previous: Sequence[Assignment], current: Sequence[Assignment]
) -> list[Notice]:
    unchanged = set(previous) & set(current)
    added_notices = [
        build_staff_notice(group[0], _("You're assigned: {dates}.", dates=_format_dates(group)))
        for group in group_assignments(item for item in current if item not in unchanged)
    ]
    removed_notices = [
        build_staff_notice(
            group[0], _("You're no longer assigned: {dates}.", dates=_format_dates(group))
        )
        for group in group_assignments(item for item in previous if item not in unchanged)
    ]
    return added_notices + removed_notices


def _format_dates(assignments: Sequence[Assignment]) -> LazyText:
    first_time = format_date_time(assignments[0].starts_at, assignments[0].timezone)
    if len(assignments) == 1:
        return first_time
    return _("{count} sessions, starting {time}", count=len(assignments), time=first_time)
