"""A household's financial aid percentage on a date."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.pricing.models import AidGrant


def select_aid_percent(
    household_id: SQLColumnExpression[UUID] | UUID, on_date: SQLColumnExpression[date] | date
) -> ColumnElement[int]:
    """Return the percentage as a scalar expression, which is 0 without a current grant."""
    percent = select(AidGrant.percent).where(
        AidGrant.household_id == household_id, AidGrant.ends_on >= on_date
    )
    return func.coalesce(percent.scalar_subquery(), 0)


async def get_aid_percent(session: AsyncSession, household_id: UUID, on_date: date) -> int:
    return (await session.scalars(select(select_aid_percent(household_id, on_date)))).one()
