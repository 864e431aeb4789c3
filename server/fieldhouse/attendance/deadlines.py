"""When attendance can be taken and safety sheets read.

The limits apply to a change's device time, not its arrival.
"""

from datetime import datetime, timedelta
from typing import Protocol

from sqlalchemy import ColumnElement, DateTime, Interval, func, literal_column

from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _

EDIT_WINDOW = timedelta(hours=24)
MAX_SYNC_DELAY = timedelta(days=7)
# How long before and after an occurrence its safety sheets can be read.
ACCESS_MARGIN = timedelta(days=1)


def _build_interval(duration: timedelta) -> ColumnElement[timedelta]:
    """A bound timedelta has days, which PostgreSQL lengthens at a daylight saving change."""
    return literal_column(f"INTERVAL '{duration.total_seconds():.0f} seconds'", Interval)


# The start of the occurrence's first day. For a query that joins the offering's branch.
OPENS_AT = func.date_trunc(
    "day", Occurrence.starts_at, Branch.timezone, type_=DateTime(timezone=True)
)
EDIT_DEADLINE = Occurrence.ends_at + _build_interval(EDIT_WINDOW)
SHEETS_OPEN_AT = Occurrence.starts_at - _build_interval(ACCESS_MARGIN)
SHEETS_CLOSE_AT = Occurrence.ends_at + _build_interval(ACCESS_MARGIN)


class EditPeriod(Protocol):
    opens_at: datetime
    edit_deadline: datetime


def validate_change_time(period: EditPeriod, device_time: datetime) -> datetime:
    """Return `device_time` clamped to the server's clock, or raise ConflictError."""
    changed_at = min(device_time, get_current_time())
    if changed_at < period.opens_at:
        raise ConflictError("attendance_not_open", _("Attendance opens on the day of the session."))
    if changed_at > period.edit_deadline:
        raise ConflictError(
            "attendance_closed", _("Attendance closed 24 hours after this session ended.")
        )
    return changed_at


def ensure_within_sync_deadline(changed_at: datetime) -> None:
    if get_current_time() - changed_at > MAX_SYNC_DELAY:
        raise ConflictError("sync_too_late", _("This reached us more than 7 days late."))
