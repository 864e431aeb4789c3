"""The invoice changes of a withdrawal or a cancellation, under the offering's lock."""

from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from fieldhouse.billing.adjustments import add_charge, add_credit_lines, void_invoice
from fieldhouse.billing.invoices import LineItem, describe_participant_line, lock_invoices
from fieldhouse.billing.models import Invoice, InvoiceStatus, LineType, Refund
from fieldhouse.billing.reallocation import move_paid_amount
from fieldhouse.billing.shares import get_shares
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.registrations.lifecycle import attach_persons
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.withdrawal_credits import (
    Repricing,
    Withdrawal,
    calculate_withdrawal,
    load_credit_bases,
)


async def plan_withdrawal(
    session: AsyncSession, registration: Registration, spot_counts: Mapping[UUID, int]
) -> Withdrawal:
    """Calculate the credit before the participants of `registration` change. It locks nothing."""
    if registration.invoice_id is None:
        return calculate_withdrawal(None, spot_counts)
    persons = await session.scalars(select(Person).where(Person.id.in_(registration.person_ids)))
    attach_persons(registration, {person.id: person for person in persons})
    invoice = await session.get_one(Invoice, registration.invoice_id)
    set_committed_value(registration, "invoice", invoice)
    bases = await load_credit_bases(session, [registration])
    return calculate_withdrawal(bases.get(registration.id), spot_counts)


async def apply_withdrawal(
    session: AsyncSession, plan: Withdrawal, *, transfer_invoice: Invoice | None = None
) -> list[Refund]:
    """Lock the invoices, recalculate `plan` and write its lines in the current language.

    The overpayment pays a sibling's repricing, then `transfer_invoice`. The rest is returned as
    refunds for `send_refunds`.
    """
    if plan.basis is None:
        return []
    invoices = {item.id: item for item in await lock_invoices(session, plan.basis.invoice_ids)}
    invoice = invoices[plan.basis.invoice.id]
    if invoice.status is InvoiceStatus.VOID:
        return []
    basis = replace(plan.basis, invoice=invoice, shares=await get_shares(session, invoice.id))
    withdrawal = calculate_withdrawal(basis, plan.spot_counts)
    if withdrawal.repricing is not None:
        await _apply_repricing(session, withdrawal.repricing, invoice, withdrawal.credit_cents)
    if transfer_invoice is not None:
        await move_paid_amount(
            session,
            source=invoice,
            target=transfer_invoice,
            amount_cents=min(withdrawal.refund_cents, transfer_invoice.balance_cents),
        )
    if withdrawal.is_cancellation:
        return await void_invoice(session, invoice=invoice)
    line_items = [
        LineItem(
            describe_participant_line(_("Withdrawal"), person),
            -credit_cents,
            person_id=person.id,
            type=LineType.WITHDRAWAL,
        )
        for person, credit_cents in withdrawal.credits
    ]
    return await add_credit_lines(session, invoice=invoice, line_items=line_items)


async def end_sibling_discount(session: AsyncSession, repricing: Repricing) -> None:
    """Store the new terms, and charge the difference to the locked invoice of `repricing`."""
    person = repricing.participant.person
    participant = await session.get_one(Participant, (repricing.registration_id, person.id))
    participant.agreed_terms = repricing.participant.terms
    if repricing.amount_cents == 0:
        return
    line_item = LineItem(
        describe_participant_line(_("Sibling discount ended"), person),
        repricing.amount_cents,
        person_id=person.id,
        type=LineType.SIBLING_DISCOUNT,
    )
    invoice = await session.get_one(Invoice, repricing.invoice_id)
    add_charge(session, invoice=invoice, line_item=line_item)


async def _apply_repricing(
    session: AsyncSession, repricing: Repricing, credited_invoice: Invoice, credit_cents: int
) -> None:
    await end_sibling_discount(session, repricing)
    if repricing.invoice_id != credited_invoice.id:
        overpaid_cents = credit_cents + repricing.amount_cents - credited_invoice.balance_cents
        await move_paid_amount(
            session,
            source=credited_invoice,
            target=await session.get_one(Invoice, repricing.invoice_id),
            amount_cents=min(max(overpaid_cents, 0), repricing.amount_cents),
        )
