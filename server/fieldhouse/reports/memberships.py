"""The households that joined, left and were members, by their branch and type at the time."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.memberships.models import MembershipTerm, TermOrigin
from fieldhouse.reports.scope import ReportScope


@dataclass(frozen=True)
class MembershipCounts:
    joined_count: int
    # Imported, added or reactivated without a sale.
    added_count: int
    cancelled_count: int
    # Transfers into the selected branches and type, less those out of them.
    moved_count: int
    # After the interval's last day, holds included.
    active_count: int


async def list_membership_counts(
    session: AsyncSession, scope: ReportScope, *, membership_type_id: UUID | None = None
) -> list[MembershipCounts]:
    """Return one element for each of `scope.interval_starts`."""
    terms = select(func.count()).where(MembershipTerm.branch_id.in_(scope.branch_ids))
    if membership_type_id:
        terms = terms.where(MembershipTerm.membership_type_id == membership_type_id)
    starts_on, ends_on = MembershipTerm.starts_on, MembershipTerm.ends_on
    is_added = MembershipTerm.origin == TermOrigin.EXISTING
    is_joined = MembershipTerm.origin.in_([TermOrigin.SALE, TermOrigin.RENEWAL])
    is_moved_in = MembershipTerm.origin == TermOrigin.TRANSFER
    is_moved_out = MembershipTerm.is_transferred.is_(True)
    joined = await _count_by_interval(session, scope, terms.where(is_joined), starts_on)
    added = await _count_by_interval(session, scope, terms.where(is_added), starts_on)
    cancelled = await _count_by_interval(session, scope, terms.where(~is_moved_out), ends_on)
    moved_in = await _count_by_interval(session, scope, terms.where(is_moved_in), starts_on)
    moved_out = await _count_by_interval(session, scope, terms.where(is_moved_out), ends_on)
    initial_terms = terms.where(
        starts_on < scope.first_date, ends_on.is_(None) | (ends_on >= scope.first_date)
    )
    active_count = await session.scalar(initial_terms) or 0

    counts = []
    for start in scope.interval_starts:
        moved_count = moved_in[start] - moved_out[start]
        active_count += joined[start] + added[start] - cancelled[start] + moved_count
        counts.append(
            MembershipCounts(
                joined[start], added[start], cancelled[start], moved_count, active_count
            )
        )
    return counts


async def _count_by_interval(
    session: AsyncSession, scope: ReportScope, terms: Select[int], day: SQLColumnExpression[Any]
) -> dict[date, int]:
    rows = await session.execute(
        terms.add_columns(scope.select_interval_start(day))
        .where(day.between(scope.first_date, scope.last_date))
        .group_by("interval_start")
    )
    return dict.fromkeys(scope.interval_starts, 0) | {start: count for count, start in rows}
