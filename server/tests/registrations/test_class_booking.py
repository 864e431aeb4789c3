from datetime import timedelta

import pytest

from dev.factories.catalog import create_class
from dev.factories.households import create_child, create_membership_type, create_person
from dev.factories.registrations import create_registration
from dev.factories.users import create_user
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import MembershipStatus
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.errors import get_error
from tests.support.registrations import post_registration


@pytest.fixture
async def offering(session, branch):
    return await create_class(session, branch, capacity=2)


async def test_booking_creates_one_confirmed_registration_per_person(
    client, session, head, household, offering
):
    child = await create_child(session, household)

    response = await post_registration(client, offering, [head.person, child])

    assert [(item["status"], item["participantIds"]) for item in response.json()] == [
        ("confirmed", [str(head.person_id)]),
        ("confirmed", [str(child.id)]),
    ]


async def test_full_class_returns_409_without_join_waitlist(client, head, offering):
    offering.capacity = 0

    response = await post_registration(client, offering, [head.person])

    assert get_error(response) == (409, "full")


async def test_joining_the_waitlist_returns_the_position(client, session, head, offering):
    offering.capacity = 0
    await create_registration(session, offering, status=RegistrationStatus.WAITLISTED)

    response = await post_registration(client, offering, [head.person], joinWaitlist=True)

    [registration] = response.json()
    assert (registration["status"], registration["waitlistPosition"]) == ("waitlisted", 2)


async def test_join_waitlist_confirms_as_many_people_as_fit(
    client, session, head, household, offering
):
    offering.capacity = 1
    child = await create_child(session, household)

    response = await post_registration(client, offering, [head.person, child], joinWaitlist=True)

    assert [item["status"] for item in response.json()] == ["confirmed", "waitlisted"]


async def test_duplicate_idempotency_key_returns_the_first_result(client, head, offering):
    first = await post_registration(client, offering, [head.person], idempotency_key="key")

    second = await post_registration(client, offering, [head.person], idempotency_key="key")

    assert (second.status_code, second.json()) == (201, first.json())


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (RegistrationStatus.CONFIRMED, "already_registered"),
        (RegistrationStatus.WAITLISTED, "already_waitlisted"),
    ],
)
async def test_second_registration_of_a_person_returns_409(
    client, session, head, offering, status, expected_code
):
    offering.capacity = 0
    await create_registration(session, offering, [head.person], status=status)

    response = await post_registration(client, offering, [head.person], joinWaitlist=True)

    assert get_error(response) == (409, expected_code)


async def test_person_can_book_again_after_cancelling(client, session, head, offering):
    await create_registration(session, offering, [head.person], status=RegistrationStatus.CANCELLED)

    response = await post_registration(client, offering, [head.person])

    assert response.status_code == 201


@pytest.mark.parametrize(("opens_in_seconds", "expected_status"), [(1, 409), (0, 201)])
async def test_registration_opens_at_its_timestamp(
    client, head, offering, opens_in_seconds, expected_status
):
    offering.registration_opens_at = get_current_time() + timedelta(seconds=opens_in_seconds)

    response = await post_registration(client, offering, [head.person])

    assert response.status_code == expected_status


async def test_started_class_returns_409(client, clock, head, offering):
    clock.move_to(offering.starts_at)

    response = await post_registration(client, offering, [head.person])

    assert get_error(response) == (409, "already_started")


@pytest.mark.parametrize("status", [MembershipStatus.ON_HOLD, MembershipStatus.EXPIRED])
async def test_inactive_membership_returns_409(client, head, household, offering, status):
    household.membership_status = status

    response = await post_registration(client, offering, [head.person])

    assert get_error(response) == (409, "membership_inactive")


async def test_excluded_membership_type_returns_409(client, session, head, offering):
    offering.membership_type_ids = [(await create_membership_type(session)).id]

    response = await post_registration(client, offering, [head.person])

    assert get_error(response) == (409, "membership_type_excluded")


async def test_age_error_names_the_person_and_the_limit(client, session, household, offering):
    offering.min_age = 14
    child = await create_child(session, household, first_name="Ava", age=9)

    response = await post_registration(client, offering, [child])

    assert response.json()["message"] == "Ava: This is for ages 14 and up."


async def test_person_of_another_household_returns_404(client, offering, other_head):
    response = await post_registration(client, offering, [other_head.person])

    assert response.status_code == 404


@pytest.mark.parametrize(("is_permitted", "expected_status"), [(False, 404), (True, 201)])
async def test_other_adult_books_a_child_only_when_permitted(
    create_client, session, household, offering, is_permitted, expected_status
):
    spouse = await create_person(session, household)
    user = await create_user(session, spouse, can_book_for_dependents=is_permitted)
    child = await create_child(session, household)

    response = await post_registration(create_client(user), offering, [child])

    assert response.status_code == expected_status


async def test_duplicate_person_returns_422(client, head, offering):
    response = await post_registration(client, offering, [head.person, head.person])

    assert response.status_code == 422


async def test_eligibility_lists_a_reason_for_each_ineligible_person(
    client, session, household, offering
):
    offering.min_age = 14
    await create_child(session, household, first_name="Ava", age=9)

    response = await client.get(f"/offerings/{offering.id}/eligibility")

    assert [(item["firstName"], item["reason"]) for item in response.json()] == [
        ("Dana", None),
        ("Ava", "This is for ages 14 and up."),
    ]
