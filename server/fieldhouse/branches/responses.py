from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import BranchUpdate
from fieldhouse.branches.schemas import BranchUpdateResponse, UrgentUpdate
from fieldhouse.branches.updates import select_posted_updates
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.pagination import Page, PageQuery, fetch_page


async def load_update_page(
    session: AsyncSession, principal: Principal, query: PageQuery
) -> Page[BranchUpdateResponse]:
    page = await fetch_page(
        session,
        select_posted_updates().where(BranchUpdate.branch_id == principal.home_branch_id),
        query=query,
        sort_key=(BranchUpdate.posted_at, BranchUpdate.id),
        descending=True,
    )
    return Page[BranchUpdateResponse](items=page.entities, next_cursor=page.next_cursor)


async def load_urgent_updates(session: AsyncSession, principal: Principal) -> list[UrgentUpdate]:
    updates = await session.scalars(
        select_posted_updates()
        .where(
            BranchUpdate.branch_id == principal.home_branch_id,
            BranchUpdate.urgent_until > get_current_time(),
        )
        .order_by(BranchUpdate.posted_at.desc(), BranchUpdate.id)
    )
    return [UrgentUpdate.model_validate(update) for update in updates]
