from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories.catalog import create_program
from dev.factories.checkout import create_paid_registration
from dev.factories.forms import create_required_form
from dev.factories.pricing import create_promo_code
from fieldhouse.billing.adjustments import add_charge, credit_invoice
from fieldhouse.billing.invoices import LineItem, lock_invoice
from fieldhouse.billing.refunds import send_refunds
from fieldhouse.catalog.models import OfferingForm
from fieldhouse.core.clock import get_current_time
from fieldhouse.registrations.requirements import load_roster_forms
from tests.support.checkout import get_registration
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts
from tests.support.orders import build_item, get_reference, pay_deposit, pay_order, prepare_order
from tests.support.pdf import read_pdf_text
from tests.support.registrations import create_waitlist_entry


@pytest.fixture
async def purchase(session, gateway, weeks, card, ava):
    return await create_paid_registration(session, gateway, weeks[0], card, [ava])


async def post_transfer(client, registration, person, offering, *, difference_cents=0, card=None):
    return await client.post(
        f"/registrations/{registration.id}/transfer",
        json={
            "personId": str(person.id),
            "refId": str(offering.id),
            "expectedDifferenceCents": difference_cents,
            "cardId": card and str(card.id),
        },
        headers={"Idempotency-Key": str(uuid4())},
    )


async def list_upcoming(client):
    items = (await client.get("/registrations")).json()["items"]
    return [
        (item["title"].removeprefix("Summer Day Camp: "), item["status"], item["paidCents"])
        for item in items
    ]


async def credit_participant(session, gateway, registration, person, amount_cents):
    refunds = await credit_invoice(
        session,
        invoice=await lock_invoice(session, registration.invoice_id),
        description="Goodwill",
        amount_cents=amount_cents,
        shares={person.id: amount_cents},
    )
    await send_refunds(session, gateway, refunds=refunds)


async def test_transfer_at_the_same_price_moves_the_payment(client, gateway, weeks, purchase, ava):
    result = (await post_transfer(client, purchase, ava, weeks[1])).json()

    assert await list_upcoming(client) == [("Week 2", "confirmed", 21500)]
    assert (list_charged_amounts(gateway), result["source"]["refundedCents"]) == ([21500], 0)


async def test_only_the_difference_is_charged(client, gateway, weeks, purchase, ava, card):
    weeks[1].price_cents = 24000

    await post_transfer(client, purchase, ava, weeks[1], difference_cents=2500, card=card)

    assert await list_upcoming(client) == [("Week 2", "confirmed", 24000)]
    assert sorted(list_charged_amounts(gateway)) == [2500, 21500]


async def test_only_the_difference_is_refunded(client, weeks, purchase, ava):
    weeks[1].price_cents = 17200

    result = (await post_transfer(client, purchase, ava, weeks[1], difference_cents=-4300)).json()

    assert (result["source"]["refundedCents"], result["target"]["paidCents"]) == (4300, 17200)


async def test_earlier_credit_carries_over(session, client, gateway, weeks, purchase, ava, card):
    await credit_participant(session, gateway, purchase, ava, 5000)
    weeks[1].price_cents = 24000

    await post_transfer(client, purchase, ava, weeks[1], difference_cents=2500, card=card)

    assert await list_upcoming(client) == [("Week 2", "confirmed", 19000)]
    assert sorted(list_charged_amounts(gateway)) == [2500, 21500]


async def test_carried_credit_is_limited_to_the_new_price(
    session, client, gateway, weeks, purchase, ava
):
    await credit_participant(session, gateway, purchase, ava, 20000)
    weeks[1].price_cents = 17200

    result = (await post_transfer(client, purchase, ava, weeks[1], difference_cents=-1500)).json()

    assert (result["source"]["refundedCents"], result["target"]["balanceCents"]) == (21500, 0)


async def test_credit_of_a_sibling_stays_on_the_old_invoice(
    session, client, gateway, weeks, card, ava, theo
):
    weeks[0].sibling_discount_percent = 0
    purchase = await create_paid_registration(session, gateway, weeks[0], card, [ava, theo])
    await credit_participant(session, gateway, purchase, theo, 5000)

    await post_transfer(client, purchase, ava, weeks[1])

    assert await list_upcoming(client) == [
        ("Week 1", "confirmed", 16500),
        ("Week 2", "confirmed", 21500),
    ]


async def test_desk_charge_of_the_voided_invoice_carries_over(
    session, client, weeks, purchase, ava
):
    invoice = await lock_invoice(session, purchase.invoice_id)
    add_charge(session, invoice=invoice, line_item=LineItem("Camp shirt", 1200))

    target = (await post_transfer(client, purchase, ava, weeks[1])).json()["target"]

    assert (target["paidCents"], target["balanceCents"]) == (21500, 1200)


async def test_declined_card_keeps_the_old_spot(client, weeks, purchase, ava, declined_card):
    weeks[1].price_cents = 24000

    response = await post_transfer(
        client, purchase, ava, weeks[1], difference_cents=2500, card=declined_card
    )

    assert response.json()["payment"]["status"] == "failed"
    assert await list_upcoming(client) == [("Week 1", "confirmed", 21500)]


async def test_pending_charge_completes_the_transfer_later(
    client, clock, run_job, weeks, purchase, ava, timeout_card
):
    weeks[1].price_cents = 24000
    await post_transfer(client, purchase, ava, weeks[1], difference_cents=2500, card=timeout_card)
    clock.shift(timedelta(minutes=2))

    await run_job("resolve_payments")

    assert await list_upcoming(client) == [("Week 2", "confirmed", 24000)]


async def test_second_transfer_waits_for_a_pending_charge(
    client, weeks, purchase, ava, timeout_card
):
    weeks[1].price_cents = 24000
    await post_transfer(client, purchase, ava, weeks[1], difference_cents=2500, card=timeout_card)

    assert get_error(await post_transfer(client, purchase, ava, weeks[2])) == (
        409,
        "payment_pending",
    )


@pytest.mark.parametrize(
    ("column", "value", "expected_code"),
    [
        ("capacity", 0, "full"),
        ("price_cents", 24000, "price_changed"),
        ("price_cents", 19000, "price_changed"),
        ("min_age", 16, "age_ineligible"),
    ],
)
async def test_refused_transfer_keeps_the_old_spot(
    client, weeks, purchase, ava, column, value, expected_code
):
    setattr(weeks[1], column, value)

    assert get_error(await post_transfer(client, purchase, ava, weeks[1])) == (409, expected_code)
    assert await list_upcoming(client) == [("Week 1", "confirmed", 21500)]


async def test_member_cannot_transfer_after_the_cancellation_deadline(client, weeks, purchase, ava):
    weeks[0].cancel_deadline = get_current_time() - timedelta(days=1)

    assert get_error(await post_transfer(client, purchase, ava, weeks[1])) == (
        409,
        "cancel_deadline_passed",
    )


async def test_member_cannot_transfer_out_of_the_group(session, client, branch, purchase, ava):
    response = await post_transfer(client, purchase, ava, await create_program(session, branch))

    assert list(response.json()["fieldErrors"]) == ["refId"]


async def test_new_time_may_overlap_the_old_one(
    session, client, branch, group, weeks, purchase, ava
):
    start_time = weeks[0].starts_at + timedelta(minutes=30)
    lesson = await create_program(
        session, branch, group_id=group.id, start_times=[start_time], price_cents=21500
    )

    result = (await post_transfer(client, purchase, ava, lesson)).json()

    assert result["target"]["status"] == "confirmed"


async def test_signatures_carry_over(session, client, gateway, weeks, card, ava):
    form = await create_required_form(session, weeks[0])
    session.add(OfferingForm(offering_id=weeks[1].id, form_id=form.id))
    purchase = await create_paid_registration(session, gateway, weeks[0], card, [ava])

    await post_transfer(client, purchase, ava, weeks[1])

    assert (await load_roster_forms(session, weeks[1].id)).is_complete(ava.id)


async def test_used_up_promo_code_carries_over(session, client, branch, weeks, card, ava):
    await create_promo_code(session, branch, amount_cents=1500, use_limit=1)
    order = await prepare_order(client, build_item(weeks[0], ava))
    response = await client.put(
        f"/orders/{order['orderId']}/promo-code", json={"promoCode": "SUMMER15"}
    )
    await pay_order(client, response.json(), card)

    await post_transfer(client, get_reference(order), ava, weeks[1])

    assert await list_upcoming(client) == [("Week 2", "confirmed", 20000)]


async def test_deposit_moves_and_the_difference_joins_the_balance(client, weeks, card, ava):
    order = await prepare_order(client, build_item(weeks[0], ava))
    await pay_deposit(client, order, card)
    weeks[1].price_cents = 24000

    response = await post_transfer(
        client, get_reference(order), ava, weeks[1], difference_cents=2500
    )

    target = response.json()["target"]
    assert (target["paidCents"], target["balanceCents"]) == (2500, 21500)


async def test_autopay_covers_the_new_balance(client, weeks, card, ava):
    order = await prepare_order(client, build_item(weeks[0], ava))
    await pay_deposit(client, order, card)

    await post_transfer(client, get_reference(order), ava, weeks[1])

    [plan] = (await client.get("/autopay")).json()["purchases"]
    assert [
        (item["invoice"]["description"], item["invoice"]["balanceCents"], item["status"])
        for item in plan["installments"]
    ] == [("Summer Day Camp: Week 2", 19000, "scheduled")]


async def test_old_spot_is_offered_to_the_waitlist(
    session, client, other_client, other_head, weeks, purchase, ava
):
    weeks[0].capacity = 1
    entry = await create_waitlist_entry(session, weeks[0], [other_head.person])

    await post_transfer(client, purchase, ava, weeks[1])

    assert (await get_registration(other_client, entry))["canAcceptOffer"]


async def test_options_state_the_lost_sibling_discount_and_a_full_week(
    session, client, gateway, weeks, card, ava, theo
):
    purchase = await create_paid_registration(session, gateway, weeks[0], card, [ava, theo])
    weeks[2].capacity = 0

    response = await client.get(f"/registrations/{purchase.id}/transfer-options?personId={ava.id}")

    assert [
        (item["chargeCents"], item["disabledReason"]) for item in response.json()["options"]
    ] == [
        (2150, None),
        (2150, "No spots left."),
    ]


async def test_sibling_stays_at_the_full_price(session, client, gateway, weeks, card, ava, theo):
    purchase = await create_paid_registration(session, gateway, weeks[0], card, [ava, theo])

    await post_transfer(client, purchase, ava, weeks[1], difference_cents=2150, card=card)

    assert await list_upcoming(client) == [
        ("Week 1", "confirmed", 21500),
        ("Week 2", "confirmed", 21500),
    ]


async def test_receipt_keeps_its_split_and_lists_the_transfer(client, weeks, purchase, ava):
    await post_transfer(client, purchase, ava, weeks[1])
    [payment] = (await client.get("/payments")).json()["items"]

    text = read_pdf_text((await client.get(f"/payments/{payment['id']}/receipt")).content)

    split, moves = text.split("Moved later")
    assert f"Week 1 {ava.full_name} $215.00 Total paid" in split
    assert "Week 2 $215.00" in moves


async def test_statement_counts_a_transferred_payment_once(client, weeks, purchase, ava):
    weeks[0].is_childcare = weeks[1].is_childcare = True
    await post_transfer(client, purchase, ava, weeks[1])

    [statement] = (await client.get("/statements")).json()

    assert statement["totalCents"] == 21500


async def test_statement_deducts_a_carried_credit_from_its_child(
    session, client, gateway, weeks, card, ava, theo
):
    weeks[0].is_childcare = weeks[1].is_childcare = True
    purchase = await create_paid_registration(session, gateway, weeks[0], card, [ava, theo])
    await credit_participant(session, gateway, purchase, ava, 5000)
    await post_transfer(client, purchase, ava, weeks[1], difference_cents=2150, card=card)
    [statement] = (await client.get("/statements")).json()

    text = read_pdf_text((await client.get(f"/statements/{statement['year']}")).content)

    assert "Total for Ava $165.00" in text
    assert "Total for Theo $215.00" in text
