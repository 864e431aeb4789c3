"""A member's changes: starting, resuming and stopping a weekly booking, and skipping a date."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import Actor
from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.eligibility import (
    RuleViolation,
    find_eligibility_violation,
    find_registration_window_violation,
    raise_violation,
)
from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.publication import is_published
from fieldhouse.checkout.cancellation import cancel_registration
from fieldhouse.checkout.registering import register_participants
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.locking import lock_offering
from fieldhouse.registrations.models import Participant
from fieldhouse.registrations.participation import (
    find_participation_violations,
    list_household_registrations,
    raise_person_violation,
)
from fieldhouse.registrations.reconciliation import OfferingState, reconcile_offering
from fieldhouse.weekly_bookings.dates import IS_COVERED_DATE, accepts_weekly_bookings
from fieldhouse.weekly_bookings.models import Outcome, WeeklyBooking, WeeklyBookingDecision

_UNAVAILABLE = RuleViolation(
    "weekly_booking_unavailable", _("This class can't be booked every week.")
)


async def start_weekly_bookings(
    session: AsyncSession, principal: Principal, *, class_id: UUID, person_ids: Sequence[UUID]
) -> list[UUID]:
    """Start or resume a weekly booking for each person, from `class_id` on. Return their ids."""
    offering = await lock_offering(session, class_id)
    if not is_published(offering):
        raise NotFoundError
    raise_violation(None if accepts_weekly_bookings(offering) else _UNAVAILABLE)
    state = await reconcile_offering(session, offering, person_ids=person_ids)
    for person_id in person_ids:
        person = state.locked_persons[person_id]
        raise_person_violation(person, find_eligibility_violation(offering, person))
    await _book_first_date(session, principal, state, person_ids)

    values = {
        "first_date": offering.start_date,
        "activated_at": get_current_time(),
        "paused_at": None,
    }
    slot = {"series_id": offering.series_id, "weekday": offering.start_date.isoweekday()}
    statement = insert(WeeklyBooking).values(
        [values | slot | {"person_id": person_id} for person_id in person_ids]
    )
    earlier_first_date = func.least(WeeklyBooking.first_date, offering.start_date)
    weekly_booking_ids = await session.scalars(
        statement.on_conflict_do_update(
            index_elements=[*slot, "person_id"], set_=values | {"first_date": earlier_first_date}
        ).returning(WeeklyBooking.id)
    )
    return list(weekly_booking_ids)


async def _book_first_date(
    session: AsyncSession, principal: Principal, state: OfferingState, person_ids: Sequence[UUID]
) -> None:
    """Book the date as usual for those who can be booked now. The sweep decides for the others."""
    offering = state.offering
    if find_registration_window_violation(offering):
        return
    violations = await find_participation_violations(
        session,
        offering,
        [state.locked_persons[person_id] for person_id in person_ids],
        existing_registrations=await list_household_registrations(
            session, offering_ids=[offering.id], household_id=principal.household_id
        ),
    )
    eligible_ids = [person_id for person_id in person_ids if person_id not in violations]
    if quantities := dict.fromkeys(eligible_ids[: max(state.free_spot_count, 0)], 1):
        request = RegistrationRequest(
            offering_id=offering.id,
            household_id=principal.household_id,
            actor=principal.actor,
            quantities=quantities,
        )
        await register_participants(session, request)


async def get_managed_weekly_booking(
    session: AsyncSession, principal: Principal, weekly_booking_id: UUID
) -> WeeklyBooking:
    weekly_booking = await session.get(WeeklyBooking, weekly_booking_id)
    if weekly_booking is None or weekly_booking.person_id not in principal.managed_person_ids:
        raise NotFoundError
    return weekly_booking


async def resume_weekly_booking(session: AsyncSession, weekly_booking: WeeklyBooking) -> None:
    await session.execute(
        update(WeeklyBooking)
        .where(WeeklyBooking.id == weekly_booking.id, WeeklyBooking.paused_at.is_not(None))
        .values(paused_at=None, activated_at=get_current_time())
    )


async def stop_weekly_booking(session: AsyncSession, weekly_booking: WeeklyBooking) -> None:
    """Booked dates stay booked. Skips are removed, so that a later start does not inherit them."""
    await _delete_skips(session, weekly_booking, _select_covered_ids(weekly_booking))
    await session.execute(delete(WeeklyBooking).filter_by(id=weekly_booking.id))


async def skip_date(
    session: AsyncSession, weekly_booking: WeeklyBooking, class_id: UUID, *, actor: Actor
) -> None:
    """Keep the date from being booked. If it already is, cancel it under the usual deadline."""
    await _lock_covered_date(session, weekly_booking, class_id)
    key = {"offering_id": class_id, "person_id": weekly_booking.person_id}
    registration_id = await session.scalar(
        select(Participant.registration_id).filter_by(**key, is_active=True)
    )
    if registration_id is not None:
        await cancel_registration(session, registration_id, actor=actor)
        return
    await session.execute(
        insert(WeeklyBookingDecision)
        .values(**key, outcome=Outcome.SKIPPED)
        .on_conflict_do_nothing()
    )


async def restore_date(
    session: AsyncSession, weekly_booking: WeeklyBooking, class_id: UUID
) -> None:
    await _lock_covered_date(session, weekly_booking, class_id)
    await _delete_skips(session, weekly_booking, [class_id])


async def _delete_skips(
    session: AsyncSession, weekly_booking: WeeklyBooking, offering_ids: Select[UUID] | list[UUID]
) -> None:
    await session.execute(
        delete(WeeklyBookingDecision)
        .filter_by(person_id=weekly_booking.person_id, outcome=Outcome.SKIPPED)
        .where(WeeklyBookingDecision.offering_id.in_(offering_ids))
    )


async def _lock_covered_date(
    session: AsyncSession, weekly_booking: WeeklyBooking, class_id: UUID
) -> None:
    statement = _select_covered_ids(weekly_booking).where(Offering.id == class_id)
    if await session.scalar(statement) is None:
        raise NotFoundError
    await lock_offering(session, class_id)


def _select_covered_ids(weekly_booking: WeeklyBooking) -> Select[UUID]:
    return (
        select(Offering.id)
        .join(Offering.branch)
        .join(WeeklyBooking, IS_COVERED_DATE)
        .where(WeeklyBooking.id == weekly_booking.id)
    )
