import pytest
from sqlalchemy import select

from dev.factories.attendance import create_staffed_occurrence
from dev.factories.health import (
    create_contact,
    create_dose,
    create_health_record,
    create_immunization,
    create_pickup_restriction,
)
from dev.factories.uploads import create_upload
from fieldhouse.admin.models import AuditEntry
from fieldhouse.households.models import PickupRestriction
from tests.support.admin import read_text


@pytest.fixture
def sheet_url(ava):
    return f"/admin/safety-sheets/details/{ava.id}"


@pytest.mark.parametrize(
    "expected_text",
    ["Allergy Peanuts, severe Allergy Bees", "(312) 555-0142", "MMR", "Albuterol, 2 puffs"],
)
async def test_sheet_shows_what_staff_see(
    session, admin_client, branch, staff, ava, sheet_url, expected_text
):
    await create_health_record(session, ava, allergies=["Peanuts, severe", "Bees"])
    await create_contact(session, ava)
    await create_immunization(session, ava)
    await create_dose(session, await create_staffed_occurrence(session, branch), ava, staff)

    assert expected_text in read_text(await admin_client.get(sheet_url))


async def test_each_view_is_logged(session, admin_client, ava, sheet_url):
    await admin_client.get(sheet_url)
    await admin_client.get(sheet_url)

    actions = await session.scalars(select(AuditEntry.action).filter_by(record_id=ava.id))
    assert actions.all() == ["View safety sheet"] * 2


async def test_opening_a_file_is_logged(session, settings, admin_client, head, ava):
    upload = await create_upload(session, settings, head)
    await create_immunization(session, ava, upload=upload)

    (await admin_client.get(f"/admin/safety-sheets/{ava.id}/files/{upload.id}")).raise_for_status()

    action = await session.scalar(select(AuditEntry.action).filter_by(record_id=ava.id))
    assert action == "View safety sheet file"


async def test_admin_of_another_branch_gets_404(
    admin_client, admin_account, other_branch, sheet_url
):
    admin_account.branches = [other_branch]

    assert (await admin_client.get(sheet_url)).status_code == 404


async def test_branch_that_hosts_the_child_sees_the_sheet(
    session, admin_client, admin_account, other_branch, ava, sheet_url
):
    admin_account.branches = [other_branch]
    await create_staffed_occurrence(session, other_branch, persons=[ava])

    assert (await admin_client.get(sheet_url)).status_code == 200


async def test_desk_entry_overrides_the_head(admin_client, head, ava, sheet_url):
    data = {"adult_person_id": str(head.person_id), "note": "Court order."}

    await admin_client.submit_form(f"/admin/safety-sheets/{ava.id}/do-not-release", data)

    text = read_text(await admin_client.get(sheet_url))
    assert "Do not release to Dana Whitfield. Court order." in text
    assert "Can pick up" not in text


async def test_desk_removes_its_entry(session, admin_client, ava):
    entry = await create_pickup_restriction(session, ava, is_from_desk=True)
    data = {"restriction_id": str(entry.id)}

    await admin_client.submit_form(f"/admin/safety-sheets/{ava.id}/allow-release", data)

    assert await session.scalar(select(PickupRestriction.id)) is None
