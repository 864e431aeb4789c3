"""Attendance deadlines, which are compared with a change's device time, not its arrival."""

from datetime import datetime, timedelta

from fieldhouse.catalog.models import Occurrence
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _

EDIT_WINDOW = timedelta(hours=24)
MAX_SYNC_DELAY = timedelta(days=7)


def get_edit_deadline(occurrence: Occurrence) -> datetime:
    return occurrence.ends_at + EDIT_WINDOW


def validate_change_time(occurrence: Occurrence, device_time: datetime) -> datetime:
    """Return `device_time` clamped to the server's clock, or raise ConflictError."""
    now = get_current_time()
    changed_at = min(device_time, now)
    if changed_at > get_edit_deadline(occurrence):
        raise ConflictError(
            "attendance_closed", _("Attendance closed 24 hours after this session ended.")
        )
    if now - changed_at > MAX_SYNC_DELAY:
        raise ConflictError("sync_too_late", _("This reached us more than 7 days late."))
    return changed_at
