import asyncio

import pytest
from sqlalchemy import select

from dev.fake_payment_gateway import Outage
from fieldhouse.billing.adjustments import void_invoice
from fieldhouse.billing.models import InvoiceStatus, Refund, RefundStatus
from tests.support.admin import read_errors, read_text
from tests.support.desk import open_form, submit_and_read

REFUND = {"amount": "10", "reason": "Missed lesson"}


@pytest.fixture
def refund_path(invoice):
    return f"/admin/invoices/{invoice.id}/refund"


@pytest.fixture
async def due_refund(session, invoice, cash_payment):
    [refund] = await void_invoice(session, invoice=invoice)
    await session.flush()
    return refund


async def test_card_payment_is_refunded_to_the_card(
    admin_client, gateway, card_payment, refund_path
):
    text = await submit_and_read(admin_client, refund_path, REFUND)

    assert "$10.00 was refunded to the card." in text
    assert gateway.ledger.calculate_net_cents() == 3500


async def test_cash_payment_becomes_a_refund_due(session, admin_client, cash_payment, refund_path):
    text = await submit_and_read(admin_client, refund_path, REFUND)

    assert "$10.00 is due to the member." in text
    assert await session.scalar(select(Refund.status)) is RefundStatus.DUE


async def test_refund_during_an_outage_is_reported_as_unconfirmed(
    admin_client, gateway, card_payment, refund_path
):
    gateway.set_outage(Outage.UNREACHABLE)

    text = await submit_and_read(admin_client, refund_path, REFUND)

    assert "hasn't confirmed the refund of $10.00 yet" in text


async def test_card_refund_without_a_gateway_is_stored_as_due(
    session, create_admin_client, admin_account, app_without_gateway, card_payment, refund_path
):
    client = await create_admin_client(admin_account, app=app_without_gateway)

    await submit_and_read(client, refund_path, REFUND)

    assert await session.scalar(select(Refund.status)) is RefundStatus.DUE


async def test_refund_cannot_exceed_what_was_paid(admin_client, card_payment, refund_path):
    response = await admin_client.submit_form(refund_path, REFUND | {"amount": "45.01"})

    assert read_errors(response) == ["The amount can't be more than $45.00."]


async def test_concurrent_submissions_of_one_form_refund_once(
    admin_client, gateway, card_payment, refund_path
):
    data = await open_form(admin_client, refund_path) | REFUND

    await asyncio.gather(*(admin_client.submit_form(refund_path, data) for _ in range(3)))

    assert gateway.ledger.calculate_net_cents() == 3500


async def test_refund_from_an_outdated_form_is_refused(admin_client, card_payment, refund_path):
    outdated_data = await open_form(admin_client, refund_path) | REFUND
    await admin_client.submit_form(refund_path, REFUND)

    response = await admin_client.submit_form(refund_path, outdated_data)

    assert read_errors(response) == [
        "The amounts changed while you had this page open. Check them and try again."
    ]


async def test_void_refunds_everything(session, admin_client, gateway, invoice, card_payment):
    await admin_client.submit_form(f"/admin/invoices/{invoice.id}/void")

    await session.refresh(invoice)
    assert invoice.status is InvoiceStatus.VOID
    assert gateway.ledger.calculate_net_cents() == 0


async def test_due_refund_is_listed_by_default(admin_client, due_refund):
    assert "Due Pay out $45.00" in read_text(await admin_client.get("/admin/refunds/list"))


async def test_paying_out_completes_the_refund(session, admin_client, due_refund):
    await admin_client.submit_form(f"/admin/refunds/{due_refund.id}/pay-out")

    assert await session.scalar(select(Refund.status)) is RefundStatus.PAID_OUT


async def test_refund_cannot_be_paid_out_twice(admin_client, due_refund):
    path = f"/admin/refunds/{due_refund.id}/pay-out"
    await admin_client.submit_form(path)

    assert (await admin_client.submit_form(path)).status_code == 403
