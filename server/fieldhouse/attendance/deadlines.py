"""When attendance can be taken. The limits apply to a change's device time, not its arrival."""

from datetime import datetime, time, timedelta

from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import convert_local_time, get_current_time, get_local_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _

EDIT_WINDOW = timedelta(hours=24)
MAX_SYNC_DELAY = timedelta(days=7)


def get_opening_time(starts_at: datetime, timezone: str) -> datetime:
    """Return the start of the day in `timezone` on which an occurrence starts."""
    return convert_local_time(get_local_date(starts_at, timezone), time.min, timezone)


def get_edit_deadline(ends_at: datetime) -> datetime:
    return ends_at + EDIT_WINDOW


def validate_change_time(occurrence: Occurrence, device_time: datetime) -> datetime:
    """Return `device_time` clamped to the server's clock, or raise ConflictError."""
    changed_at = min(device_time, get_current_time())
    if changed_at < get_opening_time(occurrence.starts_at, occurrence.offering.branch.timezone):
        raise ConflictError("attendance_not_open", _("Attendance opens on the day of the session."))
    if changed_at > get_edit_deadline(occurrence.ends_at):
        raise ConflictError(
            "attendance_closed", _("Attendance closed 24 hours after this session ended.")
        )
    return changed_at


def ensure_within_sync_deadline(changed_at: datetime) -> None:
    if get_current_time() - changed_at > MAX_SYNC_DELAY:
        raise ConflictError("sync_too_late", _("This reached us more than 7 days late."))
