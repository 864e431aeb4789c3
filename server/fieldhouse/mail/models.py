from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity
from fieldhouse.core.i18n import Language


class OutboxMessage(Entity):
    """A mail that has not been delivered yet. `body` is plain text."""

    __tablename__ = "outbox_messages"

    recipient: Mapped[str]
    language: Mapped[Language]
    subject: Mapped[str]
    body: Mapped[str]
    action_label: Mapped[str | None]
    action_url: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
