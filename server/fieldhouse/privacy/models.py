from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity


class DeletionRequest(Entity):
    """A user's request that the branch delete their data. Withdrawing it deletes the row."""

    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(None, "user_id", unique=True, postgresql_where=text("completed_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The branch of the user's household, which holds its records.
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), index=True)
    # Whom the confirmation named. Null for a request stored by version 1.0, which sent none.
    named_person_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    completed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="raise")
    branch: Mapped[Branch] = relationship(lazy="raise")

    def __str__(self) -> str:
        return f"Deletion request of {self.requested_at:%Y-%m-%d}"


class ErasureDigest(Base):
    """An HMAC of an erased person's identifiers. It refers to no other record."""

    __tablename__ = "erasure_digests"

    digest: Mapped[bytes] = mapped_column(primary_key=True)
