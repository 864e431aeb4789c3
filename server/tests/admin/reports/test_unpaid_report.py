from datetime import date, timedelta

import pytest
from sqlalchemy import select

from dev.factories.billing import create_card_payment, create_open_invoice
from fieldhouse.notifications.models import Notification
from fieldhouse.notifications.types import NotificationType
from fieldhouse.reports import reminders
from tests.support.admin import read_text
from tests.support.reports import export_report, load_metrics

REMINDER_PATH = "/admin/unpaid-report/remind"


async def create_overdue_invoice(session, user, day_count=10, **overrides):
    invoice = await create_open_invoice(session, user, **overrides)
    invoice.due_date = date(2027, 1, 12) - timedelta(days=day_count)
    return invoice


async def list_reminders(session):
    statement = select(Notification).filter_by(type=NotificationType.PAYMENT_REMINDER)
    return list(await session.scalars(statement))


@pytest.mark.parametrize(
    ("day_count", "expected_heading"),
    [
        (0, "Not yet due"),
        (1, "1–30 days"),
        (30, "1–30 days"),
        (31, "31–60 days"),
        (90, "61–90 days"),
        (91, "Over 90 days"),
    ],
)
async def test_balance_is_aged_from_its_due_date(
    session, admin_client, head, day_count, expected_heading
):
    await create_overdue_invoice(session, head, day_count)

    [row] = await export_report(admin_client, "unpaid")

    assert row[expected_heading] == row["Balance"] == "45.00"


async def test_part_payment_reduces_the_balance(session, admin_client, gateway, head, card):
    invoice = await create_overdue_invoice(session, head)
    await create_card_payment(session, gateway, invoice, card, amount_cents=1001)

    assert (await load_metrics(admin_client, "unpaid"))["Overdue"] == "$34.99"


async def test_confirmation_counts_only_overdue_invoices(session, admin_client, head, other_head):
    await create_overdue_invoice(session, head)
    await create_overdue_invoice(session, other_head, day_count=0)

    assert "remind 1 household of $45.00" in read_text(await admin_client.get(REMINDER_PATH))


async def test_household_gets_one_reminder_across_batches(session, admin_client, head, monkeypatch):
    monkeypatch.setattr(reminders, "NOTICE_BATCH_SIZE", 1)
    await create_overdue_invoice(session, head, description="Camp")
    await create_overdue_invoice(session, head, description="Locker")

    await admin_client.submit_form(REMINDER_PATH)

    [reminder] = await list_reminders(session)
    assert "$45.00 for Camp (INV-" in reminder.body
    assert "$45.00 for Locker (INV-" in reminder.body


async def test_invoice_gets_one_reminder_a_day(session, admin_client, head):
    await create_overdue_invoice(session, head)

    await admin_client.submit_form(REMINDER_PATH)
    await admin_client.submit_form(REMINDER_PATH)

    assert len(await list_reminders(session)) == 1


async def test_reminder_date_is_listed(session, admin_client, head):
    await create_overdue_invoice(session, head)

    await admin_client.submit_form(REMINDER_PATH)

    assert (await export_report(admin_client, "unpaid"))[0]["Reminded"] == "2027-01-12"


@pytest.mark.parametrize("query", ["min_days_overdue=31", "household_id={household_id}"])
async def test_reminders_follow_the_filter(
    session, admin_client, head, household, other_head, query
):
    await create_overdue_invoice(session, head, day_count=31)
    await create_overdue_invoice(session, other_head, day_count=30)

    await admin_client.submit_form(f"{REMINDER_PATH}?{query.format(household_id=household.id)}")

    assert [reminder.user_id for reminder in await list_reminders(session)] == [head.id]


async def test_invoice_with_a_pending_payment_gets_no_reminder(session, admin_client, head):
    invoice = await create_overdue_invoice(session, head)
    invoice.has_pending_payment = True

    await admin_client.submit_form(REMINDER_PATH)

    assert await list_reminders(session) == []


async def test_invoice_of_another_branch_gets_no_reminder(
    session, admin_client, head, household, other_branch
):
    await create_overdue_invoice(session, head, branch=other_branch)

    await admin_client.submit_form(f"{REMINDER_PATH}?household_id={household.id}")

    assert await list_reminders(session) == []
