"""Notifications to everyone who is registered or waiting when an offering changes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.catalog.models import Occurrence, Offering, Space
from fieldhouse.core.formatting import format_currency, format_date_time, format_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.cancellation_policy import get_cancel_deadline
from fieldhouse.registrations.locking import list_offering_registrations
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.notifications import notify_registrants
from fieldhouse.registrations.states import INACTIVE_STATES, RegistrationStatus


@dataclass(frozen=True, kw_only=True)
class MeetingChange:
    """How `occurrence`, which holds the new values, differs from its previous state."""

    occurrence: Occurrence
    previous_starts_at: datetime
    has_new_time: bool
    has_new_space: bool
    has_new_instructor: bool

    @property
    def is_move(self) -> bool:
        return self.has_new_time or self.has_new_space


async def notify_meetings_changed(
    session: AsyncSession, offering: Offering, changes: Sequence[MeetingChange]
) -> None:
    """Send one notification for each registration, which describes the first of `changes`."""
    previous_time = format_date_time(changes[0].previous_starts_at, offering.branch.timezone)
    if len(changes) == 1:
        introduction = _("There's a change for {time}.", time=previous_time)
    else:
        introduction = _("There's a change for {time} and the dates after it.", time=previous_time)
    await _notify_active_registrations(
        session,
        offering,
        NotificationType.SCHEDULE_CHANGED,
        title=_("Schedule change: {title}", title=offering.title),
        sentences=[introduction, *await _describe_change(session, offering, changes[0])],
    )


async def notify_meetings_added(
    session: AsyncSession, offering: Offering, occurrences: Sequence[Occurrence]
) -> None:
    first_time = format_date_time(occurrences[0].starts_at, offering.branch.timezone)
    if len(occurrences) == 1:
        sentence = _("We added a session: {time}.", time=first_time)
    else:
        sentence = _(
            "We added {count} sessions, starting {time}.", count=len(occurrences), time=first_time
        )
    await _notify_active_registrations(
        session,
        offering,
        NotificationType.SCHEDULE_CHANGED,
        title=_("Schedule change: {title}", title=offering.title),
        sentences=[sentence],
    )


async def notify_meeting_cancelled(
    session: AsyncSession, occurrence: Occurrence, reason: str
) -> None:
    offering = occurrence.offering
    sentence = _(
        "The session on {time} is cancelled. The other dates are unchanged.",
        time=format_date_time(occurrence.starts_at, offering.branch.timezone),
    )
    await _notify_active_registrations(
        session,
        offering,
        NotificationType.CANCELLED_BY_BRANCH,
        title=_("One session cancelled: {title}", title=offering.title),
        sentences=[sentence, reason],
    )


async def notify_deadline_changed(session: AsyncSession, offering: Offering) -> None:
    deadline = format_date_time(get_cancel_deadline(offering), offering.branch.timezone)
    await _notify_active_registrations(
        session,
        offering,
        NotificationType.SCHEDULE_CHANGED,
        title=_("New cancellation deadline: {title}", title=offering.title),
        sentences=[_("The deadline to cancel is now {time}.", time=deadline)],
    )


async def notify_price_changed(session: AsyncSession, offering: Offering) -> None:
    """Notify the waitlist only. A confirmed registration keeps its price."""
    price = format_currency(offering.price_cents, offering.branch.currency)
    is_waitlisted = Registration.status == RegistrationStatus.WAITLISTED
    for registration in await list_offering_registrations(session, offering, is_waitlisted):
        await notify_registrants(
            session,
            registration,
            NotificationType.SCHEDULE_CHANGED,
            title=_("New price: {title}", title=offering.title),
            body=_("If you get a spot, it will cost {price} per person.", price=price),
        )


async def _describe_change(
    session: AsyncSession, offering: Offering, change: MeetingChange
) -> list[LazyText]:
    occurrence = change.occurrence
    unannounced = _("to be announced")
    sentences = []
    if change.has_new_time:
        start = format_date_time(occurrence.starts_at, offering.branch.timezone)
        end = format_time(occurrence.ends_at, offering.branch.timezone)
        sentences.append(_("New time: {start} to {end}.", start=start, end=end))
    if change.has_new_space:
        space = await session.get(Space, occurrence.space_id) if occurrence.space_id else None
        sentences.append(_("New room: {room}.", room=space.name if space else unannounced))
    if change.has_new_instructor:
        sentences.append(_("Instructor: {name}.", name=occurrence.instructor or unannounced))
    return sentences


async def _notify_active_registrations(
    session: AsyncSession,
    offering: Offering,
    notification_type: NotificationType,
    *,
    title: LazyText,
    sentences: Sequence[LazyText | str],
) -> None:
    body = LazyText(lambda: " ".join(map(str, sentences)).strip())
    is_active = Registration.state.not_in(INACTIVE_STATES)
    for registration in await list_offering_registrations(session, offering, is_active):
        await notify_registrants(session, registration, notification_type, title=title, body=body)
