from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.dependencies import StaffOrVolunteerPrincipal
from fieldhouse.auth.principal import Principal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page
from fieldhouse.core.versioning import lock_for_edit
from fieldhouse.idempotency.dependencies import OptionalKeyWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.staff_tasks.progress import set_item_done, set_task_status
from fieldhouse.staff_tasks.queries import fetch_task_page, get_own_task
from fieldhouse.staff_tasks.schemas import TaskItemUpdate, TaskQuery, TaskResponse, TaskUpdate

router = APIRouter(prefix="/tasks")


async def _load_task_response(
    session: AsyncSession, principal: Principal, task_id: UUID
) -> TaskResponse:
    return TaskResponse.model_validate(await get_own_task(session, principal, task_id))


@router.get("", tags=["tasks"])
async def list_tasks(
    query: Annotated[TaskQuery, Query()],
    principal: StaffOrVolunteerPrincipal,
    session: DatabaseSession,
) -> Page[TaskResponse]:
    """The caller's tasks by due date: open ones ascending, done ones descending."""
    page = await fetch_task_page(session, principal, status=query.status, query=query)
    return Page(
        items=[TaskResponse.model_validate(task) for task in page.entities],
        next_cursor=page.next_cursor,
    )


# A separate cache tag: the app updates items optimistically, and a refetch after one item's
# update would revert the next one while it is in flight.
@router.get("/{id}", tags=["task"])
async def get_task(
    id: UUID, principal: StaffOrVolunteerPrincipal, session: DatabaseSession
) -> TaskResponse:
    return await _load_task_response(session, principal, id)


@router.patch("/{id}", tags=["task", "tasks"])
@register_result_loader(_load_task_response)
async def update_task(
    id: UUID,
    body: TaskUpdate,
    write: OptionalKeyWrite,
    principal: StaffOrVolunteerPrincipal,
    session: DatabaseSession,
) -> TaskResponse:
    is_new_write = await write.claim_key(session)
    task = await get_own_task(session, principal, id)
    if is_new_write:
        await lock_for_edit(session, task, body.version)
        set_task_status(task, body.status)
        write.record_result(id)
        await session.flush()
    return TaskResponse.model_validate(task)


@router.patch("/{id}/items/{item_id}", tags=["tasks"])
@register_result_loader(_load_task_response)
async def update_task_item(
    id: UUID,
    item_id: UUID,
    body: TaskItemUpdate,
    write: OptionalKeyWrite,
    principal: StaffOrVolunteerPrincipal,
    session: DatabaseSession,
) -> TaskResponse:
    is_new_write = await write.claim_key(session)
    task = await get_own_task(session, principal, id)
    if is_new_write:
        await set_item_done(
            session, task, item_id=item_id, is_done=body.is_done, expected_version=body.version
        )
        write.record_result(id)
        await session.flush()
    return TaskResponse.model_validate(task)
