import asyncio
from datetime import UTC, datetime
from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from dev.factories.branches import create_branch_update
from dev.factories.catalog import create_program
from fieldhouse.admin.core import form_page
from fieldhouse.admin.models import AuditEntry
from fieldhouse.branches.models import BranchUpdate
from tests.support.admin import read_errors, read_input_value, read_text

SKIPPED_LOCAL_TIME = "2027-03-14T02:30"


@pytest.fixture
def form_data(branch):
    return {"branch_id": str(branch.id), "title": "Pool closed", "body": "Until Friday."}


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))


async def test_saved_form_leads_to_the_record_with_a_message(admin_client, form_data):
    response = await admin_client.submit_form(
        "/admin/updates/new", form_data, follow_redirects=True
    )

    assert "Update saved. Updates Pool closed" in read_text(response)


async def test_change_is_audited_with_its_admin_record_and_branch(
    session, admin_client, admin_account, branch, form_data
):
    await admin_client.submit_form("/admin/updates/new", form_data)

    entry = (await session.scalars(select(AuditEntry))).one()
    assert (entry.account_id, entry.branch_id) == (admin_account.id, branch.id)
    assert (entry.action, entry.record_label) == ("Post update", "Pool closed")


async def test_audit_entry_names_changed_fields_without_their_values(
    session, admin_client, branch, form_data
):
    update = await create_branch_update(session, branch, title="Pool closed")

    await admin_client.submit_form(
        f"/admin/updates/{update.id}/edit", form_data | {"posted_at": "2027-01-12T09:00"}
    )

    assert await session.scalar(select(AuditEntry.details)) == "Changed: Message"


async def test_refused_change_stores_neither_the_change_nor_an_audit_entry(
    session, admin_client, branch, form_data
):
    update = await create_branch_update(session, branch, title="Original")

    await admin_client.submit_form(
        f"/admin/updates/{update.id}/edit", form_data | {"posted_at": SKIPPED_LOCAL_TIME}
    )

    assert await session.scalar(select(BranchUpdate.title)) == "Original"
    assert await count_rows(session, AuditEntry) == 0


async def test_application_error_is_shown_on_the_form_with_the_input_kept(admin_client, form_data):
    response = await admin_client.submit_form(
        "/admin/updates/new", form_data | {"posted_at": SKIPPED_LOCAL_TIME}
    )

    assert read_errors(response) == [
        "The clocks skip this time for daylight saving. Choose another."
    ]
    assert read_input_value(response, "title") == "Pool closed"


async def test_form_submitted_twice_at_once_is_saved_once(session, admin_client, form_data):
    page = await admin_client.get("/admin/updates/new")
    form_data["submission_key"] = read_input_value(page, "submission_key")

    await asyncio.gather(
        admin_client.submit_form("/admin/updates/new", form_data),
        admin_client.submit_form("/admin/updates/new", form_data),
    )

    assert await count_rows(session, BranchUpdate) == 1


async def test_local_time_is_read_in_the_branch_timezone(session, admin_client, form_data):
    await admin_client.submit_form(
        "/admin/updates/new", form_data | {"posted_at": "2027-07-01T09:00"}
    )

    posted_at = await session.scalar(select(BranchUpdate.posted_at))
    assert posted_at == datetime(2027, 7, 1, 14, tzinfo=UTC)


async def test_delete_page_changes_nothing_until_it_is_submitted(session, admin_client, branch):
    update = await create_branch_update(session, branch)

    response = await admin_client.get(f"/admin/updates/{update.id}/delete")

    assert "This can't be undone." in read_text(response)
    assert await count_rows(session, BranchUpdate) == 1


async def test_delete_action_deletes_the_record(session, admin_client, branch):
    update = await create_branch_update(session, branch)

    await admin_client.submit_form(f"/admin/updates/{update.id}/delete")

    assert await count_rows(session, BranchUpdate) == 0


async def test_change_to_an_offering_waits_in_its_queue(session, admin_client, branch, monkeypatch):
    program = await create_program(session, branch)
    queue = Mock(wraps=form_page.wait_in_offering_queue)
    monkeypatch.setattr(form_page, "wait_in_offering_queue", queue)

    await admin_client.submit_form(f"/admin/programs/{program.id}/cancel")

    queue.assert_called_once_with(program.id)
