import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.billing.models import Invoice
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.database import Base, Entity


class ConsentScope(StrEnum):
    # Every dues invoice of the household, present and future.
    DUES = "dues"
    # The invoices whose InvoiceCollection names the consent.
    INVOICES = "invoices"


class AutopayConsent(Entity):
    """A user's permission to charge one of their cards. See `coverage.IS_CONSENT_ACTIVE`."""

    __tablename__ = "autopay_consents"
    __table_args__ = (
        Index(
            "uq_autopay_consents_dues",
            "household_id",
            unique=True,
            postgresql_where=text("scope = 'dues' AND ended_at IS NULL"),
        ),
    )

    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    card_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cards.id", ondelete="SET NULL"), index=True
    )
    scope: Mapped[ConsentScope]
    # What was purchased. Empty for dues.
    description: Mapped[str] = mapped_column(default="")
    # When the user agreed to charges on `card_id`.
    consented_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    ended_at: Mapped[dt.datetime | None]


class InvoiceCollection(Base):
    """The progress of the automatic charges and reminders for one invoice."""

    __tablename__ = "invoice_collections"
    __table_args__ = (Index(None, "payment_id", postgresql_where=text("payment_id IS NOT NULL")),)

    invoice_id: Mapped[UUID] = mapped_column(
        ForeignKey("invoices.id", ondelete="CASCADE"), primary_key=True
    )
    # Null for dues, whose consent belongs to the household.
    consent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("autopay_consents.id", ondelete="SET NULL"), index=True
    )
    # The terms of the latest notice. Other terms or a higher balance need a new notice.
    announced_consent_id: Mapped[UUID | None]
    announced_due_date: Mapped[dt.date | None]
    announced_cents: Mapped[int | None]
    # The date of the next attempt. Null before the notice and after the last decline.
    charge_date: Mapped[dt.date | None]
    decline_count: Mapped[int] = mapped_column(default=0)
    # The attempt whose result the job has not processed yet.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id", ondelete="SET NULL"))
    reminder_date: Mapped[dt.date | None]


Index("ix_invoices_open_due_date", Invoice.due_date, postgresql_where=text("status = 'open'"))
