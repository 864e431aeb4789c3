from datetime import UTC, datetime

import pytest

from dev.factories.billing import create_card, create_card_payment
from dev.fake_payment_gateway import CardNumber
from fieldhouse.billing.adjustments import add_charge, refund_invoice
from fieldhouse.billing.invoices import LineItem
from tests.support.errors import get_error
from tests.support.pdf import read_pdf_text


@pytest.fixture
def pay_camp(session, gateway, camp_invoice, card):
    return lambda cents: create_card_payment(
        session, gateway, camp_invoice, card, amount_cents=cents
    )


async def list_totals(client):
    return [(item["year"], item["totalCents"]) for item in (await client.get("/statements")).json()]


async def read_statement(client):
    return read_pdf_text((await client.get("/statements/2027")).content)


async def test_uneven_payments_add_up_to_the_share_of_each_child(client, pay_camp):
    await pay_camp(5001)
    await pay_camp(34999)

    text = await read_statement(client)

    assert "Total for Ava $200.00 Zoë Nguyễn-Łukasz" in text
    assert "Total for Zoë $200.00" in text


async def test_refund_is_deducted_from_its_child(session, client, camp_invoice, zoe, pay_camp):
    await pay_camp(40000)
    await refund_invoice(
        session,
        invoice=camp_invoice,
        description="Sick days",
        amount_cents=8000,
        shares={zoe.id: 8000},
    )

    text = await read_statement(client)

    assert "Total for Ava $200.00" in text
    assert "Total for Zoë $120.00" in text


async def test_desk_charge_without_a_child_is_omitted(session, client, camp_invoice, pay_camp):
    add_charge(session, invoice=camp_invoice, line_item=LineItem("Lost locker key", 1500))
    await pay_camp(41500)

    assert await list_totals(client) == [(2027, 40000)]


async def test_heading_prints_a_greek_name(client, zoe, pay_camp):
    zoe.first_name = "Ελένη"
    await pay_camp(40000)

    assert (await read_statement(client)).count("Ελένη") == 2


async def test_payment_counts_in_its_year_at_the_branch(client, clock, pay_camp):
    clock.move_to(datetime(2028, 1, 1, 5, 59, tzinfo=UTC))
    await pay_camp(5000)
    clock.move_to(datetime(2028, 1, 1, 6, 0, tzinfo=UTC))
    await pay_camp(35000)

    assert await list_totals(client) == [(2028, 35000), (2027, 5000)]


async def test_program_without_the_childcare_flag_is_omitted(client, camp, pay_camp):
    await pay_camp(40000)
    camp.is_childcare = False

    assert await list_totals(client) == []


async def test_declined_payment_is_omitted(session, client, gateway, head, camp_invoice):
    card = await create_card(session, head, number=CardNumber.DECLINED)
    await create_card_payment(session, gateway, camp_invoice, card)

    assert await list_totals(client) == []


async def test_other_adult_sees_only_their_own_payments(
    session, create_client, gateway, spouse, camp_invoice, pay_camp
):
    await pay_camp(30000)
    await create_card_payment(session, gateway, camp_invoice, await create_card(session, spouse))

    assert await list_totals(create_client(spouse)) == [(2027, 10000)]


async def test_year_without_payments_has_no_statement(client):
    assert get_error(await client.get("/statements/2026")) == (404, "not_found")
