import pytest

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.households import create_household, create_person
from dev.factories.registrations import create_registration
from fieldhouse.announcements.models import Announcement
from fieldhouse.announcements.sending import Delivery, send_announcement
from fieldhouse.core.i18n import Language
from fieldhouse.notifications.notices import Audience
from fieldhouse.registrations.states import RegistrationStatus
from tests.support.attendance import get_participant_path
from tests.support.notifications import list_mail_subjects, list_notification_bodies

TEXT = "Pickup is at the {gym}."


@pytest.fixture
async def occurrence(session, branch, staff, ava, theo):
    return await create_staffed_occurrence(session, branch, assignees=[staff], persons=[ava, theo])


async def send_message(client, occurrence):
    response = await client.post(
        f"/sessions/{occurrence.id}/messages",
        json={"text": TEXT},
        headers={"Idempotency-Key": "message-1"},
    )
    return response.raise_for_status().json()


async def test_household_with_two_children_is_notified_once(
    session, head, staff_client, occurrence
):
    await send_message(staff_client, occurrence)

    assert await list_notification_bodies(session, head) == [TEXT]


async def test_duplicate_request_sends_one_mail(session, head, staff_client, occurrence):
    await send_message(staff_client, occurrence)
    await send_message(staff_client, occurrence)

    assert await list_mail_subjects(session, head.email) == ["Swim Lessons 3: message from Dana"]


async def test_waitlisted_household_is_not_notified(session, other_head, staff_client, occurrence):
    await create_registration(
        session, occurrence.offering, [other_head.person], status=RegistrationStatus.WAITLISTED
    )

    await send_message(staff_client, occurrence)

    assert await list_notification_bodies(session, other_head) == []


async def test_response_lists_who_was_not_reached(session, branch, staff_client, occurrence):
    person = await create_person(
        session, await create_household(session, branch), email=None, phone="(312) 555-0100"
    )
    await create_registration(session, occurrence.offering, [person])

    result = await send_message(staff_client, occurrence)

    assert [item["phone"] for item in result["unreached"]] == ["(312) 555-0100"]


async def test_message_appears_in_the_day(session, client, staff_client, occurrence, ava):
    await send_message(staff_client, occurrence)

    response = await client.get(f"{await get_participant_path(session, occurrence, ava)}/day")

    assert [(entry["type"], entry["text"]) for entry in response.json()["timeline"]] == [
        ("message", TEXT)
    ]


async def test_spanish_body_goes_to_a_recipient_who_reads_spanish(session, branch, head):
    head.language = Language.SPANISH
    announcement = Announcement(
        branch_id=branch.id,
        author_name="Rosa",
        subject="Pool",
        body="Closed",
        spanish_body="Cerrada",
    )

    await send_announcement(
        session, announcement, [Delivery(Audience(user_ids=[head.id]), "updates")]
    )

    assert await list_notification_bodies(session, head) == ["Cerrada"]
