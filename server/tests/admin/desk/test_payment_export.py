import codecs
from datetime import datetime

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card, create_card_payment
from dev.fake_payment_gateway import CardNumber
from fieldhouse.admin.billing import payment_export
from fieldhouse.admin.models import AuditEntry
from tests.support.admin import read_errors
from tests.support.desk import read_csv_rows, read_sheet


async def export_payments(
    client, first_date="2027-01-12", last_date="2027-01-12", export_format="csv"
):
    parameters = {"first_date": first_date, "last_date": last_date, "format": export_format}
    return await client.get("/admin/payments/exports/ledger", params=parameters)


async def test_refund_is_a_negative_row(admin_client, invoice, card_payment):
    await admin_client.submit_form(
        f"/admin/invoices/{invoice.id}/refund", {"amount": "10", "reason": "Missed lesson"}
    )

    rows = read_csv_rows(await export_payments(admin_client))

    assert [(row["Date"], row["Time"], row["Type"], row["Amount"]) for row in rows] == [
        ("2027-01-12", "09:00", "Payment", "45.00"),
        ("2027-01-12", "09:00", "Refund", "-10.00"),
    ]


async def test_refund_that_is_not_paid_out_is_left_out(admin_client, invoice, cash_payment):
    await admin_client.submit_form(f"/admin/invoices/{invoice.id}/void")

    rows = read_csv_rows(await export_payments(admin_client))

    assert [row["Type"] for row in rows] == ["Payment"]


async def test_failed_payment_is_left_out(session, admin_client, gateway, head, invoice):
    card = await create_card(session, head, number=CardNumber.DECLINED)
    await create_card_payment(session, gateway, invoice, card)

    assert read_csv_rows(await export_payments(admin_client)) == []


@pytest.mark.parametrize(
    ("paid_at", "expected_row_count"),
    [
        ("2027-01-11T23:59-06:00", 0),
        ("2027-01-12T00:00-06:00", 1),
        ("2027-01-12T23:59-06:00", 1),
        ("2027-01-13T00:00-06:00", 0),
    ],
)
async def test_period_is_in_the_branch_time_zone(
    admin_client, cash_payment, paid_at, expected_row_count
):
    cash_payment.created_at = datetime.fromisoformat(paid_at)

    assert len(read_csv_rows(await export_payments(admin_client))) == expected_row_count


async def test_text_stays_text_in_a_spreadsheet(admin_client, household, cash_payment):
    household.name, household.number, cash_payment.note = "Muñoz", "0042", "=1+1"

    response = await export_payments(admin_client)

    [row] = read_csv_rows(response)
    assert response.content.startswith(codecs.BOM_UTF8)
    assert (row["Household"], row["Household number"], row["Note"]) == ("Muñoz", "0042", "'=1+1")


@pytest.mark.parametrize(
    ("first_date", "last_date", "expected_error"),
    [
        ("2027-01-12", "2027-01-11", "Choose a date on or after the first one."),
        ("2026-01-01", "2027-01-02", "Choose up to 366 days at a time."),
        ("", "2027-01-12", "This is required."),
        ("2027-01-12", "soon", "Not a valid date value."),
    ],
)
async def test_invalid_period_is_refused(admin_client, first_date, last_date, expected_error):
    response = await export_payments(admin_client, first_date, last_date)

    assert read_errors(response) == [expected_error]


async def test_export_is_audited_for_each_branch(
    session, global_admin_client, branch, other_branch
):
    await export_payments(global_admin_client)

    branch_ids = await session.scalars(
        select(AuditEntry.branch_id).filter_by(action="Export payments")
    )
    assert set(branch_ids) == {branch.id, other_branch.id}


async def test_excel_export_holds_amounts_as_numbers(admin_client, cash_payment):
    response = await export_payments(admin_client, export_format="xlsx")

    assert [cell.value for cell in read_sheet(response.content)["D"]] == ["Amount", 45]


async def test_excel_export_over_the_row_limit_is_refused(admin_client, cash_payment, monkeypatch):
    monkeypatch.setattr(payment_export, "MAX_XLSX_ROW_COUNT", 0)

    response = await export_payments(admin_client, export_format="xlsx")

    assert read_errors(response) == [
        "That's too many payments for one Excel file. Choose a shorter period, or export CSV."
    ]
