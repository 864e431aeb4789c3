"""Requests for data deletion. A user has at most one that is pending."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.models import User
from fieldhouse.households.models import Household, Person
from fieldhouse.privacy.blockers import list_deletion_blockers
from fieldhouse.privacy.confirmations import ConfirmationMailer
from fieldhouse.privacy.coverage import list_covered_persons
from fieldhouse.privacy.models import DeletionRequest

IS_PENDING = DeletionRequest.completed_at.is_(None)
_SELECT_PENDING_REQUESTS = (
    select(DeletionRequest)
    .options(
        joinedload(DeletionRequest.branch), joinedload(DeletionRequest.user).joinedload(User.person)
    )
    .where(IS_PENDING)
)
LOCK_PENDING_REQUESTS = _SELECT_PENDING_REQUESTS.with_for_update(of=DeletionRequest)


async def find_pending_request(session: AsyncSession, *, user_id: UUID) -> DeletionRequest | None:
    return await session.scalar(_SELECT_PENDING_REQUESTS.filter_by(user_id=user_id))


async def request_deletion(session: AsyncSession, *, user_id: UUID) -> None:
    """Send a request to the branch of the user's household, unless one is pending."""
    rows = await session.execute(
        select(Person, Household.branch_id)
        .select_from(User)
        .join(User.person)
        .join(Person.household)
        .where(User.id == user_id)
    )
    requester, branch_id = rows.one()
    persons = await list_covered_persons(session, requester=requester)
    request_id = await session.scalar(
        insert(DeletionRequest)
        .values(
            user_id=user_id, branch_id=branch_id, named_person_ids=[person.id for person in persons]
        )
        .on_conflict_do_nothing()
        .returning(DeletionRequest.id)
    )
    if request_id is None:
        return
    request = (await session.scalars(_SELECT_PENDING_REQUESTS.filter_by(id=request_id))).one()
    blockers = await list_deletion_blockers(session, persons, request=request)
    ConfirmationMailer(session, request).confirm_request(persons, blockers)


async def withdraw_request(session: AsyncSession, *, user_id: UUID) -> None:
    request = await session.scalar(LOCK_PENDING_REQUESTS.filter_by(user_id=user_id))
    if request is not None:
        ConfirmationMailer(session, request).confirm_withdrawal()
        await session.delete(request)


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
