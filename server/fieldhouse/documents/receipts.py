from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import Payment, PaymentStatus
from fieldhouse.billing.notifications import describe_payment_method
from fieldhouse.billing.receipt_names import load_receipt_names
from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_local_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.formatting import format_currency, format_full_date
from fieldhouse.core.i18n import _
from fieldhouse.documents.content import Document, Table, load_issuer
from fieldhouse.notifications.notices import format_contact_line


async def build_receipt(session: AsyncSession, payment: Payment) -> Document:
    """Describe the loaded allocations of `payment`, whose invoices are loaded too."""
    if payment.status is not PaymentStatus.SUCCEEDED:
        raise ConflictError("payment_not_completed", _("Only a completed payment has a receipt."))
    allocations = sorted(payment.allocations, key=lambda item: item.invoice.serial_number)
    branch = await session.get_one(Branch, allocations[0].invoice.branch_id)
    names = await load_receipt_names(session, payment)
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
                item.invoice.number,
                item.invoice.description,
                names.participants_by_invoice_id[item.invoice_id],
                format_currency(item.amount_cents, payment.currency),
            ]
            for item in allocations
        ],
        totals=[(label, format_currency(cents, payment.currency)) for label, cents in totals],
    )
    total_label, total = table.totals[-1]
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
        tables=[table],
        notes=[format_contact_line(branch)],
        named_person_ids=names.person_ids,
    )
