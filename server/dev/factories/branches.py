from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import generate_unique_suffix, insert_record
from fieldhouse.branches.models import Branch, BranchUpdate
from fieldhouse.documents.models import Center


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


async def create_center(session: AsyncSession) -> Center:
    values = {
        "legal_name": "Riverside Community Recreation Association",
        "address": "200 River Road, Springfield, IL 62701",
        "tax_id": "00-1234567",
    }
    return await insert_record(session, Center, values)
