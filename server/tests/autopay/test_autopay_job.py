"""The invoice of the `consent` fixture has 39,850 cents due on January 20."""

from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.factories.billing import (
    create_card,
    create_card_payment,
    create_dues_consent,
    create_open_invoice,
    create_purchase_consent,
)
from dev.fake_payment_gateway import CardNumber, Outage
from fieldhouse.autopay import charging
from fieldhouse.autopay.consents import extend_consent
from fieldhouse.billing.models import Payment
from fieldhouse.households.membership import change_household_head
from tests.support.gateway import list_charged_amounts
from tests.support.notifications import list_notification_bodies, list_unread_titles


@pytest.fixture
async def declining_consent(session, head, invoice):
    card = await create_card(session, head, number=CardNumber.DECLINED)
    return await create_purchase_consent(session, card, invoice)


@pytest.fixture
async def second_consent(session, head, card):
    invoice = await create_open_invoice(session, head, due_date=date(2027, 1, 20))
    return await create_purchase_consent(session, card, invoice)


async def list_attempt_days(session):
    return sorted(instant.day for instant in await session.scalars(select(Payment.created_at)))


async def test_no_notice_is_sent_four_days_before(session, head, consent, run_on_days):
    await run_on_days(16)

    assert await list_unread_titles(session, head) == []


async def test_two_workers_send_one_notice_three_days_before(session, head, consent, run_on_days):
    await run_on_days(17, 18, run_count=2)

    assert await list_unread_titles(session, head) == ["Automatic payment on Jan 20"]


async def test_invoice_is_charged_on_its_due_date(session, consent, run_on_days):
    await run_on_days(17, 19, 20, 21)

    assert await list_attempt_days(session) == [20]


async def test_due_date_starts_in_the_branch_zone(gateway, clock, consent, run_on_days, run_job):
    await run_on_days(17)
    clock.move_to(datetime(2027, 1, 20, 5, 59, tzinfo=UTC))

    await run_job("run_autopay")

    assert list_charged_amounts(gateway) == []


async def test_charge_after_downtime_waits_for_the_notice_period(session, consent, run_on_days):
    await run_on_days(22, 24, 25)

    assert await list_attempt_days(session) == [25]


async def test_two_runs_charge_once(gateway, consent, run_on_days):
    gateway.latency_seconds = 0.1

    await run_on_days(17, 20, run_count=2)

    assert list_charged_amounts(gateway) == [39850]


async def test_charge_is_merchant_initiated(gateway, consent, run_on_days):
    await run_on_days(17, 20)

    [charge] = gateway.ledger.list_charges()
    assert gateway.ledger.find_charge_request(charge.reference).is_merchant_initiated


@pytest.mark.parametrize(("paid_cents", "expected"), [(10000, [10000, 29850]), (39850, [39850])])
async def test_early_payment_reduces_the_charge(
    session, gateway, card, invoice, consent, run_on_days, paid_cents, expected
):
    await run_on_days(17)
    await create_card_payment(session, gateway, invoice, card, amount_cents=paid_cents)

    await run_on_days(20)

    assert list_charged_amounts(gateway) == expected


async def test_purchase_consent_covers_no_other_invoice(
    gateway, consent, dues_invoice, run_on_days
):
    await run_on_days(17, 20)

    assert list_charged_amounts(gateway) == [39850]


async def test_dues_consent_covers_only_dues(
    session, gateway, household, card, invoice, dues_invoice, run_on_days
):
    await create_dues_consent(session, household, card)

    await run_on_days(17, 20)

    assert list_charged_amounts(gateway) == [7900]


async def test_former_head_is_not_charged_for_dues(
    session, gateway, household, spouse, card, dues_invoice, run_on_days
):
    await create_dues_consent(session, household, card)
    await run_on_days(17)
    await change_household_head(session, person=spouse.person)

    await run_on_days(20)

    assert list_charged_amounts(gateway) == []


async def test_draft_invoice_is_not_charged(session, gateway, head, card, run_on_days):
    draft = await create_open_invoice(session, head, is_draft=True)
    await create_purchase_consent(session, card, draft)

    await run_on_days(17, 20)

    assert list_charged_amounts(gateway) == []


async def test_invoices_of_one_consent_and_date_share_a_charge(
    session, gateway, head, invoice, consent, run_on_days
):
    new_invoice = await create_open_invoice(
        session, head, amount_cents=150, due_date=invoice.due_date
    )
    await extend_consent(session, source_invoice_id=invoice.id, invoice=new_invoice)

    await run_on_days(17, 20)

    assert list_charged_amounts(gateway) == [40000]


async def test_postponed_invoice_is_charged_on_its_new_date(session, invoice, consent, run_on_days):
    await run_on_days(17)
    invoice.due_date = date(2027, 1, 28)

    await run_on_days(20, 25, 28)

    assert await list_attempt_days(session) == [28]


async def test_higher_balance_gets_a_new_notice_period(session, invoice, consent, run_on_days):
    await run_on_days(17)
    invoice.total_cents += 1000

    await run_on_days(20, 23)

    assert await list_attempt_days(session) == [23]


async def test_decline_is_retried_after_3_and_7_days(session, declining_consent, run_on_days):
    await run_on_days(17, 20, 22, 23, 26, 27, 28, 31)

    assert await list_attempt_days(session) == [20, 23, 27]


async def test_decline_notice_names_the_retry_date(session, head, declining_consent, run_on_days):
    await run_on_days(17, 20)

    [body] = await list_notification_bodies(session, head, "payment_failed")
    assert "We'll try again on Jan 23." in body


async def test_last_decline_asks_the_member_to_pay(session, head, declining_consent, run_on_days):
    await run_on_days(17, 20, 23, 27)

    assert "Automatic payment failed: please pay now" in await list_unread_titles(session, head)


async def test_new_card_restarts_charges_after_the_last_decline(
    client, gateway, card, declining_consent, run_on_days
):
    await run_on_days(17, 20, 23, 27)
    await client.put(f"/autopay/consents/{declining_consent.id}", json={"cardId": str(card.id)})

    await run_on_days(27, 30)

    assert list_charged_amounts(gateway) == [39850]


async def test_expired_card_is_not_charged(gateway, card, consent, run_on_days):
    card.exp_year = 2026

    await run_on_days(17, 20)

    assert list_charged_amounts(gateway) == []


async def test_unknown_outcome_is_not_retried(session, gateway, consent, run_on_days):
    gateway.set_outage(Outage.RESPONSE_LOST)

    await run_on_days(17, 20, 23, 27)

    assert await list_attempt_days(session) == [20]


async def test_unprocessed_charge_is_retried_the_next_day(
    session, gateway, clock, consent, run_on_days, run_job
):
    gateway.set_outage(Outage.UNREACHABLE)
    await run_on_days(17, 20)
    gateway.set_outage(None)
    clock.shift(timedelta(hours=1))
    await run_job("resolve_payments")

    await run_on_days(20, 21)

    assert await list_attempt_days(session) == [20, 21]


async def test_pending_payments_pause_further_charges(
    session, gateway, monkeypatch, consent, second_consent, run_on_days
):
    monkeypatch.setattr(charging, "MAX_PENDING_PAYMENTS", 1)
    gateway.set_outage(Outage.UNREACHABLE)

    await run_on_days(17, 20, 21)

    assert await list_attempt_days(session) == [20]
