"""A user's schedule as an iCalendar (RFC 5545) document."""

import asyncio
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta

from icalendar import Calendar, Event, Timezone, TimezoneStandard
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import EventRevision
from fieldhouse.auth.principal import Principal
from fieldhouse.calendars.events import FeedEvent, list_feed_events
from fieldhouse.calendars.revisions import SEQUENCE_EPOCH, update_revisions
from fieldhouse.calendars.subscriptions import lock_subscription

REFRESH_INTERVAL = timedelta(hours=1)


async def render_feed(session: AsyncSession, principal: Principal) -> bytes:
    """Commit the events' revisions, then encode the feed without a connection or the event loop."""
    subscription = await lock_subscription(session, user_id=principal.user_id)
    events = await list_feed_events(session, principal)
    digests_by_uid = {event.uid: event.calculate_digest() for event in events}
    revisions = update_revisions(subscription, digests_by_uid)
    await session.commit()
    return await asyncio.to_thread(_encode_feed, events, revisions)


def _encode_feed(events: Sequence[FeedEvent], revisions: Mapping[str, EventRevision]) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Fieldhouse//Schedule//EN")
    calendar.add("version", "2.0")
    calendar.calendar_name = "Fieldhouse"
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    for event in events:
        calendar.add_component(_build_component(event, revisions[event.uid]["sequence"]))
    if not events:
        # RFC 5545 requires a component, and calendar apps display nothing for a time zone.
        calendar.add_component(_build_utc_timezone())
    content: bytes = calendar.to_ical()
    return content


def _build_component(event: FeedEvent, sequence: int) -> Event:
    modified_at = SEQUENCE_EPOCH + timedelta(seconds=sequence)
    component = Event()
    component.add("uid", event.uid)
    component.add("sequence", sequence)
    component.add("last-modified", modified_at)
    # In a calendar without METHOD, DTSTAMP is also the time of the last revision.
    component.add("dtstamp", modified_at)
    component.add("dtstart", event.starts_at)
    component.add("dtend", event.ends_at)
    component.add("summary", event.summary)
    component.add("status", event.status)
    component.add("location", event.location)
    if event.description:
        component.add("description", event.description)
    return component


def _build_utc_timezone() -> Timezone:
    observance = TimezoneStandard()
    observance.add("dtstart", datetime.fromisoformat("1970-01-01T00:00"))
    observance.add("tzoffsetfrom", timedelta())
    observance.add("tzoffsetto", timedelta())
    timezone = Timezone()
    timezone.add("tzid", "UTC")
    timezone.add_component(observance)
    return timezone
