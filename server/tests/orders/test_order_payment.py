from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from dev.factories.catalog import create_program
from dev.factories.pricing import create_promo_code
from fieldhouse.billing.models import Invoice, InvoiceStatus
from fieldhouse.notifications.types import NotificationType
from tests.support.checkout import get_checkout
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts
from tests.support.notifications import list_notification_bodies
from tests.support.orders import (
    build_item,
    get_reference,
    list_statuses,
    pay_deposit,
    pay_order,
    prepare_order,
    put_order,
)
from tests.support.registrations import post_cancellation


async def put_aftercare(client, order, weeks, person):
    selections = [
        {
            "registrationId": item["id"],
            "personId": str(person.id),
            "extraIds": [week.extras[0]["id"]],
        }
        for item, week in zip(order["registrations"], weeks, strict=True)
    ]
    return await client.put(f"/orders/{order['orderId']}/extras", json={"selections": selections})


async def put_promo_code(client, order, code):
    return await client.put(f"/orders/{order['orderId']}/promo-code", json={"promoCode": code})


async def run_autopay_schedule(clock, run_job, installments):
    """Run the job on the day of each installment's notice and on its due date."""
    for installment in installments:
        due_at = datetime.fromisoformat(f"{installment['dueDate']}T18:00Z")
        for run_at in (due_at - timedelta(days=3), due_at):
            clock.move_to(run_at)
            await run_job("run_autopay")


@pytest.fixture
async def order(client, weeks, ava, theo):
    """Both children for two weeks and Ava for a third, with aftercare for Ava."""
    items = [
        build_item(weeks[0], ava, theo),
        build_item(weeks[1], ava, theo),
        build_item(weeks[2], ava),
    ]
    return (await put_aftercare(client, await prepare_order(client, *items), weeks, ava)).json()


def test_order_states_its_total_deposit_and_installments(order):
    installments = [item["amountCents"] for item in order["deposit"]["installments"]]

    assert (order["totalCents"], order["deposit"]["depositCents"]) == (115200, 12500)
    assert installments == [39850, 39850, 23000]


def test_extras_and_discounts_are_summed_by_person(order):
    assert [item["amountCents"] for item in order["participants"]] == [64500, 43000]
    assert [
        (item["label"], item["itemCount"], item["amountCents"]) for item in order["adjustments"]
    ] == [
        ("Aftercare", 3, 12000),
        ("Sibling discount", 2, -4300),
    ]


async def test_one_charge_confirms_every_item(client, gateway, order, card):
    result = (await pay_order(client, order, card)).json()

    assert list_statuses(result["checkout"]) == ["confirmed"] * 3
    assert list_charged_amounts(gateway) == [115200]


async def test_paid_order_is_announced_once(session, client, head, order, card):
    await pay_order(client, order, card)

    assert (
        len(await list_notification_bodies(session, head, NotificationType.REGISTRATION_CONFIRMED))
        == 1
    )


async def test_deposit_is_allocated_to_each_invoice(client, order, card):
    result = (await pay_deposit(client, order, card)).json()

    assert [item["paidCents"] for item in result["checkout"]["registrations"]] == [5000, 5000, 2500]


async def test_autopay_charges_each_installment_after_the_deposit(
    client, clock, run_job, gateway, order, card
):
    await pay_deposit(client, order, card)

    await run_autopay_schedule(clock, run_job, order["deposit"]["installments"])

    assert list_charged_amounts(gateway) == [12500, 39850, 39850, 23000]


async def test_changed_installments_are_refused(client, gateway, weeks, order, card):
    weeks[0].balance_due_days = 60

    assert get_error(await pay_deposit(client, order, card)) == (409, "price_changed")
    assert list_charged_amounts(gateway) == []


@pytest.mark.parametrize("second_deposit_cents", [0, 2500])
async def test_item_with_a_zero_deposit_gets_an_open_invoice(
    session, client, weeks, ava, card, second_deposit_cents
):
    weeks[0].deposit_cents, weeks[1].deposit_cents = 0, second_deposit_cents
    order = await prepare_order(client, build_item(weeks[0], ava), build_item(weeks[1], ava))

    await pay_deposit(client, order, card)

    assert list(await session.scalars(select(Invoice.status))) == [InvoiceStatus.OPEN] * 2


async def test_free_item_is_confirmed_with_the_paid_ones(session, client, branch, weeks, ava, card):
    free_program = await create_program(session, branch, price_cents=0)
    order = await prepare_order(client, build_item(free_program, ava), build_item(weeks[0], ava))

    result = (await pay_order(client, order, card)).json()

    assert list_statuses(result["checkout"]) == ["confirmed"] * 2


async def test_declined_card_keeps_every_hold(client, order, declined_card):
    state = (await pay_order(client, order, declined_card)).json()["checkout"]

    assert (state["step"], state["totalCents"]) == ("review", 115200)


async def test_pending_charge_confirms_every_item_when_it_resolves(
    client, clock, run_job, order, timeout_card
):
    await pay_order(client, order, timeout_card)
    clock.shift(timedelta(minutes=2))

    await run_job("resolve_payments")

    assert list_statuses(await get_checkout(client, get_reference(order))) == ["confirmed"] * 3


async def test_cancelling_one_week_refunds_only_its_share(client, order, card):
    await pay_order(client, order, card)

    await post_cancellation(client, get_reference(order))

    state = await get_checkout(client, get_reference(order))
    assert [item["refundedCents"] for item in state["registrations"]] == [44850, 0, 0]


async def test_without_a_gateway_each_week_is_invoiced(client_without_gateway, order, card):
    state = (await pay_order(client_without_gateway, order, card)).json()["checkout"]

    assert [item["balanceCents"] for item in state["registrations"]] == [44850, 44850, 25500]


async def test_added_item_inherits_the_promo_code(session, client, branch, weeks, ava):
    await create_promo_code(session, branch, amount_cents=1500)
    order = await prepare_order(client, build_item(weeks[0], ava))
    await put_promo_code(client, order, "summer15")

    state = (
        await put_order(client, order, build_item(weeks[0], ava), build_item(weeks[1], ava))
    ).json()

    assert (state["promoCode"], state["totalCents"]) == ("SUMMER15", 40000)


async def test_unknown_promo_code_is_a_field_error(client, order):
    assert list((await put_promo_code(client, order, "NOPE")).json()["fieldErrors"]) == [
        "promoCode"
    ]


async def test_extras_cannot_change_after_payment(client, weeks, order, ava, card):
    await pay_order(client, order, card)

    assert get_error(await put_aftercare(client, order, weeks, ava)) == (409, "order_closed")
