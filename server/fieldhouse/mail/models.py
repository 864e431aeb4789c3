from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity
from fieldhouse.core.i18n import Language


class OutboxMessage(Entity):
    """A mail that has not been delivered yet. `body` is plain text."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "is_bulk", "next_attempt_at"),)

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
    # Bulk mail is sent only while no other mail is due.
    is_bulk: Mapped[bool] = mapped_column(default=False, server_default="false")
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Unsubscription(Base):
    """An address that gets no branch-wide mail, whoever uses it."""

    __tablename__ = "unsubscriptions"

    address_hash: Mapped[str] = mapped_column(primary_key=True)
