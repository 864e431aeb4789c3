"""The current time and local times. Rules never read the time from SQL, so tests can move it."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_current_date(timezone: str) -> date:
    return get_local_date(get_current_time(), timezone)


def convert_local_time(day: date, local_time: time, timezone: str) -> datetime:
    """Return the UTC instant at which clocks in `timezone` show `local_time` on `day`."""
    return datetime.combine(day, local_time, ZoneInfo(timezone)).astimezone(UTC)
