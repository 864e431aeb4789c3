from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.database import Base


class IdempotencyKey(Base):
    """A key whose write was committed, or one that a look-up closed. It holds no request body."""

    __tablename__ = "idempotency_keys"

    # user_id has no foreign key, which would lock the user's row outside the lock order.
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # The name of the route. Null for a closed key.
    operation: Mapped[str | None]
    # Null for a closed key, and for a migrated one, which matches any request of its operation.
    fingerprint: Mapped[str | None]
    # The ids that the operation's result loader receives.
    result_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime] = mapped_column(index=True)
