from datetime import datetime, timedelta
from decimal import Decimal

import pytest

from dev.factories.admin import create_branch_admin
from dev.factories.billing import create_card_payment, create_open_invoice
from fieldhouse.admin.models import AdminRole
from fieldhouse.billing.adjustments import refund_invoice
from fieldhouse.billing.desk_payments import record_desk_payment
from fieldhouse.billing.invoices import LineItem
from fieldhouse.billing.models import LineType, PaymentMethod, RevenueCategory
from fieldhouse.billing.reallocation import move_paid_amount
from fieldhouse.billing.refunds import mark_refund_paid_out
from fieldhouse.billing.reversals import reverse_payment
from tests.support.desk import read_csv_rows
from tests.support.reports import export_report, load_metrics, select_columns


async def pay_at_desk(session, invoice, amount_cents, clerk, method=PaymentMethod.CASH):
    return await record_desk_payment(
        session, invoices=[invoice], method=method, amount_cents=amount_cents, clerk_id=clerk.id
    )


@pytest.fixture
async def transactions(
    session,
    gateway,
    head,
    card,
    other_branch,
    admin_account,
    global_admin_account,
    global_admin_client,
):
    """Part payments, refunds and a reversal, at two branches in different time zones."""
    other_branch.timezone = "America/Los_Angeles"
    swim = await create_open_invoice(
        session, head, amount_cents=10_000, revenue_category=RevenueCategory.AQUATICS
    )
    camp = await create_open_invoice(
        session,
        head,
        amount_cents=30_000,
        revenue_category=RevenueCategory.CAMPS,
        branch=other_branch,
    )
    await create_card_payment(session, gateway, swim, card, amount_cents=3333)
    check = await pay_at_desk(session, swim, 2001, admin_account, PaymentMethod.CHECK)
    await reverse_payment(
        session, payment_id=check.id, reason="Bounced", clerk_id=global_admin_account.id
    )
    check.created_at -= timedelta(days=20)
    await pay_at_desk(session, camp, 12_345, admin_account)
    [refund] = await refund_invoice(session, invoice=camp, description="Rain", amount_cents=501)
    await mark_refund_paid_out(session, refund_id=refund.id, clerk_id=global_admin_account.id)
    await refund_invoice(session, invoice=camp, description="Not paid out", amount_cents=700)
    await global_admin_client.submit_form(
        f"/admin/invoices/{swim.id}/refund", {"amount": "10.07", "reason": "Missed lesson"}
    )


@pytest.mark.parametrize("report_name", ["revenue", "cash-up"])
@pytest.mark.parametrize(
    ("first_date", "expected_total"), [("2026-12-01", "141.70"), ("2027-01-01", "121.69")]
)
async def test_total_equals_the_payment_export(
    global_admin_client, transactions, report_name, first_date, expected_total
):
    period = {"first_date": first_date, "last_date": "2027-01-12"}

    rows = await export_report(global_admin_client, report_name, **period)
    ledger = await global_admin_client.get("/admin/payments/exports/ledger", params=period)

    assert sum(Decimal(row["Net"]) for row in rows) == Decimal(expected_total)
    assert sum(Decimal(row["Amount"]) for row in read_csv_rows(ledger)) == Decimal(expected_total)


async def test_revenue_is_split_by_category(global_admin_client, transactions):
    rows = await export_report(global_admin_client, "revenue")

    assert select_columns(rows, "Category", "Collected", "Refunded", "% of net") == [
        ("Camps", "123.45", "5.01", "83.59"),
        ("Aquatics", "33.33", "10.07", "16.41"),
    ]


async def test_reversal_is_charted_in_the_month_of_the_reversal(global_admin_client, transactions):
    response = await global_admin_client.get("/admin/revenue-report")

    assert "Dec · Aquatics: $20.01" in response.text
    assert "Jan · Aquatics: $3.25" in response.text


async def test_revenue_omits_other_branches(admin_client, transactions):
    assert [row["Category"] for row in await export_report(admin_client, "revenue")] == ["Aquatics"]


async def test_branch_filter_selects_one_branch(global_admin_client, transactions, other_branch):
    rows = await export_report(global_admin_client, "revenue", branch_id=other_branch.id)

    assert [row["Category"] for row in rows] == ["Camps"]


async def test_dates_are_local_to_each_branch(
    session, global_admin_client, admin_account, head, invoice, other_branch
):
    other_branch.timezone = "America/Los_Angeles"
    other_invoice = await create_open_invoice(session, head, branch=other_branch)
    for paid_invoice, amount_cents in ((invoice, 100), (other_invoice, 200)):
        payment = await pay_at_desk(session, paid_invoice, amount_cents, admin_account)
        payment.created_at = datetime.fromisoformat("2027-01-01T00:30-06:00")

    metrics = await load_metrics(global_admin_client, "revenue", last_date="2026-12-31")

    assert metrics["Collected"] == "$2.00"


async def test_metrics_sum_the_discounts_and_balances_of_issued_invoices(
    session, admin_client, admin_account, head
):
    line_items = [
        LineItem("Camp", 10_000),
        LineItem("Sibling", -1000, type=LineType.SIBLING_DISCOUNT),
        LineItem("Aid", -2500, type=LineType.FINANCIAL_AID),
    ]
    await create_open_invoice(session, head, line_items=line_items, is_draft=True)
    invoice = await create_open_invoice(session, head, line_items=line_items)
    await pay_at_desk(session, invoice, 500, admin_account)

    metrics = await load_metrics(admin_client, "revenue")

    assert (metrics["Aid and discounts"], metrics["Unpaid"]) == ("$35.00", "$60.00")


async def test_cash_up_is_split_by_clerk_and_method(global_admin_client, transactions):
    rows = await export_report(global_admin_client, "cash-up")

    assert select_columns(rows, "Clerk", "Method", "Payments", "Net") == [
        ("Alex Kim", "Paid out at desk", "0", "-5.01"),
        ("Morgan Reyes", "Cash", "1", "123.45"),
        ("Morgan Reyes", "Check", "0", "-20.01"),
        ("Online", "Card", "1", "23.26"),
    ]


async def test_front_desk_sees_only_their_own_totals(
    session, create_admin_client, admin_account, branch, invoice
):
    clerk = await create_branch_admin(session, branch, role=AdminRole.FRONT_DESK)
    await pay_at_desk(session, invoice, 100, clerk)
    await pay_at_desk(session, invoice, 200, admin_account)

    assert (await load_metrics(await create_admin_client(clerk), "cash-up"))["Net"] == "$1.00"


@pytest.fixture(params=[4000, 10_000], ids=["part", "whole"])
async def transferred_amount(request, session, head, admin_account):
    """The dollars of December's $100 for Aquatics that were moved to Camps in January."""
    swim, camp = [
        await create_open_invoice(session, head, amount_cents=10_000, revenue_category=category)
        for category in (RevenueCategory.AQUATICS, RevenueCategory.CAMPS)
    ]
    payment = await pay_at_desk(session, swim, 10_000, admin_account)
    payment.created_at -= timedelta(days=20)
    await move_paid_amount(session, source=swim, target=camp, amount_cents=request.param)
    return f"{request.param / 100:.2f}"


@pytest.mark.usefixtures("transferred_amount")
async def test_transfer_leaves_past_revenue_unchanged(admin_client):
    rows = await export_report(admin_client, "revenue", last_date="2026-12-31")

    assert select_columns(rows, "Category", "Net") == [("Aquatics", "100.00")]


async def test_transfer_moves_revenue_on_its_own_date(admin_client, transferred_amount):
    rows = await export_report(admin_client, "revenue", first_date="2027-01-01")

    assert select_columns(rows, "Category", "Net") == [
        ("Camps", transferred_amount),
        ("Aquatics", f"-{transferred_amount}"),
    ]


async def test_payment_export_lists_both_sides_of_a_transfer(admin_client, transferred_amount):
    period = {"first_date": "2026-12-01", "last_date": "2027-01-12"}

    response = await admin_client.get("/admin/payments/exports/ledger", params=period)

    assert select_columns(read_csv_rows(response), "Type", "Amount") == [
        ("Payment", "100.00"),
        ("Transfer", f"-{transferred_amount}"),
        ("Transfer", transferred_amount),
    ]


@pytest.mark.usefixtures("transferred_amount")
async def test_cash_up_omits_a_transfer(admin_client):
    assert await export_report(admin_client, "cash-up") == []
