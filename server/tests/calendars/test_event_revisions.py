import threading
from datetime import timedelta

import pytest
from icalendar import Calendar

from dev.factories.catalog import create_class, create_program
from dev.factories.registrations import create_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.agenda import STREAM_BATCH_SIZE


@pytest.fixture
def fetch_calendar(create_client, feed_url):
    async def fetch_calendar():
        return Calendar.from_ical((await create_client().get(feed_url)).content)

    return fetch_calendar


@pytest.fixture
async def offering(session, branch, ava):
    offering = await create_class(session, branch)
    await create_registration(session, offering, [ava])
    return offering


@pytest.fixture
async def original_event(offering, fetch_calendar):
    return (await fetch_calendar()).events[0]


async def test_unchanged_event_is_identical_later(clock, original_event, fetch_calendar):
    clock.shift(timedelta(hours=1))

    assert (await fetch_calendar()).events == [original_event]


async def test_moved_event_has_a_higher_sequence(offering, original_event, fetch_calendar):
    offering.occurrences[0].starts_at -= timedelta(hours=1)

    [event] = (await fetch_calendar()).events

    assert event.sequence > original_event.sequence


async def test_renamed_event_has_a_new_last_modified(
    clock, offering, original_event, fetch_calendar
):
    clock.shift(timedelta(hours=1))
    offering.title = "Rhythm Ride"

    [event] = (await fetch_calendar()).events

    assert event.decoded("last-modified") == get_current_time()


async def test_event_that_returns_has_a_higher_sequence(
    clock, offering, original_event, fetch_calendar
):
    offering.occurrences[0].cancelled_at = get_current_time()
    await fetch_calendar()
    clock.shift(timedelta(hours=1))
    offering.occurrences[0].cancelled_at = None

    [event] = (await fetch_calendar()).events

    assert event.sequence > original_event.sequence


async def test_empty_feed_has_a_component(fetch_calendar):
    calendar = await fetch_calendar()

    assert [component.name for component in calendar.walk()[1:]] == ["VTIMEZONE", "STANDARD"]


async def test_feed_holds_more_events_than_one_batch(session, branch, ava, fetch_calendar):
    event_count = STREAM_BATCH_SIZE + 1
    start_times = [get_current_time() + timedelta(days=index + 1) for index in range(event_count)]
    program = await create_program(session, branch, start_times=start_times)
    await create_registration(session, program, [ava])

    assert len((await fetch_calendar()).events) == event_count


async def test_feed_is_encoded_outside_the_event_loop(monkeypatch, create_client, feed_url):
    monkeypatch.setattr(Calendar, "to_ical", lambda _: threading.current_thread().name.encode())

    assert (await create_client().get(feed_url)).text.startswith("asyncio_")
