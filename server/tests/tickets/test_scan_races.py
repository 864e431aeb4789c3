"""Races on separate connections. Each has a control with no lock."""

from functools import partial

import pytest

from dev.factories.users import create_staff_user
from fieldhouse.auth.actor import FRONT_DESK_ACTOR
from fieldhouse.checkout.cancellation import cancel_registration
from fieldhouse.tickets.scanning import admit_ticket
from tests.support.races import run_interleaved


@pytest.fixture
async def scans(session, branch, event, ticket):
    """Two operations that each scan `ticket`, as different staff members."""
    users = [await create_staff_user(session, branch) for _ in range(2)]
    await session.commit()
    scan_ticket = partial(admit_ticket, event_id=event.id, code=ticket.code)
    return [partial(scan_ticket, user_id=user.id) for user in users]


@pytest.fixture
def cancellation(registration):
    return partial(cancel_registration, registration_id=registration.id, actor=FRONT_DESK_ACTOR)


async def test_two_simultaneous_scans_admit_once(session_factory, scans):
    results = await run_interleaved(session_factory, *scans)

    assert [result.outcome for result in results] == ["admitted", "already_scanned"]


async def test_two_simultaneous_scans_both_admit_without_the_lock(
    session_factory, scans, remove_lock
):
    remove_lock("offerings")

    results = await run_interleaved(session_factory, *scans)

    assert [result.outcome for result in results] == ["admitted", "admitted"]


async def test_scan_during_a_cancellation_is_refused(session_factory, scans, cancellation):
    _, result = await run_interleaved(session_factory, cancellation, scans[0])

    assert result.outcome == "cancelled"


async def test_scan_during_a_cancellation_admits_without_the_lock(
    session_factory, scans, cancellation, remove_lock
):
    remove_lock("offerings")

    _, result = await run_interleaved(session_factory, cancellation, scans[0])

    assert result.outcome == "admitted"
