import csv

import pytest
from sqlalchemy import select, update

from dev.factories.households import create_membership_type
from fieldhouse.member_import.models import ImportStatus, MemberImport
from fieldhouse.member_import.processing import process_next_import
from tests.support.admin import read_errors, read_text
from tests.support.form_values import read_form_values
from tests.support.member_import import CHILD, HEAD, HEADINGS, SECRET_KEY, create_csv

BASE_PATH = "/admin/member-import"


@pytest.fixture
async def upload_file(session, session_factory, branch):
    """Return a function that uploads a file, runs the worker's job and returns the import's id."""
    await create_membership_type(session, name="Family")

    async def upload_file(client, *persons):
        files = {"file": ("members.csv", create_csv(*persons))}
        await client.submit_form(f"{BASE_PATH}/new", files=files)
        await process_next_import(session_factory, SECRET_KEY)
        return await session.scalar(select(MemberImport.id))

    return upload_file


async def read_details(client, import_id):
    return read_text(await client.get(f"{BASE_PATH}/details/{import_id}"))


async def test_preview_spells_out_the_date_of_birth(admin_client, upload_file):
    import_id = await upload_file(admin_client, HEAD, CHILD)

    assert "Lena D'Amico Feb 9, 2016 00503 H-77 New" in await read_details(admin_client, import_id)


async def test_markup_in_a_name_stays_text(admin_client, upload_file):
    import_id = await upload_file(admin_client, HEAD | {"first_name": "<b>Zoë</b>"})

    assert "<b>Zoë</b>" in await read_details(admin_client, import_id)


async def test_upload_without_a_file_is_refused(admin_client):
    response = await admin_client.submit_form(f"{BASE_PATH}/new")

    assert read_errors(response) == ["Choose a file."]


async def test_confirmed_file_is_imported_by_the_worker(admin_client, upload_file, session_factory):
    import_id = await upload_file(admin_client, HEAD, CHILD)

    await admin_client.submit_form(f"{BASE_PATH}/{import_id}/confirm")
    await process_next_import(session_factory, SECRET_KEY)

    assert "2 new Imported" in read_text(await admin_client.get(f"{BASE_PATH}/list"))


async def test_running_import_shows_its_progress(session, admin_client, upload_file):
    import_id = await upload_file(admin_client, HEAD)

    await session.execute(
        update(MemberImport).values(status=ImportStatus.IMPORTING, progress_percent=40)
    )

    assert "Importing members: 40%" in await read_details(admin_client, import_id)


async def test_invitations_start_on_request(session, session_factory, admin_client, upload_file):
    import_id = await upload_file(admin_client, HEAD)
    await admin_client.submit_form(f"{BASE_PATH}/{import_id}/confirm")
    await process_next_import(session_factory, SECRET_KEY)

    await admin_client.submit_form(f"{BASE_PATH}/{import_id}/invite")

    assert await session.scalar(select(MemberImport.status)) == ImportStatus.INVITING


async def test_invitations_are_unavailable_before_the_import(admin_client, upload_file):
    import_id = await upload_file(admin_client, HEAD)

    response = await admin_client.submit_form(f"{BASE_PATH}/{import_id}/invite")

    assert response.status_code == 403


async def test_refused_file_cannot_be_confirmed(admin_client, upload_file):
    import_id = await upload_file(admin_client, CHILD)

    response = await admin_client.submit_form(f"{BASE_PATH}/{import_id}/confirm")

    assert response.status_code == 403


async def test_branch_admin_cannot_import_into_another_branch(
    admin_client, upload_file, other_branch
):
    import_id = await upload_file(admin_client, HEAD | {"home_branch": other_branch.name})

    text = await read_details(admin_client, import_id)

    assert "2 Home Branch “Northgate” isn't one of: Riverside." in text


async def test_branch_admin_cannot_read_an_import_for_all_branches(
    admin_client, global_admin_client, upload_file
):
    import_id = await upload_file(global_admin_client, HEAD)

    response = await admin_client.get(f"{BASE_PATH}/details/{import_id}")

    assert response.status_code == 404


async def test_branch_admin_cannot_confirm_other_branch_import(
    session, admin_client, upload_file, other_branch
):
    import_id = await upload_file(admin_client, HEAD)
    await session.execute(update(MemberImport).values(branch_ids=[other_branch.id]))

    response = await admin_client.submit_form(f"{BASE_PATH}/{import_id}/confirm")

    assert response.status_code == 404


async def test_blank_file_has_the_column_names(admin_client):
    response = await admin_client.get(f"{BASE_PATH}/exports/template")

    assert list(csv.reader(response.content.decode("utf-8-sig").splitlines())) == [HEADINGS]


@pytest.fixture
async def mapping_page(session, session_factory, admin_client):
    """The mapping form of a file with an unknown heading, an unknown value and no branch."""
    await create_membership_type(session, name="Family")
    content = b"First,Last,Born on,Membership\nZoe,Amico,1985-06-23,Family Plus\n"
    await admin_client.submit_form(f"{BASE_PATH}/new", files={"file": ("old.csv", content)})
    await process_next_import(session_factory, SECRET_KEY)
    import_id = await session.scalar(select(MemberImport.id))
    return await admin_client.get(f"{BASE_PATH}/{import_id}/mapping")


async def test_prefilled_mapping_leads_to_a_preview_of_each_choice(
    admin_client, session_factory, mapping_page
):
    response = await admin_client.submit_page(mapping_page, {"column_2": "Date of Birth"})
    await process_next_import(session_factory, SECRET_KEY)

    assert (
        "New Head of the household, as its first adult Member number generated"
        " A household of their own Default branch: Riverside"
    ) in read_text(await admin_client.get(response.headers["location"]))


async def test_mapping_needs_the_required_columns(admin_client, mapping_page):
    response = await admin_client.submit_page(mapping_page)

    assert read_errors(response) == ["Choose the column for: Date of Birth."]


async def test_mapping_refuses_two_headings_for_one_column(admin_client, mapping_page):
    response = await admin_client.submit_page(mapping_page, {"column_2": "Last Name"})

    assert read_errors(response) == ["Only one column can be Last Name."] * 2


async def test_mapping_suggests_the_name_that_a_value_abbreviates(
    session, session_factory, admin_client
):
    content = b"Name,DOB,Branch\nZoe Amico,1985-06-23,RIV\n"
    await admin_client.submit_form(f"{BASE_PATH}/new", files={"file": ("old.csv", content)})
    await process_next_import(session_factory, SECRET_KEY)
    import_id = await session.scalar(select(MemberImport.id))

    page = await admin_client.get(f"{BASE_PATH}/{import_id}/mapping")

    assert read_form_values(page)["value_2_0"] == ["Riverside"]


@pytest.fixture
def map_type_column(session, session_factory, admin_client):
    """Return a function that maps a type column holding `value`, and requests the next page."""

    async def map_type_column(value):
        await create_membership_type(session, name="Family")
        content = f"Name,Born on,Tier code\nZoe Amico,1985-06-23,{value}\n".encode()
        await admin_client.submit_form(f"{BASE_PATH}/new", files={"file": ("old.csv", content)})
        await process_next_import(session_factory, SECRET_KEY)
        import_id = await session.scalar(select(MemberImport.id))
        page = await admin_client.get(f"{BASE_PATH}/{import_id}/mapping")
        columns = {"column_1": "Date of Birth", "column_2": "Membership Type"}
        response = await admin_client.submit_page(page, columns)
        await process_next_import(session_factory, SECRET_KEY)
        return await admin_client.get(response.headers["location"], follow_redirects=True)

    return map_type_column


async def test_unknown_value_of_a_newly_mapped_column_reopens_the_form(map_type_column):
    page = await map_type_column("FAM")

    assert read_form_values(page)["value_2_0"] == ["Family"]


async def test_reopened_form_leads_to_the_preview(admin_client, session_factory, map_type_column):
    response = await admin_client.submit_page(await map_type_column("FAM"))
    await process_next_import(session_factory, SECRET_KEY)

    assert "Import members" in read_text(await admin_client.get(response.headers["location"]))


async def test_newly_mapped_column_with_known_values_leads_to_the_preview(map_type_column):
    assert "Import members" in read_text(await map_type_column("Family"))
