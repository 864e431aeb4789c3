from datetime import timedelta
from typing import Any

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from dev.e2e_routes.loading import load_record
from dev.e2e_routes.schemas import BaseRecord, BranchRecord, OfferingRecord, Options, SpaceRecord
from dev.factories import catalog, forms
from fieldhouse.branches.models import Branch
from fieldhouse.catalog.models import Form, Offering, Space, SpaceType
from fieldhouse.core.dependencies import DatabaseSession

router = APIRouter()


class SpaceOptions(Options):
    branch: BranchRecord
    name: str
    type: SpaceType | None = None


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
