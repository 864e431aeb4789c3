from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fieldhouse.billing.gateway import CardBrand
from fieldhouse.billing.invoices import MAX_AMOUNT_CENTS
from fieldhouse.billing.models import PaymentMethod, PaymentStatus, RefundStatus
from fieldhouse.billing.queries import MAX_INVOICES_PER_PAYMENT
from fieldhouse.core.schemas import RequestModel, ResponseModel


class PaymentCreate(RequestModel):
    invoice_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_INVOICES_PER_PAYMENT)]
    amount_cents: Annotated[int, Field(ge=1, le=MAX_AMOUNT_CENTS)]
    card_id: UUID


class RefundResponse(ResponseModel):
    id: UUID
    amount_cents: int
    status: RefundStatus
    created_at: datetime


class PaymentSummary(ResponseModel):
    id: UUID
    # "refunded" replaces "succeeded" once the refunds add up to the whole amount.
    status: PaymentStatus | Literal["refunded"]
    method: PaymentMethod
    amount_cents: int
    currency: str
    at: datetime
    card_brand: CardBrand | None
    card_last4: str | None
    failure_message: str | None
    refunds: list[RefundResponse]


class PaymentAllocationResponse(ResponseModel):
    # Null for a purchase that was never confirmed, whose invoice the member cannot open.
    invoice_id: UUID | None
    description: str
    amount_cents: int


class PaymentResponse(PaymentSummary):
    # The invoice of the first allocation.
    invoice_id: UUID | None
    allocations: list[PaymentAllocationResponse]
