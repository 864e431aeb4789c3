from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.attendance.rosters import RosterEntry
from fieldhouse.catalog.models import Offering
from fieldhouse.core.formatting import format_date_time
from fieldhouse.core.i18n import _
from fieldhouse.health.caregivers import PickupAdult
from fieldhouse.notifications.notices import Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.notifications import get_notification_target


async def notify_pickup(
    session: AsyncSession,
    *,
    entry: RosterEntry,
    offering: Offering,
    adult: PickupAdult,
    picked_up_at: datetime,
) -> None:
    notice = Notice(
        type=NotificationType.CHILD_PICKED_UP,
        audience=Audience(household_id=entry.person.household_id, person_ids=[entry.person.id]),
        title=_("{adult} picked up {child}", adult=adult.name, child=entry.person.first_name),
        body=_(
            "Signed out of {title} ({time}).",
            title=offering.title,
            time=format_date_time(picked_up_at, offering.branch.timezone),
        ),
        target=get_notification_target(entry.registration),
    )
    await send_notices(session, [notice])
