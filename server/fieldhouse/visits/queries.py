from datetime import date, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, and_, cast, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import convert_local_time, get_current_date
from fieldhouse.core.months import add_months
from fieldhouse.visits.models import IS_COUNTED_VISIT, Visit


async def count_visits_by_month(
    session: AsyncSession, *, person_id: UUID, timezone: str, month_count: int
) -> dict[date, int]:
    """Return the last `month_count` months in `timezone`, oldest first, keyed by first day."""
    today = get_current_date(timezone)
    months = [add_months(today, offset, day=1) for offset in range(1 - month_count, 1)]
    month = cast(func.date_trunc("month", func.timezone(timezone, Visit.visited_at)), Date)
    rows = await session.execute(
        select(month.label("month"), func.count().label("visit_count"))
        .where(
            Visit.person_id == person_id,
            IS_COUNTED_VISIT,
            Visit.visited_at >= convert_local_time(months[0], time.min, timezone),
        )
        .group_by("month")
    )
    counts = {row.month: row.visit_count for row in rows}
    return {month: counts.get(month, 0) for month in months}


def match_visits(branch: Branch, first_day: date, last_day: date) -> ColumnElement[bool]:
    """Return the condition for counted visits to `branch` between two local days, inclusive."""
    starts_at = convert_local_time(first_day, time.min, branch.timezone)
    ends_at = convert_local_time(last_day + timedelta(days=1), time.min, branch.timezone)
    return and_(
        Visit.branch_id == branch.id,
        Visit.visited_at >= starts_at,
        Visit.visited_at < ends_at,
        IS_COUNTED_VISIT,
    )


async def count_visits_by_hour(
    session: AsyncSession,
    *,
    branch: Branch,
    first_day: date,
    last_day: date,
    iso_weekday: int | None = None,
) -> dict[int, int]:
    """Return the visit counts by local hour, from 0 to 23. An hour without visits is absent."""
    local_time = func.timezone(branch.timezone, Visit.visited_at)
    statement = (
        select(extract("hour", local_time).label("local_hour"), func.count())
        .where(match_visits(branch, first_day, last_day))
        .group_by("local_hour")
        .order_by("local_hour")
    )
    if iso_weekday is not None:
        statement = statement.where(extract("isodow", local_time) == iso_weekday)
    return {int(hour): visit_count for hour, visit_count in await session.execute(statement)}
