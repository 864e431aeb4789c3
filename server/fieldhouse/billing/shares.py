"""Each participant's share of an invoice: the sum of their lines, credits included."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import Invoice, InvoiceLine
from fieldhouse.core.database import match_any_id
from fieldhouse.core.json_views import parse_json_as, select_json_array

# Cents by person id, in line order. The key None holds the lines without a participant.
Shares = Mapping[UUID | None, int]
SharePairs = list[tuple[UUID | None, int]]

_shares = (
    select(
        InvoiceLine.person_id,
        func.sum(InvoiceLine.amount_cents).label("amount_cents"),
        func.min(InvoiceLine.id).label("first_line_id"),
    )
    .where(InvoiceLine.invoice_id == Invoice.id)
    .group_by(InvoiceLine.person_id)
    .correlate(Invoice)
    .subquery("shares")
)
# A column for a query on Invoice: the items of its Shares.
SHARE_PAIRS_JSON = select_json_array(
    func.json_build_array(_shares.c.person_id, _shares.c.amount_cents), _shares.c.first_line_id
).scalar_subquery()

_SELECT_SHARES = select(Invoice.id, parse_json_as(SharePairs, SHARE_PAIRS_JSON)).where(
    match_any_id(Invoice.id, "invoice_ids")
)


async def load_shares(session: AsyncSession, invoice_ids: Collection[UUID]) -> dict[UUID, Shares]:
    """Return the shares by invoice id."""
    if not invoice_ids:
        return {}
    rows = await session.execute(_SELECT_SHARES, {"invoice_ids": list(invoice_ids)})
    return {invoice_id: dict(pairs) for invoice_id, pairs in rows}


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
