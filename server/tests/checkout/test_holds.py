from datetime import timedelta

import pytest

from dev.factories.checkout import create_hold
from dev.factories.forms import create_required_form
from dev.factories.households import create_child
from dev.factories.registrations import create_registration
from fieldhouse.registrations.allocation import HOLD_DURATION
from tests.support.checkout import get_checkout, get_registration, put_participants
from tests.support.errors import get_error
from tests.support.registrations import post_cancellation, post_registration


@pytest.fixture
async def mia(session, household, theo):
    return await create_child(session, household, first_name="Mia", age=7)


@pytest.fixture
def expired_hold(clock, hold):
    clock.shift(HOLD_DURATION)
    return hold


async def test_three_siblings_take_none_of_two_spots(client, program, ava, theo, mia):
    response = await post_registration(client, program, [ava, theo, mia])

    assert get_error(response) == (409, "full")
    assert (await client.get(f"/programs/{program.id}")).json()["spotsLeft"] == 2


async def test_three_siblings_wait_together_for_two_spots(client, program, ava, theo, mia):
    response = await post_registration(client, program, [ava, theo, mia], joinWaitlist=True)

    [registration] = response.json()
    assert (registration["status"], len(registration["participants"])) == ("waitlisted", 3)


async def test_third_sibling_joins_the_waitlist_beside_a_hold(client, program, hold, mia):
    response = await post_registration(client, program, [mia], joinWaitlist=True)

    assert response.json()[0]["status"] == "waitlisted"
    assert (await get_registration(client, hold))["status"] == "pending_payment"


async def test_own_hold_leaves_its_people_selectable(client, program, hold):
    people = (await client.get(f"/offerings/{program.id}/eligibility")).json()

    assert [person["isEligible"] for person in people] == [True, True, True]


async def test_confirmed_participants_are_not_selectable(client, program, paid_registration):
    people = (await client.get(f"/offerings/{program.id}/eligibility")).json()

    assert [person["isEligible"] for person in people] == [True, False, False]


async def test_changing_participants_does_not_extend_the_hold(client, clock, hold, ava, mia):
    clock.shift(timedelta(minutes=10))

    registration = (await put_participants(client, hold, [ava, mia])).json()

    assert registration["participantIds"] == [str(ava.id), str(mia.id)]
    assert registration["holdExpiresAt"] == "2027-01-12T15:15:00Z"


async def test_registering_again_continues_the_running_hold(client, clock, program, hold, ava):
    clock.shift(timedelta(minutes=10))

    [registration] = (await post_registration(client, program, [ava])).json()

    assert registration["id"] == str(hold.id)
    assert registration["holdExpiresAt"] == "2027-01-12T15:15:00Z"


async def test_hold_that_cannot_grow_keeps_its_spots(client, hold, ava, theo, mia):
    response = await put_participants(client, hold, [ava, theo, mia], joinWaitlist=True)

    assert get_error(response) == (409, "not_enough_spots")
    assert (await get_checkout(client, hold))["step"] == "review"


async def test_shrinking_a_hold_offers_the_spot_to_the_waitlist(
    client, other_client, hold, waitlist_entry, ava
):
    await put_participants(client, hold, [ava])

    assert (await get_registration(other_client, waitlist_entry))["canAcceptOffer"]


async def test_expired_hold_is_a_resumable_draft(client, expired_hold):
    state = await get_checkout(client, expired_hold)

    assert (state["step"], state["holdExpiresAt"]) == ("participants", None)
    assert (state["registration"]["status"], state["registration"]["canResume"]) == ("draft", True)


async def test_resumed_draft_takes_a_new_hold_with_its_answers(
    client, session, clock, program, head, ava
):
    await create_required_form(session, program)
    hold = await create_hold(session, program, head, [ava])
    clock.shift(timedelta(hours=1))

    await put_participants(client, hold, [ava])

    state = await get_checkout(client, hold)
    assert (state["step"], state["holdExpiresAt"]) == ("review", "2027-01-12T16:15:00Z")


async def test_draft_resumed_after_the_program_filled_stays_a_draft(
    client, session, program, expired_hold, ava
):
    await create_registration(session, program)
    await create_registration(session, program)

    response = await put_participants(client, expired_hold, [ava])

    draft = await get_registration(client, expired_hold)
    assert get_error(response) == (409, "full")
    assert (draft["status"], len(draft["participants"])) == ("draft", 2)


async def test_draft_resumed_after_the_program_filled_can_join_the_waitlist(
    client, session, program, expired_hold, ava, theo
):
    await create_registration(session, program)

    response = await put_participants(client, expired_hold, [ava, theo], joinWaitlist=True)

    assert (response.json()["status"], response.json()["waitlistPosition"]) == ("waitlisted", 1)


async def test_draft_is_not_resumable_after_the_start(client, clock, program, hold):
    clock.move_to(program.starts_at)

    assert not (await get_registration(client, hold))["canResume"]


async def test_draft_is_listed_under_past_after_the_start(client, clock, program, hold):
    clock.move_to(program.starts_at)

    page = (await client.get("/registrations", params={"period": "past"})).json()

    assert [item["id"] for item in page["items"]] == [str(hold.id)]


async def test_confirmed_registration_refuses_other_participants(client, paid_registration, mia):
    response = await put_participants(client, paid_registration, [mia])

    assert get_error(response) == (409, "already_registered")


async def test_accepting_an_offer_starts_a_hold(
    client, other_client, other_head, clock, hold, waitlist_entry
):
    await post_cancellation(client, hold)
    clock.shift(timedelta(hours=2))

    response = await put_participants(other_client, waitlist_entry, [other_head.person])

    assert response.json()["status"] == "pending_payment"
    assert response.json()["holdExpiresAt"] == "2027-01-12T17:15:00Z"


async def test_expired_offer_cannot_be_accepted(
    client, other_client, other_head, clock, hold, waitlist_entry
):
    await post_cancellation(client, hold)
    clock.shift(timedelta(hours=24))

    response = await put_participants(other_client, waitlist_entry, [other_head.person])

    assert get_error(response) == (409, "registration_ended")


async def test_waitlist_entry_without_an_offer_cannot_start_a_hold(
    other_client, other_head, hold, waitlist_entry
):
    response = await put_participants(other_client, waitlist_entry, [other_head.person])

    assert get_error(response) == (409, "already_waitlisted")
