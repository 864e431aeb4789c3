"""The current time. Rules read it here and never from SQL, so tests can move it."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_current_date(timezone: str) -> date:
    return get_local_date(get_current_time(), timezone)
