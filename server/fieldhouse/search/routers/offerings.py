from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse, Response
from sqlalchemy import select

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ensure_persons_are_managed
from fieldhouse.catalog.models import Offering
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession, use_autocommit
from fieldhouse.core.errors import NotFoundError
from fieldhouse.registrations.queries import get_visibility_parameters
from fieldhouse.search.offerings import SELECT_EVENT, EventFilters, ProgramFilters
from fieldhouse.search.pages import build_event_statement, build_program_statement, get_total_count
from fieldhouse.search.program_details import SELECT_PROGRAM_DETAIL
from fieldhouse.search.responses import load_events, load_program_detail, load_programs
from fieldhouse.search.schemas.offerings import EventPage, EventResponse, ProgramDetail, ProgramPage
from fieldhouse.search.serialization import render_page
from fieldhouse.uploads.covers import serve_cover
from fieldhouse.uploads.models import Upload
from fieldhouse.uploads.schemas import FILE_RESPONSES

router = APIRouter(tags=["catalog"])


@router.get("/programs", response_model=ProgramPage)
@use_autocommit
async def list_programs(
    filters: Annotated[ProgramFilters, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> Response:
    """List the programs that have not started, by name, with one for each group."""
    if filters.person_id is not None:
        ensure_persons_are_managed(principal, [filters.person_id])
    statement = build_program_statement(filters)
    page = await statement.fetch_page(session, filters, **get_visibility_parameters(principal))
    envelope = ProgramPage(
        items=[],
        next_cursor=page.next_cursor,
        total_count=get_total_count(page.rows),
        featured_id=next((row.state.id for row in page.rows if row.rank == 0), None),
    )
    return render_page(envelope, await load_programs(session, principal, page.entities))


@router.get("/programs/{id}")
async def get_program(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> ProgramDetail:
    parameters = {"program_id": id, **get_visibility_parameters(principal)}
    row = (await session.execute(SELECT_PROGRAM_DETAIL, parameters)).one_or_none()
    if row is None:
        raise NotFoundError
    return await load_program_detail(session, principal, row)


@router.get(
    "/programs/{id}/photos/{upload_id}", response_class=FileResponse, responses=FILE_RESPONSES
)
async def download_program_photo(
    id: UUID, upload_id: UUID, session: DatabaseSession, settings: CurrentSettings
) -> Response:
    upload = await session.scalar(
        select(Upload).join(Offering).where(Offering.id == id, Upload.id == upload_id)
    )
    if upload is None:
        raise NotFoundError
    # The commit returns the connection to the pool while the image waits to be processed.
    await session.commit()
    response = await serve_cover(settings, upload)
    # The response is immutable, because replacing the photo changes its URL.
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    return response


@router.get("/events", response_model=EventPage)
@use_autocommit
async def list_events(
    filters: Annotated[EventFilters, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> Response:
    """List the events that have not ended, soonest first."""
    statement = build_event_statement(filters)
    page = await statement.fetch_page(session, filters, **get_visibility_parameters(principal))
    envelope = EventPage(
        items=[], next_cursor=page.next_cursor, total_count=get_total_count(page.rows)
    )
    return render_page(envelope, await load_events(session, principal, page.entities))


@router.get("/events/{id}")
async def get_event(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> EventResponse:
    parameters = {"event_id": id, **get_visibility_parameters(principal)}
    states = (await session.scalars(SELECT_EVENT, parameters)).all()
    events = await load_events(session, principal, states)
    if not events:
        raise NotFoundError
    return events[0].model
