"""A change to one occurrence, or to it and all that follow in its class series or program."""

from dataclasses import dataclass, replace
from datetime import date
from statistics import mode
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import ClassSeries, Occurrence, Offering
from fieldhouse.catalog.scheduling import ensure_spaces_are_free
from fieldhouse.checkout.offering_changes import change_capacity
from fieldhouse.core.clock import get_local_date
from fieldhouse.core.errors import ConflictError, InvalidInputError
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.notifications.sending import send_notices
from fieldhouse.registrations.models import Registration
from fieldhouse.timetable.class_series import (
    calculate_opening_time,
    get_series_details,
    set_series_details,
)
from fieldhouse.timetable.locking import OccurrenceSelection, lock_occurrences, lock_participants
from fieldhouse.timetable.notifications import (
    OccurrenceChange,
    build_change_notices,
)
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
    validate_future_start,
    validate_registration_period,
    validate_sections,
)

# The fields of OccurrenceDetails that change together. Otherwise an occurrence that was moved
# before could end before its start, or keep the sections of another space.
_FIELD_GROUPS = (
    ("start_time", "end_time", "end_day_offset"),
    ("space_id", "first_section", "last_section"),
    ("instructor",),
)


@dataclass(frozen=True, kw_only=True)
class ChangeResult:
    has_changes: bool
    # Whether the selected occurrence has earlier overrides that the following ones did not receive.
    has_remaining_overrides: bool


async def change_occurrences(
    session: AsyncSession,
    *,
    occurrence_id: UUID,
    details: OccurrenceDetails,
    day: date | None = None,
    capacity: int | None = None,
    include_following: bool = False,
) -> ChangeResult:
    """Change the occurrence and notify its registrants. A `day` or `capacity` of None is unchanged.

    Following occurrences receive only the values that differ from this occurrence's current ones,
    so a new room keeps a substitute who was arranged for a later date. If none differs, they
    receive this occurrence's overrides: its values that differ from the defaults.
    """
    selection = await lock_occurrences(session, occurrence_id, include_following=include_following)
    await lock_participants(session, selection.offerings)
    selected, timezone = selection.occurrences[0], selection.timezone
    new_day = None if day == get_local_date(selected.starts_at, timezone) else day
    if new_day is not None and include_following:
        raise InvalidInputError({"day": _("Only one session at a time can move to another date.")})

    await validate_sections(session, details.space_id, details.first_section, details.last_section)
    new_values = _find_new_values(get_occurrence_details(selected, timezone), details)
    new_capacity = None if capacity == selected.offering.capacity else capacity
    overrides = _find_new_values(_get_default_details(selection), details)
    if not new_values and new_capacity is None:
        new_values = overrides
        if selection.series is not None and capacity != selection.series.capacity:
            new_capacity = capacity

    changes = [_apply_values(item, new_values, new_day) for item in selection.occurrences]
    for offering in selection.offerings:
        ensure_occurrences_are_disjoint(offering.occurrences, timezone)
    moved_occurrences = [item.occurrence for item in changes if item.is_move]
    await ensure_spaces_are_open(session, moved_occurrences, selected.offering.branch)
    await ensure_spaces_are_free(session, moved_occurrences)
    if selection.series is not None:
        series_details = replace(get_series_details(selection.series), **new_values)
        set_series_details(selection.series, series_details)

    changes_by_offering = _group_by_offering(changes)
    for offering, offering_changes in changes_by_offering.items():
        if any(change.has_new_time for change in offering_changes):
            await _reschedule_offering(session, offering)
    await send_notices(session, await build_change_notices(session, changes_by_offering))
    if new_capacity is not None:
        await _change_capacities(session, selection, new_capacity)
    return ChangeResult(
        has_changes=bool(new_values or changes_by_offering) or new_capacity is not None,
        has_remaining_overrides=bool(overrides.keys() - new_values.keys()),
    )


def _get_default_details(selection: OccurrenceSelection) -> OccurrenceDetails:
    """Return the series' values, or else the most frequent ones after the selected occurrence."""
    if selection.series is not None:
        return get_series_details(selection.series)
    occurrences = selection.occurrences[1:] or selection.occurrences
    return mode(get_occurrence_details(item, selection.timezone) for item in reversed(occurrences))


def _find_new_values(current: OccurrenceDetails, requested: OccurrenceDetails) -> dict[str, Any]:
    values: dict[str, Any] = {}
    for names in _FIELD_GROUPS:
        if any(getattr(requested, name) != getattr(current, name) for name in names):
            values |= {name: getattr(requested, name) for name in names}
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
    if "instructor" in new_values:
        occurrence.regular_instructor = None

    has_new_start = new_day is not None or details.start_time != previous.start_time
    if has_new_start:
        validate_future_start(occurrence)
    changed_values = _find_new_values(previous, get_occurrence_details(occurrence, timezone))
    return OccurrenceChange(
        occurrence=occurrence,
        previous=previous,
        previous_starts_at=previous_starts_at,
        previous_ends_at=previous_ends_at,
        has_new_time=has_new_start or "end_time" in changed_values,
        has_new_space="space_id" in changed_values,
        has_new_instructor="instructor" in changed_values,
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
