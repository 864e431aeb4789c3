from datetime import date

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card, create_card_payment, create_open_invoice
from dev.fake_payment_gateway import CardNumber
from fieldhouse.billing.adjustments import void_invoice
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.models import InvoiceStatus, PaymentMethod
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import Language
from fieldhouse.mail.models import OutboxMessage
from tests.support.errors import get_error
from tests.support.gateway import list_charged_amounts


@pytest.mark.parametrize(
    ("amount_cents", "expected_status", "expected_balance_cents"),
    [(4500, "paid", 0), (2000, "open", 2500)],
)
async def test_payment_reduces_invoice_balance(
    client, invoice, card, post_payment, amount_cents, expected_status, expected_balance_cents
):
    await post_payment(client, [invoice], card, amount_cents=amount_cents)

    body = (await client.get(f"/invoices/{invoice.id}")).json()
    assert (body["status"], body["balanceCents"]) == (expected_status, expected_balance_cents)


async def test_paying_several_invoices_is_one_charge(
    session, client, gateway, head, invoice, card, post_payment
):
    second_invoice = await create_open_invoice(session, head, amount_cents=1500)

    await post_payment(client, [invoice, second_invoice], card)

    assert list_charged_amounts(gateway) == [6000]


async def test_partial_payment_covers_earliest_due_date_first(
    session, client, head, card, post_payment
):
    later_invoice = await create_open_invoice(
        session, head, description="Camp", due_date=date(2027, 3, 1)
    )
    earlier_invoice = await create_open_invoice(
        session, head, description="Swim", due_date=date(2027, 2, 1)
    )

    response = await post_payment(client, [later_invoice, earlier_invoice], card, amount_cents=5000)

    shares = {item["description"]: item["amountCents"] for item in response.json()["allocations"]}
    assert shares == {"Swim": 4500, "Camp": 500}


async def test_amount_above_balance_is_refused(client, invoice, card, post_payment):
    response = await post_payment(client, [invoice], card, amount_cents=4501)

    assert get_error(response) == (409, "amount_exceeds_balance")


async def test_paid_invoice_is_refused(client, invoice, card, post_payment):
    await post_payment(client, [invoice], card)

    response = await post_payment(client, [invoice], card)

    assert get_error(response) == (409, "nothing_due")


async def test_declined_card_returns_failed_payment(session, client, head, invoice, post_payment):
    card = await create_card(session, head, number=CardNumber.INSUFFICIENT_FUNDS)

    body = (await post_payment(client, [invoice], card)).json()

    assert body["status"] == "failed"
    assert "insufficient funds" in body["failureMessage"]


async def test_invoice_is_payable_after_decline(session, client, head, invoice, card, post_payment):
    declined_card = await create_card(session, head, number=CardNumber.DECLINED)
    await post_payment(client, [invoice], declined_card)

    response = await post_payment(client, [invoice], card)

    assert response.json()["status"] == "succeeded"


async def test_expired_card_is_refused(session, client, head, invoice, post_payment):
    card = await create_card(session, head, exp_month=12, exp_year=2026)

    response = await post_payment(client, [invoice], card)

    assert response.json()["code"] == "card_expired"


async def test_payment_mails_receipt(session, client, invoice, card, post_payment):
    await post_payment(client, [invoice], card, amount_cents=2000)

    mail = (await session.scalars(select(OutboxMessage))).one()
    assert "Paid with: Visa ending in 4242" in mail.body
    assert f"Swim Lessons 3 ({invoice.number}): $20.00 paid, $25.00 left to pay" in mail.body


async def test_receipt_uses_recipient_language(session, client, head, invoice, card, post_payment):
    head.language = Language.SPANISH

    await post_payment(client, [invoice], card)

    assert "Visa terminada en 4242" in await session.scalar(select(OutboxMessage.body))


async def test_decline_is_mailed(session, client, head, invoice, post_payment):
    card = await create_card(session, head, number=CardNumber.DECLINED)

    await post_payment(client, [invoice], card)

    assert await session.scalar(select(OutboxMessage.subject)) == "Payment failed: Swim Lessons 3"


async def test_successful_payment_issues_draft(session, gateway, head, card):
    draft = await create_open_invoice(session, head, is_draft=True)

    await create_card_payment(session, gateway, draft, card)

    assert draft.status is InvoiceStatus.PAID


async def test_history_does_not_link_to_draft(session, client, gateway, head):
    draft = await create_open_invoice(session, head, is_draft=True)
    card = await create_card(session, head, number=CardNumber.DECLINED)
    await create_card_payment(session, gateway, draft, card)

    [payment] = (await client.get("/payments")).json()["items"]

    assert payment["invoiceId"] is None


async def test_history_includes_refunds(session, client, gateway, invoice, card):
    await create_card_payment(session, gateway, invoice, card)
    await void_invoice(session, invoice=invoice)

    [payment] = (await client.get("/payments")).json()["items"]

    assert (payment["status"], payment["refunds"][0]["amountCents"]) == ("refunded", 4500)


async def test_history_uses_fixed_statement_count(
    session, client, gateway, head, invoice, card, record_statements
):
    await create_card_payment(session, gateway, invoice, card)
    await create_card_payment(session, gateway, await create_open_invoice(session, head), card)

    with record_statements() as statements:
        await client.get("/payments")

    assert len(statements) == 2


async def test_desk_payment_pays_invoice(session, invoice):
    await record_desk_payment(
        session, invoices=[invoice], method=PaymentMethod.CASH, amount_cents=4500
    )

    assert invoice.status is InvoiceStatus.PAID


async def test_desk_payment_above_balance_is_refused(session, invoice):
    with pytest.raises(ConflictError, match="amount_exceeds_balance"):
        await record_desk_payment(
            session, invoices=[invoice], method=PaymentMethod.CHECK, amount_cents=4501
        )


async def test_payment_without_gateway_is_refused(
    client_without_gateway, invoice, card, post_payment
):
    response = await post_payment(client_without_gateway, [invoice], card)

    assert response.json()["code"] == "card_payments_unavailable"


async def test_card_payments_feature_is_listed_with_gateway(client):
    assert "card_payments" in (await client.get("/me")).json()["features"]


async def test_card_payments_feature_is_absent_without_gateway(client_without_gateway):
    assert "card_payments" not in (await client_without_gateway.get("/me")).json()["features"]
