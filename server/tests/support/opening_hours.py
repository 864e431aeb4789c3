"""Weekly hours and local times for the tests of branch hours and availability."""

from datetime import datetime

from fieldhouse.branches.weekly_hours import set_weekly_hours
from tests.support.rentals import BRANCH_TIMEZONE


def set_hours(branch, opens_at, closes_at, weekdays=range(1, 8)):
    periods = [{"weekday": day, "opens_at": opens_at, "closes_at": closes_at} for day in weekdays]
    set_weekly_hours(branch, periods)


def format_period(period):
    """Format a period of a response in local time, as in "Sat 07:00-Sat 20:00"."""
    instants = (datetime.fromisoformat(period[name]) for name in ("startsAt", "endsAt"))
    return "-".join(f"{instant.astimezone(BRANCH_TIMEZONE):%a %H:%M}" for instant in instants)
