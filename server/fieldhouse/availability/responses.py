from collections.abc import Sequence
from datetime import date, time, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from fieldhouse.availability.busyness import calculate_busyness
from fieldhouse.availability.opening import Period, list_regular_periods, subtract_closures
from fieldhouse.availability.queries import list_space_uses, list_spaces_with_prices
from fieldhouse.availability.schemas import BranchDay, BranchHours, SpaceTimeline
from fieldhouse.availability.timelines import build_timeline
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Occurrence
from fieldhouse.closures.models import Closure, Holiday
from fieldhouse.closures.queries import list_closures, list_holidays
from fieldhouse.core.clock import convert_local_time, get_current_date, get_current_time
from fieldhouse.core.errors import NotFoundError

# The days for which a phone can tell offline whether the branch is open.
KNOWN_DAY_COUNT = 14
# The part of the day that timelines show at a branch without structured hours.
DEFAULT_START_TIME = time(6)
DEFAULT_END_TIME = time(22)

_IS_UPCOMING_CLOSURE = and_(
    Closure.branch_id == Branch.id, Closure.space_id.is_(None), Closure.ends_at > bindparam("now")
)
_IS_NEARBY_HOLIDAY = and_(
    Holiday.branch_id == Branch.id,
    Holiday.is_closed,
    Holiday.last_date >= bindparam("first_date"),
    Holiday.first_date <= bindparam("last_date"),
)
_SELECT_HOURS = (
    select(Branch, Closure, Holiday)
    .select_from(Branch)
    .outerjoin(Closure, _IS_UPCOMING_CLOSURE)
    .outerjoin(Holiday, _IS_NEARBY_HOLIDAY)
    .options(contains_eager(Holiday.branch))
    .where(Branch.id == bindparam("branch_id"))
    .order_by(Closure.starts_at, Closure.id, Holiday.first_date, Holiday.id)
)


async def load_branch_hours(session: AsyncSession, branch_id: UUID) -> BranchHours:
    """Run one statement. The result changes only at midnight, on an edit or as a closure ends."""
    now = get_current_time()
    result = await session.execute(
        _SELECT_HOURS,
        {
            "branch_id": branch_id,
            "now": now,
            # The UTC date is within a day of the branch's, which is not known before the statement.
            "first_date": now.date() - timedelta(days=1),
            "last_date": now.date() + timedelta(days=KNOWN_DAY_COUNT),
        },
    )
    rows = result.all()
    if not rows:
        raise NotFoundError
    branch = rows[0].Branch
    today = get_current_date(branch.timezone)
    end_date = today + timedelta(days=KNOWN_DAY_COUNT)
    known_until = convert_local_time(end_date, time.min, branch.timezone)
    closures = [
        closure
        for closure in dict.fromkeys(row.Closure for row in rows)
        if closure and closure.starts_at < known_until
    ]
    holidays = [
        holiday
        for holiday in dict.fromkeys(row.Holiday for row in rows)
        if holiday and today <= holiday.last_date and holiday.first_date < end_date
    ]
    regular_periods = list_regular_periods(branch, today, end_date - timedelta(days=1))
    return BranchHours(
        branch=branch,
        open_periods=subtract_closures(regular_periods, [*closures, *holidays]),
        known_until=known_until,
        closures=closures,
        holidays=holidays,
    )


async def load_branch_day(session: AsyncSession, branch: Branch, day: date) -> BranchDay:
    regular_periods = list_regular_periods(branch, day, day)
    day_start = convert_local_time(day, time.min, branch.timezone)
    day_end = convert_local_time(day + timedelta(days=1), time.min, branch.timezone)
    range_end = max([day_end, *(period.ends_at for period in regular_periods)])
    occurrences = await list_space_uses(session, branch.id, Period(day_start, range_end))
    if not branch.weekly_hours:
        starts_at, ends_at = _get_default_period(branch, day, occurrences)
        regular_periods = [Period(max(starts_at, day_start), min(ends_at, day_end))]
    holidays = await list_holidays(session, branch.id, day, day)
    holiday_name = holidays[-1].name if holidays else None
    if not regular_periods or any(holiday.is_closed for holiday in holidays):
        return BranchDay(
            window=None, holiday_name=holiday_name, closures=[], spaces=[], busyness=[]
        )

    window = Period(regular_periods[0].starts_at, regular_periods[-1].ends_at)
    closures = await list_closures(session, branch.id, *window)
    spaces = []
    for space, hourly_cents in await list_spaces_with_prices(session, branch):
        space_closures = [item for item in closures if item.space_id in (None, space.id)]
        open_periods = subtract_closures(regular_periods, space_closures)
        uses = [item for item in occurrences if item.space_id == space.id]
        spaces.append(
            SpaceTimeline(
                id=space.id,
                name=space.name,
                section_count=space.section_count,
                section_unit=space.section_unit,
                hourly_cents=hourly_cents,
                segments=build_timeline(space, window, open_periods, uses),
            )
        )
    return BranchDay(
        window=window,
        holiday_name=holiday_name,
        closures=closures,
        spaces=spaces,
        busyness=await calculate_busyness(session, branch, day.isoweekday()),
    )


def _get_default_period(branch: Branch, day: date, occurrences: Sequence[Occurrence]) -> Period:
    """Return the default part of `day`, extended to cover `occurrences`."""
    starts_at = convert_local_time(day, DEFAULT_START_TIME, branch.timezone)
    ends_at = convert_local_time(day, DEFAULT_END_TIME, branch.timezone)
    return Period(
        min([starts_at, *(occurrence.starts_at for occurrence in occurrences)]),
        max([ends_at, *(occurrence.ends_at for occurrence in occurrences)]),
    )
