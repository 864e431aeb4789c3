"""Creation of admin accounts and changes to their passwords."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.core.authentication import ADMIN_THROTTLE
from fieldhouse.admin.core.sessions import end_all_sessions
from fieldhouse.admin.core.uniqueness import ensure_unique
from fieldhouse.admin.models import AdminAccount
from fieldhouse.auth.passwords import hash_password
from fieldhouse.auth.users import normalize_email
from fieldhouse.branches.models import Branch


async def create_admin_account(
    session: AsyncSession,
    *,
    name: str,
    email: str,
    password: str,
    has_all_branches: bool,
    branches: Sequence[Branch] = (),
) -> AdminAccount:
    email = normalize_email(email)
    await ensure_unique(session, AdminAccount.email, email)
    account = AdminAccount(
        name=name,
        email=email,
        password_hash=await hash_password(password),
        has_all_branches=has_all_branches,
        branches=list(branches),
    )
    session.add(account)
    await session.flush()
    return account


async def set_admin_password(
    session: AsyncSession, *, account: AdminAccount, password: str
) -> None:
    """Replace the password and sign the account out everywhere."""
    account.password_hash = await hash_password(password)
    await end_all_sessions(session, account_id=account.id)
    await ADMIN_THROTTLE.clear_attempts(session, account.email)
