"""Completion of tasks and their items. Each function sets a state, so a retry changes nothing."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.staff_tasks.models import Task, TaskStatus


def set_task_status(task: Task, status: TaskStatus) -> None:
    if task.status is status:
        return
    task.status = status
    task.completed_at = get_current_time() if status is TaskStatus.DONE else None


async def set_item_done(
    session: AsyncSession,
    task: Task,
    *,
    item_id: UUID,
    is_done: bool,
    expected_version: int | None = None,
) -> None:
    await lock_for_edit(session, task)
    item = next((item for item in task.items if item.id == item_id), None)
    if item is None:
        raise NotFoundError
    if task.status is TaskStatus.DONE:
        raise ConflictError("task_done", _("This task is complete. Reopen it to change its list."))
    await lock_for_edit(session, item, expected_version)
    item.is_done = is_done
