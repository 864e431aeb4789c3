from datetime import date, time, timedelta

import pytest

from dev.factories.catalog import create_class, create_space
from dev.factories.rentals import create_closure, create_opening_hours, create_rental_terms
from fieldhouse.branches.features import Feature
from fieldhouse.checkout.offering_changes import cancel_offering
from fieldhouse.checkout.rental_decisions import approve_rental
from fieldhouse.core.clock import convert_local_time
from tests.support.rentals import RENTAL_DATE, get_day, get_local_time, list_slot_hours, post_rental

TODAY = date(2027, 1, 12)
DAYLIGHT_SAVING_START = date(2027, 3, 14)
DAYLIGHT_SAVING_END = date(2027, 11, 7)


async def test_slots_fill_the_opening_hours(client, session, space):
    await create_rental_terms(session, space, opens_at=time(9), closes_at=time(12, 30))

    assert await list_slot_hours(client, space, is_free=True) == [9, 10, 11]


async def test_weekday_without_opening_hours_has_no_slots(client, session, space):
    await create_rental_terms(session, space, weekdays=[1])

    assert (await get_day(client, space))["slots"] == []


async def test_closing_at_midnight_keeps_the_last_hour(client, session, space):
    await create_rental_terms(session, space, opens_at=time(22), closes_at=time(0))

    assert await list_slot_hours(client, space, is_free=True) == [22, 23]


@pytest.mark.parametrize(
    ("second_opening_hour", "expected"), [(10, [9, 10, 11, 12]), (12, [9, 10, 12])]
)
async def test_two_periods_of_one_day_list_each_slot_once(
    client, session, space, second_opening_hour, expected
):
    await create_rental_terms(session, space, opens_at=time(9), closes_at=time(11))
    await create_opening_hours(session, space, 6, time(second_opening_hour), time(13))

    assert await list_slot_hours(client, space, is_free=True) == expected


async def test_closure_takes_its_slots(client, session, court):
    await create_closure(session, court, get_local_time(9), get_local_time(12))

    assert await list_slot_hours(client, court, is_free=False) == [9, 10, 11]


async def test_day_names_the_reason_of_a_closure(client, session, court):
    await create_closure(session, court, get_local_time(9), get_local_time(12), "Floor repair")

    assert (await get_day(client, court))["closureReasons"] == ["Floor repair"]


async def test_class_takes_every_slot_that_it_overlaps(client, session, branch, court):
    await create_class(session, branch, space=court, start_times=[get_local_time(9, 30)])

    assert await list_slot_hours(client, court, is_free=False) == [9, 10]


async def test_class_in_another_space_takes_no_slot(client, session, branch, court):
    studio = await create_space(session, branch)
    await create_class(session, branch, space=studio, start_times=[get_local_time(9)])

    assert await list_slot_hours(client, court, is_free=False) == []


async def test_cancelled_class_takes_no_slot(client, session, branch, court):
    offering = await create_class(session, branch, space=court, start_times=[get_local_time(9)])
    await cancel_offering(session, offering_id=offering.id)

    assert await list_slot_hours(client, court, is_free=False) == []


async def test_requested_rental_takes_its_slots(client, court, registration):
    assert await list_slot_hours(client, court, is_free=False) == [14, 15]


async def test_approved_rental_takes_its_slots(client, session, gateway, court, registration):
    await approve_rental(session, gateway, registration_id=registration.id)

    assert await list_slot_hours(client, court, is_free=False) == [14, 15]


async def test_started_slots_are_not_free(client, court):
    assert await list_slot_hours(client, court, TODAY, is_free=False) == [8, 9]


@pytest.mark.parametrize(("day_offset", "expected"), [(180, 12), (181, 0)])
async def test_slots_are_free_up_to_180_days_ahead(client, court, day_offset, expected):
    day = TODAY + timedelta(days=day_offset)

    assert len(await list_slot_hours(client, court, day, is_free=True)) == expected


@pytest.mark.parametrize("day", [DAYLIGHT_SAVING_START, DAYLIGHT_SAVING_END])
async def test_opening_hours_keep_their_local_time_on_a_daylight_saving_day(
    client, clock, court, day
):
    clock.move_to(day - timedelta(days=7))

    assert await list_slot_hours(client, court, day, is_free=True) == list(range(8, 20))


@pytest.mark.parametrize(
    ("day", "expected"),
    [(DAYLIGHT_SAVING_START, [0, 1, 3]), (DAYLIGHT_SAVING_END, [0, 1, 1, 2, 3])],
)
async def test_slots_across_a_clock_change_are_elapsed_hours(
    client, session, clock, space, day, expected
):
    clock.move_to(day - timedelta(days=7))
    await create_rental_terms(session, space, opens_at=time(0), closes_at=time(4))

    assert await list_slot_hours(client, space, day, is_free=True) == expected


@pytest.mark.parametrize(
    ("day", "expected_end"),
    [
        (DAYLIGHT_SAVING_START, "2027-03-14T09:00:00Z"),
        (DAYLIGHT_SAVING_END, "2027-11-07T08:00:00Z"),
    ],
)
async def test_rental_across_a_clock_change_lasts_the_hours_paid_for(
    client, session, clock, space, card, day, expected_end
):
    clock.move_to(day - timedelta(days=7))
    await create_rental_terms(session, space, opens_at=time(0), closes_at=time(4))

    response = await post_rental(client, space, card, starts_at=get_local_time(1, day=day))

    assert (response.json()["endsAt"], response.json()["totalCents"]) == (expected_end, 7000)


@pytest.mark.parametrize(
    ("timezone", "hour"), [("Pacific/Kiritimati", 0), ("Pacific/Pago_Pago", 23)]
)
async def test_class_at_the_edge_of_a_day_takes_its_slot_in_any_time_zone(
    client, session, branch, space, timezone, hour
):
    branch.timezone = timezone
    await create_rental_terms(session, space, opens_at=time(0), closes_at=time(0))
    starts_at = convert_local_time(RENTAL_DATE, time(hour), timezone)
    await create_class(session, branch, space=space, start_times=[starts_at])

    slots = (await get_day(client, space))["slots"]

    assert [index for index, slot in enumerate(slots) if not slot["isFree"]] == [hour]


async def test_unlisted_space_has_no_availability(client, session, space):
    await create_rental_terms(session, space, is_listed=False)

    response = await client.get(f"/spaces/{space.id}/availability", params={"dateFrom": str(TODAY)})

    assert response.status_code == 404


async def test_branch_without_rentals_has_no_availability(client, branch, court):
    branch.features = [Feature.CLASSES]

    response = await client.get(f"/spaces/{court.id}/availability", params={"dateFrom": str(TODAY)})

    assert response.status_code == 404


@pytest.mark.parametrize("day_count", [1, 42])
async def test_availability_runs_two_statements(client, court, record_statements, day_count):
    params = {"dateFrom": str(TODAY), "dayCount": day_count}

    with record_statements() as statements:
        await client.get(f"/spaces/{court.id}/availability", params=params)

    assert len(statements) == 2
