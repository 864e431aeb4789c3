from datetime import timedelta

import pytest

from dev.factories.staff_tasks import create_task
from tests.support.errors import get_error


@pytest.fixture
async def task(session, staff):
    return await create_task(session, staff, item_texts=["Front desk", "Pool office"])


async def list_titles(client, **params):
    return [task["title"] for task in (await client.get("/tasks", params=params)).json()["items"]]


async def patch_status(client, task, status):
    return (await client.patch(f"/tasks/{task.id}", json={"status": status})).json()


async def patch_item(client, task, item):
    return await client.patch(f"/tasks/{task.id}/items/{item.id}", json={"done": True})


async def test_open_tasks_are_ordered_by_due_date(session, staff_client, staff):
    await create_task(session, staff, title="Later", due_in=timedelta(days=2))
    await create_task(session, staff, title="Earlier", due_in=timedelta(days=-1))

    assert await list_titles(staff_client) == ["Earlier", "Later"]


async def test_list_omits_other_users_tasks(volunteer_client, task):
    assert await list_titles(volunteer_client) == []


async def test_list_executes_two_statements(session, staff_client, staff, task, record_statements):
    await create_task(session, staff, item_texts=["Main Gym"])

    with record_statements() as statements:
        await list_titles(staff_client)

    assert len(statements) == 2


@pytest.mark.parametrize(("seconds_past_due", "expected"), [(0, False), (1, True)])
async def test_task_is_overdue_after_its_due_time(
    staff_client, task, clock, seconds_past_due, expected
):
    clock.move_to(task.due_at + timedelta(seconds=seconds_past_due))

    response = await staff_client.get(f"/tasks/{task.id}")

    assert response.json()["isOverdue"] is expected


async def test_completed_task_is_not_overdue(staff_client, task, clock):
    clock.shift(timedelta(days=2))

    assert (await patch_status(staff_client, task, "done"))["isOverdue"] is False


async def test_completing_moves_the_task_to_the_done_list(staff_client, task):
    await patch_status(staff_client, task, "done")

    assert await list_titles(staff_client) == []
    assert await list_titles(staff_client, status="done") == [task.title]


async def test_completing_twice_keeps_the_first_time(staff_client, task, clock):
    await patch_status(staff_client, task, "done")
    clock.shift(timedelta(hours=1))

    result = await patch_status(staff_client, task, "done")

    assert result["completedAt"] == "2027-01-12T15:00:00Z"


async def test_reopening_clears_the_completion_time(staff_client, task):
    await patch_status(staff_client, task, "done")

    result = await patch_status(staff_client, task, "open")

    assert (result["status"], result["completedAt"]) == ("open", None)


async def test_item_update_changes_only_that_item(staff_client, task):
    await patch_item(staff_client, task, task.items[1])

    response = await staff_client.get(f"/tasks/{task.id}")

    assert [item["done"] for item in response.json()["items"]] == [False, True]


async def test_items_of_a_completed_task_are_read_only(staff_client, task):
    await patch_status(staff_client, task, "done")

    response = await patch_item(staff_client, task, task.items[0])

    assert get_error(response) == (409, "task_done")


async def test_item_of_another_task_returns_404(session, staff_client, task, volunteer):
    other_task = await create_task(session, volunteer, item_texts=["Goggles"])

    response = await patch_item(staff_client, task, other_task.items[0])

    assert response.status_code == 404
