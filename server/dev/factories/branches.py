from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import generate_unique_suffix, insert_record
from fieldhouse.branches.models import Branch, BranchUpdate


async def create_branch(session: AsyncSession, **overrides: Any) -> Branch:
    defaults = {
        "name": f"Branch {generate_unique_suffix()}",
        "timezone": "America/Chicago",
        "address": "400 River Road, Chicago, IL 60601",
        "phone": "(312) 555-0100",
    }
    return await insert_record(session, Branch, defaults | overrides)


async def create_branch_update(
    session: AsyncSession, branch: Branch, **overrides: Any
) -> BranchUpdate:
    defaults = {
        "branch": branch,
        "title": "Lap pool opens early from Monday",
        "body": "Four lanes from 5:30 AM on weekdays.",
    }
    return await insert_record(session, BranchUpdate, defaults | overrides)
