from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.database import Base


class CalendarSubscription(Base):
    """Grants read access to a user's schedule to whoever knows `token`."""

    __tablename__ = "calendar_subscriptions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # Not hashed, because the app shows the address again for each calendar that the user adds.
    token: Mapped[str] = mapped_column(unique=True, default=lambda: token_urlsafe(32))
