"""Removal of credentials, on request and on expiry."""

from uuid import UUID, uuid4

from sqlalchemy import delete, exists, update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import (
    AuthorizationCode,
    CalendarSubscription,
    PasswordLink,
    RefreshToken,
    RefreshTokenFamily,
    ThrottleCounter,
    User,
)
from fieldhouse.core.clock import get_current_time


async def revoke_credentials(session: AsyncSession, *, user_id: UUID) -> None:
    """Sign the user out on every device and invalidate their password and calendar links."""
    await session.execute(update(User).where(User.id == user_id).values(auth_subject=str(uuid4())))
    # Delete AuthorizationCode first: that blocks on a concurrent redemption, whose new
    # RefreshTokenFamily the next statement deletes.
    for model in (AuthorizationCode, RefreshTokenFamily, PasswordLink, CalendarSubscription):
        await session.execute(delete(model).where(model.user_id == user_id))


async def delete_expired_credentials(session: AsyncSession) -> None:
    now = get_current_time()
    for model in (AuthorizationCode, RefreshToken, PasswordLink, ThrottleCounter):
        await session.execute(delete(model).where(model.expires_at <= now))
    has_tokens = exists().where(RefreshToken.family_id == RefreshTokenFamily.id)
    await session.execute(delete(RefreshTokenFamily).where(~has_tokens))
