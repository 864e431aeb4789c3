"""The device tokens of each user."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.notifications.models import Device

MAX_DEVICES_PER_USER = 10


async def store_device_token(session: AsyncSession, *, user_id: UUID, token: str) -> None:
    """Assign `token` to the user, and delete their oldest tokens past MAX_DEVICES_PER_USER."""
    values = {"user_id": user_id, "registered_at": get_current_time()}
    upsert = (
        insert(Device)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )
    excess_tokens = (
        select(Device.token)
        .where(Device.user_id == user_id, Device.token != token)
        .order_by(Device.registered_at.desc())
        .offset(MAX_DEVICES_PER_USER - 1)
    )
    await session.execute(
        upsert.add_cte(delete(Device).where(Device.token.in_(excess_tokens)).cte())
    )


async def delete_other_device_tokens(
    session: AsyncSession, *, user_id: UUID, token: str | None
) -> None:
    await session.execute(
        delete(Device).where(Device.user_id == user_id, Device.token.is_distinct_from(token))
    )
