from datetime import timedelta

import pytest

from dev.factories.catalog import create_class
from fieldhouse.checkout.offering_changes import change_capacity
from fieldhouse.notifications.types import NotificationType
from tests.support.checkout import (
    get_registration,
)
from tests.support.errors import get_error
from tests.support.notifications import list_notification_bodies
from tests.support.registrations import (
    create_waitlist_entry,
    get_stored_status,
    post_decline,
)


@pytest.fixture
async def full_class(session, branch):
    return await create_class(session, branch, capacity=0, starts_in=timedelta(hours=3))


@pytest.fixture
async def entry(session, full_class, head):
    return await create_waitlist_entry(session, full_class, [head.person])


@pytest.fixture
async def late_promotion(session, clock, full_class, entry):
    clock.shift(timedelta(hours=2))
    await change_capacity(session, offering_id=full_class.id, capacity=1)
    return entry


@pytest.mark.parametrize(("minutes", "expected"), [(60, False), (61, True)])
async def test_class_reports_whether_its_deadline_has_passed(
    client, clock, full_class, minutes, expected
):
    clock.shift(timedelta(minutes=minutes))

    body = (await client.get(f"/classes/{full_class.id}")).json()

    assert body["isPastCancelDeadline"] is expected


async def test_late_promotion_can_be_declined_but_not_cancelled(client, late_promotion):
    body = await get_registration(client, late_promotion)

    assert (body["status"], body["canCancel"], body["canDecline"]) == ("confirmed", False, True)


@pytest.mark.usefixtures("late_promotion")
async def test_late_promotion_notice_mentions_declining(session, head):
    [body] = await list_notification_bodies(session, head, NotificationType.WAITLIST_PROMOTED)

    assert body.endswith("decline it in the app.")


async def test_declining_promotes_the_next_entry(client, session, full_class, late_promotion):
    next_entry = await create_waitlist_entry(session, full_class)

    await post_decline(client, late_promotion)

    assert await get_stored_status(session, next_entry) == "confirmed"


async def test_duplicate_decline_returns_the_cancelled_registration(client, late_promotion):
    await post_decline(client, late_promotion)

    response = await post_decline(client, late_promotion)

    assert response.json()["status"] == "cancelled"


async def test_promotion_before_the_deadline_cannot_be_declined(
    client, session, clock, full_class, entry
):
    await change_capacity(session, offering_id=full_class.id, capacity=1)
    clock.shift(timedelta(hours=2))

    assert get_error(await post_decline(client, entry)) == (409, "not_declinable")


async def test_declining_ends_at_the_start(client, clock, full_class, late_promotion):
    clock.move_to(full_class.starts_at)

    assert get_error(await post_decline(client, late_promotion)) == (409, "not_declinable")


async def test_entry_is_closed_at_the_start(client, clock, full_class, entry):
    clock.move_to(full_class.starts_at)

    assert (await get_registration(client, entry))["waitlistOutcome"] == "closed"
