from datetime import UTC, date, datetime, timedelta
from functools import partial

import pytest

from fieldhouse.core.clock import get_current_date
from fieldhouse.households.models import MembershipStatus
from fieldhouse.memberships.models import TermOrigin
from fieldhouse.memberships.terms import open_term
from fieldhouse.visits.check_in import check_in_person
from fieldhouse.visits.models import Visit
from fieldhouse.visits.queries import count_visits_by_hour
from tests.support.races import run_interleaved


@pytest.fixture
async def check_in_head(session, head, branch):
    await session.commit()
    return partial(check_in_person, person_id=head.person_id, branch=branch)


@pytest.mark.parametrize(("seconds", "is_same_visit"), [(599, True), (600, False)])
async def test_scans_within_ten_minutes_are_one_visit(
    session, clock, check_in_head, seconds, is_same_visit
):
    first = await check_in_head(session)
    clock.shift(timedelta(seconds=seconds))

    second = await check_in_head(session)

    assert (second.visit.id == first.visit.id) is is_same_visit


@pytest.mark.parametrize("status", [MembershipStatus.ON_HOLD, MembershipStatus.EXPIRED])
async def test_inactive_membership_is_denied(session, household, check_in_head, status):
    household.membership_status = status

    check_in = await check_in_head(session)

    assert (check_in.visit, check_in.denial) == (None, status.value)


async def test_future_membership_is_denied(session, branch, household, check_in_head):
    tomorrow = get_current_date(branch.timezone) + timedelta(days=1)
    await open_term(session, household, origin=TermOrigin.SALE, starts_on=tomorrow)

    assert (await check_in_head(session)).denial == "not_started"


async def test_simultaneous_scans_are_one_visit(session_factory, check_in_head):
    first, second = await run_interleaved(session_factory, check_in_head, check_in_head)

    assert first.visit.id == second.visit.id


async def test_simultaneous_scans_are_two_visits_without_the_lock(
    session_factory, check_in_head, remove_lock
):
    remove_lock("persons")

    first, second = await run_interleaved(session_factory, check_in_head, check_in_head)

    assert first.visit.id != second.visit.id


@pytest.mark.parametrize(("iso_weekday", "expected"), [(None, {9: 2, 23: 1}), (6, {9: 1})])
async def test_visits_are_counted_by_local_hour(session, branch, iso_weekday, expected):
    # Daylight saving time starts on Sunday, March 14.
    session.add_all(
        Visit(branch_id=branch.id, visited_at=datetime(2027, 3, day, hour, tzinfo=UTC))
        for day, hour in [(13, 5), (13, 15), (14, 14), (15, 4), (15, 5)]
    )

    counts = await count_visits_by_hour(
        session,
        branch=branch,
        first_day=date(2027, 3, 13),
        last_day=date(2027, 3, 14),
        iso_weekday=iso_weekday,
    )

    assert counts == expected
