"""A card payment in three steps: commit the intent, call the gateway, record the result."""

from collections.abc import Collection, Mapping, Sequence
from datetime import timedelta
from functools import partial
from typing import Protocol
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from fieldhouse.auth.actor import SYSTEM_ACTOR, Actor
from fieldhouse.auth.models import User
from fieldhouse.billing.allocation import allocate_amount, apply_amount
from fieldhouse.billing.cards import get_chargeable_card, save_card_after_payment
from fieldhouse.billing.gateway import ChargeResult, FailureReason, PaymentGateway, SuccessfulCharge
from fieldhouse.billing.gateway_calls import look_up_charge, request_charge
from fieldhouse.billing.invoices import lock_invoices
from fieldhouse.billing.models import (
    Card,
    ChargeOrigin,
    Invoice,
    InvoiceStatus,
    Payment,
    PaymentMethod,
    PaymentStatus,
)
from fieldhouse.billing.notifications import notify_payment_failed, notify_payment_succeeded
from fieldhouse.billing.refunds import create_allocation_refund
from fieldhouse.core.clock import get_current_time
from fieldhouse.idempotency.keys import IdempotentWrite

LATE_CHARGE_SEARCH_PERIOD = timedelta(days=7)


class ChargeRecorder(Protocol):
    """`record_charge_result`, or a higher domain's wrapper that takes its own locks first."""

    async def __call__(
        self, session: AsyncSession, *, payment: Payment, result: ChargeResult
    ) -> object: ...


def add_payment_intent(
    session: AsyncSession,
    *,
    invoices: Sequence[Invoice],
    card: Card,
    amount_cents: int,
    limits: Mapping[UUID, int] | None = None,
    origin: ChargeOrigin = ChargeOrigin.MEMBER,
    payment_id: UUID | None = None,
) -> Payment:
    """Add, without a flush, a pending payment for the locked `invoices` of one household."""
    payment = Payment(
        id=payment_id or uuid4(),
        household_id=invoices[0].household_id,
        user_id=card.user_id,
        method=PaymentMethod.CARD,
        status=PaymentStatus.PENDING,
        amount_cents=amount_cents,
        currency=invoices[0].currency,
        origin=origin,
        card_id=card.id,
        card_brand=card.brand,
        card_last4=card.last4,
        allocations=allocate_amount(invoices, amount_cents, limits),
        # The UPDATE that records the result synchronizes only attributes that have been set.
        gateway_charge_id=None,
        failure_reason=None,
    )
    for allocation in payment.allocations:
        allocation.invoice.has_pending_payment = True
    session.add(payment)
    return payment


async def record_charge_result(
    session: AsyncSession,
    *,
    payment: Payment,
    result: ChargeResult,
    actor: Actor = SYSTEM_ACTOR,
    failure_target: str | None = None,
) -> bool:
    """Apply `result` to `payment` and its invoices, and notify the payer.

    Return False when another caller has already recorded the result; `payment.status` is current
    either way. `failure_target` is the deep link for a failure, in place of a draft invoice's.
    `actor` is the payer only when their own request returns `result`.
    """
    invoices = await lock_invoices(session, payment.invoice_ids)
    if not await store_charge_result(session, payment=payment, invoices=invoices, result=result):
        return False
    if isinstance(result, SuccessfulCharge):
        await notify_payment_succeeded(session, payment=payment, invoices=invoices, actor=actor)
    # The autopay job sends its own notice of a failure, with the date of the retry.
    elif payment.origin is not ChargeOrigin.AUTOPAY:
        await notify_payment_failed(
            session, payment=payment, invoice=invoices[0], target=failure_target, actor=actor
        )
    return True


async def store_charge_result(
    session: AsyncSession, *, payment: Payment, invoices: Sequence[Invoice], result: ChargeResult
) -> bool:
    """Like `record_charge_result`, for the payment's locked `invoices` and without a notice."""
    if not await _update_pending_payment(session, payment, result):
        await session.refresh(payment, ["status", "gateway_charge_id", "failure_reason"])
        return False
    for invoice in invoices:
        invoice.has_pending_payment = False
    if isinstance(result, SuccessfulCharge):
        await _apply_payment(session, payment, invoices, can_issue_drafts=True)
    return True


async def record_late_charge(
    session: AsyncSession, *, payment: Payment, result: ChargeResult
) -> None:
    """Apply a charge that was found after `payment` failed, and refund what is no longer due."""
    if not isinstance(result, SuccessfulCharge):
        return
    invoices = await lock_invoices(session, payment.invoice_ids)
    await session.refresh(payment, ["status"])
    if payment.status is not PaymentStatus.FAILED:
        return
    payment.status = PaymentStatus.SUCCEEDED
    payment.gateway_charge_id = result.charge_id
    payment.failure_reason = None
    payment.lookup_until = None
    # The failure ended the checkout that a draft belongs to, so its share is refunded.
    await _apply_payment(session, payment, invoices, can_issue_drafts=False)
    await notify_payment_succeeded(session, payment=payment, invoices=invoices, actor=SYSTEM_ACTOR)


async def charge_invoices(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    invoices: Sequence[Invoice],
    card: Card,
    amount_cents: int,
    limits: Mapping[UUID, int] | None = None,
    origin: ChargeOrigin = ChargeOrigin.MEMBER,
    payment_id: UUID | None = None,
    write: IdempotentWrite | None = None,
    record_result: ChargeRecorder = record_charge_result,
) -> Payment:
    """Charge `card` for the locked `invoices`. An unknown outcome leaves the payment pending.

    The first commit stores the caller's changes together with the intent and releases every lock.
    `write`, whose key the caller has claimed, records the payment's id in that commit.
    """
    payment = add_payment_intent(
        session,
        invoices=invoices,
        card=card,
        amount_cents=amount_cents,
        limits=limits,
        origin=origin,
        payment_id=payment_id,
    )
    if write is not None:
        write.record_result(payment.id)
    await session.commit()
    if result := await request_charge(gateway, payment=payment, card=card):
        await record_result(session, payment=payment, result=result)
        await session.commit()
    return payment


async def refresh_payment_result(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    payment_id: UUID,
    record_result: ChargeRecorder = record_charge_result,
) -> Payment:
    """Return the payment. If it is pending, commit, look its charge up and record the result."""
    payment = await session.get_one(
        Payment, payment_id, options=[selectinload(Payment.allocations)], populate_existing=True
    )
    if payment.status is PaymentStatus.PENDING:
        await session.commit()
        if result := await look_up_charge(gateway, payment=payment):
            await record_result(session, payment=payment, result=result)
            await session.commit()
    return payment


async def pay_invoices(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    invoice_ids: Collection[UUID],
    user_id: UUID,
    card_id: UUID,
    amount_cents: int,
    write: IdempotentWrite,
) -> Payment:
    """Pay at a member's request. A retry of `write` returns the first payment."""
    if not await write.claim_key(session):
        return await refresh_payment_result(session, gateway, payment_id=write.result_ids[0])
    invoices = await lock_invoices(session, invoice_ids)
    payer = Actor.from_user(await session.get_one(User, user_id))
    return await charge_invoices(
        session,
        gateway,
        invoices=invoices,
        card=await get_chargeable_card(session, user_id=user_id, card_id=card_id),
        amount_cents=amount_cents,
        write=write,
        record_result=partial(record_charge_result, actor=payer),
    )


async def _update_pending_payment(
    session: AsyncSession, payment: Payment, result: ChargeResult
) -> bool:
    statement = update(Payment).where(
        Payment.id == payment.id, Payment.status == PaymentStatus.PENDING
    )
    if isinstance(result, SuccessfulCharge):
        statement = statement.values(
            status=PaymentStatus.SUCCEEDED, gateway_charge_id=result.charge_id
        )
    else:
        statement = statement.values(status=PaymentStatus.FAILED, failure_reason=result.reason)
        if result.reason is FailureReason.NOT_PROCESSED:
            lookup_until = get_current_time() + LATE_CHARGE_SEARCH_PERIOD
            statement = statement.values(lookup_until=lookup_until)
    updated_id = await session.scalar(
        statement.returning(Payment.id).execution_options(synchronize_session="fetch")
    )
    return updated_id is not None


async def _apply_payment(
    session: AsyncSession, payment: Payment, invoices: Sequence[Invoice], *, can_issue_drafts: bool
) -> None:
    allocation_by_invoice_id = {item.invoice_id: item for item in payment.allocations}
    for invoice in invoices:
        allocation = allocation_by_invoice_id[invoice.id]
        applied_cents = 0
        if can_issue_drafts or invoice.status is not InvoiceStatus.DRAFT:
            applied_cents = min(allocation.amount_cents, invoice.balance_cents)
            apply_amount(invoice, applied_cents)
        # excess_cents is positive if the invoice was paid, credited or voided in the meantime.
        if excess_cents := allocation.amount_cents - applied_cents:
            create_allocation_refund(
                session,
                payment=payment,
                allocation=allocation,
                invoice=invoice,
                amount_cents=excess_cents,
            )
    if payment.card_id is not None:
        await save_card_after_payment(session, payment.card_id)
