from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import CalendarSubscription, User
from fieldhouse.auth.users import USER_IS_ENABLED
from fieldhouse.core.errors import NotFoundError


async def get_subscription_token(session: AsyncSession, *, user_id: UUID) -> str | None:
    return await session.scalar(
        select(CalendarSubscription.token).where(CalendarSubscription.user_id == user_id)
    )


async def create_subscription(session: AsyncSession, *, user_id: UUID) -> None:
    """Keep an existing subscription, so that a retried request invalidates no feed URL."""
    await session.execute(
        insert(CalendarSubscription).values(user_id=user_id).on_conflict_do_nothing()
    )


async def revoke_subscription(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        delete(CalendarSubscription).where(CalendarSubscription.user_id == user_id)
    )


async def lock_subscription(session: AsyncSession, *, user_id: UUID) -> CalendarSubscription:
    subscription = await session.get(
        CalendarSubscription, user_id, with_for_update=True, populate_existing=True
    )
    if subscription is None:
        raise NotFoundError
    return subscription


async def get_subscriber(session: AsyncSession, *, token: str) -> User:
    """Return the active user who owns `token`, or raise NotFoundError."""
    user = await session.scalar(
        select(User)
        .join(CalendarSubscription)
        .where(CalendarSubscription.token == token, USER_IS_ENABLED)
    )
    if user is None:
        raise NotFoundError
    return user
