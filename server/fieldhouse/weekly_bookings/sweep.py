"""The sweep that books each due date for the people who have a weekly booking."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import SYSTEM_ACTOR
from fieldhouse.catalog.eligibility import RuleViolation, find_registration_window_violation
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import _
from fieldhouse.core.sweep_failures import commit_or_skip_record
from fieldhouse.households.models import Person
from fieldhouse.registrations.allocation import build_full_violation
from fieldhouse.registrations.cancellation_policy import is_past_cancel_deadline
from fieldhouse.registrations.lifecycle import (
    RegistrationRequest,
    attach_persons,
    build_draft,
    set_state,
)
from fieldhouse.registrations.locking import lock_offering
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import notify_registered
from fieldhouse.registrations.participation import find_participation_violations
from fieldhouse.registrations.reconciliation import OfferingState, reconcile_offering
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.weekly_bookings.absences import pause_after_absences
from fieldhouse.weekly_bookings.dates import (
    calculate_booking_time,
    calculate_weekly_spot_limit,
)
from fieldhouse.weekly_bookings.models import Outcome, WeeklyBookingDecision
from fieldhouse.weekly_bookings.notifications import notify_last_date, notify_not_booked
from fieldhouse.weekly_bookings.queries import (
    COUNT_WEEKLY_SPOTS,
    SELECT_PENDING_OFFERINGS,
    SELECT_PERSON_IDS_BY_PRIORITY,
    has_later_date,
)
from fieldhouse.weekly_bookings.seasons import transfer_to_next_season

_LIMIT_REACHED = RuleViolation(
    "weekly_limit_reached",
    _("The spots for weekly bookings went to others this week. You can still book as usual."),
)
_TOO_LATE = RuleViolation(
    "cancel_deadline_passed",
    _("It starts too soon to be cancelled, so we didn't book it. You can still book as usual."),
)


async def book_due_dates(session: AsyncSession) -> None:
    """Decide each due date in its own transaction, so that no lock outlasts one offering."""
    await transfer_to_next_season(session)
    await session.commit()
    offerings = await session.scalars(SELECT_PENDING_OFFERINGS)
    offering_ids = [offering.id for offering in offerings if _is_due(offering)]
    if not offering_ids:
        return
    # After downtime, absences must pause a weekly booking before it takes another spot.
    await pause_after_absences(session)
    await session.commit()
    for offering_id in offering_ids:
        async with commit_or_skip_record(session, Offering, offering_id):
            await decide_date(session, offering_id)


async def decide_date(session: AsyncSession, offering_id: UUID) -> None:
    """Book or notify each pending person. Under the lock, a second run finds nobody pending."""
    offering = await lock_offering(session, offering_id)
    person_ids = list(
        await session.scalars(SELECT_PERSON_IDS_BY_PRIORITY, {"offering_id": offering_id})
    )
    if not person_ids or not _is_due(offering):
        return
    state = await reconcile_offering(session, offering, person_ids=person_ids)
    persons = [state.locked_persons[person_id] for person_id in person_ids]
    violations = await _find_violations(session, state, persons)

    registrations = [_build_booking(state, item) for item in persons if item.id not in violations]
    session.add_all(registrations)
    await _record_decisions(session, offering_id, person_ids, refused_ids=violations.keys())
    await notify_registered(session, registrations, actor=SYSTEM_ACTOR)
    await notify_not_booked(
        session, offering, {item: violations[item.id] for item in persons if item.id in violations}
    )
    if offering.cancelled_at is None and not await has_later_date(session, offering):
        await notify_last_date(session, offering, persons)


def _is_due(offering: Offering) -> bool:
    return calculate_booking_time(offering) <= get_current_time()


async def _find_violations(
    session: AsyncSession, state: OfferingState, persons: Sequence[Person]
) -> dict[UUID, RuleViolation]:
    """Return the reason of each of `persons`, in order of priority, who gets no spot."""
    offering = state.offering
    if violation := find_registration_window_violation(offering):
        return {person.id: violation for person in persons}
    violations = await find_participation_violations(session, offering, persons)

    taken_count = await session.scalar(COUNT_WEEKLY_SPOTS, {"offering_id": offering.id}) or 0
    remaining_count = calculate_weekly_spot_limit(offering) - taken_count
    if state.free_spot_count > 0 and is_past_cancel_deadline(offering):
        spot_count, violation = 0, _TOO_LATE
    elif state.free_spot_count <= max(remaining_count, 0):
        spot_count, violation = state.free_spot_count, build_full_violation(offering, 0)
    else:
        spot_count, violation = remaining_count, _LIMIT_REACHED

    eligible_ids = [person.id for person in persons if person.id not in violations]
    return violations | dict.fromkeys(eligible_ids[max(spot_count, 0) :], violation)


def _build_booking(state: OfferingState, person: Person) -> Registration:
    request = RegistrationRequest(
        offering_id=state.offering.id,
        household_id=person.household_id,
        actor=SYSTEM_ACTOR,
        quantities={person.id: 1},
    )
    registration = build_draft(state.offering, request, request.quantities)
    set_state(registration, RegistrationState.CONFIRMED)
    attach_persons(registration, state.locked_persons)
    return registration


async def _record_decisions(
    session: AsyncSession,
    offering_id: UUID,
    person_ids: Sequence[UUID],
    *,
    refused_ids: Collection[UUID],
) -> None:
    """One multi-row INSERT assigns `sequence` in the order of `person_ids`."""
    rows = [
        {
            "offering_id": offering_id,
            "person_id": person_id,
            "outcome": Outcome.NOT_BOOKED if person_id in refused_ids else Outcome.BOOKED,
        }
        for person_id in person_ids
    ]
    await session.execute(insert(WeeklyBookingDecision).values(rows))
