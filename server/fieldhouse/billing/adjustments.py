"""Changes to a locked invoice. The caller passes the returned refunds to `send_refunds`."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.invoices import (
    LineItem,
    describe_participant_line,
    update_invoice_status,
    validate_total,
)
from fieldhouse.billing.models import Invoice, InvoiceLine, InvoiceStatus, LineType, Refund
from fieldhouse.billing.refunds import create_refunds
from fieldhouse.billing.shares import Shares, get_shares, load_shares, split_over_shares
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.formatting import format_currency
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person
from fieldhouse.households.queries import list_persons


class Credit(NamedTuple):
    invoice: Invoice
    description: str
    amount_cents: int


def add_charge(session: AsyncSession, *, invoice: Invoice, line_item: LineItem) -> None:
    if line_item.amount_cents <= 0:
        raise ValueError(f"amount_cents must be positive, got {line_item.amount_cents}")
    _ensure_not_void(invoice)
    validate_total(invoice.total_cents + line_item.amount_cents, invoice.currency)
    _add_line(session, invoice, line_item)


async def credit_invoice(
    session: AsyncSession,
    *,
    invoice: Invoice,
    description: str,
    amount_cents: int,
    shares: Shares | None = None,
) -> list[Refund]:
    """Reduce `shares`, by default all of the invoice's, in proportion. See add_credit_lines."""
    _validate_reduction(invoice, amount_cents, limit_cents=invoice.total_cents)
    line_items = await _build_credit_lines(session, invoice, description, amount_cents, shares)
    return await add_credit_lines(session, invoice=invoice, line_items=line_items)


async def credit_invoices(session: AsyncSession, credits: Sequence[Credit]) -> list[Refund]:
    """Like credit_invoice, in a number of statements that does not grow with `credits`."""
    shares = await load_shares(session, [credit.invoice.id for credit in credits])
    persons = await _load_persons(session, *shares.values())
    line_items_by_invoice = {
        credit.invoice: _split_credit(credit, shares[credit.invoice.id], persons)
        for credit in credits
    }
    return await _apply_credit_lines(session, line_items_by_invoice)


async def add_credit_lines(
    session: AsyncSession, *, invoice: Invoice, line_items: Sequence[LineItem]
) -> list[Refund]:
    """Add negative `line_items`. They cover the unpaid balance first; the rest is refunded."""
    return await _apply_credit_lines(session, {invoice: line_items})


async def refund_invoice(
    session: AsyncSession,
    *,
    invoice: Invoice,
    description: str,
    amount_cents: int,
    shares: Shares | None = None,
) -> list[Refund]:
    """Like credit_invoice, but refund all of `amount_cents`, which leaves the balance unchanged."""
    _validate_reduction(invoice, amount_cents, limit_cents=invoice.paid_cents)
    line_items = await _build_credit_lines(session, invoice, description, amount_cents, shares)
    refunds = await create_refunds(session, {invoice: amount_cents})
    for line_item in line_items:
        _add_line(session, invoice, line_item)
    return refunds


async def void_invoice(session: AsyncSession, *, invoice: Invoice) -> list[Refund]:
    """Cancel the invoice and refund what was paid. A pending payment is refunded if it succeeds."""
    return await void_invoices(session, [invoice])


async def void_invoices(session: AsyncSession, invoices: Sequence[Invoice]) -> list[Refund]:
    """Like void_invoice, in a number of statements that does not grow with `invoices`."""
    # A DRAFT is left unchanged, because VOID would add it to the member's invoice list.
    voided = [
        invoice
        for invoice in invoices
        if invoice.status is not InvoiceStatus.DRAFT or invoice.has_pending_payment
    ]
    for invoice in voided:
        invoice.status = InvoiceStatus.VOID
    return await create_refunds(session, {invoice: invoice.paid_cents for invoice in voided})


async def _build_credit_lines(
    session: AsyncSession, invoice: Invoice, label: str, amount_cents: int, shares: Shares | None
) -> list[LineItem]:
    if shares is None:
        shares = await get_shares(session, invoice.id)
    persons = await _load_persons(session, shares)
    return _split_credit(Credit(invoice, label, amount_cents), shares, persons)


async def _load_persons(session: AsyncSession, *shares: Shares) -> dict[UUID, Person]:
    person_ids = {person_id for item in shares for person_id in item if person_id}
    return {person.id: person for person in await list_persons(session, person_ids)}


def _split_credit(credit: Credit, shares: Shares, persons: Mapping[UUID, Person]) -> list[LineItem]:
    invoice, label, amount_cents = credit
    _validate_reduction(invoice, amount_cents, limit_cents=sum(shares.values()))
    line_items = []
    for person_id, cents in split_over_shares(shares, amount_cents).items():
        description = describe_participant_line(label, persons[person_id]) if person_id else label
        line_items.append(LineItem(description, -cents, person_id=person_id, type=LineType.CREDIT))
    return line_items


async def _apply_credit_lines(
    session: AsyncSession, line_items_by_invoice: Mapping[Invoice, Sequence[LineItem]]
) -> list[Refund]:
    overpaid_cents = {
        invoice: max(-sum(item.amount_cents for item in line_items) - invoice.balance_cents, 0)
        for invoice, line_items in line_items_by_invoice.items()
    }
    refunds = await create_refunds(session, overpaid_cents)
    for invoice, line_items in line_items_by_invoice.items():
        for line_item in line_items:
            _add_line(session, invoice, line_item)
    return refunds


def _add_line(session: AsyncSession, invoice: Invoice, line_item: LineItem) -> None:
    session.add(
        InvoiceLine(
            invoice_id=invoice.id,
            type=line_item.type,
            description=line_item.description,
            person_id=line_item.person_id,
            amount_cents=line_item.amount_cents,
            date=line_item.date or get_current_date(invoice.branch.timezone),
        )
    )
    invoice.total_cents += line_item.amount_cents
    update_invoice_status(invoice)


def _validate_reduction(invoice: Invoice, amount_cents: int, *, limit_cents: int) -> None:
    if amount_cents < 0:
        raise ValueError(f"amount_cents must not be negative, got {amount_cents}")
    _ensure_not_void(invoice)
    if amount_cents > limit_cents:
        raise ConflictError(
            "amount_too_large",
            _(
                "The amount can't be more than {limit}.",
                limit=format_currency(limit_cents, invoice.currency),
            ),
        )


def _ensure_not_void(invoice: Invoice) -> None:
    if invoice.status is InvoiceStatus.VOID:
        raise ConflictError("invoice_void", _("This invoice was cancelled and can't be changed."))
