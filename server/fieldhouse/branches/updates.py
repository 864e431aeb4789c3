"""Queries of the branch updates that members may read."""

from uuid import UUID

from sqlalchemy import DateTime, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.branches.models import BranchUpdate
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError

_CURRENT_TIME = bindparam("now", callable_=get_current_time, type_=DateTime(timezone=True))

IS_POSTED = BranchUpdate.posted_at <= _CURRENT_TIME
IS_URGENT = BranchUpdate.urgent_until > _CURRENT_TIME


async def get_posted_update(session: AsyncSession, update_id: UUID) -> BranchUpdate:
    update = await session.scalar(
        select(BranchUpdate)
        .options(joinedload(BranchUpdate.branch))
        .where(BranchUpdate.id == update_id, IS_POSTED)
    )
    if update is None:
        raise NotFoundError
    return update
