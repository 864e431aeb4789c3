from dataclasses import replace
from datetime import date
from uuid import uuid4

import pytest

from fieldhouse.households.models import MembershipStatus
from fieldhouse.memberships.models import BillingInterval, MembershipPrice
from fieldhouse.memberships.price_list import PriceList
from fieldhouse.memberships.schedule import Hold, Schedule, advance_schedule, find_next_period

MONTHLY_ID, YEARLY_ID = uuid4(), uuid4()
PRICES = PriceList(
    types={},
    prices=[
        MembershipPrice(
            membership_type_id=type_id, effective_on=date.min, interval=interval, amount_cents=cents
        )
        for type_id, interval, cents in [
            (MONTHLY_ID, BillingInterval.MONTHLY, 7900),
            (YEARLY_ID, BillingInterval.YEARLY, 39000),
        ]
    ],
)


def build_schedule(type_id, starts_on, **overrides):
    schedule = Schedule(status=MembershipStatus.ACTIVE, type_id=type_id)
    return replace(schedule.start_billing(date.fromisoformat(starts_on)), **overrides)


def list_period_starts(schedule, until):
    _schedule, periods = advance_schedule(schedule, PRICES, until=date.fromisoformat(until))
    return [str(period.starts_on) for period in periods]


@pytest.mark.parametrize(
    ("starts_on", "expected_cents"),
    [
        ("2027-01-01", 7900),
        ("2027-01-20", 3058),
        ("2027-01-31", 255),
        ("2027-02-28", 282),
        ("2028-02-28", 545),
        ("2028-02-29", 272),
        ("2027-04-30", 263),
    ],
)
def test_first_month_is_prorated_by_days(starts_on, expected_cents):
    period = find_next_period(build_schedule(MONTHLY_ID, starts_on), PRICES)

    assert period.dues_cents == expected_cents


def test_start_at_a_month_end_continues_on_the_first():
    schedule = build_schedule(MONTHLY_ID, "2027-12-31")

    assert list_period_starts(schedule, "2028-02-29") == ["2027-12-31", "2028-01-01", "2028-02-01"]


def test_february_29_anniversary_returns_in_the_next_leap_year():
    starts = list_period_starts(build_schedule(YEARLY_ID, "2028-02-29"), "2032-03-01")

    assert starts == ["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]


@pytest.mark.parametrize(
    ("anniversary", "expected_starts"),
    [
        ("2027-01-20", ["2027-01-20", "2028-03-20"]),
        ("2027-02-01", ["2027-04-01", "2028-04-01"]),
        ("2027-03-15", ["2027-05-15", "2028-05-15"]),
        ("2027-12-31", ["2028-02-29"]),
    ],
)
def test_hold_moves_the_anniversary(anniversary, expected_starts):
    schedule = build_schedule(YEARLY_ID, anniversary, hold=Hold(date(2027, 2, 1), 2))

    assert list_period_starts(schedule, "2028-06-01") == expected_starts


def test_hold_extends_a_cancelled_year():
    hold = Hold(date(2027, 2, 1), 2)

    schedule = build_schedule(YEARLY_ID, "2027-06-10", hold=hold, is_cancelled=True)

    assert schedule.ends_on == date(2027, 8, 9)


def test_hold_after_the_paid_period_does_not_delay_the_end():
    hold = Hold(date(2027, 2, 1), 2)

    schedule = build_schedule(MONTHLY_ID, "2027-02-01", hold=hold, is_cancelled=True)

    assert schedule.ends_on == date(2027, 1, 31)


def test_change_from_yearly_to_monthly_prorates_from_the_anniversary():
    schedule = build_schedule(YEARLY_ID, "2028-01-20", next_type_id=MONTHLY_ID)

    assert find_next_period(schedule, PRICES).dues_cents == 3058
