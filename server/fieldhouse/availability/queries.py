from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.availability.opening import Period
from fieldhouse.branches.features import Feature
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence
from fieldhouse.catalog.scheduling import build_space_use_condition
from fieldhouse.catalog.space_models import Space, SpaceType
from fieldhouse.rentals.models import RentalTerms

# Members most often ask about the types that they can use without a booking.
_TYPE_ORDER = case(
    {SpaceType.POOL: 0, SpaceType.GYM: 1, SpaceType.COURT: 2}, value=Space.type, else_=3
)


async def list_spaces_with_prices(
    session: AsyncSession, branch: Branch
) -> list[tuple[Space, int | None]]:
    """Return every space of `branch` with its hourly price, which is None if it is not for rent."""
    rows = await session.execute(
        select(Space, RentalTerms.hourly_cents)
        .outerjoin(RentalTerms, and_(RentalTerms.space_id == Space.id, RentalTerms.is_listed))
        .where(Space.branch_id == branch.id)
        .order_by(_TYPE_ORDER, Space.name)
    )
    has_rentals = Feature.RENTALS in branch.features
    return [(space, hourly_cents if has_rentals else None) for space, hourly_cents in rows]


async def list_space_uses(
    session: AsyncSession, branch_id: UUID, period: Period
) -> Sequence[Occurrence]:
    """Return the occurrences in the branch's spaces that overlap `period`, with their offerings."""
    occurrences = await session.scalars(
        select(Occurrence)
        .join(Space, build_space_use_condition(Space.id, *period))
        .options(joinedload(Occurrence.offering, innerjoin=True))
        .where(Space.branch_id == branch_id)
    )
    return occurrences.all()
