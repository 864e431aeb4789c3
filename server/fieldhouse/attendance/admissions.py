"""An instructor's admission of a walk-in or a waitlisted member to a class."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.deadlines import validate_change_time
from fieldhouse.attendance.mark_validation import QueuedMark
from fieldhouse.attendance.marks import apply_marks
from fieldhouse.attendance.models import Mark
from fieldhouse.attendance.occurrences import StaffOccurrence
from fieldhouse.attendance.rosters import list_attendance_records
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.eligibility import find_front_desk_window_violation, raise_violation
from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.notifications.notices import PERSON_NAMES
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.lifecycle import RegistrationRequest, build_draft, set_state
from fieldhouse.registrations.locking import list_offering_registrations, lock_offering
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.notifications import notify_registered, notify_registrants
from fieldhouse.registrations.participation import ensure_participation
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.registrations.states import RegistrationState


async def admit_person(
    session: AsyncSession,
    principal: Principal,
    staff_occurrence: StaffOccurrence,
    *,
    person_id: UUID,
    no_show_id: UUID | None,
) -> None:
    """Confirm `person_id` and mark them present, in a free spot or in that of `no_show_id`."""
    occurrence = staff_occurrence.occurrence
    offering = await lock_offering(session, occurrence.offering_id)
    raise_violation(find_front_desk_window_violation(offering))
    now = validate_change_time(staff_occurrence, get_current_time())
    marks = {person_id: Mark.PRESENT} | ({no_show_id: Mark.ABSENT} if no_show_id else {})
    state = await reconcile_offering(session, offering, person_ids=marks.keys())
    if person_id not in state.locked_persons:
        raise NotFoundError

    registration = await _prepare_registration(session, offering, state.locked_persons[person_id])
    if no_show_id is not None:
        await _release_no_show_spot(session, occurrence, no_show_id)
        state.free_spot_count += 1
    if state.free_spot_count < 1:
        raise ConflictError("full", _("This class is full."))
    set_state(registration, RegistrationState.CONFIRMED)
    session.add(registration)
    await notify_registered(session, [registration], actor=FRONT_DESK_ACTOR)
    queued_marks = [
        QueuedMark(
            client_id=uuid4(), session_id=occurrence.id, person_id=id, mark=mark, taken_at=now
        )
        for id, mark in marks.items()
    ]
    await apply_marks(session, principal, queued_marks)


async def _prepare_registration(
    session: AsyncSession, offering: Offering, person: Person
) -> Registration:
    """Return the eligible person's waitlist entry, or else a new draft."""
    existing = await _list_active_registrations(session, offering, person.id)
    waiting = [item for item in existing if item.state is RegistrationState.WAITING]
    await ensure_participation(
        session,
        offering,
        [person],
        existing_registrations=[] if waiting else existing,
        is_for_front_desk=True,
    )
    if waiting:
        return waiting[0]
    request = RegistrationRequest(
        offering_id=offering.id,
        household_id=person.household_id,
        actor=FRONT_DESK_ACTOR,
        quantities={person.id: 1},
    )
    return build_draft(offering, request, request.quantities)


async def _release_no_show_spot(
    session: AsyncSession, occurrence: Occurrence, person_id: UUID
) -> None:
    offering = occurrence.offering
    if get_current_time() < occurrence.starts_at:
        raise ConflictError(
            "not_started", _("A spot can be given away once the class has started.")
        )
    records = await list_attendance_records(
        session, occurrence_ids=[occurrence.id], person_ids=[person_id]
    )
    if any(record.mark in (Mark.PRESENT, Mark.LATE) for record in records):
        raise ConflictError("not_a_no_show", _("That person has been marked as here."))
    bookings = await _list_active_registrations(session, offering, person_id)
    if not bookings or bookings[0].state is not RegistrationState.CONFIRMED:
        raise ConflictError("not_on_roster", _("That person no longer has a spot to give away."))
    set_state(bookings[0], RegistrationState.CANCELLED)
    await notify_registrants(
        session,
        bookings[0],
        NotificationType.REGISTRATION_CANCELLED,
        title=_("Missed class: {title}", title=offering.title),
        body=_(
            "{names} wasn't there at the start, so the spot went to another member.",
            names=PERSON_NAMES,
        ),
    )


async def _list_active_registrations(
    session: AsyncSession, offering: Offering, person_id: UUID
) -> list[Registration]:
    """Return at most one registration, which in a class has no other participant."""
    has_person = Registration.participants.any(
        (Participant.person_id == person_id) & Participant.is_active
    )
    return await list_offering_registrations(session, offering, has_person)
