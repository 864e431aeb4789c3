"""The behavior that every PaymentGateway must have.

The suite runs against FakePaymentGateway, or against the adapter that CONTRACT_GATEWAY names.
It needs no database. See docs/payments.md.
"""

import asyncio
import os
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dev.fake_payment_gateway import CardNumber, FakePaymentGateway
from fieldhouse.billing.gateway import (
    CardBrand,
    CardDetails,
    CardRejectedError,
    FailedCharge,
    RefundResult,
    SuccessfulCharge,
)
from fieldhouse.billing.gateway_loading import load_payment_gateway

VISA_NUMBER = os.environ.get("CONTRACT_VISA_NUMBER", CardNumber.SUCCESS)
DECLINED_NUMBER = os.environ.get("CONTRACT_DECLINED_NUMBER", CardNumber.DECLINED)
REJECTED_NUMBER = os.environ.get("CONTRACT_REJECTED_NUMBER", CardNumber.REJECTED)


@pytest.fixture
def clock():
    """Leave the clock running, since a processor can check a request's timestamp."""


@pytest.fixture
def gateway(tmp_path):
    adapter = load_payment_gateway(os.environ.get("CONTRACT_GATEWAY"))
    return adapter or FakePaymentGateway(tmp_path / "ledger.sqlite3")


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


async def charge_token(gateway, token, reference=None):
    return await gateway.charge_card(
        reference=reference or str(uuid4()), token=token, amount_cents=4500, currency="USD"
    )


async def refund_charge(gateway, charge, amount_cents, reference=None):
    return await gateway.refund_charge(
        reference=reference or str(uuid4()), charge_id=charge.charge_id, amount_cents=amount_cents
    )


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

    assert await gateway.find_charge(reference) == charge


async def test_find_charge_returns_declined_charge(gateway, reference):
    card = await tokenize_number(gateway, DECLINED_NUMBER)
    await charge_token(gateway, card.token, reference)

    assert isinstance(await gateway.find_charge(reference), FailedCharge)


async def test_find_charge_returns_none_for_unknown_reference(gateway, reference):
    assert await gateway.find_charge(reference) is None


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

    assert await asyncio.to_thread(asyncio.run, gateway.find_charge(reference)) == charge
