from datetime import date, time
from uuid import UUID

from sqlalchemy import Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.clock import convert_local_time, get_current_date
from fieldhouse.core.months import add_months
from fieldhouse.visits.models import Visit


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
            Visit.visited_at >= convert_local_time(months[0], time.min, timezone),
        )
        .group_by("month")
    )
    counts = {row.month: row.visit_count for row in rows}
    return {month: counts.get(month, 0) for month in months}
