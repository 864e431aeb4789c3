from sqlalchemy import select

from fieldhouse.billing.models import Invoice
from fieldhouse.memberships.models import DuesPeriod, MembershipTerm


async def list_billed_periods(session):
    """Return the ISO start date and the invoice total of every billed period."""
    rows = await session.execute(
        select(DuesPeriod.starts_on, Invoice.total_cents)
        .join(DuesPeriod.invoice)
        .order_by(DuesPeriod.starts_on)
    )
    return [(str(starts_on), total_cents) for starts_on, total_cents in rows]


async def list_terms(session):
    rows = await session.execute(
        select(MembershipTerm.origin, MembershipTerm.starts_on, MembershipTerm.ends_on).order_by(
            MembershipTerm.starts_on
        )
    )
    return [(origin, str(first), last and str(last)) for origin, first, last in rows]
