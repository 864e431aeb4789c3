"""Reads of the caller's own tasks."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.principal import Principal
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.pagination import PagedStatement, PageQuery, RowPage
from fieldhouse.staff_tasks.models import Task, TaskStatus

_SELECT_OWN_TASKS = (
    select(Task)
    .where(Task.assignee_id == bindparam("user_id"))
    .options(joinedload(Task.branch), joinedload(Task.items))
)
_PAGED_TASKS_BY_STATUS = {
    status: PagedStatement(
        _SELECT_OWN_TASKS.where(Task.status == status),
        sort_key=(Task.due_at, Task.id),
        descending=status is TaskStatus.DONE,
    )
    for status in TaskStatus
}


async def fetch_task_page(
    session: AsyncSession, principal: Principal, *, status: TaskStatus, query: PageQuery
) -> RowPage:
    statement = _PAGED_TASKS_BY_STATUS[status]
    return await statement.fetch_page(session, query, user_id=principal.user_id)


async def count_open_tasks(session: AsyncSession, principal: Principal) -> tuple[int, int]:
    """Return the number of open tasks, and how many of them are overdue."""
    result = await session.execute(
        select(func.count(), func.count().filter(Task.due_at < get_current_time())).where(
            Task.assignee_id == principal.user_id, Task.status == TaskStatus.OPEN
        )
    )
    open_count, overdue_count = result.one()
    return open_count, overdue_count


async def get_own_task(session: AsyncSession, principal: Principal, task_id: UUID) -> Task:
    tasks = await session.scalars(
        _SELECT_OWN_TASKS.where(Task.id == task_id), {"user_id": principal.user_id}
    )
    task = tasks.unique().one_or_none()
    if task is None:
        raise NotFoundError
    return task
