"""Revenue by category, on the date on which the money moved."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import (
    DISCOUNT_LINE_TYPES,
    Invoice,
    InvoiceLine,
    InvoiceStatus,
    RevenueCategory,
)
from fieldhouse.reports.ledger import EntryType, select_ledger, sum_entries
from fieldhouse.reports.scope import ReportScope


@dataclass
class Revenue:
    # Payments less reversals, plus transfers from other categories.
    collected_cents: int = 0
    refunded_cents: int = 0
    net_cents_by_interval: dict[date, int] = field(default_factory=dict)

    @property
    def net_cents(self) -> int:
        return self.collected_cents - self.refunded_cents


async def load_revenue(session: AsyncSession, scope: ReportScope) -> dict[RevenueCategory, Revenue]:
    """Return the categories that have a transaction, highest net amount first."""
    ledger = select_ledger(scope)
    rows = await session.execute(
        select(
            ledger.c.revenue_category,
            scope.select_interval_start(func.timezone(ledger.c.timezone, ledger.c.occurred_at)),
            sum_entries(ledger, EntryType.PAYMENT, EntryType.REVERSAL, EntryType.TRANSFER),
            -sum_entries(ledger, EntryType.REFUND),
        )
        .group_by(ledger.c.revenue_category, "interval_start")
        .order_by(ledger.c.revenue_category)
    )
    revenues: dict[RevenueCategory, Revenue] = defaultdict(Revenue)
    for category, interval_start, collected_cents, refunded_cents in rows:
        revenue = revenues[category]
        revenue.collected_cents += collected_cents
        revenue.refunded_cents += refunded_cents
        revenue.net_cents_by_interval[interval_start] = collected_cents - refunded_cents
    return dict(sorted(revenues.items(), key=lambda item: -item[1].net_cents))


async def sum_discounts(session: AsyncSession, scope: ReportScope) -> int:
    """Return the cents of aid and discounts on the invoices issued in `scope`."""
    statement = (
        select(func.sum(-InvoiceLine.amount_cents))
        .join_from(InvoiceLine, Invoice)
        .where(_match_issued_invoices(scope), InvoiceLine.type.in_(DISCOUNT_LINE_TYPES))
    )
    return await session.scalar(statement) or 0


async def sum_balances(session: AsyncSession, scope: ReportScope) -> int:
    """Return the cents that are still unpaid on the invoices issued in `scope`."""
    statement = select(func.sum(Invoice.total_cents - Invoice.paid_cents))
    return await session.scalar(statement.where(_match_issued_invoices(scope))) or 0


def _match_issued_invoices(scope: ReportScope) -> ColumnElement[bool]:
    return and_(
        Invoice.branch_id.in_(scope.branch_ids),
        Invoice.issued_at.between(scope.first_date, scope.last_date),
        Invoice.status.in_([InvoiceStatus.OPEN, InvoiceStatus.PAID]),
    )
