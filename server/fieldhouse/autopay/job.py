"""The autopay job. Each run processes bounded batches and leaves the rest to the next run."""

import time
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.autopay.collections import load_collections, lock_invoice_batch
from fieldhouse.autopay.coverage import IS_ANNOUNCED, IS_CONSENT_ACTIVE, select_open_invoices
from fieldhouse.autopay.models import AutopayConsent, InvoiceCollection
from fieldhouse.autopay.notifications import build_upcoming_charge_notice
from fieldhouse.autopay.retries import process_finished_attempts
from fieldhouse.autopay.schedule import NOTICE_PERIOD, calculate_charge_date, select_branch_date
from fieldhouse.billing.card_payments import create_payment_intent
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.gateway_calls import MAX_CONCURRENT_CALLS
from fieldhouse.billing.models import Card, ChargeOrigin, Invoice, Payment, PaymentStatus
from fieldhouse.billing.sweeps import send_charges
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.sweep_failures import commit_or_skip_record
from fieldhouse.notifications.sending import send_notices

MAX_CHARGES_PER_RUN = 200
# After this time, a run starts no further group of MAX_CONCURRENT_CALLS charges.
CHARGE_TIME_LIMIT_SECONDS = 3
# Pauses charging in a processor's outage, which would otherwise leave every payment pending.
MAX_PENDING_PAYMENTS = 200


async def run_autopay(session: AsyncSession, gateway: PaymentGateway) -> None:
    await _announce_charges(session)
    await session.commit()
    await _charge_due_invoices(session, gateway)
    await process_finished_attempts(session)
    await session.commit()


async def _announce_charges(session: AsyncSession) -> None:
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


async def _charge_due_invoices(session: AsyncSession, gateway: PaymentGateway) -> None:
    deadline = time.monotonic() + CHARGE_TIME_LIMIT_SECONDS
    consent_ids = await _list_due_consent_ids(session)
    for offset in range(0, len(consent_ids), MAX_CONCURRENT_CALLS):
        payment_ids = []
        for consent_id in consent_ids[offset : offset + MAX_CONCURRENT_CALLS]:
            async with commit_or_skip_record(session, AutopayConsent, consent_id):
                if payment := await _create_intent(session, consent_id):
                    payment_ids.append(payment.id)
        await send_charges(session, gateway, payment_ids=payment_ids)
        if time.monotonic() >= deadline:
            return


async def _list_due_consent_ids(session: AsyncSession) -> list[UUID]:
    pending_counts = await session.scalars(
        select(func.count()).where(
            Payment.status == PaymentStatus.PENDING, Payment.origin == ChargeOrigin.AUTOPAY
        )
    )
    if pending_counts.one() >= MAX_PENDING_PAYMENTS:
        return []
    consent_ids = await session.scalars(
        _select_due_invoices().with_only_columns(AutopayConsent.id).limit(MAX_CHARGES_PER_RUN)
    )
    return list(consent_ids.unique())


def _select_due_invoices() -> Select[Invoice]:
    return select_open_invoices().where(
        Invoice.due_date <= select_branch_date(),
        ~Invoice.has_pending_payment,
        InvoiceCollection.charge_date <= select_branch_date(),
        InvoiceCollection.payment_id.is_(None),
        IS_CONSENT_ACTIVE,
        IS_ANNOUNCED,
    )


async def _create_intent(session: AsyncSession, consent_id: UUID) -> Payment | None:
    """Create one payment for the consent's due invoices, unless another worker or payer has."""
    # The consent's lock orders this intent with a request that ends the consent or its card.
    card = await session.scalar(
        select(Card)
        .join(AutopayConsent, AutopayConsent.card_id == Card.id)
        .where(AutopayConsent.id == consent_id)
        .with_for_update(of=AutopayConsent, key_share=True, skip_locked=True)
    )
    if card is None:
        return None
    statement = _select_due_invoices().where(AutopayConsent.id == consent_id)
    invoices = list(await session.scalars(await lock_invoice_batch(session, statement)))
    if not invoices:
        return None
    payment = await create_payment_intent(
        session,
        invoices=invoices,
        card=card,
        amount_cents=sum(invoice.balance_cents for invoice in invoices),
        origin=ChargeOrigin.AUTOPAY,
    )
    for collection in await load_collections(session, invoices):
        collection.payment_id = payment.id
    return payment
