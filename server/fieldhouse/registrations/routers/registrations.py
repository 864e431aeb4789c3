from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.core.dependencies import DatabaseSession, use_autocommit
from fieldhouse.core.pagination import Page, PageQuery
from fieldhouse.registrations.agenda import fetch_agenda_page
from fieldhouse.registrations.details import fetch_registration_page
from fieldhouse.registrations.responses import (
    build_registration_responses,
    build_schedule_item,
    load_registration_response,
)
from fieldhouse.registrations.schemas.registrations import (
    RegistrationListQuery,
    RegistrationResponse,
    ScheduleItem,
)

router = APIRouter(tags=["registrations"])


@router.get("/registrations")
@use_autocommit
async def list_registrations(
    query: Annotated[RegistrationListQuery, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> Page[RegistrationResponse]:
    page = await fetch_registration_page(session, principal, period=query.period, query=query)
    items = await build_registration_responses(session, principal, page.entities)
    return Page[RegistrationResponse](items=items, next_cursor=page.next_cursor)


@router.get("/registrations/{id}")
async def get_registration(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> RegistrationResponse:
    return await load_registration_response(session, principal, id)


@router.get("/schedule")
async def list_schedule(
    query: Annotated[PageQuery, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> Page[ScheduleItem]:
    page = await fetch_agenda_page(session, principal, query)
    items = [build_schedule_item(principal, entry) for entry in page.entities]
    return Page[ScheduleItem](items=items, next_cursor=page.next_cursor)
