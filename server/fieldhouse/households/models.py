from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, orm
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.branches.features import BOOKING_FEATURES, Feature
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity, create_enum_type
from fieldhouse.core.versioning import Versioned
from fieldhouse.households.names import format_full_name


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    ON_HOLD = "on_hold"
    EXPIRED = "expired"


class Relationship(StrEnum):
    """A person's relationship to the head of the household."""

    SELF = "self"
    SPOUSE = "spouse"
    CHILD = "child"
    OTHER = "other"


class MembershipType(Entity, Versioned):
    __tablename__ = "membership_types"
    __table_args__ = (CheckConstraint("max_household_size > 0", name="positive_size"),)

    name: Mapped[str] = mapped_column(unique=True)
    max_household_size: Mapped[int]
    features: Mapped[list[Feature]] = mapped_column(
        ARRAY(create_enum_type(Feature)), default=lambda: list(BOOKING_FEATURES)
    )

    def __str__(self) -> str:
        return self.name


class Household(Entity, Versioned):
    __tablename__ = "households"

    # The center's own identifier, such as H-1001.
    number: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # The branch that manages the household. Each user chooses a home branch separately.
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), index=True)
    membership_type_id: Mapped[UUID] = mapped_column(ForeignKey("membership_types.id"))
    membership_status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    # Null only while the household has no people.
    primary_person_id: Mapped[UUID | None] = mapped_column(ForeignKey("persons.id", use_alter=True))

    branch: Mapped[Branch] = orm.relationship(lazy="raise")
    membership_type: Mapped[MembershipType] = orm.relationship(lazy="raise")
    head: Mapped["Person | None"] = orm.relationship(
        foreign_keys=primary_person_id, viewonly=True, lazy="raise"
    )

    @property
    def is_closed(self) -> bool:
        """Whether a deletion request has erased the household. Nothing else removes a head."""
        return self.head is not None and self.head.removed_at is not None

    def __str__(self) -> str:
        return f"{self.name} ({self.number})"


class Person(Entity, Versioned):
    __tablename__ = "persons"

    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id"), index=True)
    # Text, because leading zeros are part of the number on the member card.
    member_number: Mapped[str] = mapped_column(unique=True)
    first_name: Mapped[str]
    # Empty for a person with one name.
    last_name: Mapped[str]
    date_of_birth: Mapped[date]
    relationship: Mapped[Relationship]
    gender: Mapped[str | None]
    # The contact address to which an invitation goes. The sign-in address is User.email.
    email: Mapped[str | None]
    phone: Mapped[str | None]
    # The person's position in the household, which selects their color in the app.
    color_index: Mapped[int]
    # A removed person stays in the table for past registrations and invoices.
    removed_at: Mapped[datetime | None]

    household: Mapped[Household] = orm.relationship(foreign_keys=household_id, lazy="raise")

    @property
    def full_name(self) -> str:
        return format_full_name(self.first_name, self.last_name)

    def __str__(self) -> str:
        return self.full_name


class PersonPhoto(Base):
    """A square JPEG thumbnail, small enough to embed in the safety sheets that phones store."""

    __tablename__ = "person_photos"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), primary_key=True)
    content: Mapped[bytes]


class PickupRestriction(Entity):
    """An adult to whom a child must not be released. It overrides every pickup right."""

    __tablename__ = "pickup_restrictions"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    # Set when the adult is a member of the child's household.
    adult_person_id: Mapped[UUID | None] = mapped_column(ForeignKey("persons.id"), index=True)
    name: Mapped[str]
    # What staff should do if the adult appears.
    note: Mapped[str]
    is_from_desk: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def __str__(self) -> str:
        return self.name
