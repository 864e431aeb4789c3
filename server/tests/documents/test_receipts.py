from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dev.factories.billing import create_card, create_card_payment
from dev.factories.branches import create_center
from dev.fake_payment_gateway import CardNumber
from fieldhouse.billing.adjustments import refund_invoice
from fieldhouse.billing.card_payments import charge_invoices
from fieldhouse.mail.models import OutboxMessage
from tests.support.errors import get_error
from tests.support.pdf import read_pdf_text


@pytest.fixture
async def payment(session, gateway, card, invoice, camp_invoice):
    return await charge_invoices(
        session, gateway, invoices=[invoice, camp_invoice], card=card, amount_cents=14500
    )


async def read_receipt(client, payment, language="en"):
    response = await client.get(
        f"/payments/{payment.id}/receipt", headers={"Accept-Language": language}
    )
    return read_pdf_text(response.content)


async def test_receipt_shows_the_split_over_invoices(client, payment, camp_invoice, ava):
    text = await read_receipt(client, payment)

    assert "Swim Lessons 3 $45.00" in text
    assert f"{camp_invoice.number} Day Camp {ava.full_name}, Zoë" in text
    assert "$100.00 Total paid $145.00" in text


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Nguyễn Thị Hường Łoś", "Nguyễn Thị Hường Łoś"),
        ("Fọláṣadé Xiǎo Ɔbɛng", "Fọláṣadé Xiǎo Ɔbɛng"),
        ("Jose\u0301", "José"),
        ("王伟", "WangWei"),
        ("Da\N{SOCCER BALL}na", "Dana"),
        ("{nb} **x**", "{nb} **x**"),
    ],
)
async def test_receipt_prints_the_name_of_the_payer(client, head, payment, name, expected):
    head.person.first_name = name

    assert expected in await read_receipt(client, payment)


async def test_receipt_shows_the_legal_details(session, client, payment):
    center = await create_center(session)

    text = await read_receipt(client, payment)

    assert text.startswith(f"{center.legal_name} {center.address} Tax ID {center.tax_id}")


async def test_receipt_deducts_refunds(session, client, invoice, payment):
    await refund_invoice(session, invoice=invoice, description="Missed lesson", amount_cents=500)

    assert "Paid, after refunds $140.00" in await read_receipt(client, payment)


async def test_receipt_follows_the_request_language(client, payment):
    assert "Total pagado" in await read_receipt(client, payment, "es")


async def test_declined_payment_has_no_receipt(session, client, gateway, head, invoice):
    card = await create_card(session, head, number=CardNumber.DECLINED)
    payment = await create_card_payment(session, gateway, invoice, card)

    response = await client.get(f"/payments/{payment.id}/receipt")

    assert get_error(response) == (409, "payment_not_completed")


async def test_other_adult_cannot_read_the_receipt(create_client, spouse, payment):
    response = await create_client(spouse).get(f"/payments/{payment.id}/receipt")

    assert get_error(response) == (404, "not_found")


async def test_receipt_is_mailed_to_the_caller_as_a_pdf(session, client, head, payment):
    await client.post(f"/payments/{payment.id}/receipt/mail")

    mail = await session.scalar(
        select(OutboxMessage).where(OutboxMessage.attachment_pdf.is_not(None))
    )
    assert mail.recipient == head.email
    assert "Total paid $145.00" in read_pdf_text(mail.attachment_pdf)


async def test_repeated_idempotency_key_queues_one_mail(session, client, payment):
    url, headers = f"/payments/{payment.id}/receipt/mail", {"Idempotency-Key": str(uuid4())}
    await client.post(url, headers=headers)

    response = await client.post(url, headers=headers)

    mail_count = await session.scalar(
        select(func.count()).where(OutboxMessage.attachment_pdf.is_not(None))
    )
    assert (response.status_code, mail_count) == (202, 1)


async def test_payment_mail_names_year_payer_child_and_address(session, branch, head, zoe, payment):
    body = await session.scalar(
        select(OutboxMessage.body).filter_by(subject="Payment received: $145.00")
    )

    expected = ["Jan 12, 2027", f"Paid by: {head.person.full_name}", zoe.full_name, branch.address]
    assert [text for text in expected if text in body] == expected
