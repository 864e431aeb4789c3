"""Periodic jobs that finish gateway work which a request left incomplete."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from itertools import compress
from typing import Protocol, TypeVar

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from fieldhouse.billing.card_payments import record_charge_result
from fieldhouse.billing.gateway import ChargeResult, PaymentGateway
from fieldhouse.billing.gateway_calls import (
    MAX_CONCURRENT_CALLS,
    look_up_charge,
    request_token_deletion,
)
from fieldhouse.billing.models import Card, Payment, PaymentStatus, Refund, RefundStatus
from fieldhouse.billing.refunds import send_refunds
from fieldhouse.clock import get_current_time

RecordT = TypeVar("RecordT", Card, Payment, Refund)


class ChargeRecorder(Protocol):
    """`record_charge_result`, or a higher domain's wrapper that takes its own locks first."""

    async def __call__(
        self, session: AsyncSession, *, payment: Payment, result: ChargeResult
    ) -> object: ...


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
    async for payments in _iterate_batches(session, Payment, statement):
        results = await asyncio.gather(
            *(look_up_charge(gateway, payment=payment) for payment in payments)
        )
        for payment, result in zip(payments, results, strict=True):
            if result is not None:
                await record_result(session, payment=payment, result=result)
                await session.commit()


async def send_pending_refunds(session: AsyncSession, gateway: PaymentGateway) -> None:
    statement = (
        select(Refund)
        .where(Refund.status == RefundStatus.PENDING)
        .options(joinedload(Refund.payment), joinedload(Refund.invoice))
    )
    async for refunds in _iterate_batches(session, Refund, statement):
        await send_refunds(session, gateway, refunds=refunds)


async def purge_cards(session: AsyncSession, gateway: PaymentGateway) -> None:
    """Delete removed and lapsed single-use cards, first at the gateway and then here."""
    statement = select(Card).where(Card.usable_until <= get_current_time())
    async for cards in _iterate_batches(session, Card, statement):
        results = await asyncio.gather(
            *(request_token_deletion(gateway, card=card) for card in cards)
        )
        await session.execute(
            delete(Card).where(Card.id.in_([card.id for card in compress(cards, results)]))
        )
        await session.commit()


async def _iterate_batches(
    session: AsyncSession, model: type[RecordT], statement: Select[RecordT]
) -> AsyncIterator[Sequence[RecordT]]:
    """Yield the rows of `statement` in batches, with no transaction open."""
    statement = statement.order_by(model.id).limit(MAX_CONCURRENT_CALLS)
    batch = (await session.scalars(statement)).all()
    while batch:
        await session.commit()
        yield batch
        batch = (await session.scalars(statement.where(model.id > batch[-1].id))).all()
