from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import User
from fieldhouse.calendars.models import CalendarSubscription
from fieldhouse.errors import NotFoundError
from fieldhouse.households.models import Person


async def get_subscription_token(session: AsyncSession, *, user_id: UUID) -> str | None:
    return await session.scalar(
        select(CalendarSubscription.token).where(CalendarSubscription.user_id == user_id)
    )


async def create_subscription(session: AsyncSession, *, user_id: UUID) -> None:
    """Keep an existing subscription, so that a repeated request invalidates no address."""
    await session.execute(
        insert(CalendarSubscription).values(user_id=user_id).on_conflict_do_nothing()
    )


async def revoke_subscription(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        delete(CalendarSubscription).where(CalendarSubscription.user_id == user_id)
    )


async def get_subscriber(session: AsyncSession, *, token: str) -> User:
    """Return the active user who owns `token`, or raise NotFoundError."""
    user = await session.scalar(
        select(User)
        .join(CalendarSubscription)
        .join(User.person)
        .where(CalendarSubscription.token == token, User.is_active, Person.removed_at.is_(None))
    )
    if user is None:
        raise NotFoundError
    return user
