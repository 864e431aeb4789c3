"""Billing notices to a payer who is on a child's do-not-release list."""

import pytest

from dev.factories.billing import create_card, create_dues_consent, create_purchase_consent
from dev.factories.health import create_pickup_restriction
from dev.fake_payment_gateway import CardNumber
from fieldhouse.billing.notifications import notify_invoice_issued, notify_invoice_reduced
from tests.support.notifications import list_notification_bodies, list_unread_titles


@pytest.fixture(autouse=True)
async def restriction(session, head, ava):
    return await create_pickup_restriction(
        session, ava, adult_person_id=head.person_id, is_from_desk=True
    )


@pytest.mark.parametrize("day", [17, 27], ids=["upcoming", "overdue"])
async def test_reminder_omits_the_program(session, head, invoice, run_on_days, day):
    await run_on_days(day, job_name="send_invoice_reminders")

    [body] = await list_notification_bodies(session, head)
    assert f"for Household charge ({invoice.number})" in body


async def test_charge_notice_and_decline_omit_the_program(session, head, invoice, run_on_days):
    card = await create_card(session, head, number=CardNumber.DECLINED)
    await create_purchase_consent(session, card, invoice)

    await run_on_days(17, 20)

    bodies = await list_notification_bodies(session, head)
    assert ["Household charge" in body for body in bodies] == [True, True]


async def test_dues_notice_keeps_its_description(
    session, household, head, card, dues_invoice, run_on_days
):
    await create_dues_consent(session, household, card)

    await run_on_days(17)

    [body] = await list_notification_bodies(session, head)
    assert "January dues" in body


async def test_new_charge_omits_the_program(session, head, invoice):
    await notify_invoice_issued(session, invoice=invoice)

    assert await list_unread_titles(session, head) == ["New charge: Household charge"]


async def test_reduced_charge_omits_the_program(session, head, invoice):
    await notify_invoice_reduced(session, invoice=invoice, previous_balance_cents=50000)

    assert await list_unread_titles(session, head) == ["Charge reduced: Household charge"]
