"""The dates of autopay's notices, charges and retries, in the zone of the invoice's branch."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, Date, cast, func

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_time

NOTICE_PERIOD = timedelta(days=3)
# Each counts from the previous attempt, so the retries come 3 and 7 days after the first.
RETRY_DELAYS = (timedelta(days=3), timedelta(days=4))
MAX_DECLINE_COUNT = len(RETRY_DELAYS) + 1
# For a charge that never reached the processor, which does not count as a decline.
UNPROCESSED_RETRY_DELAY = timedelta(days=1)


def calculate_charge_date(due_date: date, *, today: date) -> date:
    """Return the date of the first attempt for an invoice that has had no notice yet."""
    return max(due_date, today + NOTICE_PERIOD)


def select_branch_date() -> ColumnElement[date]:
    """Return today's date in the zone of the statement's Branch."""
    return cast(func.timezone(Branch.timezone, get_current_time()), Date)
