import datetime as dt
from uuid import UUID

from fieldhouse.billing.models import InvoiceStatus
from fieldhouse.billing.schemas.payments import PaymentSummary
from fieldhouse.branches.schemas import BranchResponse
from fieldhouse.core.schemas import ResponseModel


class InvoiceLineResponse(ResponseModel):
    id: int
    description: str
    amount_cents: int
    date: dt.date


class InvoiceSummary(ResponseModel):
    """Built from an Invoice whose branch is loaded."""

    id: UUID
    household_id: UUID
    number: str
    description: str
    status: InvoiceStatus
    issued_at: dt.date
    due_date: dt.date
    is_overdue: bool
    currency: str
    total_cents: int
    paid_cents: int
    refunded_cents: int
    balance_cents: int
    has_pending_payment: bool


class InvoiceResponse(InvoiceSummary):
    branch: BranchResponse
    lines: list[InvoiceLineResponse]
    # Each payment's amount and refunds are this invoice's share.
    payments: list[PaymentSummary]


class BalanceResponse(ResponseModel):
    balance_cents: int
    open_invoices: list[InvoiceSummary]
