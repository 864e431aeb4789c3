import asyncio
from datetime import date

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card, create_card_payment, create_open_invoice
from dev.fake_payment_gateway import CardNumber
from fieldhouse.admin.models import AuditEntry
from fieldhouse.billing.models import Invoice, InvoiceStatus, Payment
from tests.support.admin import read_errors, read_input_value, read_text
from tests.support.desk import open_form, submit_and_read


@pytest.fixture
def payment_path(invoice):
    return f"/admin/invoices/{invoice.id}/record-payment"


@pytest.fixture
def charge_path(household):
    return f"/admin/households/{household.id}/add-charge"


@pytest.fixture
def charge(branch):
    return {
        "description": "Locker rental",
        "amount": "12.50",
        "due_date": "2027-01-31",
        "branch_id": str(branch.id),
    }


async def test_payment_form_suggests_the_balance(admin_client, payment_path):
    assert read_input_value(await admin_client.get(payment_path), "amount") == "45.00"


async def test_check_for_the_balance_pays_the_invoice(session, admin_client, invoice, payment_path):
    await admin_client.submit_form(payment_path, {"amount": "45", "method": "check", "note": "#12"})

    payment = await session.scalar(select(Payment))
    await session.refresh(invoice)
    assert (payment.method, payment.amount_cents, payment.note) == ("check", 4500, "#12")
    assert invoice.status is InvoiceStatus.PAID


async def test_payment_is_audited_with_its_amount(session, admin_client, payment_path):
    await admin_client.submit_form(payment_path, {"amount": "20", "method": "cash"})

    entry = await session.scalar(select(AuditEntry).filter_by(action="Record payment"))
    assert entry.details == "$20.00, cash"


@pytest.mark.parametrize(
    ("data", "expected_error"),
    [
        ({"amount": "45.01", "method": "cash"}, "Only $45.00 is left to pay."),
        ({"amount": "0", "method": "cash"}, "Enter an amount from 0.01 to 100,000.00."),
        ({"amount": "45", "method": "card"}, "Not a valid choice."),
    ],
)
async def test_invalid_payment_is_refused(admin_client, payment_path, data, expected_error):
    assert read_errors(await admin_client.submit_form(payment_path, data)) == [expected_error]


async def test_concurrent_submissions_of_one_form_record_one_payment(
    session, admin_client, payment_path
):
    data = await open_form(admin_client, payment_path) | {"amount": "10", "method": "cash"}

    await asyncio.gather(*(admin_client.submit_form(payment_path, data) for _ in range(3)))

    assert (await session.scalars(select(Payment.amount_cents))).all() == [1000]


async def test_resubmitted_payment_in_full_returns_to_the_invoice(admin_client, payment_path):
    data = await open_form(admin_client, payment_path) | {"amount": "45", "method": "cash"}
    await submit_and_read(admin_client, payment_path, data)

    text = await submit_and_read(admin_client, payment_path, data)

    assert "That form was already submitted." in text


async def test_two_admins_who_record_the_same_payment_at_once_record_one(
    session, admin_client, global_admin_client, payment_path
):
    payment = {"amount": "10", "method": "cash"}
    first_data = await open_form(admin_client, payment_path) | payment
    second_data = await open_form(global_admin_client, payment_path) | payment

    await asyncio.gather(
        admin_client.submit_form(payment_path, first_data),
        global_admin_client.submit_form(payment_path, second_data),
    )

    assert (await session.scalars(select(Payment.amount_cents))).all() == [1000]


async def test_form_refused_as_outdated_can_be_submitted_again(admin_client, invoice, payment_path):
    data = await open_form(admin_client, payment_path) | {"amount": "10", "method": "cash"}
    invoice.total_cents += 500
    error_page = await admin_client.submit_form(payment_path, data)

    response = await admin_client.submit_form(
        payment_path, data | {"revision": read_input_value(error_page, "revision")}
    )

    assert (error_page.status_code, response.status_code) == (422, 303)


async def test_payment_is_refused_while_a_card_payment_is_pending(
    session, admin_client, gateway, head, invoice, payment_path
):
    card = await create_card(session, head, number=CardNumber.TIMEOUT)
    await create_card_payment(session, gateway, invoice, card)

    response = await admin_client.submit_form(payment_path, {"amount": "45", "method": "cash"})

    assert "already being processed" in read_errors(response)[0]


async def test_charge_appears_in_the_members_balance(admin_client, client, charge_path, charge):
    await admin_client.submit_form(charge_path, charge)

    [invoice] = (await client.get("/invoices")).json()["items"]
    assert (invoice["description"], invoice["balanceCents"]) == ("Locker rental", 1250)


async def test_member_is_notified_of_a_charge(admin_client, client, charge_path, charge):
    await admin_client.submit_form(charge_path, charge)

    [notification] = (await client.get("/notifications")).json()["items"]
    assert notification["title"] == "New charge: Locker rental"


async def test_concurrent_submissions_of_one_form_add_one_charge(
    session, admin_client, charge_path, charge
):
    data = await open_form(admin_client, charge_path) | charge

    await asyncio.gather(*(admin_client.submit_form(charge_path, data) for _ in range(3)))

    assert (await session.scalars(select(Invoice.total_cents))).all() == [1250]


async def test_charge_cannot_be_due_in_the_past(admin_client, charge_path, charge):
    response = await admin_client.submit_form(charge_path, charge | {"due_date": "2027-01-11"})

    assert read_errors(response) == ["Choose today or a later date."]


async def test_charge_on_a_paid_invoice_reopens_it(session, admin_client, invoice, cash_payment):
    await admin_client.submit_form(
        f"/admin/invoices/{invoice.id}/add-charge", {"description": "Goggles", "amount": "8"}
    )

    await session.refresh(invoice)
    assert (invoice.status, invoice.balance_cents) == (InvoiceStatus.OPEN, 800)


async def test_draft_invoice_has_no_page(session, admin_client, head):
    draft = await create_open_invoice(session, head, is_draft=True)

    assert (await admin_client.get(f"/admin/invoices/details/{draft.id}")).status_code == 404


@pytest.mark.parametrize("slug", ["invoices", "payments"])
@pytest.mark.parametrize(
    ("term", "is_listed"),
    [("dana", True), ("swim", True), ("{invoice.number}", True), ("pottery", False)],
)
async def test_search_matches_the_member_or_the_invoice(
    admin_client, invoice, cash_payment, slug, term, is_listed
):
    response = await admin_client.get(
        f"/admin/{slug}/list", params={"status": "all", "search": term.format(invoice=invoice)}
    )

    assert (str(invoice.id) in response.text) is is_listed


async def test_search_finds_a_paid_invoice_by_its_number(admin_client, invoice):
    invoice.status, invoice.paid_cents = InvoiceStatus.PAID, invoice.total_cents

    response = await admin_client.get(f"/admin/invoices/list?search=inv {invoice.serial_number}")

    assert str(invoice.id) in response.text


@pytest.mark.parametrize(("due_day", "is_listed"), [(11, True), (12, False)])
async def test_invoice_is_overdue_from_the_day_after_its_due_date(
    admin_client, invoice, due_day, is_listed
):
    invoice.due_date = date(2027, 1, due_day)

    response = await admin_client.get("/admin/invoices/list?status=overdue")

    assert (invoice.number in response.text) is is_listed


async def test_failed_payment_is_listed_with_its_reason(
    session, admin_client, gateway, head, invoice
):
    card = await create_card(session, head, number=CardNumber.DECLINED)
    await create_card_payment(session, gateway, invoice, card)

    response = await admin_client.get("/admin/payments/list?status=failed")

    assert "Failed Declined $45.00" in read_text(response)
