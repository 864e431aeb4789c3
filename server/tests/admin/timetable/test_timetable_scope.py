from datetime import timedelta

import pytest

from dev.factories.catalog import (
    create_class,
    create_empty_series,
    create_event,
    create_program,
    create_space,
)
from dev.factories.closures import create_holiday
from dev.factories.forms import create_form
from dev.factories.rentals import create_closure, create_rental_terms
from dev.factories.uploads import create_upload
from dev.factories.users import create_staff_user
from fieldhouse.core.clock import get_current_time
from tests.support.timetable import PROGRAM_FORM

RECORD_NAMES_BY_SLUG = {
    "programs": "program",
    "events": "event",
    "classes": "series",
    "sessions": "class_date",
    "forms": "form",
    "closures": "closure",
    "holidays": "holiday",
    "spaces": "space",
}
READ_PATHS = [
    *(f"/admin/{slug}/details/{{{name}}}" for slug, name in RECORD_NAMES_BY_SLUG.items()),
    "/admin/programs/{program}/files/photo",
]
ACTION_PATHS = [
    "/admin/programs/{program}/edit",
    "/admin/programs/{program}/add-meetings",
    "/admin/programs/{program}/artwork",
    "/admin/programs/{program}/upload-photo",
    "/admin/programs/{program}/remove-photo",
    "/admin/programs/{program}/cancel",
    "/admin/events/{event}/edit",
    "/admin/events/{event}/cancel",
    "/admin/classes/{series}/edit",
    "/admin/classes/{series}/extend",
    "/admin/sessions/{class_date}/edit",
    "/admin/sessions/{class_date}/assign-staff",
    "/admin/sessions/{class_date}/cancel-class",
    "/admin/sessions/{meeting}/cancel-meeting",
    "/admin/sessions/{class_date}/substitute",
    "/admin/programs/{program}/duplicate",
    "/admin/programs/{program}/repeat",
    "/admin/programs/{program}/repeat-times",
    "/admin/closures/{closure}/delete",
    "/admin/holidays/{holiday}/edit",
    "/admin/forms/{form}/edit",
    "/admin/spaces/{space}/edit",
    "/admin/spaces/{space}/rental-terms",
    "/admin/spaces/{space}/hours",
    "/admin/spaces/{space}/extras",
    "/admin/spaces/{space}/delete",
]


@pytest.fixture
async def foreign_ids(session, settings, other_branch):
    """The ids of one record of each kind in `other_branch`."""
    user = await create_staff_user(session, other_branch)
    photo = await create_upload(session, settings, user)
    program = await create_program(session, other_branch, photo_id=photo.id)
    space = await create_space(session, other_branch)
    await create_rental_terms(session, space)
    series = await create_empty_series(session, other_branch)
    offering = await create_class(session, other_branch, series_id=series.id, space=space)
    now = get_current_time()
    return {
        "user": str(user.id),
        "program": str(program.id),
        "meeting": str(program.occurrences[0].id),
        "event": str((await create_event(session, other_branch)).id),
        "series": str(series.id),
        "class_date": str(offering.occurrences[0].id),
        "form": str((await create_form(session, other_branch)).id),
        "space": str(space.id),
        "holiday": str((await create_holiday(session, other_branch, now.date())).id),
        "closure": str((await create_closure(session, space, now, now + timedelta(days=2))).id),
    }


@pytest.mark.parametrize(("slug", "name"), RECORD_NAMES_BY_SLUG.items())
async def test_list_omits_other_branch(
    admin_client, global_admin_client, other_branch, foreign_ids, slug, name
):
    path = f"/admin/{slug}/list?branch={other_branch.id}"

    assert foreign_ids[name] in (await global_admin_client.get(path)).text
    assert foreign_ids[name] not in (await admin_client.get(path)).text


@pytest.mark.parametrize("path_template", READ_PATHS + ACTION_PATHS)
async def test_page_of_other_branch_is_not_found(
    admin_client, global_admin_client, foreign_ids, path_template
):
    path = path_template.format(**foreign_ids)

    assert (await global_admin_client.get(path)).status_code == 200
    assert (await admin_client.get(path)).status_code == 404


@pytest.mark.parametrize("path_template", ACTION_PATHS)
async def test_change_in_other_branch_is_not_found(admin_client, foreign_ids, path_template):
    response = await admin_client.submit_form(path_template.format(**foreign_ids), PROGRAM_FORM)

    assert response.status_code == 404


@pytest.mark.parametrize("slug", ["programs", "classes", "events"])
async def test_offering_cannot_be_added_to_other_branch(admin_client, other_branch, slug):
    path = f"/admin/{slug}/new?branch={other_branch.id}"

    assert (await admin_client.submit_form(path, PROGRAM_FORM)).status_code == 404


@pytest.mark.parametrize(
    ("slug", "data"),
    [("spaces", {"name": "Gym", "type": "gym"}), ("forms", {"title": "Waiver", "body": "I agree"})],
)
async def test_other_branch_is_not_a_choice(admin_client, other_branch, slug, data):
    response = await admin_client.submit_form(
        f"/admin/{slug}/new", data | {"branch_id": str(other_branch.id)}
    )

    assert response.status_code == 422


@pytest.mark.parametrize("name", ["space", "form", "user"])
async def test_form_does_not_offer_records_of_other_branch(admin_client, foreign_ids, name):
    assert foreign_ids[name] not in (await admin_client.get("/admin/programs/new")).text


@pytest.mark.parametrize(
    ("field", "name"), [("space_id", "space"), ("form_ids", "form"), ("staff_user_ids", "user")]
)
async def test_form_refuses_records_of_other_branch(admin_client, foreign_ids, field, name):
    response = await admin_client.submit_form(
        "/admin/programs/new", PROGRAM_FORM | {field: foreign_ids[name]}
    )

    assert response.status_code == 422


@pytest.mark.parametrize("path", ["calendar", "closures/new", "drafts", "drafts/delete", "seasons"])
async def test_branch_page_of_other_branch_is_not_found(admin_client, other_branch, path):
    assert (await admin_client.get(f"/admin/{path}?branch={other_branch.id}")).status_code == 404
