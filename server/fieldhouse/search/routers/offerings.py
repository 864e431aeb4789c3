from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse, Response
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from fieldhouse.auth.dependencies import CurrentPrincipal
from fieldhouse.auth.household_access import ensure_persons_are_managed
from fieldhouse.catalog.forms import list_required_form_versions
from fieldhouse.catalog.models import Occurrence, Offering, OfferingKind
from fieldhouse.core.dependencies import CurrentSettings, DatabaseSession
from fieldhouse.core.errors import NotFoundError
from fieldhouse.pricing.deposits import get_current_deposit_cents, get_due_date
from fieldhouse.registrations.responses import build_occurrence_responses
from fieldhouse.search.offerings import SELECT_EVENTS, SELECT_PROGRAMS, EventFilters, ProgramFilters
from fieldhouse.search.pages import build_event_statement, build_program_statement, get_total_count
from fieldhouse.search.responses import load_events, load_programs
from fieldhouse.search.schemas.offerings import EventPage, EventResponse, ProgramDetail, ProgramPage
from fieldhouse.uploads.covers import serve_cover
from fieldhouse.uploads.models import Upload
from fieldhouse.uploads.schemas import FILE_RESPONSES

router = APIRouter(tags=["catalog"])


@router.get("/programs")
async def list_programs(
    filters: Annotated[ProgramFilters, Query()],
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> ProgramPage:
    """List the programs that have not started, by name, with one for each group."""
    if filters.person_id is not None:
        ensure_persons_are_managed(principal, [filters.person_id])
    page = await build_program_statement(filters).fetch_page(session, filters)
    return ProgramPage(
        items=await load_programs(session, principal, page.rows),
        next_cursor=page.next_cursor,
        total_count=get_total_count(page.rows),
        featured_id=next((row.Offering.id for row in page.rows if row.rank == 0), None),
    )


@router.get("/programs/{id}")
async def get_program(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> ProgramDetail:
    result = await session.execute(
        SELECT_PROGRAMS.where(Offering.id == id, Offering.kind == OfferingKind.PROGRAM).options(
            selectinload(Offering.occurrences).joinedload(Occurrence.space)
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    [program] = await load_programs(session, principal, [row])
    form_versions = await list_required_form_versions(session, id)
    return ProgramDetail(
        **dict(program),
        meetings=build_occurrence_responses(row.Offering.occurrences),
        form_titles=[version.form.title for version in form_versions],
        sibling_discount_percent=row.Offering.sibling_discount_percent,
        extras=row.Offering.extras,
        deposit_cents=get_current_deposit_cents(row.Offering),
        balance_due_date=get_due_date(row.Offering),
    )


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


@router.get("/events")
async def list_events(
    filters: Annotated[EventFilters, Query()], principal: CurrentPrincipal, session: DatabaseSession
) -> EventPage:
    """List the events that have not ended, soonest first."""
    page = await build_event_statement(filters).fetch_page(session, filters)
    return EventPage(
        items=await load_events(session, principal, page.rows),
        next_cursor=page.next_cursor,
        total_count=get_total_count(page.rows),
    )


@router.get("/events/{id}")
async def get_event(
    id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> EventResponse:
    result = await session.execute(
        SELECT_EVENTS.where(Offering.id == id, Offering.kind == OfferingKind.EVENT)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    [event] = await load_events(session, principal, [row])
    return event
