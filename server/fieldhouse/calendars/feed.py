"""A user's schedule as an iCalendar (RFC 5545) document."""

from datetime import timedelta

from icalendar import Calendar, Event
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.principal import Principal
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import _
from fieldhouse.registrations.agenda import list_agenda
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.queries import list_visible_participants
from fieldhouse.registrations.states import RegistrationStatus

# A calendar deletes every event that leaves the feed, so recent occurrences stay in it.
HISTORY_DURATION = timedelta(days=60)
REFRESH_INTERVAL = timedelta(hours=1)

_TENTATIVE_LABELS = {
    RegistrationStatus.WAITLISTED: _("Waitlisted"),
    RegistrationStatus.REQUESTED: _("Requested"),
}


async def render_feed(session: AsyncSession, principal: Principal) -> bytes:
    rows = await list_agenda(session, principal, ends_after=get_current_time() - HISTORY_DURATION)

    calendar = Calendar()
    calendar.add("prodid", "-//Fieldhouse//Schedule//EN")
    calendar.add("version", "2.0")
    calendar.calendar_name = "Fieldhouse"
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    for row in rows:
        calendar.add_component(_build_event(principal, row.Registration, row.Occurrence))
    content: bytes = calendar.to_ical()
    return content


def _build_event(principal: Principal, registration: Registration, occurrence: Occurrence) -> Event:
    offering = registration.offering
    location_parts = [occurrence.room, offering.branch.name, offering.branch.address]
    event = Event()
    event.add("uid", f"{registration.id}-{occurrence.id}")
    event.add("dtstamp", get_current_time())
    event.add("dtstart", occurrence.starts_at)
    event.add("dtend", occurrence.ends_at)
    event.add("summary", _build_summary(principal, registration))
    event.add("status", "TENTATIVE" if registration.status in _TENTATIVE_LABELS else "CONFIRMED")
    event.add("location", ", ".join(filter(None, location_parts)))
    if offering.what_to_bring:
        event.add("description", str(_("What to bring: {items}", items=offering.what_to_bring)))
    return event


def _build_summary(principal: Principal, registration: Registration) -> str:
    participants = list_visible_participants(principal, registration)
    names = sorted(participant.person.first_name for participant in participants)
    summary = f"{registration.offering.title} ({', '.join(names)})"
    # Several calendar apps do not display STATUS.
    label = _TENTATIVE_LABELS.get(registration.status)
    return f"{label}: {summary}" if label else summary
