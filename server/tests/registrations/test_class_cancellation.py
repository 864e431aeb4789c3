from datetime import timedelta

import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.registrations import post_cancellation


@pytest.mark.parametrize(("minutes_to_start", "expected_status"), [(120, 200), (119, 409)])
async def test_cancellation_closes_two_hours_before_the_start(
    client, session, branch, head, minutes_to_start, expected_status
):
    offering = await create_class(session, branch, starts_in=timedelta(minutes=minutes_to_start))
    registration = await create_registration(session, offering, [head.person])

    response = await post_cancellation(client, registration)

    assert response.status_code == expected_status


async def test_registration_after_the_cutoff_carries_the_reason(client, session, branch, head):
    offering = await create_class(session, branch, starts_in=timedelta(hours=1))
    registration = await create_registration(session, offering, [head.person])

    body = (await client.get(f"/registrations/{registration.id}")).json()

    assert body["canCancel"] is False
    assert (
        body["cancelDisabledReason"] == "A class can be cancelled up to 2 hours before it starts."
    )


async def test_leaving_a_waitlist_is_allowed_after_the_cutoff(client, session, branch, head):
    offering = await create_class(session, branch, capacity=0, starts_in=timedelta(minutes=5))
    entry = await create_registration(
        session, offering, [head.person], status=RegistrationStatus.WAITLISTED
    )

    response = await post_cancellation(client, entry)

    assert response.json()["status"] == "cancelled"


async def test_duplicate_cancellation_returns_the_cancelled_registration(
    client, session, branch, head
):
    offering = await create_class(session, branch)
    registration = await create_registration(session, offering, [head.person])
    await post_cancellation(client, registration)

    response = await post_cancellation(client, registration)

    assert response.json()["status"] == "cancelled"


async def test_cancelling_another_household_registration_returns_404(client, session, branch):
    registration = await create_registration(session, await create_class(session, branch))

    response = await post_cancellation(client, registration)

    assert response.status_code == 404


async def test_other_adult_cannot_cancel_the_head_booking(
    create_client, session, branch, head, spouse
):
    offering = await create_class(session, branch)
    registration = await create_registration(session, offering, [head.person])

    response = await post_cancellation(create_client(spouse), registration)

    assert response.status_code == 404
