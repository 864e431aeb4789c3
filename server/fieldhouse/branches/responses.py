from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.branches.models import Branch, BranchUpdate, get_first_line
from fieldhouse.branches.schemas import BranchSummary, BranchUpdateResponse, UrgentUpdate
from fieldhouse.branches.updates import IS_POSTED, IS_URGENT
from fieldhouse.core.pagination import Page, PagedStatement, PageQuery

LATEST_UPDATE_COUNT = 3

_IS_LISTED = (BranchUpdate.branch_id == bindparam("branch_id")) & IS_POSTED
_SORT_KEY = (BranchUpdate.posted_at, BranchUpdate.id)
_NEWEST_FIRST = [column.desc() for column in _SORT_KEY]

_SELECT_UPDATES = (
    select(
        BranchUpdate.id,
        BranchUpdate.title,
        BranchUpdate.body,
        BranchUpdate.posted_at,
        Branch.name.label("branch_name"),
        Branch.timezone,
        Branch.currency,
    )
    .join(BranchUpdate.branch)
    .where(_IS_LISTED)
)
_PAGED_UPDATES = PagedStatement(_SELECT_UPDATES, sort_key=_SORT_KEY, descending=True)

_SELECT_LATEST_IDS = (
    select(BranchUpdate.id).where(_IS_LISTED).order_by(*_NEWEST_FIRST).limit(LATEST_UPDATE_COUNT)
)
_SELECT_HOME_UPDATES = (
    _SELECT_UPDATES.add_columns(BranchUpdate.urgent_until, IS_URGENT.label("is_urgent"))
    .where(IS_URGENT | BranchUpdate.id.in_(_SELECT_LATEST_IDS))
    .order_by(*_NEWEST_FIRST)
)


async def load_update_page(
    session: AsyncSession, principal: Principal, query: PageQuery
) -> Page[BranchUpdateResponse]:
    page = await _PAGED_UPDATES.fetch_page(session, query, branch_id=principal.home_branch_id)
    return Page[BranchUpdateResponse](
        items=_build_updates(principal, page.rows), next_cursor=page.next_cursor
    )


async def load_home_updates(
    session: AsyncSession, principal: Principal
) -> tuple[list[BranchUpdateResponse], list[UrgentUpdate]]:
    """Return the home branch's latest updates and its urgent ones, each newest first."""
    result = await session.execute(_SELECT_HOME_UPDATES, {"branch_id": principal.home_branch_id})
    rows = result.all()
    urgent_updates = [
        UrgentUpdate(
            id=row.id,
            title=row.title,
            summary=get_first_line(row.body),
            urgent_until=row.urgent_until,
        )
        for row in rows
        if row.is_urgent
    ]
    return _build_updates(principal, rows[:LATEST_UPDATE_COUNT]), urgent_updates


def _build_updates(
    principal: Principal, rows: Sequence[Row[*tuple[Any, ...]]]
) -> list[BranchUpdateResponse]:
    if not rows:
        return []
    branch = BranchSummary(
        id=principal.home_branch_id,
        name=rows[0].branch_name,
        timezone=rows[0].timezone,
        currency=rows[0].currency,
    )
    return [
        BranchUpdateResponse(
            id=update_id,
            branch_id=branch.id,
            branch=branch,
            title=title,
            summary=get_first_line(body),
            body=body,
            posted_at=posted_at,
        )
        for update_id, title, body, posted_at, *_other_columns in rows
    ]
