from datetime import timedelta

import time_machine
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, selectinload

from dev.factories.notifications import create_notification
from dev.sample_data.center import SampleCenter
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.households.models import Person
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.sending import send_notices
from fieldhouse.notifications.types import NotificationType
from fieldhouse.registrations.models import Participant, Registration
from fieldhouse.registrations.notifications import build_promoted_notice, get_notification_target


async def load_notifications(session: AsyncSession, center: SampleCenter) -> None:
    now, dana = get_current_time(), center.dana

    aqua_fit = await _get_latest_registration(session, dana.person, "Aqua Fit")
    with time_machine.travel(now - timedelta(minutes=25)):
        await send_notices(session, [build_promoted_notice(aqua_fit)])
        await session.flush()
    await session.execute(delete(OutboxMessage))

    swim_lessons = await _get_latest_registration(session, center.ava, "Swim Lessons 3")
    await create_notification(
        session,
        dana,
        type=NotificationType.SCHEDULE_CHANGED,
        title="Substitute for Swim Lessons 3",
        body="Rosa Ortega will teach Ava's next lesson. The time and pool stay the same.",
        target=get_notification_target(swim_lessons),
        created_at=now - timedelta(hours=19),
        read_at=now - timedelta(hours=18),
    )


async def _get_latest_registration(
    session: AsyncSession, person: Person, title: str
) -> Registration:
    registrations = await session.scalars(
        select(Registration)
        .join(Registration.offering)
        .options(
            contains_eager(Registration.offering).joinedload(Offering.branch),
            selectinload(Registration.participants),
        )
        .where(
            Offering.title == title,
            Registration.participants.any(Participant.person_id == person.id),
        )
        .order_by(Offering.starts_at.desc())
        .limit(1)
    )
    return registrations.one()
