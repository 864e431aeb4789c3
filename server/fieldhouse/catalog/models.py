"""Offerings, their occurrences, and the series and groups that they belong to."""

from datetime import date, datetime, time
from enum import StrEnum
from typing import NotRequired, Protocol
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    FetchedValue,
    ForeignKey,
    Index,
    Integer,
    Uuid,
    case,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, ExcludeConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship
from typing_extensions import TypedDict

from fieldhouse.branches.models import Branch
from fieldhouse.branches.views import BranchView
from fieldhouse.catalog.form_models import Form
from fieldhouse.catalog.section_labels import format_room
from fieldhouse.catalog.space_models import Space
from fieldhouse.core.clock import get_local_date
from fieldhouse.core.database import Base, Entity
from fieldhouse.core.versioning import Versioned
from fieldhouse.uploads.models import Upload


class OfferingKind(StrEnum):
    PROGRAM = "program"
    CLASS = "class"
    EVENT = "event"
    RENTAL = "rental"


class Category(StrEnum):
    """The subject of an offering, which also selects its default artwork in the app."""

    AQUATICS = "aquatics"
    SPORTS = "sports"
    FITNESS = "fitness"
    MIND_BODY = "mind_body"
    CYCLING = "cycling"
    DANCE = "dance"
    CAMPS = "camps"
    ARTS = "arts"
    COMMUNITY = "community"


class Motif(StrEnum):
    """A drawing that the app shows without a photo. Each category has one of the same name."""

    AQUATICS = "aquatics"
    SPORTS = "sports"
    FITNESS = "fitness"
    MIND_BODY = "mind_body"
    CYCLING = "cycling"
    DANCE = "dance"
    CAMPS = "camps"
    ARTS = "arts"
    COMMUNITY = "community"
    GYMNASTICS = "gymnastics"
    SOCCER = "soccer"
    RACKET = "racket"
    VOLLEYBALL = "volleyball"
    BASEBALL = "baseball"
    MARTIAL_ARTS = "martial_arts"
    STRENGTH = "strength"
    PODIUM = "podium"
    MUSIC = "music"
    THEATER = "theater"
    GAMES = "games"
    SCIENCE = "science"
    COOKING = "cooking"
    BOOKS = "books"


class Listing(Entity):
    """The columns that a class series passes on to the offering of each of its dates."""

    __abstract__ = True

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[Category]
    what_to_bring: Mapped[str] = mapped_column(default="")
    capacity: Mapped[int]
    min_age: Mapped[int | None]
    max_age: Mapped[int | None]
    # Each limit is in years or in months, never both.
    min_age_months: Mapped[int | None]
    max_age_months: Mapped[int | None]
    # An empty list admits every membership type.
    membership_type_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    meets_on_holidays: Mapped[bool] = mapped_column(default=False, server_default="false")
    # A listing is hidden from members while it is a draft or before publishes_at.
    is_draft: Mapped[bool] = mapped_column(default=False, server_default="false")
    publishes_at: Mapped[datetime | None]

    def __str__(self) -> str:
        return self.title


class ClassSeries(Listing, Versioned):
    """A weekly class. It holds the default values, which a single date can override."""

    __tablename__ = "class_series"

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), index=True)
    # ISO numbers in ascending order: Monday is 1.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # Wall-clock times at the branch, so they hold across daylight saving changes.
    start_time: Mapped[time]
    end_time: Mapped[time]
    # An extension starts on the day after this one.
    last_date: Mapped[date]
    space_id: Mapped[UUID | None] = mapped_column(ForeignKey("spaces.id", ondelete="SET NULL"))
    first_section: Mapped[int | None]
    last_section: Mapped[int | None]
    instructor: Mapped[str | None]
    staff_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Booking opens this many days before each date. Null opens it at once.
    booking_window_days: Mapped[int | None]
    # The series that this copy continues in a new season. It inherits that one's weekly bookings.
    previous_series_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("class_series.id", ondelete="SET NULL"), index=True
    )

    branch: Mapped[Branch] = relationship(lazy="raise")
    space: Mapped[Space | None] = relationship(lazy="raise")


class GroupUnit(StrEnum):
    """What distinguishes the programs of a group."""

    WEEK = "week"
    TIME = "time"


class ProgramGroup(Entity, Versioned):
    """Programs that are listed as one and ordered from one grid, such as the weeks of a camp."""

    __tablename__ = "program_groups"

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"), index=True)
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    unit: Mapped[GroupUnit]

    branch: Mapped[Branch] = relationship(lazy="raise")

    def __str__(self) -> str:
        return self.title


class ProgramExtra(TypedDict):
    """Something that each participant can add, such as lunch."""

    # A UUID, which is unique within the offering.
    id: str
    name: str
    price_cents: int
    # For aftercare: the local time, as HH:MM, by which the participant must be picked up.
    pickup_time: NotRequired[str]


class _OfferingFields(Protocol):
    @property
    def branch(self) -> Branch | BranchView: ...

    @property
    def starts_at(self) -> datetime: ...

    @property
    def price_cents(self) -> int: ...

    @property
    def membership_prices(self) -> dict[str, int]: ...

    @property
    def extras(self) -> list[ProgramExtra]: ...


class OfferingMixin:
    """The derived values of both Offering and OfferingView."""

    @property
    def start_date(self: _OfferingFields) -> date:
        """The date at the branch, which must be loaded."""
        return get_local_date(self.starts_at, self.branch.timezone)

    @property
    def is_free(self: _OfferingFields) -> bool:
        """Whether no household can owe anything for it."""
        extra_prices = [extra["price_cents"] for extra in self.extras]
        return not any([self.price_cents, *self.membership_prices.values(), *extra_prices])

    def get_price_cents(self: _OfferingFields, membership_type_id: UUID | None) -> int:
        return self.membership_prices.get(str(membership_type_id), self.price_cents)


# The columns of Offering that a copy needs in order to cost the same.
PRICING_COLUMNS = (
    "price_cents",
    "membership_prices",
    "extras",
    "sibling_discount_percent",
    "deposit_cents",
    "balance_due_days",
    "is_childcare",
)


class Offering(OfferingMixin, Listing, Versioned):
    """Something to register for: a program, one date of a class, an event or a rental."""

    __tablename__ = "offerings"
    __table_args__ = (
        CheckConstraint("capacity >= 0", name="non_negative_capacity"),
        CheckConstraint("price_cents >= 0", name="non_negative_price"),
        CheckConstraint("min_age <= max_age", name="ordered_ages"),
        # With ends_at, a scan in start order skips ended offerings without reading their rows.
        Index(None, "kind", "branch_id", "starts_at", "ends_at"),
        Index(None, "kind", "starts_at", "ends_at"),
        Index(None, "kind", "ends_at"),
        Index(None, "series_id", "ends_at"),
    )

    kind: Mapped[OfferingKind]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("class_series.id"))
    # The series' local date that a class was moved from. Null while it is on that date.
    regular_date: Mapped[date | None]
    # Only a program has a group, which belongs to the same branch.
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("program_groups.id", ondelete="SET NULL"), index=True
    )
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)
    # Null derives it from the title and the category; see get_motif.
    motif: Mapped[Motif | None]
    # The price of one spot.
    price_cents: Mapped[int] = mapped_column(default=0)
    # Replaces price_cents, by membership type id.
    membership_prices: Mapped[dict[str, int]] = mapped_column(
        JSONB, default=dict, server_default="{}"
    )
    extras: Mapped[list[ProgramExtra]] = mapped_column(JSONB, default=list, server_default="[]")
    sibling_discount_percent: Mapped[int] = mapped_column(default=0, server_default="0")
    # Per spot. The balance is due balance_due_days before the start. Both are null or neither is.
    deposit_cents: Mapped[int | None]
    balance_due_days: Mapped[int | None]
    # Whether its payments are on the yearly childcare statement.
    is_childcare: Mapped[bool] = mapped_column(default=False, server_default="false")
    registration_opens_at: Mapped[datetime | None]
    # Null selects the kind's default; see get_cancel_deadline.
    cancel_deadline: Mapped[datetime | None]
    # The span of the occurrences, kept here for filtering and sorting.
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]

    branch: Mapped[Branch] = relationship(lazy="raise")
    group: Mapped[ProgramGroup | None] = relationship(lazy="raise")
    photo: Mapped[Upload | None] = relationship(lazy="raise")
    # The forms that each participant of a program must sign.
    forms: Mapped[list[Form]] = relationship(secondary="offering_forms", lazy="raise")
    occurrences: Mapped[list["Occurrence"]] = relationship(
        back_populates="offering", order_by="Occurrence.starts_at", lazy="raise"
    )

    @hybrid_property
    def registration_closes_at(self) -> datetime:
        """An event sells tickets until it ends. Every other kind closes when it starts."""
        return self.ends_at if self.kind is OfferingKind.EVENT else self.starts_at

    @registration_closes_at.inplace.expression
    @classmethod
    def _build_closing_time_expression(cls) -> ColumnElement[datetime]:
        return case((cls.kind == OfferingKind.EVENT, cls.ends_at), else_=cls.starts_at)


class Occurrence(Entity, Versioned):
    """One date of an offering. The API calls it a session."""

    __tablename__ = "occurrences"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="positive_duration"),
        CheckConstraint(
            "(first_section IS NULL) = (last_section IS NULL)"
            " AND first_section BETWEEN 1 AND last_section",
            name="valid_sections",
        ),
        Index(None, "offering_id", "starts_at", "ends_at", postgresql_include=["id"]),
        Index(None, "space_id", "starts_at"),
        # With ends_at, a scan in start order skips ended occurrences without reading their rows.
        Index(None, "starts_at", "ends_at"),
        Index(
            "ix_occurrences_cancelled",
            "starts_at",
            postgresql_where=text("cancelled_at IS NOT NULL"),
        ),
        ExcludeConstraint(
            ("space_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            # Null bounds make the range unbounded, so a whole space overlaps every section.
            (text("int4range(first_section, last_section, '[]')"), "&&"),
            name="ex_occurrences_space_overlap",
            where=text("cancelled_at IS NULL"),
        ),
    )

    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    space_id: Mapped[UUID | None] = mapped_column(ForeignKey("spaces.id"))
    # An inclusive range of the space's sections. Both are null for the whole space.
    first_section: Mapped[int | None]
    last_section: Mapped[int | None]
    instructor: Mapped[str | None]
    # Not null when `instructor` is a substitute. Empty if no instructor was named before.
    regular_instructor: Mapped[str | None]
    # A cancelled occurrence frees its space.
    cancelled_at: Mapped[datetime | None]
    # The closure that cancelled or interrupted it.
    closure_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("closures.id", ondelete="SET NULL"), index=True
    )

    offering: Mapped[Offering] = relationship(back_populates="occurrences", lazy="raise")
    space: Mapped[Space | None] = relationship(lazy="raise")

    @property
    def room(self) -> str | None:
        if self.space is None:
            return None
        return format_room(
            self.space.name, self.space.section_unit, self.first_section, self.last_section
        )

    def __str__(self) -> str:
        return self.offering.title


class StaffAssignment(Base):
    """The assignment of a staff member or volunteer to an occurrence."""

    __tablename__ = "staff_assignments"
    __table_args__ = (Index(None, "user_id", "starts_at", postgresql_include=["occurrence_id"]),)

    occurrence_id: Mapped[UUID] = mapped_column(
        ForeignKey("occurrences.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # A copy of the occurrence's, for the index. Triggers on both tables keep it current.
    starts_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())


class OfferingForm(Base):
    __tablename__ = "offering_forms"

    offering_id: Mapped[UUID] = mapped_column(
        ForeignKey("offerings.id", ondelete="CASCADE"), primary_key=True
    )
    form_id: Mapped[UUID] = mapped_column(ForeignKey("forms.id"), primary_key=True, index=True)
