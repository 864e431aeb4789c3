"""The rules for creating and changing admin accounts."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.admin.accounts.sign_in import ADMIN_THROTTLE
from fieldhouse.admin.core.sessions import end_all_sessions
from fieldhouse.admin.models import AdminAccount, AdminRole
from fieldhouse.auth.passwords import hash_password
from fieldhouse.auth.users import normalize_email
from fieldhouse.branches.models import Branch
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.uniqueness import ensure_unique


async def create_admin_account(
    session: AsyncSession,
    *,
    name: str,
    email: str,
    password: str,
    role: AdminRole,
    has_all_branches: bool,
    branches: Sequence[Branch] = (),
) -> AdminAccount:
    email = normalize_email(email)
    await ensure_unique(session, AdminAccount.email, email)
    account = AdminAccount(
        name=name,
        email=email,
        password_hash=await hash_password(password),
        role=role,
        has_all_branches=has_all_branches,
        branches=list(branches),
    )
    session.add(account)
    await session.flush()
    return account


async def update_admin_account(
    session: AsyncSession,
    *,
    account: AdminAccount,
    acting_account: AdminAccount,
    name: str,
    email: str,
    role: AdminRole,
    has_all_branches: bool,
    branches: Sequence[Branch],
) -> None:
    if account is acting_account and not (has_all_branches and role is AdminRole.ADMINISTRATOR):
        message = _("You can't reduce your own access. Ask another administrator of all branches.")
        raise InvalidInputError({"role" if has_all_branches else "has_all_branches": message})
    email = normalize_email(email)
    await ensure_unique(session, AdminAccount.email, email, excluded_id=account.id)
    account.name = name
    account.email = email
    account.role = role
    account.has_all_branches = has_all_branches
    account.branches = list(branches)


async def disable_admin_account(session: AsyncSession, *, account: AdminAccount) -> None:
    account.is_active = False
    await end_all_sessions(session, account_id=account.id)


async def set_admin_password(
    session: AsyncSession, *, account: AdminAccount, password: str
) -> None:
    """Replace the password and sign the account out everywhere."""
    account.password_hash = await hash_password(password)
    await end_all_sessions(session, account_id=account.id)
    await ADMIN_THROTTLE.clear_attempts(session, account.email)
