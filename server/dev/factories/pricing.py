from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import ProgramExtra
from fieldhouse.core.clock import get_current_date, get_current_time
from fieldhouse.households.models import Household
from fieldhouse.pricing.models import AidGrant, PromoCode


def build_extra(name: str = "Aftercare", price_cents: int = 4000) -> ProgramExtra:
    return ProgramExtra(id=str(uuid4()), name=name, price_cents=price_cents)


async def create_promo_code(session: AsyncSession, branch: Branch, **overrides: Any) -> PromoCode:
    today = get_current_date(branch.timezone)
    defaults = {
        "branch": branch,
        "code": "SUMMER15",
        "percent": 0 if "amount_cents" in overrides else 15,
        "starts_on": today,
        "ends_on": today + timedelta(days=30),
    }
    return await insert_record(session, PromoCode, defaults | overrides)


async def create_aid_grant(
    session: AsyncSession, household: Household, **overrides: Any
) -> AidGrant:
    defaults = {
        "household": household,
        "percent": 40,
        "ends_on": get_current_time().date() + timedelta(days=180),
    }
    return await insert_record(session, AidGrant, defaults | overrides)
