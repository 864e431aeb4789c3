from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.pricing import create_aid_grant, create_promo_code
from dev.sample_data.center import SampleCenter
from fieldhouse.households.models import Household


async def load_discounts(session: AsyncSession, center: SampleCenter) -> None:
    ends_on = center.today + timedelta(days=120)
    await create_promo_code(session, center.riverside, code="SUMMER15", ends_on=ends_on)
    await create_promo_code(
        session, center.riverside, code="WELCOME10", amount_cents=1000, use_limit=50
    )
    households = await session.scalars(
        select(Household).filter_by(branch=center.riverside).order_by(Household.number.desc())
    )
    await create_aid_grant(session, next(households))
