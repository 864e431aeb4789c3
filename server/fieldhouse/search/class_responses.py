from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.listed_views import ListedOfferingView
from fieldhouse.registrations.cancellation_policy import (
    find_member_cancellation_violation,
    get_cancel_deadline,
    is_declinable,
    is_past_cancel_deadline,
)
from fieldhouse.registrations.responses import get_waitlist_outcome
from fieldhouse.registrations.states import STATUS_BY_STATE
from fieldhouse.registrations.waitlist_overlaps import load_overlap_warnings
from fieldhouse.search.availability import calculate_spots_left, get_availability
from fieldhouse.search.classes import (
    SELECT_CLASSES_BY_ID,
    BookingView,
    ClassFilters,
    build_class_statement,
)
from fieldhouse.search.schemas.classes import ClassBooking, ClassSession
from fieldhouse.search.snapshots import load_snapshots
from fieldhouse.weekly_bookings.dates import accepts_weekly_bookings


async def load_classes(
    session: AsyncSession, principal: Principal, filters: ClassFilters
) -> list[ClassSession]:
    return await _load_classes(session, principal, build_class_statement(filters))


async def load_classes_by_id(
    session: AsyncSession, principal: Principal, class_ids: list[UUID]
) -> list[ClassSession]:
    return await _load_classes(session, principal, SELECT_CLASSES_BY_ID, class_ids=class_ids)


async def _load_classes(
    session: AsyncSession,
    principal: Principal,
    statement: Select[*tuple[Any, ...]],
    **parameters: object,
) -> list[ClassSession]:
    parameters |= {"user_id": principal.user_id, "person_ids": list(principal.managed_person_ids)}
    # The session would process each row a second time.
    connection = await session.connection()
    rows = (await connection.execute(statement, parameters)).all()
    snapshots = await load_snapshots(session, rows)
    warnings = await load_overlap_warnings(
        session, principal, (item.registration for row in rows for item in row.bookings or ())
    )
    return [
        _build_class(snapshots[row.revision].offering, row, warnings)
        for row in rows
        if row.revision in snapshots
    ]


def _build_class(
    offering: ListedOfferingView, row: Row[*tuple[Any, ...]], warnings: dict[UUID, str]
) -> ClassSession:
    return ClassSession(
        id=offering.id,
        branch_id=offering.branch_id,
        branch=offering.branch,
        title=offering.title,
        description=offering.description,
        category=offering.category,
        what_to_bring=offering.what_to_bring,
        instructor=row.instructor,
        regular_instructor=row.regular_instructor,
        room=row.room,
        starts_at=offering.starts_at,
        ends_at=offering.ends_at,
        duration_min=(offering.ends_at - offering.starts_at) // timedelta(minutes=1),
        min_age=offering.min_age,
        max_age=offering.max_age,
        min_age_months=offering.min_age_months,
        max_age_months=offering.max_age_months,
        capacity=offering.capacity,
        booked=row.taken_spot_count,
        spots_left=calculate_spots_left(offering, row.taken_spot_count),
        waitlist_count=row.waitlist_count,
        availability=get_availability(offering, row.taken_spot_count),
        registration_opens_at=offering.registration_opens_at,
        cancel_deadline=get_cancel_deadline(offering),
        is_past_cancel_deadline=is_past_cancel_deadline(offering),
        bookings=[_build_class_booking(booking, warnings) for booking in row.bookings or ()],
        is_favorite=row.is_favorite,
        is_instructor_favorite=row.is_instructor_favorite,
        can_book_weekly=accepts_weekly_bookings(offering),
        weekly_bookings=row.weekly_bookings or [],
    )


def _build_class_booking(booking: BookingView, warnings: dict[UUID, str]) -> ClassBooking:
    registration = booking.registration
    violation = find_member_cancellation_violation(registration)
    return ClassBooking(
        registration_id=registration.id,
        person=booking.person,
        status=STATUS_BY_STATE[registration.state],
        waitlist_position=registration.waitlist_position,
        waitlist_outcome=get_waitlist_outcome(registration),
        waitlist_warning=warnings.get(registration.id),
        can_decline=is_declinable(registration),
        can_cancel=violation is None,
        cancel_disabled_reason=str(violation.message) if violation else None,
    )
