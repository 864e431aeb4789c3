"""Back office sessions. The cookie holds a token whose row is checked on every request."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request

from fieldhouse.admin.models import AdminAccount, AdminSession
from fieldhouse.auth.opaque_tokens import generate_token, hash_token
from fieldhouse.core.clock import get_current_time

SESSION_LIFETIME = timedelta(hours=12)


def _get_token_hash(request: Request) -> str:
    return hash_token(request.session.get("token", ""))


async def start_session(session: AsyncSession, request: Request, *, account_id: UUID) -> None:
    now = get_current_time()
    await session.execute(delete(AdminSession).where(AdminSession.expires_at <= now))
    # Clearing also replaces the CSRF token that was issued before sign-in.
    request.session.clear()
    request.session["token"] = generate_token()
    session.add(
        AdminSession(
            token_hash=_get_token_hash(request),
            account_id=account_id,
            expires_at=now + SESSION_LIFETIME,
        )
    )


async def find_signed_in_account(session: AsyncSession, request: Request) -> AdminAccount | None:
    return await session.scalar(
        select(AdminAccount)
        .join(AdminSession)
        .where(
            AdminSession.token_hash == _get_token_hash(request),
            AdminSession.expires_at > get_current_time(),
            AdminAccount.is_active,
        )
    )


async def end_session(session: AsyncSession, request: Request) -> None:
    await session.execute(
        delete(AdminSession).where(AdminSession.token_hash == _get_token_hash(request))
    )
    request.session.clear()


async def end_all_sessions(session: AsyncSession, *, account_id: UUID) -> None:
    await session.execute(delete(AdminSession).where(AdminSession.account_id == account_id))
