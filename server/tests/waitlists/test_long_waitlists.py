"""Promotion from a waitlist that is longer than the part that it reads first."""

import pytest

from dev.factories.catalog import create_class
from dev.factories.registrations import create_registration
from fieldhouse.households.models import MembershipStatus
from fieldhouse.registrations import promotion
from fieldhouse.registrations.locking import lock_offering
from fieldhouse.registrations.models import SkipReason
from fieldhouse.registrations.reconciliation import reconcile_offering
from fieldhouse.registrations.states import RegistrationState
from tests.support.races import run_interleaved
from tests.support.registrations import create_waitlist_entry, get_stored_status

ENTRY_COUNT = 10


@pytest.fixture
async def offering(session, branch, monkeypatch):
    """One free spot, for which two entries are read first."""
    monkeypatch.setattr(promotion, "SPARE_CANDIDATE_COUNT", 1)
    return await create_class(session, branch, capacity=1)


@pytest.fixture
async def entries(session, offering):
    return [await create_waitlist_entry(session, offering) for _ in range(ENTRY_COUNT)]


def get_person(entry):
    return entry.participants[0].person


async def test_only_the_first_candidates_are_locked(session, offering, entries):
    state = await reconcile_offering(session, offering)

    assert state.locked_persons.keys() == entries[0].person_ids | entries[1].person_ids


async def test_the_spot_passes_any_number_of_ineligible_entries(session, offering, entries):
    for entry in entries[:-1]:
        get_person(entry).household.membership_status = MembershipStatus.EXPIRED

    await reconcile_offering(session, offering)

    assert entries[-1].state is RegistrationState.CONFIRMED


async def test_a_new_spot_clears_the_skip_reason_of_an_unread_entry(session, offering, entries):
    entries[-1].skip_reason = SkipReason.PARTIAL_OFFER_DECLINED

    await reconcile_offering(session, offering, has_new_spots=True)

    assert entries[-1].skip_reason is None


async def test_a_spot_that_the_candidates_lose_in_a_race_stays_with_the_waitlist(
    session, session_factory, branch, offering, entries
):
    overlapping_class = await create_class(session, branch)
    persons = [get_person(entry) for entry in entries[:2]]
    await session.commit()

    async def book_overlapping_class(first_session):
        locked_class = await lock_offering(first_session, overlapping_class.id)
        person_ids = [person.id for person in persons]
        state = await reconcile_offering(first_session, locked_class, person_ids=person_ids)
        for person in state.locked_persons.values():
            await create_registration(first_session, locked_class, [person])

    async def reconcile(other_session):
        locked_offering = await lock_offering(other_session, offering.id)
        return await reconcile_offering(other_session, locked_offering)

    _, state = await run_interleaved(session_factory, book_overlapping_class, reconcile)
    await reconcile(session)

    assert state.free_spot_count == 0
    assert await get_stored_status(session, entries[2]) == "confirmed"
