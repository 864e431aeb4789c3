from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.auth.models import User
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity
from fieldhouse.households.models import Person


class Mark(StrEnum):
    PRESENT = "present"
    LATE = "late"
    ABSENT = "absent"


class AttendanceRecord(Entity):
    """A person's newest mark for an occurrence. Write it only under the person's lock."""

    __tablename__ = "attendance_records"
    __table_args__ = (UniqueConstraint("occurrence_id", "person_id"),)

    occurrence_id: Mapped[UUID] = mapped_column(ForeignKey("occurrences.id"))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    mark: Mapped[Mark]
    taken_at: Mapped[datetime]
    taken_by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    picked_up_at: Mapped[datetime | None]
    # A copy, because the household can edit or delete the contact afterwards.
    pickup_adult_name: Mapped[str | None]
    released_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    occurrence: Mapped[Occurrence] = relationship(lazy="raise")
    person: Mapped[Person] = relationship(lazy="raise")
    taken_by_user: Mapped[User] = relationship(foreign_keys=taken_by_user_id, lazy="raise")
    released_by_user: Mapped[User | None] = relationship(
        foreign_keys=released_by_user_id, lazy="raise"
    )

    def __str__(self) -> str:
        return self.mark.capitalize()


class ProcessedMark(Base):
    """The client id of an accepted mark.

    Timestamps alone cannot detect a replay: a future `taken_at` is clamped anew on each attempt.
    """

    __tablename__ = "processed_marks"

    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    processed_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class RosterSubmission(Base):
    """Records that an occurrence's attendance was declared complete."""

    __tablename__ = "roster_submissions"

    occurrence_id: Mapped[UUID] = mapped_column(ForeignKey("occurrences.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    submitted_at: Mapped[datetime]


class SafetySheetDownload(Entity):
    """An audit log entry: a user downloaded the safety sheets of an occurrence's roster."""

    __tablename__ = "safety_sheet_downloads"

    occurrence_id: Mapped[UUID] = mapped_column(ForeignKey("occurrences.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    downloaded_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

    occurrence: Mapped[Occurrence] = relationship(lazy="raise")
    user: Mapped[User] = relationship(lazy="raise")

    def __str__(self) -> str:
        return "Safety sheet download"
