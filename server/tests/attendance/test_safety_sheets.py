from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.catalog import create_program
from dev.factories.forms import build_question, complete_requirements, create_required_form
from dev.factories.health import (
    create_contact,
    create_dose,
    create_health_record,
    create_immunization,
    create_pickup_restriction,
)
from dev.factories.households import create_person
from dev.factories.registrations import create_registration
from dev.factories.uploads import create_upload
from fieldhouse.attendance.models import SafetySheetDownload
from fieldhouse.catalog.form_models import QuestionType
from fieldhouse.households.models import PersonPhoto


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


async def test_photo_is_embedded(session, volunteer_client, occurrence, ava):
    session.add(PersonPhoto(person_id=ava.id, content=b"jpeg"))

    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert sheet["photoUri"] == "data:image/jpeg;base64,anBlZw=="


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


async def test_guardians_are_listed_with_phone_and_pickup_right(
    volunteer_client, occurrence, spouse
):
    spouse.person.phone = "(312) 555-0187"

    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert [(item["name"], item["phone"], item["isPickup"]) for item in sheet["guardians"]] == [
        ("Dana Whitfield", None, True),
        ("Marcus Whitfield", "(312) 555-0187", False),
    ]


@pytest.mark.parametrize(("phone", "is_missing"), [(None, True), ("(312) 555-0187", False)])
async def test_missing_phone_is_flagged(volunteer_client, occurrence, head, phone, is_missing):
    head.person.phone = phone

    assert (await get_only_sheet(volunteer_client, occurrence))["isPhoneMissing"] is is_missing


async def test_restricted_adult_appears_only_as_an_alert(
    session, volunteer_client, occurrence, ava
):
    await create_pickup_restriction(session, ava, name="Dana Whitfield")

    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert list_names(sheet["pickupRestrictions"]) == ["Dana Whitfield"]
    assert (sheet["hasPickupAlert"], sheet["guardians"], sheet["pickupAdults"]) == (True, [], [])


async def test_sheet_is_withheld_from_a_volunteer_whom_it_names(
    session, volunteer, volunteer_client, occurrence, ava
):
    await create_pickup_restriction(session, ava, name=volunteer.person.full_name)

    assert (await request_sheets(volunteer_client, occurrence)).json()["sheets"] == []


async def test_sheet_has_only_the_answers_for_its_offering(
    session, branch, head, ava, volunteer, volunteer_client
):
    async def sign_form(offering, label):
        questions = [build_question("answer", QuestionType.YES_NO, label)]
        await create_required_form(session, offering, questions=questions)
        registration = await create_registration(session, offering, [ava])
        await complete_requirements(session, registration, head)

    occurrence = await create_staffed_occurrence(session, branch, assignees=[volunteer])
    await sign_form(occurrence.offering, "Sunscreen")
    await sign_form(await create_program(session, branch), "Photos")

    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert sheet["formAnswers"] == [{"label": "Sunscreen", "answer": True}]


async def test_immunization_file_opens_from_the_sheet(
    session, settings, head, ava, volunteer_client, occurrence
):
    await create_immunization(session, ava, upload=await create_upload(session, settings, head))
    [immunization] = (await get_only_sheet(volunteer_client, occurrence))["immunizations"]

    assert (await volunteer_client.get(immunization["fileUrl"])).status_code == 200


async def test_file_of_a_child_outside_the_roster_returns_404(
    session, settings, head, theo, volunteer_client, occurrence
):
    upload = await create_upload(session, settings, head)
    await create_immunization(session, theo, upload=upload)

    response = await volunteer_client.get(
        f"/sessions/{occurrence.id}/safety-sheets/files/{upload.id}"
    )

    assert response.status_code == 404


async def test_sheet_lists_a_dose_from_another_session(
    session, branch, ava, staff, volunteer_client, occurrence
):
    dose = await create_dose(session, await create_staffed_occurrence(session, branch), ava, staff)

    sheet = await get_only_sheet(volunteer_client, occurrence)

    assert [item["id"] for item in sheet["doses"]] == [str(dose.id)]
