from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import BranchUpdate
from fieldhouse.branches.schemas import BranchUpdateResponse, UrgentUpdate
from fieldhouse.branches.updates import SELECT_POSTED_UPDATES
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.pagination import Page, PagedStatement, PageQuery

_PAGED_UPDATES = PagedStatement(
    SELECT_POSTED_UPDATES.where(BranchUpdate.branch_id == bindparam("branch_id")),
    sort_key=(BranchUpdate.posted_at, BranchUpdate.id),
    descending=True,
)


async def load_update_page(
    session: AsyncSession, principal: Principal, query: PageQuery
) -> Page[BranchUpdateResponse]:
    page = await _PAGED_UPDATES.fetch_page(session, query, branch_id=principal.home_branch_id)
    return Page[BranchUpdateResponse](items=page.entities, next_cursor=page.next_cursor)


async def load_urgent_updates(session: AsyncSession, principal: Principal) -> list[UrgentUpdate]:
    updates = await session.scalars(
        SELECT_POSTED_UPDATES.where(
            BranchUpdate.branch_id == principal.home_branch_id,
            BranchUpdate.urgent_until > get_current_time(),
        ).order_by(BranchUpdate.posted_at.desc(), BranchUpdate.id)
    )
    return [UrgentUpdate.model_validate(update) for update in updates]
