import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text, orm
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.database import Entity
from fieldhouse.core.versioning import Versioned
from fieldhouse.households.models import Person
from fieldhouse.uploads.models import MediaType, Upload


class Medication(TypedDict):
    name: str
    dose: str


class HealthRecord(Versioned):
    __tablename__ = "health_records"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), primary_key=True)
    allergies: Mapped[list[str]] = mapped_column(ARRAY(Text))
    medications: Mapped[list[Medication]] = mapped_column(JSONB)
    conditions: Mapped[str]
    # None only on the unsaved record that represents a person without one.
    updated_at: Mapped[datetime.datetime | None] = mapped_column(nullable=False)

    person: Mapped[Person] = orm.relationship(lazy="raise")

    def __str__(self) -> str:
        return "Health record"


class Contact(Entity, Versioned):
    """A person's emergency contact, authorized pickup, or both."""

    __tablename__ = "contacts"
    __table_args__ = (CheckConstraint("is_emergency OR is_pickup", name="has_role"),)

    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    name: Mapped[str]
    # Formatted for display by normalize_phone.
    phone: Mapped[str]
    relationship: Mapped[str]
    is_emergency: Mapped[bool]
    is_pickup: Mapped[bool]

    person: Mapped[Person] = orm.relationship(lazy="raise")

    def __str__(self) -> str:
        return self.name


class Immunization(Entity, Versioned):
    __tablename__ = "immunizations"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    vaccine: Mapped[str]
    date: Mapped[datetime.date]
    upload_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)

    person: Mapped[Person] = orm.relationship(lazy="raise")
    upload: Mapped[Upload | None] = orm.relationship(lazy="raise")

    @property
    def file_url(self) -> str | None:
        return f"/immunizations/{self.id}/files/{self.upload.id}" if self.upload else None

    @property
    def file_media_type(self) -> MediaType | None:
        return self.upload.media_type if self.upload else None

    def __str__(self) -> str:
        return f"{self.vaccine} ({self.date})"
