"""Who may pick up a child."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.health.caregivers import PickupAdult, get_caregivers


async def get_pickup_adults(
    session: AsyncSession, person_ids: Collection[UUID]
) -> dict[UUID, list[PickupAdult]]:
    """Return, by person id, the authorized pickups and, for a minor, the household's head.

    An adult on the person's do-not-release list is left out.
    """
    caregivers = await get_caregivers(session, person_ids)
    return {person_id: item.pickup_adults for person_id, item in caregivers.items()}
