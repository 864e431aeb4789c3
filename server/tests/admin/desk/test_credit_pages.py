from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories.catalog import create_event, create_program
from dev.factories.checkout import create_paid_registration
from fieldhouse.billing.models import InvoiceLine, Refund
from fieldhouse.tickets.models import Ticket
from tests.support.admin import read_errors, read_text
from tests.support.checkout import delete_participant, get_registration
from tests.support.tickets import scan_code


@pytest.fixture
async def purchase(session, gateway, branch, card, ava, theo):
    """Two tickets at $80.00 each."""
    event = await create_event(session, branch, price_cents=8000, starts_in=timedelta(hours=1))
    return await create_paid_registration(session, gateway, event, card, [ava, theo])


@pytest.fixture
def submit_action(admin_client, purchase):
    async def submit(slug, **data):
        path = f"/admin/invoices/{purchase.invoice_id}/{slug}"
        return await admin_client.submit_form(path, {"reason": "Illness", **data})

    return submit


@pytest.mark.parametrize("slug", ["refund", "void"])
@pytest.mark.parametrize(("keep_spots", "is_admitted"), [("", False), ("y", True)])
async def test_fully_refunded_ticket_admits_only_if_it_is_kept(
    session, staff_client, purchase, submit_action, slug, keep_spots, is_admitted
):
    code = await session.scalar(select(Ticket.code))
    await submit_action(slug, amount="160", keep_spots=keep_spots)

    scan = await scan_code(staff_client, purchase.offering, code)

    assert (scan["outcome"] == "admitted") is is_admitted


async def test_refund_of_one_share_withdraws_only_that_person(
    client, purchase, submit_action, ava, theo
):
    await submit_action("refund", amount="80", share=theo.id)

    assert (await get_registration(client, purchase))["participantIds"] == [str(ava.id)]


async def test_part_refund_cancels_nothing(client, purchase, submit_action, theo):
    await submit_action("refund", amount="79.99", share=theo.id)

    registration = await get_registration(client, purchase)
    assert (len(registration["participants"]), registration["refundedCents"]) == (2, 7999)


async def test_withdrawal_after_a_kept_refund_returns_nothing_more(
    client, gateway, purchase, submit_action, theo
):
    await submit_action("refund", amount="80", share=theo.id, keep_spots="y")

    await delete_participant(client, purchase, theo)

    assert gateway.ledger.calculate_net_cents() == 8000


async def test_part_refund_must_say_who_it_is_for(submit_action):
    assert read_errors(await submit_action("refund", amount="80")) == ["Choose who this is for."]


async def test_refund_cannot_exceed_the_chosen_share(submit_action, theo):
    response = await submit_action("refund", amount="160", share=theo.id)

    assert read_errors(response) == ["The amount can't be more than $80.00."]


async def test_refund_for_everyone_is_split_to_the_cent(session, submit_action):
    await submit_action("refund", amount="10.01", share="all")

    lines = await session.scalars(select(InvoiceLine).filter_by(type="credit"))
    assert {line.description: line.amount_cents for line in lines} == {
        "Illness: Ava": -500,
        "Illness: Theo": -501,
    }


async def test_refund_records_its_clerk(session, admin_account, submit_action):
    await submit_action("void")

    assert await session.scalar(select(Refund.clerk_id)) == admin_account.id


async def test_credit_lowers_the_balance_and_shows_its_reason(client, admin_client, invoice):
    data = {"amount": "10", "reason": "Pool closed"}

    await admin_client.submit_form(f"/admin/invoices/{invoice.id}/add-credit", data)

    response = (await client.get(f"/invoices/{invoice.id}")).json()
    assert (response["balanceCents"], response["lines"][-1]["description"]) == (3500, "Pool closed")


async def test_withdrawal_form_states_each_amount(admin_client, purchase, submit_action, theo):
    await submit_action("add-credit", amount="30", share=theo.id)

    page = await admin_client.get(f"/admin/registrations/{purchase.id}/withdraw")

    assert "Ava $0.00 $80.00 Theo $0.00 $50.00" in read_text(page)


@pytest.fixture
async def buy_camp(session, gateway, branch, card):
    camp = await create_program(session, branch, price_cents=21500, sibling_discount_percent=10)
    return lambda *children: create_paid_registration(session, gateway, camp, card, children)


@pytest.mark.parametrize(("keep_spots", "expected_cents"), [("", 2150), ("y", 0)])
async def test_refund_reprices_the_sibling_only_if_it_cancels_the_first_child(
    client, admin_client, buy_camp, ava, theo, keep_spots, expected_cents
):
    purchase = await buy_camp(ava, theo)
    data = {"reason": "Illness", "amount": "215", "share": ava.id, "keep_spots": keep_spots}

    await admin_client.submit_form(f"/admin/invoices/{purchase.invoice_id}/refund", data)

    registration = await get_registration(client, purchase)
    assert (registration["refundedCents"], registration["balanceCents"]) == (21500, expected_cents)


async def test_void_reprices_a_sibling_on_another_invoice(
    client, admin_client, buy_camp, ava, theo
):
    first, second = await buy_camp(ava), await buy_camp(theo)

    await admin_client.submit_form(f"/admin/invoices/{first.invoice_id}/void", {})

    assert (await get_registration(client, second))["balanceCents"] == 2150


async def test_refund_form_states_the_repricing(admin_client, buy_camp, ava, theo):
    purchase = await buy_camp(ava, theo)

    page = await admin_client.get(f"/admin/invoices/{purchase.invoice_id}/refund")

    assert "Without Ava, Theo loses the sibling discount and owes $21.50 more." in read_text(page)
