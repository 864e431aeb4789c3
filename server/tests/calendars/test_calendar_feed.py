from datetime import timedelta

import pytest
from icalendar import Calendar

from dev.factories.catalog import create_class, create_program, create_space
from dev.factories.households import create_person
from dev.factories.registrations import create_registration
from dev.factories.users import create_user
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import Language
from fieldhouse.registrations.states import RegistrationStatus


@pytest.fixture
def fetch_events(create_client, feed_url):
    async def fetch_events(url=feed_url):
        return Calendar.from_ical((await create_client().get(url)).content).events

    return fetch_events


def list_weekly_times(count):
    return [get_current_time() + timedelta(weeks=index + 1) for index in range(count)]


async def test_event_describes_the_occurrence(session, branch, ava, fetch_events):
    space = await create_space(session, branch, name="Studio B")
    offering = await create_class(session, branch, space=space, what_to_bring="Water")
    await create_registration(session, offering, [ava])

    [event] = await fetch_events()

    assert (event.start, event.end) == (offering.starts_at, offering.ends_at)
    assert event.summary == "Power Cycle (Ava)"
    assert event.location == f"Studio B, Riverside, {branch.address}"
    assert event.description == "What to bring: Water"


async def test_each_program_occurrence_has_its_own_uid(session, branch, ava, fetch_events):
    program = await create_program(session, branch, start_times=list_weekly_times(3))
    await create_registration(session, program, [ava])

    assert len({event.uid for event in await fetch_events()}) == 3


async def test_rescheduled_occurrence_keeps_its_uid(session, branch, ava, fetch_events):
    offering = await create_class(session, branch)
    await create_registration(session, offering, [ava])
    [original_event] = await fetch_events()

    offering.occurrences[0].starts_at -= timedelta(hours=1)

    [event] = await fetch_events()
    assert event.uid == original_event.uid


async def test_waitlist_entry_is_tentative(session, branch, ava, fetch_events):
    offering = await create_class(session, branch)
    await create_registration(session, offering, [ava], status=RegistrationStatus.WAITLISTED)

    [event] = await fetch_events()

    assert (event["status"], event.summary) == ("TENTATIVE", "Waitlisted: Power Cycle (Ava)")


async def test_open_offer_whose_hold_has_expired_is_tentative(session, branch, ava, fetch_events):
    await create_registration(
        session,
        await create_program(session, branch),
        [ava],
        status=RegistrationStatus.PENDING_PAYMENT,
        hold_expires_at=get_current_time(),
        waitlist_offer_expires_at=get_current_time() + timedelta(hours=1),
    )

    assert {str(event["status"]) for event in await fetch_events()} == {"TENTATIVE"}


async def test_feed_uses_the_subscribers_language(session, branch, head, ava, fetch_events):
    head.language = Language.SPANISH
    offering = await create_class(session, branch, what_to_bring="Agua")
    await create_registration(session, offering, [ava])

    [event] = await fetch_events()

    assert event.description == "Qué llevar: Agua"


async def test_cancelled_registration_is_omitted(session, branch, ava, fetch_events):
    offering = await create_class(session, branch)
    await create_registration(session, offering, [ava], status=RegistrationStatus.CANCELLED)

    assert await fetch_events() == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(59, 1), (61, 0)])
async def test_past_occurrence_stays_for_60_days(
    session, branch, ava, fetch_events, age_days, expected_count
):
    offering = await create_class(session, branch, starts_in=-timedelta(days=age_days))
    await create_registration(session, offering, [ava])

    assert len(await fetch_events()) == expected_count


async def test_adults_feed_omits_the_bookings_of_another_adult(
    session, branch, head, household, create_feed_url, fetch_events
):
    adult = await create_user(session, await create_person(session, household))
    await create_registration(session, await create_class(session, branch), [head.person])

    assert await fetch_events(await create_feed_url(adult)) == []


async def test_icalendar_syntax_in_a_title_stays_text(session, branch, ava, fetch_events):
    title = '=Yoga; "A", <b>\nEND:VEVENT\nBEGIN:VEVENT'
    await create_registration(session, await create_class(session, branch, title=title), [ava])

    [event] = await fetch_events()

    assert event.summary == f"{title} (Ava)"


@pytest.mark.parametrize("occurrence_count", [1, 30])
async def test_feed_runs_five_statements(
    session, branch, ava, fetch_events, record_statements, occurrence_count
):
    program = await create_program(session, branch, start_times=list_weekly_times(occurrence_count))
    await create_registration(session, program, [ava])

    with record_statements() as statements:
        await fetch_events()

    assert len(statements) == 5
