from datetime import timedelta

import time_machine
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.center import SampleCenter
from fieldhouse.announcements.audiences import list_deliveries
from fieldhouse.announcements.broadcasts import send_broadcast_batch
from fieldhouse.announcements.models import Announcement, AudienceKind
from fieldhouse.announcements.sending import send_announcement
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Notification
from fieldhouse.notifications.types import NotificationType

AUTHOR_NAME = "Morgan Reyes"


async def load_messages(session: AsyncSession, center: SampleCenter) -> None:
    now = get_current_time()
    with time_machine.travel(now - timedelta(days=6)):
        await _send_branch_message(session, center)
    with time_machine.travel(now - timedelta(days=3)):
        await _send_roster_message(session, center)
    await session.execute(
        update(Notification)
        .filter_by(type=NotificationType.ANNOUNCEMENT, read_at=None)
        .where(Notification.created_at < now - timedelta(days=2))
        .values(read_at=now - timedelta(days=2))
    )
    await session.execute(delete(OutboxMessage))


async def _send_branch_message(session: AsyncSession, center: SampleCenter) -> None:
    session.add(
        Announcement(
            branch_id=center.riverside.id,
            audience_kind=AudienceKind.BRANCH,
            audience_name=center.riverside.name,
            author_name=AUTHOR_NAME,
            subject="Please empty your locker",
            body="We clean every locker on the last Friday of the month. Take your lock home.",
            spanish_subject="Vacía tu casillero",
            spanish_body="Limpiamos los casilleros el último viernes del mes. Llévate tu candado.",
            is_pending=True,
        )
    )
    # The flush sets `sent_at`, which must not be later than the time that the batch reads.
    await session.flush()
    await send_broadcast_batch(session, center.settings)
    await session.flush()


async def _send_roster_message(session: AsyncSession, center: SampleCenter) -> None:
    programs = await session.scalars(
        select(Offering).filter_by(branch_id=center.riverside.id, title="Swim Lessons 3")
    )
    program = programs.one()
    announcement = Announcement(
        branch_id=program.branch_id,
        audience_name=program.title,
        author_name=AUTHOR_NAME,
        subject="Bring goggles this week",
        body="We start on diving for rings. The front desk has a few spare pairs.",
    )
    deliveries = await list_deliveries(session, AudienceKind.ROSTER, program.id)
    await send_announcement(session, announcement, deliveries)
