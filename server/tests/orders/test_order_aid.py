from datetime import time, timedelta

import pytest

from dev.factories.pricing import create_aid_grant
from fieldhouse.core.clock import convert_local_time, get_current_date
from tests.support.orders import build_item, post_order


@pytest.mark.parametrize(("days_left", "expected_percent"), [(0, 50), (-1, 100)])
async def test_the_wizard_applies_aid_until_its_last_day_ends_at_the_branch(
    client, session, clock, branch, household, weeks, ava, days_left, expected_percent
):
    today = get_current_date(branch.timezone)
    await create_aid_grant(session, household, percent=50, ends_on=today + timedelta(days_left))
    clock.move_to(convert_local_time(today, time(23, 59), branch.timezone))

    state = (await post_order(client, build_item(weeks[0], ava))).raise_for_status().json()

    assert state["totalCents"] == weeks[0].price_cents * expected_percent // 100
