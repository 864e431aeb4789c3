"""The sample household's favorites, usual classes and weekly bookings."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dev.factories.registrations import create_registration
from dev.factories.weekly_bookings import create_weekly_booking
from dev.sample_data.center import SampleCenter
from fieldhouse.catalog.models import Offering
from fieldhouse.core.clock import get_current_time
from fieldhouse.favorites.favorites import add_favorite
from fieldhouse.favorites.models import FavoriteKind


async def load_routines(session: AsyncSession, center: SampleCenter) -> None:
    dana, now = center.dana, get_current_time()
    next_aqua_fit = await _get_first_class(session, center, "Aqua Fit", after=now)
    await create_weekly_booking(session, next_aqua_fit, dana.person)
    # "Book again" offers the same weekday of the following week.
    past_cycle = await _get_first_class(
        session, center, "Power Cycle", after=now - timedelta(days=3)
    )
    await create_registration(session, past_cycle, [dana.person])
    for offering in (next_aqua_fit, past_cycle):
        await add_favorite(session, user_id=dana.id, class_id=offering.id, kind=FavoriteKind.CLASS)


async def _get_first_class(
    session: AsyncSession, center: SampleCenter, title: str, *, after: datetime
) -> Offering:
    offerings = await session.scalars(
        select(Offering)
        .options(joinedload(Offering.branch))
        .filter_by(branch_id=center.riverside.id, title=title)
        .where(Offering.starts_at > after)
        .order_by(Offering.starts_at)
        .limit(1)
    )
    return offerings.one()
