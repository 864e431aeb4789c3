"""An edit form that is saved after someone else has changed its record."""

import asyncio
from datetime import date

import pytest
from sqlalchemy import select

from dev.factories import catalog, rentals
from dev.factories.branches import create_branch_update, create_center
from dev.factories.closures import create_holiday
from dev.factories.forms import create_required_form
from dev.factories.incidents import create_incident
from dev.factories.pricing import create_aid_grant, create_promo_code
from dev.factories.staff_tasks import create_task
from fieldhouse.admin.core.views import RecordView
from fieldhouse.admin.models import AuditEntry
from fieldhouse.admin.registry import VIEWS
from tests.support.admin import read_input_value, read_text
from tests.support.form_values import read_form_values

ACTIONS = {
    (view.slug, action.slug): action
    for view in VIEWS
    if isinstance(view, RecordView)
    for action in view.actions
}
EDIT_FORMS = [slugs for slugs, action in ACTIONS.items() if action.is_edit]
# Forms whose initial data are defaults, not stored values, so they need no conflict check.
PREFILLED_FORMS = {
    ("classes", "duplicate"),
    ("events", "duplicate"),
    ("households", "add-charge"),
    ("households", "add-person"),
    ("households", "record-payment"),
    ("households", "start-billing"),
    ("incidents", "summary"),
    ("invoices", "record-payment"),
    ("invoices", "refund"),
    ("programs", "add-meetings"),
    ("programs", "duplicate"),
    ("programs", "repeat"),
    ("sessions", "cancel-class"),
    ("sessions", "substitute"),
}


@pytest.fixture
async def records(session, branch, staff, admin_account):
    """A record for each view that has an edit form."""
    program = await catalog.create_program(session, branch)
    space = await catalog.create_space(session, branch)
    await rentals.create_rental_terms(session, space)
    await rentals.create_extra(session, space, name="Chairs")
    return {
        "admins": admin_account,
        "branches": branch,
        "classes": await catalog.create_empty_series(session, branch),
        "events": await catalog.create_event(session, branch),
        "financial-aid": await create_aid_grant(session, staff.person.household),
        "forms": await create_required_form(session, program),
        "holidays": await create_holiday(session, branch, date(2027, 7, 4)),
        "households": staff.person.household,
        "incidents": await create_incident(session, staff),
        "legal-details": await create_center(session),
        "logins": staff,
        "membership-types": staff.person.household.membership_type,
        "people": staff.person,
        "program-groups": await catalog.create_program_group(session, branch),
        "programs": program,
        "promo-codes": await create_promo_code(session, branch),
        "sessions": (await catalog.create_class(session, branch)).occurrences[0],
        "spaces": space,
        "tasks": await create_task(session, staff, item_texts=["Mop", "Lock up"]),
        "updates": await create_branch_update(session, branch),
    }


@pytest.fixture
def client(global_admin_client):
    return global_admin_client


@pytest.fixture
def open_form(client, records):
    async def open_form(view_slug, action_slug="edit"):
        return await client.get(f"/admin/{view_slug}/{records[view_slug].id}/{action_slug}")

    return open_form


@pytest.fixture
def open_stale_form(client, open_form):
    """Return a function that opens a form and then saves `other_changes` from a second tab."""

    async def open_stale_form(view_slug, action_slug, other_changes):
        page = await open_form(view_slug, action_slug)
        response = await client.submit_page(await open_form(view_slug, action_slug), other_changes)
        assert response.status_code == 303
        return page

    return open_stale_form


def test_every_form_that_shows_stored_values_is_an_edit():
    with_initial_data = {
        slugs for slugs, action in ACTIONS.items() if "get_initial_data" in vars(action)
    }

    assert with_initial_data - set(EDIT_FORMS) == PREFILLED_FORMS


@pytest.mark.parametrize(("view_slug", "action_slug"), EDIT_FORMS)
async def test_stale_version_gets_409_and_a_form_that_can_be_saved(
    client, open_form, view_slug, action_slug
):
    page = await open_form(view_slug, action_slug)
    stale_version = int(read_input_value(page, "version")) - 1

    conflict = await client.submit_page(page, {"version": str(stale_version)})
    # An incident's follow-up needs `text`; the other forms ignore it.
    response = await client.submit_page(conflict, {"text": "Checked"})

    assert (conflict.status_code, response.status_code) == (409, 303)


@pytest.mark.parametrize(
    ("view_slug", "other_changes", "own_changes"),
    [
        ("programs", {"price_cents": ["95.00"]}, {"title": ["Winter League"]}),
        ("households", {"membership_status": ["on_hold"]}, {"name": ["Whitfield-Lee"]}),
        ("sessions", {"start_time": ["06:00"], "end_time": ["07:00"]}, {"instructor": ["Noor"]}),
    ],
)
async def test_edits_to_different_fields_are_both_saved(
    client, open_form, open_stale_form, view_slug, other_changes, own_changes
):
    page = await open_stale_form(view_slug, "edit", other_changes)

    await client.submit_page(await client.submit_page(page, own_changes))

    stored_values = read_form_values(await open_form(view_slug))
    assert stored_values.items() >= (other_changes | own_changes).items()


async def test_note_does_not_reopen_an_incident_that_was_closed(
    session, client, records, open_stale_form
):
    page = await open_stale_form("incidents", "follow-up", {"status": "closed"})

    await client.submit_page(await client.submit_page(page, {"text": "Called the parents."}))

    incident = records["incidents"]
    await session.refresh(incident, ["status", "notes"])
    assert incident.status == "closed"
    assert "Called the parents." in [note.text for note in incident.notes]


async def test_conflict_lists_only_what_the_other_person_changed(client, open_stale_form):
    page = await open_stale_form("households", "edit", {"membership_status": "on_hold"})

    conflict = await client.submit_page(page, {"name": "Whitfield-Lee"})

    assert (
        "again. Membership status They changed it to: On hold Theirs is kept Household name"
        in read_text(conflict)
    )


async def test_field_that_both_changed_keeps_the_typed_value_and_shows_the_other(
    client, open_stale_form
):
    page = await open_stale_form("programs", "edit", {"price_cents": "95"})

    conflict = await client.submit_page(page, {"price_cents": "70"})

    assert read_input_value(conflict, "price_cents") == "70.00"
    assert "Price They changed it to: 95.00 Yours replaces theirs" in read_text(conflict)


async def test_conflict_is_not_audited(session, client, open_stale_form):
    page = await open_stale_form("updates", "edit", {"title": "Pool closed"})

    await client.submit_page(page, {"body": "Until Friday."})

    assert (await session.scalars(select(AuditEntry.details))).all() == ["Changed: Title"]


async def test_rows_that_both_added_are_combined(client, open_stale_form):
    page = await open_stale_form(
        "spaces", "extras", {"extras-1-name": "Nets", "extras-1-price_cents": "5"}
    )

    conflict = await client.submit_page(
        page, {"extras-1-name": "Tables", "extras-1-price_cents": "9"}
    )

    names = [
        value for name, [value, *_] in read_form_values(conflict).items() if name.endswith("-name")
    ]
    assert names == ["Chairs", "Nets", "Tables"]


async def test_line_that_the_other_person_removed_stays_removed(client, open_stale_form):
    page = await open_stale_form("tasks", "edit", {"items": "Lock up"})

    conflict = await client.submit_page(page, {"items": "Mop\nLock up\nSet the alarm"})

    assert read_form_values(conflict)["items"] == ["Lock up\nSet the alarm"]


async def test_checkboxes_that_each_person_cleared_stay_cleared(client, open_form, open_stale_form):
    first, second, *others = read_form_values(await open_form("branches"))["features"]
    page = await open_stale_form("branches", "edit", {"features": [second, *others]})

    conflict = await client.submit_page(page, {"features": [first, *others]})

    assert read_form_values(conflict)["features"] == others


async def test_form_is_still_stale_after_a_validation_error(client, open_stale_form):
    page = await open_stale_form("programs", "edit", {"price_cents": "95"})
    invalid_page = await client.submit_page(page, {"title": ""})

    response = await client.submit_page(invalid_page, {"title": "Winter League"})

    assert response.status_code == 409


async def test_request_without_a_version_is_unconditional(client, open_stale_form):
    page = await open_stale_form("programs", "edit", {"price_cents": "95"})

    response = await client.submit_page(page, {"version": []})

    assert response.status_code == 303


@pytest.mark.parametrize(
    ("view_slug", "action_slug", "field_name"),
    [
        ("forms", "edit", "title"),
        ("people", "edit", "first_name"),
        ("programs", "edit", "title"),
        ("sessions", "edit", "instructor"),
        ("spaces", "extras", "extras-0-name"),
    ],
)
async def test_only_one_of_two_simultaneous_edits_is_saved(
    client, open_form, view_slug, action_slug, field_name
):
    first_page = await open_form(view_slug, action_slug)
    second_page = await open_form(view_slug, action_slug)

    responses = await asyncio.gather(
        client.submit_page(first_page, {field_name: "First"}),
        client.submit_page(second_page, {field_name: "Second"}),
    )

    assert {response.status_code for response in responses} == {303, 409}


async def test_staff_whom_the_other_person_assigned_stay_assigned(client, open_stale_form, staff):
    page = await open_stale_form("sessions", "assign-staff", {"staff_user_ids": [str(staff.id)]})

    conflict = await client.submit_page(page, {})

    assert read_form_values(conflict)["staff_user_ids"] == [str(staff.id)]


async def test_form_that_the_other_person_unlinked_is_a_conflict(client, open_stale_form):
    page = await open_stale_form("programs", "edit", {"form_ids": []})

    conflict = await client.submit_page(page, {})

    assert (conflict.status_code, read_form_values(conflict).get("form_ids", [])) == (409, [])
