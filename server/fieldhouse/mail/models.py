from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Uuid, desc, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity
from fieldhouse.core.i18n import Language


class OutboxMessage(Entity):
    """A mail that has not been delivered yet. `body` is plain text."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(
            "ix_outbox_messages_delivery_order",
            desc("is_urgent"),
            "is_bulk",
            "next_attempt_at",
            postgresql_where=text("failed_at IS NULL"),
        ),
    )

    recipient: Mapped[str]
    language: Mapped[Language]
    subject: Mapped[str]
    body: Mapped[str]
    action_label: Mapped[str | None]
    action_url: Mapped[str | None]
    unsubscribe_url: Mapped[str | None]
    attachment_name: Mapped[str | None]
    attachment_pdf: Mapped[bytes | None]
    # The people whom the text may name, for a deletion request.
    named_person_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )
    # Urgent mail is sent first, and bulk mail only while no other mail is due.
    is_urgent: Mapped[bool] = mapped_column(default=False, server_default="false")
    is_bulk: Mapped[bool] = mapped_column(default=False, server_default="false")
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The SMTP reply code of the last failed attempt, or the name of its exception.
    failure_reason: Mapped[str | None]
    # When delivery was given up. The back office lists such mail and can send it again.
    failed_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def restart_delivery(self) -> None:
        self.attempt_count = 0
        self.next_attempt_at = get_current_time()
        self.failure_reason = None
        self.failed_at = None


class MailPause(Base):
    """Exists from a failure that concerns all mail until the next delivery. At most one row."""

    __tablename__ = "mail_pauses"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=1)
    reason: Mapped[str]
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    resumes_at: Mapped[datetime]


class Unsubscription(Base):
    """An address that gets no branch-wide mail, whoever uses it."""

    __tablename__ = "unsubscriptions"

    address_hash: Mapped[str] = mapped_column(primary_key=True)
