from datetime import date

import pytest
from sqlalchemy import select

from dev.factories.households import create_household
from dev.factories.memberships import create_membership_price, create_subscription
from dev.factories.pricing import create_aid_grant
from fieldhouse.households.models import MembershipStatus
from fieldhouse.memberships.models import MembershipPrice, Subscription
from tests.support.admin import read_errors, read_text
from tests.support.memberships import list_billed_periods
from tests.support.notifications import list_notification_bodies


@pytest.fixture(autouse=True)
async def price(session, household):
    household.membership_type.name = "Family"
    return await create_membership_price(session, household.membership_type)


@pytest.fixture
async def subscription(session, household):
    return await create_subscription(session, household, next_period_on=date(2027, 2, 1))


@pytest.fixture
def preview_billing(admin_client, branch):
    values = {"branch_id": branch.id, "starts_on": "2027-02-01"}
    path = "/admin/households/start-billing"
    return lambda **changes: admin_client.submit_form(path, values | changes)


@pytest.fixture
def set_price(global_admin_client, household):
    values = {"amount_cents": "85", "interval": "monthly", "joining_fee_cents": "0"}
    path = f"/admin/membership-types/{household.membership_type_id}/set-price"
    return lambda **changes: global_admin_client.submit_form(path, values | changes)


async def list_billed_ids(session):
    return list(await session.scalars(select(Subscription.household_id).filter_by(is_billed=True)))


async def test_billing_preview_states_count_and_total(session, branch, household, preview_billing):
    aided = await create_household(session, branch, membership_type=household.membership_type)
    await create_aid_grant(session, aided, percent=40)

    text = read_text(await preview_billing())

    assert "Households 2 First invoices on Feb 1, 2027 Total of first invoices $126.40" in text
    assert await list_billed_ids(session) == []


async def test_confirmed_start_is_billed_from_its_date(
    session, clock, run_job, admin_client, preview_billing
):
    await admin_client.confirm_preview(await preview_billing(starts_on="2027-01-20"))
    clock.move_to("2027-01-20T18:00:00+00:00")

    await run_job("bill_dues")

    assert await list_billed_periods(session) == [("2027-01-20", 3058)]


async def test_start_leaves_out_expired_unpriced_and_other_branches(
    session, branch, other_branch, household, admin_client, preview_billing
):
    family = household.membership_type
    await create_household(session, branch)
    await create_household(session, other_branch, membership_type=family)
    await create_household(
        session, branch, membership_type=family, membership_status=MembershipStatus.EXPIRED
    )

    await admin_client.confirm_preview(await preview_billing())

    assert await list_billed_ids(session) == [household.id]


async def test_start_for_one_household_bills_no_other(session, branch, household, admin_client):
    await create_household(session, branch, membership_type=household.membership_type)
    page = await admin_client.get(f"/admin/households/{household.id}/start-billing")

    await admin_client.confirm_preview(await admin_client.submit_page(page))

    assert await list_billed_ids(session) == [household.id]


async def test_household_added_after_the_preview_prevents_the_start(
    session, branch, household, admin_client, preview_billing
):
    preview = await preview_billing()
    await create_household(session, branch, membership_type=household.membership_type)

    response = await admin_client.confirm_preview(preview)

    assert response.status_code == 409
    assert await list_billed_ids(session) == []


async def test_start_must_be_in_the_future(preview_billing):
    response = await preview_billing(starts_on="2027-01-12")

    assert read_errors(response) == ["Choose a date after today and within a year."]


async def test_billed_household_is_not_started_again(subscription, preview_billing):
    assert read_errors(await preview_billing())[0].startswith("There is nobody to bill.")


async def test_head_is_told_that_billing_starts(
    session, head, run_job, admin_client, preview_billing
):
    await admin_client.confirm_preview(await preview_billing())

    await run_job("send_price_notices")

    assert await list_notification_bodies(session, head) == [
        "Your Family membership costs $79.00 a month. Your next charge is $79.00 on Feb 4, 2027."
    ]


async def test_price_change_needs_30_days_of_notice(subscription, set_price):
    assert read_errors(await set_price(effective_on="2027-02-10")) == [
        "Members get 30 days' notice, so choose Feb 11, 2027 or later."
    ]


async def test_price_change_is_announced_once(session, head, subscription, run_job, set_price):
    await set_price(effective_on="2027-02-11")

    await run_job("send_price_notices", run_count=2)
    await run_job("send_price_notices")

    [body] = await list_notification_bodies(session, head)
    assert body.startswith("From Feb 11, 2027, your Family membership costs $85.00 a month.")


async def test_price_that_nobody_pays_can_change_today(set_price):
    assert (await set_price(effective_on="2027-01-12")).status_code == 303


async def test_joining_fee_can_change_today(subscription, set_price):
    response = await set_price(amount_cents="79", joining_fee_cents="25", effective_on="2027-01-12")

    assert response.status_code == 303


async def test_new_price_replaces_an_upcoming_one(session, set_price):
    await set_price(effective_on="2027-04-01")

    await set_price(amount_cents="82", effective_on="2027-03-01")

    assert sorted(await session.scalars(select(MembershipPrice.amount_cents))) == [7900, 8200]


async def test_front_desk_schedules_a_hold(admin_client, household, subscription):
    preview = await admin_client.submit_form(
        f"/admin/households/{household.id}/change-membership",
        {"action": "hold", "starts_on": "2027-02-01", "month_count": "2"},
    )

    await admin_client.confirm_preview(preview)

    page = await admin_client.get(f"/admin/households/details/{household.id}")
    assert "$79.00, invoiced Apr 1, 2027 Hold Feb 1, 2027 to Mar 31, 2027" in read_text(page)
