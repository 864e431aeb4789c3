"""Queries of the branch updates that members may read."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.branches.models import BranchUpdate
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError

SELECT_POSTED_UPDATES = (
    select(BranchUpdate)
    .options(joinedload(BranchUpdate.branch))
    .where(BranchUpdate.posted_at <= bindparam("posted_by", callable_=get_current_time))
)


async def get_posted_update(session: AsyncSession, update_id: UUID) -> BranchUpdate:
    update = await session.scalar(SELECT_POSTED_UPDATES.where(BranchUpdate.id == update_id))
    if update is None:
        raise NotFoundError
    return update
