from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity

MAX_BODY_LENGTH = 1000


class AudienceKind(StrEnum):
    ROSTER = "roster"
    WAITLIST = "waitlist"
    PROGRAM_GROUP = "program_group"
    BRANCH = "branch"


class Announcement(Entity):
    """A message and the result of its delivery."""

    __tablename__ = "announcements"
    __table_args__ = (
        Index(None, "branch_id", "sent_at"),
        Index("ix_announcements_pending", "sent_at", postgresql_where=text("is_pending")),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    audience_kind: Mapped[AudienceKind] = mapped_column(
        default=AudienceKind.ROSTER, server_default="roster"
    )
    # The offering, group or branch at the time of sending. Empty for a staff member's message.
    audience_name: Mapped[str] = mapped_column(default="", server_default="")
    # Set when the message announces an update.
    update_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("branch_updates.id", ondelete="SET NULL"), index=True, unique=True
    )
    # Set when the recipients are one occurrence's roster.
    occurrence_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="SET NULL"), index=True
    )
    # Null for an admin, who has no user.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    author_name: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    # Unless empty, these replace `subject` and `body` for recipients whose language is Spanish.
    spanish_subject: Mapped[str] = mapped_column(default="", server_default="")
    spanish_body: Mapped[str] = mapped_column(default="")
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # True until the worker has sent the last batch of a branch-wide message, from `sent_at` on.
    is_pending: Mapped[bool] = mapped_column(default=False, server_default="false")
    # The highest household id of the batches that were sent.
    batch_cursor: Mapped[UUID | None]
    reached_count: Mapped[int] = mapped_column(default=0)
    # The recipients who cannot sign in and whose address is unsubscribed.
    unsubscribed_count: Mapped[int] = mapped_column(default=0, server_default="0")
    unreached_person_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    branch: Mapped[Branch] = relationship(lazy="raise")

    def __str__(self) -> str:
        return self.subject
