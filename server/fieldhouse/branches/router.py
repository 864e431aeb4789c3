from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.branches.models import Branch, BranchUpdate
from fieldhouse.branches.schemas import BranchResponse, BranchUpdateResponse
from fieldhouse.branches.updates import get_posted_update, select_posted_updates
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page, PageQuery, fetch_page

public_router = APIRouter()
router = APIRouter()


@public_router.get("/branches", tags=["branches"])
async def list_branches(session: DatabaseSession) -> list[BranchResponse]:
    branches = await session.scalars(select(Branch).order_by(Branch.name))
    return [BranchResponse.model_validate(branch) for branch in branches]


@router.get("/updates", tags=["updates"])
async def list_branch_updates(
    query: Annotated[PageQuery, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> Page[BranchUpdateResponse]:
    """List the updates of the caller's home branch, newest first."""
    page = await fetch_page(
        session,
        select_posted_updates().where(BranchUpdate.branch_id == principal.home_branch_id),
        query=query,
        sort_key=(BranchUpdate.posted_at, BranchUpdate.id),
        descending=True,
    )
    return Page[BranchUpdateResponse](items=page.entities, next_cursor=page.next_cursor)


@router.get("/updates/{id}", tags=["updates"])
async def get_branch_update(id: UUID, session: DatabaseSession) -> BranchUpdateResponse:
    """Return an update of any branch, since a member may choose any as their home branch."""
    return BranchUpdateResponse.model_validate(await get_posted_update(session, id))
