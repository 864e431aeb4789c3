import pytest
from sqlalchemy import select

from dev.factories.health import create_contact
from dev.factories.households import create_child
from fieldhouse.notifications.models import Notification
from tests.support.attendance import (
    build_mark,
    get_roster,
    list_rejection_codes,
    list_stored_marks,
    sync_marks,
)


@pytest.fixture
async def june(session, ava):
    return await create_contact(session, ava, name="June Okafor", is_pickup=True)


async def get_pickup(client, occurrence):
    [record] = (await get_roster(client, occurrence))["attendance"]
    return record["pickup"]


async def list_notifications(session):
    return (await session.execute(select(Notification.user_id, Notification.title))).all()


async def test_pickup_records_the_adult_the_time_and_the_releasing_user(
    volunteer_client, occurrence, ava, june
):
    await sync_marks(volunteer_client, build_mark(occurrence, ava, pickup_adult=june))

    assert await get_pickup(volunteer_client, occurrence) == {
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


async def test_emergency_contact_cannot_pick_up(session, volunteer_client, occurrence, ava):
    contact = await create_contact(session, ava, is_pickup=False)

    result = await sync_marks(volunteer_client, build_mark(occurrence, ava, pickup_adult=contact))

    assert list_rejection_codes(result) == ["pickup_not_authorized"]


async def test_adult_authorized_only_for_a_sibling_cannot_pick_up(
    session, household, volunteer_client, occurrence, ava
):
    theo = await create_child(session, household, first_name="Theo")
    contact = await create_contact(session, theo, is_pickup=True)

    result = await sync_marks(volunteer_client, build_mark(occurrence, ava, pickup_adult=contact))

    assert list_rejection_codes(result) == ["pickup_not_authorized"]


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
