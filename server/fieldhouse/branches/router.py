from fastapi import APIRouter
from sqlalchemy import select

from fieldhouse.branches.models import Branch
from fieldhouse.branches.schemas import BranchResponse
from fieldhouse.dependencies import DatabaseSession

router = APIRouter(tags=["branches"])


@router.get("/branches")
async def list_branches(session: DatabaseSession) -> list[BranchResponse]:
    branches = await session.scalars(select(Branch).order_by(Branch.name))
    return [BranchResponse.model_validate(branch) for branch in branches]
