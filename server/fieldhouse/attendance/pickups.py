"""The check before a child is released, and the identification of the adult afterwards."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.deadlines import validate_change_time
from fieldhouse.attendance.mark_validation import NOT_ASSIGNED_MESSAGE, ValidMark
from fieldhouse.attendance.pickup_adults import get_pickup_adults
from fieldhouse.attendance.roster_access import get_roster_access
from fieldhouse.auth.principal import Principal
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ForbiddenError
from fieldhouse.core.i18n import _
from fieldhouse.health.caregivers import PickupAdult
from fieldhouse.health.contacts import list_contacts
from fieldhouse.households.models import Person


@dataclass(frozen=True)
class RecordedAdult:
    name: str
    is_authorized: bool


async def get_current_pickup_adults(
    session: AsyncSession, principal: Principal, occurrence_id: UUID, person_ids: Collection[UUID]
) -> dict[UUID, list[PickupAdult]]:
    """Return who may pick up each of those `person_ids` who are on the roster."""
    access, listed_ids = await get_roster_access(session, principal, occurrence_id, person_ids)
    if not access.is_assigned:
        raise ForbiddenError(NOT_ASSIGNED_MESSAGE)
    validate_change_time(access, get_current_time())
    return await get_pickup_adults(session, listed_ids)


async def identify_adults(
    session: AsyncSession, pickups: Sequence[ValidMark]
) -> dict[UUID, RecordedAdult]:
    """Return the adult of each pickup by client id, whether or not they were authorized."""
    if not pickups:
        return {}
    authorized_adults = await get_pickup_adults(session, {item.entry.person.id for item in pickups})
    recorded_adults = {}
    for pickup in pickups:
        queued = pickup.queued
        names = {adult.id: adult.name for adult in authorized_adults[queued.person_id]}
        if queued.pickup_adult_id in names:
            adult = RecordedAdult(names[queued.pickup_adult_id], is_authorized=True)
        else:
            name = queued.pickup_adult_name or await _get_former_adult_name(session, pickup)
            adult = RecordedAdult(name, is_authorized=False)
        recorded_adults[queued.client_id] = adult
    return recorded_adults


async def _get_former_adult_name(session: AsyncSession, pickup: ValidMark) -> str:
    """Look up `pickup_adult_id` within the child's household, for a client that sends no name."""
    child, adult_id = pickup.entry.person, pickup.queued.pickup_adult_id
    for contact in await list_contacts(session, [child.id]):
        if contact.id == adult_id:
            return contact.name
    person = await session.scalar(
        select(Person).filter_by(id=adult_id, household_id=child.household_id)
    )
    return person.full_name if person else str(_("A removed contact"))
