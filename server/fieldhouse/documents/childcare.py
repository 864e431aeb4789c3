"""The part of each payment that paid for one child's care, net of refunds."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from fieldhouse.billing.models import (
    Invoice,
    InvoiceLine,
    Payment,
    PaymentAllocation,
    PaymentStatus,
)
from fieldhouse.billing.queries import IS_DESK_CHARGE
from fieldhouse.billing.shares import load_shares, split_over_shares
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_local_date
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Registration


@dataclass(frozen=True)
class ChildcarePayment:
    child: Person
    payment: Payment
    invoice: Invoice
    amount_cents: int

    @property
    def payment_date(self) -> date:
        return get_local_date(self.payment.created_at, self.invoice.branch.timezone)


async def list_childcare_payments(
    session: AsyncSession, *, household_id: UUID, payer_id: UUID | None = None
) -> list[ChildcarePayment]:
    """Return the household's entries by date. `payer_id` keeps only that user's payments."""
    allocations = await _load_allocations(session, household_id)
    if not allocations:
        return []
    shares = await load_shares(session, {item.invoice_id for item in allocations})
    unpaid_shares = {invoice_id: Counter(items) for invoice_id, items in shares.items()}
    person_ids = {person_id for items in shares.values() for person_id in items if person_id}
    persons = await session.scalars(select(Person).where(Person.id.in_(person_ids)))
    person_by_id = {person.id: person for person in persons}

    entries = []
    for item in allocations:
        # Splitting by what is still unpaid makes each child's entries add up to their share.
        parts = split_over_shares(
            unpaid_shares[item.invoice_id], item.amount_cents - item.refunded_cents
        )
        unpaid_shares[item.invoice_id].subtract(parts)
        if payer_id is None or item.payment.user_id == payer_id:
            entries += [
                ChildcarePayment(person_by_id[person_id], item.payment, item.invoice, cents)
                for person_id, cents in parts.items()
                if person_id is not None
            ]
    return entries


async def _load_allocations(session: AsyncSession, household_id: UUID) -> list[PaymentAllocation]:
    program_invoice_ids = (
        select(Registration.invoice_id)
        .join(Registration.offering)
        .where(Registration.household_id == household_id, Offering.is_childcare)
    )
    charge_invoice_ids = select(Invoice.id).where(
        Invoice.household_id == household_id,
        IS_DESK_CHARGE,
        Invoice.lines.any(InvoiceLine.person_id.is_not(None)),
    )
    allocations = await session.scalars(
        select(PaymentAllocation)
        .join(PaymentAllocation.payment)
        .where(
            PaymentAllocation.invoice_id.in_(program_invoice_ids.union(charge_invoice_ids)),
            Payment.status == PaymentStatus.SUCCEEDED,
        )
        .options(
            contains_eager(PaymentAllocation.payment),
            joinedload(PaymentAllocation.invoice).joinedload(Invoice.branch),
        )
        .order_by(Payment.created_at, Payment.id)
    )
    return list(allocations)
