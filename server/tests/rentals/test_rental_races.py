"""Races on separate connections with real commits."""

import asyncio
from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from dev.factories.rentals import create_rental_request
from dev.factories.users import create_household_head
from fieldhouse.checkout.rental_decisions import approve_rental, decline_unanswered_rentals
from fieldhouse.core.errors import ConflictError
from fieldhouse.notifications.types import NotificationType
from tests.support.gateway import list_charged_amounts
from tests.support.notifications import list_notification_bodies
from tests.support.races import run_interleaved
from tests.support.rentals import get_local_time, post_rental


@pytest.fixture
async def competing_requests(session, branch, court):
    """Two households' requests for the same slots, each a function of a session."""
    users = [await create_household_head(session, branch) for _ in range(2)]
    await session.commit()
    return [
        partial(create_rental_request, space=court, user=user, starts_at=get_local_time(14))
        for user in users
    ]


async def test_second_request_for_one_slot_is_refused(session_factory, competing_requests):
    with pytest.raises(ConflictError, match="slot_unavailable"):
        await run_interleaved(session_factory, *competing_requests)


async def test_second_request_violates_the_exclusion_constraint_without_the_space_lock(
    session_factory, competing_requests, remove_lock
):
    remove_lock("spaces")

    with pytest.raises(IntegrityError, match="ex_occurrences_space_overlap"):
        await run_interleaved(session_factory, *competing_requests)


async def test_twenty_requests_for_one_slot_create_exactly_one(
    create_client, app_without_gateway, session, branch, court
):
    users = [await create_household_head(session, branch) for _ in range(20)]

    responses = await asyncio.gather(
        *(post_rental(create_client(user, app=app_without_gateway), court) for user in users)
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19


async def test_simultaneous_repeats_return_one_rental(client, court, card):
    first, second = await asyncio.gather(
        post_rental(client, court, card, idempotency_key="key-1"),
        post_rental(client, court, card, idempotency_key="key-1"),
    )

    assert first.json()["id"] == second.json()["id"]


async def test_simultaneous_approvals_charge_once(session, session_factory, gateway, registration):
    await session.commit()

    async with session_factory() as first_session, session_factory() as second_session:
        await asyncio.gather(
            approve_rental(first_session, gateway, registration_id=registration.id),
            approve_rental(second_session, gateway, registration_id=registration.id),
        )

    assert list_charged_amounts(gateway) == [1750]


async def test_simultaneous_sweeps_notify_once(session, session_factory, clock, head, registration):
    await session.commit()
    clock.move_to(registration.offering.starts_at)

    await run_interleaved(session_factory, decline_unanswered_rentals, decline_unanswered_rentals)

    [body] = await list_notification_bodies(session, head, NotificationType.RENTAL_DECLINED)
    assert body.endswith("The branch wasn't able to answer before the start time.")
