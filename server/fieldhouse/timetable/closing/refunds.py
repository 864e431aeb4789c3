"""The credits for a closure's cancelled program meetings, and the total that it refunds."""

from collections import Counter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.adjustments import credit_invoice
from fieldhouse.billing.invoices import lock_invoices
from fieldhouse.billing.models import Invoice, InvoiceStatus, Refund
from fieldhouse.core.i18n import _
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.timetable.closing.impact import ClosureImpact, Outcome, count_scheduled_occurrences


class _OccurrenceShare(NamedTuple):
    cancelled_count: int
    scheduled_count: int

    def calculate_credit_cents(self, invoice: Invoice) -> int:
        if invoice.status is InvoiceStatus.VOID:
            return 0
        return invoice.total_cents * self.cancelled_count // self.scheduled_count


async def calculate_refund_total(
    session: AsyncSession, impact: ClosureImpact, *, should_credit_occurrences: bool
) -> int:
    """Return the cents that go back to members. A credit covers an unpaid balance first."""
    shares = _get_shares_by_invoice_id(impact) if should_credit_occurrences else {}
    voided_ids = {item.invoice_id for item in impact.cancelled_registrations if item.invoice_id}
    invoices = await session.scalars(select(Invoice).where(Invoice.id.in_([*voided_ids, *shares])))
    return sum(
        invoice.paid_cents
        if invoice.id in voided_ids
        else max(shares[invoice.id].calculate_credit_cents(invoice) - invoice.balance_cents, 0)
        for invoice in invoices
    )


async def credit_occurrences(session: AsyncSession, impact: ClosureImpact) -> list[Refund]:
    """Call it before cancelling the meetings, which changes their programs' meeting counts."""
    shares = _get_shares_by_invoice_id(impact)
    # Includes the invoices that the closure voids, so that all are locked in id order.
    invoice_ids = [item.invoice_id for item in impact.registrations if item.invoice_id]
    refunds = []
    for invoice in await lock_invoices(session, invoice_ids):
        share = shares.get(invoice.id)
        if share is not None and (amount_cents := share.calculate_credit_cents(invoice)):
            description = _(
                "Closure: {count} of {total} meetings",
                count=share.cancelled_count,
                total=share.scheduled_count,
            )
            refunds += await credit_invoice(
                session, invoice=invoice, description=str(description), amount_cents=amount_cents
            )
    return refunds


def _get_shares_by_invoice_id(impact: ClosureImpact) -> dict[UUID, _OccurrenceShare]:
    occurrences = impact.list_occurrences(Outcome.OCCURRENCE_CANCELLED)
    shares = {
        offering: _OccurrenceShare(count, count_scheduled_occurrences(offering))
        for offering, count in Counter(occurrence.offering for occurrence in occurrences).items()
    }
    return {
        item.invoice_id: shares[item.offering]
        for item in impact.registrations
        if item.invoice_id and item.offering in shares and item.state is RegistrationState.CONFIRMED
    }
