"""The history of joining, leaving and changing branch or membership type."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.autopay.schedule import select_branch_date
from fieldhouse.branches.models import Branch
from fieldhouse.households.models import Household, MembershipStatus
from fieldhouse.memberships.models import MembershipTerm, TermOrigin

IS_OPEN_TERM = (MembershipTerm.household_id == Household.id) & MembershipTerm.ends_on.is_(None)
# The start of the statement's Household, unless it joined before its record was created.
MEMBER_SINCE = select(MembershipTerm.joined_on).where(IS_OPEN_TERM).scalar_subquery()

_INSERTED_COLUMNS = ("id", "household_id", "branch_id", "membership_type_id", "origin", "starts_on")


async def open_term(
    session: AsyncSession, household: Household, *, origin: TermOrigin, starts_on: date
) -> None:
    """A term that is still open continues instead."""
    await session.execute(
        insert(MembershipTerm)
        .values(
            household_id=household.id,
            branch_id=household.branch_id,
            membership_type_id=household.membership_type_id,
            origin=origin,
            joined_on=starts_on,
            starts_on=starts_on,
        )
        .on_conflict_do_nothing()
    )


async def close_term(session: AsyncSession, household_id: UUID, *, ends_on: date) -> None:
    await session.execute(
        update(MembershipTerm)
        .filter_by(household_id=household_id, ends_on=None)
        .values(ends_on=func.greatest(MembershipTerm.starts_on, ends_on))
    )


async def record_transfers(
    session: AsyncSession, *conditions: ColumnElement[bool], effective_on: date | None = None
) -> None:
    """Split each open term whose Household matches `conditions` and has a new branch or type.

    `effective_on` defaults to today at the household's branch.
    """
    is_outdated = (MembershipTerm.branch_id != Household.branch_id) | (
        MembershipTerm.membership_type_id != Household.membership_type_id
    )
    ends_on = func.greatest(MembershipTerm.starts_on, effective_on or select_branch_date())
    closed_terms = (
        update(MembershipTerm)
        .where(IS_OPEN_TERM, is_outdated, Branch.id == Household.branch_id, *conditions)
        .values(ends_on=ends_on, is_transferred=True)
        .returning(MembershipTerm.household_id, MembershipTerm.ends_on, MembershipTerm.joined_on)
        .cte()
    )
    new_terms = select(
        func.gen_random_uuid(),
        Household.id,
        Household.branch_id,
        Household.membership_type_id,
        literal(TermOrigin.TRANSFER.value),
        closed_terms.c.ends_on,
        closed_terms.c.joined_on,
    ).join_from(closed_terms, Household, Household.id == closed_terms.c.household_id)
    await session.execute(
        insert(MembershipTerm).from_select([*_INSERTED_COLUMNS, "joined_on"], new_terms)
    )


async def find_start_date(session: AsyncSession, household_id: UUID) -> date | None:
    """Return MEMBER_SINCE, which is in the future for a membership that was sold in advance."""
    return await session.scalar(select(MEMBER_SINCE).where(Household.id == household_id))


async def synchronize_terms(session: AsyncSession) -> None:
    """Record the statuses that an import, an edit or a deletion request has set directly."""
    # The previous run may have inserted a term concurrently with its household's transfer.
    await record_transfers(session)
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
            Household.branch_id,
            Household.membership_type_id,
            literal(TermOrigin.EXISTING.value),
            select_branch_date(),
        )
        .join(Household.branch)
        .where(~is_expired, ~exists().where(IS_OPEN_TERM))
    )
    await session.execute(
        insert(MembershipTerm).from_select(_INSERTED_COLUMNS, new_terms).on_conflict_do_nothing()
    )
