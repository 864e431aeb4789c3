import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, orm
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column
from typing_extensions import TypedDict

from fieldhouse.auth.models import User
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
    """An adult whom a household lists. Its version also covers its links."""

    __tablename__ = "contacts"

    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id"), index=True)
    # Set for a member of the household, whose own name and phone apply where none is typed.
    adult_person_id: Mapped[UUID | None] = mapped_column(ForeignKey("persons.id"), index=True)
    typed_name: Mapped[str | None]
    # Formatted for display by normalize_phone.
    typed_phone: Mapped[str | None]

    adult: Mapped[Person | None] = orm.relationship(lazy="raise")
    links: Mapped[list["ContactLink"]] = orm.relationship(
        back_populates="contact", cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )

    @property
    def name(self) -> str:
        return self.adult.full_name if self.adult else self.typed_name or ""

    @property
    def phone(self) -> str:
        """Empty after the desk has cleared a household adult's number."""
        return self.typed_phone or (self.adult.phone if self.adult else None) or ""

    def __str__(self) -> str:
        return self.name


class ContactLink(Entity):
    """A contact's rights for one person: emergency contact, authorized pickup, or both."""

    __tablename__ = "contact_links"
    __table_args__ = (
        CheckConstraint("is_emergency OR is_pickup", name="has_role"),
        UniqueConstraint("contact_id", "person_id"),
    )

    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id", ondelete="CASCADE"))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    relationship: Mapped[str]
    is_emergency: Mapped[bool]
    is_pickup: Mapped[bool]

    contact: Mapped[Contact] = orm.relationship(back_populates="links", lazy="raise_on_sql")

    @property
    def name(self) -> str:
        return self.contact.name

    @property
    def phone(self) -> str:
        return self.contact.phone

    def __str__(self) -> str:
        return self.relationship


class Dose(Entity):
    """A medication that staff gave. The device generates the id, which makes a retry safe."""

    __tablename__ = "doses"
    __table_args__ = (Index(None, "person_id", "given_at"),)

    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"))
    occurrence_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("occurrences.id", ondelete="SET NULL"), index=True
    )
    medication: Mapped[str]
    dose: Mapped[str]
    given_at: Mapped[datetime.datetime]
    given_by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Set by the giver for an entry made by mistake, which stays in the log.
    retracted_at: Mapped[datetime.datetime | None]
    retraction_reason: Mapped[str | None]

    given_by_user: Mapped[User] = orm.relationship(lazy="raise")

    @property
    def given_by_name(self) -> str:
        return self.given_by_user.person.full_name

    def __str__(self) -> str:
        return ", ".join(filter(None, [self.medication, self.dose]))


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
