"""Duplicate and concurrent attempts at a payment never charge the card twice."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.factories.billing import create_card, create_open_invoice
from dev.fake_payment_gateway import CardNumber, Outage
from fieldhouse.billing.card_payments import add_payment_intent, record_charge_result
from fieldhouse.billing.gateway_calls import (
    CHARGE_START_WINDOW,
    MISSING_CHARGE_GRACE_PERIOD,
    request_charge,
)
from fieldhouse.billing.models import InvoiceStatus, PaymentStatus
from fieldhouse.billing.sweeps import resolve_pending_payments
from fieldhouse.notifications.models import Notification
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts


@pytest.fixture
async def intent(session, invoice, card):
    """A committed payment intent, as left by a crash before the gateway call."""
    payment = add_payment_intent(session, invoices=[invoice], card=card, amount_cents=4500)
    await session.flush()
    await session.commit()
    return payment


@pytest.fixture
def run_sweep(session_factory, gateway):
    async def run_sweep(**options):
        async with session_factory() as session:
            await resolve_pending_payments(session, gateway, **options)

    return run_sweep


async def test_concurrent_requests_with_one_key_charge_once(
    client, gateway, invoice, card, post_payment
):
    gateway.latency_seconds = 0.05

    first, second = await asyncio.gather(
        post_payment(client, [invoice], card, amount_cents=2000, idempotency_key="tap"),
        post_payment(client, [invoice], card, amount_cents=2000, idempotency_key="tap"),
    )

    assert first.json()["id"] == second.json()["id"]
    assert list_charged_amounts(gateway) == [2000]


async def test_retry_after_timeout_charges_once(
    session, client, gateway, head, invoice, post_payment
):
    card = await create_card(session, head, number=CardNumber.TIMEOUT)
    first = await post_payment(client, [invoice], card, idempotency_key="retry")

    retry = await post_payment(client, [invoice], card, idempotency_key="retry")

    assert [first.json()["status"], retry.json()["status"]] == ["pending", "succeeded"]
    assert list_charged_amounts(gateway) == [4500]


async def test_new_payment_is_refused_while_one_is_pending(
    session, client, gateway, head, invoice, card, post_payment
):
    await post_payment(
        client, [invoice], await create_card(session, head, number=CardNumber.TIMEOUT)
    )

    response = await post_payment(client, [invoice], card)

    assert response.json()["code"] == "payment_in_progress"
    assert list_charged_amounts(gateway) == [4500]


async def test_two_adults_paying_concurrently_charge_once(
    session, client, create_client, gateway, spouse, card, post_payment
):
    invoice = await create_open_invoice(session, spouse, amount_cents=4500)
    spouse_card = await create_card(session, spouse)
    gateway.latency_seconds = 0.05

    responses = await asyncio.gather(
        post_payment(client, [invoice], card),
        post_payment(create_client(spouse), [invoice], spouse_card),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert list_charged_amounts(gateway) == [4500]


async def test_one_key_for_two_invoices_charges_once(
    session, client, gateway, head, invoice, card, post_payment
):
    second_invoice = await create_open_invoice(session, head, amount_cents=4500)

    await asyncio.gather(
        post_payment(client, [invoice], card, idempotency_key="shared"),
        post_payment(client, [second_invoice], card, idempotency_key="shared"),
    )

    assert list_charged_amounts(gateway) == [4500]


async def test_changed_amount_with_a_used_key_is_refused(client, invoice, card, post_payment):
    await post_payment(client, [invoice], card, amount_cents=500, idempotency_key="part")

    response = await post_payment(client, [invoice], card, amount_cents=900, idempotency_key="part")

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_changed_card_with_a_used_key_is_refused(
    session, client, head, invoice, card, post_payment
):
    await post_payment(client, [invoice], card, idempotency_key="part")

    response = await post_payment(
        client, [invoice], await create_card(session, head), idempotency_key="part"
    )

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_payment_that_arrives_after_its_lookup_charges_nothing(
    client, gateway, invoice, card, post_payment
):
    await client.put("/outcomes/late")

    await post_payment(client, [invoice], card, idempotency_key="late")

    assert list_charged_amounts(gateway) == []


async def test_sweep_records_charge_after_crash_before_its_record(
    session, gateway, invoice, card, intent, run_sweep
):
    await request_charge(gateway, payment=intent, card=card)

    await run_sweep()

    await session.refresh(invoice)
    assert invoice.status is InvoiceStatus.PAID
    assert list_charged_amounts(gateway) == [4500]


async def test_concurrent_sweeps_send_one_receipt(session, gateway, card, intent, run_sweep):
    await request_charge(gateway, payment=intent, card=card)
    gateway.latency_seconds = 0.05

    await asyncio.gather(run_sweep(), run_sweep())

    assert await session.scalar(select(func.count(Notification.id))) == 1


async def test_late_recorder_sees_result_of_sweep(session, gateway, card, intent, run_sweep):
    result = await request_charge(gateway, payment=intent, card=card)
    await run_sweep()

    is_recorded = await record_charge_result(session, payment=intent, result=result)

    assert (is_recorded, intent.status) == (False, PaymentStatus.SUCCEEDED)


async def test_sweep_passes_result_to_custom_recorder(gateway, card, intent, run_sweep):
    expected_result = await request_charge(gateway, payment=intent, card=card)
    calls = []

    async def record_result(_session, *, payment, result):
        calls.append((payment.id, result))

    await run_sweep(record_result=record_result)

    assert calls == [(intent.id, expected_result)]


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [
        (MISSING_CHARGE_GRACE_PERIOD - timedelta(seconds=1), PaymentStatus.PENDING),
        (MISSING_CHARGE_GRACE_PERIOD, PaymentStatus.FAILED),
    ],
)
async def test_missing_charge_fails_only_after_grace_period(
    session, clock, intent, run_sweep, elapsed, expected_status
):
    clock.shift(elapsed)

    await run_sweep()

    await session.refresh(intent)
    assert intent.status is expected_status


async def test_payment_stays_pending_during_outage(session, clock, gateway, intent, run_sweep):
    gateway.set_outage(Outage.UNREACHABLE)
    clock.shift(timedelta(hours=1))

    await run_sweep()

    await session.refresh(intent)
    assert intent.status is PaymentStatus.PENDING


async def test_stalled_request_does_not_start_charge(clock, gateway, card, intent):
    clock.shift(CHARGE_START_WINDOW + timedelta(seconds=1))

    await request_charge(gateway, payment=intent, card=card)

    assert list_charged_amounts(gateway) == []


async def test_no_database_connection_is_held_during_charge(
    app, client, gateway, invoice, card, post_payment, monkeypatch
):
    connection_counts = []

    async def count_connections(**_arguments):
        connection_counts.append(app.state.engine.pool.checkedout())
        raise TimeoutError

    monkeypatch.setattr(gateway, "charge_card", count_connections)

    await post_payment(client, [invoice], card)

    assert connection_counts == [0]
