"""Totals by clerk and payment method."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import PaymentMethod
from fieldhouse.reports.ledger import EntryType, select_ledger, sum_entries
from fieldhouse.reports.scope import ReportScope


@dataclass(frozen=True)
class ClerkTotals:
    # None for the gateway's transactions, and for desk payments that predate the column.
    clerk_id: UUID | None
    # None for refunds paid out at the desk, whatever the method of their payment.
    method: PaymentMethod | None
    payment_count: int
    taken_cents: int
    refunded_cents: int
    reversed_cents: int

    @property
    def net_cents(self) -> int:
        return self.taken_cents - self.refunded_cents - self.reversed_cents


async def list_clerk_totals(
    session: AsyncSession, scope: ReportScope, *, clerk_id: UUID | None = None
) -> list[ClerkTotals]:
    """Return the totals of `clerk_id`, or by default those of every clerk."""
    ledger = select_ledger(scope)
    statement = select(
        ledger.c.clerk_id,
        case((~ledger.c.is_paid_out, ledger.c.method)).label("totals_method"),
        func.count(ledger.c.payment_id.distinct()).filter(ledger.c.type == EntryType.PAYMENT.value),
        sum_entries(ledger, EntryType.PAYMENT),
        -sum_entries(ledger, EntryType.REFUND),
        -sum_entries(ledger, EntryType.REVERSAL),
    ).group_by(ledger.c.clerk_id, "totals_method")
    # A transfer is between two invoices of one branch, and no clerk handles its money.
    statement = statement.where(ledger.c.type != EntryType.TRANSFER.value)
    if clerk_id:
        statement = statement.where(ledger.c.clerk_id == clerk_id)
    return [ClerkTotals(*row) for row in await session.execute(statement.order_by("totals_method"))]
