"""Reads of the caller's own tasks."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.auth.principal import Principal
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import NotFoundError
from fieldhouse.core.pagination import PageQuery, RowPage, fetch_page
from fieldhouse.staff_tasks.models import Task, TaskStatus


async def fetch_task_page(
    session: AsyncSession, principal: Principal, *, status: TaskStatus, query: PageQuery
) -> RowPage:
    return await fetch_page(
        session,
        _select_own_tasks(principal).where(Task.status == status),
        query=query,
        sort_key=(Task.due_at, Task.id),
        descending=status is TaskStatus.DONE,
    )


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
    tasks = await session.scalars(_select_own_tasks(principal).where(Task.id == task_id))
    task = tasks.unique().one_or_none()
    if task is None:
        raise NotFoundError
    return task


def _select_own_tasks(principal: Principal) -> Select[Task]:
    return (
        select(Task)
        .where(Task.assignee_id == principal.user_id)
        .options(joinedload(Task.branch), joinedload(Task.items))
    )
