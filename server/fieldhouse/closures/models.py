from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.clock import convert_local_time
from fieldhouse.core.database import Entity
from fieldhouse.core.versioning import Versioned


class Closure(Entity):
    """A period in which nothing can be scheduled in one space, or anywhere at a branch."""

    __tablename__ = "closures"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
        Index(None, "space_id", "ends_at"),
        Index(None, "branch_id", "ends_at"),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    # Null closes the whole branch.
    space_id: Mapped[UUID | None] = mapped_column(ForeignKey("spaces.id", ondelete="CASCADE"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # Shown to members.
    reason: Mapped[str] = mapped_column(default="")

    branch: Mapped[Branch] = relationship(lazy="raise")
    space: Mapped[Space | None] = relationship(lazy="raise")

    def __str__(self) -> str:
        return self.reason or "Closed"


class Holiday(Entity, Versioned):
    """Local dates that weekly schedules and rentals skip. An event can still be held on them."""

    __tablename__ = "holidays"
    __table_args__ = (
        CheckConstraint("first_date <= last_date", name="ordered_dates"),
        Index(None, "branch_id", "last_date"),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    name: Mapped[str]
    first_date: Mapped[date]
    last_date: Mapped[date]
    # Whether the branch's opening hours are suspended. Unlike a Closure, it cancels nothing.
    is_closed: Mapped[bool] = mapped_column(default=False, server_default="false")

    branch: Mapped[Branch] = relationship(lazy="raise")

    @property
    def starts_at(self) -> datetime:
        """`branch` must be loaded, as for `ends_at`."""
        return convert_local_time(self.first_date, time.min, self.branch.timezone)

    @property
    def ends_at(self) -> datetime:
        next_date = self.last_date + timedelta(days=1)
        return convert_local_time(next_date, time.min, self.branch.timezone)

    def __str__(self) -> str:
        return self.name
