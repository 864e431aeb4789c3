from typing import Any

from fastapi import APIRouter
from sqlalchemy import select

from dev.accounts import load_account
from dev.e2e_routes.factories import serialize_record
from fieldhouse.auth.models import User
from fieldhouse.core.dependencies import DatabaseSession

router = APIRouter()


@router.get("/sample-users/{account_key}")
async def get_sample_user(account_key: str, session: DatabaseSession) -> dict[str, Any]:
    """Return the user of the entry `account_key` in accounts.json."""
    users = await session.scalars(select(User).filter_by(email=load_account(account_key).email))
    return serialize_record(users.one())
