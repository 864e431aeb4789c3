"""Creation and editing of tasks by a branch."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.models import Role, User
from fieldhouse.branches.models import Branch
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.staff_tasks.models import Task, TaskItem, TaskStatus
from fieldhouse.staff_tasks.notifications import notify_assigned, notify_due_time_changed
from fieldhouse.staff_tasks.progress import set_task_status

MAX_ITEM_COUNT = 50


@dataclass(frozen=True, kw_only=True)
class TaskDetails:
    assignee_id: UUID
    title: str
    due_at: datetime
    description: str = ""
    item_texts: Sequence[str] = ()


async def assign_task(session: AsyncSession, *, details: TaskDetails) -> Task:
    """Create a task in its assignee's staff branch and notify the assignee."""
    task = Task(items=[])
    await _apply_details(session, task, details)
    return task


async def update_task(session: AsyncSession, *, task: Task, details: TaskDetails) -> None:
    """Edit `task`. Unchanged items keep their state, but a reassigned Done task restarts."""
    await lock_for_edit(session, task)
    await session.refresh(task, ["items"])
    if [item.text for item in task.items] != list(details.item_texts):
        task.increment_version()
    await _apply_details(session, task, details)


async def _apply_details(session: AsyncSession, task: Task, details: TaskDetails) -> None:
    if len(details.item_texts) > MAX_ITEM_COUNT:
        raise InvalidInputError(
            {"items": _("A task can have up to {count} to-do items.", count=MAX_ITEM_COUNT)}
        )
    branch = await _get_assignee_branch(session, details.assignee_id)
    previous_assignee_id, previous_due_at = task.assignee_id, task.due_at
    task.branch = branch
    task.assignee_id = details.assignee_id
    task.title = details.title
    task.description = details.description
    task.due_at = details.due_at
    task.items = _merge_items(task.items, details.item_texts)
    if task.assignee_id != previous_assignee_id and task.status is TaskStatus.DONE:
        _restart_task(task)
    session.add(task)
    await session.flush()
    if task.assignee_id != previous_assignee_id:
        await notify_assigned(session, task, previous_assignee_id)
    elif task.due_at != previous_due_at:
        await notify_due_time_changed(session, task, previous_due_at)


def _restart_task(task: Task) -> None:
    set_task_status(task, TaskStatus.OPEN)
    for item in task.items:
        item.is_done = False


async def _get_assignee_branch(session: AsyncSession, assignee_id: UUID) -> Branch:
    branch = await session.scalar(
        select(Branch)
        .join(User, User.staff_branch_id == Branch.id)
        .where(User.id == assignee_id, User.roles.overlap([Role.STAFF, Role.VOLUNTEER]))
    )
    if branch is None:
        raise InvalidInputError({"assigneeId": _("Choose a staff member or a volunteer.")})
    return branch


def _merge_items(current_items: Sequence[TaskItem], texts: Sequence[str]) -> list[TaskItem]:
    """Reuse the items whose text is unchanged. Items with equal text are reused in order."""
    unused_items: defaultdict[str, list[TaskItem]] = defaultdict(list)
    for item in current_items:
        unused_items[item.text].append(item)
    items = [
        unused_items[text].pop(0) if unused_items[text] else TaskItem(text=text) for text in texts
    ]
    for index, item in enumerate(items):
        item.index = index
    return items
