from datetime import timedelta
from typing import Any

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BaseRecord, BranchRecord, OfferingRecord, Options, SpaceRecord
from dev.factories import catalog, forms
from dev.factories.closures import build_day_closure, create_holiday
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.form_models import Form
from fieldhouse.catalog.models import Offering
from fieldhouse.catalog.section_labels import SectionUnit
from fieldhouse.catalog.space_models import Space, SpaceType
from fieldhouse.closures.models import Closure, Holiday
from fieldhouse.core.clock import get_current_date
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.timetable.closing.closures import apply_closure

router = APIRouter()


class SpaceOptions(Options):
    branch: BranchRecord
    name: str
    type: SpaceType | None = None
    section_count: int | None = None
    section_unit: SectionUnit | None = None


@router.post("/spaces", response_model=SpaceRecord)
async def create_space(options: SpaceOptions, session: DatabaseSession) -> Space:
    branch = await load_record(session, Branch, options.branch)
    return await catalog.create_space(session, branch, **options.get_overrides(exclude={"branch"}))


class OfferingOptions(Options):
    branch: BranchRecord
    space: SpaceRecord | None = None
    title: str | None = None
    description: str | None = None
    instructor: str | None = None
    what_to_bring: str | None = None
    # In JSON, an ISO 8601 duration such as PT4H or -P1D.
    starts_in: timedelta | None = None
    capacity: int | None = None
    price_cents: int | None = None
    min_age: int | None = None
    max_age: int | None = None


async def _load_arguments(session: AsyncSession, options: OfferingOptions) -> dict[str, Any]:
    return {
        "branch": await load_record(session, Branch, options.branch),
        "space": await load_record(session, Space, options.space) if options.space else None,
        **options.get_overrides(exclude={"branch", "space"}),
    }


@router.post("/classes", response_model=OfferingRecord)
async def create_class(options: OfferingOptions, session: DatabaseSession) -> Offering:
    return await catalog.create_class(session, **await _load_arguments(session, options))


@router.post("/programs", response_model=OfferingRecord)
async def create_program(options: OfferingOptions, session: DatabaseSession) -> Offering:
    return await catalog.create_program(session, **await _load_arguments(session, options))


@router.post("/events", response_model=OfferingRecord)
async def create_event(options: OfferingOptions, session: DatabaseSession) -> Offering:
    return await catalog.create_event(session, **await _load_arguments(session, options))


class RequiredFormOptions(Options):
    offering: OfferingRecord
    title: str | None = None


@router.post("/required-forms", response_model=BaseRecord)
async def create_required_form(options: RequiredFormOptions, session: DatabaseSession) -> Form:
    offering = await load_record(session, Offering, options.offering)
    overrides = options.get_overrides(exclude={"offering"})
    return await forms.create_required_form(session, offering, **overrides)


class ClosureOptions(Options):
    offering: OfferingRecord
    is_whole_day: bool = True


@router.post("/closures", response_model=BaseRecord)
async def create_closure(options: ClosureOptions, session: DatabaseSession) -> Closure:
    """Close the offering's branch on its first date, or only while it meets."""
    offering = await load_record(session, Offering, options.offering)
    await session.refresh(offering, ["branch"])
    closure = build_day_closure(offering.branch, offering.start_date)
    if not options.is_whole_day:
        closure.starts_at, closure.ends_at = offering.starts_at, offering.ends_at
    await apply_closure(session, closure)
    return closure


class HolidayOptions(Options):
    branch: BranchRecord
    is_closed: bool = False


@router.post("/holidays", response_model=BaseRecord, operation_id="createHoliday")
async def create_holiday_today(options: HolidayOptions, session: DatabaseSession) -> Holiday:
    branch = await load_record(session, Branch, options.branch)
    today = get_current_date(branch.timezone)
    return await create_holiday(session, branch, today, is_closed=options.is_closed)
