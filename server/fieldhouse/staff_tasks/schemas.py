from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from fieldhouse.core.pagination import PageQuery
from fieldhouse.core.schemas import EditRequest, ResponseModel
from fieldhouse.staff_tasks.models import TaskStatus


class TaskQuery(PageQuery):
    status: TaskStatus = TaskStatus.OPEN


class TaskUpdate(EditRequest):
    status: TaskStatus


class TaskItemUpdate(EditRequest):
    is_done: bool = Field(alias="done")


class TaskItemResponse(ResponseModel):
    id: UUID
    version: int
    text: str
    is_done: bool = Field(alias="done")


class TaskResponse(ResponseModel):
    id: UUID
    version: int
    assignee_id: UUID
    title: str
    description: str
    due_at: datetime
    timezone: str = Field(validation_alias=AliasPath("branch", "timezone"))
    status: TaskStatus
    is_overdue: bool
    completed_at: datetime | None
    items: list[TaskItemResponse]
