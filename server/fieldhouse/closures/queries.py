from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from fieldhouse.catalog.models import Occurrence, Offering
from fieldhouse.closures.models import Closure, Holiday
from fieldhouse.closures.views import ClosureView, HolidayView

ClosureT = TypeVar("ClosureT", bound=Closure | ClosureView)

SELECT_CLOSURES = (
    select(Closure)
    .options(joinedload(Closure.branch, innerjoin=True), joinedload(Closure.space))
    .order_by(Closure.starts_at, Closure.id)
)

# A join condition for a statement that selects Occurrence with its Offering.
CLOSURE_COVERS_OCCURRENCE = and_(
    Closure.branch_id == Offering.branch_id,
    or_(Closure.space_id.is_(None), Closure.space_id == Occurrence.space_id),
    Closure.starts_at < Occurrence.ends_at,
    Closure.ends_at > Occurrence.starts_at,
)

# Statements with these conditions take the parameters that they name.
CLOSURE_OVERLAPS_RANGE = and_(
    Closure.starts_at < bindparam("ends_at"), Closure.ends_at > bindparam("starts_at")
)
HOLIDAY_OVERLAPS_RANGE = and_(
    Holiday.first_date <= bindparam("last_date"), Holiday.last_date >= bindparam("first_date")
)

_SELECT_OVERLAPPING = SELECT_CLOSURES.where(
    Closure.branch_id == bindparam("branch_id"), CLOSURE_OVERLAPS_RANGE
)
_SELECT_HOLIDAYS = (
    select(Holiday)
    .where(Holiday.branch_id == bindparam("branch_id"), HOLIDAY_OVERLAPS_RANGE)
    .order_by(Holiday.first_date)
)


async def list_closures(
    session: AsyncSession, branch_id: UUID, starts_at: datetime, ends_at: datetime
) -> Sequence[Closure]:
    """Return the closures of the branch and of its spaces that overlap the range."""
    closures = await session.scalars(
        _SELECT_OVERLAPPING, {"branch_id": branch_id, "starts_at": starts_at, "ends_at": ends_at}
    )
    return closures.all()


def find_closure(
    closures: Sequence[ClosureT], space_id: UUID | None, starts_at: datetime, ends_at: datetime
) -> ClosureT | None:
    """Return the first of one branch's `closures` that covers the space in part of the range."""
    for closure in closures:
        is_overlapping = closure.starts_at < ends_at and starts_at < closure.ends_at
        if is_overlapping and closure.space_id in (None, space_id):
            return closure
    return None


async def list_holidays(
    session: AsyncSession, branch_id: UUID, first_date: date, last_date: date
) -> Sequence[Holiday]:
    """Return the branch's holidays that overlap the inclusive range."""
    holidays = await session.scalars(
        _SELECT_HOLIDAYS, {"branch_id": branch_id, "first_date": first_date, "last_date": last_date}
    )
    return holidays.all()


async def load_holiday_names(
    session: AsyncSession, branch_id: UUID, first_date: date, last_date: date
) -> dict[date, str]:
    """Return the name for each date of the holidays that `list_holidays` returns."""
    return map_holiday_names(await list_holidays(session, branch_id, first_date, last_date))


def map_holiday_names(holidays: Sequence[Holiday | HolidayView]) -> dict[date, str]:
    return {
        holiday.first_date + timedelta(days=offset): holiday.name
        for holiday in holidays
        for offset in range((holiday.last_date - holiday.first_date).days + 1)
    }
