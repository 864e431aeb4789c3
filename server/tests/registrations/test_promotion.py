import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from dev.factories.users import create_household_head
from fieldhouse.households.models import MembershipStatus
from fieldhouse.registrations.expiry import reconcile_stale_offerings
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.errors import get_error
from tests.support.registrations import get_stored_status, post_cancellation, post_registration


@pytest.fixture
async def offering(session, branch):
    return await create_class(session, branch, capacity=1)


@pytest.fixture
async def booking(session, offering, head):
    return await create_registration(session, offering, [head.person])


@pytest.fixture
async def waiting_user(session, branch):
    return await create_household_head(session, branch)


@pytest.fixture
async def first_entry(session, offering, waiting_user):
    return await create_registration(
        session, offering, [waiting_user.person], status=RegistrationStatus.WAITLISTED
    )


@pytest.fixture
async def second_entry(session, offering, first_entry):
    return await create_registration(session, offering, status=RegistrationStatus.WAITLISTED)


async def test_cancellation_promotes_only_position_one(
    client, session, booking, first_entry, second_entry
):
    await post_cancellation(client, booking)

    assert await get_stored_status(session, first_entry) == "confirmed"
    assert await get_stored_status(session, second_entry) == "waitlisted"


async def test_promotion_stores_a_notification(
    client, create_client, booking, waiting_user, first_entry
):
    await post_cancellation(client, booking)

    [notification] = (await create_client(waiting_user).get("/notifications")).json()["items"]
    assert notification["title"] == "You're in: Power Cycle"
    assert notification["target"] == f"registrations/{first_entry.id}"


async def test_promotion_skips_an_entry_that_now_conflicts(
    client, session, branch, booking, waiting_user, second_entry
):
    await create_registration(session, await create_class(session, branch), [waiting_user.person])

    await post_cancellation(client, booking)

    assert await get_stored_status(session, second_entry) == "confirmed"


@pytest.mark.usefixtures("second_entry")
async def test_ineligible_entry_keeps_its_position(
    client, create_client, booking, waiting_user, first_entry
):
    waiting_user.person.household.membership_status = MembershipStatus.ON_HOLD

    await post_cancellation(client, booking)

    response = await create_client(waiting_user).get(f"/registrations/{first_entry.id}")
    assert response.json()["waitlistPosition"] == 1


@pytest.mark.usefixtures("first_entry")
async def test_eligible_entry_has_priority_over_a_new_request(client, head, offering):
    response = await post_registration(client, offering, [head.person])

    assert get_error(response) == (409, "full")


async def test_sweep_promotes_into_a_free_spot(session, first_entry):
    await reconcile_stale_offerings(session)

    assert await get_stored_status(session, first_entry) == "confirmed"


async def test_nobody_is_promoted_after_the_start(
    create_client, session, clock, offering, waiting_user, first_entry, second_entry
):
    clock.move_to(offering.starts_at)

    await post_cancellation(create_client(waiting_user), first_entry)

    assert await get_stored_status(session, second_entry) == "waitlisted"
