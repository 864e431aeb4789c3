"""Messages from assigned staff to the households on an occurrence's roster."""

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.announcements.models import Announcement
from fieldhouse.announcements.sending import Delivery, send_announcement
from fieldhouse.attendance.notifications import get_day_target, get_household_audience
from fieldhouse.attendance.occurrences import StaffOccurrence
from fieldhouse.attendance.rosters import list_roster_entries
from fieldhouse.auth.principal import Principal
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.errors import ConflictError, ForbiddenError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Person


async def send_roster_message(
    session: AsyncSession, principal: Principal, staff_occurrence: StaffOccurrence, *, text: str
) -> Announcement:
    occurrence = staff_occurrence.occurrence
    if not staff_occurrence.can_send_message:
        raise ForbiddenError(_("Only staff assigned to this session can message its families."))
    if get_current_time() > staff_occurrence.edit_deadline:
        raise ConflictError(
            "attendance_closed", _("Messages can be sent until 24 hours after the session.")
        )
    author = await session.get_one(Person, principal.person_id)
    announcement = Announcement(
        branch_id=occurrence.offering.branch_id,
        occurrence_id=occurrence.id,
        author_id=principal.user_id,
        author_name=author.first_name,
        subject=occurrence.offering.title,
        body=text,
    )
    deliveries = [
        Delivery(get_household_audience(entry), get_day_target(entry))
        for entry in await list_roster_entries(session, [occurrence.id])
    ]
    await send_announcement(session, announcement, deliveries)
    return announcement
