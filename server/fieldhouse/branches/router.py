from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.branches.models import Branch
from fieldhouse.branches.responses import load_update_page
from fieldhouse.branches.schemas import BranchDetail, BranchUpdateResponse
from fieldhouse.branches.updates import get_posted_update
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page, PageQuery

public_router = APIRouter()
router = APIRouter()


@public_router.get("/branches", tags=["branches"])
async def list_branches(session: DatabaseSession) -> list[BranchDetail]:
    branches = await session.scalars(select(Branch).order_by(Branch.name))
    return [BranchDetail.model_validate(branch) for branch in branches]


@router.get("/updates", tags=["updates"])
async def list_branch_updates(
    query: Annotated[PageQuery, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> Page[BranchUpdateResponse]:
    """List the updates of the caller's home branch, newest first."""
    return await load_update_page(session, principal, query)


@router.get("/updates/{id}", tags=["updates"])
async def get_branch_update(id: UUID, session: DatabaseSession) -> BranchUpdateResponse:
    """Return an update of any branch, since a member may choose any as their home branch."""
    return BranchUpdateResponse.model_validate(await get_posted_update(session, id))
