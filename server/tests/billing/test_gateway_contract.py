"""The behavior that every PaymentGateway must have.

The suite runs against FakePaymentGateway, or against the adapter that CONTRACT_GATEWAY names.
It needs no database. See docs/payments.md.
"""

import asyncio
import os
from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from dev.fake_payment_gateway import CardNumber, Delay, FakePaymentGateway
from fieldhouse.billing.gateway import (
    CardBrand,
    CardDetails,
    CardRejectedError,
    FailedCharge,
    MissingCharge,
    RefundResult,
    SuccessfulCharge,
)
from fieldhouse.billing.gateway_loading import load_payment_gateway

VISA_NUMBER = os.environ.get("CONTRACT_VISA_NUMBER", CardNumber.SUCCESS)
DECLINED_NUMBER = os.environ.get("CONTRACT_DECLINED_NUMBER", CardNumber.DECLINED)
REJECTED_NUMBER = os.environ.get("CONTRACT_REJECTED_NUMBER", CardNumber.REJECTED)
# The longest wait for the processor's search to catch up, or for a charge to settle.
TIMEOUT_SECONDS = float(os.environ.get("CONTRACT_TIMEOUT_SECONDS", 10))
POLL_INTERVAL_SECONDS = TIMEOUT_SECONDS / 200


@pytest.fixture
def clock():
    """Leave the clock running, since a processor can check a request's timestamp."""


@pytest.fixture
def gateway(tmp_path):
    if adapter := load_payment_gateway(os.environ.get("CONTRACT_GATEWAY")):
        return adapter
    fake_gateway = FakePaymentGateway(tmp_path / "ledger.sqlite3")
    fake_gateway.set_delay(Delay.SEARCH, timedelta(milliseconds=40))
    fake_gateway.set_delay(Delay.SETTLEMENT, timedelta(milliseconds=40))
    return fake_gateway


@pytest.fixture
async def token(gateway):
    return (await tokenize_number(gateway, VISA_NUMBER)).token


@pytest.fixture
def reference():
    return str(uuid4())


async def tokenize_number(gateway, number):
    exp_year = datetime.now(UTC).year + 2
    return await gateway.tokenize_card(
        CardDetails(
            number=number, security_code="123", exp_month=8, exp_year=exp_year, postal_code="60601"
        )
    )


async def charge_token(gateway, token, reference=None, *, is_merchant_initiated=False):
    return await gateway.charge_card(
        reference=reference or str(uuid4()),
        token=token,
        amount_cents=4500,
        currency="USD",
        is_merchant_initiated=is_merchant_initiated,
    )


async def poll_result(call, *, interim_results):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = await call()
            if result not in interim_results:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def find_charge(gateway, reference):
    call = partial(gateway.find_charge, reference=reference, requested_at=datetime.now(UTC))
    return await poll_result(call, interim_results=[MissingCharge.NOT_KNOWN_YET])


async def refund_charge(gateway, charge, amount_cents, reference=None):
    call = partial(
        gateway.refund_charge,
        reference=reference or str(uuid4()),
        charge_id=charge.charge_id,
        amount_cents=amount_cents,
    )
    return await poll_result(call, interim_results=[RefundResult.RETRY_LATER])


async def test_tokenize_card_detects_brand(gateway):
    assert (await tokenize_number(gateway, VISA_NUMBER)).brand is CardBrand.VISA


async def test_token_does_not_contain_card_number(token):
    assert VISA_NUMBER not in token


async def test_tokenize_card_raises_for_rejected_card(gateway):
    with pytest.raises(CardRejectedError):
        await tokenize_number(gateway, REJECTED_NUMBER)


async def test_token_is_reusable(gateway, token):
    await charge_token(gateway, token)

    assert isinstance(await charge_token(gateway, token), SuccessfulCharge)


async def test_decline_is_returned_not_raised(gateway):
    card = await tokenize_number(gateway, DECLINED_NUMBER)

    assert isinstance(await charge_token(gateway, card.token), FailedCharge)


async def test_distinct_references_create_distinct_charges(gateway, token):
    assert await charge_token(gateway, token) != await charge_token(gateway, token)


async def test_duplicate_charge_reference_returns_first_charge(gateway, token, reference):
    first_charge = await charge_token(gateway, token, reference)

    assert await charge_token(gateway, token, reference) == first_charge


async def test_find_charge_returns_successful_charge(gateway, token, reference):
    charge = await charge_token(gateway, token, reference)

    assert await find_charge(gateway, reference) == charge


async def test_find_charge_returns_declined_charge(gateway, reference):
    card = await tokenize_number(gateway, DECLINED_NUMBER)
    await charge_token(gateway, card.token, reference)

    assert isinstance(await find_charge(gateway, reference), FailedCharge)


async def test_find_charge_returns_not_found_for_old_unknown_reference(gateway, reference):
    requested_at = datetime.now(UTC) - timedelta(days=1)

    result = await gateway.find_charge(reference=reference, requested_at=requested_at)

    assert result is MissingCharge.NOT_FOUND


async def test_new_charge_is_never_reported_as_not_found(gateway, token, reference):
    charge = await charge_token(gateway, token, reference)

    result = await gateway.find_charge(reference=reference, requested_at=datetime.now(UTC))

    assert result in (charge, MissingCharge.NOT_KNOWN_YET)


async def test_merchant_initiated_charge_succeeds_on_unused_token(gateway, token):
    charge = await charge_token(gateway, token, is_merchant_initiated=True)

    assert isinstance(charge, SuccessfulCharge)


async def test_merchant_initiated_decline_is_returned_not_raised(gateway):
    card = await tokenize_number(gateway, DECLINED_NUMBER)

    charge = await charge_token(gateway, card.token, is_merchant_initiated=True)

    assert isinstance(charge, FailedCharge)


async def test_refund_before_settlement_is_not_rejected(gateway, token, reference):
    charge = await charge_token(gateway, token)

    result = await gateway.refund_charge(
        reference=reference, charge_id=charge.charge_id, amount_cents=1000
    )

    assert result in (RefundResult.SUCCEEDED, RefundResult.RETRY_LATER)


async def test_find_refund_returns_successful_refund(gateway, token, reference):
    charge = await charge_token(gateway, token)
    await refund_charge(gateway, charge, 1000, reference)
    call = partial(gateway.find_refund, reference=reference, charge_id=charge.charge_id)

    result = await poll_result(call, interim_results=[None, RefundResult.RETRY_LATER])

    assert result is RefundResult.SUCCEEDED


async def test_find_refund_ignores_other_refunds_of_the_charge(gateway, token, reference):
    charge = await charge_token(gateway, token)
    await refund_charge(gateway, charge, 1000)

    assert await gateway.find_refund(reference=reference, charge_id=charge.charge_id) is None


async def test_partial_refunds_can_total_the_charge(gateway, token):
    charge = await charge_token(gateway, token)
    await refund_charge(gateway, charge, 3000)

    assert await refund_charge(gateway, charge, 1500) is RefundResult.SUCCEEDED


async def test_refund_above_remainder_is_rejected(gateway, token):
    charge = await charge_token(gateway, token)
    await refund_charge(gateway, charge, 3000)

    assert await refund_charge(gateway, charge, 1501) is RefundResult.REJECTED


async def test_duplicate_refund_reference_returns_first_result(gateway, token, reference):
    charge = await charge_token(gateway, token)
    await refund_charge(gateway, charge, 4500, reference)

    assert await refund_charge(gateway, charge, 4500, reference) is RefundResult.SUCCEEDED


async def test_duplicate_refund_reference_refunds_once(gateway, token, reference):
    charge = await charge_token(gateway, token)
    await refund_charge(gateway, charge, 2000, reference)
    await refund_charge(gateway, charge, 2000, reference)

    assert await refund_charge(gateway, charge, 2500) is RefundResult.SUCCEEDED


async def test_refund_succeeds_after_token_deletion(gateway, token):
    charge = await charge_token(gateway, token)
    await gateway.delete_token(token)

    assert await refund_charge(gateway, charge, 4500) is RefundResult.SUCCEEDED


async def test_deleted_token_is_declined(gateway, token):
    await gateway.delete_token(token)

    assert isinstance(await charge_token(gateway, token), FailedCharge)


async def test_delete_token_is_idempotent(gateway, token):
    await gateway.delete_token(token)

    assert await gateway.delete_token(token) is None


async def test_delete_token_keeps_other_tokens_of_same_card(gateway, token):
    second_card = await tokenize_number(gateway, VISA_NUMBER)
    await gateway.delete_token(token)

    assert isinstance(await charge_token(gateway, second_card.token), SuccessfulCharge)


async def test_gateway_works_in_another_event_loop(gateway, token, reference):
    charge = await charge_token(gateway, token, reference)

    assert await asyncio.to_thread(asyncio.run, find_charge(gateway, reference)) == charge
