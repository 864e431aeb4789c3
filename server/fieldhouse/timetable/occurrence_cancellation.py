"""Cancellation of part of a class series or program. `cancel_offering` cancels a whole one."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.billing.models import Refund
from fieldhouse.checkout.offering_changes import cancel_offerings
from fieldhouse.core.clock import get_current_time, get_local_date
from fieldhouse.core.errors import ConflictError
from fieldhouse.core.i18n import _
from fieldhouse.timetable.locking import lock_occurrences
from fieldhouse.timetable.notifications import notify_occurrence_cancelled
from fieldhouse.timetable.rescheduling import move_offering


async def cancel_class_dates(
    session: AsyncSession, *, occurrence_id: UUID, reason: str = "", include_following: bool = False
) -> list[Refund]:
    """Cancel the dates and their bookings. Pass the returned refunds to `send_refunds`."""
    selection = await lock_occurrences(session, occurrence_id, include_following=include_following)
    if selection.series is not None:
        first_date = get_local_date(selection.occurrences[0].starts_at, selection.timezone)
        selection.series.last_date = min(selection.series.last_date, first_date - timedelta(days=1))
    offering_ids = [offering.id for offering in selection.offerings]
    return await cancel_offerings(session, offering_ids=offering_ids, reason=reason)


async def cancel_program_occurrence(
    session: AsyncSession, *, occurrence_id: UUID, reason: str = ""
) -> None:
    """Free the occurrence's space and notify the registrants, who keep their spots and invoices."""
    selection = await lock_occurrences(session, occurrence_id, include_following=False)
    [occurrence] = selection.occurrences
    if sum(item.cancelled_at is None for item in occurrence.offering.occurrences) == 1:
        raise ConflictError(
            "only_meeting", _("This is the only meeting. Cancel the whole program instead.")
        )
    await notify_occurrence_cancelled(session, occurrence, reason)
    occurrence.cancelled_at = get_current_time()
    await move_offering(session, occurrence.offering)
