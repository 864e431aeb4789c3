"""Notifications to the assignee of a task, whose branch must be loaded."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.staff_tasks.models import Task


async def notify_assigned(
    session: AsyncSession, task: Task, previous_assignee_id: UUID | None
) -> None:
    title = _("New task: {title}", title=task.title)
    body = _("Due {time}", time=format_date_time(task.due_at, task.branch.timezone))
    notices = [_build_notice(task.assignee_id, title, body, f"tasks/{task.id}")]
    if previous_assignee_id is not None:
        title = _("Task reassigned: {title}", title=task.title)
        body = _("Someone else will take care of it.")
        notices.append(_build_notice(previous_assignee_id, title, body, "tasks"))
    await send_notices(session, notices)


async def notify_due_time_changed(
    session: AsyncSession, task: Task, previous_due_at: datetime
) -> None:
    title = _("New due date: {title}", title=task.title)
    body = _(
        "Due {time} (was {previous})",
        time=format_date_time(task.due_at, task.branch.timezone),
        previous=format_date_time(previous_due_at, task.branch.timezone),
    )
    await send_notices(session, [_build_notice(task.assignee_id, title, body, f"tasks/{task.id}")])


def _build_notice(user_id: UUID, title: LazyText, body: LazyText, target: str) -> Notice:
    return Notice(
        type=NotificationType.TASK_ASSIGNED,
        audience=Audience(user_ids=[user_id]),
        title=title,
        body=body,
        target=target,
    )
