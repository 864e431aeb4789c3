"""Requests for data deletion. A user has at most one that is pending."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.models import User
from fieldhouse.households.models import Household, Person
from fieldhouse.privacy.models import DeletionRequest

IS_PENDING = DeletionRequest.completed_at.is_(None)


async def find_pending_request(session: AsyncSession, *, user_id: UUID) -> DeletionRequest | None:
    return await session.scalar(
        select(DeletionRequest)
        .options(joinedload(DeletionRequest.branch))
        .where(DeletionRequest.user_id == user_id, IS_PENDING)
    )


async def request_deletion(session: AsyncSession, *, user_id: UUID) -> None:
    """Send a request to the branch of the user's household, unless one is pending."""
    branch_id = (
        select(Household.branch_id)
        .select_from(User)
        .join(User.person)
        .join(Person.household)
        .where(User.id == user_id)
        .scalar_subquery()
    )
    await session.execute(
        insert(DeletionRequest)
        .values(user_id=user_id, branch_id=branch_id)
        .on_conflict_do_nothing()
    )


async def withdraw_request(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        delete(DeletionRequest).where(DeletionRequest.user_id == user_id, IS_PENDING)
    )


async def transfer_pending_requests(session: AsyncSession) -> None:
    """Assign each pending request to its household's branch. Call it after households move."""
    await session.execute(
        update(DeletionRequest)
        .where(
            IS_PENDING,
            User.id == DeletionRequest.user_id,
            Person.id == User.person_id,
            Household.id == Person.household_id,
            Household.branch_id != DeletionRequest.branch_id,
        )
        .values(branch_id=Household.branch_id)
    )
