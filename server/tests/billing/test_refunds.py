import asyncio

import pytest
from sqlalchemy import func, select

from dev.factories.billing import create_card, create_card_payment, create_open_invoice
from dev.fake_payment_gateway import CardNumber, Outage
from fieldhouse.billing.adjustments import credit_invoice, refund_invoice, void_invoice
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.invoices import lock_invoice
from fieldhouse.billing.models import PaymentMethod, RefundStatus
from fieldhouse.billing.refunds import mark_refund_paid_out, send_refunds
from fieldhouse.billing.sweeps import resolve_pending_payments, send_pending_refunds
from fieldhouse.core.errors import ConflictError
from fieldhouse.notifications.models import Notification
from fieldhouse.notifications.types import NotificationType


@pytest.fixture
async def card_refund(session, gateway, invoice, card):
    """An unsent refund of a whole card payment."""
    await create_card_payment(session, gateway, invoice, card)
    [refund] = await void_invoice(session, invoice=invoice)
    await session.commit()
    return refund


@pytest.fixture
async def cash_refund(session, invoice):
    await record_desk_payment(
        session, invoices=[invoice], method=PaymentMethod.CASH, amount_cents=4500
    )
    [refund] = await void_invoice(session, invoice=invoice)
    await session.commit()
    return refund


@pytest.fixture
def run_sweeps(session_factory, gateway):
    async def run_sweeps():
        async with session_factory() as session:
            await resolve_pending_payments(session, gateway)
            await send_pending_refunds(session, gateway)

    return run_sweeps


async def test_void_refunds_original_card(session, gateway, card_refund):
    await send_refunds(session, gateway, refunds=[card_refund])

    assert (card_refund.status, gateway.ledger.calculate_net_cents()) == (RefundStatus.SUCCEEDED, 0)


async def test_void_refunds_every_payment(session, gateway, invoice, card):
    await create_card_payment(session, gateway, invoice, card, amount_cents=1000)
    await create_card_payment(session, gateway, invoice, card, amount_cents=3500)

    await send_refunds(session, gateway, refunds=await void_invoice(session, invoice=invoice))

    assert [charge.refunded_cents for charge in gateway.ledger.list_charges()] == [1000, 3500]


async def test_second_void_refunds_nothing(session, invoice, card_refund):
    assert await void_invoice(session, invoice=invoice) == []


async def test_void_refunds_only_its_share_of_combined_charge(
    session, client, gateway, head, invoice, card, post_payment
):
    second_invoice = await create_open_invoice(session, head, amount_cents=1500)
    await post_payment(client, [invoice, second_invoice], card)

    refunds = await void_invoice(session, invoice=await lock_invoice(session, invoice.id))
    await send_refunds(session, gateway, refunds=refunds)

    assert gateway.ledger.calculate_net_cents() == 1500


@pytest.mark.parametrize(
    ("credit_cents", "expected_balance_cents", "expected_net_cents"),
    [(1000, 500, 3000), (1500, 0, 3000), (2000, 0, 2500), (4500, 0, 0)],
)
async def test_credit_covers_balance_before_refunding(
    session, gateway, invoice, card, credit_cents, expected_balance_cents, expected_net_cents
):
    await create_card_payment(session, gateway, invoice, card, amount_cents=3000)

    refunds = await credit_invoice(
        session, invoice=invoice, description="Withdrawal", amount_cents=credit_cents
    )
    await send_refunds(session, gateway, refunds=refunds)

    assert invoice.balance_cents == expected_balance_cents
    assert invoice.paid_cents == gateway.ledger.calculate_net_cents() == expected_net_cents


async def test_refund_keeps_balance_unchanged(session, gateway, invoice, card):
    await create_card_payment(session, gateway, invoice, card, amount_cents=3000)

    await refund_invoice(session, invoice=invoice, description="Pool closed", amount_cents=1000)

    assert (invoice.paid_cents, invoice.balance_cents) == (2000, 1500)


async def test_refund_above_paid_amount_is_refused(session, invoice):
    with pytest.raises(ConflictError, match="amount_too_large"):
        await refund_invoice(session, invoice=invoice, description="Pool closed", amount_cents=1)


async def test_cash_refund_is_due_at_desk(cash_refund):
    assert cash_refund.status is RefundStatus.DUE


async def test_due_refund_can_be_marked_paid_out(session, cash_refund):
    await mark_refund_paid_out(session, refund_id=cash_refund.id)

    assert cash_refund.status is RefundStatus.PAID_OUT


async def test_pending_card_refund_cannot_be_paid_out(session, card_refund):
    with pytest.raises(ConflictError, match="refund_not_due"):
        await mark_refund_paid_out(session, refund_id=card_refund.id)


async def test_rejected_card_refund_becomes_due(session, gateway, card_refund):
    gateway.ledger.clear()

    await send_refunds(session, gateway, refunds=[card_refund])

    assert card_refund.status is RefundStatus.DUE


async def test_card_refund_without_gateway_becomes_due(session, card_refund):
    await send_refunds(session, None, refunds=[card_refund])

    assert card_refund.status is RefundStatus.DUE


@pytest.mark.parametrize("outage", list(Outage))
async def test_sweep_completes_refund_after_outage(
    session, gateway, card_refund, run_sweeps, outage
):
    gateway.set_outage(outage)
    await send_refunds(session, gateway, refunds=[card_refund])
    gateway.set_outage(None)

    await run_sweeps()

    await session.refresh(card_refund)
    assert (card_refund.status, gateway.ledger.calculate_net_cents()) == (RefundStatus.SUCCEEDED, 0)


async def test_concurrent_sweeps_notify_once(session, gateway, card_refund, run_sweeps):
    gateway.latency_seconds = 0.05

    await asyncio.gather(run_sweeps(), run_sweeps())

    is_refund = Notification.type == NotificationType.PAYMENT_REFUNDED
    assert await session.scalar(select(func.count()).where(is_refund)) == 1


async def test_charge_that_succeeds_after_void_is_refunded(
    session, gateway, head, invoice, run_sweeps
):
    card = await create_card(session, head, number=CardNumber.TIMEOUT)
    await create_card_payment(session, gateway, invoice, card)
    await void_invoice(session, invoice=invoice)
    await session.commit()

    await run_sweeps()

    assert [charge.refunded_cents for charge in gateway.ledger.list_charges()] == [4500]
