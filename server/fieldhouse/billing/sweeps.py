"""Periodic jobs that complete the gateway operations which a request left pending."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from typing import TypeVar

from sqlalchemy import Select, and_, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from fieldhouse.billing.card_payments import (
    ChargeRecorder,
    record_charge_result,
    record_late_charge,
)
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.gateway_calls import (
    MAX_CONCURRENT_CALLS,
    look_up_charge,
    repeat_refund,
    request_token_deletion,
)
from fieldhouse.billing.models import Card, CardState, Payment, PaymentStatus, Refund, RefundStatus
from fieldhouse.billing.refunds import record_refund_result
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.sweep_failures import commit_or_skip_record

RecordT = TypeVar("RecordT", Card, Payment, Refund)
ResultT = TypeVar("ResultT")


async def resolve_pending_payments(
    session: AsyncSession,
    gateway: PaymentGateway,
    *,
    record_result: ChargeRecorder = record_charge_result,
) -> None:
    """Look up every pending payment and record each known result in its own transaction."""
    statement = (
        select(Payment)
        .where(Payment.status == PaymentStatus.PENDING)
        .options(selectinload(Payment.allocations))
    )
    await _sweep_records(
        session,
        Payment,
        statement,
        request_result=lambda payment: look_up_charge(gateway, payment=payment),
        store_result=lambda payment, result: record_result(session, payment=payment, result=result),
    )


async def find_late_charges(session: AsyncSession, gateway: PaymentGateway) -> None:
    """Look up the payments that recently failed as not processed."""
    statement = (
        select(Payment)
        .where(Payment.lookup_until > get_current_time())
        .options(selectinload(Payment.allocations))
    )
    await _sweep_records(
        session,
        Payment,
        statement,
        request_result=lambda payment: look_up_charge(gateway, payment=payment),
        store_result=lambda payment, result: record_late_charge(
            session, payment=payment, result=result
        ),
    )


async def send_pending_refunds(session: AsyncSession, gateway: PaymentGateway) -> None:
    statement = (
        select(Refund)
        .where(
            Refund.status == RefundStatus.PENDING,
            or_(Refund.next_attempt_at.is_(None), Refund.next_attempt_at <= get_current_time()),
        )
        .options(joinedload(Refund.payment), joinedload(Refund.invoice))
    )
    await _sweep_records(
        session,
        Refund,
        statement,
        request_result=lambda refund: repeat_refund(gateway, refund=refund),
        store_result=lambda refund, result: record_refund_result(
            session, refund=refund, result=result
        ),
    )


async def purge_cards(session: AsyncSession, gateway: PaymentGateway) -> None:
    """Delete removed and expired single-use cards, first at the gateway and then here."""
    pending_payments = select(Payment.id).filter_by(card_id=Card.id, status=PaymentStatus.PENDING)
    is_expired = and_(
        Card.state == CardState.SINGLE_USE,
        Card.usable_until <= get_current_time(),
        # The result of a pending payment can still save the card.
        ~pending_payments.exists(),
    )
    await _sweep_records(
        session,
        Card,
        select(Card).where(or_(Card.state == CardState.REMOVED, is_expired)),
        request_result=lambda card: request_token_deletion(gateway, card=card),
        store_result=lambda card, _result: session.execute(delete(Card).filter_by(id=card.id)),
    )


async def _sweep_records(
    session: AsyncSession,
    model: type[RecordT],
    statement: Select[RecordT],
    *,
    request_result: Callable[[RecordT], Awaitable[ResultT | None]],
    store_result: Callable[[RecordT, ResultT], Awaitable[object]],
) -> None:
    """Call the gateway for each row of `statement`, and store each result in its own transaction.

    A record with a falsy result or an exception is left for the next run.
    """
    statement = statement.execution_options(populate_existing=True)
    async for batch in _iterate_batches(session, model, statement):
        calls = {record.id: asyncio.ensure_future(request_result(record)) for record in batch}
        await asyncio.wait(calls.values())
        for record_id, call in calls.items():
            async with commit_or_skip_record(session, model, record_id):
                if result := call.result():
                    # Reload `record`, because a rollback for an earlier record expires the whole
                    # batch.
                    record = await session.scalar(statement.where(model.id == record_id))
                    if record is not None:
                        await store_result(record, result)


async def _iterate_batches(
    session: AsyncSession, model: type[RecordT], statement: Select[RecordT]
) -> AsyncIterator[Sequence[RecordT]]:
    """Yield the rows of `statement` in batches, with no transaction open."""
    statement = statement.order_by(model.id).limit(MAX_CONCURRENT_CALLS)
    batch = (await session.scalars(statement)).all()
    while batch:
        last_id = batch[-1].id
        await session.commit()
        yield batch
        batch = (await session.scalars(statement.where(model.id > last_id))).all()
