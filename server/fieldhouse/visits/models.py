from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Entity
from fieldhouse.households.models import Person


class DenialReason(StrEnum):
    """The state of a membership that does not admit its people."""

    NOT_STARTED = "not_started"
    ON_HOLD = "on_hold"
    EXPIRED = "expired"


class Visit(Entity):
    """One admission of a member or a guest. An anonymized visit names neither."""

    __tablename__ = "visits"
    __table_args__ = (
        CheckConstraint("person_id IS NULL OR guest_name IS NULL", name="member_or_guest"),
        Index(None, "branch_id", "visited_at"),
        Index(None, "person_id", "visited_at"),
        Index(
            "ix_visits_day_passes",
            "branch_id",
            "visited_at",
            postgresql_where=text("invoice_id IS NOT NULL"),
        ),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    person_id: Mapped[UUID | None] = mapped_column(ForeignKey("persons.id"))
    guest_name: Mapped[str | None]
    visited_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set when an admin admitted the person anyway. The audit log has the admin and their reason.
    overridden_denial: Mapped[DenialReason | None]
    # The invoice of a day pass that was not free.
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"))
    undone_at: Mapped[datetime | None]

    person: Mapped[Person | None] = relationship(lazy="raise")

    @property
    def visitor_name(self) -> str:
        return self.person.full_name if self.person else self.guest_name or "Former member"


# Every count and list of visits applies this condition.
IS_COUNTED_VISIT = Visit.undone_at.is_(None)
