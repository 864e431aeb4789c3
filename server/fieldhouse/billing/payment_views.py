"""A payment with its allocations and refunds, as its response reads them."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from fieldhouse.billing.gateway import CardBrand, FailureReason
from fieldhouse.billing.models import (
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentAllocation,
    PaymentMethod,
    PaymentStatus,
    Refund,
    RefundStatus,
)
from fieldhouse.core.json_views import build_json_object, select_json_array


@dataclass(frozen=True)
class PaidInvoiceView:
    id: UUID
    status: InvoiceStatus
    description: str


@dataclass(frozen=True)
class AllocationView:
    invoice: PaidInvoiceView
    amount_cents: int


@dataclass(frozen=True)
class RefundView:
    id: UUID
    amount_cents: int
    status: RefundStatus
    created_at: datetime


@dataclass(frozen=True)
class PaymentView:
    id: UUID
    method: PaymentMethod
    status: PaymentStatus
    amount_cents: int
    currency: str
    card_brand: CardBrand | None
    card_last4: str | None
    failure_reason: FailureReason | None
    reversed_at: datetime | None
    created_at: datetime
    # In order of invoice number.
    allocations: list[AllocationView]
    refunds: list[RefundView]


_ALLOCATION_JSON = build_json_object(
    AllocationView, PaymentAllocation, invoice=build_json_object(PaidInvoiceView, Invoice)
)
_ALLOCATIONS = (
    select_json_array(_ALLOCATION_JSON, Invoice.serial_number)
    .join_from(PaymentAllocation, Invoice)
    .where(PaymentAllocation.payment_id == Payment.id)
)
_REFUNDS = select_json_array(
    build_json_object(RefundView, Refund), Refund.created_at, Refund.id
).where(Refund.payment_id == Payment.id)

PAYMENT_JSON = build_json_object(
    PaymentView,
    Payment,
    allocations=_ALLOCATIONS.scalar_subquery(),
    refunds=_REFUNDS.scalar_subquery(),
)
