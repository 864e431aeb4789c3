from datetime import timedelta

import pytest

from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.allocation import HOLD_DURATION
from fieldhouse.registrations.promotion import WAITLIST_OFFER_DURATION
from tests.support.checkout import (
    get_registration,
    put_participants,
)
from tests.support.errors import get_error
from tests.support.notifications import list_notification_bodies
from tests.support.registrations import (
    create_waitlist_entry,
    post_cancellation,
    post_registration,
)


@pytest.fixture
async def offer(session, other_client, program, enrollment, ava):
    entry = await create_waitlist_entry(session, program, [ava])
    await post_cancellation(other_client, enrollment)
    return entry


@pytest.fixture
async def interrupted_offer(client, clock, offer, ava):
    await put_participants(client, offer, [ava])
    clock.shift(HOLD_DURATION)
    return offer


@pytest.mark.parametrize("sweep_count", [0, 1])
async def test_expired_hold_returns_to_the_same_offer(
    client, clock, offer, ava, run_job, sweep_count
):
    expected = await get_registration(client, offer)
    await put_participants(client, offer, [ava])

    clock.shift(HOLD_DURATION)
    await run_job("reconcile_offerings", run_count=sweep_count)

    assert await get_registration(client, offer) == expected


@pytest.mark.usefixtures("interrupted_offer")
async def test_restored_offer_keeps_its_spot_from_a_newcomer(other_client, other_head, program):
    response = await post_registration(other_client, program, [other_head.person])

    assert get_error(response) == (409, "full")


@pytest.mark.usefixtures("interrupted_offer")
async def test_restored_offer_is_in_the_schedule(client):
    item = (await client.get("/schedule")).json()["items"][0]

    assert item["status"] == "waitlisted"
    assert item["waitlistOfferExpiresAt"] is not None


async def test_restored_offer_can_be_accepted_again(client, interrupted_offer, ava):
    response = await put_participants(client, interrupted_offer, [ava])

    assert response.json()["status"] == "pending_payment"


@pytest.mark.usefixtures("interrupted_offer")
async def test_restored_offer_is_announced_once(session, head, run_job):
    await run_job("reconcile_offerings", run_count=2)

    [body] = await list_notification_bodies(session, head, NotificationType.HOLD_EXPIRED)
    assert "the offer for Ava is still yours until" in body


@pytest.mark.parametrize("sweep_count", [0, 1])
async def test_restored_offer_expires_at_its_stated_time(
    client, clock, interrupted_offer, run_job, sweep_count
):
    clock.shift(WAITLIST_OFFER_DURATION - HOLD_DURATION)
    await run_job("reconcile_offerings", run_count=sweep_count)

    body = await get_registration(client, interrupted_offer)
    assert (body["status"], body["waitlistOutcome"]) == ("cancelled", "offer_expired")


async def test_hold_that_outlasts_its_offer_becomes_a_draft(client, clock, offer, ava):
    clock.shift(WAITLIST_OFFER_DURATION - timedelta(minutes=1))
    await put_participants(client, offer, [ava])

    clock.shift(HOLD_DURATION)

    assert (await get_registration(client, offer))["status"] == "draft"
