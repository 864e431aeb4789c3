from datetime import date, timedelta

import pytest

from fieldhouse.autopay.reminders import send_invoice_reminders
from tests.support.notifications import list_mail_subjects, list_unread_titles


async def test_invoice_without_autopay_is_reminded_before_on_and_after_its_due_date(
    session, head, invoice, run_on_days
):
    await run_on_days(16, 17, 18, 20, 21, 27, 28, job_name="send_invoice_reminders")

    assert await list_mail_subjects(session, head.email) == [
        "Payment due on Jan 20",
        "Payment due on Jan 20",
        "Payment overdue",
    ]


async def test_two_workers_send_one_reminder_after_downtime(session, head, invoice, run_on_days):
    await run_on_days(28, job_name="send_invoice_reminders", run_count=2)

    assert await list_unread_titles(session, head) == ["Payment overdue"]


async def test_invoice_with_autopay_gets_no_reminder(session, head, consent, run_on_days):
    await run_on_days(17, job_name="send_invoice_reminders")

    assert await list_unread_titles(session, head) == []


async def test_consent_without_a_gateway_gets_reminders(session, clock, head, consent):
    clock.shift(timedelta(days=5))

    await send_invoice_reminders(session, has_gateway=False)

    assert await list_unread_titles(session, head) == ["Payment due on Jan 20"]


async def test_long_overdue_invoice_gets_no_reminder(session, head, invoice, run_job):
    invoice.issued_at = invoice.due_date = date(2026, 10, 1)

    await run_job("send_invoice_reminders")

    assert await list_unread_titles(session, head) == []


@pytest.mark.parametrize(("exp_month", "expected"), [(1, ["Update your autopay card"]), (2, [])])
async def test_autopay_card_is_warned_once_in_its_last_30_days(
    session, head, card, consent, run_on_days, exp_month, expected
):
    card.exp_year, card.exp_month = 2027, exp_month

    await run_on_days(12, 13, job_name="warn_of_card_expiry", run_count=2)

    assert await list_mail_subjects(session, head.email) == expected


async def test_card_without_autopay_gets_no_expiry_warning(session, head, card, run_job):
    card.exp_year, card.exp_month = 2027, 1

    await run_job("warn_of_card_expiry")

    assert await list_unread_titles(session, head) == []
