from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity

MAX_BODY_LENGTH = 1000


class Announcement(Entity):
    """A sent message and the result of its delivery. Create it with send_announcement."""

    __tablename__ = "announcements"
    __table_args__ = (Index(None, "branch_id", "sent_at"),)

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    # Set when the recipients are one occurrence's roster.
    occurrence_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="SET NULL"), index=True
    )
    # Null for an admin, who has no user.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    author_name: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    # Replaces `body` for recipients whose language is Spanish, unless it is empty.
    spanish_body: Mapped[str] = mapped_column(default="")
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    reached_count: Mapped[int]
    unreached_person_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    def __str__(self) -> str:
        return self.subject
