from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import generate_unique_suffix, insert_record
from fieldhouse.branches.models import Branch


async def create_branch(session: AsyncSession, **overrides: Any) -> Branch:
    defaults = {
        "name": f"Branch {generate_unique_suffix()}",
        "timezone": "America/Chicago",
        "address": "400 River Road, Chicago, IL 60601",
        "phone": "(312) 555-0100",
    }
    return await insert_record(session, Branch, defaults | overrides)
