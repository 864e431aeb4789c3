from dataclasses import replace
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from fieldhouse.core.errors import InvalidInputError
from fieldhouse.notifications.models import Notification
from fieldhouse.staff_tasks.assignment import (
    MAX_ITEM_COUNT,
    TaskDetails,
    assign_task,
    update_task,
)
from fieldhouse.staff_tasks.models import TaskStatus
from fieldhouse.staff_tasks.progress import set_task_status


@pytest.fixture
def details(staff):
    return TaskDetails(
        assignee_id=staff.id,
        title="Restock kits",
        due_at=datetime(2027, 1, 13, 23, tzinfo=UTC),
        item_texts=["Front desk", "Pool office"],
    )


async def list_notifications(session, user):
    columns = (Notification.title, Notification.body, Notification.target)
    return (await session.execute(select(*columns).filter_by(user_id=user.id))).all()


async def test_assignee_is_notified_with_the_local_due_time(session, staff, details):
    task = await assign_task(session, details=details)

    assert await list_notifications(session, staff) == [
        ("New task: Restock kits", "Due Wed, Jan 13 at 5:00 PM", f"tasks/{task.id}")
    ]


async def test_user_without_a_staff_role_cannot_be_assigned(session, head, branch, details):
    head.staff_branch_id = branch.id

    with pytest.raises(InvalidInputError) as error:
        await assign_task(session, details=replace(details, assignee_id=head.id))

    assert list(error.value.field_errors) == ["assigneeId"]


async def test_too_many_items_are_refused(session, details):
    item_texts = ["Kit"] * (MAX_ITEM_COUNT + 1)

    with pytest.raises(InvalidInputError) as error:
        await assign_task(session, details=replace(details, item_texts=item_texts))

    assert list(error.value.field_errors) == ["items"]


async def test_edit_keeps_the_state_of_unchanged_items(session, details):
    task = await assign_task(session, details=details)
    task.items[1].is_done = True
    await session.flush()

    await update_task(
        session, task=task, details=replace(details, item_texts=["Pool office", "Gym"])
    )

    await session.refresh(task, ["items"])
    items = [(item.text, item.is_done) for item in task.items]
    assert items == [("Pool office", True), ("Gym", False)]


async def test_edit_does_not_notify_the_same_assignee_again(session, staff, details):
    task = await assign_task(session, details=details)

    await update_task(session, task=task, details=replace(details, title="Restock all kits"))

    assert len(await list_notifications(session, staff)) == 1


async def test_reassignment_notifies_the_new_assignee(session, volunteer, details):
    task = await assign_task(session, details=details)

    await update_task(session, task=task, details=replace(details, assignee_id=volunteer.id))

    assert len(await list_notifications(session, volunteer)) == 1


async def test_changing_only_the_items_increments_the_version(session, details):
    task = await assign_task(session, details=details)

    await update_task(session, task=task, details=replace(details, item_texts=["Gym"]))

    assert task.version == 2


async def test_edit_keeps_the_state_of_identical_items(session, details):
    details = replace(details, item_texts=["Check kit", "Check kit"])
    task = await assign_task(session, details=details)
    task.items[0].is_done = True

    await update_task(session, task=task, details=replace(details, title="Check kits"))

    assert [item.is_done for item in task.items] == [True, False]


@pytest.fixture
async def completed_task(session, details):
    task = await assign_task(session, details=details)
    task.items[0].is_done = True
    set_task_status(task, TaskStatus.DONE)
    return task


async def test_reassigned_completed_task_starts_again(session, volunteer, details, completed_task):
    details = replace(details, assignee_id=volunteer.id)

    await update_task(session, task=completed_task, details=details)

    assert (completed_task.status, completed_task.items[0].is_done) == (TaskStatus.OPEN, False)


async def test_renamed_completed_task_stays_done(session, details, completed_task):
    await update_task(session, task=completed_task, details=replace(details, title="Check kits"))

    assert completed_task.status is TaskStatus.DONE
