"""Notifications to everyone who is registered, waiting or assigned when an offering changes."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.catalog.notifications import (
    build_staff_cancellation_notices,
    build_staff_notice,
    group_assignments,
    list_assignments,
)
from fieldhouse.catalog.section_labels import format_room
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.formatting import format_currency, format_date_time, format_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.notices import PERSON_NAMES, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.cancellation_policy import get_cancel_deadline
from fieldhouse.registrations.locking import list_offering_registrations
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import build_registration_notice
from fieldhouse.registrations.states import INACTIVE_STATES, WAITLIST_STATES
from fieldhouse.timetable.patterns import OccurrenceDetails

_IS_ACTIVE = Registration.state.not_in(INACTIVE_STATES)


@dataclass(frozen=True, kw_only=True)
class OccurrenceChange:
    """How `occurrence`, which holds the new values, differs from its previous state."""

    occurrence: Occurrence
    previous: OccurrenceDetails
    previous_starts_at: datetime
    previous_ends_at: datetime
    has_new_time: bool
    has_new_space: bool
    has_new_instructor: bool

    @property
    def is_move(self) -> bool:
        return self.has_new_time or self.has_new_space


async def build_change_notices(
    session: AsyncSession, changes_by_offering: Mapping[Offering, Sequence[OccurrenceChange]]
) -> list[Notice]:
    """Return notices that give each member and assigned user one notification for all changes."""
    changes_by_id = {
        change.occurrence.id: change
        for changes in changes_by_offering.values()
        for change in changes
    }
    branch_ids = {offering.branch_id for offering in changes_by_offering}
    spaces = await session.scalars(select(Space).where(Space.branch_id.in_(branch_ids)))
    spaces_by_id: dict[UUID | None, Space] = {space.id: space for space in spaces}

    notices = []
    for offering, changes in changes_by_offering.items():
        body = _(
            "There's a change for {names} ({dates}). {details}",
            names=PERSON_NAMES,
            dates=_format_previous_dates(changes),
            details=_describe_change(changes[0], spaces_by_id),
        )
        title = _("Schedule change: {title}", title=offering.title)
        notices += await _build_notices(session, offering, title=title, body=body)
    assignments = await list_assignments(session, Occurrence.id.in_(changes_by_id))
    for group in group_assignments(assignments):
        changes = [changes_by_id[assignment.occurrence_id] for assignment in group]
        body = _(
            "There's a change for {dates}. {details}",
            dates=_format_previous_dates(changes),
            details=_describe_change(changes[0], spaces_by_id),
        )
        notices.append(build_staff_notice(group[0], body))
    return notices


async def notify_occurrences_added(
    session: AsyncSession, offering: Offering, occurrences: Sequence[Occurrence]
) -> None:
    first_time = format_date_time(occurrences[0].starts_at, offering.branch.timezone)
    if len(occurrences) == 1:
        body = _("We added a session for {names}: {time}.", names=PERSON_NAMES, time=first_time)
    else:
        body = _(
            "We added {count} sessions for {names}, starting {time}.",
            count=len(occurrences),
            names=PERSON_NAMES,
            time=first_time,
        )
    title = _("Schedule change: {title}", title=offering.title)
    await send_notices(session, await _build_notices(session, offering, title=title, body=body))


async def notify_occurrence_cancelled(
    session: AsyncSession, occurrence: Occurrence, reason: str
) -> None:
    """Call it before setting `occurrence.cancelled_at`, which ends its assignments."""
    offering = occurrence.offering
    notices = await _build_notices(
        session,
        offering,
        notification_type=NotificationType.CANCELLED_BY_BRANCH,
        title=_("One session cancelled: {title}", title=offering.title),
        body=_(
            "The session for {names} on {time} is cancelled. The other dates are unchanged.",
            names=PERSON_NAMES,
            time=format_date_time(occurrence.starts_at, offering.branch.timezone),
        ),
        postscript=reason,
    )
    assignments = await list_assignments(session, Occurrence.id == occurrence.id)
    await send_notices(session, notices + build_staff_cancellation_notices(assignments, reason))


async def notify_deadline_changed(
    session: AsyncSession, offering: Offering, previous_deadline: datetime
) -> None:
    notices = await _build_notices(
        session,
        offering,
        title=_("New cancellation deadline: {title}", title=offering.title),
        body=_(
            "The deadline to cancel for {names} is now {time} (was {previous}).",
            names=PERSON_NAMES,
            time=format_date_time(get_cancel_deadline(offering), offering.branch.timezone),
            previous=format_date_time(previous_deadline, offering.branch.timezone),
        ),
    )
    await send_notices(session, notices)


async def notify_price_changed(
    session: AsyncSession, offering: Offering, previous_price_cents: int
) -> None:
    """Notify the waitlist only. A confirmed registration keeps its price."""
    notices = await _build_notices(
        session,
        offering,
        condition=Registration.state.in_(WAITLIST_STATES),
        title=_("New price: {title}", title=offering.title),
        body=_(
            "If a spot opens up for {names}, it will cost {price} per person (was {previous}).",
            names=PERSON_NAMES,
            price=format_currency(offering.price_cents, offering.branch.currency),
            previous=format_currency(previous_price_cents, offering.branch.currency),
        ),
    )
    await send_notices(session, notices)


def _format_previous_dates(changes: Sequence[OccurrenceChange]) -> LazyText:
    timezone = changes[0].occurrence.offering.branch.timezone
    time = format_date_time(changes[0].previous_starts_at, timezone)
    return time if len(changes) == 1 else _("{time} and the dates after it", time=time)


def _format_room(
    details: Occurrence | OccurrenceDetails, spaces_by_id: Mapping[UUID | None, Space]
) -> str | None:
    space = spaces_by_id.get(details.space_id)
    if space is None:
        return None
    return format_room(space.name, space.section_unit, details.first_section, details.last_section)


def _describe_change(
    change: OccurrenceChange, spaces_by_id: Mapping[UUID | None, Space]
) -> LazyText:
    occurrence = change.occurrence
    timezone = occurrence.offering.branch.timezone
    missing_value = _("to be announced")
    sentences = []
    if change.has_new_time:
        sentences.append(
            _(
                "New time: {start} to {end} (was {previous_start} to {previous_end}).",
                start=format_date_time(occurrence.starts_at, timezone),
                end=format_time(occurrence.ends_at, timezone),
                previous_start=format_time(change.previous_starts_at, timezone),
                previous_end=format_time(change.previous_ends_at, timezone),
            )
        )
    if change.has_new_space:
        sentences.append(
            _(
                "New room: {room} (was {previous}).",
                room=_format_room(occurrence, spaces_by_id) or missing_value,
                previous=_format_room(change.previous, spaces_by_id) or missing_value,
            )
        )
    if change.has_new_instructor:
        sentences.append(
            _(
                "Instructor: {name} (was {previous}).",
                name=occurrence.instructor or missing_value,
                previous=change.previous.instructor or missing_value,
            )
        )
    return LazyText(lambda: " ".join(map(str, sentences)))


async def _build_notices(
    session: AsyncSession,
    offering: Offering,
    *,
    title: LazyText,
    body: LazyText,
    postscript: str = "",
    notification_type: NotificationType = NotificationType.SCHEDULE_CHANGED,
    condition: ColumnElement[bool] = _IS_ACTIVE,
) -> list[Notice]:
    return [
        build_registration_notice(
            registration, notification_type, title=title, body=body, postscript=postscript
        )
        for registration in await list_offering_registrations(session, offering, condition)
    ]
