from datetime import timedelta

import pytest

from dev.factories.billing import create_card, create_card_payment, create_purchase_consent
from dev.factories.checkout import create_paid_registration
from dev.fake_payment_gateway import CardNumber
from fieldhouse.autopay.models import InvoiceCollection
from fieldhouse.autopay.schedule import MAX_DECLINE_COUNT
from tests.support.admin import read_text
from tests.support.desk import submit_and_read
from tests.support.pdf import read_pdf_text


@pytest.fixture
async def pending_payment(session, gateway, head, invoice):
    card = await create_card(session, head, number=CardNumber.TIMEOUT)
    return await create_card_payment(session, gateway, invoice, card)


@pytest.fixture
def long_pending_payment(clock, pending_payment):
    clock.shift(timedelta(minutes=15))
    return pending_payment


async def test_recent_pending_payment_cannot_be_resolved(admin_client, pending_payment):
    response = await admin_client.get(f"/admin/payments/{pending_payment.id}/mark-not-charged")

    assert response.status_code == 403


async def test_payment_marked_as_charged_pays_its_invoice(
    session, admin_client, invoice, long_pending_payment
):
    path = f"/admin/payments/{long_pending_payment.id}/mark-charged"

    await submit_and_read(admin_client, path, {"charge_id": "ch_1"})

    await session.refresh(invoice)
    assert invoice.status == "paid"


async def test_payment_marked_as_not_charged_frees_its_invoice(
    session, admin_client, invoice, long_pending_payment
):
    path = f"/admin/payments/{long_pending_payment.id}/mark-not-charged"

    await submit_and_read(admin_client, path, {})

    await session.refresh(invoice)
    assert (invoice.status, invoice.has_pending_payment) == ("open", False)


async def test_dashboard_lists_a_long_pending_payment(admin_client, long_pending_payment):
    assert "check with the processor" in read_text(await admin_client.get("/admin/"))


async def test_dashboard_lists_autopay_after_its_last_decline(session, admin_client, card, invoice):
    await create_purchase_consent(session, card, invoice)
    (await session.get(InvoiceCollection, invoice.id)).decline_count = MAX_DECLINE_COUNT

    assert "Autopay stopped after three declines" in read_text(await admin_client.get("/admin/"))


async def test_desk_prints_a_receipt(admin_client, cash_payment):
    response = await admin_client.get(f"/admin/payments/{cash_payment.id}/receipt")

    assert "Total paid $45.00" in read_pdf_text(response.content)


async def test_desk_prints_a_statement(session, admin_client, gateway, program, card, ava):
    program.is_childcare = True
    await create_paid_registration(session, gateway, program, card, [ava])

    response = await admin_client.get(f"/admin/statements/{ava.household_id}/pdf?year=2027")

    assert "Total paid in 2027 $40.00" in read_pdf_text(response.content)


async def test_statements_of_another_branch_are_not_found(admin_client, household, other_branch):
    household.branch = other_branch

    assert (await admin_client.get(f"/admin/statements/details/{household.id}")).status_code == 404
