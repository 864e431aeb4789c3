from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.availability.responses import load_branch_day, load_branch_hours
from fieldhouse.availability.schemas import BranchDay, BranchDayQuery, BranchHours
from fieldhouse.branches.models import Branch
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import NotFoundError

router = APIRouter()


@router.get("/branches/{id}/hours", tags=["updates"])
async def get_branch_hours(id: UUID, session: DatabaseSession) -> BranchHours:
    """Return a branch's weekly hours, and when it is open in the next 14 days."""
    return await load_branch_hours(session, id)


@router.get("/branches/{id}/availability", tags=["catalog"])
async def get_branch_day(
    id: UUID, query: Annotated[BranchDayQuery, Query()], session: DatabaseSession
) -> BranchDay:
    """Return the timeline of every space on one date in the branch's time zone."""
    branch = await session.get(Branch, id)
    if branch is None:
        raise NotFoundError
    return await load_branch_day(session, branch, query.date)
