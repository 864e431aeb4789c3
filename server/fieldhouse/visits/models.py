from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity


class Visit(Entity):
    """One admission of a member or a guest. An anonymized visit names neither."""

    __tablename__ = "visits"
    __table_args__ = (
        CheckConstraint("person_id IS NULL OR guest_name IS NULL", name="member_or_guest"),
        Index(None, "branch_id", "visited_at"),
        Index(None, "person_id", "visited_at"),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    person_id: Mapped[UUID | None] = mapped_column(ForeignKey("persons.id"))
    guest_name: Mapped[str | None]
    visited_at: Mapped[datetime] = mapped_column(default=get_current_time)
