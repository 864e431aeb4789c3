from datetime import date

import pytest
from sqlalchemy import select

from dev.factories.billing import create_open_invoice
from dev.factories.households import create_person
from dev.factories.users import create_user
from fieldhouse.billing.models import Invoice, Payment
from tests.support.admin import read_errors, read_input_value, read_text
from tests.support.desk import open_form
from tests.support.notifications import list_notification_bodies


@pytest.fixture
def path(household):
    return f"/admin/households/{household.id}/record-payment"


@pytest.fixture
async def invoices(session, head, invoice):
    """$45.00 for Swim Lessons 3, and $30.00 for Locker, which is due later."""
    locker_invoice = await create_open_invoice(
        session, head, amount_cents=3000, description="Locker", due_date=date(2027, 6, 1)
    )
    return [invoice, locker_invoice]


async def fill_form(client, path, invoices, amount):
    invoice_ids = [str(invoice.id) for invoice in invoices]
    values = {"invoice_ids": invoice_ids, "amount": amount, "method": "check"}
    return await open_form(client, path) | values


async def pay_invoices(client, path, invoices, amount):
    return await client.submit_form(path, await fill_form(client, path, invoices, amount))


async def load_paid_cents(session):
    return dict((await session.execute(select(Invoice.description, Invoice.paid_cents))).all())


async def test_form_suggests_the_whole_balance(admin_client, path, invoices):
    assert read_input_value(await admin_client.get(path), "amount") == "75.00"


async def test_one_check_pays_several_invoices(session, admin_client, path, invoices):
    await pay_invoices(admin_client, path, invoices, "75")

    assert (await session.scalars(select(Payment.amount_cents))).all() == [7500]
    assert await load_paid_cents(session) == {"Swim Lessons 3": 4500, "Locker": 3000}


async def test_partial_payment_starts_with_the_earliest_due_date(
    session, admin_client, path, invoices
):
    await pay_invoices(admin_client, path, invoices, "50")

    assert await load_paid_cents(session) == {"Swim Lessons 3": 4500, "Locker": 500}


async def test_unchecked_invoice_is_not_paid(session, admin_client, path, invoices):
    await pay_invoices(admin_client, path, invoices[1:], "30")

    assert await load_paid_cents(session) == {"Swim Lessons 3": 0, "Locker": 3000}


async def test_receipt_omits_an_invoice_that_received_nothing(
    session, admin_client, path, head, invoices
):
    await pay_invoices(admin_client, path, invoices, "20")

    assert await list_notification_bodies(session, head) == [
        "Thank you for your payment for Swim Lessons 3."
    ]


async def test_payment_for_two_adults_is_hidden_from_the_one_who_is_not_head(
    session, admin_client, create_client, path, household, invoice
):
    adult = await create_user(session, await create_person(session, household))
    await pay_invoices(
        admin_client, path, [invoice, await create_open_invoice(session, adult)], "90"
    )

    response = await create_client(adult).get("/payments")

    assert response.json()["items"] == []


async def test_second_tab_cannot_repeat_a_payment(admin_client, path, invoices):
    stale_values = await fill_form(admin_client, path, invoices, "20")
    await pay_invoices(admin_client, path, invoices, "20")

    response = await admin_client.submit_form(path, stale_values)

    assert read_errors(response) == [
        "The amounts changed while you had this page open. Check them and try again."
    ]


async def test_amount_above_the_checked_balances_is_refused(admin_client, path, invoices):
    response = await pay_invoices(admin_client, path, invoices[1:], "75")

    assert read_errors(response) == ["Only $30.00 is left to pay."]


async def test_other_branch_invoice_cannot_be_paid(
    session, admin_client, path, head, other_branch, invoice
):
    foreign_invoice = await create_open_invoice(session, head, branch=other_branch)

    response = await pay_invoices(admin_client, path, [foreign_invoice], "45")

    assert read_errors(response) == [
        "One of your choices is no longer available. Check the list and try again."
    ]


async def test_household_without_open_invoices_has_nothing_to_pay(admin_client, path):
    assert "Nothing to pay" in read_text(await admin_client.get(path))
