import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.catalog import create_class, create_staff_assignment
from dev.factories.registrations import create_registration
from fieldhouse.households.models import MembershipStatus
from tests.support.attendance import build_mark, get_roster, list_stored_marks, sync_marks
from tests.support.errors import get_error
from tests.support.notifications import list_unread_titles
from tests.support.registrations import create_waitlist_entry


@pytest.fixture
async def occurrence(session, branch, staff):
    """A class with one spot that started five minutes ago."""
    offering = await create_class(session, branch, capacity=1, starts_in=timedelta(minutes=-5))
    await create_staff_assignment(session, offering.occurrences[0], staff)
    return offering.occurrences[0]


@pytest.fixture
async def no_show(session, occurrence, head, other_head):
    """The person who has the only spot, while `head` waits."""
    await create_registration(session, occurrence.offering, [other_head.person])
    await create_waitlist_entry(session, occurrence.offering, [head.person])
    return other_head.person


async def post_admission(client, occurrence, person, no_show=None):
    return await client.post(
        f"/sessions/{occurrence.id}/admissions",
        json={"personId": str(person.id), "noShowPersonId": no_show and str(no_show.id)},
        headers={"Idempotency-Key": str(uuid4())},
    )


@pytest.mark.usefixtures("no_show")
async def test_instructor_sees_the_waitlist(staff_client, occurrence):
    spots = (await get_roster(staff_client, occurrence))["classSpots"]

    assert (spots["freeSpotCount"], [item["firstName"] for item in spots["waitlist"]]) == (
        0,
        ["Dana"],
    )


async def test_walk_in_is_marked_present(staff_client, occurrence, head):
    await post_admission(staff_client, occurrence, head.person)

    assert await list_stored_marks(staff_client, occurrence) == ["present"]


async def test_concurrent_walk_ins_take_the_last_spot_once(
    staff_client, occurrence, head, other_head
):
    responses = await asyncio.gather(
        post_admission(staff_client, occurrence, head.person),
        post_admission(staff_client, occurrence, other_head.person),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_ineligible_member_is_refused(staff_client, occurrence, head, household, no_show):
    household.membership_status = MembershipStatus.EXPIRED

    response = await post_admission(staff_client, occurrence, head.person, no_show)

    assert get_error(response) == (409, "membership_inactive")


async def test_overlapping_booking_is_refused(session, branch, staff_client, occurrence, head):
    await create_staffed_occurrence(session, branch, persons=[head.person])

    assert get_error(await post_admission(staff_client, occurrence, head.person)) == (
        409,
        "schedule_conflict",
    )


async def test_program_takes_no_walk_in(session, branch, staff, staff_client, ava):
    occurrence = await create_staffed_occurrence(session, branch, assignees=[staff])

    assert (await post_admission(staff_client, occurrence, ava)).status_code == 403


async def test_spot_of_a_no_show_goes_to_the_waiting_member(
    staff_client, occurrence, head, no_show
):
    roster = (await post_admission(staff_client, occurrence, head.person, no_show)).json()

    assert {item["id"]: item["isEnrolled"] for item in roster["persons"]} == {
        str(head.person_id): True,
        str(no_show.id): False,
    }


async def test_no_show_is_notified(session, staff_client, occurrence, head, other_head, no_show):
    await post_admission(staff_client, occurrence, head.person, no_show)

    assert await list_unread_titles(session, other_head) == ["Missed class: Power Cycle"]


async def test_spot_is_given_away_once(staff_client, occurrence, head, spouse, no_show):
    await post_admission(staff_client, occurrence, head.person, no_show)

    response = await post_admission(staff_client, occurrence, spouse.person, no_show)

    assert get_error(response) == (409, "not_on_roster")


async def test_spot_is_not_given_away_before_the_start(
    clock, staff_client, occurrence, head, no_show
):
    clock.shift(timedelta(minutes=-6))

    assert get_error(await post_admission(staff_client, occurrence, head.person, no_show)) == (
        409,
        "not_started",
    )


async def test_spot_of_someone_present_is_not_given_away(staff_client, occurrence, head, no_show):
    await sync_marks(staff_client, build_mark(occurrence, no_show))

    assert get_error(await post_admission(staff_client, occurrence, head.person, no_show)) == (
        409,
        "not_a_no_show",
    )


async def test_search_gives_the_reason_why_a_member_cannot_join(staff_client, occurrence, no_show):
    response = await staff_client.get(
        f"/sessions/{occurrence.id}/candidates", params={"search": no_show.member_number}
    )

    assert [item["ineligibleReason"] for item in response.json()] == ["Already signed up."]
