import pytest

from dev.factories.billing import create_card_payment
from dev.factories.checkout import create_desk_registration, create_paid_registration
from dev.factories.pricing import create_aid_grant
from fieldhouse.billing.adjustments import refund_invoice
from fieldhouse.billing.invoices import lock_invoice
from fieldhouse.billing.refunds import send_refunds
from tests.support.checkout import delete_participant, get_registration


@pytest.fixture
async def siblings(session, gateway, camp, card, ava, theo):
    """Ava paid 215.00 and Theo 193.50."""
    return await create_paid_registration(session, gateway, camp, card, [ava, theo])


@pytest.fixture
async def separate_orders(session, gateway, camp, card, ava, theo):
    return [
        await create_paid_registration(session, gateway, camp, card, [child])
        for child in (ava, theo)
    ]


async def test_withdrawing_the_first_child_reprices_the_second(client, gateway, siblings, ava):
    await delete_participant(client, siblings, ava)

    assert gateway.ledger.calculate_net_cents() == 21500


async def test_withdrawing_the_second_child_refunds_the_discounted_price(
    client, gateway, siblings, theo
):
    await delete_participant(client, siblings, theo)

    assert gateway.ledger.calculate_net_cents() == 21500


async def test_repricing_uses_the_agreed_terms(
    client, session, gateway, camp, household, siblings, ava
):
    camp.price_cents, camp.sibling_discount_percent = 30000, 50
    await create_aid_grant(session, household)

    await delete_participant(client, siblings, ava)

    assert gateway.ledger.calculate_net_cents() == 21500


async def test_registration_states_each_withdrawal_first(client, siblings):
    participants = (await get_registration(client, siblings))["participants"]

    assert [item["withdrawalRefundCents"] for item in participants] == [19350, 19350]
    assert [item["withdrawalLostDiscountCents"] for item in participants] == [2150, 0]


async def test_cancellation_reprices_a_sibling_in_another_order(client, gateway, separate_orders):
    first, second = separate_orders

    await client.post(f"/registrations/{first.id}/cancel")

    sibling = await get_registration(client, second)
    assert (sibling["totalCents"], sibling["balanceCents"]) == (21500, 0)
    assert gateway.ledger.calculate_net_cents() == 21500


async def test_cancellation_states_the_refund_after_repricing(client, separate_orders):
    registration = await get_registration(client, separate_orders[0])

    assert registration["cancelRefundCents"] == 19350


async def test_cancelling_both_orders_refunds_everything(client, gateway, separate_orders):
    first, second = separate_orders
    await client.post(f"/registrations/{first.id}/cancel")

    await client.post(f"/registrations/{second.id}/cancel")

    assert gateway.ledger.calculate_net_cents() == 0


async def test_credit_reduces_the_balance_before_any_refund(
    client, session, gateway, camp, card, ava, theo
):
    registration = await create_desk_registration(session, camp, [ava, theo])
    invoice = await lock_invoice(session, registration.invoice_id)
    await create_card_payment(session, gateway, invoice, card, amount_cents=5000)

    response = (await delete_participant(client, registration, theo)).json()

    assert (response["balanceCents"], response["refundedCents"]) == (16500, 0)


@pytest.mark.parametrize("is_assigned", [True, False])
async def test_refunded_child_is_not_refunded_again_on_withdrawal(
    client, session, gateway, create_week, card, ava, theo, is_assigned
):
    week = await create_week(price_cents=8000, sibling_discount_percent=0)
    registration = await create_paid_registration(session, gateway, week, card, [ava, theo])
    refunds = await refund_invoice(
        session,
        invoice=await lock_invoice(session, registration.invoice_id),
        description="Broken arm",
        amount_cents=8000,
        shares={theo.id if is_assigned else None: 8000},
    )
    await send_refunds(session, gateway, refunds=refunds)

    await delete_participant(client, registration, theo)

    assert gateway.ledger.calculate_net_cents() == 8000
