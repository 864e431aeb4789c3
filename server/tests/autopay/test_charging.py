"""Groups of charges. Each invoice is announced on January 17 and is due on January 20."""

import asyncio
from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from dev.factories.billing import (
    create_card,
    create_dues_consent,
    create_open_invoice,
    create_purchase_consent,
)
from dev.fake_payment_gateway import CardNumber
from fieldhouse.autopay import charging
from fieldhouse.billing.models import Payment, RevenueCategory
from fieldhouse.core import sweep_batches
from tests.support.failures import fail_first_call
from tests.support.gateway import list_charged_amounts
from tests.support.notifications import list_notification_bodies

DUE_DATE = date(2027, 1, 20)


@pytest.fixture
def create_payer(session):
    async def create_payer(user, *, amount_cents=1000, number=CardNumber.SUCCESS):
        invoice = await create_open_invoice(
            session, user, amount_cents=amount_cents, due_date=DUE_DATE
        )
        await create_purchase_consent(
            session, await create_card(session, user, number=number), invoice
        )

    return create_payer


@pytest.fixture
async def two_payers(head, staff, create_payer):
    await create_payer(head, amount_cents=1000)
    await create_payer(staff, amount_cents=2000)


async def list_statuses(session):
    return sorted(await session.scalars(select(Payment.status)))


async def test_each_household_of_a_group_is_charged_its_own_amount(
    gateway, two_payers, run_on_days
):
    await run_on_days(17, 20)

    assert sorted(list_charged_amounts(gateway)) == [1000, 2000]


async def test_only_the_successful_charge_of_a_group_gets_a_receipt(
    session, head, staff, create_payer, run_on_days
):
    await create_payer(head)
    await create_payer(staff, number=CardNumber.DECLINED)

    await run_on_days(17, 20)

    assert len(await list_notification_bodies(session, head, "payment_succeeded")) == 1
    assert await list_notification_bodies(session, staff, "payment_succeeded") == []


async def test_equal_charges_of_one_household_get_a_receipt_each(
    session, head, create_payer, run_on_days
):
    await create_payer(head)
    await create_payer(head)

    await run_on_days(17, 20, 20)

    assert len(await list_notification_bodies(session, head, "payment_succeeded")) == 2


@pytest.mark.parametrize(("time_limit_seconds", "expected_count"), [(0, 1), (60, 2)])
async def test_run_charges_groups_until_its_time_limit(
    gateway, monkeypatch, two_payers, run_on_days, time_limit_seconds, expected_count
):
    monkeypatch.setattr(charging, "MAX_CONCURRENT_CALLS", 1)
    monkeypatch.setattr(sweep_batches, "RUN_TIME_LIMIT_SECONDS", time_limit_seconds)

    await run_on_days(17, 20)

    assert len(list_charged_amounts(gateway)) == expected_count


async def test_row_locks_alone_keep_each_charge_single(
    session_factory, clock, gateway, two_payers, run_on_days
):
    await run_on_days(17)
    clock.move_to(datetime(2027, 1, 20, 15, tzinfo=UTC))

    async def charge_in_new_session():
        async with session_factory() as session:
            await charging.charge_due_invoices(session, gateway, deadline=0)

    await asyncio.gather(charge_in_new_session(), charge_in_new_session())

    assert sorted(list_charged_amounts(gateway)) == [1000, 2000]


@pytest.mark.parametrize("function_name", ["load_collections", "send_notices"])
async def test_group_is_retried_in_halves_after_a_database_error(
    session, gateway, monkeypatch, two_payers, run_on_days, function_name
):
    fail_first_call(monkeypatch, charging, function_name)

    await run_on_days(17, 20)

    assert await list_statuses(session) == ["succeeded", "succeeded"]
    assert sorted(list_charged_amounts(gateway)) == [1000, 2000]


async def test_notice_names_each_of_two_equal_invoices(session, head, household, card, run_on_days):
    await create_dues_consent(session, household, card)
    for _index in range(2):
        await create_open_invoice(
            session,
            head,
            description="Family membership",
            amount_cents=7900,
            due_date=DUE_DATE,
            revenue_category=RevenueCategory.MEMBERSHIPS,
        )

    await run_on_days(17)

    [body] = await list_notification_bodies(session, head, "autopay_scheduled")
    assert body.count("$79.00") == 2
