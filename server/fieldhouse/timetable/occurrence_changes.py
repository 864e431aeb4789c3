"""A change to one occurrence, or to it and all that follow in its class series or program."""

from dataclasses import replace
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import ClassSeries, Occurrence, Offering
from fieldhouse.catalog.scheduling import ensure_spaces_are_free
from fieldhouse.checkout.offering_changes import change_capacity
from fieldhouse.core.clock import get_current_time, get_local_date
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.registrations.models import Registration
from fieldhouse.timetable.class_series import calculate_opening_time
from fieldhouse.timetable.locking import OccurrenceSelection, lock_occurrences, lock_participants
from fieldhouse.timetable.notifications import OccurrenceChange, notify_occurrences_changed
from fieldhouse.timetable.patterns import (
    OccurrenceDetails,
    get_occurrence_details,
    set_occurrence_details,
)
from fieldhouse.timetable.rescheduling import move_offering
from fieldhouse.timetable.validation import (
    ensure_occurrences_are_disjoint,
    ensure_participants_are_free,
    ensure_spaces_are_open,
    validate_registration_period,
)


async def change_occurrences(
    session: AsyncSession,
    *,
    occurrence_id: UUID,
    details: OccurrenceDetails,
    day: date | None = None,
    capacity: int | None = None,
    include_following: bool = False,
) -> None:
    """Change the occurrence and notify its registrants. A `day` or `capacity` of None is unchanged.

    Following occurrences receive only the values that differ from this occurrence's current ones,
    so a new room keeps a substitute who was arranged for a later date.
    """
    selection = await lock_occurrences(session, occurrence_id, include_following=include_following)
    await lock_participants(session, selection.offerings)
    selected, timezone = selection.occurrences[0], selection.timezone
    new_day = None if day == get_local_date(selected.starts_at, timezone) else day
    if new_day is not None and include_following:
        raise InvalidInputError({"day": _("Only one session at a time can move to another date.")})

    new_values = _find_new_values(get_occurrence_details(selected, timezone), details)
    changes = [_apply_values(item, new_values, new_day) for item in selection.occurrences]
    for offering in selection.offerings:
        ensure_occurrences_are_disjoint(offering.occurrences, timezone)
    moved_occurrences = [item.occurrence for item in changes if item.is_move]
    await ensure_spaces_are_open(session, moved_occurrences, timezone)
    await ensure_spaces_are_free(session, moved_occurrences)
    if selection.series is not None:
        for name, value in new_values.items():
            setattr(selection.series, name, value)

    changes_by_offering = _group_by_offering(changes)
    for offering, offering_changes in changes_by_offering.items():
        if any(change.has_new_time for change in offering_changes):
            await _reschedule_offering(session, offering)
    await notify_occurrences_changed(session, changes_by_offering)
    if capacity is not None and capacity != selected.offering.capacity:
        await _change_capacities(session, selection, capacity)


def _find_new_values(current: OccurrenceDetails, requested: OccurrenceDetails) -> dict[str, Any]:
    values: dict[str, Any] = {}
    # start_time and end_time are set together, or a rescheduled occurrence could end before it
    # starts.
    if (requested.start_time, requested.end_time) != (current.start_time, current.end_time):
        values.update(start_time=requested.start_time, end_time=requested.end_time)
    if requested.space_id != current.space_id:
        values.update(space_id=requested.space_id)
    if requested.instructor != current.instructor:
        values.update(instructor=requested.instructor)
    return values


def _apply_values(
    occurrence: Occurrence, new_values: dict[str, Any], new_day: date | None
) -> OccurrenceChange:
    timezone = occurrence.offering.branch.timezone
    previous_starts_at, previous_ends_at = occurrence.starts_at, occurrence.ends_at
    previous = get_occurrence_details(occurrence, timezone)
    details = replace(previous, **new_values)
    day = new_day or get_local_date(previous_starts_at, timezone)
    set_occurrence_details(occurrence, day, details, timezone)

    has_new_start = new_day is not None or details.start_time != previous.start_time
    if has_new_start and occurrence.starts_at <= get_current_time():
        raise InvalidInputError({"startTime": _("That date and time have already passed.")})
    return OccurrenceChange(
        occurrence=occurrence,
        previous=previous,
        previous_starts_at=previous_starts_at,
        previous_ends_at=previous_ends_at,
        has_new_time=has_new_start or details.end_time != previous.end_time,
        has_new_space=details.space_id != previous.space_id,
        has_new_instructor=details.instructor != previous.instructor,
    )


def _group_by_offering(changes: list[OccurrenceChange]) -> dict[Offering, list[OccurrenceChange]]:
    changes_by_offering: dict[Offering, list[OccurrenceChange]] = {}
    for change in changes:
        if change.is_move or change.has_new_instructor:
            changes_by_offering.setdefault(change.occurrence.offering, []).append(change)
    return changes_by_offering


async def _reschedule_offering(session: AsyncSession, offering: Offering) -> None:
    await move_offering(session, offering)
    if offering.series_id is not None:
        series = await session.get_one(ClassSeries, offering.series_id)
        offering.registration_opens_at = calculate_opening_time(
            series, offering.starts_at, offering.branch.timezone
        )
    validate_registration_period(offering)
    await ensure_participants_are_free(session, offering)
    # Cap waitlist_offer_expires_at at the offering's new start.
    await session.execute(
        update(Registration)
        .where(
            Registration.offering_id == offering.id,
            Registration.waitlist_offer_expires_at > offering.starts_at,
        )
        .values(waitlist_offer_expires_at=offering.starts_at)
    )


async def _change_capacities(
    session: AsyncSession, selection: OccurrenceSelection, capacity: int
) -> None:
    if selection.series is not None:
        selection.series.capacity = capacity
    for offering in selection.offerings:
        try:
            await change_capacity(session, offering_id=offering.id, capacity=capacity)
        except ConflictError as error:
            start_time = format_date_time(offering.starts_at, offering.branch.timezone)
            message = _("{time}: {reason}", time=start_time, reason=error.message)
            raise InvalidInputError({"capacity": message}) from error
