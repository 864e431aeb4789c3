from datetime import UTC, datetime

import pytest
from sqlalchemy import select, update

from dev.factories.users import create_staff_user
from fieldhouse.notifications.models import Notification
from fieldhouse.staff_tasks.models import Task, TaskItem
from tests.support.admin import read_errors, read_text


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
