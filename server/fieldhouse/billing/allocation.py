"""Distribution of a payment over locked invoices."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.billing.invoices import issue_invoice, update_invoice_status
from fieldhouse.billing.models import Invoice, Payment, PaymentAllocation, PaymentStatus
from fieldhouse.core.database import match_any_id
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.formatting import format_currency
from fieldhouse.core.i18n import _


def allocate_amount(
    invoices: Sequence[Invoice], amount_cents: int, limits: Mapping[UUID, int] | None = None
) -> list[PaymentAllocation]:
    """Split `amount_cents` over the balances of `invoices`, earliest due date first.

    `limits` holds the largest share in cents by invoice id, such as each invoice's deposit.
    """
    _validate_amount(invoices, amount_cents)
    allocations = []
    remaining_cents = amount_cents
    # Invoices have no serial_number before their first flush, and then keep the given order.
    for invoice in sorted(invoices, key=lambda item: (item.due_date, item.serial_number or 0)):
        limit_cents = limits[invoice.id] if limits else invoice.balance_cents
        share_cents = min(remaining_cents, invoice.balance_cents, limit_cents)
        if share_cents:
            allocations.append(
                PaymentAllocation(invoice=invoice, amount_cents=share_cents, refunded_cents=0)
            )
            remaining_cents -= share_cents
    if remaining_cents:
        raise ValueError(f"amount_cents {amount_cents} exceeds limits by {remaining_cents}")
    return allocations


async def split_paid_amounts(
    session: AsyncSession, cents_by_invoice: Mapping[Invoice, int]
) -> list[tuple[PaymentAllocation, int]]:
    """Split each amount over what is left of its invoice's payments, newest payment first."""
    remaining_cents = {invoice.id: cents for invoice, cents in cents_by_invoice.items() if cents}
    if not remaining_cents:
        return []
    allocations = await session.scalars(
        select(PaymentAllocation)
        .join(PaymentAllocation.payment)
        .where(
            match_any_id(PaymentAllocation.invoice_id, "invoice_ids"),
            Payment.status == PaymentStatus.SUCCEEDED,
        )
        .options(contains_eager(PaymentAllocation.payment))
        .order_by(Payment.created_at.desc(), Payment.id)
        .execution_options(populate_existing=True),
        {"invoice_ids": list(remaining_cents)},
    )
    shares = []
    for allocation in allocations:
        available_cents = allocation.amount_cents - allocation.refunded_cents
        if share_cents := min(remaining_cents[allocation.invoice_id], available_cents):
            shares.append((allocation, share_cents))
            remaining_cents[allocation.invoice_id] -= share_cents
    return shares


def apply_amount(invoice: Invoice, amount_cents: int) -> None:
    invoice.paid_cents += amount_cents
    issue_invoice(invoice)
    update_invoice_status(invoice)


def _validate_amount(invoices: Sequence[Invoice], amount_cents: int) -> None:
    if any(invoice.has_pending_payment for invoice in invoices):
        raise ConflictError(
            "payment_in_progress",
            _("A payment for this is already being processed. You won't be charged twice."),
        )
    balance_cents = sum(invoice.balance_cents for invoice in invoices)
    if balance_cents == 0:
        raise ConflictError("nothing_due", _("There is nothing left to pay."))
    if amount_cents <= 0:
        raise ValueError(f"amount_cents must be positive, got {amount_cents}")
    if amount_cents > balance_cents:
        raise ConflictError(
            "amount_exceeds_balance",
            _(
                "Only {balance} is left to pay.",
                balance=format_currency(balance_cents, invoices[0].currency),
            ),
        )
