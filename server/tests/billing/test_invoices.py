from datetime import date, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from dev.factories.billing import create_card_payment, create_open_invoice
from fieldhouse.billing.adjustments import add_charge, void_invoice
from fieldhouse.billing.invoices import MAX_AMOUNT_CENTS, LineItem, issue_invoice
from fieldhouse.billing.models import InvoiceStatus
from fieldhouse.core.errors import ConflictError


async def fetch_balance_cents(client):
    return (await client.get("/balance")).json()["balanceCents"]


async def test_balance_sums_unpaid_amounts(session, client, gateway, head, invoice, card):
    await create_card_payment(session, gateway, invoice, card, amount_cents=500)
    await create_open_invoice(session, head, amount_cents=1500)

    assert await fetch_balance_cents(client) == 5500


async def test_balance_excludes_draft(session, client, head):
    await create_open_invoice(session, head, is_draft=True)

    assert await fetch_balance_cents(client) == 0


async def test_balance_includes_issued_draft(session, client, head):
    issue_invoice(await create_open_invoice(session, head, amount_cents=800, is_draft=True))

    assert await fetch_balance_cents(client) == 800


async def test_balance_excludes_void_invoice(session, client, invoice):
    await void_invoice(session, invoice=invoice)

    assert await fetch_balance_cents(client) == 0


async def test_list_excludes_voided_draft(session, client, head):
    await void_invoice(session, invoice=await create_open_invoice(session, head, is_draft=True))

    assert (await client.get("/invoices")).json()["items"] == []


async def test_list_pages_from_newest_to_oldest(session, client, head, invoice):
    await create_open_invoice(session, head)
    first_page = (await client.get("/invoices", params={"limit": 1})).json()

    response = await client.get("/invoices", params={"cursor": first_page["nextCursor"]})

    assert [item["number"] for item in response.json()["items"]] == [invoice.number]


async def test_list_uses_fixed_statement_count(session, client, head, invoice, record_statements):
    await create_open_invoice(session, head)

    with record_statements() as statements:
        await client.get("/invoices")

    assert len(statements) == 2


async def test_detail_lists_dated_lines_in_order(session, client, head):
    line_items = [LineItem("Court 2", 7000, date(2027, 1, 23)), LineItem("Net", 500)]
    invoice = await create_open_invoice(session, head, line_items=line_items)

    lines = (await client.get(f"/invoices/{invoice.id}")).json()["lines"]

    assert [(line["description"], line["date"]) for line in lines] == [
        ("Court 2", "2027-01-23"),
        ("Net", "2027-01-12"),
    ]


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(14, False), (15, True)])
async def test_invoice_becomes_overdue_at_branch_midnight(clock, invoice, elapsed_hours, expected):
    clock.shift(timedelta(hours=elapsed_hours))

    assert invoice.is_overdue is expected


async def test_added_charge_reopens_paid_invoice(session, gateway, invoice, card):
    await create_card_payment(session, gateway, invoice, card)

    add_charge(session, invoice=invoice, line_item=LineItem("Late pickup", 1000))

    assert (invoice.status, invoice.balance_cents) == (InvoiceStatus.OPEN, 1000)


async def test_void_invoice_refuses_charge(session, invoice):
    await void_invoice(session, invoice=invoice)

    with pytest.raises(ConflictError, match="invoice_void"):
        add_charge(session, invoice=invoice, line_item=LineItem("Late pickup", 1000))


async def test_total_above_limit_is_refused(session, head):
    with pytest.raises(ConflictError, match="invoice_total_too_large"):
        await create_open_invoice(session, head, amount_cents=MAX_AMOUNT_CENTS + 1)


async def test_database_refuses_paid_amount_above_total(session, invoice):
    invoice.paid_cents = 4501

    with pytest.raises(IntegrityError, match="paid_within_total"):
        await session.flush()
