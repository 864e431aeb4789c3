"""The history of joining and leaving."""

from datetime import date
from uuid import UUID

from sqlalchemy import exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.autopay.schedule import select_branch_date
from fieldhouse.branches.models import Branch
from fieldhouse.households.models import Household, MembershipStatus
from fieldhouse.memberships.models import MembershipTerm, TermOrigin

IS_OPEN_TERM = (MembershipTerm.household_id == Household.id) & MembershipTerm.ends_on.is_(None)
# The start of the statement's Household, unless it joined before its record was created.
MEMBER_SINCE = (
    select(MembershipTerm.starts_on)
    .where(IS_OPEN_TERM, MembershipTerm.origin != TermOrigin.EXISTING)
    .scalar_subquery()
)


async def open_term(
    session: AsyncSession, household_id: UUID, *, origin: TermOrigin, starts_on: date
) -> None:
    """A term that is still open continues instead."""
    await session.execute(
        insert(MembershipTerm)
        .values(household_id=household_id, origin=origin, starts_on=starts_on)
        .on_conflict_do_nothing()
    )


async def close_term(session: AsyncSession, household_id: UUID, *, ends_on: date) -> None:
    await session.execute(
        update(MembershipTerm)
        .filter_by(household_id=household_id, ends_on=None)
        .values(ends_on=ends_on)
    )


async def find_start_date(session: AsyncSession, household_id: UUID) -> date | None:
    """Return MEMBER_SINCE, which is in the future for a membership that was sold in advance."""
    return await session.scalar(select(MEMBER_SINCE).where(Household.id == household_id))


async def synchronize_terms(session: AsyncSession) -> None:
    """Record the statuses that an import, an edit or a deletion request has set directly."""
    is_expired = Household.membership_status == MembershipStatus.EXPIRED
    await session.execute(
        update(MembershipTerm)
        .where(IS_OPEN_TERM, is_expired, Branch.id == Household.branch_id)
        .values(ends_on=func.greatest(MembershipTerm.starts_on, select_branch_date()))
        .execution_options(synchronize_session=False)
    )
    new_terms = (
        select(
            func.gen_random_uuid(),
            Household.id,
            literal(TermOrigin.EXISTING.value),
            select_branch_date(),
        )
        .join(Household.branch)
        .where(~is_expired, ~exists().where(IS_OPEN_TERM))
    )
    await session.execute(
        insert(MembershipTerm)
        .from_select(["id", "household_id", "origin", "starts_on"], new_terms)
        .on_conflict_do_nothing()
    )
