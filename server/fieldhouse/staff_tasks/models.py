from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity
from fieldhouse.core.versioning import Versioned


class TaskStatus(StrEnum):
    OPEN = "open"
    DONE = "done"


class Task(Entity, Versioned):
    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("(status = 'done') = (completed_at IS NOT NULL)", name="completed_if_done"),
        Index(None, "assignee_id", "status", "due_at", "id"),
        Index(None, "branch_id", "due_at"),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    due_at: Mapped[datetime]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    completed_at: Mapped[datetime | None]

    branch: Mapped[Branch] = relationship(lazy="raise")
    assignee: Mapped[User] = relationship(lazy="raise")
    items: Mapped[list["TaskItem"]] = relationship(
        order_by="TaskItem.index", cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )

    @property
    def is_overdue(self) -> bool:
        return self.status is TaskStatus.OPEN and self.due_at < get_current_time()

    def __str__(self) -> str:
        return self.title


class TaskItem(Entity, Versioned):
    __tablename__ = "task_items"

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"), index=True)
    index: Mapped[int]
    text: Mapped[str]
    is_done: Mapped[bool] = mapped_column(default=False)

    def __str__(self) -> str:
        return self.text
