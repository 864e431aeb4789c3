"""Charges for announced invoices, in groups that share their transactions."""

import asyncio
import time
from collections import defaultdict
from collections.abc import Mapping, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from fieldhouse.autopay.collections import load_collections, lock_invoice_batch
from fieldhouse.autopay.coverage import IS_ANNOUNCED, IS_CONSENT_ACTIVE, select_open_invoices
from fieldhouse.autopay.models import AutopayConsent, InvoiceCollection
from fieldhouse.autopay.schedule import select_branch_date
from fieldhouse.billing.card_payments import add_payment_intent, store_charge_result
from fieldhouse.billing.gateway import ChargeResult, PaymentGateway, SuccessfulCharge
from fieldhouse.billing.gateway_calls import MAX_CONCURRENT_CALLS, request_charge
from fieldhouse.billing.invoices import lock_invoices
from fieldhouse.billing.models import Card, ChargeOrigin, Invoice, Payment, PaymentStatus
from fieldhouse.billing.notifications import build_receipt_notice
from fieldhouse.core.sweep_batches import process_or_bisect
from fieldhouse.core.sweep_failures import skip_failed_record
from fieldhouse.households.models import Household
from fieldhouse.notifications.sending import send_notices

MAX_CHARGES_PER_RUN = 300
# Pauses charging in a processor's outage, which would otherwise leave every payment pending.
MAX_PENDING_PAYMENTS = 200


async def charge_due_invoices(
    session: AsyncSession, gateway: PaymentGateway, *, deadline: float
) -> None:
    """Charge one group of households, and further ones until `deadline` has passed."""
    household_ids = await _list_due_household_ids(session)
    for offset in range(0, len(household_ids), MAX_CONCURRENT_CALLS):
        group = household_ids[offset : offset + MAX_CONCURRENT_CALLS]
        payment_ids = await process_or_bisect(session, Household, group, _create_intents)
        payments = await _load_payments(session, payment_ids)
        await session.commit()
        results = await _request_charges(gateway, payments)
        # resolve_payments looks up each payment that stays pending.
        await process_or_bisect(session, Payment, list(results), partial(_record_results, results))
        await session.commit()
        if time.monotonic() >= deadline:
            return


async def _list_due_household_ids(session: AsyncSession) -> list[UUID]:
    pending_counts = await session.scalars(
        select(func.count()).where(
            Payment.status == PaymentStatus.PENDING, Payment.origin == ChargeOrigin.AUTOPAY
        )
    )
    if pending_counts.one() >= MAX_PENDING_PAYMENTS:
        return []
    household_ids = await session.scalars(
        _select_due_invoices().with_only_columns(Invoice.household_id).limit(MAX_CHARGES_PER_RUN)
    )
    return [household_id for household_id in household_ids.unique() if household_id]


def _select_due_invoices() -> Select[Invoice]:
    return select_open_invoices().where(
        Invoice.due_date <= select_branch_date(),
        ~Invoice.has_pending_payment,
        InvoiceCollection.charge_date <= select_branch_date(),
        InvoiceCollection.payment_id.is_(None),
        IS_CONSENT_ACTIVE,
        IS_ANNOUNCED,
    )


async def _create_intents(session: AsyncSession, household_ids: Sequence[UUID]) -> list[UUID]:
    """Create a payment for one consent of each household, unless another worker or payer has."""
    statement = _select_due_invoices().where(Invoice.household_id.in_(household_ids))
    cards_by_consent_id = await _lock_consents(session, statement)
    batch = await lock_invoice_batch(
        session, statement.where(AutopayConsent.id.in_(cards_by_consent_id))
    )
    rows = (await session.execute(batch.add_columns(AutopayConsent.id))).all()
    collections = await load_collections(session, [invoice for invoice, _consent_id in rows])
    invoices_by_consent_id = defaultdict(list)
    for invoice, consent_id in rows:
        invoices_by_consent_id[consent_id].append(invoice)

    payments_by_consent_id = {
        consent_id: add_payment_intent(
            session,
            invoices=invoices,
            card=cards_by_consent_id[consent_id],
            amount_cents=sum(invoice.balance_cents for invoice in invoices),
            origin=ChargeOrigin.AUTOPAY,
        )
        for consent_id, invoices in invoices_by_consent_id.items()
    }
    await session.flush()
    for (_invoice, consent_id), collection in zip(rows, collections, strict=True):
        collection.payment_id = payments_by_consent_id[consent_id].id
    return [payment.id for payment in payments_by_consent_id.values()]


async def _lock_consents(session: AsyncSession, statement: Select[Invoice]) -> dict[UUID, Card]:
    """Lock one consent for each household of `statement`, and return the cards by consent id.

    The lock orders the intent with a request that ends the consent or its card. A household's
    other consents wait for the next run, because `send_notices` would merge their receipts.
    """
    consent_ids = await session.scalars(
        statement.with_only_columns(AutopayConsent.id).ext(distinct_on(Invoice.household_id))
    )
    rows = await session.execute(
        select(AutopayConsent.id, Card)
        .join(Card, Card.id == AutopayConsent.card_id)
        .where(AutopayConsent.id.in_(consent_ids.all()))
        .with_for_update(of=AutopayConsent, key_share=True, skip_locked=True)
    )
    return {row.id: row.Card for row in rows}


async def _load_payments(session: AsyncSession, payment_ids: Sequence[UUID]) -> Sequence[Payment]:
    payments = await session.scalars(
        select(Payment)
        .where(Payment.id.in_(payment_ids))
        .options(joinedload(Payment.card), selectinload(Payment.allocations))
        .execution_options(populate_existing=True)
    )
    return payments.all()


async def _request_charges(
    gateway: PaymentGateway, payments: Sequence[Payment]
) -> dict[UUID, ChargeResult]:
    """Charge the committed `payments` concurrently, and return the known results by payment id."""
    results = {}

    async def request_result(payment: Payment) -> None:
        with skip_failed_record(Payment, payment.id):
            if result := await request_charge(gateway, payment=payment, card=payment.card):
                results[payment.id] = result

    await asyncio.gather(*map(request_result, payments))
    return results


async def _record_results(
    results: Mapping[UUID, ChargeResult], session: AsyncSession, payment_ids: Sequence[UUID]
) -> list[UUID]:
    """Store the results and send the receipts. `process_finished_attempts` reports declines."""
    payments = await _load_payments(session, payment_ids)
    locked_invoices = await lock_invoices(
        session, [invoice_id for payment in payments for invoice_id in payment.invoice_ids]
    )
    paid_invoices = {}
    for payment in payments:
        result, invoice_ids = results[payment.id], payment.invoice_ids
        invoices = [invoice for invoice in locked_invoices if invoice.id in invoice_ids]
        is_new = await store_charge_result(
            session, payment=payment, invoices=invoices, result=result
        )
        if is_new and isinstance(result, SuccessfulCharge):
            paid_invoices[payment] = invoices
    receipts = [
        await build_receipt_notice(session, payment=payment, invoices=invoices)
        for payment, invoices in paid_invoices.items()
    ]
    await send_notices(session, receipts)
    return list(payment_ids)
