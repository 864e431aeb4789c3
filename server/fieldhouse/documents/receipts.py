from collections import Counter
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.billing.masking import EMPTY_MASK, InvoiceMask
from fieldhouse.billing.models import (
    Invoice,
    Payment,
    PaymentAllocation,
    PaymentReallocation,
    PaymentStatus,
)
from fieldhouse.billing.notifications import describe_payment_method
from fieldhouse.billing.receipt_names import load_receipt_names
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_local_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.formatting import format_currency, format_full_date
from fieldhouse.core.i18n import _
from fieldhouse.documents.content import Document, Table, load_issuer
from fieldhouse.notifications.notices import format_contact_line


async def build_receipt(
    session: AsyncSession, payment: Payment, mask: InvoiceMask = EMPTY_MASK
) -> Document:
    """Describe the loaded allocations of `payment`, whose invoices are loaded too."""
    if payment.status is not PaymentStatus.SUCCEEDED:
        raise ConflictError("payment_not_completed", _("Only a completed payment has a receipt."))
    allocations = payment.allocations
    reallocations = await _list_reallocations(session, payment)
    amounts = _calculate_original_amounts(allocations, reallocations)
    invoices = sorted(amounts, key=lambda invoice: invoice.serial_number)
    branch = await session.get_one(Branch, invoices[0].branch_id)
    names = await load_receipt_names(session, payment, [invoice.id for invoice in invoices])
    payment_date = get_local_date(payment.created_at, branch.timezone)
    number = payment.id.hex[:8].upper()

    paid_cents = sum(item.amount_cents for item in allocations)
    totals = [(_("Total paid"), paid_cents)]
    if refunded_cents := sum(item.refunded_cents for item in allocations):
        totals.append((_("Refunded"), -refunded_cents))
        totals.append((_("Paid, after refunds"), paid_cents - refunded_cents))
    table = Table(
        title=_("What this payment covers"),
        headings=[_("Invoice"), _("Description"), _("For"), _("Amount")],
        rows=[
            [
                invoice.number,
                mask.get_description(invoice),
                names.participants_by_invoice_id[invoice.id],
                format_currency(amounts[invoice], payment.currency),
            ]
            for invoice in invoices
        ],
        totals=[(label, format_currency(cents, payment.currency)) for label, cents in totals],
    )
    total_label, total = table.totals[-1]
    tables = [table]
    if reallocations:
        tables.append(_build_reallocation_table(reallocations, branch, mask))
    return Document(
        title=_("Receipt {number}", number=number),
        file_name=f"receipt-{payment_date}-{number}.pdf",
        issuer=await load_issuer(session, branch),
        total_label=total_label,
        total=total,
        details=[
            (_("Paid by"), names.payer or _("Guest")),
            (_("Date paid"), format_full_date(payment_date)),
            (_("Paid with"), describe_payment_method(payment)),
        ],
        tables=tables,
        notes=[format_contact_line(branch)],
        named_person_ids=names.person_ids,
    )


async def _list_reallocations(
    session: AsyncSession, payment: Payment
) -> Sequence[PaymentReallocation]:
    # The back office loads only the allocations of the admin's branches. A move stays in a branch.
    branch_ids = {item.invoice.branch_id for item in payment.allocations}
    reallocations = await session.scalars(
        select(PaymentReallocation)
        .where(
            PaymentReallocation.payment_id == payment.id,
            PaymentReallocation.source_invoice.has(Invoice.branch_id.in_(branch_ids)),
        )
        .options(
            joinedload(PaymentReallocation.source_invoice),
            joinedload(PaymentReallocation.target_invoice),
        )
        .order_by(PaymentReallocation.id)
    )
    return reallocations.all()


def _calculate_original_amounts(
    allocations: Sequence[PaymentAllocation], reallocations: Sequence[PaymentReallocation]
) -> dict[Invoice, int]:
    """Return the cents that each invoice received on the payment's date."""
    amounts = Counter({item.invoice: item.amount_cents for item in allocations})
    for item in reallocations:
        amounts[item.source_invoice] += item.amount_cents
        amounts[item.target_invoice] -= item.amount_cents
    return {invoice: cents for invoice, cents in amounts.items() if cents}


def _build_reallocation_table(
    reallocations: Sequence[PaymentReallocation], branch: Branch, mask: InvoiceMask
) -> Table:
    return Table(
        title=_("Moved later to another invoice"),
        headings=[_("Date moved"), _("Moved from"), _("Moved to"), _("Amount")],
        rows=[
            [
                format_full_date(get_local_date(item.created_at, branch.timezone)),
                f"{item.source_invoice.number} {mask.get_description(item.source_invoice)}",
                f"{item.target_invoice.number} {mask.get_description(item.target_invoice)}",
                format_currency(item.amount_cents, branch.currency),
            ]
            for item in reallocations
        ],
        totals=[],
    )
