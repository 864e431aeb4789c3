from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.catalog.models import Offering
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.search.class_responses import load_classes
from fieldhouse.search.classes import (
    ClassFilters,
    build_class_conditions,
    list_filter_values,
)
from fieldhouse.search.schemas.classes import ClassFilterOptions, ClassSession

router = APIRouter(tags=["catalog"])


@router.get("/classes")
async def list_classes(
    filters: Annotated[ClassFilters, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> list[ClassSession]:
    return await load_classes(session, principal, *build_class_conditions(filters))


@router.get("/classes/{id}")
async def get_class(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> ClassSession:
    classes = await load_classes(session, principal, Offering.id == id)
    if not classes:
        raise NotFoundError
    return classes[0]


@router.get("/class-filters")
async def get_class_filter_options(
    session: DatabaseSession,
    branch_ids: Annotated[list[UUID], Query(alias="branchId", max_length=50, default_factory=list)],
) -> ClassFilterOptions:
    categories, instructors = await list_filter_values(session, branch_ids)
    return ClassFilterOptions(categories=categories, instructors=instructors)
