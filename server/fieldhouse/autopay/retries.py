"""What follows an automatic charge once its result is known, whichever process recorded it."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.autopay.collections import lock_invoice_batch
from fieldhouse.autopay.coverage import IS_CONSENT_ACTIVE
from fieldhouse.autopay.models import AutopayConsent, InvoiceCollection
from fieldhouse.autopay.notifications import build_decline_notice
from fieldhouse.autopay.schedule import MAX_DECLINE_COUNT, RETRY_DELAYS, UNPROCESSED_RETRY_DELAY
from fieldhouse.billing.gateway import FailureReason
from fieldhouse.billing.models import Invoice, InvoiceStatus, Payment, PaymentStatus
from fieldhouse.core.clock import get_current_date
from fieldhouse.notifications.sending import send_notices

_SELECT_ATTEMPTED_INVOICES = (
    select(Invoice)
    .join(Invoice.branch)
    .join(InvoiceCollection, InvoiceCollection.invoice_id == Invoice.id)
    .join(Payment, Payment.id == InvoiceCollection.payment_id)
    .outerjoin(AutopayConsent, AutopayConsent.id == InvoiceCollection.announced_consent_id)
    .where(Payment.status != PaymentStatus.PENDING)
    .options(contains_eager(Invoice.branch))
    .execution_options(populate_existing=True)
)


async def process_finished_attempts(session: AsyncSession) -> int:
    """Schedule the retry of each failed attempt, and tell the member of each decline."""
    batch = await lock_invoice_batch(session, _SELECT_ATTEMPTED_INVOICES)
    result = await session.execute(batch.add_columns(InvoiceCollection, Payment, IS_CONSENT_ACTIVE))
    rows = result.all()
    notices = []
    for invoice, collection, payment, is_consent_active in rows:
        today = get_current_date(invoice.branch.timezone)
        collection.payment_id = None
        if payment.status is PaymentStatus.SUCCEEDED or invoice.status is not InvoiceStatus.OPEN:
            # A balance that arises later, as from a bounced check, needs its own notice.
            collection.announced_consent_id = None
            collection.charge_date = None
        elif payment.failure_reason is FailureReason.NOT_PROCESSED:
            collection.charge_date = today + UNPROCESSED_RETRY_DELAY
        else:
            _record_decline(collection, today)
            retry_date = collection.charge_date if is_consent_active else None
            notices.append(build_decline_notice(invoice, payment, retry_date))
    await send_notices(session, notices)
    return len(rows)


def _record_decline(collection: InvoiceCollection, today: date) -> None:
    collection.decline_count += 1
    # The decline's notice takes the place of the reminders up to today.
    collection.reminder_date = today
    if collection.decline_count < MAX_DECLINE_COUNT:
        collection.charge_date = today + RETRY_DELAYS[collection.decline_count - 1]
    else:
        collection.charge_date = None
