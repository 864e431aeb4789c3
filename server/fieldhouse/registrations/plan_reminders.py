"""The sweep that tells households when the programs that they planned open for registration."""

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import _
from fieldhouse.notifications.notices import PERSON_NAMES, Audience, Notice
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.models import Registration


async def report_opened_plans(session: AsyncSession) -> None:
    """Send each household one notification for a group, however many of its weeks it planned."""
    now = get_current_time()
    registrations = await session.scalars(
        select(Registration)
        .join(Registration.offering)
        .options(
            contains_eager(Registration.offering).joinedload(Offering.group),
            selectinload(Registration.participants),
        )
        .where(
            Registration.is_planned,
            # The second condition holds when the opening was postponed after a report.
            or_(
                Registration.opening_reported_at.is_(None),
                Registration.opening_reported_at < Offering.registration_opens_at,
            ),
            or_(Offering.registration_opens_at.is_(None), Offering.registration_opens_at <= now),
            Offering.registration_closes_at > now,
        )
        .order_by(Offering.starts_at)
        .with_for_update(of=Registration, key_share=True, skip_locked=True)
    )
    notices = []
    for registration in registrations:
        registration.opening_reported_at = now
        notices.append(_build_opening_notice(registration))
    await send_notices(session, notices)


def _build_opening_notice(registration: Registration) -> Notice:
    offering = registration.offering
    return Notice(
        type=NotificationType.REGISTRATION_OPENED,
        audience=Audience(
            household_id=registration.household_id, person_ids=registration.person_ids
        ),
        title=_("Registration is open: {title}", title=(offering.group or offering).title),
        body=_(
            "Your plan for {names} is ready. Hold your spots before they go.", names=PERSON_NAMES
        ),
        target=f"registrations/{registration.id}/checkout",
    )
