from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity
from fieldhouse.core.versioning import Versioned
from fieldhouse.households.models import Person
from fieldhouse.uploads.models import Upload


class IncidentType(StrEnum):
    INJURY = "injury"
    ILLNESS = "illness"
    BEHAVIOR = "behavior"
    HAZARD = "hazard"
    PROPERTY = "property"
    OTHER = "other"


class IncidentStatus(StrEnum):
    OPEN = "open"
    IN_REVIEW = "in_review"
    CLOSED = "closed"


class Incident(Entity, Versioned):
    """A submitted report. Only its status changes."""

    __tablename__ = "incidents"
    __table_args__ = (
        Index(None, "branch_id", "occurred_at", "id"),
        Index(None, "branch_id", "status", "occurred_at", "id"),
    )

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Null for an incident outside any occurrence.
    occurrence_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[IncidentType]
    occurred_at: Mapped[datetime]
    location: Mapped[str]
    people_involved: Mapped[str]
    description: Mapped[str]
    status: Mapped[IncidentStatus] = mapped_column(default=IncidentStatus.OPEN)
    reported_at: Mapped[datetime] = mapped_column(default=get_current_time)

    branch: Mapped[Branch] = relationship(lazy="raise")
    reporter: Mapped[User] = relationship(lazy="raise")
    occurrence: Mapped[Occurrence | None] = relationship(lazy="raise")
    photos: Mapped[list["IncidentPhoto"]] = relationship(
        order_by="IncidentPhoto.index", cascade="all, delete-orphan", lazy="raise"
    )
    notes: Mapped[list["IncidentNote"]] = relationship(
        order_by="IncidentNote.id", cascade="all, delete-orphan", lazy="raise"
    )

    def __str__(self) -> str:
        return f"{self.type.capitalize()}, {self.location}"


class IncidentPhoto(Base):
    __tablename__ = "incident_photos"

    incident_id: Mapped[UUID] = mapped_column(
        ForeignKey("incidents.id", ondelete="CASCADE"), primary_key=True
    )
    upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), primary_key=True, index=True)
    index: Mapped[int]

    upload: Mapped[Upload] = relationship(lazy="raise")


class IncidentNote(Base):
    """An append-only follow-up entry: a note, a status change, or both."""

    __tablename__ = "incident_notes"

    # Sequential, so that it orders entries with equal timestamps.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    incident_id: Mapped[UUID] = mapped_column(
        ForeignKey("incidents.id", ondelete="CASCADE"), index=True
    )
    # Null for an entry written in the back office.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    author_name: Mapped[str]
    text: Mapped[str]
    # Null when the entry left the status unchanged.
    new_status: Mapped[IncidentStatus | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def __str__(self) -> str:
        return f"Note by {self.author_name}"


class IncidentPerson(Base):
    """Someone from the occurrence's roster whom the incident involves."""

    __tablename__ = "incident_persons"

    incident_id: Mapped[UUID] = mapped_column(
        ForeignKey("incidents.id", ondelete="CASCADE"), primary_key=True
    )
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), primary_key=True, index=True)


class GuardianSummary(Entity):
    """The only typed text about an incident that a child's guardians can read."""

    __tablename__ = "guardian_summaries"

    incident_id: Mapped[UUID] = mapped_column(
        ForeignKey("incidents.id", ondelete="CASCADE"), index=True
    )
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    text: Mapped[str]
    # False if no guardian could sign in when it was sent, so that staff know to call instead.
    has_reader: Mapped[bool] = mapped_column(default=True)
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    incident: Mapped[Incident] = relationship(lazy="raise")
    person: Mapped[Person] = relationship(lazy="raise")
    acknowledged_by_user: Mapped[User | None] = relationship(lazy="raise")

    @property
    def acknowledged_by_name(self) -> str | None:
        return self.acknowledged_by_user.person.full_name if self.acknowledged_by_user else None

    def __str__(self) -> str:
        return "Summary for guardians"
