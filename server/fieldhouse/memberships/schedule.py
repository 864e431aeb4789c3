"""The dates of one membership and its transitions, as pure functions.

The dues job and the previews share them, so a preview states what the job later does.
"""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from uuid import UUID

from fieldhouse.core.months import MONTHS_PER_YEAR, add_months
from fieldhouse.households.models import MembershipStatus
from fieldhouse.memberships.models import BillingInterval, MembershipPrice
from fieldhouse.memberships.price_list import PriceList

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Hold:
    # The first day of a month.
    starts_on: date
    month_count: int

    @property
    def months(self) -> tuple[date, ...]:
        return tuple(add_months(self.starts_on, index, day=1) for index in range(self.month_count))

    @property
    def resumes_on(self) -> date:
        return add_months(self.starts_on, self.month_count, day=1)

    @property
    def ends_on(self) -> date:
        return self.resumes_on - ONE_DAY


@dataclass(frozen=True)
class Period:
    starts_on: date
    ends_on: date
    price: MembershipPrice

    @property
    def dues_cents(self) -> int:
        """The price before financial aid. A partial month is prorated by days, rounded half up."""
        if self.price.interval is BillingInterval.YEARLY:
            return self.price.amount_cents
        month_length = self.ends_on.day
        day_count = month_length - self.starts_on.day + 1
        return (2 * self.price.amount_cents * day_count + month_length) // (2 * month_length)


@dataclass(frozen=True, kw_only=True)
class Schedule:
    status: MembershipStatus
    type_id: UUID
    is_billed: bool = False
    # The first day that has not been billed, before the shift of a hold that has not started.
    next_period_on: date | None = None
    # The day of the month of the anniversary, which `next_period_on` loses in a shorter month.
    anchor_day: int = 1
    next_type_id: UUID | None = None
    # Whether the membership ends where its next period would start.
    is_cancelled: bool = False
    hold: Hold | None = None
    # The first day of each month of every hold that has started.
    held_months: tuple[date, ...] = ()

    @property
    def pending_hold(self) -> Hold | None:
        """The hold that has not started, unless the membership ends before it."""
        hold = self.hold
        if hold is None or hold.starts_on in self.held_months or self.next_period_on is None:
            return None
        return None if self.is_cancelled and self.next_period_on <= hold.starts_on else hold

    @property
    def current_hold(self) -> Hold | None:
        return self.hold if self.hold and self.hold.starts_on in self.held_months else None

    @property
    def is_suspended(self) -> bool:
        """Whether the branch has set ON_HOLD directly, which has no end date."""
        return self.status is MembershipStatus.ON_HOLD and self.current_hold is None

    @property
    def renews_on(self) -> date | None:
        """The start of the next period, including the shift of a pending hold."""
        hold, next_period_on = self.pending_hold, self.next_period_on
        if hold and next_period_on and hold.starts_on <= next_period_on:
            return add_months(next_period_on, hold.month_count, day=self.anchor_day)
        return next_period_on

    @property
    def ends_on(self) -> date | None:
        """The last day of a cancelled membership."""
        return self.renews_on - ONE_DAY if self.is_cancelled and self.renews_on else None

    @property
    def next_event_on(self) -> date | None:
        dates = [
            self.pending_hold and self.pending_hold.starts_on,
            self.current_hold and self.current_hold.resumes_on,
            self.next_period_on,
        ]
        return min((day for day in dates if day), default=None)

    def get_status(self, day: date) -> MembershipStatus:
        """Return the status on `day`, which is today or later."""
        if self.status is MembershipStatus.EXPIRED or (self.ends_on and day > self.ends_on):
            return MembershipStatus.EXPIRED
        is_on_hold = self.status is MembershipStatus.ON_HOLD
        hold = self.current_hold if is_on_hold else self.pending_hold
        if self.is_suspended or (hold and hold.starts_on <= day <= hold.ends_on):
            return MembershipStatus.ON_HOLD
        return MembershipStatus.ACTIVE

    def get_type_id(self, day: date) -> UUID:
        if self.next_type_id and self.renews_on and day >= self.renews_on:
            return self.next_type_id
        return self.type_id

    def shift_next_period(self, month_count: int) -> "Schedule":
        if self.next_period_on is None:
            return self
        next_period_on = add_months(self.next_period_on, month_count, day=self.anchor_day)
        return replace(self, next_period_on=next_period_on)

    def remove_pending_changes(self) -> "Schedule":
        return replace(self, next_type_id=None, is_cancelled=False, hold=self.current_hold)

    def start_billing(self, starts_on: date) -> "Schedule":
        return replace(self, is_billed=True, next_period_on=starts_on, anchor_day=starts_on.day)


def advance_schedule(
    schedule: Schedule, prices: PriceList, *, until: date
) -> tuple[Schedule, list[Period]]:
    """Apply each event up to and including `until`, and return the periods that started."""
    periods = []
    while (day := schedule.next_event_on) is not None and day <= until:
        if (hold := schedule.pending_hold) and hold.starts_on == day:
            schedule = _start_hold(schedule, hold)
        elif (hold := schedule.current_hold) and hold.resumes_on == day:
            schedule = replace(schedule, hold=None, status=_get_resumed_status(schedule))
        elif schedule.is_cancelled or schedule.status is MembershipStatus.EXPIRED:
            schedule = Schedule(
                status=MembershipStatus.EXPIRED,
                type_id=schedule.type_id,
                held_months=schedule.held_months,
            )
        else:
            schedule, period = _start_period(schedule, prices, day)
            periods += [period] if period else []
    return schedule, periods


def find_next_period(schedule: Schedule, prices: PriceList) -> Period | None:
    if schedule.renews_on is None:
        return None
    _schedule, periods = advance_schedule(schedule, prices, until=schedule.renews_on)
    return periods[0] if periods else None


def _start_hold(schedule: Schedule, hold: Hold) -> Schedule:
    if schedule.status is not MembershipStatus.ACTIVE:
        # Otherwise resuming would overwrite a `status` that the branch set directly.
        return replace(schedule, hold=None)
    return replace(
        schedule.shift_next_period(hold.month_count),
        status=MembershipStatus.ON_HOLD,
        held_months=schedule.held_months + hold.months,
    )


def _get_resumed_status(schedule: Schedule) -> MembershipStatus:
    is_on_hold = schedule.status is MembershipStatus.ON_HOLD
    return MembershipStatus.ACTIVE if is_on_hold else schedule.status


def _start_period(
    schedule: Schedule, prices: PriceList, starts_on: date
) -> tuple[Schedule, Period | None]:
    schedule = replace(schedule, type_id=schedule.get_type_id(starts_on), next_type_id=None)
    price = prices.find_price(schedule.type_id, starts_on)
    if price is None or schedule.is_suspended:
        return schedule.shift_next_period(1), None
    is_yearly = price.interval is BillingInterval.YEARLY
    month_count, anchor_day = (MONTHS_PER_YEAR, schedule.anchor_day) if is_yearly else (1, 1)
    next_period_on = add_months(starts_on, month_count, day=anchor_day)
    return (
        replace(schedule, next_period_on=next_period_on, anchor_day=anchor_day),
        Period(starts_on, next_period_on - ONE_DAY, price),
    )
