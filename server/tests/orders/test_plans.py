from datetime import timedelta

import pytest

from fieldhouse.core.clock import get_current_time
from fieldhouse.notifications.types import NotificationType
from tests.support.errors import get_error
from tests.support.notifications import list_notification_bodies
from tests.support.orders import (
    build_item,
    list_statuses,
    pay_order,
    post_order,
    prepare_order,
    put_order,
)

OPENING_DELAY = timedelta(minutes=5)


@pytest.fixture
def items(weeks, ava):
    weeks[0].registration_opens_at = weeks[1].registration_opens_at = (
        get_current_time() + OPENING_DELAY
    )
    return [build_item(weeks[0], ava), build_item(weeks[1], ava)]


@pytest.fixture
async def plan(client, items):
    return await prepare_order(client, *items, planIfNotOpen=True)


async def list_reminders(session, user):
    return await list_notification_bodies(session, user, NotificationType.REGISTRATION_OPENED)


async def test_order_before_the_opening_is_refused_unless_it_is_a_plan(client, items):
    assert get_error(await post_order(client, *items)) == (409, "registration_not_open")


def test_plan_ends_after_the_health_step(plan):
    assert (plan["step"], plan["steps"]) == ("planned", ["participants", "health"])
    assert list_statuses(plan) == ["draft"] * 2


async def test_plan_cannot_be_paid(client, plan, card):
    assert get_error(await pay_order(client, plan, card)) == (409, "hold_expired")


async def test_plan_gives_no_priority(client, other_client, other_head, clock, weeks, items, plan):
    weeks[0].capacity = 1
    clock.shift(OPENING_DELAY)
    await post_order(other_client, build_item(weeks[0], other_head.person))

    order = (await put_order(client, plan, *items)).json()

    assert [item["refId"] for item in order["unavailable"]] == [str(weeks[0].id)]


async def test_opened_plan_goes_straight_to_review(client, clock, items, plan):
    clock.shift(OPENING_DELAY)

    assert (await put_order(client, plan, *items)).json()["step"] == "review"


async def test_no_reminder_is_sent_before_the_opening(session, run_job, head, plan):
    await run_job("report_opened_plans")

    assert await list_reminders(session, head) == []


async def test_opening_is_reported_once_for_all_weeks(session, clock, run_job, head, plan):
    clock.shift(OPENING_DELAY)

    await run_job("report_opened_plans")
    await run_job("report_opened_plans")

    assert await list_reminders(session, head) == [
        "Your plan for Ava is ready. Hold your spots before they go."
    ]
