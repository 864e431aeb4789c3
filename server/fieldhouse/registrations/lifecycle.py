"""Creation of a registration and changes to its status and participants."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy.orm.attributes import set_committed_value

from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, Registration, RegistrationStatus

FINAL_STATUSES = frozenset({RegistrationStatus.CONFIRMED, RegistrationStatus.APPROVED})
ENDED_STATUSES = frozenset({RegistrationStatus.CANCELLED, RegistrationStatus.DECLINED})
INACTIVE_STATUSES = ENDED_STATUSES | {RegistrationStatus.DRAFT}


@dataclass(frozen=True, kw_only=True)
class RegistrationRequest:
    """The caller has checked that the user may register every person in `quantities`."""

    offering_id: UUID
    household_id: UUID
    # None for the front desk.
    user_id: UUID | None
    # The number of spots by person id, in order of priority.
    quantities: Mapping[UUID, int]
    # Whether to join the waitlist, rather than be refused, when too few spots are free.
    join_waitlist: bool = False
    idempotency_key: str | None = None
    # The draft, hold or waitlist offer to continue.
    registration_id: UUID | None = None

    @property
    def is_from_front_desk(self) -> bool:
        return self.user_id is None

    @property
    def spot_count(self) -> int:
        return sum(self.quantities.values())


def build_draft(
    offering: Offering, request: RegistrationRequest, quantities: Mapping[UUID, int]
) -> Registration:
    registration = Registration(
        id=uuid4(),
        offering_id=offering.id,
        offering=offering,
        household_id=request.household_id,
        created_by_user_id=request.user_id,
        idempotency_key=request.idempotency_key,
        status=RegistrationStatus.DRAFT,
        participants=[],
    )
    set_participants(registration, quantities)
    return registration


def set_participants(registration: Registration, quantities: Mapping[UUID, int]) -> None:
    existing_participants = {item.person_id: item for item in registration.participants}
    registration.participants = [
        existing_participants.get(person_id)
        or Participant(person_id=person_id, offering_id=registration.offering_id)
        for person_id in quantities
    ]
    for participant in registration.participants:
        participant.quantity = quantities[participant.person_id]
        participant.is_active = registration.status not in INACTIVE_STATUSES
    registration.spot_count = sum(quantities.values())


def attach_persons(registration: Registration, persons: Mapping[UUID, Person]) -> None:
    """Load each participant's `person` from `persons`, without a query."""
    for participant in registration.participants:
        set_committed_value(participant, "person", persons[participant.person_id])


def set_status(registration: Registration, status: RegistrationStatus) -> None:
    """Set `status` and clear the fields of the previous one. Participants must be loaded."""
    registration.status = status
    registration.hold_expires_at = None
    registration.suspended_hold_expires_at = None
    registration.waitlist_sequence = None
    registration.waitlist_offer_expires_at = None
    for participant in registration.participants:
        participant.is_active = status not in INACTIVE_STATUSES


def suspend_hold(registration: Registration) -> None:
    """Keep the spots, past the hold's expiry too, until the charge's result is recorded."""
    registration.suspended_hold_expires_at = registration.hold_expires_at
    registration.hold_expires_at = None


def restore_hold(registration: Registration) -> None:
    """Return a suspended hold to its state before checkout, with its original expiry."""
    registration.hold_expires_at = registration.suspended_hold_expires_at
    registration.suspended_hold_expires_at = None
    registration.agreed_price_cents = None


def get_effective_status(registration: Registration) -> RegistrationStatus:
    """Return the status with expiry applied, which can be ahead of the stored status."""
    now = get_current_time()
    if registration.hold_expires_at and registration.hold_expires_at <= now:
        return RegistrationStatus.DRAFT
    if registration.waitlist_offer_expires_at and registration.waitlist_offer_expires_at <= now:
        return RegistrationStatus.CANCELLED
    return registration.status
