from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import generate_unique_suffix, insert_record
from dev.factories.users import DEFAULT_PASSWORD, create_password_hash
from fieldhouse.admin.models import AdminAccount, AdminRole
from fieldhouse.branches.models import Branch


async def create_admin(session: AsyncSession, **overrides: Any) -> AdminAccount:
    """Create an administrator of all branches."""
    defaults = {
        "name": "Morgan Reyes",
        "email": f"admin{generate_unique_suffix()}@example.org",
        "password_hash": create_password_hash(DEFAULT_PASSWORD),
        "role": AdminRole.ADMINISTRATOR,
        "has_all_branches": True,
    }
    return await insert_record(session, AdminAccount, defaults | overrides)


async def create_branch_admin(
    session: AsyncSession, branch: Branch, **overrides: Any
) -> AdminAccount:
    return await create_admin(session, has_all_branches=False, branches=[branch], **overrides)
