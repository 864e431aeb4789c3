"""PostgreSQL builds the session list's JSON, and FastAPI does not validate it."""

from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, text

from dev.factories.catalog import create_class, create_space, create_staff_assignment
from fieldhouse.attendance.deadlines import EDIT_DEADLINE
from fieldhouse.attendance.models import RosterSubmission
from fieldhouse.attendance.schemas.sessions import SessionResponse
from fieldhouse.catalog.section_labels import SectionUnit
from fieldhouse.core.clock import get_current_time


async def get_listed_session(client, **options):
    [item] = (await client.get("/sessions", **options)).json()
    return item


def serialize_with_model(item):
    return SessionResponse.model_validate(item).model_dump(mode="json", by_alias=True)


async def test_assigned_session_has_every_value(session, branch, staff, staff_client):
    space = await create_space(session, branch, name="Studio A")
    [occurrence] = (await create_class(session, branch, space=space)).occurrences
    await create_staff_assignment(session, occurrence, staff)

    assert await get_listed_session(staff_client) == {
        "id": str(occurrence.id),
        "title": "Power Cycle",
        "room": "Studio A",
        "startsAt": "2027-01-13T15:00:00Z",
        "endsAt": "2027-01-13T16:00:00Z",
        "timezone": "America/Chicago",
        "isAssigned": True,
        "hasRoster": True,
        "participantCount": 0,
        "markedCount": 0,
        "submittedAt": None,
        "cancelledAt": None,
        "opensAt": "2027-01-13T06:00:00Z",
        "editDeadline": "2027-01-14T16:00:00Z",
        "canSendMessage": True,
        "safetySheetWindow": {
            "opensAt": "2027-01-12T15:00:00Z",
            "closesAt": "2027-01-14T16:00:00Z",
        },
    }


@pytest.mark.usefixtures("occurrence")
async def test_unassigned_session_allows_no_message_and_no_safety_sheets(staff_client):
    item = await get_listed_session(staff_client)

    assert (item["canSendMessage"], item["safetySheetWindow"]) == (False, None)


@pytest.mark.usefixtures("occurrence")
async def test_json_with_null_values_equals_the_models(staff_client):
    item = await get_listed_session(staff_client)

    assert item == serialize_with_model(item)


async def test_json_keeps_fractional_seconds(session, volunteer, volunteer_client, occurrence):
    instant = get_current_time() + timedelta(milliseconds=120)
    occurrence.cancelled_at = instant
    session.add(
        RosterSubmission(occurrence_id=occurrence.id, user_id=volunteer.id, submitted_at=instant)
    )

    item = await get_listed_session(volunteer_client)

    assert item["submittedAt"] == item["cancelledAt"] == "2027-01-12T15:00:00.12Z"


async def test_title_stays_text(volunteer_client, occurrence):
    occurrence.offering.title = title = 'Niños "A" \\ },{\n.000000 🏊'

    assert (await get_listed_session(volunteer_client))["title"] == title


@pytest.mark.parametrize(
    ("language", "expected_room"), [("en", "Pool (Lanes 1–2)"), ("es", "Pool (Carriles 1–2)")]
)
async def test_room_names_its_sections_in_the_requests_language(
    session, branch, staff_client, language, expected_room
):
    pool = await create_space(
        session, branch, name="Pool", section_count=6, section_unit=SectionUnit.LANE
    )
    await create_class(session, branch, space=pool, sections=(1, 2))

    item = await get_listed_session(staff_client, headers={"Accept-Language": language})

    assert item["room"] == expected_room


async def test_edit_deadline_is_24_hours_later_across_a_daylight_saving_change(session, occurrence):
    occurrence.ends_at = datetime(2027, 3, 13, 18, tzinfo=UTC)
    await session.execute(text("SET LOCAL TIME ZONE 'America/Chicago'"))

    assert await session.scalar(select(EDIT_DEADLINE)) == datetime(2027, 3, 14, 18, tzinfo=UTC)
