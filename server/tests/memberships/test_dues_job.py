from datetime import date

import pytest
from sqlalchemy import Engine, event, select

from dev.factories.memberships import create_membership_price, create_subscription
from dev.factories.pricing import create_aid_grant
from dev.factories.users import create_household_head
from fieldhouse.billing.invoices import MAX_AMOUNT_CENTS
from fieldhouse.billing.models import Invoice, InvoiceLine
from fieldhouse.core.i18n import Language
from fieldhouse.households.models import MembershipStatus
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.memberships.dues import bill_due_memberships
from tests.support.memberships import list_billed_periods
from tests.support.notifications import list_notification_bodies
from tests.support.races import run_interleaved

pytestmark = pytest.mark.usefixtures("subscription")


async def create_billed_households(session, branch, count):
    for _ in range(count):
        household = (await create_household_head(session, branch)).person.household
        await create_membership_price(session, household.membership_type)
        await create_subscription(session, household, next_period_on=date(2027, 3, 1))


async def count_statements(operation):
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        await operation
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)
    return len(statements)


@pytest.mark.parametrize(
    ("instant", "expected_count"),
    [
        ("2027-02-01T05:59:00+00:00", 0),
        ("2027-02-01T06:00:00+00:00", 1),
        # Daylight saving time moves Chicago's midnight to 05:00 UTC, and back in November.
        ("2027-04-01T04:59:00+00:00", 2),
        ("2027-04-01T05:00:00+00:00", 3),
        ("2027-12-01T05:59:00+00:00", 10),
    ],
)
async def test_month_starts_at_the_branch_midnight(
    session, clock, run_job, instant, expected_count
):
    clock.move_to(instant)

    await run_job("bill_dues")

    assert len(await list_billed_periods(session)) == expected_count


async def test_household_without_a_subscription_is_not_billed(session, subscription, bill_on):
    await session.delete(subscription)

    await bill_on("2027-02-01")

    assert await list_billed_periods(session) == []


async def test_invoices_after_downtime_are_due_three_days_after_they_are_issued(session, bill_on):
    await bill_on("2027-04-20")

    assert (await session.scalars(select(Invoice.due_date))).all() == [date(2027, 4, 23)] * 3


async def test_second_run_bills_nothing(session, bill_on):
    await bill_on("2027-02-01")

    await bill_on("2027-02-28")

    assert await list_billed_periods(session) == [("2027-02-01", 7900)]


async def test_second_worker_skips_the_households_of_the_first(session, session_factory, clock):
    clock.move_to("2027-02-01T18:00:00+00:00")
    await session.commit()

    batch_sizes = await run_interleaved(session_factory, bill_due_memberships, bill_due_memberships)

    assert batch_sizes == (1, 0)


async def test_constraint_refuses_a_second_invoice_without_the_lock(
    session, session_factory, clock, remove_lock
):
    remove_lock("households, subscriptions SKIP LOCKED")
    clock.move_to("2027-02-01T18:00:00+00:00")
    await session.commit()

    await run_interleaved(session_factory, bill_due_memberships, bill_due_memberships)

    assert await list_billed_periods(session) == [("2027-02-01", 7900)]


@pytest.mark.parametrize(("time_limit_seconds", "expected_count"), [(0, 2), (60, 4)])
async def test_run_bills_batches_until_its_time_limit(
    session, branch, bill_on, monkeypatch, time_limit_seconds, expected_count
):
    await bill_on("2027-02-01")
    await create_billed_households(session, branch, 3)
    monkeypatch.setattr("fieldhouse.memberships.membership.BATCH_SIZE", 2)
    monkeypatch.setattr("fieldhouse.core.sweep_batches.RUN_TIME_LIMIT_SECONDS", time_limit_seconds)

    await bill_on("2027-03-01")

    assert (await list_billed_periods(session)).count(("2027-03-01", 7900)) == expected_count


async def test_failing_household_does_not_block_its_batch(session, branch, price, bill_on):
    await create_billed_households(session, branch, 3)
    price.amount_cents = MAX_AMOUNT_CENTS + 1

    await bill_on("2027-03-01")

    assert await list_billed_periods(session) == [("2027-03-01", 7900)] * 3


async def test_statement_count_does_not_grow_with_the_batch(session, branch, bill_on, monkeypatch):
    monkeypatch.setattr("fieldhouse.core.sweep_batches.RUN_TIME_LIMIT_SECONDS", 0)
    await create_billed_households(session, branch, 5)
    await session.commit()
    single_count = await count_statements(bill_on("2027-02-01"))

    assert await count_statements(bill_on("2027-03-01")) == single_count


async def test_financial_aid_is_a_line_of_the_invoice(session, household, bill_on):
    await create_aid_grant(session, household, percent=40)

    await bill_on("2027-02-01")

    lines = await session.execute(select(InvoiceLine.type, InvoiceLine.amount_cents))
    assert sorted(lines) == [("dues", 7900), ("financial_aid", -3160)]


async def test_financial_aid_stops_at_its_end_date(session, household, bill_on):
    await create_aid_grant(session, household, percent=40, ends_on=date(2027, 2, 1))

    await bill_on("2027-03-01")

    assert await list_billed_periods(session) == [("2027-02-01", 4740), ("2027-03-01", 7900)]


@pytest.mark.parametrize("status", [MembershipStatus.ON_HOLD, MembershipStatus.EXPIRED])
async def test_status_that_the_branch_set_is_not_billed(session, household, bill_on, status):
    household.membership_status = status

    await bill_on("2027-03-01")

    assert await list_billed_periods(session) == []


async def test_each_period_gets_the_price_of_its_first_day(session, household, bill_on):
    await create_membership_price(
        session, household.membership_type, effective_on=date(2027, 2, 15), amount_cents=8500
    )

    await bill_on("2027-03-01")

    assert await list_billed_periods(session) == [("2027-02-01", 7900), ("2027-03-01", 8500)]


async def test_only_the_head_is_told_the_amount(session, head, spouse, bill_on):
    await bill_on("2027-02-01")

    assert await list_notification_bodies(session, head) == [
        "Dues, Feb 1 – Feb 28, 2027: $79.00 is due by Feb 4."
    ]
    assert await list_notification_bodies(session, spouse) == []


async def test_invoice_is_sent_as_bulk_mail(session, head, bill_on):
    await bill_on("2027-02-01")

    mails = await session.execute(select(OutboxMessage.recipient, OutboxMessage.is_bulk))
    assert mails.all() == [(head.email, True)]


async def test_invoice_is_in_the_language_of_the_head(session, head, bill_on):
    head.language = Language.SPANISH

    await bill_on("2027-02-01")

    assert await session.scalar(select(Invoice.description)) == "Membresía Family"
