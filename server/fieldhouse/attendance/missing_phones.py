"""Children who are expected at an offering while staff have no adult to call."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fieldhouse.attendance.occurrences import ROSTER_KINDS
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.health.caregivers import get_caregivers
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.states import RegistrationState


async def list_enrolled_children_without_phone(
    session: AsyncSession, principal: Principal
) -> list[Person]:
    caller = aliased(Person)
    has_own_phone = exists().where(caller.id == principal.person_id, caller.phone != "")
    enrolled_ids = (
        select(Participant.person_id)
        .join_from(Participant, Registration)
        .join(Registration.offering)
        .where(
            Participant.person_id.in_(principal.managed_person_ids),
            Registration.state == RegistrationState.CONFIRMED,
            Offering.kind.in_(ROSTER_KINDS),
            Offering.ends_at > get_current_time(),
        )
    )
    persons = list(
        await session.scalars(
            select(Person)
            .where(Person.id.in_(enrolled_ids), ~has_own_phone)
            .order_by(Person.color_index)
        )
    )
    if not persons:
        return []
    caregivers = await get_caregivers(session, persons)
    return [person for person in persons if caregivers[person.id].is_phone_missing]
