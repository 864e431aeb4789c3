"""Creation of a registration and changes to its state and participants."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm.attributes import set_committed_value

from fieldhouse.auth.actor import Actor
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Participant, PastEnrollment, Registration
from fieldhouse.registrations.states import (
    HOLD_STATES,
    INACTIVE_STATES,
    STATUS_BY_STATE,
    TRANSITIONS,
    WAITLIST_STATES,
    RegistrationState,
    RegistrationStatus,
)
from fieldhouse.registrations.views import RegistrationStateView


@dataclass(frozen=True, kw_only=True)
class RegistrationRequest:
    """The caller has checked that `actor` may register every person in `quantities`."""

    offering_id: UUID
    household_id: UUID
    actor: Actor
    # The number of spots by person id, in order of priority.
    quantities: Mapping[UUID, int]
    # Whether to join the waitlist, rather than be refused, when too few spots are free.
    join_waitlist: bool = False
    # The draft, hold or waitlist offer to continue.
    registration_id: UUID | None = None
    # Whether to save a draft, rather than be refused, when a program's registration opens later.
    plan_if_not_open: bool = False
    # Whether people who already have tickets for the event may get more.
    is_additional: bool = False
    # The registration that the person leaves for this one. Its times do not count as an overlap.
    transferred_from_id: UUID | None = None
    # The id of a new registration for the first person, which an idempotency key stores in advance.
    # A request can therefore be allocated only once.
    draft_id: UUID = field(default_factory=uuid4)

    @property
    def spot_count(self) -> int:
        return sum(self.quantities.values())


def build_draft(
    offering: Offering, request: RegistrationRequest, quantities: Mapping[UUID, int]
) -> Registration:
    first_person_id = next(iter(request.quantities), None)
    registration = Registration(
        id=request.draft_id if first_person_id in quantities else uuid4(),
        offering_id=offering.id,
        offering=offering,
        household_id=request.household_id,
        created_by=request.actor.kind,
        created_by_user_id=request.actor.user_id,
        state=RegistrationState.DRAFT,
        transferred_from_id=request.transferred_from_id,
        participants=[],
    )
    set_participants(registration, quantities)
    return registration


def set_participants(registration: Registration, quantities: Mapping[UUID, int]) -> None:
    existing_participants = {item.person_id: item for item in registration.participants}
    is_confirmed = registration.state is RegistrationState.CONFIRMED
    if is_confirmed:
        _end_enrollments(
            registration,
            [item for item in registration.participants if item.person_id not in quantities],
        )
    registration.participants = [
        existing_participants.get(person_id)
        or Participant(
            person_id=person_id,
            offering_id=registration.offering_id,
            enrolled_at=get_current_time() if is_confirmed else None,
        )
        for person_id in quantities
    ]
    for participant in registration.participants:
        participant.quantity = quantities[participant.person_id]
        participant.is_active = registration.state not in INACTIVE_STATES
    registration.spot_count = sum(quantities.values())
    if registration.reserved_spot_count >= registration.spot_count:
        registration.offered_spot_count = None


def attach_persons(registration: Registration, persons: Mapping[UUID, Person]) -> None:
    """Load each participant's `person` from `persons`, without a query."""
    for participant in registration.participants:
        set_committed_value(participant, "person", persons[participant.person_id])


def set_state(registration: Registration, state: RegistrationState) -> None:
    """Change to `state` and clear the fields that it does not use. Participants must be loaded."""
    if state not in TRANSITIONS[registration.state]:
        raise ValueError(
            f"registration {registration.id} cannot change from {registration.state} to {state}"
        )
    if registration.state is RegistrationState.CONFIRMED:
        _end_enrollments(registration, registration.participants)
    registration.state = state
    registration.offered_spot_count = None
    registration.skip_reason = None
    registration.is_planned = False
    if state not in HOLD_STATES:
        registration.hold_expires_at = None
    if state not in WAITLIST_STATES | HOLD_STATES:
        registration.waitlist_sequence = None
        registration.waitlist_offer_expires_at = None
    for participant in registration.participants:
        participant.is_active = state not in INACTIVE_STATES
        if state is RegistrationState.CONFIRMED:
            participant.enrolled_at = get_current_time()


def get_effective_state(registration: Registration | RegistrationStateView) -> RegistrationState:
    """Return the state with expiry applied, which reconcile_offering may not have stored yet."""
    match registration.state:
        case RegistrationState.HELD if _has_passed(registration.hold_expires_at):
            if registration.waitlist_offer_expires_at is None:
                return RegistrationState.DRAFT
            return _get_offer_state(registration)
        case RegistrationState.OFFERED:
            return _get_offer_state(registration)
        case _:
            return registration.state


def get_effective_status(registration: Registration | RegistrationStateView) -> RegistrationStatus:
    return STATUS_BY_STATE[get_effective_state(registration)]


def _end_enrollments(registration: Registration, participants: Iterable[Participant]) -> None:
    registration.past_enrollments.add_all(
        PastEnrollment(
            offering_id=registration.offering_id,
            person_id=participant.person_id,
            enrolled_at=participant.enrolled_at,
            ended_at=get_current_time(),
        )
        for participant in participants
    )


def _get_offer_state(registration: Registration | RegistrationStateView) -> RegistrationState:
    if not _has_passed(registration.waitlist_offer_expires_at):
        return RegistrationState.OFFERED
    is_partial = registration.offered_spot_count is not None
    return RegistrationState.WAITING if is_partial else RegistrationState.OFFER_EXPIRED


def _has_passed(expires_at: datetime | None) -> bool:
    return expires_at is not None and expires_at <= get_current_time()
