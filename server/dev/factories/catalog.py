from collections.abc import Sequence
from datetime import datetime, time, timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories.records import generate_unique_suffix, insert_record
from fieldhouse.auth.models import User
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import (
    Category,
    ClassSeries,
    GroupUnit,
    Occurrence,
    Offering,
    OfferingKind,
    ProgramGroup,
    StaffAssignment,
)
from fieldhouse.catalog.space_models import Space, SpaceType
from fieldhouse.core.clock import get_current_date, get_current_time


async def create_space(session: AsyncSession, branch: Branch, **overrides: Any) -> Space:
    defaults = {
        "branch": branch,
        "type": SpaceType.ROOM,
        "name": f"Room {generate_unique_suffix()}",
    }
    return await insert_record(session, Space, defaults | overrides)


def build_offering(
    branch: Branch,
    *,
    starts_in: timedelta = timedelta(days=1),
    start_times: Sequence[datetime] = (),
    duration: timedelta = timedelta(hours=1),
    space: Space | None = None,
    sections: tuple[int, int] | None = None,
    instructor: str | None = None,
    **overrides: Any,
) -> Offering:
    """Return an unsaved offering that meets at `start_times`, or once, `starts_in` from now."""
    first_section, last_section = sections or (None, None)
    occurrences = [
        Occurrence(
            starts_at=start,
            ends_at=start + duration,
            space=space,
            first_section=first_section,
            last_section=last_section,
            instructor=instructor,
        )
        for start in sorted(start_times) or [get_current_time() + starts_in]
    ]
    defaults = {
        "branch": branch,
        "capacity": 20,
        "occurrences": occurrences,
        "starts_at": occurrences[0].starts_at,
        "ends_at": occurrences[-1].ends_at,
    }
    return Offering(**(defaults | overrides))


async def create_offering(session: AsyncSession, branch: Branch, **overrides: Any) -> Offering:
    offering = build_offering(branch, **overrides)
    session.add(offering)
    await session.flush()
    return offering


async def create_class(session: AsyncSession, branch: Branch, **overrides: Any) -> Offering:
    defaults: dict[str, Any] = {
        "kind": OfferingKind.CLASS,
        "title": "Power Cycle",
        "category": Category.CYCLING,
        "instructor": "Jamal King",
    }
    return await create_offering(session, branch, **(defaults | overrides))


async def create_empty_series(
    session: AsyncSession, branch: Branch, **overrides: Any
) -> ClassSeries:
    """Create a class series without dates. Pass its id to `create_class` as `series_id`."""
    defaults: dict[str, Any] = {
        "branch": branch,
        "title": "Power Cycle",
        "category": Category.CYCLING,
        "capacity": 20,
        "weekdays": [3],
        "start_time": time(9),
        "end_time": time(10),
        "last_date": get_current_date(branch.timezone),
    }
    return await insert_record(session, ClassSeries, defaults | overrides)


async def create_program(session: AsyncSession, branch: Branch, **overrides: Any) -> Offering:
    defaults: dict[str, Any] = {
        "kind": OfferingKind.PROGRAM,
        "title": "Winter Basketball",
        "category": Category.SPORTS,
        "price_cents": 4000,
        "starts_in": timedelta(days=14),
    }
    return await create_offering(session, branch, **(defaults | overrides))


async def create_program_group(
    session: AsyncSession, branch: Branch, **overrides: Any
) -> ProgramGroup:
    defaults = {"branch": branch, "title": "Summer Day Camp", "unit": GroupUnit.WEEK}
    return await insert_record(session, ProgramGroup, defaults | overrides)


async def create_event(session: AsyncSession, branch: Branch, **overrides: Any) -> Offering:
    defaults: dict[str, Any] = {
        "kind": OfferingKind.EVENT,
        "title": "Family Movie Night",
        "category": Category.COMMUNITY,
        "starts_in": timedelta(days=3),
    }
    return await create_offering(session, branch, **(defaults | overrides))


async def create_staff_assignment(
    session: AsyncSession, occurrence: Occurrence, user: User
) -> StaffAssignment:
    values = {"occurrence_id": occurrence.id, "user_id": user.id}
    return await insert_record(session, StaffAssignment, values)
