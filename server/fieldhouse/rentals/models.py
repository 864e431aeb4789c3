from datetime import time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship
from typing_extensions import TypedDict

from fieldhouse.catalog.models import Category
from fieldhouse.catalog.space_models import Space, SpaceType
from fieldhouse.core.database import Base, Entity
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationState

CATEGORY_BY_SPACE_TYPE = {
    SpaceType.GYM: Category.FITNESS,
    SpaceType.POOL: Category.AQUATICS,
    SpaceType.COURT: Category.SPORTS,
    SpaceType.ROOM: Category.COMMUNITY,
}


class PaymentOption(StrEnum):
    DEPOSIT = "deposit"
    FULL = "full"


class RentalTerms(Base):
    """The terms on which members can rent a space. A space without them is not for rent."""

    __tablename__ = "rental_terms"
    __table_args__ = (
        CheckConstraint("hourly_cents >= 0", name="non_negative_price"),
        CheckConstraint("max_headcount > 0", name="positive_headcount"),
        CheckConstraint("deposit_percent BETWEEN 0 AND 100", name="valid_deposit_percent"),
        CheckConstraint("cancel_cutoff_hours >= 0", name="non_negative_cancel_cutoff"),
    )

    space_id: Mapped[UUID] = mapped_column(
        ForeignKey("spaces.id", ondelete="CASCADE"), primary_key=True
    )
    # False stops new requests and leaves existing rentals unchanged.
    is_listed: Mapped[bool] = mapped_column(default=True)
    description: Mapped[str] = mapped_column(default="")
    # True approves and charges a request when it is made.
    is_approved_instantly: Mapped[bool] = mapped_column(default=False, server_default="false")
    hourly_cents: Mapped[int]
    # The price of one section. Null rents only the whole space.
    section_hourly_cents: Mapped[int | None]
    max_headcount: Mapped[int]
    deposit_percent: Mapped[int] = mapped_column(default=25)
    # A member can cancel an approved rental until this many hours before its start.
    cancel_cutoff_hours: Mapped[int] = mapped_column(default=48)

    space: Mapped[Space] = relationship(lazy="raise")
    extras: Mapped[list["Extra"]] = relationship(
        primaryjoin="RentalTerms.space_id == foreign(Extra.space_id)",
        order_by="Extra.name",
        viewonly=True,
        lazy="raise",
    )

    @property
    def category(self) -> Category:
        return CATEGORY_BY_SPACE_TYPE[self.space.type]


class OpeningHours(Entity):
    """A weekly period in which a space can be rented, in the branch's local time."""

    __tablename__ = "opening_hours"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 1 AND 7", name="valid_weekday"),
        CheckConstraint("opens_at < closes_at OR closes_at = '00:00'", name="positive_duration"),
        UniqueConstraint("space_id", "weekday", "opens_at"),
    )

    space_id: Mapped[UUID] = mapped_column(ForeignKey("spaces.id", ondelete="CASCADE"))
    # The ISO weekday: Monday is 1.
    weekday: Mapped[int]
    opens_at: Mapped[time]
    # 00:00 is the end of the day.
    closes_at: Mapped[time]

    space: Mapped[Space] = relationship(lazy="raise")

    def __str__(self) -> str:
        return f"{self.opens_at:%H:%M}–{self.closes_at:%H:%M}"


class Extra(Entity):
    __tablename__ = "extras"
    __table_args__ = (
        CheckConstraint("price_cents >= 0", name="non_negative_price"),
        UniqueConstraint("space_id", "name"),
    )

    space_id: Mapped[UUID] = mapped_column(ForeignKey("spaces.id", ondelete="CASCADE"))
    name: Mapped[str]
    # The price for one rental, whatever its duration.
    price_cents: Mapped[int]

    space: Mapped[Space] = relationship(lazy="raise")

    def __str__(self) -> str:
        return self.name


class ExtraSnapshot(TypedDict):
    name: str
    price_cents: int


class Rental(Base):
    """The request behind a rental registration, at the prices of the time that it was made.

    The status is the registration's; the time, space and total are its offering's.
    """

    __tablename__ = "rentals"

    registration_id: Mapped[UUID] = mapped_column(
        ForeignKey("registrations.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[str]
    headcount: Mapped[int]
    hour_count: Mapped[int]
    hourly_cents: Mapped[int]
    extras: Mapped[list[ExtraSnapshot]] = mapped_column(JSONB)
    payment_option: Mapped[PaymentOption]
    due_on_approval_cents: Mapped[int]
    # Null when no card was required or the member has removed it.
    card_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cards.id", ondelete="SET NULL"), index=True
    )
    # Null on a declined rental means that the request was unanswered at its start time.
    decline_reason: Mapped[str | None]

    registration: Mapped[Registration] = relationship(lazy="raise")

    def __str__(self) -> str:
        return self.purpose


# Finds the few open requests among all registrations.
Index(
    "ix_registrations_requested",
    Registration.offering_id,
    postgresql_where=Registration.state == RegistrationState.REQUESTED,
)
