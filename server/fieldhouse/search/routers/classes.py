from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.core.dependencies import DatabaseSession, use_autocommit
from fieldhouse.core.errors import NotFoundError
from fieldhouse.search.class_responses import load_classes, load_classes_by_id
from fieldhouse.search.classes import ClassFilters, list_filter_values
from fieldhouse.search.schemas.classes import ClassFilterOptions, ClassSession

router = APIRouter(tags=["catalog"])


@router.get("/classes")
@use_autocommit
async def list_classes(
    filters: Annotated[ClassFilters, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> list[ClassSession]:
    return await load_classes(session, principal, filters)


@router.get("/classes/{id}")
async def get_class(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> ClassSession:
    classes = await load_classes_by_id(session, principal, [id])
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
