"""A household's financial aid."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.households.models import Household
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


async def grant_aid(
    session: AsyncSession, *, household_id: UUID, percent: int, ends_on: date
) -> AidGrant:
    """Return a new grant, or the household's ended one with the new values."""
    household = await session.get_one(
        Household, household_id, options=[joinedload(Household.branch)], populate_existing=True
    )
    grant = (
        await session.scalar(select(AidGrant).filter_by(household_id=household_id)) or AidGrant()
    )
    grant.household = household
    if grant in session and not grant.has_ended:
        message = _("This household already has financial aid. Edit it instead.")
        raise InvalidInputError({"household": message})
    update_aid(grant, percent=percent, ends_on=ends_on)
    return grant


def update_aid(grant: AidGrant, *, percent: int, ends_on: date) -> None:
    grant.percent, grant.ends_on = percent, ends_on
    if grant.has_ended:
        raise InvalidInputError({"endsOn": _("Choose today or a later date.")})
