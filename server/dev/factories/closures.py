from datetime import date, time, timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import insert_record
from fieldhouse.branches.models import Branch
from fieldhouse.closures.models import Closure, Holiday
from fieldhouse.core.clock import convert_local_time, get_current_date


def build_day_closure(branch: Branch, day: date, **overrides: Any) -> Closure:
    """Return an unsaved closure of `branch` for the whole of `day`, for `apply_closure`."""
    defaults = {
        "branch_id": branch.id,
        "starts_at": convert_local_time(day, time.min, branch.timezone),
        "ends_at": convert_local_time(day + timedelta(days=1), time.min, branch.timezone),
        "reason": "Heavy snow",
    }
    return Closure(**defaults | overrides)


async def create_branch_closure(
    session: AsyncSession, branch: Branch, *, starts_in: timedelta = timedelta(days=1)
) -> Closure:
    """Store a closure of one day without cancelling anything."""
    closure = build_day_closure(branch, get_current_date(branch.timezone) + starts_in)
    session.add(closure)
    await session.flush()
    return closure


async def create_holiday(
    session: AsyncSession, branch: Branch, day: date, name: str = "Founders Day", **overrides: Any
) -> Holiday:
    values = {"branch": branch, "name": name, "first_date": day, "last_date": day}
    return await insert_record(session, Holiday, values | overrides)
