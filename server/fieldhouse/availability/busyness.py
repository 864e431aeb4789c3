"""How busy a branch usually is in each hour of a weekday, from its check-ins."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.branches.models import Branch
from fieldhouse.core.clock import get_current_date
from fieldhouse.visits.queries import count_visits_by_hour

HISTORY_DURATION = timedelta(weeks=8)
# Fewer check-ins on a weekday show individuals' habits rather than a pattern.
MIN_VISIT_COUNT = 50


async def calculate_busyness(session: AsyncSession, branch: Branch, weekday: int) -> list[int]:
    """Return each local hour's check-ins, from 0 to 23, in percent of the peak hour's.

    The list is empty below MIN_VISIT_COUNT. Today is incomplete, so it is not counted.
    """
    today = get_current_date(branch.timezone)
    counts = await count_visits_by_hour(
        session,
        branch=branch,
        first_day=today - HISTORY_DURATION,
        last_day=today - timedelta(days=1),
        iso_weekday=weekday,
    )
    if sum(counts.values()) < MIN_VISIT_COUNT:
        return []
    peak_count = max(counts.values())
    return [round(100 * counts.get(hour, 0) / peak_count) for hour in range(24)]
