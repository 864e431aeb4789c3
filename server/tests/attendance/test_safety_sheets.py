from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.health import create_contact, create_health_record
from dev.factories.households import create_person
from fieldhouse.attendance.models import SafetySheetDownload


async def request_sheets(client, occurrence):
    return await client.get(f"/sessions/{occurrence.id}/safety-sheets")


async def get_only_sheet(client, occurrence):
    [sheet] = (await request_sheets(client, occurrence)).json()["sheets"]
    return sheet


def list_names(adults):
    return [adult["name"] for adult in adults]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("allergies", ["Peanuts"]),
        ("medications", [{"name": "Albuterol", "dose": "2 puffs"}]),
        ("conditions", "Asthma"),
    ],
)
async def test_health_detail_appears_with_an_alert(
    session, volunteer_client, occurrence, ava, field, value
):
    await create_health_record(session, ava, **{field: value})

    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert (sheet[field], sheet["hasHealthAlert"]) == (value, True)


async def test_person_without_a_health_record_has_no_alert(volunteer_client, occurrence):
    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert sheet["hasHealthAlert"] is False


async def test_contacts_are_listed_by_role(session, volunteer_client, occurrence, ava):
    await create_contact(session, ava, name="June Okafor")
    await create_contact(session, ava, name="Lee Park", is_emergency=False, is_pickup=True)

    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert list_names(sheet["emergencyContacts"]) == ["June Okafor"]
    assert list_names(sheet["pickupAdults"]) == ["Dana Whitfield", "Lee Park"]


async def test_head_who_is_also_a_contact_is_listed_once(
    session, volunteer_client, occurrence, ava
):
    await create_contact(session, ava, name="Dana Whitfield", is_pickup=True)

    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert list_names(sheet["pickupAdults"]) == ["Dana Whitfield"]


async def test_head_is_not_a_pickup_for_another_adult(
    session, branch, household, volunteer, volunteer_client
):
    spouse = await create_person(session, household)
    occurrence = await create_staffed_occurrence(
        session, branch, assignees=[volunteer], persons=[spouse]
    )

    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert sheet["pickupAdults"] == []


@pytest.mark.parametrize(
    ("time_since_start", "expected_status"),
    [
        (timedelta(hours=-24, seconds=-1), 403),
        (timedelta(hours=-24), 200),
        (timedelta(hours=25, seconds=-1), 200),
        (timedelta(hours=25), 403),
    ],
)
async def test_sheets_are_readable_from_a_day_before_until_a_day_after(
    clock, volunteer_client, occurrence, time_since_start, expected_status
):
    clock.move_to(occurrence.starts_at + time_since_start)

    response = await request_sheets(volunteer_client, occurrence)

    assert response.status_code == expected_status


async def test_sheets_expire_a_day_after_the_end(volunteer_client, occurrence):
    response = await request_sheets(volunteer_client, occurrence)

    assert response.json()["expiresAt"] == "2027-01-13T15:30:00Z"


async def test_sheets_are_excluded_from_the_http_cache(volunteer_client, occurrence):
    response = await request_sheets(volunteer_client, occurrence)

    assert "no-store" in response.headers["Cache-Control"]


async def test_each_download_is_logged(session, volunteer, volunteer_client, occurrence):
    await request_sheets(volunteer_client, occurrence)
    await request_sheets(volunteer_client, occurrence)

    downloads = await session.execute(
        select(SafetySheetDownload.user_id, SafetySheetDownload.occurrence_id)
    )
    assert downloads.all() == [(volunteer.id, occurrence.id)] * 2
