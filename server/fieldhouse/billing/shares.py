"""Each participant's share of an invoice: the sum of their lines, credits included."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import InvoiceLine
from fieldhouse.core.database import match_any_id

# Cents by person id, in line order. The key None holds the lines without a participant.
Shares = Mapping[UUID | None, int]

_SELECT_SHARES = (
    select(InvoiceLine.invoice_id, InvoiceLine.person_id, func.sum(InvoiceLine.amount_cents))
    .where(match_any_id(InvoiceLine.invoice_id, "invoice_ids"))
    .group_by(InvoiceLine.invoice_id, InvoiceLine.person_id)
    .order_by(func.min(InvoiceLine.id))
)


async def load_shares(session: AsyncSession, invoice_ids: Collection[UUID]) -> dict[UUID, Shares]:
    """Return the shares by invoice id."""
    shares: dict[UUID, dict[UUID | None, int]] = defaultdict(dict)
    if invoice_ids:
        rows = await session.execute(_SELECT_SHARES, {"invoice_ids": list(invoice_ids)})
        for invoice_id, person_id, amount_cents in rows:
            shares[invoice_id][person_id] = amount_cents
    return {invoice_id: shares[invoice_id] for invoice_id in invoice_ids}


async def get_shares(session: AsyncSession, invoice_id: UUID) -> Shares:
    return (await load_shares(session, [invoice_id]))[invoice_id]


def split_over_shares(shares: Shares, amount_cents: int) -> Shares:
    """Split `amount_cents` in proportion to the positive `shares`, to the cent."""
    positive_shares = {person_id: cents for person_id, cents in shares.items() if cents > 0}
    remaining_cents, remaining_share_cents = amount_cents, sum(positive_shares.values())
    amounts = {}
    for person_id, share_cents in positive_shares.items():
        amounts[person_id] = remaining_cents * share_cents // remaining_share_cents
        remaining_cents -= amounts[person_id]
        remaining_share_cents -= share_cents
    return {person_id: cents for person_id, cents in amounts.items() if cents}
