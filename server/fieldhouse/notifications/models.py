from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity
from fieldhouse.core.versioning import Versioned
from fieldhouse.notifications.types import NotificationCategory, NotificationType


class Notification(Entity):
    """Triggers publish each insert and each change of `read_at`; see events.py."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    title: Mapped[str]
    body: Mapped[str]
    # The path of the app's deep link to open, such as registrations/<id>.
    target: Mapped[str]
    # The people whom the text may name, for a deletion request.
    named_person_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]


class NotificationPreference(Versioned):
    """A user's toggles for one category. Without a row, both are on."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    is_alert_enabled: Mapped[bool] = mapped_column(default=True)
    is_mail_enabled: Mapped[bool] = mapped_column(default=True)


class Device(Base):
    """An installation of the app that may show notifications."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    registered_at: Mapped[datetime]
