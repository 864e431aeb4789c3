"""The photo by which the front desk and staff recognize a person."""

from base64 import b64encode
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.households.models import PersonPhoto
from fieldhouse.households.queries import lock_current_persons

PHOTO_SIDE_PIXELS = 240


async def set_photo(session: AsyncSession, *, person_id: UUID, content: bytes | None) -> None:
    """Replace the person's photo. A `content` of None removes it."""
    await lock_current_persons(session, [person_id])
    await session.execute(delete(PersonPhoto).filter_by(person_id=person_id))
    if content is not None:
        session.add(PersonPhoto(person_id=person_id, content=content))


async def get_photo_uris(session: AsyncSession, person_ids: Collection[UUID]) -> dict[UUID, str]:
    """Return a data URI for each of the persons who has a photo."""
    photos = await session.scalars(select(PersonPhoto).where(PersonPhoto.person_id.in_(person_ids)))
    return {
        photo.person_id: f"data:image/jpeg;base64,{b64encode(photo.content).decode()}"
        for photo in photos
    }
