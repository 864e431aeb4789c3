from collections.abc import Sequence

import time_machine
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.checkout import create_paid_registration
from dev.fake_payment_gateway import create_development_gateway
from dev.sample_data.center import SampleCenter
from fieldhouse.billing.cards import list_saved_cards
from fieldhouse.catalog.models import Offering
from fieldhouse.households.models import Person
from fieldhouse.mail.models import OutboxMessage
from fieldhouse.notifications.models import Notification


async def create_past_purchase(
    session: AsyncSession,
    center: SampleCenter,
    offering: Offering,
    persons: Sequence[Person],
    *,
    day_offset: int,
) -> None:
    """Register `persons` with Dana's card at `day_offset`, and mark her notifications read."""
    card = (await list_saved_cards(session, user_id=center.dana.id))[-1]
    purchased_at = center.get_local_time(day_offset, 20, 5)
    with time_machine.travel(purchased_at.timestamp(), tick=False):
        await create_paid_registration(
            session, create_development_gateway(), offering, card, persons
        )
    await session.execute(delete(OutboxMessage).filter_by(created_at=purchased_at))
    await session.execute(
        update(Notification).filter_by(created_at=purchased_at).values(read_at=purchased_at)
    )
