"""The part of each payment that paid for one child's care, net of refunds."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.billing.models import (
    Invoice,
    InvoiceLine,
    Payment,
    PaymentAllocation,
    PaymentStatus,
)
from fieldhouse.billing.queries import IS_DESK_CHARGE
from fieldhouse.billing.shares import SHARE_PAIRS_JSON, SharePairs, split_over_shares
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_local_date
from fieldhouse.core.database import match_any_id
from fieldhouse.core.json_views import parse_json_as
from fieldhouse.households.models import Person
from fieldhouse.registrations.models import Registration

_HOUSEHOLD_ID = bindparam("household_id", type_=Uuid)
_PROGRAM_INVOICE_IDS = (
    select(Registration.invoice_id)
    .join(Registration.offering)
    .where(Registration.household_id == _HOUSEHOLD_ID, Offering.is_childcare)
)
_CHARGE_INVOICE_IDS = select(Invoice.id).where(
    Invoice.household_id == _HOUSEHOLD_ID,
    IS_DESK_CHARGE,
    Invoice.lines.any(InvoiceLine.person_id.is_not(None)),
)
_SELECT_ALLOCATIONS = (
    select(
        Payment,
        Invoice,
        PaymentAllocation.amount_cents - PaymentAllocation.refunded_cents,
        parse_json_as(SharePairs, SHARE_PAIRS_JSON),
    )
    .select_from(PaymentAllocation)
    .join(PaymentAllocation.payment)
    .join(PaymentAllocation.invoice)
    .where(
        PaymentAllocation.invoice_id.in_(_PROGRAM_INVOICE_IDS.union(_CHARGE_INVOICE_IDS)),
        Payment.status == PaymentStatus.SUCCEEDED,
    )
    .options(joinedload(Invoice.branch, innerjoin=True))
    .order_by(Payment.created_at, Payment.id)
)
_SELECT_PERSONS = select(Person).where(match_any_id(Person.id, "person_ids"))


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
    allocations = (await session.execute(_SELECT_ALLOCATIONS, {"household_id": household_id})).all()
    if not allocations:
        return []
    unpaid_shares = {invoice.id: Counter(dict(pairs)) for _, invoice, _, pairs in allocations}
    person_ids = {person_id for items in unpaid_shares.values() for person_id in items if person_id}
    persons = await session.scalars(_SELECT_PERSONS, {"person_ids": list(person_ids)})
    person_by_id = {person.id: person for person in persons}

    entries = []
    for payment, invoice, net_cents, _pairs in allocations:
        # Splitting by what is still unpaid makes each child's entries add up to their share.
        parts = split_over_shares(unpaid_shares[invoice.id], net_cents)
        unpaid_shares[invoice.id].subtract(parts)
        if payer_id is None or payment.user_id == payer_id:
            entries += [
                ChildcarePayment(person_by_id[person_id], payment, invoice, cents)
                for person_id, cents in parts.items()
                if person_id is not None
            ]
    return entries
