"""Completion of tasks and their items. Each function sets a state, so a retry changes nothing."""

from uuid import UUID

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, NotFoundError
from fieldhouse.core.i18n import _
from fieldhouse.staff_tasks.models import Task, TaskStatus


def set_task_status(task: Task, status: TaskStatus) -> None:
    if task.status is status:
        return
    task.status = status
    task.completed_at = get_current_time() if status is TaskStatus.DONE else None


def set_item_done(task: Task, *, item_id: UUID, is_done: bool) -> None:
    item = next((item for item in task.items if item.id == item_id), None)
    if item is None:
        raise NotFoundError
    if task.status is TaskStatus.DONE:
        raise ConflictError("task_done", _("This task is complete. Reopen it to change its list."))
    item.is_done = is_done
