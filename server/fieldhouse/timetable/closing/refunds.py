"""The credits for a closure's cancelled program meetings, and the total that it refunds."""

from collections import Counter
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.adjustments import Credit, credit_invoices
from fieldhouse.billing.invoices import lock_invoices
from fieldhouse.billing.models import Invoice, InvoiceStatus, Refund
from fieldhouse.core.i18n import _, use_language
from fieldhouse.registrations.invoicing import load_head_languages
from fieldhouse.registrations.states import RegistrationState
from fieldhouse.timetable.closing.impact import ClosureImpact, Outcome, count_scheduled_occurrences


class _OccurrenceShare(NamedTuple):
    cancelled_count: int
    scheduled_count: int

    def calculate_credit_cents(self, invoice: Invoice) -> int:
        if invoice.status is InvoiceStatus.VOID:
            return 0
        return invoice.total_cents * self.cancelled_count // self.scheduled_count

    def format_description(self) -> str:
        count, total = self.cancelled_count, self.scheduled_count
        return str(_("Closure: {count} of {total} meetings", count=count, total=total))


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
    invoices = [item for item in await lock_invoices(session, invoice_ids) if item.id in shares]
    languages = await load_head_languages(session, {item.household_id for item in invoices})
    credits = []
    for invoice in invoices:
        share = shares[invoice.id]
        if amount_cents := share.calculate_credit_cents(invoice):
            with use_language(languages[invoice.household_id]):
                credits.append(Credit(invoice, share.format_description(), amount_cents))
    return await credit_invoices(session, credits)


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
