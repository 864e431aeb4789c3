"""Removal of credentials, on request and on expiry."""

from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import (
    AuthorizationCode,
    CalendarSubscription,
    EmailChange,
    PasswordLink,
    RefreshToken,
    RefreshTokenFamily,
    ThrottleCounter,
    User,
)
from fieldhouse.auth.opaque_tokens import hash_token
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError


async def revoke_credentials(session: AsyncSession, *, user_id: UUID) -> None:
    """Sign the user out on every device and invalidate their mailed and calendar links."""
    await session.execute(update(User).where(User.id == user_id).values(auth_subject=str(uuid4())))
    # Delete AuthorizationCode first: that blocks on a concurrent redemption, whose new
    # RefreshTokenFamily the next statement deletes.
    for model in (
        AuthorizationCode,
        RefreshTokenFamily,
        PasswordLink,
        EmailChange,
        CalendarSubscription,
    ):
        await session.execute(delete(model).where(model.user_id == user_id))


async def revoke_other_sessions(
    session: AsyncSession, *, user_id: UUID, refresh_token: str
) -> None:
    """Revoke every access token, and every refresh token outside the family of `refresh_token`."""
    family_id = await session.scalar(
        select(RefreshToken.family_id)
        .join(RefreshToken.family)
        .where(
            RefreshToken.token_hash == hash_token(refresh_token),
            RefreshTokenFamily.user_id == user_id,
        )
    )
    if family_id is None:
        raise NotFoundError
    await session.execute(update(User).where(User.id == user_id).values(auth_subject=str(uuid4())))
    await session.execute(delete(AuthorizationCode).filter_by(user_id=user_id))
    await session.execute(
        delete(RefreshTokenFamily).where(
            RefreshTokenFamily.user_id == user_id, RefreshTokenFamily.id != family_id
        )
    )


async def delete_expired_credentials(session: AsyncSession) -> None:
    now = get_current_time()
    for model in (AuthorizationCode, RefreshToken, PasswordLink, EmailChange, ThrottleCounter):
        await session.execute(delete(model).where(model.expires_at <= now))
    has_tokens = exists().where(RefreshToken.family_id == RefreshTokenFamily.id)
    await session.execute(delete(RefreshTokenFamily).where(~has_tokens))
