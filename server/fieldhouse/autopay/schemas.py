import datetime as dt
from enum import StrEnum
from uuid import UUID

from fieldhouse.autopay.models import ConsentScope
from fieldhouse.billing.schemas.cards import CardSummary
from fieldhouse.billing.schemas.invoices import InvoiceSummary
from fieldhouse.core.schemas import RequestModel, ResponseModel


class AutopayCardUpdate(RequestModel):
    card_id: UUID


class InstallmentStatus(StrEnum):
    SCHEDULED = "scheduled"
    PROCESSING = "processing"
    RETRYING = "retrying"
    FAILED = "failed"
    # Autopay is off, so the member pays.
    MANUAL = "manual"


class AutopayInstallment(ResponseModel):
    invoice: InvoiceSummary
    status: InstallmentStatus
    # The date of the next charge, or the due date when none is planned.
    date: dt.date


class AutopayPlan(ResponseModel):
    # Null for dues while there is no consent.
    consent_id: UUID | None
    scope: ConsentScope
    description: str
    # Null while autopay is off.
    card: CardSummary | None
    installments: list[AutopayInstallment]


class AutopayResponse(ResponseModel):
    # Null for anyone but the head of the household.
    dues: AutopayPlan | None
    # The caller's purchases that still have a balance.
    purchases: list[AutopayPlan]
