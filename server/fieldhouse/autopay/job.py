"""The autopay job. Each run does a bounded share of the work and leaves the rest to the next."""

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.autopay.charging import charge_due_invoices
from fieldhouse.autopay.collections import load_collections, lock_invoice_batch
from fieldhouse.autopay.coverage import IS_ANNOUNCED, IS_CONSENT_ACTIVE, select_open_invoices
from fieldhouse.autopay.models import AutopayConsent, InvoiceCollection
from fieldhouse.autopay.notifications import build_upcoming_charge_notice
from fieldhouse.autopay.retries import process_finished_attempts
from fieldhouse.autopay.schedule import NOTICE_PERIOD, calculate_charge_date, select_branch_date
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.models import Card, Invoice
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.sweep_batches import commit_batches, create_run_deadline
from fieldhouse.notifications.sending import send_notices


async def run_autopay(session: AsyncSession, gateway: PaymentGateway) -> None:
    """The three steps share one deadline, and each processes at least one batch."""
    deadline = create_run_deadline()
    await commit_batches(session, _announce_charges, deadline=deadline)
    await charge_due_invoices(session, gateway, deadline=deadline)
    await commit_batches(session, process_finished_attempts, deadline=deadline)


async def _announce_charges(session: AsyncSession) -> int:
    statement = select_open_invoices().where(
        Invoice.due_date <= select_branch_date() + NOTICE_PERIOD.days,
        ~Invoice.has_pending_payment,
        InvoiceCollection.payment_id.is_(None),
        IS_CONSENT_ACTIVE,
        ~IS_ANNOUNCED,
    )
    batch = await lock_invoice_batch(session, statement)
    result = await session.execute(
        batch.add_columns(AutopayConsent.id, Card).join(Card, Card.id == AutopayConsent.card_id)
    )
    rows = result.all()
    collections = await load_collections(session, [row.Invoice for row in rows])
    notices = []
    for (invoice, consent_id, card), collection in zip(rows, collections, strict=True):
        today = get_current_date(invoice.branch.timezone)
        collection.announced_consent_id = consent_id
        collection.announced_due_date = invoice.due_date
        collection.announced_cents = invoice.balance_cents
        collection.charge_date = calculate_charge_date(invoice.due_date, today=today)
        collection.decline_count = 0
        notices.append(build_upcoming_charge_notice(invoice, card, collection.charge_date))
    await send_notices(session, notices)
    return len(rows)
