import asyncio

import pytest
from sqlalchemy import select

from fieldhouse.billing.adjustments import refund_invoice
from fieldhouse.billing.models import Payment, Refund, RefundStatus
from fieldhouse.billing.refunds import mark_refund_paid_out
from fieldhouse.core.clock import get_current_date
from tests.support.desk import read_csv_rows


@pytest.fixture
async def due_refund(session, invoice, cash_payment):
    [refund] = await refund_invoice(session, invoice=invoice, description="Ill", amount_cents=1000)
    await session.flush()
    return refund


async def submit_reversal(admin_client, payment):
    path = f"/admin/payments/{payment.id}/reverse"
    return await admin_client.submit_form(path, {"reason": "Wrong invoice"})


async def get_balance_cents(client):
    return (await client.get("/balance")).json()["balanceCents"]


async def test_reversal_reopens_the_invoice(client, admin_client, cash_payment):
    await submit_reversal(admin_client, cash_payment)

    assert await get_balance_cents(client) == 4500


async def test_concurrent_reversals_apply_once(client, admin_client, cash_payment):
    await asyncio.gather(*(submit_reversal(admin_client, cash_payment) for _ in range(3)))

    assert await get_balance_cents(client) == 4500


async def test_reversal_notifies_the_member(client, admin_client, cash_payment):
    await submit_reversal(admin_client, cash_payment)

    notifications = (await client.get("/notifications")).json()["items"]
    assert "Payment reversed: $45.00" in [item["title"] for item in notifications]


async def test_payment_page_shows_the_reason_for_its_reversal(admin_client, cash_payment):
    response = await submit_reversal(admin_client, cash_payment)

    assert "Wrong invoice" in (await admin_client.get(response.headers["location"])).text


async def test_gateway_payment_cannot_be_reversed(admin_client, card_payment):
    assert (await submit_reversal(admin_client, card_payment)).status_code == 403


async def test_reversal_cancels_a_due_refund(session, admin_client, cash_payment, due_refund):
    await submit_reversal(admin_client, cash_payment)

    assert await session.scalar(select(Refund.status)) is RefundStatus.CANCELLED


async def test_reversal_reclaims_a_paid_out_refund(
    session, client, admin_client, cash_payment, due_refund
):
    await mark_refund_paid_out(session, refund_id=due_refund.id)

    await submit_reversal(admin_client, cash_payment)

    assert await get_balance_cents(client) == 3500 + 1000


async def test_export_lists_the_payment_and_its_reversal(admin_client, branch, cash_payment):
    await submit_reversal(admin_client, cash_payment)
    today = get_current_date(branch.timezone)

    response = await admin_client.get(
        f"/admin/payments/exports/ledger?first_date={today}&last_date={today}"
    )

    rows = [(row["Type"], float(row["Amount"])) for row in read_csv_rows(response)]
    assert rows == [("Payment", 45), ("Reversal", -45)]


async def test_card_terminal_payment_records_its_clerk(
    session, admin_client, admin_account, invoice
):
    data = {"amount": "45", "method": "card_terminal"}

    await admin_client.submit_form(f"/admin/invoices/{invoice.id}/record-payment", data)

    payment = await session.scalar(select(Payment))
    assert (payment.method, payment.clerk_id) == ("card_terminal", admin_account.id)
