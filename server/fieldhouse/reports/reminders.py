"""Reminders that an admin sends from the unpaid report. An invoice gets at most one a day."""

from dataclasses import dataclass

from sqlalchemy import Select, func
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.autopay.collections import NOTICE_BATCH_SIZE
from fieldhouse.autopay.notifications import build_reminder_notice
from fieldhouse.autopay.reminders import claim_reminder_batch
from fieldhouse.billing.models import Invoice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.reports.unpaid import (
    BALANCE_CENTS,
    UnpaidFilter,
    match_remindable_invoices,
    select_unpaid_invoices,
)


@dataclass(frozen=True)
class ReminderPreview:
    household_count: int
    overdue_cents: int


async def preview_reminders(session: AsyncSession, unpaid_filter: UnpaidFilter) -> ReminderPreview:
    statement = _select_remindable_invoices(unpaid_filter).with_only_columns(
        func.count(Invoice.household_id.distinct()), func.coalesce(func.sum(BALANCE_CENTS), 0)
    )
    return ReminderPreview(*(await session.execute(statement)).one())


async def send_overdue_reminders(session: AsyncSession, unpaid_filter: UnpaidFilter) -> int:
    """Return the number of households that were reminded."""
    statement = _select_remindable_invoices(unpaid_filter)
    invoice_ids = list(await session.scalars(statement.with_only_columns(Invoice.id)))
    invoices: list[Invoice] = []
    for start in range(0, len(invoice_ids), NOTICE_BATCH_SIZE):
        batch = statement.where(Invoice.id.in_(invoice_ids[start : start + NOTICE_BATCH_SIZE]))
        invoices += await claim_reminder_batch(
            session, batch.options(contains_eager(Invoice.branch))
        )
    await send_notices(session, [build_reminder_notice(invoice) for invoice in invoices])
    return len({invoice.household_id for invoice in invoices})


def _select_remindable_invoices(unpaid_filter: UnpaidFilter) -> Select[Invoice]:
    return select_unpaid_invoices(unpaid_filter).where(match_remindable_invoices())
