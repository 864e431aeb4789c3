from datetime import timedelta

import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from fieldhouse.notifications.types import NotificationType
from tests.support.errors import get_error
from tests.support.notifications import list_notification_bodies
from tests.support.registrations import (
    create_waitlist_entry,
    get_stored_status,
)


@pytest.fixture
async def offering(session, branch):
    return await create_class(session, branch, capacity=1)


@pytest.fixture
async def booking(session, offering, head):
    return await create_registration(session, offering, [head.person])


@pytest.fixture
async def entry(session, offering, ava):
    return await create_waitlist_entry(session, offering, [ava])


async def post_group_cancellation(client, *registrations):
    registration_ids = [str(registration.id) for registration in registrations]
    return await client.post("/registrations/cancel", json={"registrationIds": registration_ids})


async def test_every_registration_is_cancelled(client, booking, entry):
    response = await post_group_cancellation(client, booking, entry)

    assert [item["status"] for item in response.json()] == ["cancelled", "cancelled"]


async def test_duplicate_request_gives_the_same_response(client, booking, entry):
    expected = (await post_group_cancellation(client, booking, entry)).json()

    assert (await post_group_cancellation(client, booking, entry)).json() == expected


async def test_freed_spot_promotes_nobody_who_is_leaving(client, session, head, booking, entry):
    await post_group_cancellation(client, booking, entry)

    assert await list_notification_bodies(session, head, NotificationType.WAITLIST_PROMOTED) == []


async def test_one_violation_cancels_nothing(client, session, clock, offering, booking, entry):
    clock.move_to(offering.starts_at - timedelta(hours=1))

    response = await post_group_cancellation(client, entry, booking)

    assert get_error(response) == (409, "cancel_deadline_passed")
    assert await get_stored_status(session, entry) == "waitlisted"


async def test_registrations_of_two_offerings_are_refused(client, booking, hold):
    response = await post_group_cancellation(client, booking, hold)

    assert response.status_code == 422
