from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from fieldhouse.catalog.models import StaffAssignment
from fieldhouse.notifications.models import Notification
from tests.support.attendance import (
    build_mark,
    get_pickup,
    list_rejection_codes,
    list_stored_marks,
    sync_marks,
)
from tests.support.notifications import list_unread_titles


async def list_notifications(session):
    return (await session.execute(select(Notification.user_id, Notification.title))).all()


async def test_pickup_records_the_adult_the_time_and_the_releasing_user(
    volunteer_client, occurrence, ava, june
):
    pickup = build_mark(occurrence, ava, pickup_adult=june)

    await sync_marks(volunteer_client, pickup)

    assert await get_pickup(volunteer_client, occurrence) == {
        "id": pickup["clientId"],
        "isFlagged": False,
        "adultName": "June Okafor",
        "pickedUpAt": "2027-01-12T15:00:00Z",
        "releasedByName": "Sam Lindqvist",
    }


async def test_replayed_pickup_notifies_the_household_once(
    session, head, volunteer_client, occurrence, ava, june
):
    mark = build_mark(occurrence, ava, pickup_adult=june)

    await sync_marks(volunteer_client, mark)
    await sync_marks(volunteer_client, mark)

    assert await list_notifications(session) == [(head.id, "June Okafor picked up Ava")]


async def test_household_head_can_pick_up_a_child(head, volunteer_client, occurrence, ava):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, pickup_adult=head.person))

    assert (await get_pickup(volunteer_client, occurrence))["adultName"] == "Dana Whitfield"


async def test_unassigned_staff_cannot_record_a_pickup(staff_client, occurrence, ava, june):
    result = await sync_marks(staff_client, build_mark(occurrence, ava, pickup_adult=june))

    assert list_rejection_codes(result) == ["not_assigned"]


@pytest.mark.parametrize(("mark", "expected_mark"), [("late", "late"), ("absent", "present")])
async def test_pickup_replaces_only_an_absent_mark(
    volunteer_client, occurrence, ava, june, mark, expected_mark
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, mark, minutes_ago=20))

    await sync_marks(volunteer_client, build_mark(occurrence, ava, pickup_adult=june))

    assert await list_stored_marks(volunteer_client, occurrence) == [expected_mark]


async def test_later_mark_keeps_the_pickup(volunteer_client, occurrence, ava, june):
    pickup = build_mark(occurrence, ava, pickup_adult=june, minutes_ago=5)
    await sync_marks(volunteer_client, pickup)

    await sync_marks(volunteer_client, build_mark(occurrence, ava, "late"))

    assert (await get_pickup(volunteer_client, occurrence))["adultName"] == "June Okafor"


async def test_older_pickup_never_overwrites_a_newer_one(
    head, volunteer_client, occurrence, ava, june
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, pickup_adult=june))

    older_pickup = build_mark(occurrence, ava, pickup_adult=head.person, minutes_ago=5)
    await sync_marks(volunteer_client, older_pickup)

    assert (await get_pickup(volunteer_client, occurrence))["adultName"] == "June Okafor"


async def test_later_absent_mark_does_not_replace_the_presence_that_a_pickup_implies(
    volunteer_client, staff_client, occurrence, ava, june
):
    await sync_marks(
        volunteer_client, build_mark(occurrence, ava, pickup_adult=june, minutes_ago=5)
    )

    await sync_marks(staff_client, build_mark(occurrence, ava, "absent"))

    assert await list_stored_marks(volunteer_client, occurrence) == ["present"]


async def test_pickup_is_stored_however_late_it_arrives(
    clock, volunteer_client, occurrence, ava, june
):
    pickup = build_mark(occurrence, ava, pickup_adult=june)
    clock.shift(timedelta(days=10))

    await sync_marks(volunteer_client, pickup)

    assert (await get_pickup(volunteer_client, occurrence))["adultName"] == "June Okafor"


async def test_queued_pickup_is_stored_after_the_assignment_ended(
    session, volunteer_client, staff_client, occurrence, ava, june
):
    await volunteer_client.get(f"/sessions/{occurrence.id}/safety-sheets")
    await session.execute(delete(StaffAssignment))

    await sync_marks(volunteer_client, build_mark(occurrence, ava, pickup_adult=june))

    assert (await get_pickup(staff_client, occurrence))["adultName"] == "June Okafor"


@pytest.fixture
async def undo(volunteer_client, occurrence, ava, june):
    """The unsent undo of a stored pickup."""
    pickup = build_mark(occurrence, ava, pickup_adult=june, minutes_ago=5)
    await sync_marks(volunteer_client, build_mark(occurrence, ava, "late", minutes_ago=9), pickup)
    return build_mark(
        occurrence, ava, None, undoReason="Wrong child", undonePickupId=pickup["clientId"]
    )


async def test_undo_removes_the_pickup_and_keeps_the_mark(volunteer_client, undo):
    [record] = (await sync_marks(volunteer_client, undo))["attendance"]

    assert (record["mark"], record["pickup"]) == ("late", None)


async def test_history_keeps_an_undone_pickup_and_the_reason(
    volunteer_client, occurrence, ava, undo
):
    await sync_marks(volunteer_client, undo)

    response = await volunteer_client.get(f"/sessions/{occurrence.id}/roster/{ava.id}/history")

    assert [(event["type"], event["reason"]) for event in response.json()] == [
        ("pickup_undo", "Wrong child"),
        ("pickup", None),
        ("mark", None),
    ]


async def test_undo_notifies_the_household(session, head, volunteer_client, undo):
    await sync_marks(volunteer_client, undo)

    assert "Correction to Ava's pickup" in await list_unread_titles(session, head)


async def test_undo_keeps_another_pickup_of_the_same_child(
    head, volunteer_client, occurrence, ava, undo
):
    await sync_marks(
        volunteer_client, build_mark(occurrence, ava, pickup_adult=head.person, minutes_ago=2)
    )

    await sync_marks(volunteer_client, undo)

    assert (await get_pickup(volunteer_client, occurrence))["adultName"] == "Dana Whitfield"


async def test_unassigned_staff_cannot_undo_a_pickup(staff_client, undo):
    assert list_rejection_codes(await sync_marks(staff_client, undo)) == ["not_assigned"]
