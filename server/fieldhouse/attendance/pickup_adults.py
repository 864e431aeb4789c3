"""Who may pick up a child."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.health.caregivers import PickupAdult, get_caregivers
from fieldhouse.households.models import Person


async def get_pickup_adults(
    session: AsyncSession, persons: Collection[Person]
) -> dict[UUID, list[PickupAdult]]:
    """Return, by person id, the authorized pickups and, for a minor, the household's head.

    An adult on the person's do-not-release list is left out.
    """
    caregivers = await get_caregivers(session, persons)
    return {person.id: caregivers[person.id].pickup_adults for person in persons}
