from datetime import date, time

import pytest

from dev.factories.branches import create_branch
from dev.factories.catalog import create_class, create_space
from dev.factories.registrations import create_registration
from fieldhouse.catalog.models import Category
from fieldhouse.core.clock import convert_local_time
from fieldhouse.registrations.states import RegistrationStatus

DAY = date(2027, 1, 13)


async def create_class_at_hour(session, branch, hour, **overrides):
    start_time = convert_local_time(DAY, time(hour), branch.timezone)
    return await create_class(session, branch, start_times=[start_time], **overrides)


async def list_classes(client, **filters):
    return (await client.get("/classes", params={"date": DAY.isoformat(), **filters})).json()


@pytest.fixture
async def classes(session, branch):
    pool = await create_space(session, branch, name="Lap Pool")
    return [
        await create_class_at_hour(
            session, branch, 6, title="Aqua Fit", category=Category.AQUATICS, space=pool
        ),
        await create_class_at_hour(session, branch, 12, title="Power Cycle"),
        await create_class_at_hour(session, branch, 23, title="Late Ride", instructor="Lena Cho"),
    ]


@pytest.mark.usefixtures("classes")
@pytest.mark.parametrize(
    ("filters", "expected_titles"),
    [
        ({}, ["Aqua Fit", "Power Cycle", "Late Ride"]),
        ({"date": "2027-01-14"}, []),
        ({"category": "aquatics"}, ["Aqua Fit"]),
        ({"instructor": "Lena Cho"}, ["Late Ride"]),
        ({"timeOfDay": ["afternoon", "evening"]}, ["Power Cycle", "Late Ride"]),
        ({"search": " lap POOL"}, ["Aqua Fit"]),
        ({"search": "%"}, []),
    ],
)
async def test_filters_select_matching_classes(client, filters, expected_titles):
    result = await list_classes(client, **filters)

    assert [item["title"] for item in result] == expected_titles


@pytest.mark.usefixtures("classes")
async def test_branch_filter_uses_that_branch_time_zone(client, session):
    other_branch = await create_branch(session, timezone="Pacific/Auckland")
    await create_class_at_hour(session, other_branch, 0, title="Midnight Swim")

    result = await list_classes(client, branchId=str(other_branch.id))

    assert [item["title"] for item in result] == ["Midnight Swim"]


async def test_counts_exclude_cancelled_registrations(client, session, branch):
    offering = await create_class(session, branch, capacity=1)
    await create_registration(session, offering)
    await create_registration(session, offering, status=RegistrationStatus.WAITLISTED)
    await create_registration(session, offering, status=RegistrationStatus.CANCELLED)

    body = (await client.get(f"/classes/{offering.id}")).json()

    assert (body["booked"], body["waitlistCount"], body["availability"]) == (1, 1, "full")


async def test_bookings_include_only_the_caller_household(client, session, branch, head):
    offering = await create_class(session, branch)
    await create_registration(session, offering)
    registration = await create_registration(session, offering, [head.person])

    body = (await client.get(f"/classes/{offering.id}")).json()

    assert [booking["registrationId"] for booking in body["bookings"]] == [str(registration.id)]


@pytest.mark.usefixtures("classes")
async def test_filter_options_list_values_of_coming_classes(client):
    response = await client.get("/class-filters")

    assert response.json() == {
        "categories": ["aquatics", "cycling"],
        "instructors": ["Jamal King", "Lena Cho"],
    }


async def test_class_at_a_branch_without_class_booking_is_unavailable(client, session, branch):
    await create_class_at_hour(session, branch, 9)
    branch.features = []

    [class_session] = await list_classes(client)

    assert class_session["availability"] == "feature_unavailable"
