"""Races on separate connections, below the in-process queue. Each has a control with no lock."""

import asyncio
from contextlib import suppress
from functools import partial

import pytest
from sqlalchemy import func, select

from dev.factories.catalog import create_class
from dev.factories.households import create_child
from dev.factories.users import create_household_head
from fieldhouse.auth.actor import Actor
from fieldhouse.core.errors import ConflictError
from fieldhouse.registrations.lifecycle import RegistrationRequest
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.ordering import OrderRequest, allocate_order
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.races import run_interleaved
from tests.support.registrations import post_registration


def build_request(offering, user, person):
    return RegistrationRequest(
        offering_id=offering.id,
        household_id=person.household_id,
        actor=Actor.from_user(user),
        quantities={person.id: 1},
    )


async def count_confirmed(session):
    is_confirmed = Registration.status == RegistrationStatus.CONFIRMED
    return await session.scalar(select(func.count()).where(is_confirmed))


async def allocate_interleaved(session_factory, *requests):
    allocations = [partial(allocate_order, request=OrderRequest([request])) for request in requests]
    with suppress(ConflictError):
        await run_interleaved(session_factory, *allocations)


@pytest.fixture
async def last_spot_requests(session, branch):
    offering = await create_class(session, branch, capacity=1)
    users = [await create_household_head(session, branch) for _ in range(2)]
    await session.commit()
    return [build_request(offering, user, user.person) for user in users]


@pytest.fixture
async def overlapping_requests(session, branch, head, household, spouse):
    child = await create_child(session, household)
    requests = [
        build_request(await create_class(session, branch), user, child) for user in (head, spouse)
    ]
    await session.commit()
    return requests


async def test_fifty_requests_for_one_spot_confirm_exactly_one(create_client, session, branch):
    offering = await create_class(session, branch, capacity=1)
    users = [await create_household_head(session, branch) for _ in range(50)]

    responses = await asyncio.gather(
        *(post_registration(create_client(user), offering, [user.person]) for user in users)
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 49
    assert await count_confirmed(session) == 1


async def test_offering_lock_prevents_overselling(session, session_factory, last_spot_requests):
    await allocate_interleaved(session_factory, *last_spot_requests)

    assert await count_confirmed(session) == 1


async def test_last_spot_is_oversold_without_the_offering_lock(
    session, session_factory, last_spot_requests, remove_lock
):
    remove_lock("offerings")

    await allocate_interleaved(session_factory, *last_spot_requests)

    assert await count_confirmed(session) == 2


async def test_two_adults_booking_one_child_into_overlapping_classes_confirm_one(
    session, session_factory, overlapping_requests
):
    await allocate_interleaved(session_factory, *overlapping_requests)

    assert await count_confirmed(session) == 1


async def test_child_is_double_booked_without_the_person_lock(
    session, session_factory, overlapping_requests, remove_lock
):
    remove_lock("persons")

    await allocate_interleaved(session_factory, *overlapping_requests)

    assert await count_confirmed(session) == 2
