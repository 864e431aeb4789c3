from datetime import UTC, datetime

import pytest
from sqlalchemy import select, update

from dev.factories.staff_tasks import create_task
from dev.factories.users import create_staff_user
from fieldhouse.notifications.models import Notification
from fieldhouse.staff_tasks.models import Task, TaskItem
from tests.support.admin import read_errors, read_form_values, read_option_values, read_text


@pytest.fixture
async def assignee(session, branch):
    return await create_staff_user(session, branch)


@pytest.fixture
def form_data(assignee):
    return {
        "title": "Check the pool",
        "assignee_id": str(assignee.id),
        "due_at": "2027-01-13T17:00",
        "items": "Test chlorine\r\n\r\n Count floats ",
    }


async def test_each_line_becomes_a_to_do_item(session, admin_client, form_data):
    await admin_client.submit_form("/admin/tasks/new", form_data)

    texts = await session.scalars(select(TaskItem.text).order_by(TaskItem.index))
    assert texts.all() == ["Test chlorine", "Count floats"]


async def test_task_is_due_in_the_timezone_of_the_assignees_branch(
    session, admin_client, form_data
):
    await admin_client.submit_form("/admin/tasks/new", form_data)

    assert await session.scalar(select(Task.due_at)) == datetime(2027, 1, 13, 23, tzinfo=UTC)


async def test_assignee_is_notified(session, admin_client, assignee, form_data):
    await admin_client.submit_form("/admin/tasks/new", form_data)

    result = await session.execute(select(Notification.user_id, Notification.title))
    assert result.one() == (assignee.id, "New task: Check the pool")


async def test_edit_keeps_the_state_of_unchanged_items(session, admin_client, form_data):
    await admin_client.submit_form("/admin/tasks/new", form_data)
    await session.execute(update(TaskItem).values(is_done=True))
    task_id = await session.scalar(select(Task.id))

    response = await admin_client.submit_form(
        f"/admin/tasks/{task_id}/edit",
        form_data | {"items": "Test chlorine\nLock the gate"},
        follow_redirects=True,
    )

    assert "Test chlorine Done Lock the gate To do" in read_text(response)


async def test_task_cannot_be_assigned_to_other_branch_staff(
    session, admin_client, other_branch, form_data
):
    other_staff = await create_staff_user(session, other_branch)

    response = await admin_client.submit_form(
        "/admin/tasks/new", form_data | {"assignee_id": str(other_staff.id)}
    )

    assert read_errors(response) == ["Not a valid choice."]


async def test_form_offers_only_the_staff_of_the_selected_branch(
    session, global_admin_client, other_branch, assignee
):
    other_staff = await create_staff_user(session, other_branch)

    page = await global_admin_client.get(f"/admin/tasks/new?branch={other_branch.id}")

    assert read_option_values(page) == [str(other_staff.id)]


async def test_edit_opens_at_the_branch_of_the_task(
    session, global_admin_client, other_branch, assignee
):
    await create_staff_user(session, other_branch)
    task = await create_task(session, assignee)

    page = await global_admin_client.get(f"/admin/tasks/{task.id}/edit")

    assert read_option_values(page) == [str(assignee.id)]


async def test_edit_at_another_branch_keeps_the_assignee_selected(
    session, global_admin_client, other_branch, assignee
):
    await create_staff_user(session, other_branch)
    task = await create_task(session, assignee)

    page = await global_admin_client.get(f"/admin/tasks/{task.id}/edit?branch={other_branch.id}")

    assert read_form_values(page)["assignee_id"] == [str(assignee.id)]


async def test_task_can_be_reassigned_to_staff_of_another_branch(
    session, global_admin_client, other_branch, assignee
):
    other_staff = await create_staff_user(session, other_branch)
    task = await create_task(session, assignee)
    page = await global_admin_client.get(f"/admin/tasks/{task.id}/edit?branch={other_branch.id}")

    await global_admin_client.submit_page(page, {"assignee_id": str(other_staff.id)})

    assert await session.scalar(select(Task.branch_id)) == other_branch.id
