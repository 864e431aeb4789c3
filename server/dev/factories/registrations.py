from collections.abc import Sequence
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.households import create_household, create_person
from dev.factories.records import insert_record
from fieldhouse.auth.actor import ActorKind
from fieldhouse.catalog.models import Offering, OfferingKind
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Person
from fieldhouse.registrations.allocation import HOLD_DURATION
from fieldhouse.registrations.models import Order, Participant, Registration
from fieldhouse.registrations.states import INACTIVE_STATES, RegistrationState, RegistrationStatus

# The statuses that two states share. Pass `state` to create a charging hold or an offer.
_DEFAULT_STATE_BY_STATUS = {
    RegistrationStatus.PENDING_PAYMENT: RegistrationState.HELD,
    RegistrationStatus.WAITLISTED: RegistrationState.WAITING,
}


async def create_registration(
    session: AsyncSession,
    offering: Offering,
    persons: Sequence[Person] = (),
    *,
    status: RegistrationStatus = RegistrationStatus.CONFIRMED,
    **overrides: Any,
) -> Registration:
    """Register `persons`, or the head of a new household, without applying any rule."""
    if not persons:
        persons = [await create_person(session, await create_household(session, offering.branch))]
    state = _DEFAULT_STATE_BY_STATUS.get(status) or RegistrationState(status)
    if state is RegistrationState.WAITING:
        next_sequence = select(func.count() + 1).where(Registration.offering_id == offering.id)
        overrides.setdefault("waitlist_sequence", await session.scalar(next_sequence))
    return await insert_record(
        session, Registration, _build_defaults(offering, persons, state, overrides) | overrides
    )


def build_roster(offering: Offering, persons: Sequence[Person]) -> list[Registration]:
    """Return an unsaved registration for each person. Those beyond the capacity are waitlisted."""
    confirmed = [
        Registration(**_build_defaults(offering, [person], RegistrationState.CONFIRMED, {}))
        for person in persons[: offering.capacity]
    ]
    waiting = [
        Registration(
            **_build_defaults(offering, [person], RegistrationState.WAITING, {}),
            waitlist_sequence=sequence,
        )
        for sequence, person in enumerate(persons[offering.capacity :], offering.capacity + 1)
    ]
    return confirmed + waiting


def _build_defaults(
    offering: Offering,
    persons: Sequence[Person],
    state: RegistrationState,
    overrides: dict[str, Any],
) -> dict[str, Any]:
    is_active = state not in INACTIVE_STATES
    defaults: dict[str, Any] = {
        "offering": offering,
        "household_id": persons[0].household_id,
        "created_by": ActorKind.USER if "created_by_user_id" in overrides else ActorKind.FRONT_DESK,
        "state": state,
        "spot_count": len(persons),
        "participants": [
            Participant(person=person, offering_id=offering.id, quantity=1, is_active=is_active)
            for person in persons
        ],
    }
    if offering.kind in (OfferingKind.PROGRAM, OfferingKind.EVENT):
        defaults["order"] = Order(household_id=persons[0].household_id)
    if state is RegistrationState.HELD:
        defaults["hold_expires_at"] = get_current_time() + HOLD_DURATION
    return defaults
