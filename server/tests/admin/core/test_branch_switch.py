"""A click on a branch chip after typing, which forms.js sends as a POST."""

import pytest
from sqlalchemy import select

from dev.factories.staff_tasks import create_task
from dev.factories.users import create_staff_user
from fieldhouse.staff_tasks.models import Task
from tests.support.admin import read_errors, read_form_values, read_option_values


async def switch_branch(client, page, branch, changes=None):
    values = read_form_values(page) | (changes or {}) | {"switch_branch": ""}
    return await client.post(page.url.copy_set_param("branch", str(branch.id)), data=values)


@pytest.mark.parametrize(
    ("view_slug", "field_name"),
    [
        ("messages", "body"),
        ("tasks", "title"),
        ("programs", "description"),
        ("classes", "description"),
        ("promo-codes", "code"),
    ],
)
async def test_input_is_shown_again_without_validation(
    global_admin_client, branch, other_branch, view_slug, field_name
):
    page = await global_admin_client.get(f"/admin/{view_slug}/new?branch={branch.id}")

    response = await switch_branch(global_admin_client, page, other_branch, {field_name: "TYPED"})

    assert read_form_values(response)[field_name] == ["TYPED"]
    assert read_errors(response) == []


async def test_form_offers_the_choices_of_the_new_branch(global_admin_client, branch, other_branch):
    page = await global_admin_client.get(f"/admin/messages/new?branch={branch.id}")

    response = await switch_branch(global_admin_client, page, other_branch)

    assert read_option_values(response) == [f"branch:{other_branch.id}"]


async def test_next_form_opens_at_the_new_branch(global_admin_client, branch, other_branch):
    page = await global_admin_client.get(f"/admin/messages/new?branch={other_branch.id}")
    await switch_branch(global_admin_client, page, branch)

    response = await global_admin_client.get("/admin/tasks/new", follow_redirects=True)

    assert response.url.params["branch"] == str(branch.id)


async def test_branch_outside_the_admins_scope_is_not_found(admin_client, other_branch):
    page = await admin_client.get("/admin/messages/new")

    response = await switch_branch(admin_client, page, other_branch)

    assert response.status_code == 404


async def test_valid_input_is_not_saved(session, global_admin_client, other_branch, staff):
    task = await create_task(session, staff, title="Sweep")
    page = await global_admin_client.get(f"/admin/tasks/{task.id}/edit")

    await switch_branch(global_admin_client, page, other_branch, {"title": "Mop"})

    assert await session.scalar(select(Task.title)) == "Sweep"


async def test_edit_saves_its_earlier_input_without_a_conflict(
    session, global_admin_client, other_branch, staff
):
    other_staff = await create_staff_user(session, other_branch)
    task = await create_task(session, staff, title="Sweep")
    page = await global_admin_client.get(f"/admin/tasks/{task.id}/edit")
    page = await switch_branch(global_admin_client, page, other_branch, {"title": "Mop"})

    await global_admin_client.submit_page(page, {"assignee_id": str(other_staff.id)})

    rows = await session.execute(select(Task.title, Task.branch_id))
    assert rows.all() == [("Mop", other_branch.id)]


async def test_edit_detects_a_change_from_before_the_switch(
    session, global_admin_client, other_branch, staff
):
    task = await create_task(session, staff, title="Sweep")
    page = await global_admin_client.get(f"/admin/tasks/{task.id}/edit")
    task.title = "Dust"
    page = await switch_branch(global_admin_client, page, other_branch)

    response = await global_admin_client.submit_page(page)

    assert response.status_code == 409
