from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Offering
from fieldhouse.registrations.cancellation_policy import (
    find_member_cancellation_violation,
    get_cancel_deadline,
    is_declinable,
    is_past_cancel_deadline,
)
from fieldhouse.registrations.responses import get_waitlist_outcome
from fieldhouse.registrations.waitlist_overlaps import load_overlap_warnings
from fieldhouse.search.availability import calculate_spots_left, get_availability
from fieldhouse.search.classes import (
    SELECT_CLASSES,
    BookingRow,
    list_bookings_by_offering,
)
from fieldhouse.search.schemas.classes import ClassBooking, ClassSession
from fieldhouse.weekly_bookings.dates import accepts_weekly_bookings
from fieldhouse.weekly_bookings.responses import load_summaries_by_offering
from fieldhouse.weekly_bookings.schemas import WeeklyBookingSummary


async def load_classes(
    session: AsyncSession, principal: Principal, *conditions: ColumnElement[bool]
) -> list[ClassSession]:
    statement = SELECT_CLASSES.where(*conditions)
    rows = (await session.execute(statement, {"user_id": principal.user_id})).all()
    offering_ids = [row.Offering.id for row in rows]
    bookings = await list_bookings_by_offering(session, principal, offering_ids)
    warnings = await load_overlap_warnings(
        session, principal, (item.Registration for items in bookings.values() for item in items)
    )
    weekly_bookings = await load_summaries_by_offering(session, principal, offering_ids)
    return [
        _build_class(row, bookings[row.Offering.id], weekly_bookings[row.Offering.id], warnings)
        for row in rows
    ]


def _build_class(
    row: Row[*tuple[Any, ...]],
    bookings: list[BookingRow],
    weekly_bookings: list[WeeklyBookingSummary],
    warnings: dict[UUID, str],
) -> ClassSession:
    offering: Offering = row.Offering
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
        bookings=[_build_class_booking(booking, warnings) for booking in bookings],
        is_favorite=row.is_favorite,
        is_instructor_favorite=row.is_instructor_favorite,
        can_book_weekly=accepts_weekly_bookings(offering),
        weekly_bookings=weekly_bookings,
    )


def _build_class_booking(row: BookingRow, warnings: dict[UUID, str]) -> ClassBooking:
    registration, person, waitlist_position = row
    violation = find_member_cancellation_violation(registration)
    return ClassBooking(
        registration_id=registration.id,
        person=person,
        status=registration.status,
        waitlist_position=waitlist_position,
        waitlist_outcome=get_waitlist_outcome(registration),
        waitlist_warning=warnings.get(registration.id),
        can_decline=is_declinable(registration),
        can_cancel=violation is None,
        cancel_disabled_reason=str(violation.message) if violation else None,
    )
