from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.factories.catalog import create_class, create_offering, create_program
from dev.factories.registrations import create_registration
from fieldhouse.admin.models import AuditEntry
from fieldhouse.catalog.models import Category, Occurrence, Offering, OfferingKind, StaffAssignment
from tests.support.admin import read_errors, read_input_value, read_text
from tests.support.timetable import (
    CLASS_FORM,
    get_record_id,
    list_local_times,
    list_occurrence_values,
)

SECOND_SESSION_FORM = CLASS_FORM | {"day": "2027-01-20", "scope": "single"}


@pytest.fixture
async def series_id(admin_client):
    return get_record_id(await admin_client.submit_form("/admin/classes/new", CLASS_FORM))


@pytest.fixture
async def second_occurrence_url(session, series_id):
    occurrence_ids = await list_occurrence_values(session, Occurrence.id)
    return f"/admin/sessions/{occurrence_ids[1]}"


async def test_new_class_has_an_offering_for_each_date(session, series_id):
    assert len(set(await list_occurrence_values(session, Offering.id))) == 3


async def test_extension_adds_the_later_dates(session, admin_client, branch, series_id):
    await admin_client.submit_form(
        f"/admin/classes/{series_id}/extend", {"last_date": "2027-02-10"}
    )

    assert (await list_local_times(session, branch))[3:] == ["02-03 09:00", "02-10 09:00"]


async def test_extension_must_pass_the_last_date(admin_client, series_id):
    response = await admin_client.submit_form(
        f"/admin/classes/{series_id}/extend", {"last_date": "2027-01-27"}
    )

    assert read_errors(response) == ["Choose Jan 28 or a later date."]


async def test_edit_renames_every_date(session, admin_client, series_id):
    await admin_client.submit_form(
        f"/admin/classes/{series_id}/edit", CLASS_FORM | {"title": "Aqua Power"}
    )

    assert await list_occurrence_values(session, Offering.title) == ["Aqua Power"] * 3


async def test_occurrence_form_shows_the_branch_time(admin_client, second_occurrence_url):
    response = await admin_client.get(f"{second_occurrence_url}/edit")

    assert read_input_value(response, "start_time") == "09:00"


@pytest.mark.parametrize(
    ("scope", "expected"), [("single", [None, "Sam", None]), ("following", [None, "Sam", "Sam"])]
)
async def test_substitute_applies_to_the_chosen_scope(
    session, admin_client, second_occurrence_url, scope, expected
):
    changes = {"instructor": "Sam", "scope": scope}

    await admin_client.submit_form(f"{second_occurrence_url}/edit", SECOND_SESSION_FORM | changes)

    assert await list_occurrence_values(session, Occurrence.instructor) == expected


async def test_refused_change_is_shown_on_the_form(admin_client, second_occurrence_url):
    changes = {"day": "2027-01-21", "scope": "following"}

    response = await admin_client.submit_form(
        f"{second_occurrence_url}/edit", SECOND_SESSION_FORM | changes
    )

    assert read_errors(response) == ["Only one session at a time can move to another date."]


@pytest.mark.parametrize(
    ("scope", "expected"),
    [("single", ["01-13 09:00", "01-27 09:00"]), ("following", ["01-13 09:00"])],
)
async def test_cancellation_applies_to_the_chosen_scope(
    session, admin_client, branch, second_occurrence_url, scope, expected
):
    await admin_client.submit_form(f"{second_occurrence_url}/cancel-class", {"scope": scope})

    assert await list_local_times(session, branch) == expected


async def test_audit_entry_names_the_class_and_its_dates(
    session, admin_client, second_occurrence_url
):
    await admin_client.submit_form(f"{second_occurrence_url}/cancel-class", {"scope": "following"})

    entry = await session.scalar(select(AuditEntry).filter_by(action="Cancel class"))
    expected = ("Aqua Fit", "Jan 20, 2027, 9:00 AM and all later dates")
    assert (entry.record_label, entry.details) == expected


async def test_staff_are_assigned_to_the_later_dates(
    session, admin_client, second_occurrence_url, volunteer
):
    data = {"staff_user_ids": [str(volunteer.id)], "scope": "following"}

    await admin_client.submit_form(f"{second_occurrence_url}/assign-staff", data)

    occurrence_ids = await list_occurrence_values(session, Occurrence.id)
    assigned_ids = await session.scalars(select(StaffAssignment.occurrence_id))
    assert set(assigned_ids) == set(occurrence_ids[1:])


async def test_program_cannot_be_cancelled_as_a_class(session, admin_client, branch):
    [occurrence] = (await create_program(session, branch)).occurrences

    response = await admin_client.submit_form(f"/admin/sessions/{occurrence.id}/cancel-class")

    assert response.status_code == 403


async def test_rental_cannot_be_changed_as_an_occurrence(session, admin_client, branch):
    rental = await create_offering(
        session, branch, kind=OfferingKind.RENTAL, title="Court 2", category=Category.SPORTS
    )

    response = await admin_client.get(f"/admin/sessions/{rental.occurrences[0].id}/edit")

    assert response.status_code == 403


async def test_occurrence_list_omits_ended_ones(session, admin_client, branch):
    await create_class(session, branch, title="Sunrise Yoga", starts_in=timedelta(hours=-2))

    assert "Sunrise Yoga" not in read_text(await admin_client.get("/admin/sessions/list"))


@pytest.mark.parametrize(
    ("first_date", "expected"),
    [("2027-01-04", True), ("2027-01-05", False), ("0001-01-01", True), ("soon", False)],
)
async def test_occurrence_list_starts_at_a_branch_date(
    session, admin_client, branch, first_date, expected
):
    # 8 PM on January 4 at the branch.
    await create_class(session, branch, start_times=[datetime(2027, 1, 5, 2, tzinfo=UTC)])

    response = await admin_client.get("/admin/sessions/list", params={"from": first_date})

    assert ("Power Cycle" in read_text(response)) is expected


@pytest.mark.parametrize("slug", ["sessions", "programs"])
async def test_statement_count_does_not_grow_with_the_list(
    session, admin_client, branch, record_statements, slug
):
    await create_program(session, branch)
    with record_statements() as expected:
        await admin_client.get(f"/admin/{slug}/list")
    await create_registration(session, await create_program(session, branch))

    with record_statements() as actual:
        await admin_client.get(f"/admin/{slug}/list")

    assert len(actual) == len(expected)


async def test_edit_waits_in_the_queue_of_every_date(
    session, admin_client, series_id, offering_queue_spy
):
    await admin_client.submit_form(f"/admin/classes/{series_id}/edit", CLASS_FORM)

    assert set(offering_queue_spy.call_args.args) == set(
        await list_occurrence_values(session, Offering.id)
    )


@pytest.mark.parametrize("action", ["edit", "assign-staff", "cancel-class"])
@pytest.mark.parametrize(("scope", "expected_count"), [("single", 1), ("following", 3)])
async def test_occurrence_action_waits_in_the_queue_of_each_locked_date(
    admin_client, second_occurrence_url, offering_queue_spy, action, scope, expected_count
):
    form_data = SECOND_SESSION_FORM | {"scope": scope, "reason": "Pool repairs"}

    await admin_client.submit_form(f"{second_occurrence_url}/{action}", form_data)

    assert len(offering_queue_spy.call_args.args) == expected_count
