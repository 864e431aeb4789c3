"""Reminders for the invoices that autopay will not pay, and for its cards that expire."""

from datetime import timedelta

from sqlalchemy import Select, and_, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.autopay.collections import NOTICE_BATCH_SIZE, load_collections, lock_invoice_batch
from fieldhouse.autopay.coverage import (
    HAS_EXHAUSTED_RETRIES,
    IS_CONSENT_ACTIVE,
    select_open_invoices,
)
from fieldhouse.autopay.models import AutopayConsent, ConsentScope, InvoiceCollection
from fieldhouse.autopay.notifications import build_card_expiry_notice, build_reminder_notice
from fieldhouse.autopay.schedule import select_branch_date
from fieldhouse.billing.models import Card, Invoice, InvoiceStatus
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.notifications.sending import send_notices

# Days from the due date. After downtime, only the latest of the missed reminders is sent.
REMINDER_DAY_OFFSETS = (-3, 0, 7, 21)
MAX_REMINDER_DAY_OFFSET = 30
CARD_EXPIRY_WARNING_PERIOD = timedelta(days=30)


async def send_invoice_reminders(session: AsyncSession, *, has_gateway: bool) -> int:
    today = select_branch_date()
    last_notice_date = func.coalesce(InvoiceCollection.reminder_date, Invoice.issued_at)
    reminder_dates = [Invoice.due_date + offset for offset in REMINDER_DAY_OFFSETS]
    statement = select_open_invoices().where(
        Invoice.household_id.is_not(None),
        ~Invoice.has_pending_payment,
        Invoice.due_date.between(
            today - MAX_REMINDER_DAY_OFFSET, today - min(REMINDER_DAY_OFFSETS)
        ),
        or_(*(and_(day > last_notice_date, day <= today) for day in reminder_dates)),
    )
    if has_gateway:
        statement = statement.where(or_(~IS_CONSENT_ACTIVE, HAS_EXHAUSTED_RETRIES))
    invoices = await claim_reminder_batch(session, statement)
    await send_notices(session, [build_reminder_notice(invoice) for invoice in invoices])
    return len(invoices)


async def claim_reminder_batch(session: AsyncSession, statement: Select[Invoice]) -> list[Invoice]:
    """Lock a batch of the invoices of `statement`, and record that they were reminded today."""
    invoices = list(await session.scalars(await lock_invoice_batch(session, statement)))
    collections = await load_collections(session, invoices)
    for invoice, collection in zip(invoices, collections, strict=True):
        collection.reminder_date = get_current_date(invoice.branch.timezone)
    return invoices


async def send_card_expiry_warnings(session: AsyncSession) -> int:
    """Warn once about each card that is about to expire and that autopay still needs."""
    warning_horizon = get_current_time() + CARD_EXPIRY_WARNING_PERIOD
    unpaid_consent_ids = (
        select(InvoiceCollection.consent_id)
        .join(Invoice, Invoice.id == InvoiceCollection.invoice_id)
        .where(Invoice.status == InvoiceStatus.OPEN)
    )
    required_card_ids = select(AutopayConsent.card_id).where(
        IS_CONSENT_ACTIVE,
        or_(AutopayConsent.scope == ConsentScope.DUES, AutopayConsent.id.in_(unpaid_consent_ids)),
    )
    result = await session.scalars(
        select(Card)
        .where(
            tuple_(Card.exp_year, Card.exp_month) < (warning_horizon.year, warning_horizon.month),
            Card.expiry_warned_at.is_(None),
            Card.id.in_(required_card_ids),
        )
        .limit(NOTICE_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    cards = result.all()
    for card in cards:
        card.expiry_warned_at = get_current_time()
    await send_notices(session, [build_card_expiry_notice(card) for card in cards])
    return len(cards)
