from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.households.models import MembershipType
from fieldhouse.memberships.models import MembershipPrice


@dataclass(frozen=True)
class PriceList:
    """Every membership type, ordered by name, with its prices, newest first."""

    types: Mapping[UUID, MembershipType]
    prices: Sequence[MembershipPrice]

    def list_prices(self, type_id: UUID) -> list[MembershipPrice]:
        return [price for price in self.prices if price.membership_type_id == type_id]

    def find_price(self, type_id: UUID, day: date) -> MembershipPrice | None:
        return next((item for item in self.list_prices(type_id) if item.effective_on <= day), None)

    def find_upcoming_price(self, type_id: UUID, day: date) -> MembershipPrice | None:
        return next((item for item in self.list_prices(type_id) if item.effective_on > day), None)


async def load_price_list(session: AsyncSession) -> PriceList:
    result = await session.execute(
        select(MembershipType, MembershipPrice)
        .outerjoin(MembershipPrice)
        .order_by(MembershipType.name, MembershipPrice.effective_on.desc())
    )
    rows = result.all()
    return PriceList(
        types={membership_type.id: membership_type for membership_type, _price in rows},
        prices=[price for _membership_type, price in rows if price],
    )
