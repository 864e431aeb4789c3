from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Date, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.billing.models import Invoice
from fieldhouse.core.database import Base, Entity


class BillingInterval(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class TermOrigin(StrEnum):
    SALE = "sale"
    RENEWAL = "renewal"
    # A household that was imported, added or reactivated without a sale.
    EXISTING = "existing"
    # The continuation of a term after a change of branch or membership type.
    TRANSFER = "transfer"


class MembershipPrice(Entity):
    """The price of the periods that start on or after `effective_on`, until the next price."""

    __tablename__ = "membership_prices"
    __table_args__ = (
        UniqueConstraint("membership_type_id", "effective_on"),
        CheckConstraint("amount_cents >= 0 AND joining_fee_cents >= 0", name="valid_amounts"),
    )

    membership_type_id: Mapped[UUID] = mapped_column(ForeignKey("membership_types.id"))
    effective_on: Mapped[date]
    interval: Mapped[BillingInterval]
    amount_cents: Mapped[int]
    joining_fee_cents: Mapped[int]


class Subscription(Base):
    """A household's stored Schedule. A household without a row has no dues.

    Change it only under the household's lock, through Membership.store_schedule.
    """

    __tablename__ = "subscriptions"
    __table_args__ = (
        Index(
            "ix_subscriptions_price_notice",
            "household_id",
            postgresql_where=text("needs_price_notice"),
        ),
        Index(
            "ix_subscriptions_booking_review",
            "household_id",
            postgresql_where=text("needs_booking_review"),
        ),
    )

    household_id: Mapped[UUID] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), primary_key=True
    )
    is_billed: Mapped[bool]
    next_period_on: Mapped[date | None]
    anchor_day: Mapped[int]
    next_type_id: Mapped[UUID | None] = mapped_column(ForeignKey("membership_types.id"))
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    hold_starts_on: Mapped[date | None]
    hold_month_count: Mapped[int] = mapped_column(default=0)
    held_months: Mapped[list[date]] = mapped_column(ARRAY(Date), server_default="{}")
    # Schedule.next_event_on, stored so that the dues job finds its rows through an index.
    next_event_on: Mapped[date | None] = mapped_column(index=True)
    needs_price_notice: Mapped[bool] = mapped_column(default=False)
    # Set when a hold, an end or a type change applies, until its bookings have been cancelled.
    needs_booking_review: Mapped[bool] = mapped_column(default=False)


class DuesPeriod(Base):
    """A billed period. The primary key allows one invoice for each household and period."""

    __tablename__ = "dues_periods"

    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id"), primary_key=True)
    starts_on: Mapped[date] = mapped_column(primary_key=True)
    ends_on: Mapped[date]
    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), unique=True)

    invoice: Mapped[Invoice] = relationship(lazy="raise")


class MembershipTerm(Entity):
    """An unbroken span of membership at one branch and of one type, holds included."""

    __tablename__ = "membership_terms"
    __table_args__ = (
        Index(
            "uq_membership_terms_open",
            "household_id",
            unique=True,
            postgresql_where=text("ends_on IS NULL"),
        ),
    )

    household_id: Mapped[UUID] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), index=True
    )
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    membership_type_id: Mapped[UUID] = mapped_column(ForeignKey("membership_types.id"))
    origin: Mapped[TermOrigin]
    # The start date of the sale or renewal, carried across transfers. Null without either.
    joined_on: Mapped[date | None]
    # For TermOrigin.EXISTING, the date on which the household was first recorded as a member.
    starts_on: Mapped[date]
    # The last day, or null while the term is open.
    ends_on: Mapped[date | None]
    # Whether a TermOrigin.TRANSFER term starts on `ends_on`, so the end is not a cancellation.
    is_transferred: Mapped[bool] = mapped_column(server_default="false")
