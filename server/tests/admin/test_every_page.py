"""Checks of every page and form that links lead to."""

from datetime import date

import pytest
from sqlalchemy import Text, update

from dev.factories.admin import create_admin
from dev.factories.catalog import create_class, create_empty_series, create_event
from dev.factories.closures import create_holiday
from dev.factories.pricing import create_aid_grant
from dev.factories.records import insert_record
from dev.factories.rentals import create_closure, create_rental_request
from fieldhouse.admin.models import AdminRole, AuditEntry
from fieldhouse.admin.registry import VIEWS
from fieldhouse.core.database import Base
from fieldhouse.privacy.models import DeletionRequest
from tests.support.crawler import crawl_pages, list_forms
from tests.support.rentals import get_local_time
from tests.support.sample_records import create_branch_records, create_household_records

MARKUP = "\"'><injected>\n"
FREE_TEXT_COLUMN_SUFFIXES = (
    "body",
    "conditions",
    "description",
    "instructor",
    "involved",
    "location",
    "name",
    "note",
    "purpose",
    "reason",
    "text",
    "title",
    "vaccine",
)
EXTREME_VALUES_BY_INPUT_TYPE = {
    "date": ["9999-12-31", "2100-12-31"],
    "datetime-local": ["9999-12-31T23:59", "2100-12-31T23:59"],
    "number": [str(10**30)],
}
UNSTORABLE_TEXTS = ["a\x00b"]
# Without a submission key, each POST counts as a new submission.
PROTOCOL_FIELDS = {"csrf_token", "submission_key"}


@pytest.fixture
async def records(session, settings, gateway, branch, staff, global_admin_account):
    records = await create_branch_records(session, settings, branch, assignees=[staff])
    records |= await create_household_records(session, settings, gateway, staff, records)
    await create_rental_request(
        session, records["space"], staff, get_local_time(14), card=records["card"]
    )
    await create_closure(session, records["space"], get_local_time(8), get_local_time(9))
    await create_holiday(session, branch, date(2027, 7, 4))
    await create_event(session, branch, is_draft=True)
    await create_class(session, branch, series_id=(await create_empty_series(session, branch)).id)
    await insert_record(session, DeletionRequest, {"user": records["adult_user"], "branch": branch})
    await create_aid_grant(session, staff.person.household)
    call_list = {"action": "Cancel class", "unreached_person_ids": [staff.person_id]}
    await insert_record(session, AuditEntry, call_list | {"account": global_admin_account})
    return records


@pytest.fixture
async def pages(session, global_admin_client, records):
    """Every page, with MARKUP at the end of all free text."""
    for table in Base.metadata.tables.values():
        for column in table.columns:
            if isinstance(column.type, Text) and column.name.endswith(FREE_TEXT_COLUMN_SUFFIXES):
                await session.execute(update(table).values({column: column + MARKUP}))
    pages = await crawl_pages(global_admin_client)
    crawled_slugs = {page.url.path.split("/")[2] for page in pages}
    assert crawled_slugs >= {view.slug for view in VIEWS if view.group}
    return pages


async def submit_form(client, form, overrides):
    values = {name: form.values[name] for name in form.values.keys() - PROTOCOL_FIELDS} | overrides
    if form.method == "GET":
        return await client.get(form.url, params=values)
    return await client.submit_form(form.url, values)


async def test_markup_in_any_record_stays_text_on_every_page(pages):
    assert [page.url.path for page in pages if "<injected>" in page.text] == []
    assert any("&lt;injected&gt;" in page.text for page in pages)


async def test_extreme_value_in_any_form_field_causes_no_server_error(global_admin_client, pages):
    responses = {
        (form.url.path, name, value): await submit_form(global_admin_client, form, {name: value})
        for page in pages
        for form in list_forms(page)
        for name, input_type in form.input_types.items()
        if name not in PROTOCOL_FIELDS
        for value in EXTREME_VALUES_BY_INPUT_TYPE.get(input_type, UNSTORABLE_TEXTS)
    }

    assert [case for case, response in responses.items() if response.is_server_error] == []
    assert (await global_admin_client.get("/admin/")).status_code == 200


@pytest.mark.parametrize(
    "role", [AdminRole.FRONT_DESK, AdminRole.PROGRAM_MANAGER, AdminRole.FINANCE]
)
async def test_no_link_leads_to_a_forbidden_page(session, create_admin_client, records, role):
    client = await create_admin_client(await create_admin(session, role=role))

    pages = await crawl_pages(client)

    assert [page.url.path for page in pages if page.status_code == 403] == []
