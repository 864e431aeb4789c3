from datetime import datetime, timedelta

import pytest

from dev.factories.registrations import create_registration
from fieldhouse.core.clock import get_current_time
from fieldhouse.health.records import renew_health_record, update_health_record
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.checkout import get_checkout, post_checkout, put_health, put_participants
from tests.support.errors import get_error


@pytest.fixture
async def new_hold(session, program, ava):
    await update_health_record(session, person_id=ava.id, allergies=["Peanuts"])
    return await create_registration(
        session, program, [ava], status=RegistrationStatus.PENDING_PAYMENT
    )


async def test_health_details_are_prefilled_from_the_profile(client, new_hold):
    state = await get_checkout(client, new_hold)

    assert state["step"] == "health"
    assert state["participants"][0]["health"]["allergies"] == ["Peanuts"]


async def test_confirmation_saves_changes_to_the_profile(client, new_hold, ava):
    await put_health(client, new_hold, ava, conditions="Asthma")

    record = (await client.get(f"/persons/{ava.id}/health")).json()
    assert (record["allergies"], record["conditions"]) == (["Peanuts"], "Asthma")


async def test_confirmation_completes_the_step(client, new_hold, ava):
    await put_health(client, new_hold, ava)

    assert (await get_checkout(client, new_hold))["step"] == "review"


@pytest.mark.parametrize("edits", [{}, {"conditions": "Asthma"}])
async def test_confirmation_returns_the_state_that_a_read_gives(client, new_hold, ava, edits):
    client.headers["Prefer"] = "return=representation"

    response = await put_health(client, new_hold, ava, **edits)

    assert response.json() == await get_checkout(client, new_hold)


async def test_added_participant_reopens_the_step(client, new_hold, ava, theo):
    await put_health(client, new_hold, ava)

    await put_participants(client, new_hold, [ava, theo])

    assert (await get_checkout(client, new_hold))["step"] == "health"


async def test_checkout_is_refused_before_confirmation(client, new_hold, card):
    response = await post_checkout(client, new_hold, card, total_cents=4000)

    assert get_error(response) == (409, "health_unconfirmed")


async def test_text_of_501_characters_is_refused(client, new_hold, ava):
    response = await put_health(client, new_hold, ava, conditions="x" * 501)

    assert list(response.json()["fieldErrors"]) == ["participants.0.conditions"]


async def test_person_of_another_household_is_not_found(client, new_hold, other_head):
    response = await put_health(client, new_hold, other_head.person, conditions="Asthma")

    assert get_error(response) == (404, "not_found")


async def test_confirming_unchanged_details_keeps_their_version(client, new_hold, ava):
    await put_health(client, new_hold, ava, allergies=["Peanuts"], version=1)

    assert (await client.get(f"/persons/{ava.id}/health")).json()["version"] == 1


async def test_confirming_unedited_details_renews_only_their_time(client, clock, new_hold, ava):
    clock.shift(timedelta(minutes=5))

    await put_health(client, new_hold, ava, version=1)

    record = (await client.get(f"/persons/{ava.id}/health")).json()
    assert (record["version"], datetime.fromisoformat(record["updatedAt"])) == (
        1,
        get_current_time(),
    )


async def test_details_of_a_removed_person_are_not_renewed(session, new_hold, ava):
    ava.removed_at = get_current_time()

    assert await renew_health_record(session, person_id=ava.id, version=1) is None


async def test_details_changed_by_another_adult_are_not_confirmed_unseen(client, new_hold, ava):
    await client.patch(f"/persons/{ava.id}/health", json={"conditions": "Asthma"})

    await put_health(client, new_hold, ava, version=1)

    assert (await get_checkout(client, new_hold))["step"] == "health"
