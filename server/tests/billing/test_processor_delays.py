"""A search that lags, a charge that settles late, and idempotency keys that expire."""

from datetime import timedelta

import pytest

from dev.factories.billing import create_card, create_card_payment, create_open_invoice
from dev.fake_payment_gateway import CardNumber, Delay, Outage
from fieldhouse.billing.card_payments import record_charge_result
from fieldhouse.billing.gateway import FailedCharge, FailureReason
from fieldhouse.billing.refunds import create_refunds, send_refunds


@pytest.fixture
async def timeout_card(session, head):
    return await create_card(session, head, number=CardNumber.TIMEOUT)


@pytest.fixture
def create_missed_charge(session, gateway, timeout_card):
    """Return a function that charges an invoice, but records the payment as not processed."""

    async def create_missed_charge(invoice):
        payment = await create_card_payment(session, gateway, invoice, timeout_card)
        result = FailedCharge(FailureReason.NOT_PROCESSED)
        await record_charge_result(session, payment=payment, result=result)

    return create_missed_charge


@pytest.fixture
async def refund(session, gateway, invoice, card):
    await create_card_payment(session, gateway, invoice, card)
    [refund] = await create_refunds(session, {invoice: 1000})
    return refund


async def get_status(session, record):
    await session.refresh(record, ["status"])
    return record.status


async def test_member_payment_is_not_merchant_initiated(
    client, gateway, invoice, card, post_payment
):
    payment = (await post_payment(client, [invoice], card)).json()

    assert not gateway.ledger.find_charge_request(payment["id"]).is_merchant_initiated


@pytest.mark.parametrize(("minutes", "expected"), [(59, "pending"), (60, "succeeded")])
async def test_payment_stays_pending_while_the_search_lags(
    session, gateway, clock, invoice, timeout_card, run_job, minutes, expected
):
    gateway.set_delay(Delay.SEARCH, timedelta(hours=1))
    payment = await create_card_payment(session, gateway, invoice, timeout_card)
    clock.shift(timedelta(minutes=minutes))

    await run_job("resolve_payments")

    assert await get_status(session, payment) == expected


async def test_two_workers_apply_a_late_charge_once(
    session, invoice, create_missed_charge, run_job
):
    await create_missed_charge(invoice)

    await run_job("find_late_charges", run_count=2)

    await session.refresh(invoice)
    assert (invoice.paid_cents, invoice.refunded_cents) == (4500, 0)


async def test_late_charge_for_a_paid_invoice_is_refunded(
    session, gateway, invoice, card, create_missed_charge, run_job
):
    await create_missed_charge(invoice)
    await create_card_payment(session, gateway, invoice, card)

    await run_job("find_late_charges")
    await run_job("send_refunds")

    assert gateway.ledger.calculate_net_cents() == 4500


async def test_late_charge_for_a_failed_checkout_is_refunded(
    session, gateway, head, create_missed_charge, run_job
):
    await create_missed_charge(await create_open_invoice(session, head, is_draft=True))

    await run_job("find_late_charges")
    await run_job("send_refunds")

    assert gateway.ledger.calculate_net_cents() == 0


@pytest.mark.parametrize(("hours", "expected"), [(23, "pending"), (24, "succeeded")])
async def test_refund_waits_for_settlement(
    session, gateway, clock, refund, run_job, hours, expected
):
    gateway.set_delay(Delay.SETTLEMENT, timedelta(days=1))
    await send_refunds(session, gateway, refunds=[refund])
    clock.shift(timedelta(hours=hours))

    await run_job("send_refunds")

    assert await get_status(session, refund) == expected


async def test_refund_is_not_repeated_after_its_key_expires(session, gateway, refund, run_job):
    gateway.set_outage(Outage.RESPONSE_LOST)
    await send_refunds(session, gateway, refunds=[refund])
    gateway.set_outage(None)
    gateway.ledger.expire_refund_keys()

    await run_job("send_refunds")

    assert gateway.ledger.calculate_net_cents() == 3500
