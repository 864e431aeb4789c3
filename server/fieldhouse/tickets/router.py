from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from fieldhouse.attendance.occurrences import build_scope_condition
from fieldhouse.auth.dependencies import StaffPrincipal
from fieldhouse.core.dependencies import DatabaseSession
from fieldhouse.core.pagination import Page
from fieldhouse.idempotency.dependencies import CurrentWrite
from fieldhouse.idempotency.results import register_result_loader
from fieldhouse.tickets.queries import (
    ScannerEvent,
    fetch_ticket_page,
    get_todays_event,
    list_todays_events,
)
from fieldhouse.tickets.responses import (
    build_event_response,
    build_scan_response,
    load_admission_response,
)
from fieldhouse.tickets.scanning import ScanOutcome, admit_ticket
from fieldhouse.tickets.schemas import (
    ScanInput,
    ScannerEventResponse,
    ScannerTicket,
    ScannerTicketQuery,
    ScanResponse,
)

router = APIRouter(prefix="/scanner/events", tags=["scanner"])


async def load_event(id: UUID, principal: StaffPrincipal, session: DatabaseSession) -> ScannerEvent:
    return await get_todays_event(session, id, scope=build_scope_condition(principal))


CurrentEvent = Annotated[ScannerEvent, Depends(load_event)]


@router.get("")
async def list_scanner_events(
    principal: StaffPrincipal, session: DatabaseSession
) -> list[ScannerEventResponse]:
    """Today's events at the caller's branch, and those elsewhere to which they are assigned."""
    events = await list_todays_events(session, scope=build_scope_condition(principal))
    return [build_event_response(event) for event in events]


@router.get("/{id}")
async def get_scanner_event(event: CurrentEvent) -> ScannerEventResponse:
    return build_event_response(event)


@router.get("/{id}/tickets")
async def list_scanner_tickets(
    event: CurrentEvent, query: Annotated[ScannerTicketQuery, Query()], session: DatabaseSession
) -> Page[ScannerTicket]:
    page = await fetch_ticket_page(
        session, event_id=event.occurrence.offering_id, search=query.search, query=query
    )
    return Page(
        items=[ScannerTicket.model_validate(ticket) for ticket in page.entities],
        next_cursor=page.next_cursor,
    )


@router.post("/{id}/scans")
@register_result_loader(load_admission_response)
async def scan_ticket(
    event: CurrentEvent,
    body: ScanInput,
    write: CurrentWrite,
    principal: StaffPrincipal,
    session: DatabaseSession,
) -> ScanResponse:
    """A refused ticket is a 200 response whose outcome gives the reason."""
    if not await write.claim_key(session):
        return await load_admission_response(session, principal, *write.result_ids)
    result = await admit_ticket(
        session, event_id=event.occurrence.offering_id, code=body.code, user_id=principal.user_id
    )
    if result.ticket and result.outcome is ScanOutcome.ADMITTED:
        write.record_result(result.ticket.id)
    else:
        await write.release_key(session)
    return build_scan_response(result)
