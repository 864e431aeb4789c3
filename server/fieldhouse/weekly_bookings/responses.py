from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.publication import IS_PUBLISHED
from fieldhouse.core.database import match_any_id
from fieldhouse.households.models import Person
from fieldhouse.registrations.cancellation_policy import is_past_cancel_deadline
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.occupancy import CURRENT_TIME
from fieldhouse.registrations.states import WAITLIST_STATES, RegistrationState
from fieldhouse.weekly_bookings.dates import IS_COVERED_DATE, calculate_booking_time
from fieldhouse.weekly_bookings.models import Outcome, WeeklyBooking, WeeklyBookingDecision
from fieldhouse.weekly_bookings.schemas import (
    WeeklyBookingResponse,
    WeeklyDate,
    WeeklyDateStatus,
)

_REGISTRATION_STATE = (
    select(Registration.state)
    .join(Registration.participants)
    .where(Participant.offering_id == Offering.id, Participant.person_id == WeeklyBooking.person_id)
    .order_by(Participant.is_active.desc())
    .limit(1)
    .scalar_subquery()
)

_SELECT_COVERED_DATES = (
    select(WeeklyBooking)
    .select_from(Offering)
    .join(Offering.branch)
    .join(WeeklyBooking, IS_COVERED_DATE)
    .join(WeeklyBooking.person)
    .options(contains_eager(WeeklyBooking.person))
    .where(match_any_id(WeeklyBooking.person_id, "person_ids"))
    .execution_options(populate_existing=True)
)
_SELECT_UPCOMING_DATES = (
    _SELECT_COVERED_DATES.add_columns(
        Offering, WeeklyBookingDecision.outcome, _REGISTRATION_STATE.label("state")
    )
    .outerjoin(
        WeeklyBookingDecision,
        and_(
            WeeklyBookingDecision.offering_id == Offering.id,
            WeeklyBookingDecision.person_id == WeeklyBooking.person_id,
        ),
    )
    .options(contains_eager(Offering.branch))
    .where(Offering.starts_at > CURRENT_TIME, IS_PUBLISHED)
    .order_by(Offering.starts_at, Person.color_index, Offering.id)
)


async def load_weekly_bookings(
    session: AsyncSession, principal: Principal
) -> list[WeeklyBookingResponse]:
    """Return the managed people's weekly bookings that have a date left, by their next date."""
    rows = await session.execute(
        _SELECT_UPCOMING_DATES, {"person_ids": list(principal.managed_person_ids)}
    )
    responses: dict[UUID, WeeklyBookingResponse] = {}
    for weekly_booking, offering, outcome, state in rows:
        if weekly_booking.id not in responses:
            responses[weekly_booking.id] = WeeklyBookingResponse(
                id=weekly_booking.id,
                person=weekly_booking.person,
                weekday=weekly_booking.weekday,
                is_paused=weekly_booking.is_paused,
                title=offering.title,
                branch=offering.branch,
                dates=[],
            )
        responses[weekly_booking.id].dates.append(_build_date(offering, outcome, state))
    return list(responses.values())


async def load_selected_weekly_bookings(
    session: AsyncSession, principal: Principal, *weekly_booking_ids: UUID
) -> list[WeeklyBookingResponse]:
    weekly_bookings = await load_weekly_bookings(session, principal)
    return [item for item in weekly_bookings if item.id in weekly_booking_ids]


def _build_date(
    offering: Offering, outcome: Outcome | None, state: RegistrationState | None
) -> WeeklyDate:
    status = _get_status(offering, outcome, state)
    is_cancellable = status is WeeklyDateStatus.BOOKED and not is_past_cancel_deadline(offering)
    return WeeklyDate(
        class_id=offering.id,
        starts_at=offering.starts_at,
        status=status,
        books_at=calculate_booking_time(offering),
        can_skip=is_cancellable
        or status in (WeeklyDateStatus.PENDING, WeeklyDateStatus.WAITLISTED),
        can_restore=status is WeeklyDateStatus.SKIPPED and state is None,
    )


def _get_status(
    offering: Offering, outcome: Outcome | None, state: RegistrationState | None
) -> WeeklyDateStatus:
    if offering.cancelled_at is not None:
        return WeeklyDateStatus.CLASS_CANCELLED
    if state is RegistrationState.CONFIRMED:
        return WeeklyDateStatus.BOOKED
    if state in WAITLIST_STATES:
        return WeeklyDateStatus.WAITLISTED
    if state is not None or outcome is Outcome.SKIPPED:
        return WeeklyDateStatus.SKIPPED
    return WeeklyDateStatus.PENDING if outcome is None else WeeklyDateStatus.NOT_BOOKED
