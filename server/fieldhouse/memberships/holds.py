"""Which holds a membership may schedule."""

from collections.abc import Sequence
from datetime import date

from fieldhouse.core.months import MONTHS_PER_YEAR, add_months
from fieldhouse.memberships.membership import Membership
from fieldhouse.memberships.schedule import Hold

# A hold starts in one of this many months after the current one.
START_MONTH_COUNT = 6


def list_longest_holds(membership: Membership) -> list[Hold]:
    """Return the longest allowed hold for each month in which one can start."""
    limit = membership.household.branch.max_hold_months
    held_months = membership.schedule.held_months
    longest_holds = []
    for offset in range(1, START_MONTH_COUNT + 1):
        starts_on = add_months(membership.today, offset, day=1)
        holds = [Hold(starts_on, month_count) for month_count in range(1, limit + 1)]
        allowed_holds = [hold for hold in holds if _is_within_limit(hold, held_months, limit)]
        longest_holds += allowed_holds[-1:]
    return longest_holds


def _is_within_limit(hold: Hold, held_months: Sequence[date], limit: int) -> bool:
    """Return whether no 12 months that end within `hold` have more than `limit` held months."""
    months = [*held_months, *hold.months]
    return all(
        sum(add_months(last, -MONTHS_PER_YEAR, day=1) < month <= last for month in months) <= limit
        for last in hold.months
    )
