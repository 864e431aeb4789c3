from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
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


class AttendanceEventType(StrEnum):
    MARK = "mark"
    # One of the marks that a single tap gives to everyone who has none.
    BULK_MARK = "bulk_mark"
    PICKUP = "pickup"
    PICKUP_UNDO = "pickup_undo"


# A literal, because a generic plan cannot match a parameter to the partial index.
IS_IRREGULAR_PICKUP = text("(is_flagged OR undone_pickup_id IS NOT NULL)")


class AttendanceEvent(Entity):
    """An entry of the append-only history. Its id is the device's client id."""

    __tablename__ = "attendance_events"
    __table_args__ = (
        UniqueConstraint("occurrence_id", "person_id", "revision"),
        Index(
            "ix_attendance_events_irregular", "occurred_at", postgresql_where=IS_IRREGULAR_PICKUP
        ),
    )

    occurrence_id: Mapped[UUID] = mapped_column(ForeignKey("occurrences.id"))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    # The 1-based order of arrival within one occurrence and person.
    revision: Mapped[int]
    type: Mapped[AttendanceEventType]
    # Null for a cleared mark and for an undo. PRESENT for a pickup.
    mark: Mapped[Mark | None]
    occurred_at: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # A copy, because the household can edit or delete the contact afterwards.
    adult_name: Mapped[str | None]
    # Whether the adult lacked the right to pick up when the pickup reached the server.
    is_flagged: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Both are set for an undo.
    undone_pickup_id: Mapped[UUID | None]
    reason: Mapped[str | None]

    occurrence: Mapped[Occurrence] = relationship(lazy="raise")
    person: Mapped[Person] = relationship(lazy="raise")
    user: Mapped[User] = relationship(lazy="raise")

    def __str__(self) -> str:
        return "Attendance event"


class AttendanceRecord(Entity):
    """The state that a person's events result in. Write it only under the person's lock."""

    __tablename__ = "attendance_records"
    __table_args__ = (UniqueConstraint("occurrence_id", "person_id"),)

    occurrence_id: Mapped[UUID] = mapped_column(ForeignKey("occurrences.id"))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    # The revision of the latest event.
    revision: Mapped[int] = mapped_column(server_default="0")
    # Null after the mark was cleared.
    mark: Mapped[Mark | None]
    taken_at: Mapped[datetime]
    taken_by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The id of the pickup's event.
    pickup_id: Mapped[UUID | None]
    picked_up_at: Mapped[datetime | None]
    is_pickup_flagged: Mapped[bool] = mapped_column(default=False, server_default="false")
    pickup_adult_name: Mapped[str | None]
    released_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    occurrence: Mapped[Occurrence] = relationship(lazy="raise")
    person: Mapped[Person] = relationship(lazy="raise")
    taken_by_user: Mapped[User] = relationship(foreign_keys=taken_by_user_id, lazy="raise")
    released_by_user: Mapped[User | None] = relationship(
        foreign_keys=released_by_user_id, lazy="raise"
    )

    def __str__(self) -> str:
        return self.mark.capitalize() if self.mark else ""


class AbsenceReport(Base):
    """A household's notice that a person will not attend an occurrence."""

    __tablename__ = "absence_reports"

    occurrence_id: Mapped[UUID] = mapped_column(
        ForeignKey("occurrences.id", ondelete="CASCADE"), primary_key=True
    )
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), primary_key=True, index=True)
    note: Mapped[str]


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
    __table_args__ = (Index(None, "branch_id", "downloaded_at"),)

    # The branch of the occurrence's offering.
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    occurrence_id: Mapped[UUID] = mapped_column(ForeignKey("occurrences.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    downloaded_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

    occurrence: Mapped[Occurrence] = relationship(lazy="raise")
    user: Mapped[User] = relationship(lazy="raise")

    def __str__(self) -> str:
        return "Safety sheet download"
