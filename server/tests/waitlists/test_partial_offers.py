import pytest

from dev.factories.catalog import create_event
from fieldhouse.checkout.offering_changes import change_capacity
from fieldhouse.checkout.registering import register_at_front_desk
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.promotion import WAITLIST_OFFER_DURATION
from tests.support.checkout import (
    delete_participant,
    get_registration,
    put_participants,
)
from tests.support.errors import get_error
from tests.support.notifications import list_notification_bodies
from tests.support.registrations import (
    create_waitlist_entry,
    post_cancellation,
    post_decline,
    post_registration,
)


@pytest.fixture
async def siblings(session, program, enrollment, ava, theo):
    return await create_waitlist_entry(session, program, [ava, theo])


@pytest.fixture
async def next_entry(session, program, siblings):
    return await create_waitlist_entry(session, program)


@pytest.fixture
async def offer(other_client, enrollment, siblings, next_entry):
    await post_cancellation(other_client, enrollment)
    return siblings


async def list_upcoming_by_name(client):
    items = (await client.get("/registrations")).json()["items"]
    return {person["firstName"]: item for item in items for person in item["participants"]}


async def test_siblings_are_offered_the_only_spot(client, offer):
    body = await get_registration(client, offer)

    assert (body["canAcceptOffer"], body["offeredSpotCount"]) == (True, 1)


@pytest.mark.usefixtures("offer")
async def test_partial_offer_is_announced_with_its_size(session, head):
    [body] = await list_notification_bodies(session, head, NotificationType.WAITLIST_OFFERED)

    assert body.startswith("We can offer 1 of the 2 spots for Ava, Theo.")


async def test_newcomer_cannot_take_a_spot_that_siblings_wait_for(
    session, other_client, other_head, program, ava, theo
):
    await create_waitlist_entry(session, program, [ava, theo])

    response = await post_registration(other_client, program, [other_head.person])

    assert get_error(response) == (409, "full")


async def test_sibling_who_is_not_chosen_keeps_the_position(client, offer, theo):
    await put_participants(client, offer, [theo])

    upcoming = await list_upcoming_by_name(client)
    assert upcoming["Theo"]["status"] == "pending_payment"
    assert upcoming["Ava"]["waitlistPosition"] == 1


async def test_duplicate_acceptance_changes_nothing(client, offer, theo):
    await put_participants(client, offer, [theo])
    expected = await list_upcoming_by_name(client)

    await put_participants(client, offer, [theo])

    assert await list_upcoming_by_name(client) == expected


@pytest.mark.usefixtures("offer")
async def test_front_desk_accepts_for_one_sibling(client, session, program, theo):
    await register_at_front_desk(
        session, offering_id=program.id, household_id=theo.household_id, quantities={theo.id: 1}
    )

    upcoming = await list_upcoming_by_name(client)
    assert upcoming["Theo"]["status"] == "confirmed"
    assert upcoming["Ava"]["waitlistPosition"] == 1


async def test_accepting_for_more_than_the_offer_is_refused(client, offer, ava, theo):
    response = await put_participants(client, offer, [ava, theo])

    assert get_error(response) == (409, "not_enough_spots")


async def test_second_spot_completes_the_offer(client, session, program, offer):
    await change_capacity(session, offering_id=program.id, capacity=2)

    body = await get_registration(client, offer)
    assert (body["canAcceptOffer"], body["offeredSpotCount"]) == (True, None)


async def test_withdrawing_a_sibling_completes_the_offer(client, offer, theo):
    body = (await delete_participant(client, offer, theo)).json()

    assert (body["canAcceptOffer"], body["offeredSpotCount"]) == (True, None)


async def test_declining_keeps_the_position(client, offer):
    response = await post_decline(client, offer)

    assert response.json()["waitlistPosition"] == 1


async def test_declined_spot_is_offered_to_the_next_entry(client, session, offer, next_entry):
    await post_decline(client, offer)

    await session.refresh(next_entry)
    assert next_entry.state == "offered"


@pytest.mark.parametrize("sweep_count", [0, 1])
@pytest.mark.usefixtures("offer")
async def test_expiry_keeps_the_position(client, clock, run_job, sweep_count):
    clock.shift(WAITLIST_OFFER_DURATION)
    await run_job("reconcile_offerings", run_count=sweep_count)

    assert (await list_upcoming_by_name(client))["Ava"]["waitlistPosition"] == 1


async def test_declined_spot_is_not_offered_again(client, clock, offer, run_job):
    await post_decline(client, offer)

    clock.shift(WAITLIST_OFFER_DURATION)
    await run_job("reconcile_offerings")

    assert not (await get_registration(client, offer))["canAcceptOffer"]


async def test_new_spot_is_offered_after_a_decline(client, session, program, offer):
    await post_decline(client, offer)

    await change_capacity(session, offering_id=program.id, capacity=2)

    assert (await get_registration(client, offer))["offeredSpotCount"] == 1


async def test_remaining_entry_of_a_free_event_gets_its_ticket(client, session, branch, ava, theo):
    event = await create_event(session, branch, capacity=0, price_cents=0)
    entry = await create_waitlist_entry(session, event, [ava, theo])
    await change_capacity(session, offering_id=event.id, capacity=1)
    await put_participants(client, entry, [theo])

    await change_capacity(session, offering_id=event.id, capacity=2)

    upcoming = await list_upcoming_by_name(client)
    assert {name: len(item["tickets"]) for name, item in upcoming.items()} == {"Ava": 1, "Theo": 1}
