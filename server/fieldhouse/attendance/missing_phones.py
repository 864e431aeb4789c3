"""Children who are expected at an offering while staff have no adult to call."""

from collections.abc import Collection

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fieldhouse.attendance.occurrences import ROSTER_KINDS
from fieldhouse.catalog.models import Offering
from fieldhouse.health.caregivers import get_caregivers
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.registrations.states import RegistrationState

_caller = aliased(Person)
_CALLER_HAS_PHONE = exists().where(_caller.id == bindparam("caller_person_id"), _caller.phone != "")
_IS_ENROLLED = (
    select(Participant.person_id)
    .join_from(Participant, Registration)
    .join(Registration.offering)
    .where(
        Participant.person_id == Person.id,
        Registration.state == RegistrationState.CONFIRMED,
        Offering.kind.in_(ROSTER_KINDS),
        Offering.ends_at > CURRENT_TIME,
    )
    .exists()
)

# Whether the statement's Person is a candidate for `list_children_without_phone`.
MAY_LACK_PHONE = ~_CALLER_HAS_PHONE & _IS_ENROLLED


async def list_children_without_phone(
    session: AsyncSession, persons: Collection[Person]
) -> list[Person]:
    if not persons:
        return []
    caregivers = await get_caregivers(session, [person.id for person in persons])
    return [person for person in persons if caregivers[person.id].is_phone_missing]
