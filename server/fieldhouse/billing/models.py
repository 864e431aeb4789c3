import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    FetchedValue,
    ForeignKey,
    Identity,
    Index,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fieldhouse.billing.card_expiry import is_card_expired
from fieldhouse.billing.gateway import CardBrand, FailureReason
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.core.database import Base, Entity
from fieldhouse.households.models import Household


class InvoiceStatus(StrEnum):
    # A purchase that is not confirmed yet. It is in neither the balance nor the invoice list.
    DRAFT = "draft"
    OPEN = "open"
    PAID = "paid"
    VOID = "void"


class LineType(StrEnum):
    SPOT = "spot"
    EXTRA = "extra"
    SIBLING_DISCOUNT = "sibling_discount"
    PROMO_DISCOUNT = "promo_discount"
    FINANCIAL_AID = "financial_aid"
    RENTAL = "rental"
    DUES = "dues"
    JOINING_FEE = "joining_fee"
    DAY_PASS = "day_pass"
    WITHDRAWAL = "withdrawal"
    # The front desk types the description of these two.
    CHARGE = "charge"
    CREDIT = "credit"


DISCOUNT_LINE_TYPES = (LineType.SIBLING_DISCOUNT, LineType.PROMO_DISCOUNT, LineType.FINANCIAL_AID)


class RevenueCategory(StrEnum):
    # A program's revenue has the value of its catalog Category.
    AQUATICS = "aquatics"
    SPORTS = "sports"
    FITNESS = "fitness"
    MIND_BODY = "mind_body"
    CYCLING = "cycling"
    DANCE = "dance"
    CAMPS = "camps"
    ARTS = "arts"
    COMMUNITY = "community"
    EVENTS = "events"
    RENTALS = "rentals"
    MEMBERSHIPS = "memberships"
    DAY_PASSES = "day_passes"
    OTHER = "other"


class PaymentMethod(StrEnum):
    # Through the gateway.
    CARD = "card"
    CASH = "cash"
    CHECK = "check"
    # A card on the front desk's own terminal.
    CARD_TERMINAL = "card_terminal"


DESK_PAYMENT_METHODS = (PaymentMethod.CASH, PaymentMethod.CHECK, PaymentMethod.CARD_TERMINAL)


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    # A desk payment that was recorded in error or has bounced.
    REVERSED = "reversed"


class ChargeOrigin(StrEnum):
    MEMBER = "member"
    # The other origins are merchant-initiated: the cardholder is not present.
    AUTOPAY = "autopay"
    RENTAL_APPROVAL = "rental_approval"


class RefundStatus(StrEnum):
    # To a card, through the gateway.
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    # At the front desk.
    DUE = "due"
    PAID_OUT = "paid_out"
    # It was still due when its payment was reversed.
    CANCELLED = "cancelled"


class CardState(StrEnum):
    # Unlisted, and chargeable until usable_until. Every card starts in this state.
    SINGLE_USE = "single_use"
    SAVED = "saved"
    # Not chargeable. purge_cards deletes its token and then the row.
    REMOVED = "removed"


def calculate_balance_cents(status: InvoiceStatus, total_cents: int, paid_cents: int) -> int:
    return 0 if status is InvoiceStatus.VOID else total_cents - paid_cents


class Invoice(Entity):
    __tablename__ = "invoices"
    __table_args__ = (
        CheckConstraint("paid_cents BETWEEN 0 AND total_cents", name="paid_within_total"),
        Index(None, "household_id", "issued_at", "serial_number"),
        Index(None, "branch_id", "serial_number"),
    )

    serial_number: Mapped[int] = mapped_column(Identity(start=1001))
    # PostgreSQL generates it as 'INV-' || serial_number. If it were mapped as each UPDATE
    # would fetch it again, and a flush could not send the updates of many invoices together.
    number: Mapped[str] = mapped_column(server_default=FetchedValue(), unique=True)
    # Null for a guest.
    household_id: Mapped[UUID | None] = mapped_column(ForeignKey("households.id"))
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    # The purchaser. When null, only the head of the household sees the invoice.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    description: Mapped[str]
    # The category of every line, and of the payments and refunds allocated to the invoice.
    revenue_category: Mapped[RevenueCategory] = mapped_column(server_default=RevenueCategory.OTHER)
    status: Mapped[InvoiceStatus]
    issued_at: Mapped[dt.date]
    due_date: Mapped[dt.date]
    # The sum of the lines, credits included.
    total_cents: Mapped[int]
    # Successful payments less refunds. A refund counts from its creation, whatever its status.
    paid_cents: Mapped[int] = mapped_column(default=0)
    refunded_cents: Mapped[int] = mapped_column(default=0)
    # While true, the invoice accepts no other payment.
    has_pending_payment: Mapped[bool] = mapped_column(default=False)

    household: Mapped[Household | None] = relationship(lazy="raise")
    branch: Mapped[Branch] = relationship(lazy="raise")
    lines: Mapped[list["InvoiceLine"]] = relationship(order_by="InvoiceLine.id", lazy="raise")

    @property
    def balance_cents(self) -> int:
        return calculate_balance_cents(self.status, self.total_cents, self.paid_cents)

    @property
    def currency(self) -> str:
        return self.branch.currency

    @property
    def is_overdue(self) -> bool:
        today = get_current_date(self.branch.timezone)
        return self.status is InvoiceStatus.OPEN and self.due_date < today

    def __str__(self) -> str:
        return self.number


class InvoiceLine(Base):
    __tablename__ = "invoice_lines"

    # Sequential, so that lines keep the order in which they were added.
    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    type: Mapped[LineType]
    description: Mapped[str]
    # The participant whose first name follows the last colon of `description`.
    person_id: Mapped[UUID | None] = mapped_column(ForeignKey("persons.id"), index=True)
    # Negative for a credit.
    amount_cents: Mapped[int]
    date: Mapped[dt.date]

    def __str__(self) -> str:
        return self.description


class Payment(Entity):
    """One card charge or desk payment. Its id is the charge's reference at the gateway."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="positive_amount"),
        Index(None, "household_id", "created_at", "id"),
        Index(None, "card_id", postgresql_where=text("card_id IS NOT NULL")),
        Index(None, "lookup_until", postgresql_where=text("lookup_until IS NOT NULL")),
        Index(None, "reversed_at", postgresql_where=text("reversed_at IS NOT NULL")),
        Index(None, "status", "created_at"),
    )

    # Null for a guest.
    household_id: Mapped[UUID | None] = mapped_column(ForeignKey("households.id"))
    # The card's owner, or for a desk payment the invoice's purchaser.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    amount_cents: Mapped[int]
    currency: Mapped[str]
    origin: Mapped[ChargeOrigin] = mapped_column(
        default=ChargeOrigin.MEMBER, server_default=ChargeOrigin.MEMBER
    )
    card_id: Mapped[UUID | None] = mapped_column(ForeignKey("cards.id", ondelete="SET NULL"))
    card_brand: Mapped[CardBrand | None]
    card_last4: Mapped[str | None]
    gateway_charge_id: Mapped[str | None]
    failure_reason: Mapped[FailureReason | None]
    # After a NOT_PROCESSED failure, a sweep searches for a late charge until this time.
    lookup_until: Mapped[dt.datetime | None]
    # The front desk's remark, such as a check number. Members do not see it.
    note: Mapped[str] = mapped_column(default="")
    # The admin who took a desk payment.
    clerk_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_accounts.id"))
    reversed_at: Mapped[dt.datetime | None]
    reversal_clerk_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_accounts.id"))
    reversal_reason: Mapped[str | None]
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time, index=True)

    household: Mapped[Household | None] = relationship(lazy="raise")
    card: Mapped["Card | None"] = relationship(lazy="raise")
    allocations: Mapped[list["PaymentAllocation"]] = relationship(
        back_populates="payment", lazy="raise"
    )
    refunds: Mapped[list["Refund"]] = relationship(
        order_by="Refund.created_at", viewonly=True, lazy="raise"
    )

    @property
    def invoice_ids(self) -> list[UUID]:
        return [allocation.invoice_id for allocation in self.allocations]

    def __str__(self) -> str:
        method = self.method.replace("_", " ").capitalize()
        return f"{method} payment, {self.amount_cents / 100:.2f} {self.currency}"


class PaymentAllocation(Base):
    """The part of a payment that applies to one invoice."""

    __tablename__ = "payment_allocations"
    __table_args__ = (
        CheckConstraint("refunded_cents BETWEEN 0 AND amount_cents", name="refund_within_amount"),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    invoice_id: Mapped[UUID] = mapped_column(
        ForeignKey("invoices.id"), primary_key=True, index=True
    )
    amount_cents: Mapped[int]
    refunded_cents: Mapped[int] = mapped_column(default=0)

    payment: Mapped[Payment] = relationship(back_populates="allocations", lazy="raise")
    invoice: Mapped[Invoice] = relationship(lazy="raise")


class PaymentReallocation(Base):
    """A later move of part of a payment to another invoice. The allocations already include it."""

    __tablename__ = "payment_reallocations"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    source_invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    target_invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    amount_cents: Mapped[int]
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)

    source_invoice: Mapped[Invoice] = relationship(foreign_keys=source_invoice_id, lazy="raise")
    target_invoice: Mapped[Invoice] = relationship(foreign_keys=target_invoice_id, lazy="raise")


class Refund(Entity):
    """Money returned from one payment for one invoice. Its id is its reference at the gateway."""

    __tablename__ = "refunds"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="positive_amount"),
        Index(None, "status", "created_at"),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    amount_cents: Mapped[int]
    status: Mapped[RefundStatus]
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    completed_at: Mapped[dt.datetime | None]
    # Set when the processor answers RETRY_LATER.
    next_attempt_at: Mapped[dt.datetime | None]
    # The admin whose form created the refund, and the one who paid it out at the desk.
    clerk_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_accounts.id"))
    payout_clerk_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_accounts.id"))

    payment: Mapped[Payment] = relationship(lazy="raise")
    invoice: Mapped[Invoice] = relationship(lazy="raise")

    def __str__(self) -> str:
        return f"Refund of {self.amount_cents / 100:.2f}"


class Card(Entity):
    """A gateway token. The card number and the security code are never stored."""

    __tablename__ = "cards"
    __table_args__ = (
        CheckConstraint(
            "(state = 'single_use') = (usable_until IS NOT NULL)", name="single_use_has_expiry"
        ),
        Index(None, "exp_year", "exp_month"),
    )

    # SET NULL keeps the row until purge_cards has deleted its token at the gateway.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    provider_token: Mapped[str]
    brand: Mapped[CardBrand]
    last4: Mapped[str]
    exp_month: Mapped[int]
    exp_year: Mapped[int]
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    state: Mapped[CardState] = mapped_column(index=True)
    usable_until: Mapped[dt.datetime | None]
    # For a single-use card: its first successful payment saves it.
    should_save_after_payment: Mapped[bool] = mapped_column(default=False, server_default="false")
    # The user's explicit choice. See `cards.find_default_card`.
    is_preferred: Mapped[bool] = mapped_column(default=False, server_default="false")
    expiry_warned_at: Mapped[dt.datetime | None]

    @property
    def is_expired(self) -> bool:
        return is_card_expired(self.exp_year, self.exp_month)

    def __str__(self) -> str:
        return f"Card ending in {self.last4}"
