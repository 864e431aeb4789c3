from datetime import timedelta

import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from dev.factories.weekly_bookings import create_weekly_booking
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.weekly_bookings import WEEK, create_weekly_dates


async def list_usual_classes(client):
    return (await client.get("/sync", params={"part": "usualClasses"})).json()["usualClasses"]


@pytest.fixture
def create_routine(session, branch):
    """Return an async function that books past weeks of a class and returns its next date."""

    async def create_routine(persons, *, week_count=1, title="Power Cycle", **overrides):
        next_start = get_current_time() + timedelta(days=1)
        *past_classes, next_class = await create_weekly_dates(
            session,
            branch,
            first_start=next_start - week_count * WEEK,
            week_count=week_count + 1,
            title=title,
        )
        for offering in past_classes:
            await create_registration(session, offering, persons, **overrides)
        return next_class

    return create_routine


async def test_suggests_the_next_date_at_the_usual_weekday_and_time(
    session, client, branch, head, create_routine
):
    next_class = await create_routine([head.person])
    await create_class(session, branch, starts_in=timedelta(days=2))
    await create_class(session, branch, starts_in=timedelta(days=1, hours=3))

    assert [item["id"] for item in await list_usual_classes(client)] == [str(next_class.id)]


async def test_usual_time_holds_across_daylight_saving(session, client, branch, head, clock):
    clock.move_to("2027-03-14T18:00:00Z")
    past_class = await create_class(session, branch, starts_in=timedelta(days=-6))
    await create_registration(session, past_class, [head.person])
    next_class = await create_class(session, branch, starts_in=timedelta(hours=23))

    assert [item["id"] for item in await list_usual_classes(client)] == [str(next_class.id)]


async def test_names_the_child_whom_the_caller_booked(client, head, ava, create_routine):
    await create_routine([ava], created_by_user_id=head.id)

    [usual_class] = await list_usual_classes(client)

    assert usual_class["personIds"] == [str(ava.id)]


async def test_ignores_what_another_adult_booked(client, spouse, create_routine):
    await create_routine([spouse.person], created_by_user_id=spouse.id)

    assert await list_usual_classes(client) == []


async def test_ranks_favorites_first_and_then_by_frequency(client, head, create_routine):
    favorite = await create_routine([head.person], title="Favorite")
    for week_count, title in enumerate(["Once", "Twice", "Often"], start=1):
        await create_routine([head.person], title=title, week_count=week_count)
    await client.put(f"/classes/{favorite.id}/favorites/class")

    usual_classes = await list_usual_classes(client)

    assert [item["title"] for item in usual_classes] == ["Favorite", "Often", "Twice"]


@pytest.mark.parametrize("status", [RegistrationStatus.CONFIRMED, RegistrationStatus.CANCELLED])
async def test_omits_a_date_that_was_already_booked(session, client, head, create_routine, status):
    next_class = await create_routine([head.person])
    await create_registration(session, next_class, [head.person], status=status)

    assert await list_usual_classes(client) == []


async def test_omits_a_full_date(client, head, create_routine):
    next_class = await create_routine([head.person])
    next_class.capacity = 0

    assert await list_usual_classes(client) == []


async def test_suggests_a_date_of_a_paused_weekly_booking(session, client, head, create_routine):
    next_class = await create_routine([head.person])
    await create_weekly_booking(session, next_class, head.person, paused_at=get_current_time())

    assert [item["id"] for item in await list_usual_classes(client)] == [str(next_class.id)]


async def test_omits_a_date_of_a_weekly_booking(session, client, head, create_routine):
    await create_weekly_booking(session, await create_routine([head.person]), head.person)

    assert await list_usual_classes(client) == []
